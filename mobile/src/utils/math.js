export function clampToRange(value, { min, max }) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function convertToRadians(degrees) {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians) {
  'worklet';
  return (radians * 180) / Math.PI;
}

export function getDistance(first, second) {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getAngle(origin, point) {
  'worklet';
  return convertToDegrees(Math.atan2(point.y - origin.y, point.x - origin.x));
}
