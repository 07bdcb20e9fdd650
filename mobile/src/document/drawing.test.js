import * as fc from 'fast-check';

import { createDrawingLayer } from '../../test/support/builders';
import { addStroke } from './drawing';
import { createPage } from './factories';
import { convertToPageSpace } from './geometry';

const stroke = { tool: 'brush', color: '#FF0000', size: 10, opacity: 1, points: [10, 20, 50, 60] };
const eraserStroke = { ...stroke, tool: 'eraser' };
const countStrokes = (page) => page.layers.map((layer) => layer.props.strokes.length);

test('a brush stroke starts a selected layer that is centered on it', () => {
  const { page, selectedLayerIds } = addStroke(createPage(), [], stroke);

  expect(page.layers).toMatchObject([
    { id: selectedLayerIds[0], x: 30, y: 40, props: { strokes: [{ points: [-20, -20, 20, 20] }] } },
  ]);
});

test('a stroke does not change a locked drawing', () => {
  const layer = createDrawingLayer({}, { locked: true });

  const { page } = addStroke(createPage({ layers: [layer] }), [layer.id], stroke);

  expect(countStrokes(page)).toEqual([0, 1]);
});

test('the eraser works on the topmost drawing when none is selected', () => {
  const layers = [createDrawingLayer(), createDrawingLayer()];

  const { page } = addStroke(createPage({ layers }), [], eraserStroke);

  expect(countStrokes(page)).toEqual([0, 1]);
});

test('the eraser leaves a page without drawings unchanged', () => {
  const page = createPage();

  expect(addStroke(page, [], eraserStroke).page).toBe(page);
});

test('a stroke keeps its page position and width under any layer transform', () => {
  const transforms = fc.record({
    x: fc.integer({ min: -4000, max: 4000 }),
    y: fc.integer({ min: -4000, max: 4000 }),
    scale: fc.double({ min: 0.05, max: 20, noNaN: true }),
    rotation: fc.integer({ min: -360, max: 360 }),
  });
  fc.assert(
    fc.property(transforms, (transform) => {
      const layer = createDrawingLayer({}, transform);

      const { page } = addStroke(createPage({ layers: [layer] }), [layer.id], stroke);

      const [{ points, size }] = page.layers[0].props.strokes;
      const { x, y } = convertToPageSpace({ x: points[0], y: points[1] }, layer);
      expect(Math.hypot(x - 10, y - 20)).toBeLessThan(0.15);
      expect(size * layer.scale).toBeCloseTo(10);
    }),
  );
});
