import * as Linking from 'expo-linking';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  /** Calls `listener` with each URL that opens the running app. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
