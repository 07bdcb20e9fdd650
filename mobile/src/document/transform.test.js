import * as fc from 'fast-check';

import { createShapeLayer, createTextLayer } from '../../test/support/builders';
import { createPage } from './factories';
import { createCenteredRect } from './geometry';
import { alignLayers, normalizeAngle, nudgeLayers, transformAroundCenter } from './transform';
import { listResizableSides, resizeLayerSide } from './transformSides';

const BOTH_IDS = ['first', 'second'];
const pageSize = { width: 1000, height: 800 };
const getBounds = ({ props }) => createCenteredRect(props.w, props.h);

const createTwoLayerPage = (firstFields) =>
  createPage({
    layers: [
      createShapeLayer({}, { id: 'first', x: 100, y: 200, ...firstFields }),
      createShapeLayer({}, { id: 'second', x: 300, y: 200 }),
    ],
  });

test.each([
  [0, 0],
  [180, 180],
  [-180, 180],
  [270, -90],
  [-675, 45],
])('normalizeAngle(%d) is %d', (degrees, expected) => {
  expect(normalizeAngle(degrees)).toBe(expected);
});

test.each([
  ['left', { x: 50 }],
  ['center', { x: 500 }],
  ['right', { x: 950 }],
  ['top', { y: 50 }],
  ['middle', { y: 400 }],
  ['bottom', { y: 750 }],
])('alignLayers aligns a layer to the page: %s', (alignment, expected) => {
  const page = alignLayers(createTwoLayerPage(), ['first'], alignment, { getBounds, pageSize });

  expect(page.layers[0]).toMatchObject({ x: 100, y: 200, ...expected });
});

test('alignLayers keeps the spacing of a group that it aligns to the page', () => {
  const page = alignLayers(createTwoLayerPage(), BOTH_IDS, 'center', { getBounds, pageSize });

  expect(page.layers).toMatchObject([{ x: 400 }, { x: 600 }]);
});

test('alignLayers aligns layers to each other by their scaled edges', () => {
  const page = alignLayers(createTwoLayerPage({ scale: 2 }), BOTH_IDS, 'right', { getBounds });

  expect(page.layers).toMatchObject([{ x: 250 }, { x: 300 }]);
});

test('nudgeLayers leaves a locked layer in position', () => {
  const page = nudgeLayers(createTwoLayerPage({ locked: true }), BOTH_IDS, { x: 5, y: 0 });

  expect(page.layers).toMatchObject([{ x: 100 }, { x: 305 }]);
});

test('transformAroundCenter scales and rotates layers around their common center', () => {
  const change = { scale: 2, rotation: 90 };

  const page = transformAroundCenter(createTwoLayerPage(), BOTH_IDS, change, getBounds);

  expect(page.layers).toMatchObject([
    { x: 200, y: 0, ...change },
    { x: 200, y: 400, ...change },
  ]);
});

test('transformAroundCenter stops the whole group when one layer reaches the scale limit', () => {
  const original = createTwoLayerPage({ scale: 10 });

  const page = transformAroundCenter(original, BOTH_IDS, { scale: 5 }, getBounds);

  expect(page.layers).toMatchObject([{ scale: 20 }, { scale: 2 }]);
});

test('transformAroundCenter keeps the distance between layers proportional to their scale', () => {
  const changes = fc.record({
    scale: fc.double({ min: 0.001, max: 100, noNaN: true }),
    rotation: fc.integer({ min: -720, max: 720 }),
  });
  fc.assert(
    fc.property(changes, (change) => {
      const page = transformAroundCenter(createTwoLayerPage(), BOTH_IDS, change, getBounds);

      const [first, second] = page.layers;
      expect(Math.hypot(second.x - first.x, second.y - first.y)).toBeCloseTo(200 * first.scale);
    }),
  );
});

test('resizeLayerSide keeps the opposite side of a scaled and rotated shape in position', () => {
  const original = createTwoLayerPage({ scale: 2, rotation: 90 });
  const drag = { side: { x: 1, y: 0 }, offset: { x: 7, y: 80 } };

  const page = resizeLayerSide(original, 'first', drag, getBounds);

  expect(page.layers[0]).toMatchObject({ x: 100, y: 240, props: { w: 140, h: 100 } });
});

test('resizeLayerSide stops before the opposite side', () => {
  const drag = { side: { x: 0, y: -1 }, offset: { x: 0, y: 500 } };

  const page = resizeLayerSide(createTwoLayerPage(), 'first', drag, getBounds);

  expect(page.layers[0]).toMatchObject({ y: 248, props: { h: 4 } });
});

test('curved text has no resizable side', () => {
  expect(listResizableSides(createTextLayer({ curve: 0.5 }))).toEqual([]);
});
