// Distances are in points and velocities in points per second. `step` is 1 for a turn toward the
// end of the book, and -1 for a turn toward the cover.
import { getRectCenter } from '../../document/geometry';
import { clampToRange } from '../../utils/math';

// A released leaf completes its turn if it would coast past this fraction of a page's width.
const COMPLETION_DISTANCE = 0.4;
const COASTING_SECONDS = 0.25;
const FULL_TURN_MS = 650;
const MIN_SETTLE_MS = 180;
// An ease-out curve starts at about twice its average speed.
const EASE_OUT_START_SPEED = 2;
// A tap farther than this many page widths from the book's center turns a page.
const EDGE_TAP_DISTANCE = 0.28;

/** Returns the step that a tap asks for, or 0 for a tap near the middle of the book. */
export function getEdgeTapStep(point, { area, direction, pageWidth }) {
  const offset = (point.x - getRectCenter(area).x) / pageWidth;
  return Math.abs(offset) > EDGE_TAP_DISTANCE ? Math.sign(offset) * direction : 0;
}

/** Returns the step that a horizontal movement asks for. */
export function getDragStep(translationX, { direction }) {
  'worklet';
  return translationX * direction < 0 ? 1 : -1;
}

/** Returns how far the finger moves along x, with its sign, from progress 0 to progress 1. */
export function getTurnTravel({ fromIndex, toIndex }, layout) {
  'worklet';
  const step = Math.sign(toIndex - fromIndex);
  const isRigid = layout.isHardCover && Math.min(fromIndex, toIndex) === 0;
  // The finger holds the leaf's outer edge, which crosses two page widths. With one page on screen,
  // it holds the fold of a returning leaf, or a board's edge, and these cross one.
  const widthCount = layout.isSpread || (step > 0 && !isRigid) ? 2 : 1;
  return -step * layout.direction * widthCount * layout.pageWidth;
}

/** Returns -1 for the top of the page, 0 for its middle and 1 for its bottom. */
export function getGrabY(y, { area, pageHeight, pageWidth }) {
  'worklet';
  const offset = y - getRectCenter(area).y;
  return clampToRange(offset / ((pageHeight * pageWidth) / 2), { min: -1, max: 1 });
}

function getSettleDuration(remainingProgress, progressPerSecond) {
  'worklet';
  const unassistedMs = FULL_TURN_MS * Math.sqrt(remainingProgress);
  const flungMs =
    progressPerSecond > 0
      ? (1000 * EASE_OUT_START_SPEED * remainingProgress) / progressPerSecond
      : Infinity;
  return Math.max(MIN_SETTLE_MS, Math.min(unassistedMs, flungMs));
}

/** Returns whether a released leaf completes its turn, and the milliseconds until it lies flat. */
export function planRelease(turn, progress, velocityX, layout) {
  'worklet';
  const travel = getTurnTravel(turn, layout);
  const progressPerSecond = velocityX / travel;
  const coastingDistance = (progress + progressPerSecond * COASTING_SECONDS) * Math.abs(travel);
  const isCompleted = coastingDistance > COMPLETION_DISTANCE * layout.pageWidth;
  const duration = isCompleted
    ? getSettleDuration(1 - progress, progressPerSecond)
    : getSettleDuration(progress, -progressPerSecond);
  return { isCompleted, duration };
}
