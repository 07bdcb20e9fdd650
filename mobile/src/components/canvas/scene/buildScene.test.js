import {
  createImageLayer,
  createShapeLayer,
  createTestProject,
} from '../../../../test/support/builders';
import { createTestRenderer, readPixels } from '../../../../test/support/rendering';
import { createPage } from '../../../document/factories';
import { updateLayer } from '../../../document/layerOperations';
import { buildScene } from './buildScene';
import { createRegion } from './regions';
import { createSceneCache } from './sceneCache';
import { findSwapTarget } from './selection';

const project = createTestProject();
const page = createPage({
  layers: ['bottom', 'middle', 'top'].map((id) => createShapeLayer({}, { id })),
});

const getImage = (part) => part.rasters[0].image;

/** Returns a function that builds consecutive scenes with one cache. */
function createSceneBuilder(selectedLayerIds) {
  const context = {
    project,
    pageIndex: 0,
    selectedLayerIds,
    mode: 'select',
    resources: createTestRenderer().getResources(project),
    regions: [createRegion({ x: 0, y: 0, width: 400, height: 400 }, 1)],
    cache: createSceneCache(),
  };
  return (currentPage, changes) => ({
    ...buildScene({ ...context, page: currentPage, ...changes }),
    unusedObjects: context.cache.takeUnusedObjects(),
  });
}

test('an edit of the selected layer replaces its picture and no raster', () => {
  const buildNextScene = createSceneBuilder(['middle']);
  const { parts } = buildNextScene(page);

  const { unusedObjects } = buildNextScene(updateLayer(page, 'middle', { opacity: 0.5 }));

  expect(unusedObjects).toHaveLength(1);
  expect(unusedObjects[0]).toBe(parts[1].picture);
});

test('an edit of another layer replaces the raster that holds it', () => {
  const buildNextScene = createSceneBuilder(['middle']);
  const { parts } = buildNextScene(page);

  const { unusedObjects } = buildNextScene(updateLayer(page, 'top', { visible: false }));

  expect(unusedObjects).toHaveLength(1);
  expect(unusedObjects[0]).toBe(getImage(parts[2]));
});

test('a new background color redraws no layer', () => {
  const buildNextScene = createSceneBuilder([]);
  const first = buildNextScene(page);

  const second = buildNextScene({ ...page, background: { type: 'solid', color: '#000000' } });

  expect(getImage(second.parts[1])).toBe(getImage(first.parts[1]));
});

test.each([
  ['higher', 'first', 'third'],
  ['lower', 'third', 'first'],
])('selecting a %s layer gives the same rasters as a new scene', (label, previousId, nextId) => {
  const layers = ['first', 'second', 'third', 'fourth'].map((id, index) =>
    createShapeLayer(
      { fill: index % 2 ? '#FF0000' : '#0000FF' },
      { id, x: 100 + 10 * index, y: 100, opacity: 0.5 },
    ),
  );
  const layeredPage = createPage({ layers });
  const readRasters = ({ parts }) =>
    [parts[0], parts[2]].flatMap((part) => [...readPixels(getImage(part)).data]);
  const expected = readRasters(createSceneBuilder([nextId])(layeredPage));
  const buildNextScene = createSceneBuilder([previousId]);
  buildNextScene(layeredPage);

  const values = readRasters(buildNextScene(layeredPage, { selectedLayerIds: [nextId] }));

  const { abs } = Math;
  expect(values.filter((value, index) => abs(value - expected[index]) > 2)).toHaveLength(0);
});

test.each([
  ['another photo of its collage', 200, 'second'],
  ['a photo outside its collage', 320, undefined],
])('the swap target of a photo dragged onto %s', (description, x, expectedLayerId) => {
  const layers = ['first', 'second', 'third'].map((id, index) =>
    createImageLayer({}, { id, x: 80 + 120 * index, y: 100 }),
  );
  const collage = { layerIds: ['first', 'second'], layoutIndex: 0, gap: 0, cornerRadius: 0 };
  const { selection } = createSceneBuilder(['first'])(createPage({ layers, collage }));

  const target = findSwapTarget(selection, { kind: 'move', point: { x, y: 100 } });

  expect(target?.layerId).toBe(expectedLayerId);
});
