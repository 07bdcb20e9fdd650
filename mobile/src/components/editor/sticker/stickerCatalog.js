import { loadStickerSearchIndex, STICKER_CATEGORIES } from '../../../generated/stickers';
import { matchesQuery } from '../../../utils/textSearch';

const RECENT_CATEGORY = { id: 'recent', label: 'Recent' };

export function listStickerCategories(recentIds) {
  const categories =
    recentIds.length > 0 ? [RECENT_CATEGORY, ...STICKER_CATEGORIES] : STICKER_CATEGORIES;
  return categories.map(({ id, label }) => ({ value: id, label }));
}

/** Only a whole keyword counts, or "cat" would find everything that is tagged "vacation". */
function hasKeyword({ keywords }, term) {
  return [term, `${term}s`].some((word) => ` ${keywords} `.includes(` ${word} `));
}

// Lower is better: the exact name, a whole word, a keyword, the start of a word, any other match.
function getMatchRank(sticker, term) {
  const words = ` ${sticker.label.toLowerCase()} `;
  if (words === ` ${term} `) return 0;
  if (words.includes(` ${term} `) || words.includes(` ${term}s `)) return 1;
  if (hasKeyword(sticker, term)) return 2;
  return words.includes(` ${term}`) ? 3 : 4;
}

function searchStickers(stickers, query) {
  // Without its last "s", a plural still matches itself and also matches the singular.
  const term = query
    .trim()
    .toLowerCase()
    .replace(/(\w{3})s$/, '$1');
  return stickers
    .filter((sticker) => hasKeyword(sticker, term) || matchesQuery(sticker.label, term))
    .sort((first, second) => getMatchRank(first, term) - getMatchRank(second, term));
}

/** Returns `[{ id, label, keywords }]`. A `query` that is not blank searches all categories. */
export function filterStickers({ categoryId, query, recentIds }) {
  const stickers = loadStickerSearchIndex();
  if (query?.trim()) return searchStickers(stickers, query);
  if (categoryId === RECENT_CATEGORY.id) {
    return recentIds.flatMap((recentId) => stickers.filter(({ id }) => id === recentId));
  }
  return stickers.filter(({ id }) => id.startsWith(`${categoryId}/`));
}
