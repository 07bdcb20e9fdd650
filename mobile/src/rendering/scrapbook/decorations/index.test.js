import { createStickerLayer } from '../../../../test/support/builders';
import { renderLayers } from '../../../../test/support/rendering';
import { DECORATIONS } from '../../../constants/decorations';
import { fitImageSize } from '../../../utils/imageSize';

const PAGE_SIDE = 140;
const BOX = { width: 100, height: 100 };

function renderDecoration(props) {
  const layer = createStickerLayer(props, { x: PAGE_SIDE / 2, y: PAGE_SIDE / 2 });
  return renderLayers([layer], {
    project: { width: PAGE_SIDE, height: PAGE_SIDE },
    isTransparent: true,
  });
}

/** Returns the visible pixels, with `x` and `y` as distances from the center. */
function listPaintedPixels({ data }) {
  return Array.from({ length: PAGE_SIDE ** 2 }, (_, index) => index)
    .filter((index) => data[4 * index + 3] > 4)
    .map((index) => ({
      x: Math.abs((index % PAGE_SIDE) + 0.5 - PAGE_SIDE / 2),
      y: Math.abs(Math.floor(index / PAGE_SIDE) + 0.5 - PAGE_SIDE / 2),
      isMagenta: Math.min(data[4 * index], data[4 * index + 2]) > data[4 * index + 1] + 60,
    }));
}

describe.each(Object.keys(DECORATIONS))('%s', (stickerId) => {
  const { width: w, height: h } = fitImageSize(DECORATIONS[stickerId], BOX);
  let pixels;

  beforeAll(async () => {
    pixels = listPaintedPixels(await renderDecoration({ stickerId, w, h, color: '#D020D0' }));
  });

  test('takes the color of its layer', () => {
    expect(pixels.filter(({ isMagenta }) => isMagenta).length / pixels.length).toBeGreaterThan(0.2);
  });

  test('paints at most 10% outside its box', () => {
    expect(pixels.filter(({ x, y }) => x > w / 2 + 10 || y > h / 2 + 10)).toEqual([]);
  });
});

test('a longer tape has more dots, not wider ones', async () => {
  async function countDots(w) {
    const pixels = await renderDecoration({
      stickerId: 'scrapbook/dotted-tape',
      w,
      h: 16,
      color: '#000000',
    });
    const row = Array.from({ length: PAGE_SIDE }, (_, x) => pixels.getChannels(x, 67));
    return row.filter(([red, , , alpha], x) => alpha > 200 && red > 110 && row[x - 1][0] <= 110)
      .length;
  }

  expect((await countDots(128)) / (await countDots(64))).toBeCloseTo(2, 0);
});

test('a decoration without width draws nothing', async () => {
  const pixels = await renderDecoration({ stickerId: 'scrapbook/torn-note', w: 0 });

  expect(listPaintedPixels(pixels)).toEqual([]);
});
