import { expandRect, getCorners, getEnclosingRect } from '../../document/geometry';
import { clampToRange } from '../../utils/math';

// A fraction of the page's short side.
const MAX_RADIUS = 0.13;
const MIN_RADIUS = 1e-4;
// Slopes are the fold's tangent from the spine's direction.
const CORNER_SLOPE = 0.62;
const SLOPE_RANGE = { min: -1.3, max: 1.3 };
// Keeps the first millimeters of a drag from swinging the fold.
const MIN_SLOPE_RUN = 0.2;
// The flap's shadow and perspective reach this far past it, plus so many radii.
const SHADOW_MARGIN = 0.02;
const SHADOW_RADIUS_COUNT = 1.5;

/**
 * @typedef {object} Pose
 * @property {number} progress 0 when the leaf lies on the unread side, and 1 on the read side.
 * @property {number} grabY Where the leaf is held, from -1 at the top corner to 1 at the bottom.
 * @property {number} dragY How far the finger has moved down, in page widths.
 */

/**
 * Returns the cylinder that a soft leaf wraps around, in book space. It touches the book along the
 * fold `dot(point, normal) = offset`. `lift` rises from 0 to 1 at mid-turn.
 *
 * @param {Pose} pose
 */
export function computeCurl({ progress, grabY, dragY }, pageHeight) {
  'worklet';
  const travelX = 2 * progress;
  // Both slopes end at 0, so the leaf lands square.
  const grabSlope = grabY * CORNER_SLOPE * (1 - progress);
  const dragSlope = (-dragY / Math.max(travelX, MIN_SLOPE_RUN)) * (1 - progress ** 3);
  const angle = Math.atan(clampToRange(grabSlope + dragSlope, SLOPE_RANGE));
  const normal = { x: Math.cos(angle), y: Math.sin(angle) };

  const lift = Math.sin(Math.PI * progress);
  const radius = Math.max(MIN_RADIUS, MAX_RADIUS * Math.min(1, pageHeight) * lift);
  // This much paper past the fold moves the leading corner sideways by `travelX`.
  const liftedLength = (travelX / normal.x + Math.PI * radius) / 2;
  // The fold stops at the spine's nearer end, because the leaf is bound there.
  const spineOffset = Math.max(0, pageHeight * normal.y);
  return { normal, offset: spineOffset + Math.max(0, normal.x - liftedLength), radius, lift };
}

/** Returns a rectangle in book space that holds the curled leaf and its shadows. */
export function getCurlBounds({ normal, offset, radius }, pageRect) {
  'worklet';
  const corners = getCorners(pageRect);
  const foldedCorners = corners.map(({ x, y }) => {
    const foldDistance = x * normal.x + y * normal.y - offset;
    const travel = Math.max(0, foldDistance, 2 * foldDistance - Math.PI * radius);
    return { x: x - travel * normal.x, y: y - travel * normal.y };
  });
  const margin = SHADOW_MARGIN + SHADOW_RADIUS_COUNT * radius * Math.max(1, pageRect.height);
  return expandRect(getEnclosingRect([...corners, ...foldedCorners]), margin);
}
