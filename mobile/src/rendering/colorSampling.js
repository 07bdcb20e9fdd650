// Reads colors from small renders. The sizes keep the per-pixel loops short for Hermes.
import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { normalizeColor } from '../document/colors';
import { mergeLayerProps } from '../document/layerOperations';
import { createSurface, renderImage } from './images';
import { drawLayer } from './layers';
import { drawLoadedLayer, renderLayerImage, renderPageImage } from './offscreen';
import { loadFonts } from './text/fontRegistry';

const PHOTO_SAMPLE_SIDE = 36;
const PAGE_SAMPLE_SIDE = 160;
const MIN_GLYPH_ALPHA = 8;
const MIN_PHOTO_ALPHA = 200;
// Leaves out the extremes, such as the flecks of a paper.
const BACKDROP_QUANTILES = [0.04, 0.15, 0.3, 0.5, 0.7, 0.85, 0.96];

/** Returns the RGBA bytes of `image`, which it disposes. */
function readImageBytes(image) {
  const bytes = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return bytes;
}

/** Returns the `{ r, g, b }` of each pixel at which `maskBytes` has at least `minAlpha`. */
function listMaskedPixels(bytes, maskBytes, minAlpha) {
  const pixels = [];
  for (let offset = 0; offset < bytes.length; offset += 4) {
    if (maskBytes[offset + 3] < minAlpha) continue;
    pixels.push({ r: bytes[offset], g: bytes[offset + 1], b: bytes[offset + 2] });
  }
  return pixels;
}

function listOpaquePixels(image) {
  const bytes = readImageBytes(image);
  return listMaskedPixels(bytes, bytes, MIN_PHOTO_ALPHA);
}

/** Returns sample pixels of a photo as it is cropped and filtered, without its frame. */
export async function samplePhotoPixels(layer, resources) {
  const photo = mergeLayerProps(layer, { border: 'none', outlineColor: null, shadow: false });
  return listOpaquePixels(await renderLayerImage(photo, resources, { side: PHOTO_SAMPLE_SIDE }));
}

export async function sampleBackgroundPixels(background, resources) {
  const size = { width: PHOTO_SAMPLE_SIDE, height: PHOTO_SAMPLE_SIDE };
  return listOpaquePixels(await renderPageImage({ background, layers: [] }, resources, size));
}

function listRepresentativeColors(pixels) {
  if (pixels.length === 0) return [];
  const getLuminance = ({ r, g, b }) => 0.2126 * r * r + 0.7152 * g * g + 0.0722 * b * b;
  pixels.sort((first, second) => getLuminance(first) - getLuminance(second));
  return BACKDROP_QUANTILES.map((quantile) =>
    normalizeColor(pixels[Math.floor(quantile * pixels.length)]),
  );
}

/**
 * Returns, by the id of each visible text layer, colors that are drawn behind its glyphs: its own
 * highlight, the layers below other than text, and the background.
 */
export async function sampleTextBackdrops(page, resources) {
  const { project } = resources;
  const visibleLayers = page.layers.filter((layer) => layer.visible);
  const layers = visibleLayers.slice(
    0,
    visibleLayers.findLastIndex(({ kind }) => kind === 'text') + 1,
  );
  const size = { width: PAGE_SAMPLE_SIDE, height: PAGE_SAMPLE_SIDE };
  const scaleToPage = (canvas) =>
    canvas.scale(size.width / project.width, size.height / project.height);
  const backdrops = new Map();
  await loadFonts(layers, resources);

  function sampleBackdrop(surface, layer) {
    const plainText = mergeLayerProps(layer, { outlineColor: null, shadow: false });
    if (layer.props.highlightColor) {
      drawLayer(surface.getCanvas(), mergeLayerProps(plainText, { color: '#00000000' }), resources);
    }
    const glyphMask = renderImage(size, (canvas) => {
      scaleToPage(canvas);
      drawLayer(
        canvas,
        mergeLayerProps(plainText, { color: '#000000', highlightColor: null }),
        resources,
      );
    });
    const bytes = readImageBytes(surface.makeImageSnapshot());
    return listRepresentativeColors(
      listMaskedPixels(bytes, readImageBytes(glyphMask), MIN_GLYPH_ALPHA),
    );
  }

  const surface = createSurface(size);
  try {
    const canvas = surface.getCanvas();
    const background = await renderPageImage({ ...page, layers: [] }, resources, size);
    canvas.drawImage(background, 0, 0);
    background.dispose();
    scaleToPage(canvas);
    for (const layer of layers) {
      if (layer.kind === 'text') backdrops.set(layer.id, sampleBackdrop(surface, layer));
      else await drawLoadedLayer(canvas, layer, resources);
    }
    return backdrops;
  } finally {
    surface.dispose();
  }
}
