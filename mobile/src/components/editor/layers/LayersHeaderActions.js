import { useDispatch, useSelector } from 'react-redux';

import { MAX_LAYER_NAME_LENGTH } from '../../../constants/limits';
import { useDialog } from '../../../context/DialogContext';
import { getLayerName } from '../../../document/layerNames';
import { updateLayer } from '../../../document/layerOperations';
import {
  areLayersAtBack,
  areLayersAtFront,
  bringLayersForward,
  sendLayersBackward,
} from '../../../document/layerOrder';
import { selectCurrentPage, selectSelectedLayers } from '../../../store/editorSlice';
import { editPage } from '../../../store/editThunks';
import { deleteLayers, editSelection } from '../../../store/layerThunks';
import { IconButton } from '../../common';

/** Rename, and the buttons that do for the selection what a drag or a swipe does for a row. */
export default function LayersHeaderActions() {
  const dispatch = useDispatch();
  const { promptText } = useDialog();
  const currentPage = useSelector(selectCurrentPage);
  const layers = useSelector(selectSelectedLayers);
  if (layers.length === 0) return null;

  async function renameLayer(layer) {
    const name = await promptText({
      title: 'Rename layer',
      label: 'Layer name',
      initialValue: getLayerName(layer).slice(0, MAX_LAYER_NAME_LENGTH),
      maxLength: MAX_LAYER_NAME_LENGTH,
    });
    if (name) dispatch(editPage((page) => updateLayer(page, layer.id, { name })));
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        label="Move up"
        disabled={areLayersAtFront(layers, currentPage)}
        onPress={() => dispatch(editSelection(bringLayersForward))}
      />
      <IconButton
        icon="arrow-down"
        label="Move down"
        disabled={areLayersAtBack(layers)}
        onPress={() => dispatch(editSelection(sendLayersBackward))}
      />
      <IconButton
        icon="create-outline"
        label="Rename"
        disabled={layers.length > 1}
        onPress={() => renameLayer(layers[0])}
      />
      <IconButton
        icon="trash-outline"
        label="Delete"
        onPress={() => dispatch(deleteLayers(layers))}
      />
    </>
  );
}
