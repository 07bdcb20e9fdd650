import * as fc from 'fast-check';

import { createShapeLayer } from '../../test/support/builders';
import { copyPage, getCover, insertPageIds, movePageId, removePageId } from './bookPages';
import { createPage, DEFAULT_COVER } from './factories';

const createPageIds = (count) => Array.from({ length: count }, (_, index) => `page-${index}`);

test('copyPage gives the page and its layers new ids', () => {
  const page = createPage({ layers: [createShapeLayer()] });

  const copy = copyPage(page);

  expect(copy.id).not.toBe(page.id);
  expect(copy.layers[0].id).not.toBe(page.layers[0].id);
  expect(copy.layers[0]).toMatchObject({ pageId: copy.id, props: page.layers[0].props });
});

test('copyPage points a collage at the copied layers', () => {
  const layer = createShapeLayer();
  const collage = { layerIds: [layer.id], layoutIndex: 0, gap: 0, cornerRadius: 0 };

  const copy = copyPage(createPage({ layers: [layer], collage }));

  expect(copy.collage.layerIds).toEqual([copy.layers[0].id]);
});

test('insertPageIds never inserts before the cover', () => {
  expect(insertPageIds(['cover', 'a'], ['b'], 0)).toEqual(['cover', 'b', 'a']);
});

test('insertPageIds accepts the 200th page', () => {
  expect(insertPageIds(createPageIds(199), ['new'], 199)).toHaveLength(200);
});

test('insertPageIds rejects the 201st page', () => {
  expect(() => insertPageIds(createPageIds(200), ['new'], 200)).toThrow('201 exceeds 200');
});

test('removePageId keeps the cover', () => {
  expect(removePageId(['cover', 'a'], 'cover')).toEqual(['cover', 'a']);
});

test('movePageId puts the page at toIndex', () => {
  expect(movePageId(['cover', 'a', 'b', 'c'], 1, 3)).toEqual(['cover', 'b', 'c', 'a']);
});

test('any move in a full book keeps every page, with the cover first', () => {
  const pageIds = createPageIds(200);
  fc.assert(
    fc.property(fc.nat(199), fc.integer({ min: -5, max: 205 }), (fromIndex, toIndex) => {
      const movedIds = movePageId(pageIds, fromIndex, toIndex);

      expect(movedIds[0]).toBe(pageIds[0]);
      expect([...movedIds].sort()).toEqual([...pageIds].sort());
    }),
  );
});

test('getCover gives the defaults for a page with no cover fields', () => {
  expect(getCover(createPage())).toEqual(DEFAULT_COVER);
});
