const CONTEXT_BEFORE_LENGTH = 30;
const CONTEXT_AFTER_LENGTH = 120;

/** Excludes the marks that spell a word, such as Indic vowel signs. */
const ACCENT_PATTERN = /(?=\p{Diacritic})\p{Mark}/gu;
/** Tatweel, madda, hamza above and below, and superscript alef. */
const OPTIONAL_ARABIC_SIGN_PATTERN = /\u0640|[\u0653-\u0655]|\u0670/gu;
/** Includes the apostrophes that Unicode classes as letters, and excludes signs read as words. */
const PUNCTUATION_PATTERN = /(?![#%&@])[\p{Punctuation}ʻʼ]/gu;
const WORD_SEPARATOR_PATTERN = /[\s,\p{Dash_Punctuation}]/u;
/** The letters that have no Unicode decomposition, in upper case, and what is typed for them. */
const LETTER_REPLACEMENTS = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ŋ: 'N',
  Ø: 'O',
  Œ: 'OE',
  ẞ: 'SS',
  Ŧ: 'T',
  Þ: 'TH',
  '\u0671': '\u0627', // Alef wasla: alef
  '\u0629': '\u0647', // Teh marbuta: heh
  '\u0649': '\u064A', // Alef maksura: yeh
};

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the differences of case, accents and punctuation, character by character. */
function foldText(text) {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(ACCENT_PATTERN, '')
    .replace(OPTIONAL_ARABIC_SIGN_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '')
    .replace(/\P{ASCII}/gu, (character) => LETTER_REPLACEMENTS[character] ?? character);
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

/** Returns the offset after the character at `offset` and its combining marks. */
function findCharacterEnd(text, offset) {
  const [character] = text.slice(offset).match(/.\p{Mark}*/u);
  return offset + character.length;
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
  const phrase = foldText(collapseWhitespace(query)).trim();
  if (!phrase) return [];
  const words = query.split(WORD_SEPARATOR_PATTERN).map(foldText).filter(Boolean);
  return pages.flatMap((page, pageIndex) => {
    const text = collapseWhitespace(page.text);
    const foldedText = foldText(text);
    if (!words.every((word) => foldedText.includes(word))) return [];
    const term = foldedText.includes(phrase) ? phrase : words[0];
    const foldedStart = foldedText.indexOf(term);
    const start = findSourceOffset(text, foldedStart);
    const end = findCharacterEnd(text, findSourceOffset(text, foldedStart + term.length - 1));
    return {
      pageIndex,
      before: getLeadingContext(text, start),
      match: text.slice(start, end),
      after: text.slice(end, end + CONTEXT_AFTER_LENGTH),
    };
  });
}
