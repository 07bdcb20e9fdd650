// The server sees a small copy of the photo, and its answer is applied to the full-size original.
import { ClipOp, Skia } from '@shopify/react-native-skia';

import { createLayer } from '../../document/factories';
import { throwIfCancelled, waitUnlessCancelled } from '../../utils/errors';
import { yieldToEventLoop } from '../../utils/scheduling';
import { createSurface, encodeImage, encodePngInBackground, renderImage } from '../images';
import { runWithDisposal } from '../skiaObjects';
import { applyEdges } from './cutoutEdges';
import { drawPhotoPixels } from './photoPixels';
import { listLayerRequests, PROXY_SIDES } from './photoRequests';

const UPLOAD_QUALITY = 85;
// JPEG has no transparency. Gray stands apart from both light and dark subjects.
const UPLOAD_BACKDROP_COLOR = '#808080';
// Cancel can be tapped between bands.
const BAND_HEIGHT = 256;

const createProxyRequest = (path) => ({ path, side: PROXY_SIDES.at(-1) });

/** Runs `task(getPhoto)` while the photos of `lease` are decoded. */
async function runWithLease(lease, task) {
  try {
    const [error] = await lease.loading;
    if (error) throw error;
    return await task(lease.getPhoto);
  } finally {
    await lease.release();
  }
}

/** Decodes a photo into the cache, so that no placeholder shows when a layer starts to use it. */
export function preloadPhoto(path, { photos, project }) {
  return photos.leasePhotos(project.id, [createProxyRequest(path)]).release();
}

/** Resolves to a screen-size JPEG of the whole photo. */
export function encodeCutoutUpload(path, { photos, project }) {
  return runWithLease(photos.leasePhotos(project.id, [createProxyRequest(path)]), (getPhoto) => {
    const photo = getPhoto(path);
    const image = renderImage({ width: photo.width(), height: photo.height() }, (canvas) => {
      canvas.clear(Skia.Color(UPLOAD_BACKDROP_COLOR));
      canvas.drawImage(photo, 0, 0);
    });
    return runWithDisposal((track) =>
      encodeImage(track(image), { format: 'jpeg', quality: UPLOAD_QUALITY }),
    );
  });
}

/** Returns a layer that draws the source pixel for pixel, with only its erase and restore strokes. */
function createSourceLayer({ originalPath, currentPath, sourceWidth, sourceHeight, maskStrokes }) {
  const sizes = { sourceWidth, sourceHeight, w: sourceWidth, h: sourceHeight };
  return createLayer('image', { originalPath, currentPath, maskStrokes, ...sizes });
}

function drawSource(canvas, props, getPhoto) {
  const photo = getPhoto(props.currentPath);
  canvas.save();
  if (props.maskStrokes.length > 0) {
    canvas.translate(props.w / 2, props.h / 2);
    drawPhotoPixels(canvas, props, getPhoto);
  } else {
    // At a scale of 1 this copies rows, where a shader would sample every pixel.
    canvas.scale(props.w / photo.width(), props.h / photo.height());
    canvas.drawImage(photo, 0, 0);
  }
  canvas.restore();
}

/** Resolves to an SkImage of what `draw(canvas, band)` draws. The caller disposes it. */
async function renderInBands(size, draw, signal) {
  const surface = createSurface(size);
  try {
    const canvas = surface.getCanvas();
    for (let y = 0; y < size.height; y += BAND_HEIGHT) {
      const band = { x: 0, y, width: size.width, height: Math.min(BAND_HEIGHT, size.height - y) };
      canvas.save();
      canvas.clipRect(band, ClipOp.Intersect, false);
      draw(canvas, band);
      canvas.restore();
      await yieldToEventLoop();
      throwIfCancelled(signal);
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/**
 * Resolves to a full-size PNG of the subject of an image layer's `props`.
 *
 * @param {object} edges An SkImage of the server's answer to `encodeCutoutUpload`.
 */
export async function encodeCutout(
  props,
  edges,
  { photos, project },
  { backgroundThread, signal },
) {
  const sourceLayer = createSourceLayer(props);
  const size = { width: props.sourceWidth, height: props.sourceHeight };
  const requests = listLayerRequests(sourceLayer, { pixelScale: 1, isExport: true });
  const lease = photos.leasePhotos(project.id, requests, { isCacheable: false });

  function drawBand(canvas, band) {
    drawSource(canvas, sourceLayer.props, lease.getPhoto);
    applyEdges(canvas, edges, { size, band });
  }

  const image = await runWithLease(lease, () => renderInBands(size, drawBand, signal));
  const encoding = encodePngInBackground(image, backgroundThread).finally(() => image.dispose());
  return waitUnlessCancelled(encoding, signal);
}
