import * as fc from 'fast-check';

import { MAX_PAGES_PER_BOOK } from '../constants/limits';
import { isInReadingOrder } from '../document/collageLayouts';
import { getPageBounds } from '../document/geometry';
import { getBorderBounds } from '../document/photoBorders';
import { hasPhoto } from '../document/photoFrames';
import { pageSchema } from '../document/projectSchema';
import { buildPhotoBook, MAX_BOOK_PHOTOS, PHOTO_BOOK_SIZE } from './buildPhotoBook';
import themes from './themes';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 25 };
const ROUNDING_TOLERANCE = 0.01;

const sideArbitrary = fc.integer({ min: 1, max: 4000 });
const sizesArbitrary = fc.array(fc.record({ width: sideArbitrary, height: sideArbitrary }), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

const createPhotos = (sizes) =>
  sizes.map((size, index) => ({ ...size, path: `assets/${index}.jpg` }));
const createPortraits = (photoCount) => createPhotos(Array(photoCount).fill(PORTRAIT));
const buildPages = (photos, theme = themes[0]) =>
  buildPhotoBook(theme, photos, { title: 'Trip' }).pages;
const listPhotoLayers = (page) => page.layers.filter(hasPhoto);
const listPhotoPaths = (page) => listPhotoLayers(page).map(({ props }) => props.currentPath);

/** Calls `checkBook(innerPages, photos)` for seeded themes and photo sizes. */
function checkRandomBooks(checkBook) {
  const property = fc.property(fc.constantFrom(...themes), sizesArbitrary, (theme, sizes) => {
    const photos = createPhotos(sizes);
    checkBook(buildPages(photos, theme).slice(1), photos);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('the cover has the title and the first photo', () => {
  const [cover] = buildPages(createPortraits(3));

  expect(listPhotoPaths(cover)).toEqual(['assets/0.jpg']);
  expect(cover.layers.at(-1).props.text).toBe('Trip');
});

test('the pages hold each photo once, in order', () => {
  checkRandomBooks((pages, photos) => {
    expect(pages.flatMap(listPhotoPaths)).toEqual(photos.map(({ path }) => path));
  });
});

test('the photos of a page are in reading order', () => {
  checkRandomBooks((pages) => {
    const layouts = pages.filter(({ collage }) => collage).map(({ collage }) => collage.cells);
    expect(layouts.filter((cells) => !isInReadingOrder(cells))).toEqual([]);
  });
});

test.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('%s photos cover over half of every page but the last', (name, size) => {
  const pages = buildPages(createPhotos(Array(40).fill(size))).slice(1, -1);

  const photoAreas = pages.map((page) =>
    listPhotoLayers(page).reduce((sum, { props }) => sum + props.w * props.h, 0),
  );

  expect(Math.min(...photoAreas)).toBeGreaterThan(
    0.55 * PHOTO_BOOK_SIZE.width * PHOTO_BOOK_SIZE.height,
  );
});

test('the pages pass the schema', () => {
  checkRandomBooks((pages) => {
    expect(pageSchema.array().parse(pages)).toEqual(pages);
  });
});

test('no photo leaves its page', () => {
  checkRandomBooks((pages) => {
    for (const layer of pages.flatMap(listPhotoLayers)) {
      const { x, y, width, height } = getPageBounds(getBorderBounds(layer.props), layer);
      const margins = [
        x,
        y,
        PHOTO_BOOK_SIZE.width - x - width,
        PHOTO_BOOK_SIZE.height - y - height,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING_TOLERANCE);
    }
  });
});

test('30 photos give pages of one to five photos', () => {
  const sizes = Array(30).fill(LANDSCAPE).fill(PORTRAIT, 3, 4);

  const photoCounts = buildPages(createPhotos(sizes))
    .slice(1)
    .map((page) => listPhotoLayers(page).length);

  expect(new Set(photoCounts)).toEqual(new Set([1, 2, 3, 4, 5]));
});

test('the maximum photo count stays within the page limit', () => {
  expect(buildPages(createPortraits(MAX_BOOK_PHOTOS)).length).toBeLessThan(MAX_PAGES_PER_BOOK);
});
