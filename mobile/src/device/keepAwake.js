import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const keepAwake = {
  /** Returns the function that lets the screen lock again. */
  preventScreenLock() {
    // Android rejects both calls once the activity is gone, and the window flag is gone with it.
    activateKeepAwakeAsync().catch(() => {});
    return () => {
      deactivateKeepAwake().catch(() => {});
    };
  },
};
