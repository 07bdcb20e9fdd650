const { openProject, readCurrentPage, readState, restartApp } = require('./support/app');
const {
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
} = require('./support/book');
const { expectCanvasColor } = require('./support/canvas');
const { answerDialog, dragWithMouse, getButton, tapButton } = require('./support/controls');
const { closeSheet, tapTool } = require('./support/editor');
const { exportFile, importFile } = require('./support/export');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');
const { getCenter } = require('./support/touch');

function expectPageOrder(page, seededIndexes) {
  const expectedIds = seededIndexes.map((index) => `page-${index}`);
  return expect.poll(() => readPageIds(page)).toEqual(expectedIds);
}

async function runPageAction(page, pageIndex, actionLabel) {
  await tapButton(page, `Options for page ${pageIndex}`);
  await tapButton(page, actionLabel);
}

test('swipes turn the pages in order, starting from the cover', async ({ page }) => {
  await openBook(page);

  await openPreview(page);

  await expectExactScreenColor(page, SCREEN_CENTER, PAGE_COLORS[0]);
  for (const pageIndex of [1, 2, 3]) {
    await swipeHorizontally(page, 350, 100);
    await expectPreviewPosition(page, `${pageIndex} of 3`);
    await expectExactScreenColor(page, SCREEN_CENTER, PAGE_COLORS[pageIndex]);
  }
});

test('a deleted book is restored from its exported file', async ({ page }) => {
  const photoColor = '#7B4B94';
  const photoCenter = { x: 540, y: 675 };
  const pages = createColoredPages();
  const photo = await createTestPhoto({ color: photoColor });
  pages[2].layers = [{ kind: 'image', photo, ...photoCenter }];
  await openBook(page, { pages });
  await tapButton(page, 'Export');
  const file = await exportFile(page, { format: 'Project' });
  await tapButton(page, 'Back');
  await tapButton(page, `Options for ${BOOK_TITLE}`);
  await tapButton(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(page.getByText('Create your first design')).toBeVisible();

  await importFile(page, file);

  await expect(page.getByText('Hard cover · 4 pages')).toBeVisible();
  await tapButton(page, 'Page 2');
  await expectCanvasColor(page, photoCenter, photoColor);
  await expectCanvasColor(page, { x: 540, y: 1250 }, PAGE_COLORS[2]);
});

test('an added page is still there after a restart', async ({ page }) => {
  await openBook(page);

  await tapButton(page, 'Add page');
  await expect(getButton(page, 'Page 4')).toBeInViewport();
  await restartApp(page);
  await openProject(page, BOOK_TITLE);

  await expect(getButton(page, 'Page 4')).toBeVisible();
});

for (const actionLabel of ['Duplicate', 'Insert page after']) {
  test(`${actionLabel} puts a new page after the chosen one`, async ({ page }) => {
    await openBook(page);

    await runPageAction(page, 1, actionLabel);

    await expect
      .poll(() => readPageIds(page))
      .toEqual(['page-0', 'page-1', expect.any(String), 'page-2', 'page-3']);
  });
}

test('Undo returns a deleted page to its index', async ({ page }) => {
  await openBook(page);
  await runPageAction(page, 2, 'Delete');
  await expectPageOrder(page, [0, 1, 3]);

  await tapButton(page, 'Undo');

  await expectPageOrder(page, [0, 1, 2, 3]);
});

test('a page that is dragged onto the cover becomes page 1', async ({ page }) => {
  await openBook(page);
  const start = await getCenter(getButton(page, 'Page 3'));
  const end = await getCenter(getButton(page, 'Edit cover'));

  await dragWithMouse(page, start, end, { isLongPress: true });

  await expectPageOrder(page, [0, 3, 1, 2]);
});

test('the cover style and spine color are saved with the book', async ({ page }) => {
  await openBook(page);
  await tapButton(page, 'Edit cover');
  await tapTool(page, 'Cover');

  await page.getByRole('radio', { name: 'Soft cover' }).click();
  await getButton(page.getByRole('group', { name: 'Spine color' }), 'White').click();
  await closeSheet(page);
  await tapButton(page, 'Back');

  await expect(page.getByText('Soft cover · 4 pages')).toBeVisible();
  await restartApp(page);
  await openProject(page, BOOK_TITLE);
  expect(await readCurrentPage(page)).toMatchObject({ coverStyle: 'soft', spineColor: '#FFFFFF' });
});

test('a background for all pages shows in the Editor', async ({ page }) => {
  await openBook(page);
  await tapButton(page, 'Book settings');

  await tapButton(page, 'White');
  await tapButton(page, 'Apply to all pages');

  await tapButton(page, 'Page 3');
  await expectCanvasColor(page, { x: 540, y: 675 }, '#FFFFFF');
});

test.describe('a 200-page book', () => {
  test.beforeEach(({ page }) => openBook(page, { pages: createColoredPages(200) }));

  test('reads and mounts only the pages near the screen', async ({ page }) => {
    await expect(getButton(page, 'Page 6').locator('img')).toBeVisible();

    const { editor } = await readState(page);
    expect(Object.keys(editor.pagesById).length).toBeLessThan(40);
    expect(await page.getByRole('button', { name: /^Page \d+$/ }).count()).toBeLessThan(40);
  });

  test('refuses another page', async ({ page }) => {
    await tapButton(page, 'Add page');

    await expect(page.getByRole('alert')).toContainText('This book is full');
    expect(await readPageIds(page)).toHaveLength(200);
  });

  test('scrolls while a dragged page is held at the bottom edge', async ({ page }) => {
    const start = await getCenter(getButton(page, 'Page 1'));

    await dragWithMouse(
      page,
      start,
      { x: start.x, y: 765 },
      { isLongPress: true, beforeRelease: () => getButton(page, 'Page 40').waitFor() },
    );

    await expect.poll(async () => (await readPageIds(page)).indexOf('page-1')).toBeGreaterThan(20);
  });
});
