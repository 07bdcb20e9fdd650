export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}
