import { createDrawingLayer, createShapeLayer } from '../../../test/support/builders';
import { findLayerAtPoint, isPointOnLayer } from '.';

const CENTER = { x: 200, y: 200 };

const shape = createShapeLayer({ w: 400, h: 400 }, CENTER);
const drawing = createDrawingLayer(
  {
    strokes: [
      { tool: 'brush', size: 10, points: [-100, -100, 100, 100] },
      { tool: 'eraser', size: 40, points: [0, 0] },
    ],
  },
  CENTER,
);

test.each([
  ['ink selects the drawing', { x: 150, y: 150 }, drawing],
  ['the empty part of a drawing passes through', { x: 280, y: 120 }, shape],
  ['erased ink passes through', CENTER, shape],
])('a tap on %s', (label, point, expectedLayer) => {
  expect(findLayerAtPoint(point, [shape, drawing])).toBe(expectedLayer);
});

test.each([{ locked: true }, { visible: false }])('a layer with %j is skipped', (fields) => {
  const topLayer = createShapeLayer({}, { ...CENTER, ...fields });
  expect(findLayerAtPoint(CENTER, [shape, topLayer])).toBe(shape);
});

test('the hit area turns with the layer', () => {
  const layer = createShapeLayer({ w: 200, h: 20 }, { ...CENTER, rotation: 90 });
  expect(isPointOnLayer({ x: 200, y: 290 }, layer)).toBe(true);
  expect(isPointOnLayer({ x: 290, y: 200 }, layer)).toBe(false);
});

test('the tolerance is in page pixels at any layer scale', () => {
  const layer = createShapeLayer({ w: 10, h: 10 }, { ...CENTER, scale: 10 });
  expect(isPointOnLayer({ x: 257, y: 200 }, layer, {}, 8)).toBe(true);
  expect(isPointOnLayer({ x: 259, y: 200 }, layer, {}, 8)).toBe(false);
});
