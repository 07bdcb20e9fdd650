// Lengths are in paper units, of which a page's short side has `PAPER_SIDE`.
import { createRandom } from '../../utils/random';
import { formatPolygon } from '../outlines';
import { drawRect, drawWithPaint, recordPicture } from '../skiaObjects';
import {
  createList,
  drawFibers,
  drawGrain,
  drawSpecks,
  drawTransformed,
  fillPath,
  getCircleOutline,
  getPolarPoint,
} from './painting';
import { drawEraserMarks, drawRules, drawWatercolor } from './paperOverlays';
import {
  darkenColor,
  deepenColor,
  getInkTone,
  isDarkColor,
  lightenColor,
  mixColors,
  RULE_BLUE,
  selectInk,
} from './tones';

export const PAPER_SIDE = 1080;

const GRID_PITCH = 36;
const TERRAZZO_COLORS = ['#D98A6C', '#E8C17A', '#9DB5A4', '#EBC3B8', '#5D6B78'];

/** Repeats what `draw` paints across the tile's edges, so that the tile has no seam. */
function drawSeamless(canvas, { width, height }, draw) {
  const bounds = { x: -width, y: -height, width: 3 * width, height: 3 * height };
  const picture = recordPicture(bounds, draw);
  for (const x of [-width, 0, width]) {
    for (const y of [-height, 0, height]) {
      drawTransformed(canvas, { x, y }, () => canvas.drawPicture(picture));
    }
  }
  picture.dispose();
}

function drawChips(canvas, tile, { count, radius, seed, color, opacity }) {
  const random = createRandom(seed);
  const chips = createList(count, () => {
    const center = { x: random() * tile.width, y: random() * tile.height };
    const [chipRadius, startTurns] = [radius * (0.4 + 0.6 * random()), random()];
    const getCorner = (index) =>
      getPolarPoint(
        center,
        chipRadius * (0.5 + random() / 2),
        startTurns + (index + random() / 2) / 5,
      );
    return formatPolygon(createList(5, getCorner));
  });
  drawSeamless(canvas, tile, (tileCanvas) => fillPath(tileCanvas, chips.join(''), color, opacity));
}

function drawRows(canvas, { width, height }, { pitch, thickness, ...style }) {
  for (let y = (pitch - thickness) / 2; y < height; y += pitch) {
    drawRect(canvas, { x: 0, y, width, height: thickness }, style);
  }
}

function drawColumns(canvas, { width, height }, { pitch, thickness, ...style }) {
  for (let x = (pitch - thickness) / 2; x < width; x += pitch) {
    drawRect(canvas, { x, y: 0, width: thickness, height }, style);
  }
}

function drawLattice(canvas, tile, options) {
  drawRows(canvas, tile, options);
  drawColumns(canvas, tile, options);
}

function drawKraft(canvas, tile, color) {
  const [dark, light] = [darkenColor(color, 0.55), lightenColor(color, 0.55)];
  drawSpecks(canvas, tile, { spacing: 8, size: 3, seed: 3, color: dark, opacity: 0.06 });
  drawSpecks(canvas, tile, { spacing: 8, size: 2.4, seed: 4, color: light, opacity: 0.14 });
  drawSpecks(canvas, tile, { spacing: 44, size: 1.8, seed: 5, color: dark, opacity: 0.45 });
  drawSeamless(canvas, tile, (tileCanvas) => {
    const fibers = { spacing: 17, length: 22, strokeWidth: 0.8 };
    drawFibers(tileCanvas, tile, { ...fibers, seed: 6, color: dark, opacity: 0.2 });
    drawFibers(tileCanvas, tile, { ...fibers, seed: 7, color: light, opacity: 0.35 });
  });
}

function drawRecycled(canvas, tile, color) {
  const ink = getInkTone(color, 0.6);
  drawSpecks(canvas, tile, { spacing: 10, size: 2.2, seed: 8, color: ink, opacity: 0.08 });
  drawChips(canvas, tile, { count: 150, radius: 2.4, seed: 9, color: ink, opacity: 0.55 });
  drawChips(canvas, tile, { count: 34, radius: 5, seed: 10, color: '#A9814F', opacity: 0.5 });
  const fibers = { spacing: 52, length: 34, strokeWidth: 0.9, seed: 11, color: ink, opacity: 0.3 };
  drawSeamless(canvas, tile, (tileCanvas) => drawFibers(tileCanvas, tile, fibers));
}

function drawGrid(canvas, tile, paperColor) {
  const color = selectInk(paperColor, RULE_BLUE);
  drawGrain(canvas, tile);
  drawLattice(canvas, tile, { pitch: GRID_PITCH, thickness: 1.5, color, opacity: 0.42 });
  drawLattice(canvas, tile, { pitch: 5 * GRID_PITCH, thickness: 2.2, color, opacity: 0.4 });
}

function drawDots(canvas, tile, color) {
  const columnCount = tile.width / GRID_PITCH;
  const getCenter = (index) => (index + 0.5) * GRID_PITCH;
  const dots = createList(columnCount ** 2, (index) =>
    getCircleOutline(
      getCenter(index % columnCount),
      getCenter(Math.floor(index / columnCount)),
      2.5,
    ),
  );
  drawGrain(canvas, tile);
  fillPath(canvas, dots.join(''), getInkTone(color), 0.55);
}

function drawLinen(canvas, tile, paperColor) {
  const random = createRandom(12);
  const side = tile.width;
  // A thread is thicker along one stretch, which continues past the tile's edge.
  function drawThread(offset, paint, transposeRect) {
    const [start, length] = [random() * side, side * (0.08 + 0.4 * random())];
    const thickness = 0.5 + 2 * random() ** 3;
    const rects = [
      { x: 0, width: side, height: 0.4 + 0.8 * random() },
      { x: start, width: length, height: thickness },
      { x: start - side, width: length, height: thickness },
    ];
    for (const rect of rects) canvas.drawRect(transposeRect({ ...rect, y: offset }), paint);
  }
  const styles = [
    { color: darkenColor(paperColor, 0.5), opacity: 0.13 },
    { color: lightenColor(paperColor, 0.6), opacity: 0.3 },
  ];
  styles.forEach((style, styleIndex) =>
    drawWithPaint(style, (paint) => {
      for (let offset = 2.5 * styleIndex; offset < side; offset += 5) {
        drawThread(offset, paint, (rect) => rect);
        drawThread(offset, paint, ({ x, y, width, height }) => ({
          x: y,
          y: x,
          width: height,
          height: width,
        }));
      }
    }),
  );
}

function drawCork(canvas, tile, color) {
  [
    { count: 420, radius: 12, color: darkenColor(color, 0.22), opacity: 0.45 },
    { count: 520, radius: 9, color: lightenColor(color, 0.3), opacity: 0.55 },
    { count: 600, radius: 5.5, color: deepenColor(color, 0.2), opacity: 0.5 },
    { count: 360, radius: 4, color: lightenColor(color, 0.5), opacity: 0.6 },
    { count: 300, radius: 3.2, color: darkenColor(color, 0.62), opacity: 0.7 },
  ].forEach((chips, index) => drawChips(canvas, tile, { ...chips, seed: 20 + index }));
}

function drawChalkDust(canvas, tile, color) {
  const chalk = getInkTone(color, 0.8);
  drawSpecks(canvas, tile, { spacing: 8, size: 1.6, seed: 40, color: chalk, opacity: 0.08 });
  drawSpecks(canvas, tile, { spacing: 50, size: 1.8, seed: 41, color: chalk, opacity: 0.22 });
}

function drawGingham(canvas, tile, paperColor) {
  const color = selectInk(paperColor, getInkTone(paperColor, 0.14), lightenColor(paperColor, 0.8));
  const opacity = isDarkColor(paperColor) ? 0.12 : 0.55;
  drawLattice(canvas, tile, { pitch: 90, thickness: 45, color, opacity });
  drawLattice(canvas, tile, { pitch: 5, thickness: 1.2, color, opacity: opacity / 3 });
}

function drawStripes(canvas, tile, paperColor) {
  const color = selectInk(paperColor, getInkTone(paperColor, 0.12), lightenColor(paperColor, 0.85));
  const opacity = isDarkColor(paperColor) ? 0.16 : 0.85;
  drawColumns(canvas, tile, { pitch: 90, thickness: 46, color, opacity });
  drawColumns(canvas, tile, { pitch: 90, thickness: 4, color: deepenColor(paperColor, 0.08) });
  drawGrain(canvas, tile);
}

function drawTerrazzo(canvas, tile, paperColor) {
  const dust = { spacing: 22, size: 2.2, seed: 50, color: getInkTone(paperColor), opacity: 0.3 };
  drawSpecks(canvas, tile, dust);
  TERRAZZO_COLORS.forEach((chipColor, index) => {
    const color = mixColors(paperColor, chipColor, 0.7);
    drawChips(canvas, tile, { count: 26, radius: 8, seed: 60 + index, color });
    drawChips(canvas, tile, { count: 7, radius: 34 - 4 * index, seed: 73 + index, color });
  });
}

/**
 * By `paperId`. `drawTile(canvas, tile, color)` paints a repeating square of `tileSide`, and the
 * optional `drawSheet(canvas, sheet, color)` paints over the whole page.
 */
export const PAPER_PATTERNS = {
  kraft: { tileSide: 360, drawTile: drawKraft },
  recycled: { tileSide: 540, drawTile: drawRecycled },
  grid: { tileSide: 180, drawTile: drawGrid },
  dots: { tileSide: 216, drawTile: drawDots },
  lined: { tileSide: 270, drawTile: drawGrain, drawSheet: drawRules },
  linen: { tileSide: 360, drawTile: drawLinen },
  cork: { tileSide: 360, drawTile: drawCork },
  watercolor: { tileSide: 270, drawTile: drawGrain, drawSheet: drawWatercolor },
  chalkboard: { tileSide: 360, drawTile: drawChalkDust, drawSheet: drawEraserMarks },
  gingham: { tileSide: 180, drawTile: drawGingham },
  stripes: { tileSide: 270, drawTile: drawStripes },
  terrazzo: { tileSide: 540, drawTile: drawTerrazzo },
};
