import { BackHandler } from 'react-native';

export const backButton = {
  /** Calls `listener` in place of the default action. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
