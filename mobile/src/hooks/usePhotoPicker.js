import { useStore } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';
import { selectIsProjectOpen, selectOpenProject } from '../store/editorSlice';
import { importPhotos } from '../store/photoImportThunks';
import { describeSkippedPhotos } from '../utils/photoLabels';
import usePermissionDialog from './usePermissionDialog';
import useToast from './useToast';

/** `source` is `library` or `camera`. Neither function rejects: a failure is shown, and gives []. */
export default function usePhotoPicker() {
  const store = useStore();
  const { photoPicker } = useDevice();
  const { runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();
  const showPermissionDialog = usePermissionDialog();

  /** Resolves to the URIs of temporary files. */
  async function pickPhotoUris({ source = 'library', allowsMultiple = false } = {}) {
    const result = await runWithErrorToast(() =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhotos({ allowsMultiple }),
    );
    if (result?.status === 'denied') await showPermissionDialog('camera');
    return result?.uris ?? [];
  }

  /** Imports the picked photos into the open project. Resolves to `[{ path, width, height }]`. */
  async function pickPhotos({ maxCount, ...pickerOptions } = {}) {
    const projectId = selectOpenProject(store.getState()).id;
    const uris = await pickPhotoUris(pickerOptions);
    if (uris.length === 0) return [];

    const result = await runWithErrorToast(() =>
      runWithProgress(uris.length === 1 ? 'Adding your photo' : 'Adding your photos', (options) =>
        store.dispatch(importPhotos(projectId, uris, { ...options, maxCount })),
      ),
    );
    // A link can open another project while the picker is showing.
    if (!result || !selectIsProjectOpen(store.getState(), projectId)) return [];

    if (result.photos.length < uris.length) showToast(describeSkippedPhotos(result, uris.length));
    return result.photos;
  }

  return { pickPhotoUris, pickPhotos };
}
