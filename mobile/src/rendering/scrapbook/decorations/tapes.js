import { createRandom } from '../../../utils/random';
import { formatPolygon, getHeartOutline } from '../../outlines';
import {
  createList,
  drawCastShadow,
  drawClipped,
  drawGrain,
  drawTransformed,
  fillGradient,
  fillPath,
  getCircleOutline,
  getColumnLines,
  getPolarPoint,
  getRowLines,
  strokePath,
} from '../painting';
import { getInkTone, HIGHLIGHT, lightenColor, selectInk, setAlpha, SHADE } from '../tones';

const TOOTH_HEIGHT = 5;
const POLLEN = '#F2C45A';
const SHEEN_ALPHAS = [0.16, 0, 0.07, 0, 0.02, 0.12, 0, 0.1];

/** Both ends are cut on a dispenser's teeth, at a slight angle. */
function getTapeOutline({ width, height }, seed) {
  const random = createRandom(seed);
  const toothCount = Math.round(height / TOOTH_HEIGHT);
  const listEndPoints = (slant) =>
    createList(toothCount + 1, (index) => ({
      x: 4 + slant * (index / toothCount - 0.5) + 3.2 * (index % 2) + 1.6 * random(),
      y: (height * index) / toothCount,
    }));
  const rightPoints = listEndPoints(8 * random()).map(({ x, y }) => ({ x: width - x, y }));
  return formatPolygon([...rightPoints, ...listEndPoints(-8 * random()).reverse()]);
}

/** @param {(canvas, size, ink: string) => void} drawPrint */
function createTape(seed, drawPrint) {
  return function drawTape(canvas, { color, ...size }) {
    const outline = getTapeOutline(size, seed);
    drawCastShadow(canvas, outline, 1, { opacity: 0.16 });
    fillPath(canvas, outline, color, 0.88);
    drawClipped(canvas, outline, () => {
      drawPrint(canvas, size, selectInk(color, getInkTone(color, 0.4), lightenColor(color, 0.88)));
      drawGrain(canvas, size);
    });
    const sheen = SHEEN_ALPHAS.map((alpha) => setAlpha(HIGHLIGHT, alpha));
    fillGradient(canvas, outline, [0, 0, size.width, size.height], sheen);
  };
}

/** Calls `drawMotif(index)` at each point of a grid whose odd rows are shifted by half a step. */
function repeatMotif(canvas, { width, height }, [stepX, stepY], drawMotif) {
  for (let row = 0; row * stepY < height; row += 1) {
    for (let column = 0; column * stepX < width + stepX; column += 1) {
      const point = { x: (column + (row % 2) / 2) * stepX, y: (row + 0.5) * stepY };
      drawTransformed(canvas, point, () => drawMotif(row + column));
    }
  }
}

function drawStripes(canvas, { width, height }, ink) {
  const getStripe = (index) => `M${index * 30} -10l${-height - 20} ${height + 20}`;
  strokePath(canvas, createList((width + height) / 30 + 1, getStripe).join(''), ink, 9, 0.85);
}

function drawDots(canvas, size, ink) {
  repeatMotif(canvas, size, [30, 20], () => fillPath(canvas, getCircleOutline(0, 0, 4.6), ink));
}

function drawGingham(canvas, size, ink) {
  strokePath(canvas, getRowLines(size, 26.6), ink, 13.3, 0.48);
  strokePath(canvas, getColumnLines(size, 26.6), ink, 13.3, 0.48);
}

function drawFlowers(canvas, size, ink) {
  const petals = createList(5, (index) => {
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, 7, index / 5);
    return getCircleOutline(x, y, 4.7);
  });
  repeatMotif(canvas, size, [58, 40], (index) =>
    drawTransformed(canvas, { rotation: index * 137 }, () => {
      fillPath(canvas, 'M12 3q9-8 16-1q-8 7-16 1ZM-11 6q-11 0-12 10q10 0 12-10Z', ink, 0.55);
      fillPath(canvas, petals.join('') + getCircleOutline(-8, -21, 1.8), ink);
      fillPath(canvas, getCircleOutline(0, 0, 3.4), POLLEN);
    }),
  );
}

function drawHearts(canvas, size, ink) {
  const heart = getHeartOutline({ x: -8.5, y: -7.5, width: 17, height: 15 });
  repeatMotif(canvas, size, [42, 26.6], (index) =>
    drawTransformed(canvas, { rotation: index % 2 ? 14 : -14 }, () => fillPath(canvas, heart, ink)),
  );
}

function drawGrid(canvas, size, ink) {
  strokePath(canvas, getRowLines(size, 16) + getColumnLines(size, 16), ink, 1.5, 0.85);
}

function drawWaves(canvas, { width, height }, ink) {
  const getWave = (row) => `M0 ${8 + row * 16}q8 -8 16 0${'t16 0'.repeat(width / 16)}`;
  strokePath(canvas, createList(height / 16, getWave).join(''), ink, 2.8, 0.9);
}

function drawCreases(canvas, { width, height }) {
  const random = createRandom(5);
  const getCrease = () => `M${random() * width} ${(random() - 0.3) * height}l1 ${height / 2}`;
  strokePath(canvas, createList(width / 3, getCrease).join(''), HIGHLIGHT, 1, 0.18);
  strokePath(canvas, createList(width / 4, getCrease).join(''), SHADE, 0.8, 0.05);
}

export default {
  'striped-tape': createTape(1, drawStripes),
  'dotted-tape': createTape(2, drawDots),
  'gingham-tape': createTape(3, drawGingham),
  'floral-tape': createTape(4, drawFlowers),
  'heart-tape': createTape(5, drawHearts),
  'grid-tape': createTape(6, drawGrid),
  'wavy-tape': createTape(7, drawWaves),
  'plain-tape': createTape(8, drawCreases),
};
