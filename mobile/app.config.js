/** Adds to app.json what makes the share links of EXPO_PUBLIC_API_URL open in the app. */
module.exports = function addWebLinkAssociations({ config }) {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  // Both platforms verify a domain only over HTTPS.
  if (!serverUrl?.startsWith('https://')) return config;

  const { hostname, pathname } = new URL(serverUrl);
  const webLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: `${pathname.replace(/\/$/, '')}/v/` }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [...config.android.intentFilters, webLinkFilter] },
  };
};
