import { updateLayer, updateLayerProps } from '../../src/document/layerOperations';
import { getLayerBounds } from '../../src/rendering';
import {
  selectCurrentPage,
  selectOpenProject,
  selectPageIds,
  selectSelectedLayers,
} from '../../src/store/editorSlice';
import { editPage, previewPage } from '../../src/store/editThunks';
import { importPhotos } from '../../src/store/photoImportThunks';
import { writeTestPhoto } from '../support/memoryDevice';

/** Returns the argument of an operation: the current state, and the steps that operations share. */
export function createOperationContext({ store, services, device }, random) {
  const { dispatch } = store;
  const state = store.getState();
  const project = selectOpenProject(state);
  const layers = selectSelectedLayers(state);
  const [layer] = layers;

  // A preview stays uncommitted, as during a slider drag.
  const changePage = (updatePage) => dispatch(random.pickItem([editPage, previewPage])(updatePage));

  function pickPhotoUris(count) {
    const writePhoto = () =>
      writeTestPhoto(device, {
        width: random.pickInteger(1, 64),
        height: random.pickInteger(1, 64),
        color: random.pickColor(),
        format: random.pickItem(['jpeg', 'png']),
      });
    return Promise.all(Array.from({ length: count }, writePhoto));
  }

  return {
    device,
    dispatch,
    random,
    state,
    project,
    projectIds: Object.keys(state.library.summariesById),
    page: selectCurrentPage(state),
    pageIds: selectPageIds(state),
    layer,
    layers,
    layerIds: layers.map(({ id }) => id),
    changePage,
    changeLayer: (changes) => changePage((page) => updateLayer(page, layer.id, changes)),
    changeProps: (changes) => changePage((page) => updateLayerProps(page, layer.id, changes)),
    getBounds: (target) => getLayerBounds(target, services.renderer.getResources(project)),
    pickPhotoUris,
    async pickPhotos(count) {
      const { photos } = await dispatch(importPhotos(project.id, await pickPhotoUris(count)));
      return photos;
    },
  };
}
