// A collage's photos are ordinary image layers. `page.collage` records the cell of each, and may
// name layers that have since been deleted.
import { getDistance } from '../utils/math';
import {
  getCellRects,
  isInReadingOrder,
  listCollageLayouts,
  MAX_COLLAGE_PHOTOS,
} from './collageLayouts';
import { getMaskChanges } from './frameFormatting';
import { convertToPageSpace, getShortSide } from './geometry';
import { applyChanges, findLayer, replaceLayers, updateLayers } from './layerOperations';
import { RECTANGULAR_MASKS } from './layerSchema';
import { createNewPhotos } from './newLayers';
import { getBorderBounds } from './photoBorders';

// Fractions of the page's short side.
const DEFAULT_GAP = 0.025;
export const MAX_GAP = 0.1;
export const MAX_CORNER_RADIUS = 0.15;

// A fraction of the cell's short side. An instant photo's border takes five times as much height.
const MAX_BORDER_WIDTH = 0.08;
// A fraction of the page's area.
const LARGE_LAYER_AREA = 0.3;

const isMovable = (layer) => layer?.kind === 'image' && layer.visible && !layer.locked;

/** Returns the collage's visible, unlocked photos, in the order of their cells. */
export function listCollageLayers(page) {
  return (page.collage?.layerIds ?? []).map((id) => findLayer(page, id)).filter(isMovable);
}

/** Returns the photos that a layout arranges: the collage's own first, and no other cut-outs. */
export function listArrangeableLayers(page) {
  const otherLayers = page.layers.filter((layer) => isMovable(layer) && !layer.props.bgRemoved);
  return [...new Set([...listCollageLayers(page), ...otherLayers])].slice(0, MAX_COLLAGE_PHOTOS);
}

/** Whether each arrangeable photo has a cell, and each cell a photo. */
export function isCollageComplete(page) {
  const layerCount = listCollageLayers(page).length;
  return (
    layerCount === page.collage?.layerIds.length &&
    layerCount === page.collage.cells.length &&
    layerCount === listArrangeableLayers(page).length
  );
}

/** Returns the page's `{ area, gap, cornerRadius }`, or those that a new collage starts with. */
export function getCollageStyle(page, pageSize) {
  const {
    area = null,
    gap = Math.round(DEFAULT_GAP * getShortSide(pageSize)),
    cornerRadius = 0,
  } = page.collage ?? {};
  return { area, gap, cornerRadius };
}

/** Returns the aspect ratio of the cropped photo, whatever its box. An empty frame is square. */
export function getPhotoAspectRatio({ props }) {
  const { currentPath, sourceWidth, sourceHeight, crop, rotation90 } = props;
  if (!currentPath) return 1;
  const aspectRatio = (sourceWidth * crop.w) / (sourceHeight * crop.h);
  return rotation90 % 2 === 0 ? aspectRatio : 1 / aspectRatio;
}

/** Returns the changes that make a photo and its border fill a box centered at `x`, `y`. */
function fitLayerToBox({ props }, { x, y, width, height, rotation }) {
  const borderWidth =
    props.border === 'none'
      ? props.borderWidth
      : Math.min(props.borderWidth, MAX_BORDER_WIDTH * Math.min(width, height));
  const margins = getBorderBounds({ w: 0, h: 0, border: props.border, borderWidth });
  const transform = { x, y, rotation, scale: 1 };
  return {
    ...transform,
    ...convertToPageSpace({ x: 0, y: -margins.y - margins.height / 2 }, transform),
    props: applyChanges(props, {
      w: width - margins.width,
      h: height - margins.height,
      borderWidth,
    }),
  };
}

function getLayerBox(layer) {
  const { y, width, height } = getBorderBounds(layer.props);
  return {
    ...convertToPageSpace({ x: 0, y: y + height / 2 }, layer),
    width: width * layer.scale,
    height: height * layer.scale,
    rotation: layer.rotation,
  };
}

function fitLayerToCell(layer, { x, y, width, height }, cornerRadius) {
  const box = { x: x + width / 2, y: y + height / 2, width, height, rotation: 0 };
  const changes = fitLayerToBox(layer, box);
  const { props } = changes;
  const cornerProps = cornerRadius > 0 ? { mask: 'rounded', cornerRadius } : { mask: 'none' };
  const maskProps = RECTANGULAR_MASKS.includes(props.mask)
    ? cornerProps
    : getMaskChanges(props, props.mask, props);
  return { ...changes, props: applyChanges(props, maskProps) };
}

function getPageArea(pageSize, gap) {
  const margin = Math.min(gap, MAX_GAP * getShortSide(pageSize));
  const { width, height } = pageSize;
  return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

function applyCollage(page, pageSize, collage) {
  const { layerIds, cells, area, gap, cornerRadius } = collage;
  const rects = getCellRects(cells, area ?? getPageArea(pageSize, gap), gap);
  return updateLayers({ ...page, collage }, layerIds, (layer) =>
    fitLayerToCell(layer, rects[layerIds.indexOf(layer.id)], cornerRadius),
  );
}

/**
 * Moves photos into the cells of a layout, and records it in `page.collage`.
 *
 * @param {object} [options] Also any of the fields of `getCollageStyle`.
 * @param {string[]} [options.layerIds] By default, those of `listArrangeableLayers`.
 * @param {number} [options.layoutIndex] 0 is the best layout. The index wraps around.
 * @param {boolean} [options.keepsOrder] Takes the best layout in reading order, if there is one.
 */
export function arrangeCollage(page, pageSize, options = {}) {
  const {
    layerIds = listArrangeableLayers(page).map((layer) => layer.id),
    layoutIndex = 0,
    keepsOrder = false,
    ...styleChanges
  } = options;
  if (layerIds.length === 0) return applyChanges(page, { collage: null });
  const style = { ...getCollageStyle(page, pageSize), ...styleChanges };
  const { width, height } = style.area ?? pageSize;
  const aspectRatios = layerIds.map((layerId) => getPhotoAspectRatio(findLayer(page, layerId)));
  const layouts = listCollageLayouts(aspectRatios, width / height);
  const index = keepsOrder
    ? Math.max(0, layouts.findIndex(isInReadingOrder))
    : layoutIndex % layouts.length;
  const collage = { ...style, layerIds, layoutIndex: index, cells: layouts[index] };
  return applyCollage(page, pageSize, collage);
}

function isLargeLayer({ scale, props: { w = 0, h = 0 } }, { width, height }) {
  return w * h * scale ** 2 >= LARGE_LAYER_AREA * width * height;
}

/**
 * Adds photos just above the page's other photos, so that they cover no text or decoration. The
 * first photos go above any layer that is large enough to hide them.
 *
 * @param {{ path: string, width: number, height: number }[]} photos
 */
export function addCollagePhotos(page, pageSize, photos) {
  const layers = [...page.layers];
  const photoLayers = listArrangeableLayers(page);
  const lowerIndex = layers.findLastIndex((layer) =>
    photoLayers.length > 0 ? photoLayers.includes(layer) : isLargeLayer(layer, pageSize),
  );
  layers.splice(lowerIndex + 1, 0, ...createNewPhotos(page, pageSize, photos));
  return arrangeCollage(replaceLayers(page, layers), pageSize);
}

/** Changes `gap` or `cornerRadius`. A complete collage keeps its layout. */
export function restyleCollage(page, pageSize, styleChanges) {
  return isCollageComplete(page)
    ? applyCollage(page, pageSize, { ...page.collage, ...styleChanges })
    : arrangeCollage(page, pageSize, styleChanges);
}

/** Whether the collage is complete and no photo has been moved out of its cell. */
export function isCollageIntact(page, pageSize) {
  if (!isCollageComplete(page)) return false;
  return restyleCollage(page, pageSize, {}).layers.every((arrangedLayer, index) => {
    const layer = page.layers[index];
    const { scale, rotation } = arrangedLayer;
    return (
      getDistance(layer, arrangedLayer) < 1 && layer.scale === scale && layer.rotation === rotation
    );
  });
}

/** Moves on to the next layout. */
export function shuffleCollage(page, pageSize) {
  const layoutIndex = isCollageComplete(page) ? page.collage.layoutIndex + 1 : 0;
  return arrangeCollage(page, pageSize, { layoutIndex });
}

/** Returns the other photos of the collage, or none if `layer` is not in it. */
export function listSwapTargets(page, layer) {
  const layers = listCollageLayers(page);
  return layers.includes(layer) ? layers.filter((otherLayer) => otherLayer !== layer) : [];
}

/** Each of two collage photos takes the other's cell, position, size and angle. */
export function swapCollagePhotos(page, firstId, secondId) {
  const otherIds = new Map([
    [firstId, secondId],
    [secondId, firstId],
  ]);
  const layerIds = page.collage.layerIds.map((layerId) => otherIds.get(layerId) ?? layerId);
  const collage = { ...page.collage, layerIds };
  return updateLayers({ ...page, collage }, [firstId, secondId], (layer) =>
    fitLayerToBox(layer, getLayerBox(findLayer(page, otherIds.get(layer.id)))),
  );
}

/** Lays the collage out again if any of its photos has been deleted. */
export function removeEmptyCells(page, pageSize) {
  if (!page.collage || page.collage.layerIds.every((id) => findLayer(page, id))) return page;
  const layerIds = listCollageLayers(page).map((layer) => layer.id);
  return arrangeCollage(page, pageSize, { layerIds });
}
