// A side is the direction from a layer's center to the middle of one edge, in layer space.
import { convertToPageSpace, rotatePoint } from './geometry';
import { findLayer, updateLayer, updateLayerProps } from './layerOperations';
import { roundStoredValue } from './transform';

const HORIZONTAL_SIDES = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
const ALL_SIDES = [...HORIZONTAL_SIDES, { x: 0, y: -1 }, { x: 0, y: 1 }];
const MIN_SHAPE_SIDE = 4;

export function listResizableSides({ kind, props }) {
  if (kind === 'text') return props.curve === 0 ? HORIZONTAL_SIDES : [];
  if (kind !== 'shape' || props.shape === 'qr-code') return [];
  return props.shape === 'line' ? HORIZONTAL_SIDES : ALL_SIDES;
}

function getResizedProps(layer, side, growth, getBounds) {
  if (layer.kind === 'text') {
    const width = layer.props.boxWidth ?? getBounds(layer).width;
    return { boxWidth: Math.max(layer.props.size, Math.round(width + growth)) };
  }
  const key = side.x === 0 ? 'h' : 'w';
  return { [key]: Math.max(MIN_SHAPE_SIDE, Math.round(layer.props[key] + growth)) };
}

/**
 * Drags one side of a text or shape layer by `offset` page pixels. The opposite side stays in
 * position, and so does the top of a text whose line count changes.
 */
export function resizeLayerSide(page, layerId, { side, offset }, getBounds) {
  const layer = findLayer(page, layerId);
  const layerOffset = rotatePoint(offset, -layer.rotation);
  const growth = (layerOffset.x * side.x + layerOffset.y * side.y) / layer.scale;
  const props = getResizedProps(layer, side, growth, getBounds);
  const resizedPage = updateLayerProps(page, layerId, props);

  const oldBounds = getBounds(layer);
  const newBounds = getBounds(findLayer(resizedPage, layerId));
  const centerOffset = {
    x: (side.x * (newBounds.width - oldBounds.width)) / 2,
    y: ((side.y < 0 ? -1 : 1) * (newBounds.height - oldBounds.height)) / 2,
  };
  const { x, y } = convertToPageSpace(centerOffset, layer);
  return updateLayer(resizedPage, layerId, { x: roundStoredValue(x), y: roundStoredValue(y) });
}
