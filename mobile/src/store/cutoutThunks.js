import { createApiError } from '../api/client';
import { fetchCutoutEdges } from '../api/services/mediaService';
import { getCutoutChanges } from '../document/cutout';
import { findLayer, updateLayerProps } from '../document/layerOperations';
import { runWithTemporaryFiles } from '../formats/temporaryScope';
import { decodeImage } from '../rendering';
import { encodeCutout, encodeCutoutUpload, preloadPhoto } from '../rendering/photo/cutout';
import { runStorageWrite } from '../storage/errors';
import { CancellationError, throwIfCancelled } from '../utils/errors';
import { selectCurrentPage, selectIsProjectOpen, selectOpenProject } from './editorSlice';
import { editPage } from './editThunks';

/** Resolves to an SkImage, which the caller disposes. */
async function requestEdges(uploadBytes, { apiClient, device, temporaryFiles }, options) {
  const { fileSystem } = device;
  const bytes = await runWithTemporaryFiles(temporaryFiles, async (createUri) => {
    const uri = await createUri('photo.jpg');
    await runStorageWrite(fileSystem, () => fileSystem.writeFile(uri, uploadBytes));
    return fetchCutoutEdges(apiClient, { fileSystem, uri }, options);
  });
  const edges = decodeImage(bytes);
  // A Wi-Fi sign-in page answers 200 with HTML.
  if (!edges) throw createApiError('server_error');
  return edges;
}

/** Replaces the photo of a layer on the current page with its cut-out, as one undo step. */
export const removeBackground =
  (layerId, { signal } = {}) =>
  async (dispatch, getState, services) => {
    const project = selectOpenProject(getState());
    const { props } = findLayer(selectCurrentPage(getState()), layerId);
    const resources = services.renderer.getResources(project);

    const uploadBytes = await encodeCutoutUpload(props.currentPath, resources);
    const edges = await requestEdges(uploadBytes, services, { signal });
    const options = { backgroundThread: services.device.backgroundThread, signal };
    const bytes = await encodeCutout(props, edges, resources, options).finally(() =>
      edges.dispose(),
    );
    const path = await services.assets.addBytes(project.id, bytes, 'png');
    await preloadPhoto(path, resources);

    throwIfCancelled(signal);
    // A link can open another project meanwhile.
    if (!selectIsProjectOpen(getState(), project.id)) throw new CancellationError();
    dispatch(editPage((page) => updateLayerProps(page, layerId, getCutoutChanges(path))));
  };
