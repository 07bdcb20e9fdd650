const { getButton } = require('./support/controls');
const { expect, expectPosition, test } = require('./support/viewerFixtures');

/** Passes the viewer's WebSocket through a proxy that a test can take offline. */
async function createSocketProxy(page) {
  let isOnline = true;
  let openSocket;
  await page.routeWebSocket(/\/events/, (socket) => {
    if (!isOnline) return socket.close();
    openSocket = socket;
    return socket.connectToServer();
  });
  return {
    async goOffline() {
      await expect.poll(() => openSocket).toBeDefined();
      isOnline = false;
      await openSocket.close();
    },
    goOnline() {
      isOnline = true;
    },
  };
}

test.describe('an open viewer', () => {
  test('shows a re-shared book on the same page', async ({ page, openBook }) => {
    const share = await openBook({ query: '?page=2' });

    await share.replaceBook({
      title: 'Autumn',
      pageCount: 4,
      annotations: { 2: { text: 'Rain' } },
    });

    await expectPosition(page, '2 of 3');
    await expect(page.getByRole('heading', { name: 'Autumn' })).toBeVisible();
    await expect(page.getByText('Rain')).toBeAttached();
  });

  test('moves to the last page when a re-share removes the open one', async ({
    page,
    openBook,
  }) => {
    const share = await openBook({ query: '?page=5' });

    await share.replaceBook({ pageCount: 2 });

    await expectPosition(page, '1 of 1');
  });

  test('closes when the book is unshared', async ({ page, openBook }) => {
    const share = await openBook();

    await share.deleteShare();

    await expect(page.getByRole('heading')).toHaveText('This book is no longer shared');
  });

  test('closes when the link was reset while it was offline', async ({ page, openBook }) => {
    const proxy = await createSocketProxy(page);
    const share = await openBook();
    await proxy.goOffline();

    await share.updateShare({ resetLink: true });
    proxy.goOnline();

    await expect(page.getByRole('heading')).toHaveText('This book is no longer shared');
  });

  test('finds a re-shared book without a WebSocket', async ({ page, openBook }) => {
    const proxy = await createSocketProxy(page);
    const share = await openBook();
    await proxy.goOffline();
    await share.replaceBook({ pageCount: 8 });

    await page.getByRole('slider').fill('4');

    await expectPosition(page, '4 of 7');
  });

  test('asks for a passcode as soon as one is set', async ({ page, openBook }) => {
    const share = await openBook();

    await share.updateShare({ passcode: 'tiles' });

    await expect(page.getByLabel('Passcode')).toBeVisible();
  });
});

test.describe('during a presentation', () => {
  let presenter;
  let proxy;
  let share;

  test.beforeEach(async ({ page, shareBook, startPresentation }) => {
    share = await shareBook();
    presenter = await startPresentation(share, 2);
    proxy = await createSocketProxy(page);
    await page.goto(share.webLink);
    await page.getByText('Following the presenter').waitFor();
  });

  test('a late joiner lands on the current page', async ({ page }) => {
    await expectPosition(page, '2 of 5');
  });

  test('a reader follows quick turns to the last one', async ({ page }) => {
    [3, 4, 5, 4].forEach(presenter.turnToPage);

    await expectPosition(page, '4 of 5');
  });

  test('a reader who leaves stays on their page', async ({ page }) => {
    await getButton(page, 'Leave').tap();

    presenter.turnToPage(4);

    await expect(page.getByText('Presenter is on page 4')).toBeVisible();
    await expectPosition(page, '2 of 5');
  });

  test('a reader who left is not moved when the presenter reconnects', async ({
    page,
    startPresentation,
  }) => {
    await getButton(page, 'Leave').tap();
    presenter.stopPresentation();
    await page.getByText('The presentation has ended').waitFor();

    await startPresentation(share, 4);

    await expect(page.getByText('Presenter is on page 4')).toBeVisible();
    await expectPosition(page, '2 of 5');
  });

  test('a reader who turned a page after the end follows the next presentation', async ({
    page,
    startPresentation,
  }) => {
    await page.clock.setFixedTime(new Date());
    presenter.stopPresentation();
    await getButton(page, 'Leave').waitFor({ state: 'hidden' });
    await getButton(page, 'Next page').tap();
    await expectPosition(page, '3 of 5');

    await startPresentation(share, 5);

    await expectPosition(page, '5 of 5');
  });

  test('a reader who turned a page can rejoin', async ({ page }) => {
    await getButton(page, 'Next page').tap();
    await expectPosition(page, '3 of 5');

    await getButton(page, 'Rejoin').tap();

    await expectPosition(page, '2 of 5');
  });

  test('a reconnecting reader lands on the current page', async ({ page }) => {
    await proxy.goOffline();
    await page.getByText('Reconnecting…').waitFor();

    presenter.turnToPage(5);
    proxy.goOnline();

    await expectPosition(page, '5 of 5');
  });

  for (const viewport of [
    { width: 844, height: 390 },
    { width: 568, height: 320 },
  ]) {
    test.describe(`on a ${viewport.width}×${viewport.height} screen`, () => {
      test.use({ viewport });

      test('the book has over three quarters of the height', async ({ page }) => {
        await expectPosition(page, '1–2 of 5');

        const pageBounds = await page.locator('#book').boundingBox();

        expect(pageBounds.height).toBeGreaterThan(0.75 * viewport.height);
      });

      test('the banner is beside the book', async ({ page }) => {
        await expectPosition(page, '1–2 of 5');

        const pageBounds = await page.locator('#book').boundingBox();
        const bannerBounds = await page.locator('#live-banner').boundingBox();

        expect(bannerBounds.x).toBeGreaterThan(pageBounds.x + pageBounds.width);
      });
    });
  }

  test('a reader is told when it ends', async ({ page }) => {
    presenter.stopPresentation();

    await expect(page.getByText('The presentation has ended')).toBeVisible();
    await expect(getButton(page, 'Leave')).toBeHidden();
  });
});
