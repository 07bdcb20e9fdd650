const { getButton } = require('./support/controls');
const { createArea } = require('./support/viewerBooks');
const {
  DESKTOP_CONTEXT_OPTIONS,
  expect,
  expectPosition,
  test,
} = require('./support/viewerFixtures');

/** In CSS pixels from an area's center: just inside a 44-pixel touch target. */
const NEAR_MISS_OFFSET = 21;

function createNote(label, fields) {
  return createArea({ label, note: `${label} note`, ...fields });
}

function createBookWithAreas(areas, fields) {
  return { annotations: [{ areas }], ...fields };
}

async function getCenter(locator) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectNote(page, text) {
  await expect(page.getByRole('dialog', { name: 'Note' })).toContainText(text);
}

async function expectTabOrder(page, labels) {
  await getButton(page, labels[0]).waitFor();
  await page.getByRole('link', { name: 'Open in Snipfold' }).focus();
  for (const label of labels) {
    await page.keyboard.press('Tab');
    await expect(getButton(page, label)).toBeFocused();
  }
}

test.describe('where areas overlap', () => {
  test('a tap opens the smallest, even on a lower layer', async ({ page, openBook }) => {
    const sun = createNote('Sun', { x: 100, y: 140, width: 60, height: 60 });
    const mountain = createNote('Mountain', { width: 300, height: 300 });
    await openBook(createBookWithAreas([sun, mountain]));
    const { x, y } = await getCenter(getButton(page, 'Sun'));

    await page.touchscreen.tap(x, y);

    await expectNote(page, 'Sun note');
  });

  test('a tap opens the upper layer of two with equal sizes', async ({ page, openBook }) => {
    await openBook(createBookWithAreas([createNote('Lower', { x: 210 }), createNote('Upper')]));
    const { x, y } = await getCenter(getButton(page, 'Lower'));

    await page.touchscreen.tap(x, y);

    await expectNote(page, 'Upper note');
  });
});

test.describe('reading order', () => {
  const bottom = createNote('Bottom', { y: 400 });
  const right = createNote('Right', { x: 300, y: 100 });
  const left = createNote('Left', { x: 100, y: 100 });

  for (const [readingDirection, expectedLabels] of [
    ['ltr', ['Left', 'Right', 'Bottom']],
    ['rtl', ['Right', 'Left', 'Bottom']],
  ]) {
    const book = createBookWithAreas([bottom, right, left], { readingDirection });

    test(`is the tab order of a book that reads ${readingDirection}`, async ({
      page,
      openBook,
    }) => {
      await openBook(book);

      await expectTabOrder(page, expectedLabels);
    });

    test.describe('without JavaScript', () => {
      test.use({ javaScriptEnabled: false });

      test(`is the list order of a book that reads ${readingDirection}`, async ({
        page,
        openBook,
      }) => {
        await openBook(book);

        await expect(page.locator('summary')).toHaveText(expectedLabels);
      });
    });
  }

  test('treats roughly aligned areas as one row', async ({ page, openBook }) => {
    await openBook(createBookWithAreas([{ ...right, y: 92 }, left]));

    await expectTabOrder(page, ['Left', 'Right']);
  });
});

test.describe('a small area', () => {
  // It is near the page's edge, where a tap that misses it turns the page.
  const dot = createNote('Dot', { x: 340, width: 4, height: 4 });

  test('opens on a tap inside its touch target', async ({ page, openBook }) => {
    await openBook(createBookWithAreas([dot]));
    const { x, y } = await getCenter(getButton(page, 'Dot'));

    await page.touchscreen.tap(x - NEAR_MISS_OFFSET, y + NEAR_MISS_OFFSET);

    await expectNote(page, 'Dot note');
    await expectPosition(page, 'Cover');
  });

  test('has a touch target that rotates with it', async ({ page, openBook }) => {
    const line = createArea({ label: 'Line', pageIndex: 4, width: 220, height: 3, rotation: 90 });
    await openBook(createBookWithAreas([line]));
    const { x, y } = await getCenter(page.getByRole('link', { name: 'Line' }));

    await page.touchscreen.tap(x + NEAR_MISS_OFFSET, y + 80);

    await expectPosition(page, '4 of 5');
  });

  test('takes no tap from the box of a larger area', async ({ page, openBook }) => {
    await openBook(createBookWithAreas([createNote('Map', { x: 250 }), dot]));
    const { x, y } = await getCenter(getButton(page, 'Dot'));

    await page.touchscreen.tap(x - NEAR_MISS_OFFSET, y);

    await expectNote(page, 'Map note');
  });

  test.describe('with a mouse', () => {
    test.use(DESKTOP_CONTEXT_OPTIONS);

    test('lets a click beside it turn the page', async ({ page, openBook }) => {
      await openBook(createBookWithAreas([dot]));
      const { x, y } = await getCenter(getButton(page, 'Dot'));

      await page.mouse.click(x, y + NEAR_MISS_OFFSET);

      await expectPosition(page, '1–2 of 5');
    });
  });
});
