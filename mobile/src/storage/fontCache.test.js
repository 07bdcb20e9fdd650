import { createMemoryDevice } from '../../test/support/memoryDevice';
import { yieldToEventLoop } from '../utils/scheduling';
import { createFontCache } from './fontCache';
import { clearImageCache } from './storageUsage';

const DAY_MS = 24 * 60 * 60 * 1000;
const FONT_BYTES = Uint8Array.of(0, 1, 0, 0, 1);
const UPDATED_FONT_BYTES = Uint8Array.of(0, 1, 0, 0, 2, 2);

let device;
let fetchFont;
let fontCache;

beforeEach(() => {
  device = createMemoryDevice();
  fetchFont = jest.fn(async () => ({ bytes: FONT_BYTES, etag: '"first"' }));
  fontCache = createFontCache(device, fetchFont);
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function readLato() {
  const bytes = await fontCache.readFont('Lato', 'bold');
  // Lets a background revalidation finish.
  await yieldToEventLoop();
  return bytes;
}

function advanceDays(dayCount) {
  const time = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

const disconnectNetwork = () => fetchFont.mockRejectedValue(new Error('Offline'));

test('a bundled font needs no request', async () => {
  const bytes = await fontCache.readFont('Montserrat', 'regular');

  expect(bytes.length).toBeGreaterThan(10_000);
  expect(fetchFont).not.toHaveBeenCalled();
});

test('a font is downloaded once within 7 days', async () => {
  await readLato();
  advanceDays(6);

  expect(await readLato()).toEqual(FONT_BYTES);
  expect(fetchFont).toHaveBeenCalledTimes(1);
});

test('after 7 days an unchanged font is revalidated once, with its ETag', async () => {
  await readLato();
  advanceDays(8);
  fetchFont.mockClear().mockResolvedValue(null);

  await readLato();
  await readLato();

  expect(fetchFont.mock.calls).toEqual([[{ family: 'Lato', variant: 'bold', etag: '"first"' }]]);
});

test('after 7 days a changed font replaces the cached one', async () => {
  await readLato();
  advanceDays(8);
  fetchFont.mockResolvedValue({ bytes: UPDATED_FONT_BYTES, etag: '"second"' });

  await readLato();

  expect(await readLato()).toEqual(UPDATED_FONT_BYTES);
});

test('a font older than 7 days stays readable offline', async () => {
  await readLato();
  advanceDays(400);
  disconnectNetwork();

  await readLato();

  expect(await readLato()).toEqual(FONT_BYTES);
});

test('clearing the image cache keeps downloaded fonts', async () => {
  await readLato();
  disconnectNetwork();

  await clearImageCache(device.fileSystem);

  expect(await readLato()).toEqual(FONT_BYTES);
});

test('a truncated font file is downloaded again', async () => {
  await readLato();
  const fontUri = device.disk.listFiles().find((uri) => uri.endsWith('.ttf'));
  await device.fileSystem.writeFile(fontUri, '');

  expect(await readLato()).toEqual(FONT_BYTES);
});

test('the HTML page of a captive portal is not cached as a font', async () => {
  fetchFont.mockResolvedValue({ bytes: new TextEncoder().encode('<html>') });

  await expect(readLato()).rejects.toThrow('not a TrueType file');
  expect(device.disk.listFiles()).toEqual([]);
});

test('a family that is not in the catalog is refused without a request', async () => {
  await expect(fontCache.readFont('../Lato', 'bold')).rejects.toThrow('not in the font catalog');
  expect(fetchFont).not.toHaveBeenCalled();
});

test('listOfflineFonts has only bundled and downloaded variants', async () => {
  await readLato();

  const fonts = await fontCache.listOfflineFonts();

  const variantsByFamily = Object.fromEntries(fonts.map((font) => [font.family, font.variants]));
  expect(variantsByFamily.Lato).toEqual(['bold']);
  expect(variantsByFamily.Montserrat).toHaveLength(4);
  expect(variantsByFamily.Roboto).toBeUndefined();
});

test('a downloaded font is usable on a full disk', async () => {
  device.disk.capacityBytes = 2;

  expect(await readLato()).toEqual(FONT_BYTES);
});
