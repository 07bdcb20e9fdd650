const sharp = require('sharp');

const { getButton } = require('./support/controls');
const { performDrag, performPinch } = require('./support/touch');
const { expect, expectPosition, getPagePoint, test } = require('./support/viewerFixtures');

const PAGE_SIZE = { width: 1080, height: 1350 };
const PIXEL_RATIO = 3;
/** In CSS pixels. */
const SAMPLE_SIZE = 100;
const STAGE_CENTER = { x: 195, y: 400 };
const DETAIL_PATTERNS = {
  hairlines:
    '<pattern id="detail" width="3" height="3" patternUnits="userSpaceOnUse"><rect width="1" height="3"/></pattern>',
  'size-8 letters':
    '<pattern id="detail" width="40" height="9" patternUnits="userSpaceOnUse"><text y="7" font-size="8">fine print</text></pattern>',
};

function createDetailedImage(pattern) {
  const { width, height } = PAGE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${pattern}<rect width="100%" height="100%" fill="url(#detail)"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer();
}

/** Blurring lowers the standard deviation of fine detail. */
async function measureContrast(image) {
  return (await sharp(image).stats()).channels[0].stdev;
}

/** Returns the contrast on screen, relative to that of `image` resampled once to the same size. */
async function measureSharpness(page, image) {
  const { width } = await getBookBounds(page);
  const clip = { ...STAGE_CENTER, width: SAMPLE_SIZE, height: SAMPLE_SIZE };
  const reference = await sharp(image)
    .resize({ width: Math.round(width * PIXEL_RATIO), kernel: 'linear' })
    .extract({ left: 0, top: 0, width: 600, height: 600 })
    .png()
    .toBuffer();
  const screenContrast = await measureContrast(await page.screenshot({ clip }));
  return screenContrast / (await measureContrast(reference));
}

function getBookBounds(page) {
  return page.locator('#book').boundingBox();
}

function pinchOpen(page, center = STAGE_CENTER) {
  return performPinch(page, center, { scale: 3, radius: 25, stepCount: 4 });
}

/** The events carry their own timestamps, so a slow machine cannot separate the taps. */
async function performDoubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [point] : [],
      timestamp: startSeconds + index * 0.06,
    });
  }
}

test.describe('at pixel ratio 3', () => {
  test.use({ deviceScaleFactor: PIXEL_RATIO });

  for (const [name, pattern] of Object.entries(DETAIL_PATTERNS)) {
    test(`${name} are as sharp as in the uploaded page`, async ({ page, openBook }) => {
      const image = await createDetailedImage(pattern);

      await openBook({ ...PAGE_SIZE, pageCount: 1, images: [image] });

      expect(await measureSharpness(page, image)).toBeGreaterThan(0.9);
    });

    test(`${name} stay sharp after a pinch`, async ({ page, openBook }) => {
      const image = await createDetailedImage(pattern);
      await openBook({ ...PAGE_SIZE, pageCount: 1, images: [image] });

      await pinchOpen(page);

      expect(await measureSharpness(page, image)).toBeGreaterThan(0.9);
    });
  }
});

test('a pinch zooms around the point between the fingers', async ({ page, openBook }) => {
  await openBook();
  const { width } = await getBookBounds(page);
  const focus = await getPagePoint(page, 0.7, 0.5);

  await pinchOpen(page, focus);

  expect((await getBookBounds(page)).width / width).toBeCloseTo(3, 1);
  expect(Math.abs((await getPagePoint(page, 0.7, 0.5)).x - focus.x)).toBeLessThan(25);
});

test('a swipe pans a zoomed page and does not turn it', async ({ page, openBook }) => {
  await openBook();
  await pinchOpen(page);
  const { x } = await getBookBounds(page);

  await performDrag(page, { x: 350, y: 400 }, { x: 50, y: 400 }, { stepCount: 4 });

  expect((await getBookBounds(page)).x).toBeCloseTo(x - 300, -1);
  await expectPosition(page, 'Cover');
});

test('a tap near the edge does not turn a zoomed page', async ({ page, openBook }) => {
  await openBook();
  await getButton(page, 'Zoom in').tap();

  await page.touchscreen.tap(370, 400);

  await expectPosition(page, 'Cover');
});

test('an arrow key pans a zoomed page and does not turn it', async ({ page, openBook }) => {
  await openBook();
  await page.keyboard.press('+');
  const { x } = await getBookBounds(page);

  await page.keyboard.press('ArrowRight');

  expect((await getBookBounds(page)).x).toBeLessThan(x);
  await expectPosition(page, 'Cover');
});

test('a double tap in the middle zooms in', async ({ page, openBook }) => {
  await openBook();

  await performDoubleTap(page, STAGE_CENTER);

  await expect(getButton(page, 'Zoom out')).toBeEnabled();
});

test('"Zoom out" undoes "Zoom in"', async ({ page, openBook }) => {
  await openBook();
  const fittedBounds = await getBookBounds(page);
  await getButton(page, 'Zoom in').tap();

  await getButton(page, 'Zoom out').tap();

  expect(await getBookBounds(page)).toEqual(fittedBounds);
});
