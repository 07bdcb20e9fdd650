/** Returns whether each word of `query` occurs in `text`, ignoring case and spaces. */
export function matchesQuery(text, query) {
  const searchedText = text.toLowerCase().replace(/\s/g, '');
  return query
    .toLowerCase()
    .split(/[\s-]+/)
    .every((word) => searchedText.includes(word));
}
