import * as fc from 'fast-check';

import {
  createImageLayer,
  createShapeLayer,
  createStickerLayer,
  createTestProject,
} from '../../test/support/builders';
import { PALETTES } from '../constants/palettes';
import { getContrastRatio, MIN_TEXT_CONTRAST } from './colors';
import { createPage } from './factories';
import { recolorPage } from './palettes';
import { createPhotoPalette } from './photoPalette';

const [{ colors: palette }] = PALETTES;

const recolorFields = (fields) => recolorPage(createPage(fields), createTestProject(), palette);

function recolorFills(fills) {
  const { layers } = recolorFields({ layers: fills.map((fill) => createShapeLayer({ fill })) });
  return layers.map(({ props }) => props.fill);
}

describe('recolorPage', () => {
  test('gives layers of one color one palette color', () => {
    expect(recolorFills(['#000000', '#000'])).toEqual([palette[1], palette[1]]);
  });

  test('keeps layers of different colors distinct', () => {
    expect(new Set(recolorFills(['#000000', '#111133', '#330000', '#FF0000'])).size).toBe(4);
  });

  test('gives a layer in the background color the new background color', () => {
    expect(recolorFills(['#FFFFFF'])).toEqual([palette[0]]);
  });

  test('keeps transparency', () => {
    expect(recolorFills(['#00000080', null])).toEqual([`${palette[1]}80`, null]);
  });

  test('keeps the paper', () => {
    const background = { type: 'paper', paperId: 'grid', color: '#FFFFFF' };

    expect(recolorFields({ background }).background).toEqual({ ...background, color: palette[0] });
  });

  test('recolors a decoration that has its default color', () => {
    const layers = [createStickerLayer({ stickerId: 'scrapbook/ribbon' })];

    expect(palette).toContain(recolorFields({ layers }).layers[0].props.color);
  });

  test.each([
    ['a QR code', createShapeLayer({ shape: 'qr-code', fill: '#000000' })],
    ['a white photo border', createImageLayer({ border: 'instant' })],
    ['a leaf', createStickerLayer({ stickerId: 'scrapbook/fern' })],
  ])('leaves %s as it is', (name, layer) => {
    expect(recolorFields({ layers: [layer] }).layers[0].props).toBe(layer.props);
  });
});

describe('createPhotoPalette', () => {
  test('prefers a vivid color to a more common gray', () => {
    const pixels = Array(10).fill({ r: 128, g: 128, b: 128 }).fill({ r: 255, g: 0, b: 0 }, 8);

    expect(createPhotoPalette(pixels)[2]).toBe('#FF0000');
  });

  test('always has a color that is readable on its background', () => {
    const pixelArbitrary = fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) });

    fc.assert(
      fc.property(fc.array(pixelArbitrary, { minLength: 1 }), (pixels) => {
        const [background, ink] = createPhotoPalette(pixels);
        expect(getContrastRatio(background, ink)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }),
    );
  });
});
