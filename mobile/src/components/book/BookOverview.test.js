import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTestBook } from '../../../test/support/book';
import { createTextLayer } from '../../../test/support/builders';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { selectOpenProject, selectPage, selectPageIds } from '../../store/editorSlice';
import { insertLayers } from '../../store/editThunks';
import { selectToast, toastDismissed } from '../../store/toastSlice';
import BookOverview from './BookOverview';
import PageGrid from './PageGrid';

jest.useFakeTimers();

async function renderOverview(content) {
  const app = await openTestBook(content);
  const { navigation } = renderWithApp(<BookOverview />, app, ['Preview', 'Share']);
  return { navigation, projectId: app.projectId, ...app.store };
}

const pressButton = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const showPageMenu = (pageId) =>
  act(async () => fireEvent(screen.UNSAFE_getByType(PageGrid), 'showMenu', pageId));

test.each([
  ['Move earlier', ['page-0', 'page-2', 'page-1', 'page-3']],
  ['Move later', ['page-0', 'page-1', 'page-3', 'page-2']],
])('%s moves a page by one index', async (actionLabel, expectedIds) => {
  const { getState } = await renderOverview();
  await showPageMenu('page-2');

  await pressButton(actionLabel);

  expect(selectPageIds(getState())).toEqual(expectedIds);
});

test('the Move to slider moves a page across a long book', async () => {
  const { getState } = await renderOverview({ pageCount: 30 });
  await showPageMenu('page-29');

  await act(async () => fireEvent(screen.getByLabelText('Move to'), 'slidingComplete', 2));

  expect(selectPageIds(getState()).indexOf('page-29')).toBe(2);
});

test('page 1 cannot move before the cover', async () => {
  await renderOverview();

  await showPageMenu('page-1');

  expect(screen.getByLabelText('Move earlier')).toBeDisabled();
});

test('the background of one page can be applied to the others', async () => {
  const { getState } = await renderOverview();
  await showPageMenu('page-1');

  await pressButton('Use background on all pages');

  const { background } = selectPage(getState(), 'page-1');
  expect(selectPage(getState(), 'page-3').background).toEqual(background);
});

async function deletePage(pageId) {
  await showPageMenu(pageId);
  await pressButton('Delete');
}

test('the toast’s Undo restores the last deleted page', async () => {
  const { getState } = await renderOverview();
  await deletePage('page-1');
  await deletePage('page-3');

  await pressButton('Undo');

  expect(selectPageIds(getState())).toEqual(['page-0', 'page-2', 'page-3']);
});

test('the top bar’s Undo restores pages after their toasts have closed', async () => {
  const { dispatch, getState } = await renderOverview();
  await deletePage('page-1');
  await deletePage('page-3');
  await act(async () => dispatch(toastDismissed()));

  await pressButton('Undo: Page 2 deleted');
  await pressButton('Undo: Page 1 deleted');

  expect(selectPageIds(getState())).toEqual(['page-0', 'page-1', 'page-2', 'page-3']);
});

test('the toast counts the links to the deleted page', async () => {
  const { dispatch, getState } = await renderOverview();
  const layers = ['page-1', 'page-1', 'page-3'].map((pageId) =>
    createTextLayer({}, { link: { type: 'page', pageId } }),
  );
  await act(async () => dispatch(insertLayers(layers)));

  await deletePage('page-1');

  expect(selectToast(getState()).description).toMatch(/2 links lost their page/);
});

test('Apply to all pages is disabled until a color is chosen', async () => {
  await renderOverview();

  await pressButton('Book settings');

  expect(screen.getByLabelText('Apply to all pages')).toBeDisabled();
});

test('leaving the overview dismisses its Undo toast', async () => {
  const { getState } = await renderOverview();
  await deletePage('page-1');
  expect(selectToast(getState()).title).toBe('Page 1 deleted');

  screen.unmount();

  expect(selectToast(getState())).toBeNull();
});

test('the Page numbers switch changes the project', async () => {
  const { getState } = await renderOverview();
  await pressButton('Book settings');

  fireEvent(screen.getByLabelText('Page numbers'), 'valueChange', true);

  expect(selectOpenProject(getState()).showPageNumbers).toBe(true);
});

test.each(['Preview', 'Share'])('%s opens its screen for the book', async (name) => {
  const { navigation, projectId } = await renderOverview();

  await pressButton(name);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { projectId } });
});
