import { clamp } from './math.js';

const MAX_RADIUS = 0.13;
const CORNER_SLOPE = 0.62;
const MAX_SLOPE = 1.3;
const MIN_SLOPE_RUN = 0.2;

/**
 * The state of a turning leaf.
 *
 * @typedef {object} Pose
 * @property {number} progress 0 when the leaf lies on the recto side, 1 on the verso side.
 * @property {number} grabY Where the leaf is held, from -1 (top corner) to 1 (bottom corner).
 * @property {number} dragY The pointer's downward movement, in page widths.
 */

/**
 * Returns the cylinder that a soft leaf wraps around. Lengths are in page widths, from the top of
 * the spine. The cylinder touches the book along the line `dot(point, normal) = offset`.
 *
 * @param {Pose} pose
 */
export function computeCurl({ progress, grabY, dragY }, pageHeight) {
  const travelX = 2 * progress;
  const shortSide = Math.min(1, pageHeight);
  // Both terms are 0 at progress 1, so the leaf lands parallel to the spine.
  const grabSlope = grabY * CORNER_SLOPE * (1 - progress);
  const dragSlope = (-dragY / Math.max(travelX, MIN_SLOPE_RUN)) * (1 - progress ** 3);
  const slope = clamp(grabSlope + dragSlope, -MAX_SLOPE, MAX_SLOPE);
  const secant = Math.hypot(1, slope);
  const normal = [1 / secant, slope / secant];

  const lift = Math.sin(Math.PI * progress);
  const radius = Math.max(MAX_RADIUS * shortSide * lift, 1e-4);
  const liftedLength = (travelX * secant + Math.PI * radius) / 2;
  // The fold stops at the nearest end of the spine, or the leaf would leave the binding.
  const spineOffset = Math.max(0, pageHeight * normal[1]);
  const offset = spineOffset + Math.max(0, normal[0] - liftedLength);
  return { normal, offset, radius, lift };
}
