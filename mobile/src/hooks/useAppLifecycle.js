import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

import { saveOpenProject } from '../store/openProjectThunks';
import { sendQueuedRevocations } from '../store/revocationThunks';
import { restoreLibrary, restoreSettings } from '../store/startupThunks';
import { reportError } from '../store/toastSlice';

/**
 * Restores the stored state at launch, and saves when the app leaves the foreground.
 * Returns true once the settings are restored; the project list may still be loading.
 */
export default function useAppLifecycle({ dispatch }, { appState }) {
  const [areSettingsRestored, setAreSettingsRestored] = useState(false);

  useEffect(() => {
    const runThunk = (thunk) => dispatch(thunk).catch((error) => dispatch(reportError(error)));
    runThunk(restoreSettings()).then(() => setAreSettingsRestored(true));
    runThunk(restoreLibrary());
    return appState.subscribeToBackground(() => runThunk(saveOpenProject()));
  }, [appState, dispatch]);

  useEffect(
    () =>
      // The listener is also called with the state at launch.
      NetInfo.addEventListener(({ isConnected }) => {
        if (!isConnected) return;
        dispatch(sendQueuedRevocations()).catch((error) => dispatch(reportError(error)));
      }),
    [dispatch],
  );

  return areSettingsRestored;
}
