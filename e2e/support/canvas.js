/** Touches and pixel reads on the Editor's canvas. Points are `{ x, y }` in page pixels. */
const { expect } = require('@playwright/test');

const { readSettledBox } = require('./controls');
const { expectColor, readScreenPixels } = require('./pixels');
const { performDrag, performPinch } = require('./touch');

const COLOR_TOLERANCE = 12;

/** Returns the page's position in the viewport, and its scale, once it has stopped moving. */
async function readPagePlacement(page) {
  const locator = page.getByRole('img', { name: /^Page, \d+ by \d+ pixels$/ });
  const pageWidth = Number((await locator.getAttribute('aria-label')).match(/\d+/)[0]);
  const { x, y, width } = await readSettledBox(locator);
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

/** Runs in the page. Returns the function that restores `Date.now`. */
function freezeClock() {
  const { now } = Date;
  const frozenTime = now();
  Date.now = () => frozenTime;
  return () => {
    Date.now = now;
  };
}

/** The page's clock is frozen meanwhile, so that a slow render cannot separate the two taps. */
async function doubleTapCanvas(page, point) {
  const { x, y } = await convertToViewportPoint(page, point);
  const restoreHandle = await page.evaluateHandle(freezeClock);
  await page.mouse.dblclick(x, y);
  await restoreHandle.evaluate((restoreClock) => restoreClock());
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

function expectCanvasColor(page, point, expectedColor) {
  return expect(async () => {
    const viewportPoint = await convertToViewportPoint(page, point);
    const pixels = await readScreenPixels(page);
    expectColor(pixels, viewportPoint, expectedColor, { tolerance: COLOR_TOLERANCE });
  }).toPass();
}

module.exports = {
  convertToViewportPoint,
  doubleTapCanvas,
  dragOnCanvas,
  expectCanvasColor,
  pinchOnCanvas,
  readPagePlacement,
  tapCanvas,
};
