// A part is a run of layers, ready to draw on the UI thread. It has either `rasters`, a list of
// `{ image, region }`, or a `picture`. `isSelected` parts follow a transform gesture, and the
// `isStrokeTarget` part takes the live stroke.
import { getPageBounds } from '../../../document/geometry';
import {
  applyTransform,
  drawBackground,
  drawLayer,
  drawPageNumber,
  drawStroke,
  getLayerPaintBounds,
  renderImage,
} from '../../../rendering';
import { drawUnoccluded } from '../../../rendering/occlusion';
import { recordPicture } from '../../../rendering/skiaObjects';
import { createRegion } from './regions';

const MAX_DRAWING_RASTER_SIDE = 2048;

function renderRegion(region, draw, { lowerImage, upperImage }) {
  return renderImage(region, (canvas) => {
    if (lowerImage) canvas.drawImage(lowerImage, 0, 0);
    canvas.save();
    canvas.translate(-region.x, -region.y);
    canvas.scale(region.scale, region.scale);
    draw(canvas);
    canvas.restore();
    if (upperImage) canvas.drawImage(upperImage, 0, 0);
  });
}

function drawLayers(canvas, layers, resources, pixelScale) {
  const visibleLayers = layers.filter((layer) => layer.visible);
  for (const [index, layer] of visibleLayers.entries()) {
    const draw = () => drawLayer(canvas, layer, resources);
    if (layer.kind !== 'image') draw();
    else drawUnoccluded(canvas, visibleLayers.slice(index + 1), pixelScale, draw);
  }
}

/**
 * `renderRaster(region, partial)` gets the cached raster that lacks only the last items of `contentKey`,
 * if there is one, and then draws those items alone.
 */
function createRasters(regions, contentKey, renderRaster, cache) {
  return regions.map((region) => {
    const key = [...Object.values(region), ...contentKey];
    const image = cache.getObject(key, () => renderRaster(region, cache.findPartialObject(key)));
    return { region, image };
  });
}

function createBottomPart(layers, { cache, page, project, regions, resources }) {
  function renderRaster(region, partial) {
    const newLayers = partial ? layers.slice(-partial.missingCount) : layers;
    function draw(canvas) {
      if (!partial) drawBackground(canvas, page, resources);
      drawLayers(canvas, newLayers, resources, region.scale);
    }
    return renderRegion(region, draw, { lowerImage: partial?.object });
  }
  const key = ['bottom', resources, project.background, page.background, ...layers];
  return { rasters: createRasters(regions, key, renderRaster, cache) };
}

function createTopParts(layers, { cache, pageIndex, project, regions, resources }) {
  if (layers.length === 0 && !project.showPageNumbers) return [];
  function renderRaster(region, partial) {
    const newLayers = partial ? layers.slice(0, partial.missingCount) : layers;
    function draw(canvas) {
      drawLayers(canvas, newLayers, resources, region.scale);
      if (!partial) drawPageNumber(canvas, pageIndex, resources);
    }
    return renderRegion(region, draw, { upperImage: partial?.object });
  }
  // This part grows downward, so its key lists the topmost layer first.
  const key = ['top', resources, project.showPageNumbers, pageIndex, ...[...layers].reverse()];
  return [{ rasters: createRasters(regions, key, renderRaster, cache) }];
}

/** A picture stays sharp while it is scaled, and keeps what lies outside the page. */
function createPicturePart(layer, { cache, resources }) {
  function record() {
    const bounds = getPageBounds(getLayerPaintBounds(layer, resources), layer);
    return recordPicture(bounds, (canvas) => drawLayer(canvas, layer, resources));
  }
  return { picture: cache.getObject([resources, layer], record) };
}

/** A new stroke is drawn onto the previous raster, so its cost is independent of the stroke count. */
function createDrawingPart(layer, regions, { cache, resources }) {
  const { x, y, scale, rotation, opacity, props } = layer;
  function renderRaster(region, partial) {
    function draw(canvas) {
      if (partial) {
        applyTransform(canvas, layer);
        for (const stroke of props.strokes.slice(-partial.missingCount)) drawStroke(canvas, stroke);
      } else {
        drawLayer(canvas, { ...layer, opacity: 1 }, resources);
      }
    }
    return renderRegion(region, draw, { lowerImage: partial?.object });
  }
  const key = ['drawing', x, y, scale, rotation, ...props.strokes];
  return { rasters: createRasters(regions, key, renderRaster, cache), opacity };
}

function createSelectedPart(layer, context) {
  if (layer.kind !== 'drawing') return { ...createPicturePart(layer, context), isSelected: true };

  // A picture would replay every stroke in every frame.
  const bounds = getPageBounds(getLayerPaintBounds(layer, context.resources), layer);
  const maxScale = MAX_DRAWING_RASTER_SIDE / Math.max(bounds.width, bounds.height);
  const region = createRegion(bounds, Math.min(context.regions.at(-1).scale, maxScale));
  return { ...createDrawingPart(layer, [region], context), isSelected: true };
}

/**
 * Splits the page around `selectedLayers`. With none, the background is a part of its own, so that
 * a change of its color redraws no layer.
 *
 * @param {{ page, pageIndex, project, resources, regions, cache }} context
 */
export function createSelectionParts(selectedLayers, context) {
  const { layers } = context.page;
  const startIndex = Math.max(0, layers.indexOf(selectedLayers[0]));
  const endIndex = layers.indexOf(selectedLayers.at(-1)) + 1;
  const middleParts = layers
    .slice(startIndex, endIndex)
    .map((layer) =>
      selectedLayers.includes(layer)
        ? createSelectedPart(layer, context)
        : createPicturePart(layer, context),
    );
  return [
    createBottomPart(layers.slice(0, startIndex), context),
    ...middleParts,
    ...createTopParts(layers.slice(endIndex), context),
  ];
}

/** Splits the page around `drawingLayer`. Without one, the stroke goes on top. */
export function createDrawingParts(drawingLayer, context) {
  if (!drawingLayer) {
    return [...createSelectionParts([], context), { rasters: [], isStrokeTarget: true }];
  }
  const { layers } = context.page;
  const index = layers.indexOf(drawingLayer);
  return [
    createBottomPart(layers.slice(0, index), context),
    { ...createDrawingPart(drawingLayer, context.regions, context), isStrokeTarget: true },
    ...createTopParts(layers.slice(index + 1), context),
  ];
}
