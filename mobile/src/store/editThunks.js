import { addLayers } from '../document/layerOperations';
import { pageEdited, pagePreviewed, selectCurrentPage } from './editorSlice';

/**
 * Changes the current page as one undo step.
 *
 * @param {(page: object) => object} updatePage
 */
export const editPage = (updatePage) => (dispatch, getState) => {
  dispatch(pageEdited({ page: updatePage(selectCurrentPage(getState())) }));
};

/**
 * Changes the current page without a history entry, for one step of a slider drag or of typing.
 * `previewCommitted` then records all the steps as one entry.
 *
 * @param {(page: object) => object} updatePage
 */
export const previewPage = (updatePage) => (dispatch, getState) => {
  dispatch(pagePreviewed(updatePage(selectCurrentPage(getState()))));
};

/** Adds layers on top and selects them. Throws a `UserFacingError` past the layer limit. */
export const insertLayers = (layers) => (dispatch, getState) => {
  const page = addLayers(selectCurrentPage(getState()), layers);
  dispatch(pageEdited({ page, selectedLayerIds: layers.map((layer) => layer.id) }));
};
