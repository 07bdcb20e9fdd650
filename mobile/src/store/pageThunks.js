// Operations on the pages of the open book.
import {
  copyPage,
  FIRST_PAGE_INDEX,
  insertPageIds,
  movePageId,
  removePageId,
} from '../document/bookPages';
import { createPage } from '../document/factories';
import {
  pageEdited,
  pageOrderChanged,
  selectIsProjectOpen,
  selectOpenProject,
  selectPage,
  selectPageIds,
} from './editorSlice';
import { loadPages, openPage } from './openProjectThunks';

/** Without `index`, the pages go at the end. */
const insertPages = (pages, index) => (dispatch, getState) => {
  const currentIds = selectPageIds(getState());
  const newIds = pages.map((page) => page.id);
  const pageIds = insertPageIds(currentIds, newIds, index ?? currentIds.length);
  dispatch(pageOrderChanged({ pageIds, newPages: pages }));
};

/** Resolves to the page, or to undefined when its file is unreadable. */
const findReadablePage = (pageId) => async (dispatch, getState) => {
  await Promise.allSettled([dispatch(loadPages([pageId]))]);
  return selectPage(getState(), pageId);
};

/** The new page continues the previous page's background, unless that is a photo or the cover's. */
export const insertBlankPage = (index) => async (dispatch, getState) => {
  const project = selectOpenProject(getState());
  const previousId = selectPageIds(getState()).slice(FIRST_PAGE_INDEX, index).at(-1);
  const previousPage = previousId && (await dispatch(findReadablePage(previousId)));
  if (!selectIsProjectOpen(getState(), project.id)) return;
  const background = previousPage?.background?.type === 'photo' ? null : previousPage?.background;
  dispatch(insertPages([createPage({ background })], index));
};

/** Appends a blank page and makes it the current one. */
export const openNewPage = () => async (dispatch, getState) => {
  await dispatch(insertBlankPage());
  await dispatch(openPage(selectPageIds(getState()).at(-1)));
};

export const duplicatePage = (pageId) => async (dispatch, getState) => {
  await dispatch(loadPages([pageId]));
  const index = selectPageIds(getState()).indexOf(pageId);
  if (index < FIRST_PAGE_INDEX) return;
  dispatch(insertPages([copyPage(selectPage(getState(), pageId))], index + 1));
};

export const movePage = (fromIndex, toIndex) => (dispatch, getState) => {
  const pageIds = movePageId(selectPageIds(getState()), fromIndex, toIndex);
  dispatch(pageOrderChanged({ pageIds }));
};

/** Resolves to an action that undoes the deletion, or to null if there is nothing to restore. */
export const deletePage = (pageId) => async (dispatch, getState) => {
  const page = await dispatch(findReadablePage(pageId));
  const pageIds = selectPageIds(getState());
  const index = pageIds.indexOf(pageId);
  if (index < FIRST_PAGE_INDEX) return null;
  dispatch(pageOrderChanged({ pageIds: removePageId(pageIds, pageId) }));
  return page ? insertPages([page], index) : null;
};

/** @param {{ id: string, background: object | null }[]} changes One per loaded page. */
const setBackgrounds = (changes) => (dispatch, getState) => {
  for (const { id, background } of changes) {
    dispatch(pageEdited({ page: { ...selectPage(getState(), id), background } }));
  }
};

/** Sets the background of every page but the cover. Resolves to an action that undoes it. */
export const applyBackgroundToPages = (background) => async (dispatch, getState) => {
  const project = selectOpenProject(getState());
  const pageIds = selectPageIds(getState()).slice(FIRST_PAGE_INDEX);
  await dispatch(loadPages(pageIds));
  if (!selectIsProjectOpen(getState(), project.id)) return null;
  const pages = pageIds.map((pageId) => selectPage(getState(), pageId));
  dispatch(setBackgrounds(pages.map(({ id }) => ({ id, background }))));
  return setBackgrounds(pages);
};
