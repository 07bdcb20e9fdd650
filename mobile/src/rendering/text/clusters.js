import { getCorners, getEnclosingRect } from '../../document/geometry';

// Hermes has no Intl.Segmenter.
const CLUSTER_PATTERN = new RegExp(
  [
    // A word in a script whose letters join or reorder: Arabic, Syriac and the Indic scripts.
    '[\\u0600-\\u0DFF][\\u0600-\\u0DFF\\u200C\\u200D]*',
    // A flag: two regional indicators.
    '[\\u{1F1E6}-\\u{1F1FF}]{2}',
    // A character with its marks, Thai SARA AM, skin tone, tags and zero-width-joined parts.
    '\\S(?:[\\p{M}\\u0E33\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]|\\u200D\\S)*',
  ].join('|'),
  'gu',
);

/** Returns the `{ text, index }` parts of `text` that must be drawn whole, without whitespace. */
export function splitIntoClusters(text) {
  return [...text.matchAll(CLUSTER_PATTERN)].map((match) => ({
    text: match[0],
    index: match.index,
  }));
}

/**
 * Returns `{ text, index, width, transform }` for each cluster. The transform's origin is the
 * cluster's optical center.
 *
 * @param {(x: number, baseline: number) => object} getTransform Takes paragraph coordinates.
 */
export function layOutClusters(paragraph, lines, text, getTransform) {
  return splitIntoClusters(text).flatMap((cluster) => {
    const rects = paragraph.getRectsForRange(cluster.index, cluster.index + cluster.text.length);
    if (rects.length === 0) return [];
    const { x, width } = getEnclosingRect(rects.flatMap(getCorners));
    const { baseline } = lines.findLast((line) => line.startIndex <= cluster.index);
    return { ...cluster, width, transform: getTransform(x + width / 2, baseline) };
  });
}
