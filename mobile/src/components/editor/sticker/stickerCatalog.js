import { loadStickerSearchIndex, STICKER_CATEGORIES } from '../../../generated/stickers';
import { matchesQuery } from '../../../utils/textSearch';

const RECENT_CATEGORY = { id: 'recent', label: 'Recent' };

export function listStickerCategories(recentIds) {
  const categories =
    recentIds.length > 0 ? [RECENT_CATEGORY, ...STICKER_CATEGORIES] : STICKER_CATEGORIES;
  return categories.map(({ id, label }) => ({ value: id, label }));
}

// Whole words come first, then word starts: "cat" finds the cat before the identification card.
function getMatchRank(label, query) {
  const words = ` ${label.toLowerCase()} `;
  const term = query.trim().toLowerCase();
  if (words.includes(` ${term} `)) return 0;
  return words.includes(` ${term}`) ? 1 : 2;
}

/** Returns `[{ id, label }]`. A `query` that is not blank searches all categories. */
export function filterStickers({ categoryId, query, recentIds }) {
  const stickers = loadStickerSearchIndex();
  if (query?.trim()) {
    return stickers
      .filter(({ label }) => matchesQuery(label, query))
      .sort(
        (first, second) => getMatchRank(first.label, query) - getMatchRank(second.label, query),
      );
  }
  if (categoryId === RECENT_CATEGORY.id) {
    return recentIds.flatMap((recentId) => stickers.filter(({ id }) => id === recentId));
  }
  return stickers.filter(({ id }) => id.startsWith(`${categoryId}/`));
}
