import { getOrientedSize } from '../../document/crop';
import { FULL_CROP } from '../../document/layerSchema';

const NO_FRAME = { mask: 'none', border: 'none', outlineColor: null, shadow: false };

/** Returns the layer upright, opaque and at the origin, so that it draws in layer space. */
export function createUprightLayer(layer) {
  return { ...layer, x: 0, y: 0, scale: 1, rotation: 0, opacity: 1, visible: true };
}

/** Returns a layer that draws the whole photo without its frame, in oriented pixels. */
export function createUncroppedLayer(layer, changes) {
  const { width, height } = getOrientedSize(layer.props);
  return {
    ...createUprightLayer(layer),
    x: width / 2,
    y: height / 2,
    props: { ...layer.props, ...NO_FRAME, crop: FULL_CROP, w: width, h: height, ...changes },
  };
}
