import * as fc from 'fast-check';

import {
  moveCropRect,
  resizeCropRect,
  setCropAspectRatio,
  transformCropRect,
  zoomCropRect,
} from './cropRect';

const PHOTO_SIZE = { width: 800, height: 600 };
const FULL_RECT = { x: 0, y: 0, ...PHOTO_SIZE };
const RECT = { x: 200, y: 100, width: 400, height: 200 };
const TOLERANCE = 1e-9;

const createPointArbitrary = (max) =>
  fc.record({ x: fc.integer({ min: -max, max }), y: fc.integer({ min: -max, max }) });
const dragArbitrary = fc.record({
  direction: createPointArbitrary(1).filter(({ x, y }) => x !== 0 || y !== 0),
  offset: createPointArbitrary(1000),
  keepsAspectRatio: fc.boolean(),
});

function expectInsidePhoto({ x, y, width, height }) {
  expect(Math.min(x, y)).toBeGreaterThan(-TOLERANCE);
  expect(x + width).toBeLessThan(PHOTO_SIZE.width + TOLERANCE);
  expect(y + height).toBeLessThan(PHOTO_SIZE.height + TOLERANCE);
  expect(Math.min(width, height)).toBeGreaterThan(60 - TOLERANCE);
}

test('any sequence of handle drags stays inside the photo and above the minimum size', () => {
  fc.assert(
    fc.property(fc.array(dragArbitrary), (drags) =>
      expectInsidePhoto(drags.reduce((rect, drag) => resizeCropRect(rect, drag, PHOTO_SIZE), RECT)),
    ),
  );
});

test('any handle drag keeps a locked aspect ratio', () => {
  fc.assert(
    fc.property(dragArbitrary, (drag) => {
      const rect = resizeCropRect(RECT, { ...drag, keepsAspectRatio: true }, PHOTO_SIZE);
      expect(rect.width / rect.height).toBeCloseTo(2);
    }),
  );
});

test('any pan and pinch stays inside the photo', () => {
  const stepArbitrary = fc.record({
    pivot: createPointArbitrary(1000),
    target: createPointArbitrary(1000),
    scale: fc.double({ min: 0.01, max: 20, noNaN: true }),
  });
  fc.assert(
    fc.property(stepArbitrary, (step) =>
      expectInsidePhoto(transformCropRect(RECT, step, PHOTO_SIZE)),
    ),
  );
});

test('a corner drag leaves the opposite corner in position', () => {
  const drag = { direction: { x: -1, y: -1 }, offset: { x: 100, y: -50 } };

  expect(resizeCropRect(RECT, drag, PHOTO_SIZE)).toEqual({
    x: 300,
    y: 50,
    width: 300,
    height: 250,
  });
});

test('an edge drag ignores the movement along that edge', () => {
  const drag = { direction: { x: 1, y: 0 }, offset: { x: 100, y: 80 } };

  expect(resizeCropRect(RECT, drag, PHOTO_SIZE)).toEqual({ ...RECT, width: 500 });
});

test('trying other ratios first does not shrink the crop', () => {
  const rect = [16 / 9, 4 / 5, 1].reduce(
    (previous, ratio) => setCropAspectRatio(previous, ratio, PHOTO_SIZE),
    FULL_RECT,
  );

  expect(rect).toEqual({ x: 100, y: 0, width: 600, height: 600 });
});

test('a zoom of 2 halves the rectangle around its center', () => {
  expect(zoomCropRect(FULL_RECT, 2, PHOTO_SIZE)).toEqual({
    x: 200,
    y: 150,
    width: 400,
    height: 300,
  });
});

test('a move stops at the edge of the photo', () => {
  expect(moveCropRect(RECT, { x: 1, y: 0 }, PHOTO_SIZE)).toEqual({ ...RECT, x: 400 });
});
