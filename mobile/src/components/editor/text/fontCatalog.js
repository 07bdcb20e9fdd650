import { matchesQuery } from '../../../utils/textSearch';

const CATEGORY_LABELS = {
  all: 'All',
  recent: 'Recent',
  sans: 'Sans serif',
  serif: 'Serif',
  display: 'Display',
  handwriting: 'Handwriting',
  monospace: 'Monospace',
  arabic: 'Arabic',
  hebrew: 'Hebrew',
  devanagari: 'Devanagari',
  thai: 'Thai',
  cjk: 'Japanese & Korean',
};

// Only the start of the name counts, so that "serif" does not find "Sans serif".
function matchesCategory(category, query) {
  const term = query.trim().toLowerCase().replace('-', ' ');
  return CATEGORY_LABELS[category]
    .toLowerCase()
    .split(' & ')
    .some((name) => name.startsWith(term));
}

/** A `query` that is not null searches the families and category names of all categories. */
export function filterFonts(fonts, { categoryId, query = null, recentFamilies }) {
  if (query !== null) {
    return fonts.filter(
      ({ family, category }) => matchesQuery(family, query) || matchesCategory(category, query),
    );
  }
  if (categoryId === 'recent') {
    return recentFamilies.flatMap((family) => fonts.filter((font) => font.family === family));
  }
  return categoryId === 'all' ? fonts : fonts.filter((font) => font.category === categoryId);
}

/** Returns a chip option for each category that has at least one of `fonts`. */
export function listFontCategories(fonts, recentFamilies) {
  return Object.entries(CATEGORY_LABELS)
    .filter(([categoryId]) => filterFonts(fonts, { categoryId, recentFamilies }).length > 0)
    .map(([value, label]) => ({ value, label }));
}
