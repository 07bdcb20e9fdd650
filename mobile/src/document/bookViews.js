// A view is the set of pages on screen together: one page, or the two pages of a spread.
// A pagination is `{ pageCount, isSpread }`.

export function getViewIndex(pageIndex, { isSpread }) {
  'worklet';
  return isSpread ? Math.ceil(pageIndex / 2) : pageIndex;
}

export function hasView(viewIndex, pagination) {
  'worklet';
  return viewIndex >= 0 && viewIndex <= getViewIndex(pagination.pageCount - 1, pagination);
}

/** `verso` is the index of the page before the spine, and `recto` of the page after it, or null. */
export function getView(viewIndex, { pageCount, isSpread }) {
  'worklet';
  if (!isSpread) return { verso: null, recto: viewIndex };
  const recto = 2 * viewIndex;
  return { verso: recto > 0 ? recto - 1 : null, recto: recto < pageCount ? recto : null };
}

export function listViewPages(viewIndex, pagination) {
  'worklet';
  const { verso, recto } = getView(viewIndex, pagination);
  return [verso, recto].filter((pageIndex) => pageIndex !== null);
}

/** Returns `Cover`, `3 of 12` or `3–4 of 12`. */
export function formatViewLabel(viewIndex, pagination) {
  if (viewIndex === 0) return 'Cover';
  return `${listViewPages(viewIndex, pagination).join('–')} of ${pagination.pageCount - 1}`;
}
