import { createStickerLayer, createTextLayer } from '../../test/support/builders';
import { getLayerName } from './layerNames';

test('a text layer is named after its text, on one line', () => {
  expect(getLayerName(createTextLayer({ text: ' Summer\nfair ' }))).toBe('Summer fair');
});

test('a sticker is named after its id', () => {
  expect(getLayerName(createStickerLayer({ stickerId: 'smileys/red-heart' }))).toBe('Red heart');
});

test('a name from the user takes precedence', () => {
  expect(getLayerName(createTextLayer({}, { name: 'Title' }))).toBe('Title');
});
