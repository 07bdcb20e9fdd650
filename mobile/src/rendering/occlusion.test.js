import * as fc from 'fast-check';

import { createImageLayer, createShapeLayer, createTestProject } from '../../test/support/builders';
import {
  createPhotoBytes,
  createTestRenderer,
  readPixels,
  renderLayers,
} from '../../test/support/rendering';
import { drawPage, listScreenRequests, renderImage } from '.';
import { drawUnoccluded } from './occlusion';
import { drawRect } from './skiaObjects';

const project = createTestProject({ width: 100, height: 100 });
const photos = {
  'assets/photo.jpg': createPhotoBytes({ colors: [['#FF0000', '#0000FF']], format: 'jpeg' }),
  'assets/cutout.png': createPhotoBytes({ colors: [['#00FF00', '#00000000']] }),
};

test('the pixels under an opaque layer are skipped', () => {
  const upperLayer = createImageLayer({ w: 50, h: 50 }, { x: 50, y: 50 });
  const image = renderImage(project, (canvas) =>
    drawUnoccluded(canvas, [upperLayer], 1, () =>
      drawRect(canvas, { x: 0, y: 0, width: 100, height: 100 }, { color: '#FF0000' }),
    ),
  );
  expect(readPixels(image).findColor('#FF0000').count).toBe(100 * 100 - 46 * 46);
});

test('skipping covered pixels does not change how overlapping layers look', async () => {
  const fields = fc.record({
    x: fc.integer({ min: 20, max: 80 }),
    y: fc.integer({ min: 20, max: 80 }),
    scale: fc.constantFrom(0.05, 0.5, 0.8),
    rotation: fc.integer({ min: 0, max: 359 }),
    opacity: fc.constantFrom(1, 1, 0.5),
  });
  const layerFactories = fc.constantFrom(
    ...[
      {},
      { shadow: true },
      { path: 'assets/cutout.png' },
      { mask: 'circle' },
      { maskStrokes: [{ tool: 'erase', size: 0.5, points: [0.5, 0.5] }] },
    ].map((props) => (layerFields) => createImageLayer(props, layerFields)),
    ...[{}, { fill: null }, { fill: '#00000040' }, { stroke: '#00000040', strokeWidth: 30 }].map(
      (props) => (layerFields) => createShapeLayer(props, layerFields),
    ),
  );
  const layerLists = fc.array(
    fc.tuple(layerFactories, fields).map(([createLayer, layerFields]) => createLayer(layerFields)),
    { minLength: 2, maxLength: 5 },
  );
  const background = { type: 'photo', color: '#FFFFFF', path: 'assets/photo.jpg' };
  const { abs } = Math;

  await fc.assert(
    fc.asyncProperty(layerLists, async (layers) => {
      const renderer = createTestRenderer({ photos });
      const page = { layers, background };
      await renderer.photos.leasePhotos(project.id, listScreenRequests(page, project, 1)).loading;
      const expected = readPixels(
        renderImage(project, (canvas) => drawPage(canvas, page, renderer.getResources(project))),
      );

      const { data } = await renderLayers(layers, { renderer, project, background });

      expect(data.filter((value, index) => abs(value - expected.data[index]) > 8)).toHaveLength(0);
    }),
  );
});
