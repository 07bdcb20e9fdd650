import { createShapeLayer } from '../../test/support/builders';
import { createPage } from './factories';
import {
  addLayers,
  moveLayer,
  removeLayers,
  updateLayer,
  updateLayerProps,
} from './layerOperations';

const createPageWithLayers = (layerIds) =>
  createPage({ layers: layerIds.map((id) => createShapeLayer({}, { id })) });

const listOrder = (page) => page.layers.map(({ id, z }) => `${id}${z}`);

test('moveLayer renumbers z from 0', () => {
  expect(listOrder(moveLayer(createPageWithLayers(['a', 'b', 'c']), 'c', 0))).toEqual([
    'c0',
    'a1',
    'b2',
  ]);
});

test('moveLayer below index 0 leaves the bottom layer unchanged', () => {
  const page = createPageWithLayers(['a', 'b']);

  expect(moveLayer(page, 'a', -1)).toBe(page);
});

test('removeLayers keeps z contiguous', () => {
  expect(listOrder(removeLayers(createPageWithLayers(['a', 'b', 'c']), ['b']))).toEqual([
    'a0',
    'c1',
  ]);
});

test('addLayers refuses the 101st layer', () => {
  const page = createPage({ layers: Array.from({ length: 100 }, () => createShapeLayer()) });

  expect(() => addLayers(page, [createShapeLayer()])).toThrow('Layer count 101 exceeds 100');
});

test('updateLayer keeps the identity of props', () => {
  const page = createPageWithLayers(['a']);

  expect(updateLayer(page, 'a', { x: 5 }).layers[0].props).toBe(page.layers[0].props);
});

test('updateLayerProps with the current values returns the same page', () => {
  const page = createPageWithLayers(['a']);

  expect(updateLayerProps(page, 'a', { w: 100 })).toBe(page);
});
