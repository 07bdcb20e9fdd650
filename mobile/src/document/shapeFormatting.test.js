import { createShapeLayer } from '../../test/support/builders';
import { getFillChanges, getShapeChanges, getStrokeChanges } from './shapeFormatting';

const PAGE_SIZE = { width: 1000, height: 1000 };
const { props } = createShapeLayer({ w: 300, h: 200, fill: '#FF0000' });

test('a rectangle that becomes an ellipse keeps its size', () => {
  expect(getShapeChanges(props, 'ellipse', PAGE_SIZE)).toEqual({ shape: 'ellipse' });
});

test('a rectangle that becomes a line gets thin', () => {
  expect(getShapeChanges(props, 'line', PAGE_SIZE)).toEqual({ shape: 'line', h: 6 });
});

test('choosing a stroke color gives the stroke a width', () => {
  expect(getStrokeChanges(props, '#0000FF', PAGE_SIZE).strokeWidth).toBe(10);
});

test('removing the fill of a shape with no stroke leaves an outline in that color', () => {
  const changes = getFillChanges(props, null, PAGE_SIZE);

  expect(changes).toEqual({ fill: null, stroke: '#FF0000', strokeWidth: 10 });
});
