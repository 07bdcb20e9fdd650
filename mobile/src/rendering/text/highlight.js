/**
 * Returns the geometry of the band behind one line of text. `baselineOffset` is the distance from
 * the line's optical center down to its baseline.
 */
export function getHighlightMetrics({ size }) {
  return {
    height: 1.44 * size,
    padding: 0.32 * size,
    cornerRadius: 0.2 * size,
    baselineOffset: 0.32 * size,
  };
}
