import { Skia } from '@shopify/react-native-skia';
import JSZip from 'jszip';
import { PixelRatio } from 'react-native';

import { createImageLayer, createShapeLayer, createTextLayer } from '../../test/support/builders';
import { addTestBook, exportBytes, listAppFiles } from '../../test/support/lambook';
import { createPhotoBytes, readPixels } from '../../test/support/rendering';
import { addTestProject, createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { getCorners } from '../document/geometry';
import { readImageSize } from '../formats/imageHeader';
import { CancellationError } from '../utils/errors';
import { insertLayers } from './editThunks';
import { exportFile, findUnavailableFonts, saveToPhotoLibrary } from './exportThunks';

const PAGE_COLORS = ['#FF0000', '#00FF00', '#0000FF'];

let app;
beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

const listTemporaryFiles = () => listAppFiles(app).filter((uri) => uri.includes('/temporary/'));

/** Stores a book whose pages are photos of PAGE_COLORS. */
function addColorBook() {
  const getPath = (color) => `assets/${color}.png`;
  return addTestBook(app, {
    pages: PAGE_COLORS.map((color) =>
      createPage({ background: { type: 'photo', color: '#FFFFFF', path: getPath(color) } }),
    ),
    photos: Object.fromEntries(
      PAGE_COLORS.map((color) => [getPath(color), createPhotoBytes({ colors: [[color]] })]),
    ),
  });
}

function delayMethod(object, methodName) {
  const method = object[methodName];
  jest.spyOn(object, methodName).mockImplementation(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return method(...parameters);
  });
}

test.each([
  [1, 1, { width: 1080, height: 1350 }],
  [2.625, 1, { width: 1080, height: 1350 }],
  [3, 1, { width: 1080, height: 1350 }],
  [2.625, 2, { width: 2160, height: 2700 }],
])('at pixel ratio %d, a 1080×1350 page at %d× is exactly %j', async (ratio, scale, expected) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  const { id } = await addTestProject(app, { project: { width: 1080, height: 1350 } });

  expect(readImageSize(await exportBytes(app, id, { format: 'jpeg', scale }))).toEqual(expected);
});

test('4000×4000 at 2× has a marker in each corner', async () => {
  const layers = getCorners({ x: 0, y: 0, width: 4000, height: 4000 }).map((corner) =>
    createShapeLayer({ fill: '#808080' }, corner),
  );
  const project = { width: 4000, height: 4000 };
  const { id } = await addTestProject(app, { project, pages: [createPage({ layers })] });

  const pixels = readPixels(await exportBytes(app, id, { format: 'jpeg', scale: 2 }));

  const corners = getCorners({ x: 0, y: 0, width: 7999, height: 7999 });
  expect(corners.map(({ x, y }) => pixels.getColor(x, y))).toEqual(Array(4).fill('#808080'));
});

test('a failed allocation gives a message and leaves no file', async () => {
  const { id } = await addColorBook();
  jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);

  await expect(exportBytes(app, id, { format: 'png' })).rejects.toMatchObject({
    title: 'Not enough memory',
  });
  expect(listTemporaryFiles()).toEqual([]);
});

test('an export straight after adding a slow photo and a slow font has both', async () => {
  const { id } = await openTestProject(app);
  const path = await app.services.assets.addBytes(id, createPhotoBytes(), 'png');
  delayMethod(app.device.fileSystem, 'readBytes');
  delayMethod(app.device.fonts, 'readBundledFont');
  app.store.dispatch(
    insertLayers([
      createImageLayer({ path }, { x: 200, y: 100 }),
      createTextLayer({ color: '#0000FF' }, { x: 200, y: 300 }),
    ]),
  );

  const pixels = readPixels(await exportBytes(app, id, { format: 'png' }));

  expect(pixels.getColor(200, 100)).toBe('#FF0000');
  expect(pixels.findColor('#0000FF').count).toBeGreaterThan(500);
});

test.each([
  ['png', '#00000000'],
  ['jpeg', '#808080'],
])('with isTransparent, the background of a %s is %s', async (format, expected) => {
  const { id } = await addTestProject(app, { project: { background: '#808080' } });

  const bytes = await exportBytes(app, id, { format, isTransparent: true });

  expect(readPixels(bytes).getColor(0, 0)).toBe(expected);
});

test('a lower JPEG quality gives a smaller file', async () => {
  const pages = [createPage({ layers: [createTextLayer({}, { x: 200, y: 200 })] })];
  const { id } = await addTestProject(app, { pages });

  const lowQualityBytes = await exportBytes(app, id, { format: 'jpeg', quality: 50 });
  const highQualityBytes = await exportBytes(app, id, { format: 'jpeg', quality: 100 });

  expect(lowQualityBytes.length).toBeLessThan(highQualityBytes.length);
});

test('after a cold start, a book that was never opened exports all pages as one zip', async () => {
  const { id } = await addColorBook();

  const bytes = await exportBytes(await app.restart(), id, { format: 'png' });

  const colorsByName = {};
  for (const file of Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)) {
    colorsByName[file.name] = readPixels(await file.async('uint8array')).getColor(0, 0);
  }
  expect(colorsByName).toEqual({
    'Test 000.png': '#FF0000',
    'Test 001.png': '#00FF00',
    'Test 002.png': '#0000FF',
  });
});

test('pageIndex exports that page alone', async () => {
  const { id } = await addColorBook();

  const bytes = await exportBytes(app, id, { format: 'png', pageIndex: 1 });

  expect(readPixels(bytes).getColor(0, 0)).toBe('#00FF00');
});

describe.each(['png', 'pdf', 'lambook'])('a book export as %s', (format) => {
  test('stops at a Cancel from a timer, and leaves no file', async () => {
    const { id } = await addColorBook();
    const controller = new AbortController();
    const onProgress = jest.fn((fraction) => fraction > 0 && setTimeout(() => controller.abort()));
    const taskOptions = { signal: controller.signal, onProgress };

    const exporting = app.store.dispatch(exportFile(id, { format }, taskOptions));

    await expect(exporting).rejects.toThrow(CancellationError);
    expect(onProgress).toHaveBeenCalledTimes(2);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('gives "Not enough space" on a full disk, and leaves no file', async () => {
    const { id } = await addColorBook();
    app.device.disk.capacityBytes = app.device.disk.getUsedBytes() + 1000;

    await expect(exportBytes(app, id, { format })).rejects.toMatchObject({
      title: 'Not enough space',
    });
    expect(listTemporaryFiles()).toEqual([]);
  });
});

test('saveToPhotoLibrary adds the pages in order, and keeps no file', async () => {
  const { id } = await addColorBook();
  const savedColors = [];
  app.device.photoLibrary.saveImage.mockImplementation(async (uri) => {
    savedColors.push(readPixels(await app.device.fileSystem.readBytes(uri)).getColor(0, 0));
  });

  await app.store.dispatch(saveToPhotoLibrary(id, { format: 'png' }));

  expect(savedColors).toEqual(PAGE_COLORS);
  expect(listTemporaryFiles()).toEqual([]);
});

test('findUnavailableFonts lists the missing fonts of visible layers', async () => {
  const layers = [
    createTextLayer(),
    createTextLayer({ fontFamily: 'Unknown Sans' }),
    createTextLayer({ fontFamily: 'Hidden Sans' }, { visible: false }),
  ];
  app = await createTestApp({ serverUrl: null });
  const { id } = await addTestProject(app, { pages: [createPage({ layers })] });

  expect(await app.store.dispatch(findUnavailableFonts(id, {}))).toEqual(['Unknown Sans']);
});

test.each([
  ['keeps', 1, 2],
  ['deletes', 11, 1],
])('an export %s a file that was exported %i min before', async (name, minutes, expectedCount) => {
  const { id } = await addTestProject(app);
  await app.store.dispatch(exportFile(id, { format: 'lambook' }));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);

  await app.store.dispatch(exportFile(id, { format: 'lambook' }));

  expect(listTemporaryFiles()).toHaveLength(expectedCount);
});
