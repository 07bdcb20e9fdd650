import * as fc from 'fast-check';

import { createImageLayer } from '../../test/support/builders';
import { getSourceMatrix } from '../rendering';
import {
  convertToSourcePoint,
  getCropChanges,
  getCropRect,
  getCropResetChanges,
  getOrientedSize,
  getRotationChanges,
  isFramed,
} from './crop';
import { layerSchema } from './layerSchema';

const PAGE_SIZE = { width: 1000, height: 1000 };
const FREE = { keepsFrame: false };
const FRAME = { keepsFrame: true };

const createPhoto = (props, fields) =>
  createImageLayer({ sourceWidth: 800, sourceHeight: 600, w: 400, h: 300, ...props }, fields);

const percentageArbitrary = (min, max) => fc.integer({ min, max }).map((value) => value / 100);

/** A photo in any orientation, and a crop rectangle inside it. */
const cropArbitrary = fc
  .record({
    rotation90: fc.integer({ min: 0, max: 3 }),
    flipped: fc.boolean(),
    x: percentageArbitrary(0, 50),
    y: percentageArbitrary(0, 50),
    width: percentageArbitrary(10, 50),
    height: percentageArbitrary(10, 50),
  })
  .map(({ rotation90, flipped, x, y, width, height }) => {
    const photo = createPhoto({ rotation90, flipped });
    const size = getOrientedSize(photo.props);
    const rect = {
      x: x * size.width,
      y: y * size.height,
      width: width * size.width,
      height: height * size.height,
    };
    return { rect, props: { ...photo.props, ...getCropChanges(photo, rect, PAGE_SIZE, FREE) } };
  });

/** Returns where the renderer draws a point that is given in fractions of the source. */
function getDrawnPoint({ x, y }, props) {
  const [a, b, c, d, e, f] = getSourceMatrix(props);
  const [sourceX, sourceY] = [x * props.sourceWidth, y * props.sourceHeight];
  return { x: a * sourceX + b * sourceY + c, y: d * sourceX + e * sourceY + f };
}

function expectCloseTo(actual, expected) {
  for (const key of Object.keys(expected)) expect(actual[key]).toBeCloseTo(expected[key], 2);
}

test('a stored crop reads back as the same rectangle in every orientation', () => {
  fc.assert(
    fc.property(cropArbitrary, ({ rect, props }) => expectCloseTo(getCropRect(props), rect)),
  );
});

test('the renderer draws the top left of the crop rectangle at the top left of the box', () => {
  fc.assert(
    fc.property(cropArbitrary, ({ rect, props }) => {
      const drawnPoint = getDrawnPoint(convertToSourcePoint(rect, props), props);
      expectCloseTo(drawnPoint, { x: -props.w / 2, y: -props.h / 2 });
    }),
  );
});

test('a rotation moves the top left corner to the top right, on a flipped photo too', () => {
  fc.assert(
    fc.property(cropArbitrary, ({ rect, props }) => {
      const rotatedProps = { ...props, ...getRotationChanges(props, FREE) };
      const drawnPoint = getDrawnPoint(convertToSourcePoint(rect, props), rotatedProps);
      expectCloseTo(drawnPoint, { x: props.h / 2, y: -props.w / 2 });
    }),
  );
});

test('a rectangle that passes the edge by a rounding error gives a valid layer', () => {
  const photo = createPhoto({ rotation90: 3, flipped: true });
  const rect = { x: -0.001, y: 0, width: 600.002, height: 400 };

  const props = { ...photo.props, ...getCropChanges(photo, rect, PAGE_SIZE, FREE) };

  expect(layerSchema.safeParse({ ...photo, props }).success).toBe(true);
});

test('getCropRect gives the centered part that a box of other proportions shows', () => {
  const { props } = createPhoto({ w: 300, h: 300 });

  expect(getCropRect(props)).toEqual({ x: 100, y: 0, width: 600, height: 600 });
});

test('a crop keeps the scale of the photo on the page', () => {
  const rect = { x: 400, y: 0, width: 400, height: 600 };

  expect(getCropChanges(createPhoto(), rect, PAGE_SIZE, FREE)).toEqual({
    crop: { x: 0.5, y: 0, w: 0.5, h: 1 },
    w: 200,
    h: 300,
  });
});

test('a crop inside a kept frame does not change the box', () => {
  const rect = { x: 0, y: 0, width: 400, height: 300 };

  expect(getCropChanges(createPhoto(), rect, PAGE_SIZE, FRAME)).toEqual({
    crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
  });
});

test('an unchanged rectangle changes nothing', () => {
  const photo = createPhoto({ w: 300, h: 300 });

  expect(getCropChanges(photo, getCropRect(photo.props), PAGE_SIZE, FREE)).toEqual({});
});

test('resetting a tight crop does not grow the layer past the page', () => {
  const photo = createPhoto({ crop: { x: 0, y: 0, w: 0.2, h: 0.2 } }, { scale: 2 });

  expect(getCropResetChanges(photo, PAGE_SIZE, FREE)).toMatchObject({ w: 500, h: 375 });
});

test('a rotation inside a kept frame does not change the box', () => {
  expect(getRotationChanges(createPhoto().props, FRAME)).toEqual({ rotation90: 1 });
});

test.each([
  [{}, false],
  [{ rotation90: 1, w: 300, h: 400 }, false],
  [{ w: 300, h: 300 }, true],
  [{ mask: 'arch' }, true],
  [{ border: 'stamp' }, true],
])('isFramed with %j is %s', (props, expected) => {
  expect(isFramed(createPhoto(props).props)).toBe(expected);
});
