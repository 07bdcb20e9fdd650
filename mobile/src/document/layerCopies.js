import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange } from '../utils/math';
import { getContainScale, getShortSide } from './geometry';
import { copyLayer } from './layerOperations';

// A fraction of the page's short side.
const COPY_OFFSET = 0.03;

/** Returns copies with new ids, moved together until the first does not hide a layer like it. */
export function copyLayersOntoPage(layers, page, pageSize) {
  const [{ kind, x, y }] = layers;
  const isOccupied = (offset) =>
    page.layers.some(
      (layer) => layer.kind === kind && Math.hypot(layer.x - x - offset, layer.y - y - offset) < 1,
    );
  let offset = 0;
  while (isOccupied(offset)) offset += Math.round(getShortSide(pageSize) * COPY_OFFSET);
  return layers.map((layer) => copyLayer(layer, offset));
}

/** Transforms a layer as if its page were scaled to fit inside the target page, and centered. */
export function fitLayerToPage(layer, sourceSize, targetSize) {
  const factor = getContainScale(sourceSize, targetSize);
  return {
    ...layer,
    x: layer.x * factor + (targetSize.width - sourceSize.width * factor) / 2,
    y: layer.y * factor + (targetSize.height - sourceSize.height * factor) / 2,
    scale: clampToRange(layer.scale * factor, LAYER_SCALE_RANGE),
  };
}

export function removeDanglingLink(layer, pageIds) {
  const isDangling = layer.link?.type === 'page' && !pageIds.includes(layer.link.pageId);
  return isDangling ? { ...layer, link: null } : layer;
}
