import * as fc from 'fast-check';

import { formatViewLabel, getViewIndex, hasView, listViewPages } from './bookViews';

const paginationArbitrary = fc.record({
  pageCount: fc.integer({ min: 1, max: 200 }),
  isSpread: fc.boolean(),
});

const listIndexes = (count) => [...Array(count).keys()];

test('the views show every page once, in order', () => {
  fc.assert(
    fc.property(paginationArbitrary, (pagination) => {
      const shownPages = listIndexes(201)
        .filter((viewIndex) => hasView(viewIndex, pagination))
        .flatMap((viewIndex) => listViewPages(viewIndex, pagination));

      expect(shownPages).toEqual(listIndexes(pagination.pageCount));
    }),
  );
});

test('getViewIndex finds the view that shows a page', () => {
  fc.assert(
    fc.property(paginationArbitrary, fc.nat(), (pagination, seed) => {
      const pageIndex = seed % pagination.pageCount;

      expect(listViewPages(getViewIndex(pageIndex, pagination), pagination)).toContain(pageIndex);
    }),
  );
});

test.each([
  [0, true, 'Cover'],
  [2, false, '2 of 3'],
  [1, true, '1–2 of 3'],
  [2, true, '3 of 3'],
])('view %i with isSpread=%s has the label %s', (viewIndex, isSpread, expectedLabel) => {
  expect(formatViewLabel(viewIndex, { pageCount: 4, isSpread })).toBe(expectedLabel);
});
