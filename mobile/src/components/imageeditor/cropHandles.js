// A direction is `{ x, y }` with -1, 0 or 1 on each axis, from the center of the crop rectangle.
// Rectangles and points are in screen points.

const TOUCH_DISTANCE = 26;
// The middle of a small rectangle still moves it.
const MAX_INNER_TOUCH_FRACTION = 0.25;

export function listCropHandles({ x, y, width, height }) {
  'worklet';
  return [-1, 0, 1]
    .flatMap((column) => [-1, 0, 1].map((row) => ({ x: column, y: row })))
    .filter((direction) => direction.x !== 0 || direction.y !== 0)
    .map((direction) => ({
      direction,
      x: x + (width * (direction.x + 1)) / 2,
      y: y + (height * (direction.y + 1)) / 2,
    }));
}

/** Returns -1 or 1 near an edge, 0 between the edges, and null beyond them. */
function findAxisDirection(position, start, length) {
  'worklet';
  const offset = position - (start + length / 2);
  const edgeDistance = Math.abs(offset) - length / 2;
  if (edgeDistance > TOUCH_DISTANCE) return null;
  const innerDistance = Math.min(TOUCH_DISTANCE, length * MAX_INNER_TOUCH_FRACTION);
  return edgeDistance < -innerDistance ? 0 : Math.sign(offset);
}

/** Returns the direction of the corner or edge under `point`, or null. A whole edge is a handle. */
export function findCropHandle(point, rect) {
  'worklet';
  const x = findAxisDirection(point.x, rect.x, rect.width);
  const y = findAxisDirection(point.y, rect.y, rect.height);
  return x === null || y === null || (x === 0 && y === 0) ? null : { x, y };
}
