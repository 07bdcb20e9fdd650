import { formatPolygon, getHeartOutline } from '../../outlines';
import {
  createList,
  drawBlurred,
  drawCastShadow,
  drawOutside,
  drawTransformed,
  fillGradient,
  fillPath,
  getCircleOutline,
  getPolarPoint,
  strokePath,
} from '../painting';
import { darkenColor, getInkTone, HIGHLIGHT, lightenColor } from '../tones';
import { drawPaperPiece } from './paperPiece';

const STEEL = '#AEB5BD';
const THREAD = '#FBF3E1';

/** Returns the tones of a convex surface from its lit side; reversed, of a concave one. */
function listReliefTones(color, depth = 0.35) {
  return [lightenColor(color, depth), color, darkenColor(color, depth)];
}

function drawGlint(canvas, outline, strokeWidth, opacity = 0.75) {
  drawBlurred(canvas, outline, strokeWidth / 3, { color: HIGHLIGHT, strokeWidth, opacity });
}

function drawWire(canvas, outline, color, width) {
  drawCastShadow(canvas, outline, 1.8, { strokeWidth: width, opacity: 0.4 });
  strokePath(canvas, outline, darkenColor(color, 0.38), width);
  drawTransformed(canvas, { x: -0.1 * width, y: -0.1 * width }, () => {
    strokePath(canvas, outline, color, 0.66 * width);
    strokePath(canvas, outline, lightenColor(color, 0.8), 0.22 * width);
  });
}

function drawPushPin(canvas, { color }) {
  const tones = [color, ...listReliefTones(color, 0.32)];
  drawCastShadow(
    canvas,
    'M27 112L52 98C46 84 66 76 78 80C96 70 102 92 86 98C80 110 62 108 55 101Z',
    2.4,
    { opacity: 0.26 },
  );
  drawTransformed(canvas, { x: 27, y: 114, rotation: 22 }, () => {
    fillGradient(
      canvas,
      'M-2.4 -40H2.4V-9L0 0L-2.4 -9Z',
      [-2.4, 0, 2.4, 0],
      listReliefTones(STEEL, 0.6),
    );
    fillGradient(
      canvas,
      'M-27 -44C-27 -68 27 -68 27 -44C27 -29 -27 -29 -27 -44Z',
      [-27, 0, 27, 0],
      tones,
    );
    fillPath(canvas, getCircleOutline(1.5, -54, 15, 6.5), darkenColor(color, 0.3), 0.5);
    fillGradient(canvas, 'M-10 -92H10L13 -56C10 -49 -10 -49 -13 -56Z', [-13, 0, 13, 0], tones);
    fillPath(canvas, getCircleOutline(0, -85, 10.6, 5), darkenColor(color, 0.4), 0.55);
    fillGradient(canvas, 'M-21 -100H21V-94C21 -82 -21 -82 -21 -94Z', [-21, 0, 21, 0], tones);
    fillGradient(
      canvas,
      getCircleOutline(0, -100, 21, 9),
      [-21, -108, 21, -92],
      [lightenColor(color, 0.42), color],
    );
    drawGlint(canvas, 'M-5.5 -78L-7 -58M-21 -47Q-18 -40 -10 -38M-15 -96Q-8 -92 0 -92', 2.2);
  });
}

function drawThumbtack(canvas, { color }) {
  const head = getCircleOutline(39, 38, 32);
  drawCastShadow(canvas, head, 3.6, { opacity: 0.45 });
  fillGradient(canvas, head, [16, 14, 62, 62], [color, darkenColor(color, 0.5)]);
  const tones = [
    lightenColor(color, 0.6),
    lightenColor(color, 0.15),
    darkenColor(color, 0.3),
    color,
  ];
  fillGradient(canvas, getCircleOutline(39, 37.5, 29.5), [20, 14, 58, 62], tones);
  drawGlint(canvas, 'M20 33Q23 20 36 17', 5, 0.9);
  drawGlint(canvas, 'M62 47Q57 60 45 63', 2, 0.45);
}

function drawPaperClip(canvas, { color }) {
  const wire = 'M20 52V120a10.5 10.5 0 0 0 21 0V24a16 16 0 0 0 -32 0V140a21.5 21.5 0 0 0 43 0V46';
  drawWire(canvas, wire, color, 5);
}

function drawBinderClip(canvas, { color }) {
  const body = 'M8 88H122L125 148q0 6 -6 6H11q-6 0 -6 -6Z';
  drawCastShadow(canvas, body, 3.4, { opacity: 0.42 });
  const tones = [
    lightenColor(color, 0.32),
    color,
    darkenColor(color, 0.25),
    lightenColor(color, 0.1),
  ];
  fillGradient(canvas, body, [0, 88, 0, 146], tones);
  const rims = 'M5 142H42v13H9q-4 0 -4 -5ZM88 142H125v8q0 5 -4 5H88Z';
  fillGradient(canvas, rims, [0, 142, 0, 155], listReliefTones(color, 0.42));
  drawGlint(canvas, 'M13 92H117', 1.6, 0.4);
  const handle =
    'M42 149q6 0 6.5 -7L54 72C54 56 38 50 38 32a27 26 0 0 1 54 0C92 50 76 56 76 72L81.5 142q0.5 7 6.5 7';
  drawWire(canvas, handle, STEEL, 5.4);
}

function drawPhotoCorner(canvas, artwork) {
  drawPaperPiece(canvas, 'M2 2H98V12L62 42H42V62L12 98H2Z', artwork, () => {
    const ink = getInkTone(artwork.color, 0.4);
    strokePath(canvas, 'M10 10H86L58 34H34V58L10 86Z', ink, 1.4);
    fillPath(canvas, 'M17 17H40L24 24L17 40Z', ink);
  });
}

function drawLaceCorner(canvas, artwork) {
  const eyelets = createList(6, (index) =>
    getCircleOutline(89 - 16 * index, 11 + 15.6 * index, 3.2),
  );
  const pinholes = createList(7, (index) =>
    getCircleOutline(72 - 10.3 * index, 10 + 10.3 * index, 1.6),
  );
  const petals =
    'M14 14Q34 18 35 35Q18 34 14 14ZM22 11Q38 4 52 13Q38 21 22 11ZM11 22Q4 38 13 52Q21 38 11 22Z';
  drawOutside(canvas, [...eyelets, ...pinholes, petals].join(''), () =>
    drawPaperPiece(canvas, `M2 2H98${'a11.5 11.5 0 0 1 -16 16'.repeat(6)}Z`, artwork),
  );
}

function drawButton(canvas, { color }) {
  const diagonal = [18, 16, 90, 92];
  drawCastShadow(canvas, getCircleOutline(54, 53, 49), 3, { opacity: 0.42 });
  fillGradient(canvas, getCircleOutline(54, 53, 49), diagonal, listReliefTones(color, 0.28));
  fillGradient(
    canvas,
    getCircleOutline(54, 53, 38),
    diagonal,
    listReliefTones(color, 0.5).reverse(),
  );
  fillGradient(
    canvas,
    getCircleOutline(54, 53, 34),
    diagonal,
    listReliefTones(color, 0.1).reverse(),
  );
  const holes = [
    [43, 42],
    [65, 42],
    [43, 64],
    [65, 64],
  ].map(([x, y]) => getCircleOutline(x, y, 5.6));
  fillPath(canvas, holes.join(''), darkenColor(color, 0.68));
  drawWire(canvas, 'M42 43L64 65M44.5 41L66 62.5', THREAD, 3);
  drawWire(canvas, 'M64 41L42 63M66 43.5L44.5 65', THREAD, 3);
  drawGlint(canvas, 'M13 40Q20 17 43 11', 3);
}

function drawWaxSeal(canvas, { color }) {
  const getEdgePoint = (index) => {
    const angle = (index * Math.PI) / 90;
    const swell =
      2 * Math.sin(2 * angle) + 1.6 * Math.sin(7 * angle + 1) + 1.1 * Math.sin(11 * angle);
    return getPolarPoint({ x: 84, y: 83 }, 75 + swell, index / 180);
  };
  const puddle = formatPolygon(createList(180, getEdgePoint));
  const diagonal = [30, 24, 138, 142];
  drawCastShadow(canvas, puddle, 3.2, { opacity: 0.45 });
  fillGradient(canvas, puddle, diagonal, listReliefTones(color, 0.22));
  drawCastShadow(canvas, getCircleOutline(84, 83, 61), 2.4);
  fillGradient(canvas, getCircleOutline(84, 83, 61), diagonal, listReliefTones(color, 0.3));
  fillGradient(
    canvas,
    getCircleOutline(84, 83, 54),
    diagonal,
    listReliefTones(color, 0.55).reverse(),
  );
  fillGradient(canvas, getCircleOutline(84, 83, 51), diagonal, [darkenColor(color, 0.2), color]);
  const beads = createList(30, (index) => {
    const { x, y } = getPolarPoint({ x: 84, y: 83 }, 44, index / 30);
    return getCircleOutline(x, y, 1.7);
  });
  const emblem = getHeartOutline({ x: 58, y: 62, width: 52, height: 48 }) + beads.join('');
  drawCastShadow(canvas, emblem, 1.5, { opacity: 0.6 });
  fillGradient(canvas, emblem, [56, 54, 108, 112], [lightenColor(color, 0.3), color]);
  drawGlint(canvas, 'M30 64Q40 36 68 28M64 76Q65 68 72 67', 2.6, 0.55);
}

export default {
  'push-pin': drawPushPin,
  thumbtack: drawThumbtack,
  'paper-clip': drawPaperClip,
  'binder-clip': drawBinderClip,
  'photo-corner': drawPhotoCorner,
  'lace-corner': drawLaceCorner,
  button: drawButton,
  'wax-seal': drawWaxSeal,
};
