import { nanoid } from '@reduxjs/toolkit';

import { MAX_PAGES_PER_BOOK } from '../constants/limits';
import { UserFacingError } from '../utils/errors';
import { clampToRange } from '../utils/math';
import { DEFAULT_COVER } from './factories';
import { replaceLayers } from './layerOperations';

/** The cover is at index 0, and no page operation moves it. */
export const FIRST_PAGE_INDEX = 1;

export function formatPageName(pageIndex) {
  return pageIndex === 0 ? 'Cover' : `Page ${pageIndex}`;
}

/** Returns a copy with new page and layer ids. It shares the original's assets. */
export function copyPage(page) {
  const newLayerIds = new Map(page.layers.map((layer) => [layer.id, nanoid()]));
  const collage = page.collage && {
    ...page.collage,
    layerIds: page.collage.layerIds.map((layerId) => newLayerIds.get(layerId) ?? layerId),
  };
  const layers = page.layers.map((layer) => ({ ...layer, id: newLayerIds.get(layer.id) }));
  return replaceLayers({ ...page, id: nanoid(), collage }, layers);
}

/** Throws a `UserFacingError` past the page limit. */
export function insertPageIds(pageIds, newPageIds, index) {
  const pageCount = pageIds.length + newPageIds.length;
  if (pageCount > MAX_PAGES_PER_BOOK) {
    throw new UserFacingError(`Page count ${pageCount} exceeds ${MAX_PAGES_PER_BOOK}`, {
      title: 'This book is full',
      description: `A book holds up to ${MAX_PAGES_PER_BOOK} pages, counting the cover. Delete one to add another.`,
    });
  }
  const startIndex = clampToRange(index, { min: FIRST_PAGE_INDEX, max: pageIds.length });
  return [...pageIds.slice(0, startIndex), ...newPageIds, ...pageIds.slice(startIndex)];
}

export function removePageId(pageIds, pageId) {
  return pageIds.filter((id, index) => index < FIRST_PAGE_INDEX || id !== pageId);
}

export function movePageId(pageIds, fromIndex, toIndex) {
  if (fromIndex < FIRST_PAGE_INDEX) return pageIds;
  const pageId = pageIds[fromIndex];
  return insertPageIds(removePageId(pageIds, pageId), [pageId], toIndex);
}

/** Returns `{ coverStyle, spineColor }`. An imported cover may have neither. */
export function getCover(coverPage) {
  return {
    coverStyle: coverPage.coverStyle ?? DEFAULT_COVER.coverStyle,
    spineColor: coverPage.spineColor ?? DEFAULT_COVER.spineColor,
  };
}
