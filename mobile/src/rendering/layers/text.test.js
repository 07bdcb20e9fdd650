import * as fc from 'fast-check';

import { createTestProject, createTextLayer } from '../../../test/support/builders';
import { createTestRenderer, readTestFont, renderLayers } from '../../../test/support/rendering';
import { getLayerBounds, isPointOnLayer, listMissingFonts, loadFonts } from '..';
import { splitIntoClusters } from '../text/clusters';

const RED = '#FF0000';
const BLUE = '#0000FF';
const CENTER = { x: 200, y: 200 };

const renderer = createTestRenderer();
const resources = renderer.getResources(createTestProject());

const createRedText = (props) => createTextLayer({ size: 60, color: RED, ...props }, CENTER);
const renderText = (props) => renderLayers([createRedText(props)], { renderer });
const findInk = async (props) => (await renderText(props)).findColor(RED);
const haveEqualPixels = (first, second) => Buffer.compare(first.data, second.data) === 0;

async function measureText(props) {
  const layer = createRedText(props);
  await loadFonts([layer], resources);
  return getLayerBounds(layer, resources);
}

describe('layout', () => {
  test('a line is size × lineHeight high', async () => {
    expect((await measureText({ text: 'A\nB', size: 50, lineHeight: 2 })).height).toBe(200);
  });

  test('text wraps at boxWidth', async () => {
    const bounds = await measureText({ text: 'Hello Hello', boxWidth: 200, lineHeight: 1 });
    expect(bounds).toEqual({ x: -100, y: -60, width: 200, height: 120 });
  });

  test('text without a boxWidth wraps before the page edges', async () => {
    const bounds = await measureText({ text: 'i '.repeat(100), size: 20 });
    expect(bounds.width).toBeGreaterThan(350);
    expect(bounds.width).toBeLessThan(370);
  });

  test('CRLF is one line break', async () => {
    expect(await findInk({ text: 'A\r\nB' })).toEqual(await findInk({ text: 'A\nB' }));
  });

  test.each([
    ['left', ({ left }) => left],
    ['center', ({ left, right }) => (left + right) / 2],
    ['right', ({ right }) => right],
  ])('letter spacing widens %s-aligned text from its anchor', async (align, getAnchor) => {
    const props = { text: 'HHH', align, boxWidth: 360 };
    const plain = await findInk(props);
    const spaced = await findInk({ ...props, letterSpacing: 40 });
    expect(spaced.right - spaced.left).toBe(plain.right - plain.left + 80);
    expect(getAnchor(spaced)).toBe(getAnchor(plain));
  });

  test('any text, spacing and curve give finite bounds', async () => {
    const propsArbitrary = fc.record({
      text: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\u200B', '\nA\n', '\uD83C')),
      curve: fc.oneof(fc.constant(0), fc.double({ min: -1, max: 1, noNaN: true })),
      letterSpacing: fc.integer({ min: -400, max: 400 }),
      boxWidth: fc.constantFrom(null, 0, 300),
      highlightColor: fc.constant(BLUE),
    });
    await fc.assert(
      fc.asyncProperty(propsArbitrary, async (props) => {
        expect(Object.values(await measureText(props)).every(Number.isFinite)).toBe(true);
      }),
    );
  });
});

describe('effects', () => {
  test('the outline extends outlineWidth beyond the glyphs', async () => {
    const pixels = await renderText({ text: 'H', outlineColor: BLUE, outlineWidth: 10 });
    expect(pixels.findColor(RED).left - pixels.findColor(BLUE).left).toBe(10);
  });

  test.each(['left', 'center', 'right'])(
    'the highlight pads %s-aligned text evenly',
    async (align) => {
      const props = { text: 'HH', align, boxWidth: 300, letterSpacing: 30, highlightColor: BLUE };
      const pixels = await renderText(props);
      const [ink, band] = [pixels.findColor(RED), pixels.findColor(BLUE)];
      expect(ink.left - band.left).toBeGreaterThan(15);
      expect(Math.abs(ink.left - band.left - (band.right - ink.right))).toBeLessThanOrEqual(1);
    },
  );

  test('the shadow darkens the page below the glyphs', async () => {
    const pixels = await renderText({ text: 'I', size: 200, shadow: true });
    const { right, bottom } = pixels.findColor(RED);
    expect(pixels.getChannels(right - 2, bottom + 3)[0]).toBeLessThan(220);
  });

  test('translucent script text is the opaque text at half strength, unclipped', async () => {
    const props = { text: 'fjgy', fontFamily: 'Great Vibes', size: 400, color: RED };
    const effects = { outlineColor: BLUE, outlineWidth: 12, shadow: true };
    const renderAtOpacity = (opacity) =>
      renderLayers([createTextLayer({ ...props, ...effects }, { x: 500, y: 450, opacity })], {
        renderer,
        project: { width: 1000, height: 1000 },
        width: 500,
      });
    const [opaque, translucent] = [await renderAtOpacity(1), await renderAtOpacity(0.5)];
    const { abs } = Math;

    const differences = opaque.data.filter(
      (value, index) => abs((value + 255) / 2 - translucent.data[index]) > 3,
    );

    expect(differences).toHaveLength(0);
  });

  test('swashes are drawn beyond the line box', async () => {
    const props = { text: 'fjgy', fontFamily: 'Great Vibes', size: 160, shadow: true };
    const tight = await findInk({ ...props, lineHeight: 0.5 });
    const loose = await findInk({ ...props, lineHeight: 2.5, boxWidth: 400 });
    expect(tight.count).toBe(loose.count);
  });
});

describe('curve', () => {
  test.each([
    [0.4, 'top', 3],
    [-0.4, 'bottom', -4],
  ])('curve=%d puts the middle letter at the %s', async (curve, edge, inset) => {
    const pixels = await renderText({ text: 'HHHIHHH', curve });
    expect(pixels.getColor(200, pixels.findColor(RED)[edge] + inset)).toBe(RED);
  });

  test('curve=1 closes a circle around the center', async () => {
    const ink = await findInk({ text: 'O'.repeat(16), curve: 1 });
    expect(Math.abs(ink.right - ink.left - (ink.bottom - ink.top))).toBeLessThan(6);
    expect(Math.abs((ink.top + ink.bottom) / 2 - 200)).toBeLessThan(3);
  });

  test('an emoji on a curve is drawn in its own colors', async () => {
    const { data } = await renderText({ text: 'Party 🎉', curve: 0.3, color: '#000000' });
    const coloredPixels = data.filter(
      (red, index) => index % 4 === 0 && red > data[index + 2] + 99,
    );
    expect(coloredPixels.length).toBeGreaterThan(300);
  });

  test.each(['🎉', '👩‍👩‍👧', '👍🏽', '🇯🇵', '1️⃣', 'e\u0301', 'น้ำ', 'مرحبا', 'नमस्ते'])(
    '%s stays one cluster',
    (cluster) => {
      const clusters = splitIntoClusters(`a${cluster} b`);
      expect(clusters.map(({ text }) => text)).toEqual(['a', cluster, 'b']);
    },
  );
});

describe('scripts', () => {
  test.each([
    ['👩‍👩‍👧', '👨‍👨‍👦'],
    ['₪', 'ש'],
    ['日', '語'],
    ['م', 'ح'],
    ['न', 'म'],
    ['ส', 'ด'],
  ])('%s and %s are distinct glyphs, not empty boxes, in a Latin-only font', async (...texts) => {
    const images = await Promise.all(
      texts.map((text) => renderText({ text, fontFamily: 'Bebas Neue' })),
    );
    expect(haveEqualPixels(...images)).toBe(false);
  });

  test.each(['مرحبا', 'สวัสดี', 'नमस्ते'])('letter spacing leaves %s intact', async (text) => {
    const props = { text, outlineColor: BLUE };
    expect(await findInk({ ...props, letterSpacing: 12 })).toEqual(await findInk(props));
  });

  test('wrapped text that starts in Arabic has its first word at the top right', async () => {
    const props = { boxWidth: 290, align: 'right', letterSpacing: 4, outlineColor: BLUE };
    const mixed = await renderText({ ...props, text: 'مرحبا 123 abc' });
    const wordOnly = await renderText({ ...props, text: 'مرحبا\nabc' });
    const firstLineRows = Array.from({ length: 80 }, (_, index) => 120 + index);
    const listInkColumns = (pixels) =>
      Array.from({ length: 110 }, (_, index) => 235 + index).filter((x) =>
        firstLineRows.some((y) => pixels.getColor(x, y) === RED),
      );
    expect(listInkColumns(wordOnly).length).toBeGreaterThan(20);
    expect(listInkColumns(mixed)).toEqual(listInkColumns(wordOnly));
  });
});

describe('fonts', () => {
  test('a missing font is drawn in the default font', async () => {
    expect(await findInk({ fontFamily: 'No Such Font' })).toEqual(await findInk({}));
  });

  test('a missing font is reported', async () => {
    const layers = [createRedText({ fontFamily: 'No Such Font' }), createRedText()];
    await loadFonts(layers, resources);
    expect(listMissingFonts(layers, resources)).toEqual(['No Such Font']);
  });

  test('a file that is not a font is reported as missing', async () => {
    const { fonts } = createTestRenderer({ readFont: async () => new Uint8Array(100) });
    await loadFonts([createRedText()], { fonts });
    expect(listMissingFonts([createRedText()], { fonts })).toEqual(['Montserrat']);
  });

  test('a failed font is not requested again at once', async () => {
    const readFont = jest.fn().mockRejectedValue(new Error('Offline'));
    const { fonts } = createTestRenderer({ readFont });
    await loadFonts([createRedText()], { fonts });
    await loadFonts([createRedText()], { fonts });
    expect(readFont).toHaveBeenCalledTimes(1);
  });

  test('a wide font that arrives late widens the hit area', async () => {
    let resolveDownload;
    const download = new Promise((resolve) => (resolveDownload = resolve));
    const lateResources = createTestRenderer({
      readFont: (family) => (family === 'Wide' ? download : readTestFont(family)),
    }).getResources(createTestProject());
    const layer = createRedText({ text: 'iiiiiiii', fontFamily: 'Wide' });
    const loading = loadFonts([layer], lateResources);
    await loadFonts([createRedText()], lateResources);
    expect(isPointOnLayer({ x: 300, y: 200 }, layer, lateResources)).toBe(false);

    resolveDownload(readTestFont('Special Elite'));
    await loading;

    expect(isPointOnLayer({ x: 300, y: 200 }, layer, lateResources)).toBe(true);
  });
});
