import { createRandom } from '../../../utils/random';
import { getStarOutline } from '../../outlines';
import {
  createList,
  drawBrushLine,
  drawCastShadow,
  drawClipped,
  drawOutside,
  drawTransformed,
  fillPath,
  getCircleOutline,
  getPolarPoint,
  strokePath,
} from '../painting';
import { darkenColor, HIGHLIGHT, listCompanionColors } from '../tones';

const STRING = '#8A6A45';

function drawBrushLines(canvas, lines, color, maxWidth) {
  for (const line of lines) drawBrushLine(canvas, line, color, maxWidth);
}

function createLineDoodle(maxWidth, lines) {
  return (canvas, { color }) => drawBrushLines(canvas, lines, color, maxWidth);
}

/** Shades `outline` with one back-and-forth pencil line. */
function drawHatching(canvas, outline, color) {
  const random = createRandom(3);
  const getPass = (index) =>
    `L${index * 13 + 5 * random()} 0L${index * 13 - 160 + 9 * random()} 220`;
  drawClipped(canvas, outline, () => {
    fillPath(canvas, outline, color, 0.2);
    strokePath(canvas, `M0 0${createList(30, getPass).join('')}`, color, 2.4, 0.7);
  });
}

function drawHeart(canvas, { color }) {
  drawHatching(
    canvas,
    'M99 72C80 28 34 26 30 64C28 98 72 126 102 152C126 122 172 88 168 52C162 20 114 30 99 72Z',
    color,
  );
  const lines = [
    'M100 58C82 6 18 8 15 60C13 104 70 134 108 173',
    'M95 62C108 6 178 -2 184 48C189 94 128 128 97 171',
  ];
  drawBrushLines(canvas, lines, color, 8);
}

function drawStar(canvas, { color }) {
  drawHatching(
    canvas,
    'M103 40L119 84L164 86L128 114L141 158L101 132L61 160L74 114L38 88L85 85Z',
    color,
  );
  const lines = [
    'M106 10Q90 44 76 74Q42 74 9 80Q34 102 60 119Q48 152 42 187Q74 168 101 148',
    'M96 145Q128 168 160 184Q154 150 142 118Q168 98 191 75Q158 71 128 73Q118 42 101 13',
  ];
  drawBrushLines(canvas, lines, color, 7.5);
}

function drawSparkles(canvas, { color }) {
  const sparkle = 'M1 -70C5 -22 14 -7 50 -1C14 6 5 22 -1 70C-5 22 -14 7 -50 1C-14 -6 -4 -22 1 -70Z';
  [
    { x: 74, y: 104, scale: 1.15, rotation: -4 },
    { x: 152, y: 46, scale: 0.56, rotation: 6 },
    { x: 156, y: 156, scale: 0.4, rotation: 3 },
  ].forEach((transform) =>
    drawTransformed(canvas, transform, () => fillPath(canvas, sparkle, color)),
  );
  fillPath(canvas, getCircleOutline(182, 104, 4) + getCircleOutline(30, 166, 3.5), color);
  strokePath(canvas, `${getCircleOutline(28, 40, 6)}M116 178v14M109 185h14`, color, 2.8);
}

function drawSun(canvas, { color }) {
  drawHatching(canvas, getCircleOutline(111, 111, 40), color);
  drawBrushLine(
    canvas,
    'M124 62C84 52 56 80 60 114S100 166 130 157S170 112 156 88S116 56 94 68',
    color,
    7,
  );
  for (let index = 0; index < 14; index += 1) {
    const ray = index % 2 ? 'M0 -68q2 -9 0 -19' : 'M0 -67q-6 -10 0 -19t0 -19';
    const transform = { x: 110, y: 110, rotation: (index * 360) / 14 + 3 * Math.sin(index * 2) };
    drawTransformed(canvas, transform, () => drawBrushLine(canvas, ray, color, 6.5));
  }
}

function drawRainbow(canvas, { color }) {
  const arcs = [
    'M26 140C24 -4 232 -8 235 139',
    'M50 141C50 28 208 26 210 141',
    'M75 140C74 62 186 58 185 140',
    'M100 141C100 94 160 92 161 141',
  ];
  listCompanionColors(color).forEach((arcColor, index) =>
    drawBrushLine(canvas, arcs[index], arcColor, 19),
  );
  const dots = createList(17, (index) => {
    const { x, y } = getPolarPoint({ x: 130, y: 132 }, 123, (index - 8) / 33);
    return getCircleOutline(x, y, 3 + 0.5 * Math.sin(index * 2));
  });
  fillPath(canvas, dots.join(''), listCompanionColors(color)[1]);
}

function drawPaperPlane(canvas, { color }) {
  fillPath(canvas, 'M292 8L160 52L194 72L202 112L222 90L254 106Z', HIGHLIGHT, 0.85);
  drawHatching(canvas, 'M292 8L194 72L202 112L222 90L210 82Z', color);
  const lines = [
    'M293 8Q224 28 159 52L195 73',
    'M292 7Q276 58 254 107L209 82Q250 44 291 9',
    'M290 10Q240 40 194 72L202 113L223 90',
    'M209 82L202 112',
  ];
  drawBrushLines(canvas, lines, color, 4.2);
  const trail =
    'M186 120l-10 8M165 135l-12 5M140 144l-13 1M113 144q-7 -1 -12 -4M90 133q-5 -5 -6 -11M84 109q2 -7 8 -10M104 97q7 2 9 8M114 118q-1 7 -4 12M96 151l-10 7M74 164l-12 4M48 170l-13 0M22 168l-12 -4';
  strokePath(canvas, trail, color, 3.2);
}

/** The ink of a rubber stamp misses small patches. */
function drawPostmark(canvas, { width, height, color }) {
  const random = createRandom(8);
  const center = { x: 85, y: 85 };
  const gaps = createList(420, () =>
    getCircleOutline(random() * width, random() * height, 0.6 + 2 * random() ** 3),
  );
  const stars = createList(14, (index) => {
    const { x, y } = getPolarPoint(center, 66, index / 14);
    return getStarOutline({ x: x - 5, y: y - 5, width: 10, height: 10 });
  });
  const waves = createList(
    5,
    (row) => `M${172 - 3 * Math.abs(row - 2)} ${45 + row * 20}q18 -13 36 0t36 0t36 0t36 0`,
  );
  const airplane =
    'M0 -38q6 3 6 16v10L38 8v8L6 6V22l10 9v6L0 32L-16 37v-6l10 -9V6L-38 16V8L-6 -12v-10q0 -13 6 -16Z';
  drawOutside(canvas, gaps.join(''), () => {
    strokePath(canvas, getCircleOutline(85, 85, 79) + waves.join(''), color, 3.8, 0.82);
    strokePath(canvas, getCircleOutline(85, 85, 54), color, 2, 0.82);
    fillPath(canvas, stars.join(''), color, 0.82);
    drawTransformed(canvas, { ...center, rotation: 50 }, () =>
      fillPath(canvas, airplane, color, 0.82),
    );
  });
}

function drawBunting(canvas, { color }) {
  const colors = listCompanionColors(color);
  const flag = 'M-28 -2H28Q15 38 0 76Q-15 38 -28 -2Z';
  const dots = [
    [-14, 13],
    [2, 10],
    [17, 16],
    [-6, 28],
    [9, 33],
    [-2, 49],
  ].map(([x, y]) => `M${x} ${y}h0.1`);
  const prints = [dots.join(''), 'M-30 16H30M-30 32H30M-30 48H30'];
  for (let index = 0; index < 7; index += 1) {
    // From -1 to 1 along the string, which is a parabola.
    const position = (index - 3) / 3.65;
    const transform = {
      x: 240 + 236 * position,
      y: 58 - 50 * position ** 2,
      rotation: -23 * position,
    };
    drawTransformed(canvas, transform, () => {
      drawCastShadow(canvas, flag, 1.8);
      fillPath(canvas, flag, colors[index % 4]);
      drawClipped(canvas, flag, () => strokePath(canvas, prints[index % 2], HIGHLIGHT, 6, 0.65));
      fillPath(canvas, 'M-28 -2H28L26 4H-26Z', darkenColor(colors[index % 4], 0.15));
    });
  }
  strokePath(canvas, 'M4 6Q240 106 476 6', STRING, 2.4);
}

function drawConfetti(canvas, { color }) {
  const random = createRandom(14);
  const colors = listCompanionColors(color);
  const pieces = [
    (pieceColor) =>
      drawBrushLine(canvas, 'M-22 4C-10 -18 4 -6 -3 2S-8 -14 8 -10S14 10 24 -2', pieceColor, 4.6),
    (pieceColor) => fillPath(canvas, getCircleOutline(0, 0, 6), pieceColor),
    (pieceColor) => fillPath(canvas, 'M-11 -6Q0 -2 10 -7L12 3Q0 8 -10 4Z', pieceColor),
    (pieceColor) =>
      fillPath(canvas, getStarOutline({ x: -10, y: -10, width: 20, height: 19 }), pieceColor),
    (pieceColor) => strokePath(canvas, getCircleOutline(0, 0, 5), pieceColor, 2.6),
  ];
  for (let index = 0; index < 34; index += 1) {
    // Steps of the golden angle spread the pieces evenly.
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, 17 * Math.sqrt(index + 0.5), index * 0.382);
    const transform = {
      x: 130 + 1.18 * x,
      y: 110 + y,
      rotation: 360 * random(),
      scale: 0.7 + 0.4 * random(),
    };
    drawTransformed(canvas, transform, () => pieces[index % 5](colors[index % 4]));
  }
}

export default {
  'heart-doodle': drawHeart,
  'star-doodle': drawStar,
  sparkles: drawSparkles,
  'curved-arrow': createLineDoodle(8, [
    'M10 126C44 40 150 8 244 66',
    'M216 16Q228 46 250 70Q218 72 190 86',
  ]),
  'looped-arrow': createLineDoodle(7.5, [
    'M8 112C60 146 158 122 164 58C167 12 104 10 104 56C104 118 214 132 284 62',
    'M240 62Q266 62 290 54Q282 80 282 106',
  ]),
  underline: createLineDoodle(10, ['M8 26Q170 4 332 14Q190 22 66 46Q170 36 270 46']),
  'circle-doodle': createLineDoodle(7, [
    'M236 30C140 -2 16 36 11 106C8 170 110 196 190 184C270 172 316 128 308 84C298 28 190 10 88 48',
  ]),
  'sun-doodle': drawSun,
  rainbow: drawRainbow,
  'paper-plane': drawPaperPlane,
  postmark: drawPostmark,
  bunting: drawBunting,
  confetti: drawConfetti,
};
