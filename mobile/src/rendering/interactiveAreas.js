import { convertToPageSpace, getCorners } from '../document/geometry';
import { isEmptyFrame } from '../document/photoFrames';
import { getLayerBounds } from './layers';

const isShown = (layer) => layer.visible && layer.opacity > 0 && !isEmptyFrame(layer);

/**
 * Returns the areas of the layers that have a link or a note, bottom layer first. `bounds` is in
 * layer space, and `corners` in page pixels. The page's fonts must be loaded.
 *
 * @returns {{ layer: object, bounds: object, corners: { x: number, y: number }[] }[]}
 */
export function listInteractiveAreas(page, resources) {
  return page.layers
    .filter((layer) => (layer.link || layer.note) && isShown(layer))
    .map((layer) => {
      const bounds = getLayerBounds(layer, resources);
      const corners = getCorners(bounds).map((corner) => convertToPageSpace(corner, layer));
      return { layer, bounds, corners };
    })
    .filter(({ bounds }) => bounds.width > 0 && bounds.height > 0);
}
