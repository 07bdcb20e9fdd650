// A touch is `{ id, x, y }` in screen points. Lists hold the oldest touch first.
import { getAngle, getDistance } from '../../../utils/math';

export function getCentroid([first, second = first]) {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the `{ scale, rotation }` between two positions of the same fingers. */
export function measurePinch(previous, current) {
  'worklet';
  if (current.length < 2) return { scale: 1, rotation: 0 };
  const getSpan = ([first, second]) => Math.max(1, getDistance(first, second));
  return {
    scale: getSpan(current) / getSpan(previous),
    rotation: getAngle(current[0], current[1]) - getAngle(previous[0], previous[1]),
  };
}

/** Returns `knownTouches` at their new positions. The order of `allTouches` differs by platform. */
export function updateTouches(knownTouches, allTouches) {
  'worklet';
  return knownTouches.map((touch) => allTouches.find(({ id }) => id === touch.id) ?? touch);
}

export function removeTouches(touches, liftedTouches) {
  'worklet';
  return touches.filter((touch) => liftedTouches.every(({ id }) => id !== touch.id));
}
