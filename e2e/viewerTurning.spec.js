const { getButton } = require('./support/controls');
const { performDrag } = require('./support/touch');
const {
  DESKTOP_CONTEXT_OPTIONS,
  expect,
  expectPosition,
  getPagePoint,
  readPageIndexAt,
  test,
} = require('./support/viewerFixtures');

const PAGE_IMAGE_URL_PATTERN = /\/pages\/\d+/;
// Longer than the viewer's flick timeout.
const RELEASE_DELAY_MS = 200;

async function swipePage(page, startX, endX, options) {
  const [start, end] = [await getPagePoint(page, startX, 0.5), await getPagePoint(page, endX, 0.5)];
  await performDrag(page, start, end, { stepCount: 4, ...options });
}

/** Returns the page on screen at each fraction of the recto page's width. */
async function readPageIndexes(page, xFractions) {
  const pageIndexes = [];
  for (const x of xFractions) {
    pageIndexes.push(await readPageIndexAt(page, await getPagePoint(page, x, 0.4)));
  }
  return pageIndexes;
}

async function moveMouse(page, xFraction, yFraction) {
  const { x, y } = await getPagePoint(page, xFraction, yFraction);
  await page.mouse.move(x, y, { steps: 2 });
}

async function holdLeaf(page, startX, endX) {
  await moveMouse(page, startX, 0.5);
  await page.mouse.down();
  await moveMouse(page, endX, 0.5);
}

test.describe('on a phone', () => {
  test('a swipe to the left opens the next page', async ({ page, openBook }) => {
    await openBook();

    await swipePage(page, 0.9, 0.2);

    await expectPosition(page, '1 of 5');
    await expect.poll(() => readPageIndexes(page, [0.5])).toEqual([1]);
  });

  test('a swipe to the right opens the previous page', async ({ page, openBook }) => {
    await openBook({ query: '?page=3' });

    await swipePage(page, 0.2, 0.9);

    await expectPosition(page, '2 of 5');
  });

  test('a swipe to the right advances a right-to-left book', async ({ page, openBook }) => {
    await openBook({ readingDirection: 'rtl' });

    await swipePage(page, 0.2, 0.9);

    await expectPosition(page, '1 of 5');
  });

  test('a short, slow drag falls back', async ({ page, openBook }) => {
    await openBook();

    await swipePage(page, 0.9, 0.75, {
      beforeRelease: () => page.waitForTimeout(RELEASE_DELAY_MS),
    });

    await expectPosition(page, 'Cover');
  });

  test('a held leaf shows its front, its blank back and the next page', async ({
    page,
    openBook,
  }) => {
    await openBook();

    await swipePage(page, 0.99, 0.3, {
      beforeRelease: () =>
        expect.poll(() => readPageIndexes(page, [0.1, 0.45, 0.9])).toEqual([0, null, 1]),
    });
  });

  test('a tap near the outer edge opens the next page', async ({ page, openBook }) => {
    await openBook();
    const { x, y } = await getPagePoint(page, 0.9, 0.5);

    await page.touchscreen.tap(x, y);

    await expectPosition(page, '1 of 5');
  });

  test('a swipe past the last page changes nothing', async ({ page, openBook }) => {
    await openBook({ query: '?page=5' });

    await swipePage(page, 0.9, 0.2);

    await expectPosition(page, '5 of 5');
  });

  test('a book with only a cover has no next page', async ({ page, openBook }) => {
    await openBook({ pageCount: 1 });

    await expectPosition(page, 'Cover');
    await expect(getButton(page, 'Next page')).toBeDisabled();
  });

  test('the open page stays through a rotation and back', async ({ page, openBook }) => {
    await openBook({ query: '?page=4' });

    await page.setViewportSize({ width: 844, height: 390 });
    await expectPosition(page, '3–4 of 5');
    await page.setViewportSize({ width: 390, height: 844 });

    await expectPosition(page, '4 of 5');
  });

  test('pages turn without WebGL', async ({ page, openBook }) => {
    await page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await openBook();

    await swipePage(page, 0.9, 0.2);

    await expectPosition(page, '1 of 5');
  });

  test('a thumbnail opens its page', async ({ page, openBook }) => {
    await openBook();

    await getButton(page, 'All pages').tap();
    await page.getByRole('link', { name: 'Page 4' }).tap();

    await expectPosition(page, '4 of 5');
    await expect.poll(() => readPageIndexes(page, [0.5])).toEqual([4]);
  });

  test('"Try again" loads a page that failed', async ({ page, openBook }) => {
    await page.route(PAGE_IMAGE_URL_PATTERN, (route) => route.abort());
    await openBook({ query: '?page=2' });
    await expect(page.getByRole('alert')).toContainText('This page didn’t load.');
    await page.unroute(PAGE_IMAGE_URL_PATTERN);

    await getButton(page, 'Try again').tap();

    await expect.poll(() => readPageIndexes(page, [0.5])).toEqual([2]);
  });

  test('no animation frame is requested after a turn', async ({ page, openBook }) => {
    await openBook();
    await getButton(page, 'Next page').tap();
    await expectPosition(page, '1 of 5');

    const frameCount = await page.evaluate(async () => {
      let requestCount = 0;
      window.requestAnimationFrame = () => (requestCount += 1);
      await new Promise((resolve) => setTimeout(resolve, 500));
      return requestCount;
    });

    expect(frameCount).toBe(0);
  });
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP_CONTEXT_OPTIONS);

  test('a click on the cover opens the first spread', async ({ page, openBook }) => {
    await openBook();

    await page.locator('#book').click();

    await expectPosition(page, '1–2 of 5');
    await expect.poll(() => readPageIndexes(page, [-0.5, 0.5])).toEqual([1, 2]);
  });

  test('a held leaf shows four pages in order', async ({ page, openBook }) => {
    await openBook({ query: '?page=1' });

    await holdLeaf(page, 0.99, 0.3);

    await expect.poll(() => readPageIndexes(page, [-0.5, 0.1, 0.45, 0.9])).toEqual([1, 2, 3, 4]);
  });

  test('a leaf held backward shows four pages in order', async ({ page, openBook }) => {
    await openBook({ query: '?page=3' });

    await holdLeaf(page, -0.99, -0.3);

    await expect.poll(() => readPageIndexes(page, [-0.9, -0.45, -0.1, 0.5])).toEqual([1, 2, 3, 4]);
  });

  test('a held right-to-left leaf shows four pages in reverse order', async ({
    page,
    openBook,
  }) => {
    await openBook({ query: '?page=1', readingDirection: 'rtl' });

    await holdLeaf(page, 0.01, 0.7);

    await expect.poll(() => readPageIndexes(page, [0.1, 0.55, 0.9, 1.5])).toEqual([4, 3, 2, 1]);
  });

  test('a hard cover swings without folding over', async ({ page, openBook }) => {
    await openBook({ coverStyle: 'hard' });

    await holdLeaf(page, 0.99, 0.4);

    await expect.poll(() => readPageIndexes(page, [0.2, 0.52, 0.95])).toEqual([0, 0, 2]);
  });

  test('a corner lifts under the mouse', async ({ page, openBook }) => {
    await openBook({ query: '?page=1' });

    await moveMouse(page, 0.95, 0.95);

    const corner = await getPagePoint(page, 0.985, 0.985);
    await expect.poll(() => readPageIndexAt(page, corner)).toBe(4);
  });

  test('landscape pages are shown one at a time', async ({ page, openBook }) => {
    await openBook({ query: '?page=1', width: 640, height: 360 });

    await expectPosition(page, '1 of 5');
  });

  for (const [key, expectedPosition] of [
    ['ArrowRight', '3–4 of 5'],
    ['ArrowLeft', 'Cover'],
    ['Space', '3–4 of 5'],
    ['End', '5 of 5'],
  ]) {
    test(`${key} moves from the first spread to "${expectedPosition}"`, async ({
      page,
      openBook,
    }) => {
      await openBook({ query: '?page=1' });

      await page.keyboard.press(key);

      await expectPosition(page, expectedPosition);
    });
  }

  test('a key press during a turn also counts', async ({ page, openBook }) => {
    await openBook();

    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('ArrowRight');

    await expectPosition(page, '3–4 of 5');
  });

  test('the scrubber opens the chosen spread', async ({ page, openBook }) => {
    await openBook();

    await page.getByRole('slider', { name: 'Go to page' }).fill('2');

    await expectPosition(page, '3–4 of 5');
  });

  test('the address names the open page', async ({ page, openBook }) => {
    const { webLink } = await openBook();

    await getButton(page, 'Next page').click();

    await expect(page).toHaveURL(`${webLink}?page=1`);
  });

  test('"Full screen" enters full screen', async ({ page, openBook }) => {
    await openBook();

    await getButton(page, 'Full screen').click();

    await expect(page.locator('html:fullscreen')).toBeAttached();
  });
});

for (const [layout, viewport] of [
  ['single pages', { width: 390, height: 844 }],
  ['spreads', { width: 844, height: 390 }],
]) {
  test(`200 pages in ${layout} need at most 6 page requests before a turn`, async ({
    page,
    openBook,
  }) => {
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.setViewportSize(viewport);

    await openBook({ pageCount: 200, width: 100, height: 125, query: '?page=150' });
    await page.waitForLoadState('networkidle');

    await expect(page.getByRole('img', { name: 'Page 150' })).toBeVisible();
    expect(
      requestedUrls.filter((url) => PAGE_IMAGE_URL_PATTERN.test(url)).length,
    ).toBeLessThanOrEqual(6);
  });
}
