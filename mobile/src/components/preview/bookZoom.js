// A zoom `{ scale, x, y }` scales the book around the center of its area, then moves it, in points.
import { getRectCenter } from '../../document/geometry';
import { clampToRange } from '../../utils/math';

export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

const SCALE_RANGE = { min: 1, max: 4 };
// How far inside the area an edge of the zoomed book can be dragged.
const PAN_MARGIN = 12;

/** Keeps the book on screen, and centered along an axis on which it fits. */
export function clampZoom({ scale, x, y }, { area, bookSize }) {
  'worklet';
  const clampOffset = (offset, bookSide, areaSide) => {
    const overflow = (bookSide * scale - areaSide) / 2 + PAN_MARGIN;
    return scale > 1 && overflow > 0 ? clampToRange(offset, { min: -overflow, max: overflow }) : 0;
  };
  return {
    scale,
    x: clampOffset(x, bookSize.width, area.width),
    y: clampOffset(y, bookSize.height, area.height),
  };
}

/** Returns the position that a point on screen has when the book is not zoomed. */
export function convertToUnzoomedPoint(point, zoom, layout) {
  'worklet';
  const center = getRectCenter(layout.area);
  return {
    x: center.x + (point.x - center.x - zoom.x) / zoom.scale,
    y: center.y + (point.y - center.y - zoom.y) / zoom.scale,
  };
}

/** Returns the zoom that shows `anchor`, an unzoomed point, as near to `focalPoint` as it can. */
export function createAnchoredZoom(requestedScale, anchor, focalPoint, layout) {
  'worklet';
  const center = getRectCenter(layout.area);
  const scale = clampToRange(requestedScale, SCALE_RANGE);
  const x = focalPoint.x - center.x - (anchor.x - center.x) * scale;
  const y = focalPoint.y - center.y - (anchor.y - center.y) * scale;
  return clampZoom({ scale, x, y }, layout);
}
