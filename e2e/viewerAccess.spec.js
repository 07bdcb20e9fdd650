const { once } = require('node:events');
const http = require('node:http');

const { getButton } = require('./support/controls');
const { performDrag } = require('./support/touch');
const { expect, expectPosition, test: viewerTest } = require('./support/viewerFixtures');

const PASSCODE = 'tiles 28';
/** Leaves the top of the frame above the viewport, where a call to focus would reveal it. */
const HOST_SCROLL_Y = 2100;

const test = viewerTest.extend({
  /** Embeds a share halfway down a long page of another site, and returns the frame's locator. */
  embedShare: async ({ page }, use) => {
    const server = http.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use(async ({ webLink }) => {
      server.on('request', (_, response) => {
        response.setHeader('Content-Type', 'text/html').end(`<!doctype html>
          <meta name="viewport" content="width=device-width">
          <body style="margin: 0; padding: 2000px 0">
          <iframe src="${webLink}?embed=1" width="320" height="560" style="border: 0" allowfullscreen></iframe>`);
      });
      await page.goto(`http://localhost:${server.address().port}`);
      await page.evaluate((y) => scrollTo(0, y), HOST_SCROLL_Y);
      return page.frameLocator('iframe');
    });
    server.close().closeAllConnections();
  },

  lockedShare: async ({ shareBook }, use) => {
    const share = await shareBook();
    await share.updateShare({ passcode: PASSCODE });
    await use(share);
  },
});

async function submitPasscode(page, passcode) {
  await page.getByLabel('Passcode').fill(passcode);
  await getButton(page, 'Open book').click();
}

function expectLoadedImage(page, name) {
  return expect(page.getByRole('img', { name })).toHaveJSProperty('naturalWidth', 400);
}

test.describe('a passcode', () => {
  test('opens the linked page and leaves no key in the address', async ({ page, lockedShare }) => {
    await page.goto(`${lockedShare.webLink}?page=3`);

    await submitPasscode(page, PASSCODE);

    await expectLoadedImage(page, 'Page 3');
    await expect(page).toHaveURL(`${lockedShare.webLink}?page=3`);
  });

  test('that is incorrect gets an error beside the field', async ({ page, lockedShare }) => {
    await page.goto(lockedShare.webLink);

    await submitPasscode(page, 'trams');

    await expect(page.getByLabel('Passcode')).toHaveAccessibleDescription(/isn’t right/);
  });

  test('also opens the live updates', async ({ page, lockedShare }) => {
    await page.goto(lockedShare.webLink);
    await submitPasscode(page, PASSCODE);
    await expectPosition(page, 'Cover');

    await lockedShare.replaceBook({ title: 'Autumn' });

    await expect(page).toHaveTitle('Autumn');
  });

  test.describe('without JavaScript', () => {
    test.use({ javaScriptEnabled: false });

    test('opens the list of pages', async ({ page, lockedShare }) => {
      await page.goto(lockedShare.webLink);

      await submitPasscode(page, PASSCODE);

      await expectLoadedImage(page, 'Page 1');
    });
  });
});

test.describe('an embedded viewer', () => {
  test('does not scroll the host on a swipe', async ({ page, shareBook, embedShare }) => {
    const frame = await embedShare(await shareBook());
    await expectPosition(frame, 'Cover');
    await getButton(frame, 'Next page').hover();

    await performDrag(page, { x: 280, y: 200 }, { x: 60, y: 190 }, { stepCount: 4 });

    await expectPosition(frame, '1 of 5');
    expect(await page.evaluate(() => scrollY)).toBe(HOST_SCROLL_Y);
  });

  test('does not scroll the host on a key press', async ({ page, shareBook, embedShare }) => {
    const frame = await embedShare(await shareBook());
    await getButton(frame, 'Next page').click();

    await page.keyboard.press('PageDown');
    await page.keyboard.press('End');

    await expectPosition(frame, '5 of 5');
    expect(await page.evaluate(() => scrollY)).toBe(HOST_SCROLL_Y);
  });

  test('lets a vertical swipe scroll the host', async ({ page, shareBook, embedShare }) => {
    const frame = await embedShare(await shareBook());
    await getButton(frame, 'Next page').hover();

    await performDrag(page, { x: 160, y: 350 }, { x: 160, y: 100 });

    await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(HOST_SCROLL_Y);
  });

  test('fits its controls in 320 pixels', async ({ shareBook, embedShare }) => {
    const frame = await embedShare(await shareBook());

    await expect(frame.getByRole('link', { name: 'Open in a new tab' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('accepts the passcode on another site', async ({ lockedShare, embedShare }) => {
    const frame = await embedShare(lockedShare);

    await submitPasscode(frame, PASSCODE);

    await expectLoadedImage(frame, 'Cover');
  });
});
