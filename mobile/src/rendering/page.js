import { ClipOp } from '@shopify/react-native-skia';

import { getPageRect } from '../document/geometry';
import { drawBackground } from './background';
import { drawLayer } from './layers';
import { drawPageNumber } from './pageNumber';

/**
 * Draws the page in page pixels, with the fonts and photos that have loaded so far. Tests and
 * benchmarks compare the cached and offscreen paths with this plain one.
 */
export function drawPage(canvas, page, resources, { pageIndex } = {}) {
  canvas.save();
  canvas.clipRect(getPageRect(resources.project), ClipOp.Intersect, false);
  drawBackground(canvas, page, resources);
  for (const layer of page.layers) drawLayer(canvas, layer, resources);
  drawPageNumber(canvas, pageIndex, resources);
  canvas.restore();
}
