import { filterStickers, listStickerCategories } from './stickerCatalog';

test('the categories together offer at least 1,200 stickers', () => {
  const stickers = listStickerCategories([]).flatMap(({ value }) =>
    filterStickers({ categoryId: value }),
  );

  expect(stickers.length).toBeGreaterThanOrEqual(1200);
});

test('a search lists the exact name first', () => {
  expect(filterStickers({ categoryId: 'food', query: ' Cat ' })[0].label).toBe('Cat');
});

test('a plural finds the singular', () => {
  expect(filterStickers({ categoryId: 'food', query: 'balloons' })[0].label).toBe('Balloon');
});

test('a related word finds a sticker whose name lacks it', () => {
  const stickers = filterStickers({ categoryId: 'food', query: 'Halloween' });

  expect(stickers.map(({ id }) => id)).toContain('activities/jack-o-lantern');
});

test('recent stickers omit ids that the catalog lacks', () => {
  const stickers = filterStickers({
    categoryId: 'recent',
    recentIds: ['smileys/unknown', 'smileys/red-heart'],
  });

  expect(stickers).toMatchObject([{ id: 'smileys/red-heart', label: 'Red heart' }]);
});
