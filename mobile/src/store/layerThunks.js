import { removeEmptyCells } from '../document/collage';
import { addLayerCopies } from '../document/collageEdits';
import { copyLayersOntoPage } from '../document/layerCopies';
import { findLayer, removeLayers, updateLayers } from '../document/layerOperations';
import {
  layersSelected,
  pageEdited,
  previewCommitted,
  selectCurrentPage,
  selectOpenProject,
  selectSelectedLayerIds,
  selectSelectedLayers,
} from './editorSlice';
import { editPage, insertLayers, previewPage } from './editThunks';

/** @param {(page: object, project: object) => object[]} createLayers */
export const insertNewLayers = (createLayers) => (dispatch, getState) => {
  const state = getState();
  dispatch(insertLayers(createLayers(selectCurrentPage(state), selectOpenProject(state))));
};

/** @param {(page: object, layerIds: string[]) => object} updatePage */
export const editSelection = (updatePage) => (dispatch, getState) => {
  dispatch(editPage((page) => updatePage(page, selectSelectedLayerIds(getState()))));
};

export const duplicateSelection = () => (dispatch, getState) => {
  const layers = selectSelectedLayers(getState());
  const project = selectOpenProject(getState());
  const currentPage = selectCurrentPage(getState());
  const copies = copyLayersOntoPage(layers, currentPage, project);
  const page = addLayerCopies(currentPage, project, { layers, copies });
  dispatch(pageEdited({ page, selectedLayerIds: copies.map((layer) => layer.id) }));
};

/** A collage closes the gap that its deleted photos leave. */
export const deleteLayers = (layers) => (dispatch, getState) => {
  const project = selectOpenProject(getState());
  const layerIds = layers.map((layer) => layer.id);
  dispatch(editPage((page) => removeEmptyCells(removeLayers(page, layerIds), project)));
};

/** A locked layer also leaves the selection. */
export const setLayersLocked = (layerIds, locked) => (dispatch, getState) => {
  dispatch(editPage((page) => updateLayers(page, layerIds, () => ({ locked }))));
  dispatch(
    layersSelected(selectSelectedLayerIds(getState()).filter((id) => !layerIds.includes(id))),
  );
};

/** Removes a text layer that has no visible character, in the undo step of any uncommitted typing. */
export const removeBlankText = (layerId) => (dispatch, getState) => {
  const page = selectCurrentPage(getState());
  const layer = page && findLayer(page, layerId);
  if (!layer || layer.props.text.trim() !== '') return;
  dispatch(previewPage(() => removeLayers(page, [layerId])));
  dispatch(previewCommitted());
};
