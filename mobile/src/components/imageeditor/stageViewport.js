// See canvas/viewport.js. Here the photo takes the role of the page.
import { getContainScale, getRectCenter } from '../../document/geometry';
import { createViewport } from '../canvas/viewport';

// Keeps the crop handles clear of the system's edge gestures.
const CROP_MARGIN = 28;
export const MIN_STAGE_SIDE = 3 * CROP_MARGIN;

/** Returns the viewport that centers `rect` in `area`, inside `margin` points. */
export function getStageViewport(rect, area, margin) {
  'worklet';
  const innerArea = { width: area.width - 2 * margin, height: area.height - 2 * margin };
  const areaCenter = { x: area.width / 2, y: area.height / 2 };
  return createViewport(getRectCenter(rect), areaCenter, getContainScale(rect, innerArea));
}

/** With `keepsFrame` the frame stays still on screen; otherwise the photo does. */
export function getCropViewport(cropRect, { photoSize, keepsFrame }, area) {
  'worklet';
  return getStageViewport(keepsFrame ? cropRect : { x: 0, y: 0, ...photoSize }, area, CROP_MARGIN);
}
