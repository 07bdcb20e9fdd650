import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { mergeLayerProps } from '../../document/layerOperations';
import { selectOpenProject } from '../../store/editorSlice';
import LayerThumbnail from '../thumbnails/LayerThumbnail';

const SQUARE_FRAME = {
  w: 100,
  h: 100,
  mask: 'rounded',
  cornerRadius: 18,
  border: 'none',
  shadow: false,
};

/** The middle of an image layer's photo, in a square of `size` points. */
export default function PhotoSquare({ layer, size }) {
  const project = useSelector(selectOpenProject);
  const squareLayer = useMemo(() => mergeLayerProps(layer, SQUARE_FRAME), [layer]);
  return <LayerThumbnail project={project} layer={squareLayer} size={size} />;
}
