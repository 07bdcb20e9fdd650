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
