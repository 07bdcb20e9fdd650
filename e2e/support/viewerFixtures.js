const { once } = require('node:events');

const sharp = require('sharp');
const WebSocketClient = require('ws');

const { createSessionToken } = require('./accounts');
const { expect, test: baseTest } = require('./fixtures');
const { PAGE_COLORS, publishBook } = require('./viewerBooks');

const DESKTOP_CONTEXT_OPTIONS = {
  viewport: { width: 1000, height: 640 },
  hasTouch: false,
  isMobile: false,
};
/** Below this spread between its channels, a pixel is gray or paper white. */
const MIN_CHROMA = 50;

const test = baseTest.extend({
  // Uploads are rate-limited per account, so each test has its own.
  sessionToken: async ({ services }, use) => use(await createSessionToken(services)),

  /** Publishes a book. */
  shareBook: ({ services, sessionToken }, use) =>
    use((options) => publishBook(services, sessionToken, options)),

  /** Publishes a book and opens its link, followed by `options.query`. */
  openBook: ({ page, shareBook }, use) =>
    use(async ({ query = '', ...options } = {}) => {
      const share = await shareBook(options);
      await page.goto(share.webLink + query);
      return share;
    }),

  /** Presents a share over the WebSocket, as the app does. */
  startPresentation: async ({ sessionToken }, use) => {
    const sockets = [];
    await use(async (share, startPageIndex) => {
      const socket = new WebSocketClient(`${share.shareUrl}/events`);
      const sendMessage = (message) => socket.send(JSON.stringify(message));
      sockets.push(socket);
      await once(socket, 'open');
      sendMessage({ type: 'present', sessionToken, pageIndex: startPageIndex });
      return {
        turnToPage: (pageIndex) => sendMessage({ type: 'turn', pageIndex }),
        stopPresentation: () => sendMessage({ type: 'stop' }),
      };
    });
    sockets.forEach((socket) => socket.close());
  },
});

/** Waits until the viewer shows `position`, such as "2 of 5", and no leaf is moving. */
async function expectPosition(page, position) {
  await expect(page.getByRole('status', { name: 'Current page' })).toHaveText(position);
  await expect(page.locator('#book')).not.toHaveAttribute('data-turn');
}

/** Converts fractions of the recto page to a viewport point. `x` is negative left of that page. */
async function getPagePoint(page, x, y) {
  const bounds = await page.locator('#book').boundingBox();
  return { x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height };
}

/** Returns the index of the page whose hue is on screen at `point`, or null for blank paper. */
async function readPageIndexAt(page, point) {
  const screenshot = await page.screenshot({ clip: { ...point, width: 2, height: 2 } });
  const channels = [...(await sharp(screenshot).raw().toBuffer()).subarray(0, 3)];
  const [minimum, maximum] = [Math.min(...channels), Math.max(...channels)];
  if (maximum - minimum < MIN_CHROMA) return null;
  const isHigh = channels.map((value) => value > (minimum + maximum) / 2);
  return PAGE_COLORS.findIndex((color) =>
    color.every((value, channel) => isHigh[channel] === value > 127),
  );
}

module.exports = {
  DESKTOP_CONTEXT_OPTIONS,
  expect,
  expectPosition,
  getPagePoint,
  readPageIndexAt,
  test,
};
