const UNITS = ['KB', 'MB', 'GB'];

/** Returns a size such as `840 KB` or `1.2 GB`, in multiples of 1024. */
export function formatBytes(byteCount) {
  let value = byteCount / 1024;
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
