import * as fc from 'fast-check';

import { hasOverlap, isRectInside } from '../../test/support/collage';
import {
  getCellRects,
  isInReadingOrder,
  listCollageLayouts,
  MAX_CELL_ELONGATION,
} from './collageLayouts';

const aspectRatiosArbitrary = fc.array(fc.constantFrom(4 / 3, 3 / 4, 16 / 9, 9 / 16, 1, 6, 1 / 5), {
  minLength: 1,
  maxLength: 9,
});
const sideArbitrary = fc.integer({ min: 100, max: 4000 });
const areaArbitrary = fc.record({
  x: fc.nat(50),
  y: fc.nat(50),
  width: sideArbitrary,
  height: sideArbitrary,
});

function assertForEachLayout(gapArbitrary, assertRects) {
  fc.assert(
    fc.property(aspectRatiosArbitrary, areaArbitrary, gapArbitrary, (aspectRatios, area, gap) => {
      const layouts = listCollageLayouts(aspectRatios, area.width / area.height);
      expect(layouts[0]).toHaveLength(aspectRatios.length);
      for (const cells of layouts) assertRects(getCellRects(cells, area, gap), area);
    }),
  );
}

test('cells never overlap', () => {
  assertForEachLayout(fc.nat(400), (rects) => expect(hasOverlap(rects)).toBe(false));
});

test('cells stay inside the area', () => {
  assertForEachLayout(fc.nat(400), (rects, area) => {
    expect(rects.filter((rect) => !isRectInside(rect, area))).toEqual([]);
  });
});

test('no gap is wide enough to empty a cell', () => {
  assertForEachLayout(fc.nat(400), (rects) => {
    expect(rects.filter(({ width, height }) => width <= 0 || height <= 0)).toEqual([]);
  });
});

test('no cell is a narrow strip', () => {
  assertForEachLayout(fc.constant(0), (rects) => {
    const elongations = rects.flatMap(({ width, height }) => [width / height, height / width]);
    expect(Math.max(...elongations)).toBeLessThan(MAX_CELL_ELONGATION + 0.001);
  });
});

test('two wide photos on a square are stacked in the order picked', () => {
  expect(listCollageLayouts([16 / 9, 16 / 9], 1)[0]).toEqual([
    { x: 0, y: 0, width: 1, height: 0.5 },
    { x: 0, y: 0.5, width: 1, height: 0.5 },
  ]);
});

test('two tall photos on a square are side by side, a gap apart', () => {
  const [cells] = listCollageLayouts([9 / 16, 9 / 16], 1);

  expect(getCellRects(cells, { x: 0, y: 0, width: 100, height: 100 }, 10)).toEqual([
    { x: 0, y: 0, width: 45, height: 100 },
    { x: 55, y: 0, width: 45, height: 100 },
  ]);
});

test('one photo of other proportions can still fill the area', () => {
  expect(listCollageLayouts([2], 0.5)).toContainEqual([{ x: 0, y: 0, width: 1, height: 1 }]);
});

test('reading order runs along rows, not down columns', () => {
  const [topLeft, topRight, bottomLeft] = [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0, y: 0.5 },
  ];

  expect(isInReadingOrder([topLeft, topRight, bottomLeft])).toBe(true);
  expect(isInReadingOrder([topLeft, bottomLeft, topRight])).toBe(false);
});
