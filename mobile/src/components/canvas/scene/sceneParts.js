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
import { recordPicture } from '../../../rendering/skiaObjects';
import { createRegion } from './regions';

const MAX_DRAWING_RASTER_SIDE = 2048;

function renderRegion(region, draw, baseImage) {
  return renderImage(region, (canvas) => {
    if (baseImage) canvas.drawImage(baseImage, 0, 0);
    canvas.translate(-region.x, -region.y);
    canvas.scale(region.scale, region.scale);
    draw(canvas);
  });
}

function drawLayers(canvas, layers, resources) {
  for (const layer of layers) drawLayer(canvas, layer, resources);
}

function createRasterPart(contentKey, draw, { cache, regions, resources }) {
  const rasters = regions.map((region) => {
    const key = [resources, ...Object.values(region), ...contentKey];
    return { region, image: cache.getObject(key, () => renderRegion(region, draw)) };
  });
  return { rasters };
}

function createBottomPart(layers, context) {
  const { page, project, resources } = context;
  function draw(canvas) {
    drawBackground(canvas, page, resources);
    drawLayers(canvas, layers, resources);
  }
  return createRasterPart(
    ['bottom', project.background, page.background, ...layers],
    draw,
    context,
  );
}

function createTopParts(layers, context) {
  const { pageIndex, project, resources } = context;
  if (layers.length === 0 && !project.showPageNumbers) return [];
  function draw(canvas) {
    drawLayers(canvas, layers, resources);
    drawPageNumber(canvas, pageIndex, resources);
  }
  return [createRasterPart(['top', project.showPageNumbers, pageIndex, ...layers], draw, context)];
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
  const rasters = regions.map((region) => {
    const key = [...Object.values(region), x, y, scale, rotation, ...props.strokes];
    const previousImage = cache.findObject(key.slice(0, -1));
    function draw(canvas) {
      if (previousImage) {
        applyTransform(canvas, layer);
        drawStroke(canvas, props.strokes.at(-1));
      } else {
        drawLayer(canvas, { ...layer, opacity: 1 }, resources);
      }
    }
    return { region, image: cache.getObject(key, () => renderRegion(region, draw, previousImage)) };
  });
  return { rasters, opacity };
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
