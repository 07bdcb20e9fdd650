import { FilterMode, ImageFormat, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { UserFacingError } from '../utils/errors';
import { drawImageInSrgb, needsSrgbConversion } from './colorProfile';
import { runWithDisposal } from './skiaObjects';

const IMAGE_FORMATS = { png: ImageFormat.PNG, jpeg: ImageFormat.JPEG };

function createAllocationError({ width, height }) {
  return new UserFacingError(`Could not allocate an image of width=${width}, height=${height}`, {
    title: 'Not enough memory',
    description: 'Close other apps or choose a smaller size, then try again.',
    code: 'out_of_memory',
  });
}

/** Returns a CPU surface. A GPU surface has a size limit and belongs to one thread. */
export function createSurface(size) {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw createAllocationError(size);
  return surface;
}

/** Returns an SkImage of what `draw(canvas)` draws. The caller disposes it. */
export function renderImage(size, draw) {
  return runWithDisposal((track) => {
    const surface = track(createSurface(size));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

/** Returns an SkImage that holds the pixels in sRGB, or null when `bytes` is not an image. */
export function decodeImage(bytes) {
  return runWithDisposal((track) => {
    const lazyImage = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
    // A lazy image is decoded again whenever Skia's own cache drops it, and fails silently.
    const image = lazyImage && track(lazyImage).makeNonTextureImage();
    if (!image || !needsSrgbConversion(bytes)) return image;

    track(image);
    const size = { width: image.width(), height: image.height() };
    return renderImage(size, (canvas) => drawImageInSrgb(canvas, image));
  });
}

/** Returns a copy of `image` whose long side is `longSide` pixels. */
export function resizeImage(image, longSide) {
  const scale = longSide / Math.max(image.width(), image.height());
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  return renderImage({ width, height }, (canvas) => {
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, null);
  });
}

/** @param {{ format: 'png' | 'jpeg', quality?: number }} options `quality` is 1–100. */
export function encodeImage(image, { format, quality = 90 }) {
  const bytes = image.encodeToBytes(IMAGE_FORMATS[format], quality);
  if (!bytes) throw createAllocationError({ width: image.width(), height: image.height() });
  return bytes;
}

function encodeToBytes(image, imageFormat) {
  'worklet';
  return image.encodeToBytes(imageFormat);
}

/** A 12-megapixel PNG takes seconds, during which the JavaScript thread would ignore every tap. */
export async function encodePngInBackground(image, backgroundThread) {
  const bytes = await backgroundThread.runWorklet(encodeToBytes, image, IMAGE_FORMATS.png);
  if (!bytes) throw createAllocationError({ width: image.width(), height: image.height() });
  return bytes;
}

export function encodeDataUri(image, { format, quality = 90 }) {
  const base64 = image.encodeToBase64(IMAGE_FORMATS[format], quality);
  if (!base64) throw createAllocationError({ width: image.width(), height: image.height() });
  return `data:image/${format};base64,${base64}`;
}

/** @param {number[]} matrix Row-major 3×3, from image pixels to the canvas's coordinates. */
export function createImageShader(image, matrix) {
  // The native call keeps a dangling pointer to a matrix given as an array.
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Nearest,
    Skia.Matrix(matrix),
  );
}
