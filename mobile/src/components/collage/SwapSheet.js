import { useDispatch, useSelector } from 'react-redux';

import { listSwapTargets, swapCollagePhotos } from '../../document/collage';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectCurrentPage } from '../../store/editorSlice';
import { editPage } from '../../store/editThunks';
import { OptionTile, ScrollRow } from '../common';
import ToolSheet from '../editor/ToolSheet';
import PhotoSquare from './PhotoSquare';

const THUMBNAIL_SIZE = 60;

/** Swaps the selected collage photo with another, without a drag. */
export default function SwapSheet({ onClose }) {
  const dispatch = useDispatch();
  const { layer: selectedLayer } = useLayerEditor();
  const otherLayers = listSwapTargets(useSelector(selectCurrentPage), selectedLayer);

  function swapPhotos(layerId) {
    dispatch(editPage((page) => swapCollagePhotos(page, selectedLayer.id, layerId)));
    onClose();
  }

  return (
    <ToolSheet title="Swap with">
      <ScrollRow className="gap-2 py-1">
        {otherLayers.map((layer, index) => (
          <OptionTile
            key={layer.id}
            label={layer.name || `Photo ${index + 1}`}
            isLabelHidden
            onPress={() => swapPhotos(layer.id)}
          >
            <PhotoSquare layer={layer} size={THUMBNAIL_SIZE} />
          </OptionTile>
        ))}
      </ScrollRow>
    </ToolSheet>
  );
}
