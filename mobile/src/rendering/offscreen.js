import { expandRect, getContainScale } from '../document/geometry';
import { isEmptyFrame } from '../document/photoFrames';
import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { drawBackground } from './background';
import { createSurface, encodeImage } from './images';
import { drawLayer, getLayerBounds, getLayerOverflow } from './layers';
import { drawUnoccluded } from './occlusion';
import { encodeOpaquePng } from './opaquePng';
import { listPageNumberLayers } from './pageNumber';
import { listBackgroundRequests, listLayerRequests } from './photo/photoRequests';
import { runWithDisposal } from './skiaObjects';
import { loadFonts } from './text/fontRegistry';

// The longest time that drawing holds the JavaScript thread, unless one layer takes longer.
const TIME_SLICE_MS = 50;
const THUMBNAIL_FILL_FRACTION = 0.92;
// A layer's overflow is an upper bound; this much of it holds what is clearly visible.
const THUMBNAIL_OVERFLOW_FRACTION = 0.25;

/** The photos of `requests` are leased only while `draw` runs. */
async function drawStep(canvas, { requests, draw }, resources, isExport) {
  const { photos, project } = resources;
  const lease = photos.leasePhotos(project.id, requests, { isCacheable: !isExport });
  try {
    const [error] = await lease.loading;
    if (error && isExport) throw error;
    draw(canvas, { ...resources, getPhoto: lease.getPhoto });
  } finally {
    await lease.release();
  }
}

/** Returns an SkImage of `size` with `steps` drawn in order, in the units of `contentSize`. */
async function renderSteps(steps, resources, { size, contentSize, isExport, signal }) {
  const surface = createSurface(size);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(size.width / contentSize.width, size.height / contentSize.height);
    let sliceStartTime = performance.now();
    for (const step of steps) {
      if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartTime = performance.now();
      }
      throwIfCancelled(signal);
      await drawStep(canvas, step, resources, isExport);
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function createLayerStep(layer, output) {
  return {
    requests: listLayerRequests(layer, output),
    draw: (canvas, resources) => drawLayer(canvas, layer, resources),
  };
}

/** Draws a layer at 1× once its screen-size photo has loaded. Its fonts must be loaded. */
export function drawLoadedLayer(canvas, layer, resources) {
  return drawStep(canvas, createLayerStep(layer, { pixelScale: 1 }), resources, false);
}

function createBackgroundStep(page, project, output) {
  return {
    requests: listBackgroundRequests(page, project, output),
    draw: (canvas, resources) => drawBackground(canvas, page, resources),
  };
}

/** Only a step with photos costs more to draw than to clip. */
function addOcclusion(step, upperLayers, { pixelScale }) {
  if (step.requests.length === 0) return step;
  return {
    ...step,
    draw: (canvas, resources) =>
      drawUnoccluded(canvas, upperLayers, pixelScale, () => step.draw(canvas, resources)),
  };
}

/**
 * Returns an SkImage of the page, after its fonts and photos have loaded. The caller disposes it.
 *
 * @param {object} options
 * @param {number} options.width In pixels.
 * @param {number} [options.height] By default it follows the page's proportions.
 * @param {number} [options.pageIndex] For the page number.
 * @param {boolean} [options.isExport] Uses full-size photos, and throws if one is unreadable.
 * @param {boolean} [options.isTransparent] Leaves the background out.
 * @param {boolean} [options.showsEmptyFrames] By default true, except in an export.
 * @param {AbortSignal} [options.signal]
 */
export async function renderPageImage(page, resources, options) {
  const { project } = resources;
  const { pageIndex, isExport, isTransparent, showsEmptyFrames = !isExport, signal } = options;
  const { width, height = (width * project.height) / project.width } = options;
  const size = { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
  const output = { pixelScale: width / project.width, isExport };

  const layers = [
    ...page.layers.filter((layer) => layer.visible && (showsEmptyFrames || !isEmptyFrame(layer))),
    ...listPageNumberLayers(project, pageIndex),
  ];
  const steps = layers.map((layer, index) =>
    addOcclusion(createLayerStep(layer, output), layers.slice(index + 1), output),
  );
  if (!isTransparent) {
    steps.unshift(addOcclusion(createBackgroundStep(page, project, output), layers, output));
  }
  await loadFonts(layers, resources);
  return renderSteps(steps, resources, { size, contentSize: project, isExport, signal });
}

/** Returns the page as PNG or JPEG bytes. See `renderPageImage` and `encodeImage` for `options`. */
export async function encodePage(page, resources, options) {
  const image = await renderPageImage(page, resources, options);
  const isOpaquePng = options.format === 'png' && !options.isTransparent;
  return runWithDisposal((track) =>
    isOpaquePng ? encodeOpaquePng(track(image)) : encodeImage(track(image), options),
  );
}

/** Returns a square SkImage, `side` pixels wide, of the layer's upright and opaque content. */
export async function renderLayerImage(layer, resources, { side, signal }) {
  await loadFonts([layer], resources);
  const size = { width: side, height: side };
  const margin = THUMBNAIL_OVERFLOW_FRACTION * getLayerOverflow(layer);
  const { x, y, width, height } = expandRect(getLayerBounds(layer, resources), margin);
  const scale =
    THUMBNAIL_FILL_FRACTION * getContainScale({ width: width || 1, height: height || 1 }, size);
  const fittedLayer = {
    ...layer,
    x: side / 2 - (x + width / 2) * scale,
    y: side / 2 - (y + height / 2) * scale,
    scale,
    rotation: 0,
    opacity: 1,
    visible: true,
  };
  const steps = [createLayerStep(fittedLayer, { pixelScale: 1 })];
  return renderSteps(steps, resources, { size, contentSize: size, signal });
}
