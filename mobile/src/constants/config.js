import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the server to use until the user sets another, or null when the build names none.
 * In development it is the machine that served the bundle.
 */
export function getDefaultServerUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const bundlerAddress = Constants.expoConfig?.hostUri;
  return bundlerAddress ? `http://${bundlerAddress.split(':')[0]}:${DEVELOPMENT_API_PORT}` : null;
}
