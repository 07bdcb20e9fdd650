const CONTEXT_BEFORE_LENGTH = 30;
const CONTEXT_AFTER_LENGTH = 120;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the differences of case, accents and typographic quotes, character by character. */
function foldText(text) {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/(?=\p{Diacritic})\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Converts an offset in `foldText(text)` to the matching offset in `text`. */
function findSourceOffset(text, foldedOffset) {
  let sourceOffset = 0;
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldText(character).length;
    if (foldedLength > foldedOffset) break;
    sourceOffset += character.length;
  }
  return sourceOffset;
}

function getLeadingContext(text, offset) {
  if (offset <= CONTEXT_BEFORE_LENGTH) return text.slice(0, offset);
  const context = [...text.slice(0, offset)].slice(-CONTEXT_BEFORE_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}`;
}

/**
 * Finds the pages whose text has every word of `query`. Notes are not searched, because they can
 * hold quiz answers.
 *
 * @returns {{ pageIndex: number, before: string, match: string, after: string }[]}
 */
export function searchPages(pages, query) {
  const phrase = foldText(collapseWhitespace(query));
  if (!phrase) return [];
  const words = phrase.split(' ');
  return pages.flatMap((page, pageIndex) => {
    const text = collapseWhitespace(page.text);
    const foldedText = foldText(text);
    if (!words.every((word) => foldedText.includes(word))) return [];
    const term = foldedText.includes(phrase) ? phrase : words[0];
    const foldedStart = foldedText.indexOf(term);
    const start = findSourceOffset(text, foldedStart);
    const end = findSourceOffset(text, foldedStart + term.length);
    return {
      pageIndex,
      before: getLeadingContext(text, start),
      match: text.slice(start, end),
      after: text.slice(end, end + CONTEXT_AFTER_LENGTH),
    };
  });
}
