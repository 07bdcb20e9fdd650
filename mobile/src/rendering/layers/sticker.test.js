import { createStickerLayer } from '../../../test/support/builders';
import { renderLayers } from '../../../test/support/rendering';

function renderSticker(stickerId) {
  const layer = createStickerLayer({ stickerId, w: 200, h: 200 }, { x: 200, y: 200 });
  return renderLayers([layer]);
}

test('a sticker is scaled to its box and centered', async () => {
  const pixels = await renderSticker('symbols/red-circle');
  const { left, right } = pixels.findColor(pixels.getColor(200, 200));
  expect(left).toBeGreaterThanOrEqual(100);
  expect(left).toBeLessThan(120);
  expect(right).toBe(400 - left);
});

test.each(['symbols/unknown', 'unknown', 'symbols/constructor'])(
  'the unknown sticker id %s draws nothing',
  async (stickerId) => {
    expect((await renderSticker(stickerId)).findColor('#FFFFFF').count).toBe(400 * 400);
  },
);
