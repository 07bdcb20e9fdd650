// Each operation returns a crop rectangle that lies inside `photoSize`. See crop.js for the units.
import { clampToRange } from '../utils/math';
import { getContainScale, getRectCenter } from './geometry';

// A fraction of the photo's short side.
const MIN_SIDE_FRACTION = 0.1;

function clampPosition({ x, y, width, height }, photoSize) {
  'worklet';
  return {
    x: clampToRange(x, { min: 0, max: photoSize.width - width }),
    y: clampToRange(y, { min: 0, max: photoSize.height - height }),
    width,
    height,
  };
}

/** Returns the smallest factor by which a side of `length` can be scaled. */
function getMinScale(length, photoSize) {
  'worklet';
  return Math.min(1, (MIN_SIDE_FRACTION * Math.min(photoSize.width, photoSize.height)) / length);
}

/** Scales the rectangle around `pivot`, and moves that point to `target`. */
export function transformCropRect(rect, { pivot, target, scale }, photoSize) {
  'worklet';
  const factor = clampToRange(scale, {
    min: getMinScale(Math.min(rect.width, rect.height), photoSize),
    max: getContainScale(rect, photoSize),
  });
  const scaledRect = {
    x: target.x + (rect.x - pivot.x) * factor,
    y: target.y + (rect.y - pivot.y) * factor,
    width: rect.width * factor,
    height: rect.height * factor,
  };
  return clampPosition(scaledRect, photoSize);
}

/** `direction` is -1 for the start edge, 1 for the end edge, and 0 when neither is dragged. */
function measureAxisDrag({ start, length, photoLength, direction, offset }, photoSize) {
  'worklet';
  const anchorFraction = (1 - direction) / 2;
  const anchor = start + length * anchorFraction;
  const maxLength = [anchor, photoLength, photoLength - anchor][direction + 1];
  return {
    anchor,
    anchorFraction,
    scale: 1 + (direction * offset) / length,
    scaleRange: { min: getMinScale(length, photoSize), max: maxLength / length },
  };
}

/** A corner follows the mean of both axes, and an edge its own axis. */
function getUniformScale(horizontal, vertical, direction) {
  'worklet';
  const axisCount = Math.abs(direction.x) + Math.abs(direction.y);
  return clampToRange(1 + (horizontal.scale + vertical.scale - 2) / axisCount, {
    min: Math.max(horizontal.scaleRange.min, vertical.scaleRange.min),
    max: Math.min(horizontal.scaleRange.max, vertical.scaleRange.max),
  });
}

/** Drags the corner or edge at `direction` from the center by `offset`. The opposite one stays. */
export function resizeCropRect(rect, { direction, offset, keepsAspectRatio }, photoSize) {
  'worklet';
  const measureAxis = (axis, side) =>
    measureAxisDrag(
      {
        start: rect[axis],
        length: rect[side],
        photoLength: photoSize[side],
        direction: direction[axis],
        offset: offset[axis],
      },
      photoSize,
    );
  const horizontal = measureAxis('x', 'width');
  const vertical = measureAxis('y', 'height');
  const getScale = ({ scale, scaleRange }) =>
    keepsAspectRatio
      ? getUniformScale(horizontal, vertical, direction)
      : clampToRange(scale, scaleRange);

  const width = rect.width * getScale(horizontal);
  const height = rect.height * getScale(vertical);
  const x = horizontal.anchor - width * horizontal.anchorFraction;
  const y = vertical.anchor - height * vertical.anchorFraction;
  return clampPosition({ x, y, width, height }, photoSize);
}

/** Returns 1 for the largest rectangle of these proportions, and 2 for one of half its width. */
export function getCropZoom(rect, photoSize) {
  return getContainScale(rect, photoSize);
}

export function zoomCropRect(rect, zoom, photoSize) {
  const center = getRectCenter(rect);
  const scale = getCropZoom(rect, photoSize) / zoom;
  return transformCropRect(rect, { pivot: center, target: center, scale }, photoSize);
}

/** `offset` is in fractions of the rectangle's size. */
export function moveCropRect(rect, offset, photoSize) {
  const position = { x: rect.x + offset.x * rect.width, y: rect.y + offset.y * rect.height };
  return clampPosition({ ...rect, ...position }, photoSize);
}

/** Keeps the center and the zoom, so that trying several ratios does not shrink the crop. */
export function setCropAspectRatio(rect, aspectRatio, photoSize) {
  const center = getRectCenter(rect);
  const maxHeight = getContainScale({ width: aspectRatio, height: 1 }, photoSize);
  const height = maxHeight / getCropZoom(rect, photoSize);
  const width = height * aspectRatio;
  const position = { x: center.x - width / 2, y: center.y - height / 2 };
  return clampPosition({ ...position, width, height }, photoSize);
}
