const {
  createColoredPages,
  expectExactScreenColor,
  expectPreviewPosition,
  openBook,
  openPreview,
  PAGE_COLORS,
  SCREEN_CENTER,
  swipeHorizontally,
} = require('./support/book');
const { dragSlider, getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getCenter, performPinch } = require('./support/touch');

test('a held page shows its own front and the next page', async ({ page }) => {
  await openBook(page);
  await tapButton(page, 'Options for page 1');
  await tapButton(page, 'Preview from here');
  await expectExactScreenColor(page, SCREEN_CENTER, PAGE_COLORS[1]);

  await swipeHorizontally(page, 350, 110, {
    async beforeRelease() {
      await expectExactScreenColor(page, { x: 80, y: SCREEN_CENTER.y }, PAGE_COLORS[1]);
      await expectExactScreenColor(page, { x: 364, y: SCREEN_CENTER.y }, PAGE_COLORS[2]);
    },
  });
});

test('a right-to-left book advances with a swipe to the right', async ({ page }) => {
  await openBook(page);
  await tapButton(page, 'Book settings');
  await page.getByRole('switch', { name: 'Read right to left' }).click();
  await tapButton(page, 'Close');
  await openPreview(page);

  await swipeHorizontally(page, 60, 330);

  await expectPreviewPosition(page, '1 of 3');
});

test('an edge tap in landscape opens a spread', async ({ page }) => {
  await openBook(page);
  await openPreview(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectExactScreenColor(page, { x: 450, y: 200 }, PAGE_COLORS[0]);

  await page.touchscreen.tap(700, 200);

  await expectPreviewPosition(page, '1–2 of 3');
  await expectExactScreenColor(page, { x: 300, y: 200 }, PAGE_COLORS[1]);
  await expectExactScreenColor(page, { x: 540, y: 200 }, PAGE_COLORS[2]);
});

test('a pinch enlarges the page', async ({ page }) => {
  await openBook(page);
  await openPreview(page);

  await performPinch(page, SCREEN_CENTER, { scale: 3 });

  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await expectExactScreenColor(page, { x: SCREEN_CENTER.x, y: 140 }, PAGE_COLORS[0]);
});

test('the scrubber reaches the end of a 200-page book', async ({ page }) => {
  await openBook(page, { pages: createColoredPages(200) });
  await openPreview(page);

  await dragSlider(page, 'Page', 1);

  await expectPreviewPosition(page, '199 of 199');
  await expectExactScreenColor(page, SCREEN_CENTER, PAGE_COLORS[3]);
});

test('a note offers the page link of its layer', async ({ page }) => {
  const pages = createColoredPages();
  const link = { type: 'page', pageId: 'page-3' };
  pages[0].layers = [
    { kind: 'text', props: { text: 'Quiz' }, x: 540, y: 300, rotation: 30, note: 'Lisbon', link },
  ];
  await openBook(page, { pages });
  await openPreview(page);
  const { x, y } = await getCenter(getButton(page, 'Quiz: Show note'));

  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('dialog', { name: 'Note' })).toContainText('Lisbon');
  await tapButton(page, 'Open link');

  await expectPreviewPosition(page, '3 of 3');
});
