import { useDispatch, useSelector } from 'react-redux';

import { updateLayers } from '../../document/layerOperations';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectSelectedLayerIds } from '../../store/editorSlice';
import { previewPage } from '../../store/editThunks';
import { PercentageSlider } from '../common';
import ToolSheet from './ToolSheet';

export default function OpacitySheet() {
  const dispatch = useDispatch();
  const layerIds = useSelector(selectSelectedLayerIds);
  const { layer, commitPreview } = useLayerEditor();

  function previewOpacity(opacity) {
    dispatch(previewPage((page) => updateLayers(page, layerIds, () => ({ opacity }))));
  }

  return (
    <ToolSheet title="Opacity">
      <PercentageSlider
        label="Opacity"
        value={layer.opacity}
        onChange={previewOpacity}
        onCommit={commitPreview}
      />
    </ToolSheet>
  );
}
