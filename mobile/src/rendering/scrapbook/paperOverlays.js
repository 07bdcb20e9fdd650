// The parts of papers that span the whole page instead of repeating. Lengths are in paper units.
import { getCorners } from '../../document/geometry';
import { getDistance } from '../../utils/math';
import { createRandom } from '../../utils/random';
import { formatPolygon } from '../outlines';
import { drawRect } from '../skiaObjects';
import { createList, fillPath, getPolarPoint, strokePath } from './painting';
import { deepenColor, getInkTone, isDarkColor, RULE_BLUE, RULE_RED, selectInk } from './tones';

const RULE_PITCH = 54;

export function drawRules(canvas, { width, height }, paperColor) {
  const ruleStyle = { color: selectInk(paperColor, RULE_BLUE), opacity: 0.6 };
  for (let y = 3 * RULE_PITCH; y < height - RULE_PITCH / 2; y += RULE_PITCH) {
    drawRect(canvas, { x: 0, y: y - 1, width, height: 2 }, ruleStyle);
  }
  const marginStyle = { color: selectInk(paperColor, RULE_RED), opacity: 0.8 };
  for (const x of [127, 134]) drawRect(canvas, { x, y: 0, width: 2, height }, marginStyle);
}

/** Returns a ragged outline. Each pass moves the midpoint of each edge, in proportion to its length. */
function roughenPolygon(points, passCount, random) {
  if (passCount === 0) return points;
  const roughPoints = points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length];
    const range = 0.55 * getDistance(start, end);
    const getMidpoint = (axis) => (start[axis] + end[axis]) / 2 + range * (random() - 0.5);
    return [start, { x: getMidpoint('x'), y: getMidpoint('y') }];
  });
  return roughenPolygon(roughPoints, passCount - 1, random);
}

/** Each corner has a wash of faint glazes, each smaller than the last. */
export function drawWatercolor(canvas, sheet, color) {
  const random = createRandom(31);
  const washes = [
    { radius: 520, hueShift: 0 },
    { radius: 300, hueShift: 12 },
    { radius: 580, hueShift: -12 },
    { radius: 330, hueShift: 12 },
  ];
  getCorners(sheet).forEach((corner, cornerIndex) => {
    const { radius, hueShift } = washes[cornerIndex];
    const pigment = deepenColor(color, isDarkColor(color) ? -0.16 : 0.16, hueShift);
    for (let glazeIndex = 0; glazeIndex < 6; glazeIndex += 1) {
      const getPoint = (index) =>
        getPolarPoint(corner, radius * 0.83 ** glazeIndex * (0.8 + 0.4 * random()), index / 14);
      const glaze = formatPolygon(roughenPolygon(createList(14, getPoint), 4, random));
      fillPath(canvas, glaze, pigment, 0.1);
      // Pigment gathers at the edge of a drying glaze.
      strokePath(canvas, glaze, pigment, 2.5, 0.1);
    }
  });
}

/** An eraser leaves bands of parallel streaks. */
export function drawEraserMarks(canvas, { width, height }, color) {
  const random = createRandom(44);
  const chalk = getInkTone(color, 0.8);
  for (let bandIndex = 0; bandIndex < 9; bandIndex += 1) {
    const [left, top] = [random() * width - 380, ((bandIndex + random()) * height) / 9];
    const rise = 260 * (random() - 0.65);
    for (let offset = 0; offset < 130; offset += 10) {
      const length = 560 + 240 * random();
      const streak = `M${left + 130 * random()} ${top + offset}q${length / 2} -150 ${length} ${rise}`;
      strokePath(canvas, streak, chalk, 3 + 34 * random(), 0.008 + 0.014 * random());
    }
  }
}
