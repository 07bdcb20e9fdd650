import * as fc from 'fast-check';

import {
  createImageLayer,
  createShapeLayer,
  createStickerLayer,
  createTextLayer,
} from '../../test/support/builders';
import { createPhotoBytes, renderLayers } from '../../test/support/rendering';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { PALETTES } from '../constants/palettes';
import { SWATCHES } from '../constants/swatches';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '../document/colors';
import { replaceLayers } from '../document/layerOperations';
import { rotatePalette } from '../document/palettes';
import { editUndone, selectCurrentPage } from './editorSlice';
import { insertLayers } from './editThunks';
import { applyPalette, listPhotoPalettes } from './paletteThunks';

const CENTER = { x: 200, y: 200 };
const [{ colors: defaultPalette }] = PALETTES;

let app;
let projectId;

beforeEach(async () => {
  app = await createTestApp();
  projectId = (await openTestProject(app)).id;
});

const getPage = () => selectCurrentPage(app.store.getState());
const createCaption = (props) => createTextLayer({ size: 40, ...props }, CENTER);

function recolorLayers(layers, palette = defaultPalette) {
  return app.store.dispatch(applyPalette(replaceLayers(getPage(), layers), palette));
}

async function createPhoto(colors) {
  const path = await app.services.assets.addBytes(
    projectId,
    createPhotoBytes({ colors: [colors] }),
    'png',
  );
  return createImageLayer({ path, w: 300, h: 300 }, CENTER);
}

test('text is readable on the pixels behind it, with any palette', async () => {
  const colorArbitrary = fc.constantFrom(...SWATCHES.map(({ color }) => color));
  const caseArbitrary = fc.record({
    color: colorArbitrary,
    fill: colorArbitrary,
    opacity: fc.constantFrom(0, 0.4, 1),
    palette: fc.constantFrom(...PALETTES),
    offset: fc.nat(4),
  });

  await fc.assert(
    fc.asyncProperty(caseArbitrary, async ({ color, fill, opacity, palette, offset }) => {
      const layers = [
        createShapeLayer({ w: 300, h: 200, fill }, { ...CENTER, opacity }),
        createCaption({ color }),
      ];

      const {
        background,
        layers: [card, caption],
      } = await recolorLayers(layers, rotatePalette(palette.colors, offset));

      const backdrop = (await renderLayers([card], { background, width: 20 })).getColor(10, 10);
      expect(getContrastRatio(caption.props.color, backdrop)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }),
  );
});

test('text is readable on a decoration', async () => {
  const label = createStickerLayer({ stickerId: 'scrapbook/label-strip', w: 360, h: 120 }, CENTER);

  const { layers } = await recolorLayers([label, createCaption()]);

  expect(getContrastRatio(layers[0].props.color, layers[1].props.color)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test('text is readable on its own highlight', async () => {
  const { layers } = await recolorLayers([createCaption({ highlightColor: '#000000' })]);

  const { color, highlightColor } = layers[0].props;
  expect(getContrastRatio(color, highlightColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('hollow lettering stays hollow', async () => {
  const { layers } = await recolorLayers([
    createCaption({ color: '#FFFFFF', outlineColor: '#000000' }),
  ]);

  expect(layers[0].props).toMatchObject({
    color: defaultPalette[0],
    outlineColor: defaultPalette[1],
  });
});

test('text on a dark photo turns light, although the page is light', async () => {
  const { layers } = await recolorLayers([await createPhoto(['#101010']), createCaption()]);

  expect(layers[1].props).toMatchObject({ color: defaultPalette[0], highlightColor: null });
});

test('text across black and white gets a highlight', async () => {
  const { layers } = await recolorLayers([
    await createPhoto(['#000000', '#777777', '#FFFFFF']),
    createCaption({ size: 100 }),
  ]);

  expect(layers[1].props).toMatchObject({
    color: defaultPalette[1],
    highlightColor: defaultPalette[0],
  });
});

test('a palette is one undo step', async () => {
  app.store.dispatch(insertLayers([createCaption()]));
  const originalPage = getPage();
  await app.store.dispatch(applyPalette(originalPage, defaultPalette));

  app.store.dispatch(editUndone());

  expect(getPage()).toBe(originalPage);
});

test('an edit made while a palette is being applied is kept', async () => {
  const pendingResult = recolorLayers([createCaption()]);
  app.store.dispatch(insertLayers([createShapeLayer()]));

  await pendingResult;

  expect(getPage().layers).toMatchObject([{ kind: 'shape' }]);
});

test('the palette of a photo has its colors', async () => {
  app.store.dispatch(insertLayers([await createPhoto(['#FF0000', '#0000FF'])]));

  const [{ colors }] = await app.store.dispatch(listPhotoPalettes());

  expect(colors).toEqual(expect.arrayContaining(['#FF0000', '#0000FF']));
});
