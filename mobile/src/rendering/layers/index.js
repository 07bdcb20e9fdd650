import { convertToLayerSpace, expandRect, isPointInRect } from '../../document/geometry';
import { applyTransform, drawGroup } from '../skiaObjects';
import drawing from './drawing';
import image from './image';
import shape from './shape';
import sticker from './sticker';
import text from './text';

/**
 * Each kind works in layer space and has:
 * - `drawContent(canvas, props, resources)`
 * - `getBounds(props, resources)`: the box that is selected and snapped
 * - `getOverflow(props)`: how far the drawn pixels can reach beyond that box
 * - optionally `containsPoint(point, props, tolerance)`, when only part of the box is tappable
 */
const LAYER_KINDS = { drawing, image, shape, sticker, text };

/** Returns the layer's box in layer space. */
export function getLayerBounds({ kind, props }, resources) {
  return LAYER_KINDS[kind].getBounds(props, resources);
}

export function getLayerOverflow({ kind, props }) {
  return LAYER_KINDS[kind].getOverflow(props);
}

/** Returns a rectangle in layer space that holds every drawn pixel, shadows included. */
export function getLayerPaintBounds(layer, resources) {
  return expandRect(getLayerBounds(layer, resources), getLayerOverflow(layer));
}

/** Draws in layer space, without the layer's transform and opacity. */
function drawLayerContent(canvas, { kind, props }, resources) {
  LAYER_KINDS[kind].drawContent(canvas, props, resources);
}

export function drawLayer(canvas, layer, resources) {
  const { visible, opacity } = layer;
  if (!visible || opacity === 0) return;
  const drawContent = () => drawLayerContent(canvas, layer, resources);
  canvas.save();
  applyTransform(canvas, layer);
  if (opacity === 1) drawContent();
  else drawGroup(canvas, getLayerPaintBounds(layer, resources), { opacity }, drawContent);
  canvas.restore();
}

/** `pagePoint` and `tolerance` are in page pixels. */
export function isPointOnLayer(pagePoint, layer, resources, tolerance = 0) {
  const point = convertToLayerSpace(pagePoint, layer);
  const layerTolerance = tolerance / layer.scale;
  const { containsPoint } = LAYER_KINDS[layer.kind];
  return containsPoint
    ? containsPoint(point, layer.props, layerTolerance)
    : isPointInRect(point, expandRect(getLayerBounds(layer, resources), layerTolerance));
}

/** Returns the topmost visible, unlocked layer at `pagePoint`, if any. */
export function findLayerAtPoint(pagePoint, layers, resources, tolerance = 0) {
  return layers.findLast(
    (layer) =>
      layer.visible && !layer.locked && isPointOnLayer(pagePoint, layer, resources, tolerance),
  );
}
