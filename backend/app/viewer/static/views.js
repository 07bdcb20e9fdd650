/**
 * A view is the set of pages on screen together. `verso` is the index of the page before the spine
 * and `recto` that of the page after it, in reading order; a missing page is null.
 *
 * @typedef {{ verso: number | null, recto: number | null }} View
 */

/** @returns {View[]} */
export function createViews(pageCount, isSpread) {
  if (!isSpread) {
    return Array.from({ length: pageCount }, (_, index) => ({ verso: null, recto: index }));
  }
  return Array.from({ length: Math.floor(pageCount / 2) + 1 }, (_, index) => ({
    verso: index > 0 ? 2 * index - 1 : null,
    recto: 2 * index < pageCount ? 2 * index : null,
  }));
}

export function getPageIndexes(view) {
  return [view.verso, view.recto].filter((pageIndex) => pageIndex !== null);
}

export function formatPageName(pageIndex) {
  return pageIndex === 0 ? 'Cover' : `Page ${pageIndex}`;
}

/** Returns "Cover", "3 of 12" or "3–4 of 12". The cover has no page number. */
export function formatPosition(view, pageCount) {
  return view.recto === 0 ? 'Cover' : `${getPageIndexes(view).join('–')} of ${pageCount - 1}`;
}
