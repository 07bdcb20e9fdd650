/** Imports and exports each public test image, and compares the result with sharp's decoding. */
const fs = require('node:fs');
const path = require('node:path');

const sharp = require('sharp');

const { openApp } = require('../support/app');
const { chooseFiles, getButton } = require('../support/controls');
const { openEditor, readLayers, tapTool } = require('../support/editor');
const { expect, test } = require('../support/fixtures');
const { importAndExportPhoto } = require('../support/photos');
const { decodePixels } = require('../support/pixels');

const MIN_PAGE_SIDE = 100;
const IMPORT_JPEG_QUALITY = 90;
// In levels out of 255, as the mean over all channels.
const MAX_LOSSLESS_ERROR = 1;
const MAX_EXTRA_JPEG_ERROR = 0.25;
// Without an embedded profile, each decoder chooses its own conversion from CMYK.
const MAX_CMYK_ERROR = 12;
const MAX_ALPHA_ERROR = 1;

/** Returns the files whose names match `pattern`, in the form that `chooseFiles` takes. */
function readImages(pattern) {
  const dataDirectory = process.env.TEST_DATA_DIRECTORY;
  if (!dataDirectory) throw new Error('TEST_DATA_DIRECTORY is unset. See docs/testing.md.');
  const directory = path.join(dataDirectory, 'images');
  const names = fs.readdirSync(directory, { recursive: true }).filter((name) => pattern.test(name));
  if (names.length === 0) throw new Error(`No file in ${directory} matches ${pattern}`);
  return names.map((name) => ({
    name: path.basename(name),
    mimeType: 'application/octet-stream',
    buffer: fs.readFileSync(path.join(directory, name)),
  }));
}

function encodeSrgb(linearValue) {
  return linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055;
}

/** sharp ignores a PNG's gAMA chunk, so it is applied here. */
async function decodeReference({ name, buffer }) {
  const pixels = await decodePixels(buffer);
  const chunkIndex = name.endsWith('.png') ? buffer.indexOf('gAMA') : -1;
  if (chunkIndex === -1) return pixels;
  const gamma = buffer.readUInt32BE(chunkIndex + 4) / 100_000;
  const convertSample = (sample) => Math.round(255 * encodeSrgb((sample / 255) ** (1 / gamma)));
  const data = pixels.data.map((sample, index) =>
    index % 4 === 3 ? sample : convertSample(sample),
  );
  return { width: pixels.width, height: pixels.height, data };
}

/** Compares premultiplied colors, since a transparent pixel has none. `expected` is centered. */
function measureErrors(actual, expected) {
  const left = (actual.width - expected.width) / 2;
  const top = (actual.height - expected.height) / 2;
  const getChannel = ({ data }, offset, index) => (data[offset + index] * data[offset + 3]) / 255;
  let colorErrorSum = 0;
  let maxAlphaError = 0;
  for (let y = 0; y < expected.height; y += 1) {
    for (let x = 0; x < expected.width; x += 1) {
      const actualOffset = 4 * ((top + y) * actual.width + left + x);
      const expectedOffset = 4 * (y * expected.width + x);
      for (let index = 0; index < 3; index += 1) {
        colorErrorSum += Math.abs(
          getChannel(actual, actualOffset, index) - getChannel(expected, expectedOffset, index),
        );
      }
      const alphaError = Math.abs(
        actual.data[actualOffset + 3] - expected.data[expectedOffset + 3],
      );
      maxAlphaError = Math.max(maxAlphaError, alphaError);
    }
  }
  return { meanColorError: colorErrorSum / (3 * expected.width * expected.height), maxAlphaError };
}

/** Import encodes a JPEG again, and may lose only what sharp loses in the same step. */
async function getMaxColorError({ buffer }, expected) {
  const { format, space, hasProfile } = await sharp(buffer).metadata();
  if (format !== 'jpeg') return MAX_LOSSLESS_ERROR;
  if (space === 'cmyk' && !hasProfile) return MAX_CMYK_ERROR;
  const encoder = sharp(buffer).autoOrient().jpeg({ quality: IMPORT_JPEG_QUALITY });
  const reencoded = await decodePixels(await encoder.toBuffer());
  return measureErrors(reencoded, expected).meanColorError + MAX_EXTRA_JPEG_ERROR;
}

async function expectFaithfulExports(page, photos) {
  await openApp(page);
  for (const photo of photos) {
    const expected = await decodeReference(photo);
    const maxColorError = await getMaxColorError(photo, expected);
    const actual = await importAndExportPhoto(page, photo, {
      width: Math.max(MIN_PAGE_SIDE, expected.width),
      height: Math.max(MIN_PAGE_SIDE, expected.height),
    });
    const { meanColorError, maxAlphaError } = measureErrors(actual, expected);
    expect.soft(meanColorError, `Color of ${photo.name}`).toBeLessThanOrEqual(maxColorError);
    expect.soft(maxAlphaError, `Alpha of ${photo.name}`).toBeLessThanOrEqual(MAX_ALPHA_ERROR);
  }
}

test('every PNG, WebP and GIF keeps its colors and its transparency', async ({ page }) => {
  await expectFaithfulExports(page, readImages(/\.(png|webp|gif)$/));
});

test('every JPEG is upright and keeps its colors', async ({ page }) => {
  test.slow();
  await expectFaithfulExports(page, readImages(/\.jpg$/));
});

test('a stored photo has no GPS position', async ({ page }) => {
  const [photo] = readImages(/gps\.jpg$/);
  await openEditor(page, { layers: [{ kind: 'image', photo }] });
  const [{ props }] = await readLayers(page);

  const storedBytes = await page.evaluate((assetPath) => {
    const { services, store } = globalThis.snipfold;
    return services.assets.readOriginal(store.getState().editor.project.id, assetPath);
  }, props.originalPath);

  expect((await sharp(photo.buffer).metadata()).exif).toBeDefined();
  expect((await sharp(storedBytes).metadata()).exif).toBeUndefined();
});

// Phones have a HEIC decoder, and Chromium has none.
for (const name of ['photo.heic', 'photo.jpg']) {
  test(`a HEIC named ${name} gets a message, not a blank layer`, async ({ page }) => {
    const [photo] = readImages(/\.heic$/);
    await openEditor(page);
    await tapTool(page, 'Image');

    await chooseFiles(page, getButton(page, 'Photo library'), [{ ...photo, name }]);

    await expect(page.getByRole('alert')).toContainText('a format that this device can’t read');
    expect(await readLayers(page)).toEqual([]);
  });
}
