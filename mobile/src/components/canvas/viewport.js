// A viewport is `{ x, y, scale }`: the screen position of the page's top left, and the number of
// screen points per page pixel. An area is the `{ width, height }` that shows the page, in points.
import { getContainScale, getRectCenter } from '../../document/geometry';
import { clampToRange } from '../../utils/math';

const MARGIN = 16;
// Below 1, so that the handles of a layer that is larger than the page can be reached.
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 12;
export const MIN_AREA_SIDE = 4 * MARGIN;

export function convertToScreenPoint(pagePoint, { x, y, scale }) {
  'worklet';
  return { x: x + pagePoint.x * scale, y: y + pagePoint.y * scale };
}

export function convertToPagePoint(screenPoint, { x, y, scale }) {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Converts a rectangle, or a box with its rotation. */
export function convertToScreenBox(box, viewport) {
  'worklet';
  return {
    ...box,
    ...convertToScreenPoint(box, viewport),
    width: box.width * viewport.scale,
    height: box.height * viewport.scale,
  };
}

/** Returns the viewport that shows `pagePoint` at `screenPoint`. */
export function createViewport(pagePoint, screenPoint, scale) {
  'worklet';
  return { x: screenPoint.x - pagePoint.x * scale, y: screenPoint.y - pagePoint.y * scale, scale };
}

export function getFitViewport(pageSize, area) {
  'worklet';
  const innerArea = { width: area.width - 2 * MARGIN, height: area.height - 2 * MARGIN };
  return createViewport(
    { x: pageSize.width / 2, y: pageSize.height / 2 },
    { x: area.width / 2, y: area.height / 2 },
    getContainScale(pageSize, innerArea),
  );
}

/** `canvasArea` is the whole canvas, and `visibleArea` its part above an open sheet. */
export function getZoomRange(pageSize, canvasArea, visibleArea) {
  'worklet';
  return {
    min: getFitViewport(pageSize, visibleArea).scale * MIN_ZOOM,
    max: getFitViewport(pageSize, canvasArea).scale * MAX_ZOOM,
  };
}

/** Returns the nearest start at which a span lies inside the margins, or covers them. */
function clampSpanStart(start, length, areaLength) {
  'worklet';
  const lastStart = areaLength - MARGIN - length;
  return clampToRange(start, {
    min: Math.min(MARGIN, lastStart),
    max: Math.max(MARGIN, lastStart),
  });
}

function clampPageStart(start, length, areaLength) {
  'worklet';
  if (length <= areaLength - 2 * MARGIN) return (areaLength - length) / 2;
  return clampSpanStart(start, length, areaLength);
}

/** Centers the page on an axis where it fits, and otherwise stops its edges at the margins. */
export function clampViewport({ x, y, scale }, pageSize, area) {
  'worklet';
  return {
    x: clampPageStart(x, pageSize.width * scale, area.width),
    y: clampPageStart(y, pageSize.height * scale, area.height),
    scale,
  };
}

/** Returns the nearest viewport that shows the full height of `pageRect` in `area`. */
export function revealRect(viewport, pageRect, pageSize, area) {
  'worklet';
  const scale = clampToRange((area.height - 2 * MARGIN) / pageRect.height, {
    min: Math.min(getFitViewport(pageSize, area).scale, viewport.scale),
    max: viewport.scale,
  });
  const center = getRectCenter(pageRect);
  const { x, y } = createViewport(center, convertToScreenPoint(center, viewport), scale);
  const top = clampSpanStart(y + pageRect.y * scale, pageRect.height * scale, area.height);
  return clampViewport({ x, y: top - pageRect.y * scale, scale }, pageSize, area);
}
