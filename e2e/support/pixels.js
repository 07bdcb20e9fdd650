/** Colors of images and of the screen. An expected color is `#RRGGBB` or `#RRGGBBAA`. */
const { expect } = require('@playwright/test');
const sharp = require('sharp');

// In levels out of 255. It allows for the JPEG encoding of a photo.
const DEFAULT_TOLERANCE = 14;

/** Resolves to upright 8-bit sRGB pixels with alpha. */
async function decodePixels(buffer) {
  const { data, info } = await sharp(buffer)
    .autoOrient()
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function getChannels(x, y) {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...data.subarray(offset, offset + 4)];
  }

  return { data, width, height, getChannels };
}

/** Resolves to the viewport, at one pixel per CSS pixel. */
async function readScreenPixels(page) {
  return decodePixels(await page.screenshot({ scale: 'css' }));
}

function expectColor(pixels, { x, y }, expectedColor, { tolerance = DEFAULT_TOLERANCE } = {}) {
  const isInside = x >= 0 && x < pixels.width && y >= 0 && y < pixels.height;
  expect(isInside, `${x},${y} is outside ${pixels.width}×${pixels.height} pixels`).toBe(true);

  const channels = pixels.getChannels(x, y);
  const differences = [...Buffer.from(expectedColor.slice(1), 'hex')].map((value, index) =>
    Math.abs(value - channels[index]),
  );
  const message = `Expected ${expectedColor} at ${x},${y}, got rgba(${channels})`;
  expect(Math.max(...differences), message).toBeLessThanOrEqual(tolerance);
}

/** Retries until the viewport has the color at `point`. `options` are those of `expectColor`. */
function expectScreenColor(page, point, expectedColor, options) {
  return expect(async () =>
    expectColor(await readScreenPixels(page), point, expectedColor, options),
  ).toPass();
}

module.exports = { decodePixels, expectColor, expectScreenColor, readScreenPixels };
