import { setTimeout as waitFor } from 'node:timers/promises';

import { Skia } from '@shopify/react-native-skia';

import {
  createDrawingLayer,
  createImageLayer,
  createShapeLayer,
  createTestProject,
  createTextLayer,
} from '../../test/support/builders';
import {
  createPhotoBytes,
  createTestRenderer,
  readPixels,
  readTestFont,
  renderLayers,
} from '../../test/support/rendering';
import { decodeImage, encodePage, renderLayerImage } from '.';
import { CancellationError } from '../utils/errors';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_RGB_COLOR_TYPE = 2;
const CENTER = { x: 200, y: 200 };

test('a 1080×1350 page at 2× is exactly 2160×2700', async () => {
  const pixels = await renderLayers([], { project: { width: 1080, height: 1350 }, width: 2160 });
  expect([pixels.width, pixels.height]).toEqual([2160, 2700]);
  expect(pixels.getColor(2159, 2699)).toBe('#FFFFFF');
});

test('a hidden layer is left out', async () => {
  const layer = createShapeLayer({ fill: RED }, { ...CENTER, visible: false });
  expect((await renderLayers([layer])).getColor(200, 200)).toBe('#FFFFFF');
});

test('isTransparent leaves the background out', async () => {
  const layer = createShapeLayer({ fill: RED }, CENTER);
  const pixels = await renderLayers([layer], { isTransparent: true });
  expect([pixels.getColor(0, 0), pixels.getColor(200, 200)]).toEqual(['#00000000', RED]);
});

test('a PNG of an opaque page has the rendered pixels, without an alpha channel', async () => {
  const layers = [createShapeLayer({ fill: RED }, { ...CENTER, rotation: 30, opacity: 0.5 })];
  const resources = createTestRenderer().getResources(createTestProject());
  const expected = await renderLayers(layers);

  const bytes = await encodePage({ layers }, resources, { width: expected.width, format: 'png' });

  expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_RGB_COLOR_TYPE);
  expect(Buffer.compare(readPixels(decodeImage(bytes)).data, expected.data)).toBe(0);
});

test('an export waits for a slow photo and a slow font', async () => {
  const renderer = createTestRenderer({
    readPhoto: () => waitFor(50, createPhotoBytes()),
    readFont: (family) => waitFor(family === 'Pacifico' ? 100 : 0, readTestFont(family)),
  });
  const text = createTextLayer({ fontFamily: 'Pacifico', color: BLUE }, CENTER);

  const pixels = await renderLayers([createImageLayer({}, { x: 50, y: 50 }), text], { renderer });

  expect(pixels.getColor(50, 50)).toBe(RED);
  expect(pixels.findColor(BLUE)).toEqual((await renderLayers([text])).findColor(BLUE));
});

test.each([
  ['a thumbnail uses the proxy', { isExport: false }, 3, GREEN],
  ['an export uses the original', { isExport: true }, 3, RED],
  ['an export uses the proxy for a photo under half its size', { isExport: true }, 1, GREEN],
])('%s', async (label, options, scale, expectedColor) => {
  const renderer = createTestRenderer({
    readPhoto: async () => createPhotoBytes({ colors: [[RED]] }),
    readPhotoProxy: async () => createPhotoBytes({ colors: [[GREEN]] }),
  });
  const props = { sourceWidth: 4000, sourceHeight: 4000, w: 400, h: 400 };
  const layer = createImageLayer(props, { ...CENTER, scale });
  const pixels = await renderLayers([layer], { renderer, ...options });
  expect(pixels.getColor(200, 200)).toBe(expectedColor);
});

test('fine detail in a shrunken photo averages out without aliasing', async () => {
  const stripes = Array.from({ length: 1000 }, (_, index) => (index % 2 ? '#000000' : '#FFFFFF'));
  const photos = { 'assets/photo.jpg': createPhotoBytes({ width: 1000, colors: [stripes] }) };
  const layer = createImageLayer({ sourceWidth: 1000, w: 170, h: 17 }, CENTER);
  const pixels = await renderLayers([layer], { photos });
  for (let x = 190; x < 210; x += 1) expect(pixels.getColor(x, 200)).toMatch(/^#(7F|80){3}$/);
});

test.each([
  ['missing', {}],
  ['corrupt', { 'assets/photo.jpg': new Uint8Array(64) }],
])('a %s photo fails an export with a message', async (label, photos) => {
  await expect(renderLayers([createImageLayer()], { photos })).rejects.toMatchObject({
    title: 'A photo can’t be read',
  });
});

test('a missing photo is a placeholder in a thumbnail', async () => {
  const pixels = await renderLayers([createImageLayer({}, CENTER)], { isExport: false });
  expect(pixels.findColor(pixels.getColor(200, 200)).count).toBe(100 * 100);
});

test('a failed allocation gives a message', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await expect(renderLayers([])).rejects.toMatchObject({ title: 'Not enough memory' });
});

test('an aborted signal cancels rendering', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(renderLayers([], { signal: controller.signal })).rejects.toThrow(CancellationError);
});

test('a layer image centers the content, whatever its transform and visibility', async () => {
  const strokes = [{ tool: 'brush', color: RED, size: 10, points: [700, -300] }];
  const layer = createDrawingLayer({ strokes }, { x: 900, scale: 3, visible: false });
  const resources = createTestRenderer().getResources(createTestProject());
  const pixels = readPixels(await renderLayerImage(layer, resources, { side: 100 }));
  const { left, top, right, bottom } = pixels.findColor(RED);
  expect([left + right, top + bottom]).toEqual([100, 100]);
  expect(right - left).toBeGreaterThan(85);
});
