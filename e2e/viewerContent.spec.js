const { getButton } = require('./support/controls');
const { performDrag } = require('./support/touch');
const { createArea } = require('./support/viewerBooks');
const { expect, expectPosition, getPagePoint, test } = require('./support/viewerFixtures');

const MARKUP = '</title></script><script>window.isInjected = true</script>';

function createBookWithArea(fields) {
  return { annotations: [{ areas: [createArea({ label: 'Map', ...fields })] }] };
}

async function searchBook(page, query) {
  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill(query);
}

test.describe('links', () => {
  test('a web link opens a new tab without a referrer', async ({ page, openBook, services }) => {
    const url = `${services.apiUrl}/health`;
    await openBook(createBookWithArea({ url }));
    const popupPromise = page.waitForEvent('popup');

    await page.getByRole('link', { name: 'Map' }).tap();

    const popup = await popupPromise;
    await expect(popup).toHaveURL(url);
    expect(await popup.evaluate(() => document.referrer)).toBe('');
  });

  test('a page link works from the keyboard', async ({ page, openBook }) => {
    await openBook(createBookWithArea({ pageIndex: 4 }));
    await page.getByRole('link', { name: 'Map' }).waitFor();
    await page.getByRole('link', { name: 'Open in Snipfold' }).focus();

    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expectPosition(page, '4 of 5');
  });

  for (const readingDirection of ['ltr', 'rtl']) {
    test(`a link rotates clockwise in a book that reads ${readingDirection}`, async ({
      page,
      openBook,
    }) => {
      const book = createBookWithArea({ pageIndex: 4, width: 360, height: 40, rotation: 45 });
      await openBook({ ...book, readingDirection });
      await page.getByRole('link', { name: 'Map' }).waitFor();
      const lowerRightEnd = await getPagePoint(page, 0.75, 0.7);

      await page.mouse.click(lowerRightEnd.x, lowerRightEnd.y);

      await expectPosition(page, '4 of 5');
    });
  }

  test('a swipe that starts on a link turns the page', async ({ page, openBook }) => {
    await openBook(createBookWithArea({ pageIndex: 4, width: 400, height: 500 }));

    await performDrag(page, { x: 320, y: 400 }, { x: 80, y: 400 }, { stepCount: 4 });

    await expectPosition(page, '1 of 5');
  });

  test('a link is highlighted briefly when its page opens', async ({ page, openBook }) => {
    await openBook({ ...createBookWithArea({ pageIndex: 4 }), query: '?page=1' });
    const link = page.getByRole('link', { name: 'Map' });
    const seekAnimation = (timeMs) =>
      link.evaluate((element, time) => (element.getAnimations()[0].currentTime = time), timeMs);
    await page.locator('.area').evaluate(({ style }) => (style.animationPlayState = 'paused'));

    await getButton(page, 'Previous page').tap();
    await expectPosition(page, 'Cover');

    await seekAnimation(700);
    await expect(link).toHaveCSS('background-color', /255, 183, 3/);
    await seekAnimation(2000);
    await expect(link).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  });

  test('a book with a javascript: link is refused', async ({ shareBook }) => {
    const upload = shareBook(createBookWithArea({ url: 'javascript:void(0)' }));

    await expect(upload).rejects.toThrow('invalid_annotations');
  });
});

test.describe('notes', () => {
  test('a tap shows the note', async ({ page, openBook }) => {
    await openBook(createBookWithArea({ note: 'The Tagus' }));

    await getButton(page, 'Map').tap();

    await expect(page.getByRole('dialog', { name: 'Note' })).toContainText('The Tagus');
  });

  test('a tap outside closes the note and turns no page', async ({ page, openBook }) => {
    await openBook(createBookWithArea({ note: 'The Tagus' }));
    await getButton(page, 'Map').tap();

    await page.touchscreen.tap(360, 200);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expectPosition(page, 'Cover');
  });

  test('a long note in a corner stays on screen', async ({ page, openBook }) => {
    await openBook(
      createBookWithArea({ note: 'The Tagus. '.repeat(180), x: 380, y: 480, width: 40 }),
    );

    await getButton(page, 'Map').tap();

    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  });

  test('a note offers the link of its layer', async ({ page, openBook }) => {
    await openBook(createBookWithArea({ note: 'The Tagus', pageIndex: 3 }));

    await getButton(page, 'Map').tap();
    await page.getByRole('link', { name: 'Go to Page 3' }).tap();

    await expectPosition(page, '3 of 5');
  });

  for (const [url, expectedText] of [
    ['mailto:jos%C3%A9@%C3%A9cole.example', 'Open josé@école.example'],
    ['mailto:100%@example.com', 'Open 100%@example.com'],
  ]) {
    test(`a note's link to ${url} reads "${expectedText}"`, async ({ page, openBook }) => {
      await openBook(createBookWithArea({ note: 'The Tagus', url }));

      await getButton(page, 'Map').tap();

      await expect(page.getByRole('dialog').getByRole('link')).toHaveText(expectedText);
    });
  }
});

test.describe('search', () => {
  const annotations = {
    1: { text: 'Trams and tiles', areas: [createArea({ note: 'Quiz answer' })] },
    3: { text: '🎉 Große Straße: Ana’s Café by the\nriver 東京' },
    4: { text: 'Crème brûlée à Łódź, cœur de Tromsø, 1914–1918 and 1939 – 1945' },
    5: { text: 'Newton’s laws: “inertia”, 50% photo-synthesis. أحمد' },
  };

  test('a result opens its page', async ({ page, openBook }) => {
    await openBook({ annotations });
    await searchBook(page, 'river');

    await page.getByRole('link', { name: /Page 3/ }).tap();

    await expectPosition(page, '3 of 5');
  });

  for (const [query, expectedMatch] of [
    [' CAFE ', 'Café'],
    ["ana's", 'Ana’s'],
    ['the river', 'the river'],
    ['東京', '東京'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['coeur', 'cœur'],
    ['co', 'cœ'],
    ['احمد', 'أحمد'],
    ['1914-1918', '1914–1918'],
    ['1939-1945', '1939'],
    ['photosynthesis', 'photo-synthesis'],
    ['newtons', 'Newton’s'],
    [`"Newton's laws"`, 'Newton’s laws'],
    ['inertia?', 'inertia'],
    ['creme, brulee', 'Crème brûlée'],
    ['50%', '50%'],
  ]) {
    test(`"${query}" finds "${expectedMatch}"`, async ({ page, openBook }) => {
      await openBook({ annotations });

      await searchBook(page, query);

      await expect(page.locator('mark')).toHaveText([expectedMatch]);
    });
  }

  test('a query of only punctuation matches no page', async ({ page, openBook }) => {
    await openBook({ annotations });

    await searchBook(page, '? -');

    await expect(page.getByText('No pages match “? -”.')).toBeVisible();
  });

  test('notes are not searched', async ({ page, openBook }) => {
    await openBook({ annotations });

    await searchBook(page, 'quiz');

    await expect(page.getByText('No pages match “quiz”.')).toBeVisible();
  });
});

test('markup in the title is shown as text', async ({ page, openBook }) => {
  await openBook({ title: MARKUP });

  await expectPosition(page, 'Cover');
  await expect(page).toHaveTitle(MARKUP);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
});

test('markup in a note is shown as text', async ({ page, openBook }) => {
  await openBook(createBookWithArea({ note: MARKUP }));

  await getButton(page, 'Map').tap();

  await expect(page.getByRole('dialog')).toContainText(MARKUP);
});

test('reading breaks no rule of the content security policy', async ({ page, openBook }) => {
  await page.addInitScript(() => {
    window.blockedUrls = [];
    addEventListener('securitypolicyviolation', (event) =>
      window.blockedUrls.push(event.blockedURI),
    );
  });
  await openBook(createBookWithArea({ note: 'The Tagus' }));

  await getButton(page, 'All pages').tap();
  await page.getByRole('link', { name: 'Page 2' }).tap();
  await expectPosition(page, '2 of 5');

  expect(await page.evaluate(() => window.blockedUrls)).toEqual([]);
});
