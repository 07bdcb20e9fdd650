import { createImageLayer, createShapeLayer, createTextLayer } from '../../test/support/builders';
import { createCollagePage, hasOverlap, isRectInside } from '../../test/support/collage';
import { copyPage } from './bookPages';
import {
  arrangeCollage,
  removeEmptyCells,
  restyleCollage,
  shuffleCollage,
  swapCollagePhotos,
} from './collage';
import { createPage } from './factories';
import { getPageBounds } from './geometry';
import { addLayers, copyLayer, removeLayers, updateLayers } from './layerOperations';
import { getBorderBounds } from './photoBorders';
import { fillFrame } from './photoFrames';
import { pageSchema } from './projectSchema';

const pageSize = { width: 1000, height: 1250 };
const page = createCollagePage([4 / 3, 3 / 4, 16 / 9, 1], pageSize);
const [firstId, secondId] = page.collage.layerIds;

const listRects = ({ layers }) =>
  layers.map((layer) => getPageBounds(getBorderBounds(layer.props), layer));
const listRoundedRects = (anyPage) =>
  listRects(anyPage).map((rect) => Object.values(rect).map((value) => value.toFixed(3)));
const roundCorners = (anyPage) => restyleCollage(anyPage, pageSize, { cornerRadius: 30 });

test('a collage is stored whole', () => {
  expect(pageSchema.parse(JSON.parse(JSON.stringify(page)))).toEqual(page);
});

test('with no gap, the photos cover the page', () => {
  const rects = listRects(restyleCollage(page, pageSize, { gap: 0 }));

  expect(rects.reduce((sum, { width, height }) => sum + width * height, 0)).toBeCloseTo(1_250_000);
});

test('the corner radius applies to rectangular photos only', () => {
  const layers = [createImageLayer(), createImageLayer({ mask: 'heart' })];

  expect(roundCorners(createPage({ layers })).layers).toMatchObject([
    { props: { mask: 'rounded', cornerRadius: 30 } },
    { props: { mask: 'heart' } },
  ]);
});

test('a border stays inside its cell', () => {
  const layers = [createImageLayer({ border: 'instant', borderWidth: 400 })];
  const area = { x: 100, y: 200, width: 500, height: 500 };

  expect(listRects(arrangeCollage(createPage({ layers }), pageSize, { area }))).toEqual([area]);
});

test.each([
  ['locked photo', createImageLayer({}, { locked: true })],
  ['hidden photo', createImageLayer({}, { visible: false })],
  ['cut-out', createImageLayer({ bgRemoved: true })],
])('a layout leaves a %s where it is', (name, layer) => {
  const mixedPage = createPage({ layers: [layer, createImageLayer()] });

  expect(arrangeCollage(mixedPage, pageSize).layers[0]).toBe(mixedPage.layers[0]);
});

test('the first photos go above a large shape and below text', () => {
  const layers = [createShapeLayer({ w: 1000, h: 1000 }), createTextLayer()];

  const result = createCollagePage([1], pageSize, createPage({ layers }));

  expect(result.layers.map(({ kind }) => kind)).toEqual(['shape', 'image', 'text']);
});

test.each([2, 3, 4, 9])('each shuffle of %i photos moves a photo', (photoCount) => {
  let previousPage = createCollagePage(
    Array(photoCount)
      .fill(1)
      .fill(4 / 3, 1),
    pageSize,
  );
  for (let index = 0; index < 14; index += 1) {
    const shuffledPage = shuffleCollage(previousPage, pageSize);
    expect(listRoundedRects(shuffledPage)).not.toEqual(listRoundedRects(previousPage));
    previousPage = shuffledPage;
  }
});

test('a swap exchanges two cells', () => {
  const [first, second, ...others] = listRoundedRects(page);

  expect(listRoundedRects(swapCollagePhotos(page, firstId, secondId))).toEqual([
    second,
    first,
    ...others,
  ]);
});

describe('a slider keeps the layout', () => {
  const tallPhoto = { path: 'assets/tall.jpg', width: 900, height: 1600 };

  test.each([
    ['a swap', swapCollagePhotos(page, firstId, secondId)],
    ['replacing a photo', updateLayers(page, [firstId], (layer) => fillFrame(layer, tallPhoto))],
    ['duplicating the page', copyPage(shuffleCollage(page, pageSize))],
  ])('after %s', (name, editedPage) => {
    expect(listRoundedRects(roundCorners(editedPage))).toEqual(listRoundedRects(editedPage));
  });
});

test('a duplicated photo gets a cell of its own at the next change', () => {
  const rects = listRects(roundCorners(addLayers(page, [copyLayer(page.layers[0], 900)])));

  expect(hasOverlap(rects)).toBe(false);
  expect(rects.filter((rect) => isRectInside(rect, pageSize))).toHaveLength(5);
});

test('deleting a photo lays out the others', () => {
  const result = removeEmptyCells(removeLayers(page, [firstId]), pageSize);

  expect(listRects(result)).toEqual(listRects(createCollagePage([3 / 4, 16 / 9, 1], pageSize)));
});

test('deleting every photo ends the collage', () => {
  expect(removeEmptyCells(removeLayers(page, page.collage.layerIds), pageSize).collage).toBeNull();
});

test('a layout does not stretch a heart', () => {
  const layers = [createImageLayer({ mask: 'heart' }), createImageLayer()];

  const [{ props }] = arrangeCollage(createPage({ layers }), pageSize).layers;

  expect(props.w).toBe(props.h);
});
