const { AxeBuilder } = require('@axe-core/playwright');

const { getButton } = require('./support/controls');
const { createArea } = require('./support/viewerBooks');
const { expect, expectPosition, test } = require('./support/viewerFixtures');

const annotations = [
  {
    text: 'Trams and tiles',
    descriptions: ['A yellow tram on a hill'],
    areas: [
      createArea({ url: 'mailto:ana@example.com', y: 100 }),
      createArea({ label: 'Which river?', note: 'The Tagus', pageIndex: 2 }),
    ],
  },
  { text: 'Down by the river' },
];

async function expectNoViolations(page) {
  // Contrast is measured after dialogs have faded in.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => !effect.target.matches('dialog')),
  );
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test.describe('axe finds no violation in', () => {
  test('a presented book', async ({ page, openBook, startPresentation }) => {
    await startPresentation(await openBook({ annotations }), 0);
    await getButton(page, 'Leave').waitFor();

    await expectNoViolations(page);
  });

  test('an embedded book', async ({ page, openBook }) => {
    await openBook({ annotations, query: '?embed=1' });

    await expectNoViolations(page);
  });

  test('the thumbnails', async ({ page, openBook }) => {
    await openBook();
    await getButton(page, 'All pages').tap();

    await expectNoViolations(page);
  });

  test('search results', async ({ page, openBook }) => {
    await openBook({ annotations });
    await getButton(page, 'Search').tap();
    await page.keyboard.type('river');

    await expectNoViolations(page);
  });

  test('a note', async ({ page, openBook }) => {
    await openBook({ annotations });
    await getButton(page, 'Which river?').tap();

    await expectNoViolations(page);
  });

  test('the passcode page', async ({ page, shareBook }) => {
    const share = await shareBook();
    await share.updateShare({ passcode: 'tiles' });
    await page.goto(share.webLink);

    await expectNoViolations(page);
  });

  test('the page for a missing link', async ({ page, services }) => {
    await page.goto(`${services.apiUrl}/v/unknown`);

    await expectNoViolations(page);
  });
});

test('a screen reader gets the description of a photo', async ({ page, openBook }) => {
  await openBook({ annotations });

  await expect(page.getByRole('img', { name: 'A yellow tram on a hill' })).toBeAttached();
});

test('a screen reader gets the text of the open page', async ({ page, openBook }) => {
  await openBook({ annotations });

  await getButton(page, 'Next page').tap();

  await expect(page.getByRole('group', { name: 'Book' })).toMatchAriaSnapshot(`
    - group "Book":
      - /children: equal
      - img "Page 1"
      - paragraph: Down by the river
  `);
});

test('with reduced motion, a page changes without an animation frame', async ({
  page,
  openBook,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openBook();
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });

  await page.keyboard.press('ArrowRight');

  await expectPosition(page, '1 of 5');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('every page is listed with its text', async ({ page, openBook }) => {
    await openBook({ annotations });

    await expect(page.getByRole('listitem').getByRole('img')).toHaveCount(6);
    await expect(page.getByRole('paragraph')).toHaveText(['Trams and tiles', 'Down by the river']);
  });

  test('no inoperable button is shown', async ({ page, openBook }) => {
    await openBook();

    await expect(page.getByRole('button')).toHaveCount(0);
  });
});
