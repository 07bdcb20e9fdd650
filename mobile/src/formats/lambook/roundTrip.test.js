import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import {
  createDrawingLayer,
  createImageLayer,
  createShapeLayer,
  createStickerLayer,
  createTextLayer,
} from '../../../test/support/builders';
import {
  addTestBook,
  exportBytes,
  importBytes,
  readNormalizedBook,
} from '../../../test/support/lambook';
import { createPhotoBytes, readPixels } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';
import { createPage, DEFAULT_COVER } from '../../document/factories';
import { BORDERS, FILTERS, FONT_VARIANTS, MASKS, SHAPES } from '../../document/layerSchema';
import { PROJECT_TYPES } from '../../document/projectSchema';

const PHOTOS = {
  'assets/photo.jpg': createPhotoBytes({
    colors: [
      ['#FF0000', '#00FF00'],
      ['#0000FF', '#FFFF00'],
    ],
    format: 'jpeg',
  }),
  'assets/cut-out.png': createPhotoBytes({ colors: [['#00000000', '#00FF00']] }),
};

const generateNumber = (min, max) =>
  fc.integer({ min: 0, max: 999 }).map((step) => min + ((max - min) * step) / 999);
const color = fc.constantFrom('#C0362C', '#1F5673', '#FFB70380', '#0F0');
const side = generateNumber(10, 120);
const assetPath = fc.constantFrom(...Object.keys(PHOTOS));

const layerFields = fc.record({
  x: generateNumber(0, 120),
  y: generateNumber(0, 120),
  scale: generateNumber(0.3, 2),
  rotation: generateNumber(-180, 180),
  opacity: generateNumber(0.2, 1),
  visible: fc.constantFrom(true, true, true, false),
  link: fc.constantFrom(null, { type: 'page', pageId: 'page-0' }),
});

const generateLayer = (createKindLayer, props) =>
  fc.tuple(fc.record(props), layerFields).map((parameters) => createKindLayer(...parameters));

const stroke = fc.record({
  tool: fc.constantFrom('brush', 'eraser'),
  color,
  size: generateNumber(1, 30),
  points: fc.array(generateNumber(-50, 50), { minLength: 6, maxLength: 6 }),
});

const layer = fc.oneof(
  generateLayer(createTextLayer, {
    text: fc.constantFrom('Hello', 'Été\n"à" \\ la mer', 'Привет 🎉'),
    fontVariant: fc.constantFrom(...FONT_VARIANTS),
    size: generateNumber(8, 60),
    outlineColor: fc.option(color),
    curve: fc.constantFrom(0, 0.3),
  }),
  generateLayer(createImageLayer, {
    currentPath: assetPath,
    w: side,
    h: side,
    crop: generateNumber(0, 0.5).map((x) => ({ x, y: 0.1, w: 0.5, h: 0.8 })),
    rotation90: fc.nat(3),
    flipped: fc.boolean(),
    filter: fc.constantFrom(...FILTERS),
    mask: fc.constantFrom(...MASKS),
    border: fc.constantFrom(...BORDERS),
    maskStrokes: fc.subarray([{ tool: 'restore', size: 0.2, points: [0, 0, 1, 1] }]),
  }),
  generateLayer(createShapeLayer, {
    shape: fc.constantFrom(...SHAPES),
    w: side,
    h: side,
    fill: color,
  }),
  generateLayer(createStickerLayer, { stickerId: fc.constant('smileys/red-heart'), w: side }),
  generateLayer(createDrawingLayer, { strokes: fc.array(stroke, { maxLength: 3 }) }),
);

const pageFields = fc.record({
  layers: fc.array(layer, { minLength: 1, maxLength: 5 }),
  background: fc.option(
    fc.record({
      type: fc.constantFrom('solid', 'gradient', 'photo'),
      color,
      endColor: color,
      path: assetPath,
    }),
  ),
});

const book = fc
  .record({
    type: fc.constantFrom(...PROJECT_TYPES),
    width: fc.integer({ min: 100, max: 140 }),
    height: fc.integer({ min: 100, max: 140 }),
    background: color,
    showPageNumbers: fc.boolean(),
    pages: fc.array(pageFields, { minLength: 2, maxLength: 4 }),
  })
  .map(({ pages, ...project }) => ({
    project,
    pages: pages
      .slice(0, project.type === 'book' ? pages.length : 1)
      .map((fields, index) => createPage({ id: `page-${index}`, ...DEFAULT_COVER, ...fields })),
  }));

async function hashPagePixels(app, { id, pageCount }) {
  const hashes = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const { data } = readPixels(await exportBytes(app, id, { format: 'png', pageIndex }));
    hashes.push(createHash('sha256').update(data).digest('hex'));
  }
  return hashes;
}

/** Checks that `readResult(app, summary)` is the same on the exporting and the importing phone. */
function assertRoundTrip(readResult) {
  const property = fc.asyncProperty(book, async (content) => {
    const [sourceApp, targetApp] = [await createTestApp(), await createTestApp()];
    const original = await addTestBook(sourceApp, { ...content, photos: PHOTOS });

    const bytes = await exportBytes(sourceApp, original.id, { format: 'lambook' });
    const copy = await importBytes(targetApp, bytes);

    expect(await readResult(targetApp, copy)).toEqual(await readResult(sourceApp, original));
  });
  return fc.assert(property, { numRuns: 20 });
}

test('a generated project renders to the same pixels after a round trip', () =>
  assertRoundTrip(hashPagePixels));

test('a generated project has the same values and photo bytes after a round trip', () =>
  assertRoundTrip((app, { id }) => readNormalizedBook(app, id)));
