import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { getPageBounds } from '../../document/geometry';
import { getLayerPaintBounds } from '../../rendering';

export const ALPHA_CHANNEL = 3;

/** Returns the rectangle of whole page pixels that the layer can paint, or null if off the page. */
export function getLayerRegion(layer, resources) {
  const bounds = getPageBounds(getLayerPaintBounds(layer, resources), layer);
  const x = Math.max(0, Math.floor(bounds.x));
  const y = Math.max(0, Math.floor(bounds.y));
  const width = Math.min(resources.project.width, Math.ceil(bounds.x + bounds.width)) - x;
  const height = Math.min(resources.project.height, Math.ceil(bounds.y + bounds.height)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Returns `(point, channel) => 0–255` for a region of an SkImage. Outside it, that is undefined. */
export function createPixelReader(image, { x, y, width, height }) {
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return function readChannel(point, channel) {
    const column = Math.floor(point.x) - x;
    const row = Math.floor(point.y) - y;
    const isInside = column >= 0 && column < width && row >= 0 && row < height;
    return isInside ? pixels[4 * (row * width + column) + channel] : undefined;
  };
}
