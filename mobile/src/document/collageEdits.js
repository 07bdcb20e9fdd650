// Layer edits that keep the photos of an intact collage in their cells.
import { arrangeCollage, isCollageIntact, listCollageLayers, restyleCollage } from './collage';
import { MAX_COLLAGE_PHOTOS } from './collageLayouts';
import {
  addLayers,
  findLayer,
  replaceLayers,
  updateLayer,
  updateLayerProps,
} from './layerOperations';

/** Adds `copies` of `layers`. Copies of collage photos get cells if there is room. Others go on top. */
export function addLayerCopies(page, pageSize, { layers, copies }) {
  const collageLayers = listCollageLayers(page);
  const canJoinCollage =
    layers.every((layer) => collageLayers.includes(layer)) &&
    collageLayers.length + copies.length <= MAX_COLLAGE_PHOTOS &&
    isCollageIntact(page, pageSize);
  if (!canJoinCollage) return addLayers(page, copies);

  const orderedLayers = [...page.layers];
  orderedLayers.splice(page.layers.indexOf(layers.at(-1)) + 1, 0, ...copies);
  const layerIds = [...collageLayers, ...copies].map((layer) => layer.id);
  return arrangeCollage(replaceLayers(page, orderedLayers), pageSize, { layerIds });
}

/** Changes a photo's mask or border. A collage photo is resized so that both fit in its cell. */
export function updateFrameProps(page, pageSize, layerId, changes) {
  const changedPage = updateLayerProps(page, layerId, changes);
  if (changedPage === page || !isCollageIntact(page, pageSize)) return changedPage;
  const { x, y, props } = findLayer(restyleCollage(changedPage, pageSize, {}), layerId);
  const { w, h, borderWidth } = props;
  const movedPage = updateLayer(changedPage, layerId, { x, y });
  return updateLayerProps(movedPage, layerId, { w, h, borderWidth });
}
