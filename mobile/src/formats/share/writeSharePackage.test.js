import * as fc from 'fast-check';
import sharp from 'sharp';

import {
  createDrawingLayer,
  createImageLayer,
  createShapeLayer,
  createStickerLayer,
  createTextLayer,
} from '../../../test/support/builders';
import { createPhotoBytes, readPixels } from '../../../test/support/rendering';
import { measureRenderDifference, packageBook } from '../../../test/support/sharePackage';
import { createPage } from '../../document/factories';
import { BORDERS, FILTERS, MASKS } from '../../document/layerSchema';

// Only the parts that must stay private have this color.
const SECRET = '#FF00FF';
const PUBLIC = '#00A000';
const CENTER = { x: 200, y: 200 };
// JPEG's own error, which a filter can amplify.
const MAX_RENDER_DIFFERENCE = 2;
const BOX = { w: 200, h: 200 };

const createJpeg = (colors, size) => createPhotoBytes({ colors, format: 'jpeg', ...size });
const createGrid = (side, getColor) =>
  Array.from({ length: side }, (_, row) =>
    Array.from({ length: side }, (__, column) => getColor(row, column)),
  );

/** Ignores alpha. Unlike Skia, sharp keeps the color under a transparent pixel. */
async function countSecretPixels(images) {
  let count = 0;
  for (const bytes of images) {
    const pixels = await sharp(Buffer.from(bytes)).removeAlpha().raw().toBuffer();
    for (let index = 0; index < pixels.length; index += 3) {
      if (pixels[index] > 200 && pixels[index + 1] < 60 && pixels[index + 2] > 200) count += 1;
    }
  }
  return count;
}

const countLeakedPixels = ({ shared, pageImages }) =>
  countSecretPixels([...Object.values(shared.photos), ...pageImages]);

describe('a default share', () => {
  function packagePrivatePage() {
    const face = createGrid(3, (row, column) => (row === 1 && column === 1 ? SECRET : PUBLIC));
    return packageBook({
      photos: { 'assets/photo.jpg': createJpeg(face) },
      layers: [
        createImageLayer({}, { x: 200, y: 100 }),
        createStickerLayer(
          { stickerId: 'smileys/grinning-face', w: 80, h: 80 },
          { x: 200, y: 100 },
        ),
        createTextLayer({ text: 'dear Anna dear', size: 36 }, CENTER),
        createShapeLayer({ w: 104, h: 44 }, CENTER),
        createTextLayer({ text: 'Hidden' }, { x: 200, y: 300, visible: false }),
      ],
    });
  }

  test('has no pixel of a face under a sticker', async () => {
    const result = await packagePrivatePage();

    expect(await countSecretPixels(Object.values(result.original.photos))).toBeGreaterThan(500);
    expect(await countLeakedPixels(result)).toBe(0);
  });

  test('has no covered name or hidden layer in its book file or page text', async () => {
    const { shared, annotations } = await packagePrivatePage();

    expect(shared.json + JSON.stringify(annotations)).not.toMatch(/Anna|Hidden/);
  });

  test('renders the same as the original', async () => {
    const result = await packagePrivatePage();

    expect(await measureRenderDifference(result)).toBeLessThan(MAX_RENDER_DIFFERENCE);
  });

  test('has one JPEG of the page’s size for each page', async () => {
    const { pageImages } = await packageBook({
      project: { width: 300, height: 200 },
      pages: [createPage(), createPage()],
    });

    const images = await Promise.all(
      pageImages.map((bytes) => sharp(Buffer.from(bytes)).metadata()),
    );
    expect(images).toMatchObject(Array(2).fill({ format: 'jpeg', width: 300, height: 200 }));
  });

  test('does not draw page numbers a second time', async () => {
    const { shared } = await packageBook({ project: { showPageNumbers: true } });

    expect(shared.project.showPageNumbers).toBe(false);
  });

  test('keeps links and notes in its book file', async () => {
    const target = createPage();
    const fields = { ...CENTER, link: { type: 'page', pageId: target.id }, note: 'Answer' };

    const { shared } = await packageBook({
      pages: [createPage({ layers: [createShapeLayer({}, fields)] }), target],
    });

    expect(shared.pages[0].layers[1]).toMatchObject(fields);
  });
});

describe('an editable share', () => {
  const packageEditable = (content) => packageBook({ includesLayers: true, ...content });
  const secretRight = [[PUBLIC, PUBLIC, PUBLIC, SECRET, SECRET]];
  const secretCorner = createGrid(10, (row, column) => (row + column === 0 ? SECRET : PUBLIC));
  const photos = {
    'assets/photo.jpg': createJpeg(secretRight),
    'assets/photo.png': createPhotoBytes({ colors: secretRight }),
    'assets/corner.jpg': createJpeg(secretCorner),
    'assets/corner.png': createPhotoBytes({ colors: secretCorner }),
    'assets/cutout.png': createPhotoBytes({ colors: [[PUBLIC, '#00000000', '#00000000']] }),
    'assets/wide.jpg': createJpeg([[SECRET, PUBLIC, PUBLIC, SECRET]], { width: 300 }),
  };
  const createPhoto = (props, fields) =>
    createImageLayer({ ...BOX, ...props }, { ...CENTER, ...fields });
  const cutout = { currentPath: 'assets/cutout.png', bgRemoved: true };
  const createMaskStroke = (tool, x, size) => ({ tool, size, points: [x, 0, x, 1] });
  const erasedDrawing = {
    strokes: [
      { tool: 'brush', color: PUBLIC, size: 20, points: [-80, -50, 80, -50] },
      { tool: 'brush', color: SECRET, size: 20, points: [-80, 50, 80, 50] },
      { tool: 'eraser', size: 40, points: [-80, 50, 80, 50] },
    ],
  };

  describe.each([
    ['a hidden photo', createPhoto({}, { visible: false })],
    ['a photo without opacity', createPhoto({}, { opacity: 0 })],
    ['a cropped photo', createPhoto({ crop: { x: 0.05, y: 0, w: 0.5, h: 0.5 }, rotation90: 1 })],
    ['a photo that overflows its frame', createPhoto({ w: 30 })],
    ['a masked JPEG', createPhoto({ path: 'assets/corner.jpg', mask: 'circle' })],
    ['a masked PNG', createPhoto({ path: 'assets/corner.png', mask: 'circle', shadow: true })],
    [
      'a turned and mirrored photo in an arch',
      createPhoto({ path: 'assets/corner.jpg', mask: 'arch', rotation90: 1, flipped: true }),
    ],
    ['a JPEG that is partly off the page', createPhoto({}, { x: 390 })],
    [
      'a PNG that is partly off the page',
      createPhoto({ path: 'assets/photo.png', shadow: true }, { x: 390 }),
    ],
    ['a removed background', createPhoto({ ...cutout, outlineColor: '#000000' })],
    [
      'a partly restored background',
      createPhoto({ ...cutout, maskStrokes: [createMaskStroke('restore', 0.4, 0.2)] }),
    ],
    ['an erased photo', createPhoto({ maskStrokes: [createMaskStroke('erase', 0.8, 0.5)] })],
    [
      'an erased drawing',
      createDrawingLayer(erasedDrawing, { ...CENTER, rotation: 20, opacity: 0.7 }),
    ],
    [
      'a drawing with a stroke off the page',
      createDrawingLayer({ strokes: erasedDrawing.strokes.slice(0, 2) }, { x: 200, y: 400 }),
    ],
    [
      'a text with a line off the page',
      createTextLayer({ text: `Shown\n${SECRET}`, size: 40 }, { x: 200, y: 400 }),
    ],
    [
      'a text with a note, just off the page',
      createTextLayer({ text: SECRET, size: 40 }, { x: 200, y: 430, note: SECRET }),
    ],
  ])('of %s', (name, layer) => {
    test('has none of the unseen pixels or ink', async () => {
      const result = await packageEditable({ layers: [layer], photos });

      expect(await countLeakedPixels(result)).toBe(0);
      expect(result.shared.json).not.toContain(SECRET);
    });

    test('renders the same as the original', async () => {
      const result = await packageEditable({ layers: [layer], photos });

      expect(await measureRenderDifference(result)).toBeLessThan(MAX_RENDER_DIFFERENCE);
    });
  });

  test('keeps a covered photo, as its switch warns', async () => {
    const layers = [createPhoto(), createShapeLayer(BOX, CENTER)];

    const result = await packageEditable({ layers, photos });

    expect(await countLeakedPixels(result)).toBeGreaterThan(0);
  });

  test('has only the part of a background photo that the page shows', async () => {
    const background = { type: 'photo', color: '#FFFFFF', path: 'assets/wide.jpg' };

    const result = await packageEditable({ background, photos });

    expect(await countLeakedPixels(result)).toBe(0);
    expect(await measureRenderDifference(result)).toBeLessThan(MAX_RENDER_DIFFERENCE);
  });

  test('has no color under the zero alpha of an imported PNG', async () => {
    const background = { r: 255, g: 0, b: 255, alpha: 0 };
    const png = await sharp({ create: { width: 100, height: 100, channels: 4, background } })
      .png()
      .toBuffer();

    const result = await packageEditable({
      layers: [createPhoto({ path: 'assets/imported.png' })],
      photos: { 'assets/imported.png': new Uint8Array(png) },
    });

    expect(await countSecretPixels([png])).toBe(10_000);
    expect(await countLeakedPixels(result)).toBe(0);
  });

  test('has no EXIF data, file name, layer name, project id or creation date', async () => {
    const jpeg = await sharp(Buffer.from(photos['assets/photo.jpg']))
      .withExif({ IFD0: { Artist: 'private artist' } })
      .toBuffer();

    const { bookBytes, shared } = await packageEditable({
      project: { id: 'private-id', createdAt: '2001-02-03T00:00:00Z' },
      layers: [createPhoto({ path: 'assets/private.jpg' }, { name: 'private name' })],
      photos: { 'assets/private.jpg': new Uint8Array(jpeg) },
    });

    expect(jpeg.includes('private artist')).toBe(true);
    expect(bookBytes.toString('latin1') + shared.json).not.toMatch(/private|2001-02-03/);
  });

  test('resamples a photo to the size that the page shows', async () => {
    const size = { sourceWidth: 2000, sourceHeight: 1000, w: 200, h: 100 };

    const { shared } = await packageEditable({
      layers: [createPhoto(size, { scale: 1.5 })],
      photos: { 'assets/photo.jpg': createJpeg([[PUBLIC]], { width: 2000, height: 1000 }) },
    });

    const [{ width, height }] = Object.values(shared.photos).map(readPixels);
    expect([width, height]).toEqual([300, 150]);
  });

  test('keeps text editable', async () => {
    const layer = createTextLayer({ text: 'Edit me' }, CENTER);

    const { shared } = await packageEditable({ layers: [layer] });

    expect(shared.pages[0].layers[0].props).toEqual(layer.props);
  });

  test('renders any framed photo the same as the original', async () => {
    const quadrants = createJpeg(
      [
        ['#C04040', '#40C040'],
        ['#4040C0', '#C0C040'],
      ],
      { width: 301, height: 203 },
    );
    const createRange = (min, max) =>
      fc.integer({ min: 100 * min, max: 100 * max }).map((value) => value / 100);
    const propsArbitrary = fc.record({
      crop: fc.record({
        x: createRange(0, 0.5),
        y: createRange(0, 0.5),
        w: createRange(0.1, 0.5),
        h: createRange(0.1, 0.5),
      }),
      w: createRange(40, 300),
      h: createRange(40, 300),
      rotation90: fc.integer({ min: 0, max: 3 }),
      flipped: fc.boolean(),
      mask: fc.constantFrom(...MASKS),
      border: fc.constantFrom(...BORDERS),
      filter: fc.constantFrom(...FILTERS),
    });
    const transformArbitrary = fc.record({
      x: createRange(0, 400),
      scale: createRange(0.25, 2),
      rotation: createRange(-180, 180),
    });

    await fc.assert(
      fc.asyncProperty(propsArbitrary, transformArbitrary, async (props, transform) => {
        const result = await packageEditable({
          layers: [createPhoto({ sourceWidth: 301, sourceHeight: 203, ...props }, transform)],
          photos: { 'assets/photo.jpg': quadrants },
        });

        expect(await measureRenderDifference(result)).toBeLessThan(MAX_RENDER_DIFFERENCE);
      }),
      { numRuns: 20, endOnFailure: true },
    );
  });
});
