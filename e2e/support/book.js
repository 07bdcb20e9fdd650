/** Steps for the Book overview and the Preview. */
const { expect } = require('@playwright/test');

const { openApp, openProject, seedProject } = require('./app');
const { getButton } = require('./controls');
const { expectScreenColor } = require('./pixels');
const { performDrag } = require('./touch');

const BOOK_TITLE = 'Trip';
const SCREEN_CENTER = { x: 195, y: 422 };
/** The background of each page of `createColoredPages`, by page index. */
const PAGE_COLORS = ['#C0362C', '#1E7B45', '#2255CC', '#FFB703'];

function createColoredPages(pageCount = PAGE_COLORS.length) {
  return Array.from({ length: pageCount }, (_, index) => ({
    id: `page-${index}`,
    background: { type: 'solid', color: PAGE_COLORS[index % PAGE_COLORS.length] },
  }));
}

/** Launches the app, and opens a new book in the Book overview. See `seedProject` for `pages`. */
async function openBook(page, { project, pages = createColoredPages() } = {}) {
  await openApp(page);
  const { title } = await seedProject(page, {
    project: { type: 'book', title: BOOK_TITLE, ...project },
    pages,
  });
  await openProject(page, title);
  await getButton(page, 'Edit cover').waitFor();
}

async function openPreview(page) {
  await getButton(page, 'Preview').click();
  await getButton(page, 'Next page').waitFor();
  await page.getByLabel('Opening the book').waitFor({ state: 'detached' });
}

/** `options` are those of `performTouch`. */
function swipeHorizontally(page, startX, endX, options) {
  const { y } = SCREEN_CENTER;
  return performDrag(page, { x: startX, y }, { x: endX, y }, options);
}

/** Waits until the Preview rests on the view with this label, such as `1 of 3`. */
function expectPreviewPosition(page, label) {
  return expect(page.getByRole('status')).toHaveText(label);
}

function readPageIds(page) {
  return page.evaluate(() => globalThis.snipfold.store.getState().editor.pageIds);
}

function expectExactScreenColor(page, point, expectedColor) {
  return expectScreenColor(page, point, expectedColor, { tolerance: 0 });
}

module.exports = {
  BOOK_TITLE,
  createColoredPages,
  expectExactScreenColor,
  expectPreviewPosition,
  openBook,
  openPreview,
  PAGE_COLORS,
  readPageIds,
  SCREEN_CENTER,
  swipeHorizontally,
};
