import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { updateLayer, updateLayerProps } from '../document/layerOperations';
import { previewCommitted, selectSelectedLayers } from '../store/editorSlice';
import { editPage, previewPage } from '../store/editThunks';

/**
 * Returns the first selected layer and the functions that change it. An edit is one undo step, and
 * so are all the previews up to `commitPreview`.
 */
export default function useLayerEditor() {
  const dispatch = useDispatch();
  const layer = useSelector((state) => selectSelectedLayers(state)[0]);
  const layerId = layer?.id;
  const actions = useMemo(
    () => ({
      editLayer: (changes) => dispatch(editPage((page) => updateLayer(page, layerId, changes))),
      previewLayer: (changes) =>
        dispatch(previewPage((page) => updateLayer(page, layerId, changes))),
      editProps: (changes) =>
        dispatch(editPage((page) => updateLayerProps(page, layerId, changes))),
      previewProps: (changes) =>
        dispatch(previewPage((page) => updateLayerProps(page, layerId, changes))),
      commitPreview: () => dispatch(previewCommitted()),
    }),
    [dispatch, layerId],
  );
  return { layer, ...actions };
}
