import { createShapeLayer } from '../../test/support/builders';
import { createPage } from './factories';
import {
  bringLayersForward,
  bringLayersToFront,
  sendLayersBackward,
  sendLayersToBack,
} from './layerOrder';

const page = createPage({ layers: [...'abcde'].map((id) => createShapeLayer({}, { id })) });

const getOrder = ({ layers }) => layers.map((layer) => layer.id).join('');

test('bringLayersForward moves each layer up one step', () => {
  expect(getOrder(bringLayersForward(page, ['a', 'c']))).toBe('badce');
});

test('sendLayersBackward moves adjacent layers as a block', () => {
  expect(getOrder(sendLayersBackward(page, ['c', 'd']))).toBe('acdbe');
});

test('bringLayersForward returns the same page for layers at the front', () => {
  expect(bringLayersForward(page, ['d', 'e'])).toBe(page);
});

test('bringLayersToFront keeps the order within the selection', () => {
  expect(getOrder(bringLayersToFront(page, ['c', 'a']))).toBe('bdeac');
});

test('sendLayersToBack keeps the order within the selection', () => {
  expect(getOrder(sendLayersToBack(page, ['e', 'c']))).toBe('ceabd');
});
