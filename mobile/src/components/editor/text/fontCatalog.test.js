import { filterFonts, listFontCategories } from './fontCatalog';

const FONTS = [
  { family: 'Open Sans', category: 'sans' },
  { family: 'Lora', category: 'serif' },
  { family: 'Caveat', category: 'handwriting' },
];

function findFamilies(filter) {
  const fonts = filterFonts(FONTS, { categoryId: 'all', recentFamilies: [], ...filter });
  return fonts.map((font) => font.family);
}

test.each([' open  SANS ', 'opensans', 'open-sans'])('the query %j finds Open Sans', (query) => {
  expect(findFamilies({ query })).toEqual(['Open Sans']);
});

test('a query matches the start of a category name', () => {
  expect(findFamilies({ query: 'hand' })).toEqual(['Caveat']);
});

test('the query "serif" omits sans serif fonts', () => {
  expect(findFamilies({ query: 'serif' })).toEqual(['Lora']);
});

test('a query searches outside the selected category', () => {
  expect(findFamilies({ categoryId: 'sans', query: 'lora' })).toEqual(['Lora']);
});

test('recent fonts keep their order and omit unavailable families', () => {
  const recentFamilies = ['Caveat', 'Lobster', 'Lora'];

  expect(findFamilies({ categoryId: 'recent', recentFamilies })).toEqual(['Caveat', 'Lora']);
});

test('empty categories have no chip', () => {
  const labels = listFontCategories(FONTS, []).map((category) => category.label);

  expect(labels).toEqual(['All', 'Sans serif', 'Serif', 'Handwriting']);
});
