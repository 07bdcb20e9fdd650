import { swapCollagePhotos } from '../document/collage';
import { addStroke } from '../document/drawing';
import { transformLayers } from '../document/transform';
import {
  layersSelected,
  pageEdited,
  selectCurrentPage,
  selectSelectedLayerIds,
} from './editorSlice';
import { editPage } from './editThunks';

export const toggleLayerSelection = (layerId) => (dispatch, getState) => {
  const layerIds = selectSelectedLayerIds(getState());
  const otherIds = layerIds.filter((id) => id !== layerId);
  dispatch(layersSelected(layerIds.includes(layerId) ? otherIds : [...layerIds, layerId]));
};

/** Transforms the layers as one undo step, and selects them. */
export const commitTransform = (layerIds, delta) => (dispatch, getState) => {
  const page = transformLayers(selectCurrentPage(getState()), layerIds, delta);
  dispatch(pageEdited({ page, selectedLayerIds: layerIds }));
};

/** Throws a `UserFacingError` when the stroke needs a new layer on a full page. */
export const commitStroke = (pageStroke) => (dispatch, getState) => {
  const state = getState();
  dispatch(
    pageEdited(addStroke(selectCurrentPage(state), selectSelectedLayerIds(state), pageStroke)),
  );
};

/** Ends the drag of a collage photo over another photo of the same collage. */
export const dropCollagePhoto = (layerId, targetLayerId) =>
  editPage((page) => swapCollagePhotos(page, layerId, targetLayerId));
