// A handle is `{ kind, x, y, direction? }` in screen points. Its kind is that of the interaction
// which it starts: 'scale' at a corner, 'resize' on a side, or 'rotate'.
import { isPointInRect } from '../../document/geometry';
import { getBoxPoint, isPointInBox } from '../../document/transform';
import { clampToRange, getDistance } from '../../utils/math';

const TOUCH_RADIUS = 22;
const ROTATE_HANDLE_DISTANCE = 38;
// Below this side length the full set of handles would overlap.
const COMPACT_SIDE = 40;

const TOP_LEFT = { x: -1, y: -1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };
const CORNERS = [TOP_LEFT, { x: 1, y: -1 }, BOTTOM_RIGHT, { x: -1, y: 1 }];

/** Returns the box that carries the selection's outline and handles. */
export function getFrameBox(screenBox, { framePadding }) {
  'worklet';
  return { ...screenBox, width: screenBox.width + 2 * framePadding };
}

function getHandleDirections(screenBox, sides) {
  'worklet';
  if (Math.min(screenBox.width, screenBox.height) >= COMPACT_SIDE) {
    return { corners: CORNERS, sides };
  }
  return {
    corners: sides.length > 0 ? [TOP_LEFT] : [TOP_LEFT, BOTTOM_RIGHT],
    sides: sides.filter((side) => side.x > 0 || side.y > 0),
  };
}

/**
 * The handle is below the box, or above it where only that is in view. It stays inside `area`, so
 * that a layer which fills the screen can be rotated.
 */
function createRotateHandle(screenBox, area) {
  'worklet';
  const extendedBox = { ...screenBox, height: screenBox.height + 2 * ROTATE_HANDLE_DISTANCE };
  const points = [1, -1].map((y) => getBoxPoint(extendedBox, { x: 0, y }));
  const isInView = (point) => isPointInRect(point, { x: 0, y: 0, ...area });
  const { x, y } = points.find(isInView) ?? points[0];
  return {
    kind: 'rotate',
    x: clampToRange(x, { min: TOUCH_RADIUS, max: area.width - TOUCH_RADIUS }),
    y: clampToRange(y, { min: TOUCH_RADIUS, max: area.height - TOUCH_RADIUS }),
  };
}

export function listHandles(screenBox, resizableSides, area) {
  'worklet';
  const { corners, sides } = getHandleDirections(screenBox, resizableSides);
  const createHandle = (kind, direction) => ({
    kind,
    direction,
    ...getBoxPoint(screenBox, direction),
  });
  return [
    ...corners.map((direction) => createHandle('scale', direction)),
    ...sides.map((direction) => createHandle('resize', direction)),
    createRotateHandle(screenBox, area),
  ];
}

/** Returns the nearest handle in reach. The middle of a small box is left free for moving it. */
export function findHandle(point, handles, screenBox) {
  'worklet';
  const radius = isPointInBox(point, screenBox)
    ? Math.min(TOUCH_RADIUS, screenBox.width / 3, screenBox.height / 3)
    : TOUCH_RADIUS;
  return handles
    .filter((handle) => getDistance(point, handle) <= radius)
    .sort((first, second) => getDistance(point, first) - getDistance(point, second))[0];
}
