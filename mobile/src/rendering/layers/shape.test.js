import decodeQrCode from 'jsqr';

import { createShapeLayer } from '../../../test/support/builders';
import { renderLayers } from '../../../test/support/rendering';
import { MAX_QR_TEXT_LENGTH } from '../../constants/limits';
import { SHAPES } from '../../document/layerSchema';

const RED = '#FF0000';
const BLUE = '#0000FF';

function renderShape(props, fields) {
  const shapeProps = { w: 200, h: 100, fill: RED, stroke: BLUE, ...props };
  return renderLayers([createShapeLayer(shapeProps, { x: 200, y: 200, ...fields })]);
}

test.each([
  ['rectangle', 1],
  ['rounded-rectangle', 0.98],
  ['ellipse', 0.78],
  ['triangle', 0.5],
  ['star', 0.38],
  ['line', 0.89],
  ['arrow', 0.42],
])('the %s covers %d of its box', async (shape, expectedFraction) => {
  const { count } = (await renderShape({ shape })).findColor(RED);
  expect(Math.abs(count / 20_000 - expectedFraction)).toBeLessThan(0.015);
});

test.each(SHAPES)('the stroke of the %s reaches the edges of its box', async (shape) => {
  const { left, top, right, bottom } = (await renderShape({ shape, strokeWidth: 12 })).findColor(
    BLUE,
  );
  for (const inset of [left - 100, top - 150, 300 - right, 250 - bottom]) {
    expect([0, 1]).toContain(inset);
  }
});

test('a shape without a fill is hollow', async () => {
  expect((await renderShape({ fill: null, strokeWidth: 4 })).getColor(200, 200)).toBe('#FFFFFF');
});

test('a line of zero height is drawn by its stroke', async () => {
  const area = (await renderShape({ shape: 'line', h: 0, strokeWidth: 10 })).findColor(BLUE);
  expect(area).toMatchObject({ top: 195, bottom: 205 });
});

test('scale and rotation apply around the center', async () => {
  const area = (await renderShape({}, { scale: 1.5, rotation: 90 })).findColor(RED);
  expect(area).toMatchObject({ left: 125, top: 50, right: 275, bottom: 350 });
});

test('the fill of a translucent layer does not show through its stroke', async () => {
  const pixels = await renderShape({ strokeWidth: 20 }, { opacity: 0.5 });
  expect(pixels.getColor(115, 200)).toMatch(/^#(7F7F|8080)FF$/);
});

test.each([
  ['a link', 'https://example.com/v/abc123'],
  ['non-Latin text', 'Café 日本語 🎉'],
  ['the longest text', '語'.repeat(MAX_QR_TEXT_LENGTH)],
])('a QR code of %s decodes to it', async (label, qrText) => {
  const props = { shape: 'qr-code', qrText, w: 400, h: 400, fill: '#000000' };
  const layer = createShapeLayer(props, { x: 200, y: 200 });
  const { data, width, height } = await renderLayers([layer], { width: 612 });
  expect(decodeQrCode(data, width, height).data).toBe(qrText);
});
