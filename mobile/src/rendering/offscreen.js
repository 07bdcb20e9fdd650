import { getContainScale } from '../document/geometry';
import { throwIfCancelled } from '../utils/errors';
import { drawBackground } from './background';
import { createSurface, encodeImage } from './images';
import { drawLayer, getLayerBounds } from './layers';
import { listPageNumberLayers } from './pageNumber';
import { listBackgroundRequests, listLayerRequests } from './photo/photoRequests';
import { runWithDisposal } from './skiaObjects';
import { loadFonts } from './text/fontRegistry';

// The rest of a layer's thumbnail is left for its highlight, outline and shadow.
const LAYER_FILL_FRACTION = 0.86;

const isEmptyFrame = ({ kind, props }) => kind === 'image' && !props.currentPath;

/**
 * Draws `steps` in order and returns the image. Each step is `{ requests, draw }`; its photos are
 * in memory only while it is drawn.
 */
async function renderSteps(steps, resources, { size, contentSize, isExport, signal }) {
  const surface = createSurface(size);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(size.width / contentSize.width, size.height / contentSize.height);
    for (const { requests, draw } of steps) {
      throwIfCancelled(signal);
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
  const steps = layers.map((layer) => createLayerStep(layer, output));
  if (!isTransparent) {
    steps.unshift({
      requests: listBackgroundRequests(page, project, output),
      draw: (canvas, stepResources) => drawBackground(canvas, page, stepResources),
    });
  }
  await loadFonts(layers, resources);
  return renderSteps(steps, resources, { size, contentSize: project, isExport, signal });
}

/** Returns the page as PNG or JPEG bytes. See `renderPageImage` and `encodeImage` for `options`. */
export async function encodePage(page, resources, options) {
  const image = await renderPageImage(page, resources, options);
  return runWithDisposal((track) => encodeImage(track(image), options));
}

/** Returns a square SkImage, `side` pixels wide, of the layer's upright and opaque content. */
export async function renderLayerImage(layer, resources, { side, signal }) {
  await loadFonts([layer], resources);
  const size = { width: side, height: side };
  const { x, y, width, height } = getLayerBounds(layer, resources);
  const scale =
    LAYER_FILL_FRACTION * getContainScale({ width: width || 1, height: height || 1 }, size);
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
