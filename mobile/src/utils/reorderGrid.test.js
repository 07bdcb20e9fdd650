import * as fc from 'fast-check';

import { getCellIndex, getEdgeScrollSpeed, getShiftedIndex } from './reorderGrid';

const GRID = { itemCount: 10, columnCount: 3, cellWidth: 100, cellHeight: 150 };

test('getCellIndex counts along rows', () => {
  expect(getCellIndex({ x: 150, y: 310 }, GRID)).toBe(7);
});

test('a point beside the grid belongs to the nearest column', () => {
  expect(getCellIndex({ x: 900, y: 10 }, GRID)).toBe(2);
});

test('getShiftedIndex predicts the order after any move', () => {
  fc.assert(
    fc.property(fc.nat(9), fc.nat(9), (fromIndex, toIndex) => {
      const indexes = [...Array(10).keys()];
      const movedIndexes = indexes.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, fromIndex);

      const shiftedIndexes = movedIndexes.map((index) =>
        getShiftedIndex(index, fromIndex, toIndex),
      );

      expect(shiftedIndexes).toEqual(indexes);
    }),
  );
});

test.each([
  [10, -1],
  [200, 0],
  [390, 1],
])('a pointer at y %d of 400 scrolls in direction %d', (pointerY, expected) => {
  expect(Math.sign(getEdgeScrollSpeed(pointerY, 400))).toBe(expected);
});
