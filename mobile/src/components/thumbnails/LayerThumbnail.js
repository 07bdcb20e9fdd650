import { memo, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useThumbnailUri from '../../hooks/useThumbnailUri';
import { renderLayerImage } from '../../rendering';
import ThumbnailImage from './ThumbnailImage';

function createRequest(layer, resources, side) {
  return {
    subjectId: layer.id,
    content: layer.props,
    parameters: [side, resources.project.width],
    layers: [layer],
    format: 'png',
    render: (signal) => renderLayerImage(layer, resources, { side, signal }),
  };
}

/** The layer's content in a square of `size` points, cached by the identity of `layer.props`. */
function LayerThumbnail({ project, layer, size }) {
  const { renderer } = useServices();
  const side = PixelRatio.getPixelSizeForLayoutSize(size);
  const request = useMemo(
    () => createRequest(layer, renderer.getResources(project), side),
    [renderer, project, layer, side],
  );
  const uri = useThumbnailUri(request);

  return <ThumbnailImage uri={uri} subjectId={layer.id} width={size} height={size} />;
}

export default memo(LayerThumbnail);
