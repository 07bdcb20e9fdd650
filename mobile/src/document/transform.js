// A delta is a transform of the whole page: `convertToPageSpace(point, delta)` is where it takes a
// point. A box is a rotated rectangle, `{ x, y, width, height, rotation }`, with `x` and `y` at its
// center. `getBounds(layer)` returns a layer's rectangle in layer space.
import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange } from '../utils/math';
import {
  convertToPageSpace,
  createCenteredRect,
  getCorners,
  getEnclosingRect,
  getPageBounds,
  getRectCenter,
  isPointInRect,
  rotatePoint,
} from './geometry';
import { updateLayers } from './layerOperations';

export const IDENTITY_DELTA = { x: 0, y: 0, scale: 1, rotation: 0 };

const ALIGNMENT_LINES = {
  left: { axis: 'x', side: 'width', fraction: 0 },
  center: { axis: 'x', side: 'width', fraction: 0.5 },
  right: { axis: 'x', side: 'width', fraction: 1 },
  top: { axis: 'y', side: 'height', fraction: 0 },
  middle: { axis: 'y', side: 'height', fraction: 0.5 },
  bottom: { axis: 'y', side: 'height', fraction: 1 },
};
export const ALIGNMENTS = Object.keys(ALIGNMENT_LINES);

/** Returns the same angle in (-180, 180]. */
export function normalizeAngle(degrees) {
  'worklet';
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** Returns the delta that scales and rotates around `pivot`, then moves `pivot` to `target`. */
export function createDelta({ pivot, target = pivot, scale = 1, rotation = 0 }) {
  'worklet';
  const movedPivot = convertToPageSpace(pivot, { x: 0, y: 0, scale, rotation });
  return { x: target.x - movedPivot.x, y: target.y - movedPivot.y, scale, rotation };
}

/** Returns the transform of a layer, or an earlier delta, followed by `delta`. */
export function applyDelta(transform, delta) {
  'worklet';
  const { x, y } = convertToPageSpace(transform, delta);
  return {
    x,
    y,
    scale: transform.scale * delta.scale,
    rotation: normalizeAngle(transform.rotation + delta.rotation),
  };
}

export function transformBox(box, delta) {
  'worklet';
  const { x, y } = convertToPageSpace(box, delta);
  return {
    x,
    y,
    width: box.width * delta.scale,
    height: box.height * delta.scale,
    rotation: box.rotation + delta.rotation,
  };
}

/** @param {{ x: number, y: number }} direction From -1 (left, top) to 1 (right, bottom). */
export function getBoxPoint(box, direction) {
  'worklet';
  const offset = { x: (direction.x * box.width) / 2, y: (direction.y * box.height) / 2 };
  return convertToPageSpace(offset, { ...box, scale: 1 });
}

export function getBoxBounds(box) {
  'worklet';
  return getPageBounds(createCenteredRect(box.width, box.height), { ...box, scale: 1 });
}

export function isPointInBox(point, box, padding = 0) {
  'worklet';
  return isPointInRect(
    rotatePoint({ x: point.x - box.x, y: point.y - box.y }, -box.rotation),
    createCenteredRect(box.width + 2 * padding, box.height + 2 * padding),
  );
}

function convertRectToBox(rect) {
  return { ...rect, ...getRectCenter(rect), rotation: 0 };
}

function getGroupBounds(layers, getBounds) {
  return getEnclosingRect(
    layers.flatMap((layer) => getCorners(getPageBounds(getBounds(layer), layer))),
  );
}

/** One layer's box turns with it; the box of several layers is upright. */
export function getEnclosingBox(layers, getBounds) {
  if (layers.length > 1) return convertRectToBox(getGroupBounds(layers, getBounds));
  return transformBox(convertRectToBox(getBounds(layers[0])), layers[0]);
}

/** Returns the factors that keep the scale of every layer within its limits. */
export function getScaleFactorRange(layers) {
  const scales = layers.map((layer) => layer.scale);
  return {
    min: LAYER_SCALE_RANGE.min / Math.min(...scales),
    max: LAYER_SCALE_RANGE.max / Math.max(...scales),
  };
}

/** Removes floating-point error, so that a snapped layer is stored at exactly 540 or 45. */
export function roundStoredValue(value) {
  return Math.round(value * 1e6) / 1e6 || 0;
}

function listUnlockedLayers(page, layerIds) {
  return page.layers.filter((layer) => layerIds.includes(layer.id) && !layer.locked);
}

export function transformLayers(page, layerIds, delta) {
  return updateLayers(page, layerIds, (layer) => {
    if (layer.locked) return {};
    const { x, y, scale, rotation } = applyDelta(layer, delta);
    return {
      x: roundStoredValue(x),
      y: roundStoredValue(y),
      scale: clampToRange(roundStoredValue(scale), LAYER_SCALE_RANGE),
      rotation: roundStoredValue(rotation),
    };
  });
}

export function nudgeLayers(page, layerIds, offset) {
  return transformLayers(page, layerIds, { ...IDENTITY_DELTA, ...offset });
}

/** `scale` is a factor and `rotation` an increment, both around the layers' common center. */
export function transformAroundCenter(page, layerIds, { scale = 1, rotation = 0 }, getBounds) {
  const layers = listUnlockedLayers(page, layerIds);
  if (layers.length === 0) return page;
  const delta = createDelta({
    pivot: getEnclosingBox(layers, getBounds),
    scale: clampToRange(scale, getScaleFactorRange(layers)),
    rotation,
  });
  return transformLayers(page, layerIds, delta);
}

/** With `pageSize`, aligns the layers as one group to the page. Without it, to each other. */
export function alignLayers(page, layerIds, alignment, { getBounds, pageSize }) {
  const layers = listUnlockedLayers(page, layerIds);
  if (layers.length === 0) return page;
  const { axis, side, fraction } = ALIGNMENT_LINES[alignment];
  const getLinePosition = (rect) => rect[axis] + rect[side] * fraction;
  const groupPosition = getLinePosition(getGroupBounds(layers, getBounds));

  if (pageSize) {
    return nudgeLayers(page, layerIds, { [axis]: pageSize[side] * fraction - groupPosition });
  }
  return layers.reduce((alignedPage, layer) => {
    const distance = groupPosition - getLinePosition(getGroupBounds([layer], getBounds));
    return nudgeLayers(alignedPage, [layer.id], { [axis]: distance });
  }, page);
}
