import { drawLayer, renderImage } from '../../src/rendering';
import { readPixels } from './rendering';

const SCALE = 1 / 4;
// Excludes shadows and antialiased edges.
const MIN_ALPHA = 128;
const SAFE_MARGIN = 24;

function renderLayerPixels(layer, resources) {
  const { width, height } = resources.project;
  const size = { width: Math.ceil(width * SCALE), height: Math.ceil(height * SCALE) };
  return readPixels(
    renderImage(size, (canvas) => {
      canvas.scale(SCALE, SCALE);
      drawLayer(canvas, layer, resources);
    }),
  );
}

function listGlyphPixels(layer, resources) {
  const glyphLayer = { ...layer, props: { ...layer.props, highlightColor: null } };
  const { data, width, height } = renderLayerPixels(glyphLayer, resources);
  const pixels = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const alphaOffset = 4 * (y * width + x) + 3;
      if (data[alphaOffset] > 0) pixels.push({ x: x / SCALE, y: y / SCALE, alphaOffset });
    }
  }
  return pixels;
}

/**
 * Returns a message for each text that is invisible, at the page's edge, or under another layer,
 * judged by rendered pixels. The fonts must be loaded.
 */
export function listTextErrors({ layers }, resources) {
  const { width, height } = resources.project;
  const layerData = layers.map((layer) => renderLayerPixels(layer, resources).data);
  const isAtEdge = ({ x, y }) => Math.min(x, y, width - x, height - y) < SAFE_MARGIN;

  return layers.flatMap((layer, index) => {
    if (layer.kind !== 'text') return [];
    const pixels = listGlyphPixels(layer, resources);
    const coversText = (data) => pixels.some(({ alphaOffset }) => data[alphaOffset] >= MIN_ALPHA);
    if (pixels.length === 0) return `Invisible: ${layer.props.text}`;
    if (pixels.some(isAtEdge)) return `Clipped: ${layer.props.text}`;
    return layerData.slice(index + 1).some(coversText) ? `Overlapped: ${layer.props.text}` : [];
  });
}
