import { openTestBook, PAGE_COLORS } from '../../test/support/book';
import { selectPageIds } from './editorSlice';
import { saveOpenProject } from './openProjectThunks';
import {
  applyBackgroundToPages,
  deletePage,
  duplicatePage,
  insertBlankPage,
  movePage,
} from './pageThunks';
import { readProject } from './projectThunks';

const [RED, GREEN, BLUE, YELLOW] = PAGE_COLORS;
const BLACK = '#000000';

/** Saves the book, and resolves to each page's background color after a restart. */
async function readSavedColors(app) {
  await app.store.dispatch(saveOpenProject());
  const { store } = await app.restart();
  const { pageIds, readPage } = await store.dispatch(readProject(app.projectId));
  const pages = await Promise.all(pageIds.map((pageId) => readPage(pageId)));
  return pages.map((page) => page.background?.color ?? null);
}

test('insertBlankPage adds a page at the end, with the previous background', async () => {
  const app = await openTestBook();

  await app.store.dispatch(insertBlankPage());

  expect(await readSavedColors(app)).toEqual([RED, GREEN, BLUE, YELLOW, YELLOW]);
});

test('insertBlankPage does not continue the background of the cover', async () => {
  const app = await openTestBook();

  await app.store.dispatch(insertBlankPage(1));

  expect(await readSavedColors(app)).toEqual([RED, null, GREEN, BLUE, YELLOW]);
});

test('insertBlankPage rejects in a full book', async () => {
  const { store } = await openTestBook({ pageCount: 200 });

  await expect(store.dispatch(insertBlankPage())).rejects.toMatchObject({
    title: 'This book is full',
  });
});

test('duplicatePage puts the copy after a page that was not loaded', async () => {
  const app = await openTestBook();

  await app.store.dispatch(duplicatePage('page-2'));

  expect(await readSavedColors(app)).toEqual([RED, GREEN, BLUE, BLUE, YELLOW]);
});

test('movePage saves the new order', async () => {
  const app = await openTestBook();

  app.store.dispatch(movePage(3, 1));

  expect(await readSavedColors(app)).toEqual([RED, YELLOW, GREEN, BLUE]);
});

test('deletePage removes the page', async () => {
  const app = await openTestBook();

  await app.store.dispatch(deletePage('page-2'));

  expect(await readSavedColors(app)).toEqual([RED, GREEN, YELLOW]);
});

test('a deletion can be undone after later saves have removed the page file', async () => {
  const app = await openTestBook();
  const { dispatch } = app.store;
  const undoAction = await dispatch(deletePage('page-1'));
  await dispatch(saveOpenProject());
  dispatch(movePage(1, 2));
  await dispatch(saveOpenProject());

  dispatch(undoAction);

  expect(await readSavedColors(app)).toEqual([RED, GREEN, YELLOW, BLUE]);
});

test('an unreadable page can be deleted, with no undo action', async () => {
  const { store, services } = await openTestBook();
  jest.spyOn(services.projects, 'readPage').mockRejectedValue(new Error('Corrupt page'));

  const undoAction = await store.dispatch(deletePage('page-2'));

  expect(undoAction).toBeNull();
  expect(selectPageIds(store.getState())).toEqual(['page-0', 'page-1', 'page-3']);
});

test('applyBackgroundToPages changes every page but the cover', async () => {
  const app = await openTestBook();

  await app.store.dispatch(applyBackgroundToPages({ type: 'solid', color: BLACK }));

  expect(await readSavedColors(app)).toEqual([RED, BLACK, BLACK, BLACK]);
});

test('the undo action of applyBackgroundToPages restores each background', async () => {
  const app = await openTestBook();
  const background = { type: 'solid', color: BLACK };
  const undoAction = await app.store.dispatch(applyBackgroundToPages(background));

  app.store.dispatch(undoAction);

  expect(await readSavedColors(app)).toEqual([RED, GREEN, BLUE, YELLOW]);
});
