import { ClipOp } from '@shopify/react-native-skia';

import { getShortSide } from '../../document/geometry';
import { renderImage } from '../images';
import { drawRect, recordPicture, runWithDisposal } from '../skiaObjects';
import { drawTransformed } from './painting';
import { PAPER_PATTERNS, PAPER_SIDE } from './paperPatterns';
import { HIGHLIGHT } from './tones';

// In output pixels. A larger tile stays a vector drawing, which takes no memory.
const MAX_RASTER_SIDE = 1100;

function createSquare(side) {
  return { x: 0, y: 0, width: side, height: side };
}

/** Returns a picture cache entry for one opaque tile that is `pixelSide` wide. */
function recordTile({ tileSide, drawTile }, color, pixelSide) {
  const bounds = createSquare(pixelSide);
  function drawVectors(canvas) {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    drawRect(canvas, bounds, { color: HIGHLIGHT });
    drawRect(canvas, bounds, { color });
    canvas.scale(pixelSide / tileSide, pixelSide / tileSide);
    drawTile(canvas, createSquare(tileSide), color);
  }
  if (pixelSide > MAX_RASTER_SIDE) return { picture: recordPicture(bounds, drawVectors) };

  return runWithDisposal((track) => {
    const image = track(renderImage(bounds, drawVectors));
    const picture = recordPicture(bounds, (canvas) => canvas.drawImage(image, 0, 0));
    return { picture, byteCount: 4 * pixelSide ** 2 };
  });
}

/**
 * Repeats a tile made for the canvas's own resolution. On a CPU surface, copying it to whole pixels
 * is many times faster than sampling a repeating shader.
 */
function drawTiles(canvas, { paperId, color }, sheet, pictures) {
  const pattern = PAPER_PATTERNS[paperId];
  const [scaleX, , , , scaleY] = canvas.getTotalMatrix().get();
  const [stepX, stepY] = [pattern.tileSide * scaleX, pattern.tileSide * scaleY];
  const pixelSide = Math.ceil(Math.max(stepX, stepY));
  const key = `paper/${paperId}/${color}/${pixelSide}`;
  const { picture } = pictures.getEntry(key, () => recordTile(pattern, color, pixelSide));

  canvas.save();
  canvas.scale(1 / scaleX, 1 / scaleY);
  for (let y = 0; y < sheet.height * scaleY; y += stepY) {
    for (let x = 0; x < sheet.width * scaleX; x += stepX) {
      const corner = { x: Math.floor(x), y: Math.floor(y) };
      drawTransformed(canvas, corner, () => canvas.drawPicture(picture));
    }
  }
  canvas.restore();
}

function drawSheet(canvas, { paperId, color }, sheet, pictures) {
  const draw = (sheetCanvas) => PAPER_PATTERNS[paperId].drawSheet(sheetCanvas, sheet, color);
  const key = `paper/${paperId}/${color}/${sheet.width}x${sheet.height}`;
  const { picture } = pictures.getEntry(key, () => ({ picture: recordPicture(sheet, draw) }));
  canvas.drawPicture(picture);
}

/**
 * `canvas` must not be rotated. A `paperId` that the catalog lacks, as in a file from a later
 * release, gives the plain color.
 */
export function drawPaper(canvas, background, pageRect, pictures) {
  drawRect(canvas, pageRect, { color: background.color });
  if (!Object.hasOwn(PAPER_PATTERNS, background.paperId)) return;
  const scale = getShortSide(pageRect) / PAPER_SIDE;
  const sheet = { x: 0, y: 0, width: pageRect.width / scale, height: pageRect.height / scale };

  drawTransformed(canvas, { scale }, () => {
    canvas.clipRect(sheet, ClipOp.Intersect, false);
    drawTiles(canvas, background, sheet, pictures);
    if (PAPER_PATTERNS[background.paperId].drawSheet)
      drawSheet(canvas, background, sheet, pictures);
  });
}
