// A stem is a quadratic curve `[base, control, tip]`. Leaves are drawn pointing up from the origin.
import { convertToDegrees } from '../../../utils/math';
import { createRandom } from '../../../utils/random';
import {
  createList,
  drawBrushLine,
  drawCastShadow,
  drawTransformed,
  fillGradient,
  fillPath,
  getCircleOutline,
  getPolarPoint,
  strokePath,
} from '../painting';
import { darkenColor, lightenColor } from '../tones';

const STALK_GREEN = '#7F9670';
const BARK = '#8A6A55';
const POLLEN = '#EDB63C';

/** Returns the position and direction of the stem at `fraction` of the way from its base. */
function getStemTransform([base, control, tip], fraction) {
  const interpolate = (start, end) =>
    start.map((value, axis) => value + (end[axis] - value) * fraction);
  const [lower, upper] = [interpolate(base, control), interpolate(control, tip)];
  const [x, y] = interpolate(lower, upper);
  return { x, y, rotation: convertToDegrees(Math.atan2(upper[0] - lower[0], lower[1] - upper[1])) };
}

function drawStem(canvas, [base, control, tip], color, width) {
  drawBrushLine(canvas, `M${base}Q${control} ${tip}`, color, width);
}

function drawOnStem(canvas, stem, { fraction, angle, scale }, draw) {
  const { x, y, rotation } = getStemTransform(stem, fraction);
  drawTransformed(canvas, { x, y, scale, rotation: rotation + angle }, draw);
}

const getSide = (index) => (index % 2 === 0 ? -1 : 1);

function drawLeafSprig(canvas, { color }) {
  const random = createRandom(2);
  const stem = [
    [56, 296],
    [84, 180],
    [68, 62],
  ];
  const leaf = 'M0 -5C-21 -22 -17 -54 3 -78C17 -52 19 -22 0 -5Z';
  const veins = 'M0 0Q-1 -36 2 -68M0 -20l-8 -11M0 -28l8 -11M0 -38l-7 -11M0 -46l7 -10';
  drawStem(canvas, stem, darkenColor(color, 0.3), 4.4);
  for (let index = 0; index <= 9; index += 1) {
    const angle = index === 9 ? 4 : getSide(index) * (42 + 14 * random());
    const tone = lightenColor(color, 0.25 * random());
    drawOnStem(
      canvas,
      stem,
      { fraction: 0.19 + index * 0.09, angle, scale: 1 - index * 0.026 },
      () => {
        drawCastShadow(canvas, leaf, 1.2, { opacity: 0.2 });
        fillGradient(
          canvas,
          leaf,
          [-12, 0, 10, -76],
          [darkenColor(tone, 0.22), tone, lightenColor(tone, 0.2)],
        );
        strokePath(canvas, veins, lightenColor(color, 0.6), 0.9, 0.7);
        strokePath(canvas, 'M0 0V-8', darkenColor(color, 0.3), 2);
      },
    );
  }
}

function drawEucalyptus(canvas, { color }) {
  const random = createRandom(6);
  const stem = [
    [88, 316],
    [56, 180],
    [82, 34],
  ];
  const leaf = 'M0 -8C-30 -12 -34 -48 -10 -60Q0 -66 6 -62C32 -52 30 -14 0 -8Z';
  drawStem(canvas, stem, BARK, 4);
  for (let index = 0; index <= 11; index += 1) {
    const angle = index === 11 ? 0 : getSide(index) * (48 + 30 * random());
    const tone = lightenColor(color, 0.36 * random());
    const fraction = 0.16 + 0.84 * (index / 11) ** 0.88;
    drawOnStem(canvas, stem, { fraction, angle, scale: 1.08 - index * 0.054 }, () => {
      drawCastShadow(canvas, leaf, 1.2, { opacity: 0.2 });
      fillGradient(
        canvas,
        leaf,
        [-14, -6, 12, -62],
        [darkenColor(tone, 0.2), tone, lightenColor(tone, 0.25)],
      );
      strokePath(
        canvas,
        'M0 -8Q-2 -32 0 -54M-1 -20l-13 -13M-1 -28l13 -13',
        darkenColor(color, 0.35),
        0.8,
        0.45,
      );
      strokePath(canvas, 'M0 0V-11', BARK, 1.8);
    });
  }
}

function drawFern(canvas, { color }) {
  const stem = [
    [66, 316],
    [62, 130],
    [104, 10],
  ];
  const leaflets = createList(10, (index) => {
    const [y, length] = [-3 - index * 7, 12.5 - index * 1.05];
    const getLeaflet = (reach) => `M0 ${y}q${reach} 1 ${reach} -8q${-0.7 * reach} -1 ${-reach} 3Z`;
    return getLeaflet(length) + getLeaflet(-length);
  });
  const frond = `${leaflets.join('')}M-1.2 0L0 -80L1.2 0Z`;
  for (let index = 0; index < 36; index += 1) {
    const progress = index / 35;
    const placement = {
      fraction: 0.14 + 0.85 * (1 - (1 - progress) ** 1.35),
      angle: getSide(index) * (78 - 34 * progress),
      scale: 0.1 + 0.84 * Math.sin(Math.PI * (0.32 + 0.68 * progress)) ** 1.2,
    };
    const tone = lightenColor(color, 0.28 * progress + 0.08 * (index % 3));
    drawOnStem(canvas, stem, placement, () => fillPath(canvas, frond, tone));
  }
  drawStem(canvas, stem, darkenColor(color, 0.2), 3.2);
}

function drawDaisy(canvas, { color }) {
  const random = createRandom(4);
  const center = { x: 100, y: 100 };
  const petal = 'M-4 -16C-15 -46 -16 -84 -4 -93Q0 -91 3 -94C16 -86 14 -46 4 -16Z';
  for (let index = 0; index < 24; index += 1) {
    const isBackRow = index < 12;
    const rotation = index * 30 + (isBackRow ? 15 : 0) + 9 * (random() - 0.5);
    const tone = darkenColor(color, isBackRow ? 0.06 : 0);
    drawTransformed(canvas, { ...center, rotation, scale: 0.9 + 0.12 * random() }, () => {
      drawCastShadow(canvas, petal, 1.4, { opacity: 0.26 });
      fillGradient(canvas, petal, [0, -16, 0, -90], [darkenColor(tone, 0.16), tone, tone]);
      strokePath(
        canvas,
        'M-2 -28Q-5 -56 -3 -80M2 -28Q5 -54 4 -74',
        darkenColor(color, 0.3),
        0.7,
        0.3,
      );
    });
  }
  const disc = getCircleOutline(100, 100, 24);
  drawCastShadow(canvas, disc, 2);
  fillGradient(
    canvas,
    disc,
    [84, 82, 116, 120],
    [lightenColor(POLLEN, 0.25), POLLEN, darkenColor(POLLEN, 0.3)],
  );
  const florets = createList(90, (index) => {
    const { x, y } = getPolarPoint(center, 2.4 * Math.sqrt(index), index * 0.382);
    return getCircleOutline(x, y, 0.7 + index / 130);
  });
  fillPath(canvas, florets.join(''), darkenColor(POLLEN, 0.5), 0.5);
}

function drawLavenderStalk(canvas, stem, color, random) {
  const bud = 'M0 0C-6 -6 -5 -15 0 -18C5 -15 6 -6 0 0Z';
  drawStem(canvas, stem, STALK_GREEN, 3);
  for (let index = 0; index < 2; index += 1) {
    const placement = { fraction: 0.24 + 0.12 * random(), angle: getSide(index) * 26, scale: 1 };
    drawOnStem(canvas, stem, placement, () =>
      fillPath(canvas, 'M0 0Q-8 -30 1 -54Q6 -28 0 0Z', lightenColor(STALK_GREEN, 0.25 * random())),
    );
  }
  for (let whorlIndex = 0; whorlIndex < 8; whorlIndex += 1) {
    const fraction = 0.58 + 0.42 * (whorlIndex / 7) ** 0.85;
    for (const angle of [-64, 64, -30, 30, 0]) {
      const tone =
        Math.abs(angle) > 40
          ? darkenColor(color, 0.25 * random())
          : lightenColor(color, 0.4 * random());
      const placement = {
        fraction,
        angle: angle + 18 * (random() - 0.5),
        scale: 1 - whorlIndex * 0.055,
      };
      drawOnStem(canvas, stem, placement, () => fillPath(canvas, bud, tone));
    }
  }
}

function drawLavender(canvas, { color }) {
  const random = createRandom(9);
  [
    [
      [74, 314],
      [54, 190],
      [18, 62],
    ],
    [
      [56, 314],
      [76, 190],
      [112, 48],
    ],
    [
      [65, 318],
      [68, 170],
      [62, 14],
    ],
  ].forEach((stem) => drawLavenderStalk(canvas, stem, color, random));
  const bow =
    'M60 264h12M60 268h12M66 266c-26 -20 -30 8 0 0c28 -18 28 10 0 0q-10 12 -20 20M66 266q8 14 20 18';
  strokePath(canvas, bow, BARK, 1.8);
}

export default {
  'leaf-sprig': drawLeafSprig,
  eucalyptus: drawEucalyptus,
  fern: drawFern,
  daisy: drawDaisy,
  lavender: drawLavender,
};
