// A transform is a layer's `{ x, y, scale, rotation }`. A rectangle is `{ x, y, width, height }`
// with `x` and `y` at its top left. Layer space has its origin at the layer's center.
import { convertToRadians } from '../utils/math';

export function rotatePoint(point, degrees) {
  'worklet';
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function convertToPageSpace(layerPoint, transform) {
  'worklet';
  const { x, y } = rotatePoint(layerPoint, transform.rotation);
  return { x: transform.x + x * transform.scale, y: transform.y + y * transform.scale };
}

export function convertToLayerSpace(pagePoint, transform) {
  'worklet';
  const offset = { x: pagePoint.x - transform.x, y: pagePoint.y - transform.y };
  const { x, y } = rotatePoint(offset, -transform.rotation);
  return { x: x / transform.scale, y: y / transform.scale };
}

export function createCenteredRect(width, height) {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ x, y, width, height }) {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getEnclosingRect(points) {
  'worklet';
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the axis-aligned page rectangle that encloses `layerBounds` under `transform`. */
export function getPageBounds(layerBounds, transform) {
  'worklet';
  return getEnclosingRect(
    getCorners(layerBounds).map((corner) => convertToPageSpace(corner, transform)),
  );
}

export function isPointInRect(point, rect) {
  'worklet';
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function getOverlapArea(first, second) {
  const getOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return Math.max(0, getOverlap('x', 'width')) * Math.max(0, getOverlap('y', 'height'));
}

/** Returns the largest scale at which `size` fits inside `container`. */
export function getContainScale(size, container) {
  'worklet';
  return Math.min(container.width / size.width, container.height / size.height);
}

/** Returns the smallest scale at which `size` covers `container`. */
export function getCoverScale(size, container) {
  'worklet';
  return Math.max(container.width / size.width, container.height / size.height);
}

export function getShortSide({ width, height }) {
  return Math.min(width, height);
}

export function getRectCenter(rect) {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function expandRect({ x, y, width, height }, margin) {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export const getPageRect = ({ width, height }) => ({ x: 0, y: 0, width, height });
