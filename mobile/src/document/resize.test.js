import * as fc from 'fast-check';

import { createImageLayer, createShapeLayer } from '../../test/support/builders';
import { createCollagePage, hasOverlap, isRectInside } from '../../test/support/collage';
import { PAGE_PRESETS } from '../constants/presets';
import { arrangeCollage } from './collage';
import { isInReadingOrder } from './collageLayouts';
import { createPage } from './factories';
import { createCenteredRect, getPageBounds } from './geometry';
import { updateLayer } from './layerOperations';
import { resizePage } from './resize';

const SQUARE = { width: 1000, height: 1000 };
const TALL = { width: 1000, height: 2000 };
const WIDE = { width: 2000, height: 500 };

const getBounds = ({ props }) => createCenteredRect(props.w, props.h);
const getRect = (layer) => getPageBounds(getBounds(layer), layer);
const resizeLayers = (layers, targetSize) =>
  resizePage(createPage({ layers }), SQUARE, targetSize, getBounds).layers;

const sideArbitrary = fc.integer({ min: 10, max: 300 });
const layerArbitrary = fc
  .tuple(
    fc.record({ w: sideArbitrary, h: sideArbitrary }),
    fc.record({ x: fc.nat(1000), y: fc.nat(1000), rotation: fc.nat(359) }),
  )
  .map(([props, fields]) => createShapeLayer(props, fields))
  .filter((layer) => isRectInside(getRect(layer), SQUARE));

function assertForResizedLayers(assertLayers) {
  const layersArbitrary = fc.array(layerArbitrary, { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(layersArbitrary, fc.constantFrom(...PAGE_PRESETS), (layers, preset) => {
      assertLayers({ layers, resizedLayers: resizeLayers(layers, preset), preset });
    }),
  );
}

test('nothing leaves the page', () => {
  assertForResizedLayers(({ resizedLayers, preset }) => {
    expect(resizedLayers.filter((layer) => !isRectInside(getRect(layer), preset))).toEqual([]);
  });
});

test('two layers overlap only if they did before', () => {
  const isPairOverlapping = (layers) => hasOverlap(layers.slice(0, 2).map(getRect));

  assertForResizedLayers(({ layers, resizedLayers }) => {
    expect(isPairOverlapping(resizedLayers)).toBe(isPairOverlapping(layers));
  });
});

test('layers keep their order, proportions and angles', () => {
  assertForResizedLayers(({ layers, resizedLayers }) => {
    expect(resizedLayers).toMatchObject(
      layers.map(({ id, props, rotation }) => ({ id, props, rotation })),
    );
  });
});

test('a full-bleed photo fills the new page', () => {
  const photo = createImageLayer({ w: 800, h: 500 }, { x: 500, y: 500, scale: 2 });

  expect(resizeLayers([photo], WIDE).map(getRect)).toEqual([{ x: 0, y: 0, ...WIDE }]);
});

test('a photo that fills a corner still fills it', () => {
  const photo = createImageLayer({ w: 500, h: 800 }, { x: 750, y: 400 });

  expect(resizeLayers([photo], WIDE).map(getRect)).toEqual([
    { x: 1000, y: 0, width: 1000, height: 400 },
  ]);
});

test('a band across the bottom still runs across the bottom', () => {
  const band = createShapeLayer({ w: 1000, h: 200 }, { x: 500, y: 900 });

  expect(resizeLayers([band], WIDE).map(getRect)).toEqual([
    { x: 0, y: 400, width: 2000, height: 100 },
  ]);
});

test.each([
  ['a slanted band', createShapeLayer({ w: 1100, h: 100 }, { x: 500, y: 500, rotation: 354 })],
  [
    'a torn photo',
    createImageLayer({ w: 1100, h: 600, mask: 'torn', border: 'plain' }, { x: 500, y: 250 }),
  ],
])('%s across the page still reaches both edges', (name, layer) => {
  const [{ x, width }] = resizeLayers([layer], WIDE).map(getRect);

  expect(x).toBeLessThan(0);
  expect(x + width).toBeGreaterThan(WIDE.width);
});

test('a caption stays parallel to its slanted band', () => {
  const layers = [1100, 400].map((w) => createShapeLayer({ w }, { x: 500, y: 500, rotation: 6 }));

  const [band, caption] = resizeLayers(layers, WIDE);

  expect(caption.rotation).toBe(band.rotation);
});

test('a layer in a corner stays in that corner', () => {
  const layer = createShapeLayer({}, { x: 950, y: 950 });

  expect(resizeLayers([layer], WIDE).map(getRect)).toEqual([
    { x: 1950, y: 450, width: 50, height: 50 },
  ]);
});

test('overlapping layers move together', () => {
  const layers = [475, 525].map((y) => createShapeLayer({}, { x: 500, y }));

  expect(resizeLayers(layers, TALL)).toMatchObject([{ y: 975 }, { y: 1025 }]);
});

test('a collage is laid out for the new page', () => {
  const { layers } = resizePage(createCollagePage([1, 1, 1.5], SQUARE), SQUARE, TALL, getBounds);

  expect(layers.map(getRect)).toEqual(createCollagePage([1, 1, 1.5], TALL).layers.map(getRect));
});

test('a collage photo that was turned by hand keeps its angle', () => {
  const page = createCollagePage([1, 1], SQUARE);
  const editedPage = updateLayer(page, page.layers[0].id, { rotation: 8 });

  expect(resizePage(editedPage, SQUARE, TALL, getBounds).layers[0].rotation).toBe(8);
});

test('a caption stays centered under an off-center picture', () => {
  const picture = createShapeLayer({ w: 600, h: 400 }, { x: 600, y: 300 });
  const caption = createShapeLayer({ w: 200, h: 50 }, { x: 600, y: 700 });

  const [resizedPicture, resizedCaption] = resizeLayers([picture, caption], WIDE);

  expect(resizedCaption.x).toBeCloseTo(resizedPicture.x);
});

test('evenly spaced rows stay evenly spaced', () => {
  const rows = [200, 500, 800].map((y) => createShapeLayer({ w: 700, h: 200 }, { x: 500, y }));

  const positions = resizeLayers(rows, TALL).map(({ y }) => Math.round(y));

  expect(positions).toEqual([450, 1000, 1550]);
});

test.each(PAGE_PRESETS)('a collage in reading order keeps it on the $label preset', (preset) => {
  const collagePage = createCollagePage([3 / 4, 16 / 9, 9 / 16, 4 / 3, 3 / 4], SQUARE);
  const page = arrangeCollage(collagePage, SQUARE, { keepsOrder: true });

  expect(isInReadingOrder(resizePage(page, SQUARE, preset, getBounds).collage.cells)).toBe(true);
});
