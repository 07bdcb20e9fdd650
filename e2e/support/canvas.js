/** Touches and pixel reads on the Editor's canvas. Points are `{ x, y }` in page pixels. */
const { expect } = require('@playwright/test');
const sharp = require('sharp');

const { performDrag, performPinch } = require('./touch');

const COLOR_TOLERANCE = 12;
const DOUBLE_TAP_TIMEOUT_MS = 450;

/** Returns the page's position in the viewport, and its scale, once it has stopped moving. */
async function readPagePlacement(page) {
  const locator = page.getByRole('img', { name: /^Page, \d+ by \d+ pixels$/ });
  await (await locator.elementHandle()).waitForElementState('stable');
  const pageWidth = Number((await locator.getAttribute('aria-label')).match(/\d+/)[0]);
  const { x, y, width } = await locator.boundingBox();
  return { x, y, scale: width / pageWidth };
}

function applyPlacement(point, { x, y, scale }) {
  return { x: x + point.x * scale, y: y + point.y * scale };
}

async function convertToViewportPoint(page, point) {
  return applyPlacement(point, await readPagePlacement(page));
}

async function tapCanvas(page, point) {
  const { x, y } = await convertToViewportPoint(page, point);
  await page.touchscreen.tap(x, y);
}

async function doubleTapCanvas(page, point) {
  // The browser has one thread, so the render after a selection would delay the second tap.
  await tapCanvas(page, point);
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  const { x, y } = await convertToViewportPoint(page, point);
  await page.mouse.dblclick(x, y);
}

/** `options` are those of `performTouch`. */
async function dragOnCanvas(page, start, end, options) {
  const placement = await readPagePlacement(page);
  await performDrag(page, applyPlacement(start, placement), applyPlacement(end, placement), {
    stepCount: 6,
    ...options,
  });
}

/** `options` are those of `performPinch`; `radius` is in CSS pixels. */
async function pinchOnCanvas(page, center, options) {
  const viewportCenter = await convertToViewportPoint(page, center);
  await performPinch(page, viewportCenter, { stepCount: 6, ...options });
}

async function readChannels(page, point) {
  const { x, y } = await convertToViewportPoint(page, point);
  const pixel = await sharp(await page.screenshot({ scale: 'css' }))
    .extract({ left: Math.floor(x), top: Math.floor(y), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return pixel.subarray(0, 3);
}

/** Returns the color on screen as `#RRGGBB`. */
async function readCanvasPixel(page, point) {
  return `#${(await readChannels(page, point)).toString('hex').toUpperCase()}`;
}

async function expectCanvasColor(page, point, expectedColor) {
  const expectedChannels = Buffer.from(expectedColor.slice(1), 'hex');
  await expect(async () => {
    const channels = await readChannels(page, point);
    const differences = channels.map((value, index) => Math.abs(value - expectedChannels[index]));
    const message = `Expected ${expectedColor} at ${point.x},${point.y}, got #${channels.toString('hex')}`;
    expect(Math.max(...differences), message).toBeLessThanOrEqual(COLOR_TOLERANCE);
  }).toPass({ timeout: 15_000 });
}

module.exports = {
  convertToViewportPoint,
  doubleTapCanvas,
  dragOnCanvas,
  expectCanvasColor,
  pinchOnCanvas,
  readCanvasPixel,
  readPagePlacement,
  tapCanvas,
};
