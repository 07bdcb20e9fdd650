// `edges` is the server's answer: a small image with the subject's alpha and its edge colors.
import { AlphaType, BlendMode, ColorType, Skia } from '@shopify/react-native-skia';

import { createImageShader } from '../images';
import { drawWithPaint, runWithDisposal } from '../skiaObjects';

const TILE_SIDE = 64;
const TILE_KINDS_BY_ALPHA = { 0: 'background', 255: 'subject' };

// Keeps the colors, and makes exactly the pixels with an alpha under 255 opaque.
const EDGE_COLOR_MATRIX = [
  [1, 0, 0, 0, 0],
  [0, 1, 0, 0, 0],
  [0, 0, 1, 0, 0],
  [0, 0, 0, -255, 255],
].flat();

const getAlpha = (pixel) => pixel >>> 24;

/** Returns the pixels of `edges` that linear filtering reads for `tile`, each as 0xAABBGGRR. */
function readTilePixels(edges, tile, { scaleX, scaleY }) {
  const left = Math.max(0, Math.floor(tile.x / scaleX) - 1);
  const top = Math.max(0, Math.floor(tile.y / scaleY) - 1);
  const right = Math.min(edges.width(), Math.ceil((tile.x + tile.width) / scaleX) + 1);
  const bottom = Math.min(edges.height(), Math.ceil((tile.y + tile.height) / scaleY) + 1);
  const bytes = edges.readPixels(left, top, {
    width: right - left,
    height: bottom - top,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return new Uint32Array(bytes.buffer);
}

function classifyTiles(edges, band, scales) {
  const tiles = { background: [], subject: [], edge: [] };
  for (let y = band.y; y < band.y + band.height; y += TILE_SIDE) {
    for (let x = 0; x < band.width; x += TILE_SIDE) {
      const tile = { x, y, width: TILE_SIDE, height: TILE_SIDE };
      const pixels = readTilePixels(edges, tile, scales);
      const firstAlpha = getAlpha(pixels[0]);
      const isUniform = pixels.every((pixel) => getAlpha(pixel) === firstAlpha);
      const kind = (isUniform && TILE_KINDS_BY_ALPHA[firstAlpha]) || 'edge';
      tiles[kind].push(tile);
    }
  }
  return tiles;
}

function fillTiles(canvas, tiles, style) {
  drawWithPaint(style, (paint) => tiles.forEach((tile) => canvas.drawRect(tile, paint)));
}

/**
 * Removes the background from the full-width rectangle `band` of the photo of `size` on `canvas`.
 * Scaling `edges` is slow on a CPU surface, so it runs only on the tiles that contain an edge.
 */
export function applyEdges(canvas, edges, { size, band }) {
  const [scaleX, scaleY] = [size.width / edges.width(), size.height / edges.height()];
  const tiles = classifyTiles(edges, band, { scaleX, scaleY });
  fillTiles(canvas, tiles.background, { blendMode: BlendMode.Clear });
  runWithDisposal((track) => {
    const shader = track(createImageShader(edges, [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]));
    const colorFilter = track(Skia.ColorFilter.MakeMatrix(EDGE_COLOR_MATRIX));
    // The photo's own edge pixels are mixed with its background, so they take the server's colors.
    fillTiles(canvas, tiles.edge, { shader, colorFilter, blendMode: BlendMode.SrcATop });
    fillTiles(canvas, tiles.edge, { shader, blendMode: BlendMode.DstIn });
  });
}
