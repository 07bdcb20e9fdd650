// Where a layer goes on the page, and what is behind it there.
import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange, getDistance } from '../utils/math';
import { getBackgroundColor } from './colors';
import {
  convertToLayerSpace,
  createCenteredRect,
  getCoverScale,
  getShortSide,
  isPointInRect,
} from './geometry';

const STEP_MULTIPLES = [0, 1, -1, 2, -2, 3, -3];
const MIN_COVERING_OPACITY = 0.5;
// A fraction of the page's short side.
const CASCADE_STEP = 0.07;

/**
 * Returns the points at multiples of `step` from the page's center that none of `layers` is on,
 * nearest first. When all are taken it returns the center alone.
 */
export function listFreePoints(layers, pageSize, step) {
  const minDistance = Math.hypot(step.x, step.y) * 0.75;
  const points = STEP_MULTIPLES.map((multiple) => ({
    x: pageSize.width / 2 + multiple * step.x,
    y: pageSize.height / 2 + multiple * step.y,
  }));
  const freePoints = points.filter((point) =>
    layers.every((layer) => getDistance(point, layer) >= minDistance),
  );
  return freePoints.length > 0 ? freePoints : [points[0]];
}

/** Returns the free point on the diagonal that is nearest to the page's center. */
export function findCascadePoint(layers, pageSize) {
  const step = getShortSide(pageSize) * CASCADE_STEP;
  return listFreePoints(layers, pageSize, { x: step, y: step })[0];
}

/** Returns the upright, centered transform at which a layer's box covers the page. */
export function getFillTransform({ w, h }, pageSize) {
  const scale = clampToRange(getCoverScale({ width: w, height: h }, pageSize), LAYER_SCALE_RANGE);
  return { x: pageSize.width / 2, y: pageSize.height / 2, scale, rotation: 0 };
}

function isCoveringPoint(layer, point) {
  const { fill, currentPath, w, h } = layer.props;
  return (
    layer.visible &&
    layer.opacity >= MIN_COVERING_OPACITY &&
    Boolean(fill ?? currentPath) &&
    isPointInRect(convertToLayerSpace(point, layer), createCenteredRect(w, h))
  );
}

export function isBackgroundVisibleAt(page, point) {
  return !page.layers.some((layer) => isCoveringPoint(layer, point));
}

/** Returns the color of the top shape or the background at `point`, or null over a photo. */
export function getColorAtPoint(page, project, point) {
  const topLayer = page.layers.findLast((layer) => isCoveringPoint(layer, point));
  if (topLayer) return topLayer.props.fill ?? null;
  return page.background?.type === 'photo' ? null : getBackgroundColor(page, project, point);
}
