function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

/** Returns whether each word of `query` is in `text`, ignoring case, spaces, accents and apostrophes. */
export function matchesQuery(text, query) {
  const searchedText = normalizeText(text).replace(/\s/g, '');
  return normalizeText(query)
    .split(/[\s-]+/)
    .every((word) => searchedText.includes(word));
}
