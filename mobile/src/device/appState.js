import { AppState } from 'react-native';

export const appState = {
  /** Includes iOS's `inactive` state, because the app switcher can end the app from there. */
  subscribeToBackground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
};
