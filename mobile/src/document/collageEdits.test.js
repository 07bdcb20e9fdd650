import { createCollagePage, hasOverlap, isRectInside } from '../../test/support/collage';
import { addLayerCopies, updateFrameProps } from './collageEdits';
import { getPageBounds } from './geometry';
import { copyLayer } from './layerOperations';
import { getBorderBounds } from './photoBorders';

const pageSize = { width: 1000, height: 1250 };
const page = createCollagePage([4 / 3, 3 / 4, 16 / 9, 1], pageSize);

const getRect = (layer) => getPageBounds(getBorderBounds(layer.props), layer);

function duplicateFirstLayer(anyPage) {
  const [layer] = anyPage.layers;
  return addLayerCopies(anyPage, pageSize, { layers: [layer], copies: [copyLayer(layer, 30)] });
}

test('the copy of a collage photo gets its own cell', () => {
  const rects = duplicateFirstLayer(page).layers.map(getRect);

  expect(rects).toHaveLength(5);
  expect(hasOverlap(rects)).toBe(false);
});

test('a copy leaves a full collage as it is', () => {
  const fullPage = createCollagePage(Array(9).fill(1), pageSize);

  expect(duplicateFirstLayer(fullPage).layers.slice(0, -1)).toEqual(fullPage.layers);
});

test.each(['plain', 'instant', 'stamp'])('a new %s border stays in its cell', (border) => {
  const [layer] = page.layers;

  const { layers } = updateFrameProps(page, pageSize, layer.id, { border });

  expect(layers[0].props.border).toBe(border);
  expect(isRectInside(getRect(layers[0]), getRect(layer))).toBe(true);
});
