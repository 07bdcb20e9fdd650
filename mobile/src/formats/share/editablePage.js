import { createLayer } from '../../document/factories';
import { removeDanglingLink } from '../../document/layerCopies';
import { replaceLayers } from '../../document/layerOperations';
import { drawLayer, renderImage, renderPageImage } from '../../rendering';
import { throwIfCancelled } from '../../utils/errors';
import { yieldToEventLoop } from '../../utils/scheduling';
import { measureOffPageFraction } from './offPageContent';
import { getLayerRegion } from './pixelReader';
import { renderTrimmedPhoto } from './trimmedPhoto';

function getSourceProps({ path, width, height }) {
  return { originalPath: path, currentPath: path, sourceWidth: width, sourceHeight: height };
}

async function trimPhotoLayer(layer, { resources, storeImage, signal }) {
  const props = { ...layer.props, originalPath: null, bgRemoved: false, maskStrokes: [] };
  if (!props.currentPath) return { ...layer, props: { ...props, description: '' } };
  await yieldToEventLoop();
  throwIfCancelled(signal);
  const { image, format, crop } = await renderTrimmedPhoto(layer, resources);
  const asset = await storeImage(image, format);
  return { ...layer, props: { ...props, ...getSourceProps(asset), crop } };
}

async function rasterizeLayer(layer, { resources, storeImage }) {
  const { x, y, width, height } = getLayerRegion(layer, resources);
  const image = renderImage({ width, height }, (canvas) => {
    canvas.translate(-x, -y);
    drawLayer(canvas, { ...layer, opacity: 1 }, resources);
  });
  const props = { ...getSourceProps(await storeImage(image, 'png')), w: width, h: height };
  const { id, opacity, locked, link, note } = layer;
  const center = { x: x + width / 2, y: y + height / 2 };
  return createLayer('image', props, { id, opacity, locked, link, note, ...center });
}

function trimLayer(layer, context) {
  if (layer.kind === 'image') return trimPhotoLayer(layer, context);
  const offPageFraction = measureOffPageFraction(layer, context.resources);
  // Only an edge or a shadow can reach the page.
  if (offPageFraction === 1) return rasterizeLayer({ ...layer, link: null, note: '' }, context);
  // Erased ink is still in the strokes, under the eraser's own stroke.
  const hasErasedInk = layer.props.strokes?.some((stroke) => stroke.tool === 'eraser');
  return hasErasedInk || offPageFraction > 0 ? rasterizeLayer(layer, context) : layer;
}

async function trimBackground({ background }, { resources, storeImage, signal }) {
  if (background?.type !== 'photo') return background;
  const options = { width: resources.project.width, isExport: true, signal };
  const image = await renderPageImage({ background, layers: [] }, resources, options);
  const { path } = await storeImage(image, 'jpeg');
  return { ...background, path };
}

/**
 * Resolves to a page that renders the same and keeps its layers, but not their names, the hidden
 * or off-page ones, or any pixel that a layer does not draw. Every image is encoded anew, so none
 * has metadata. The page's fonts must be loaded.
 *
 * @param {object} context `resources`, `pageIds`, `signal`, and `storeImage(image, format)`, which
 *   disposes an SkImage and resolves to its asset's `{ path, width, height }`.
 */
export async function createEditablePage(page, context) {
  const { resources, pageIds } = context;
  const drawnLayers = page.layers.filter(
    (layer) => layer.visible && layer.opacity > 0 && getLayerRegion(layer, resources),
  );
  const layers = [];
  for (const layer of drawnLayers) {
    layers.push(await trimLayer({ ...removeDanglingLink(layer, pageIds), name: '' }, context));
  }
  const background = await trimBackground(page, context);
  return replaceLayers({ ...page, background }, layers);
}
