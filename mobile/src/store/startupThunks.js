import { selectProjectSummaries } from './librarySlice';
import { loadLibrary } from './libraryThunks';
import { updateShareInfo } from './projectThunks';
import { settingsChanged } from './settingsSlice';

const INTERRUPTED_SHARE = { status: 'failed', error: 'The app closed before the upload finished.' };

export const restoreSettings =
  () =>
  async (dispatch, getState, { settingsStorage }) => {
    dispatch(settingsChanged(await settingsStorage.readSettings()));
  };

/** Loads the project list, and cleans up whatever the previous launch left unfinished. */
export const restoreLibrary =
  () =>
  async (dispatch, getState, { temporaryFiles }) => {
    await Promise.all([dispatch(loadLibrary()), temporaryFiles.deleteFilesOfEarlierLaunches()]);
    for (const { id, share } of selectProjectSummaries(getState())) {
      if (share?.status === 'uploading') {
        await dispatch(updateShareInfo(id, { ...share, ...INTERRUPTED_SHARE }));
      }
    }
  };
