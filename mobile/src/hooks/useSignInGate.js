import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectDriveAccount } from '../store/accountThunks';
import { CancellationError } from '../utils/errors';

/**
 * Returns `runSignedIn(task)`. When `task` rejects as `unauthorized`, it shows the sign-in screen
 * and then runs `task` again. Leaving that screen without signing in is a cancellation.
 */
export default function useSignInGate() {
  const navigation = useNavigation();
  const { getState } = useStore();

  function showSignIn(expiredEmail) {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('SignIn', { expiredEmail });
    });
  }

  return async function runSignedIn(task) {
    const account = selectDriveAccount(getState());
    try {
      if (account) return await task();
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
    }
    await showSignIn(account?.email);
    if (!selectDriveAccount(getState())) throw new CancellationError();
    return runSignedIn(task);
  };
}
