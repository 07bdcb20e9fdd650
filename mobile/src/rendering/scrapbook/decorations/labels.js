import { expandRect } from '../../../document/geometry';
import { getRectangleOutline, getRoundedOutline, getStarOutline } from '../../outlines';
import { getStampOutline } from '../../photo/borders';
import {
  createList,
  drawBrushLine,
  drawCastShadow,
  drawOutside,
  fillGradient,
  fillPath,
  getCircleOutline,
  getColumnLines,
  getPolarPoint,
  drawClipped,
  strokePath,
} from '../painting';
import { darkenColor, getInkTone, HIGHLIGHT, lightenColor, selectInk } from '../tones';
import { drawPaperPiece } from './paperPiece';

const LABEL_RED = '#B5473C';
const TWINE = '#8A6A45';

const getInsetRect = ({ width, height }, inset) =>
  expandRect({ x: 0, y: 0, width, height }, -inset);

/** Returns a rectangle with a quarter circle cut out of each corner. */
function getNotchedOutline({ x, y, width, height }, radius) {
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 0`;
  return [
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}

function drawClassicLabel(canvas, artwork) {
  const ink = selectInk(artwork.color, LABEL_RED);
  drawPaperPiece(canvas, getNotchedOutline(getInsetRect(artwork, 0), 20), artwork, () => {
    strokePath(canvas, getNotchedOutline(getInsetRect(artwork, 10), 19), ink, 5);
    strokePath(canvas, getNotchedOutline(getInsetRect(artwork, 18), 19), ink, 1.3);
  });
}

function drawTicket(canvas, artwork) {
  const { width, height, color } = artwork;
  const ink = getInkTone(color, 0.5);
  const stubX = width - 66;
  const notches = createList((height - 36) / 15, (index) =>
    [0, width].map((x) => getCircleOutline(x, 23 + index * 15, 4)).join(''),
  );
  const perforations = createList(height / 10, (index) => getCircleOutline(stubX, index * 10, 1.7));
  const stubNotches = getCircleOutline(stubX, 0, 8) + getCircleOutline(stubX, height, 8);
  drawOutside(canvas, [...notches, ...perforations, stubNotches].join(''), () =>
    drawPaperPiece(canvas, getNotchedOutline(getInsetRect(artwork, 0), 13), artwork, () => {
      const frame = { x: 20, y: 16, width: stubX - 34, height: height - 32 };
      strokePath(canvas, getRoundedOutline(frame, 9), ink, 2.6);
      strokePath(canvas, getRoundedOutline(expandRect(frame, -5), 5), ink, 0.9);
      for (const [offset, side] of [
        [-34, 14],
        [0, 26],
        [34, 14],
      ]) {
        const corner = { x: stubX + 31 - side / 2, y: (height - side) / 2 + offset };
        fillPath(canvas, getStarOutline({ ...corner, width: side, height: side }), ink);
      }
    }),
  );
}

function drawLuggageTag(canvas, artwork) {
  const { width, height, color } = artwork;
  const middle = height / 2;
  const outline = `M52 0H${width - 8}q8 0 8 8V${height - 8}q0 8 -8 8H52L14 ${height - 40}V40Z`;
  drawOutside(canvas, getCircleOutline(42, middle, 7), () => {
    drawPaperPiece(canvas, outline, artwork);
    drawCastShadow(canvas, getCircleOutline(42, middle, 17), 0.8);
    fillPath(canvas, getCircleOutline(42, middle, 17), getInkTone(color, 0.28));
  });
  const twine = `M39 ${middle}L10 ${middle - 3}c-24 -6 -22 -34 -8 -48s2 -26 -8 -28M39 ${middle + 2}L10 ${middle - 1}c-20 2 -26 22 -16 38s0 26 -8 30`;
  drawCastShadow(canvas, twine, 1.5, { strokeWidth: 3 });
  strokePath(canvas, twine, TWINE, 3.4);
  strokePath(canvas, twine, lightenColor(TWINE, 0.45), 1.1);
  fillPath(canvas, getCircleOutline(10, middle - 2, 4, 5.5), darkenColor(TWINE, 0.12));
}

function drawRibbon(canvas, artwork) {
  const { width, height, color } = artwork;
  const bottom = height - 20;
  for (const [edgeX, direction] of [
    [0, 1],
    [width, -1],
  ]) {
    const getX = (distance) => edgeX + direction * distance;
    const tail = `M${edgeX} 30Q${getX(36)} 22 ${getX(76)} 26V${height - 2}Q${getX(36)} ${height - 6} ${getX(2)} ${height}L${getX(24)} ${height / 2 + 13}Z`;
    drawPaperPiece(canvas, tail, { ...artwork, color: darkenColor(color, 0.16) });
    const fold = `M${getX(46)} ${bottom}H${getX(76)}V${height - 2}Z`;
    fillPath(canvas, fold, darkenColor(color, 0.48));
  }
  const band = getRoundedOutline({ x: 46, y: 8, width: width - 92, height: bottom - 8 }, 2);
  const getStitches = (index) => `M${53 + index * 12} 16h6M${53 + index * 12} ${bottom - 8}h6`;
  const stitches = createList((width - 110) / 12, getStitches).join('');
  const thread = selectInk(color, getInkTone(color), lightenColor(color, 0.7));
  drawPaperPiece(canvas, band, artwork, () => strokePath(canvas, stitches, thread, 1.4));
}

/** The glossy plastic tape of an embossing label maker. It whitens where it is bent. */
function drawLabelStrip(canvas, { width, height, color }) {
  const outline = `M5 2H${width - 1}L${width - 5} ${height - 2}H1Z`;
  const tones = [lightenColor(color, 0.2), color, color, color, darkenColor(color, 0.25)];
  drawCastShadow(canvas, outline, 1.8);
  fillGradient(canvas, outline, [0, 0, 0, height], tones);
  drawClipped(canvas, outline, () => {
    strokePath(canvas, getColumnLines({ width, height }, 30), HIGHLIGHT, 12, 0.025);
    strokePath(canvas, `M0 10H${width}M0 ${height - 10}H${width}`, HIGHLIGHT, 1.2, 0.22);
    strokePath(canvas, `M${width - 17} 0l-4 ${height}`, HIGHLIGHT, 2, 0.3);
  });
}

function drawPostageStamp(canvas, artwork) {
  const outline = getStampOutline(getInsetRect(artwork, 0), 15);
  const ink = selectInk(artwork.color, getInkTone(artwork.color), HIGHLIGHT);
  drawPaperPiece(canvas, outline, { ...artwork, color: '#FFFCF4' }, () => {
    fillPath(canvas, getRectangleOutline(getInsetRect(artwork, 16)), artwork.color);
    const { width, height } = artwork;
    const frame = getNotchedOutline(getInsetRect(artwork, 24), 9);
    strokePath(canvas, frame, ink, 1.5, 0.85);
    drawClipped(canvas, frame, () => {
      const farRidge = `M0 ${height - 58}L${0.32 * width} ${height - 116}l22 30l14 -14L${width} ${height - 30}V${height}H0Z`;
      const nearRidge = `M0 ${height - 40}Q${0.3 * width} ${height - 72} ${0.55 * width} ${height - 52}T${width} ${height - 76}V${height}H0Z`;
      fillPath(canvas, getCircleOutline(width - 64, 70, 19), ink, 0.5);
      fillPath(canvas, farRidge, ink, 0.3);
      fillPath(canvas, nearRidge, darkenColor(artwork.color, 0.22));
    });
  });
}

function drawScallopedSeal(canvas, artwork) {
  const center = { x: 120, y: 120 };
  const scallops = createList(24, (index) => {
    const { x, y } = getPolarPoint(center, 110, (index + 1) / 24);
    return `A17 17 0 0 1 ${x} ${y}`;
  });
  const beads = createList(48, (index) => {
    const { x, y } = getPolarPoint(center, 99, index / 48);
    return getCircleOutline(x, y, 2);
  });
  const { color } = artwork;
  const ink = selectInk(color, getInkTone(color), lightenColor(color, 0.8));
  drawPaperPiece(canvas, `M120 10${scallops.join('')}Z`, artwork, () => {
    fillPath(canvas, beads.join(''), ink);
    strokePath(canvas, getCircleOutline(120, 120, 89), ink, 1.8);
  });
}

/** The ink line is slightly out of register with the paper, as in a hand-cut drawing. */
function drawSpeechBubble(canvas, artwork) {
  const outline =
    'M138 4C220 0 278 36 277 92S214 180 124 178C104 200 76 214 44 217C60 200 66 186 66 168C26 154 3 126 3 92C3 42 60 8 138 4Z';
  const ink = getInkTone(artwork.color, 0.85);
  drawPaperPiece(canvas, outline, artwork);
  const line =
    'M112 17C200 4 266 40 266 92S208 170 119 167C106 183 88 195 67 202C74 188 77 176 76 160C36 148 14 124 14 92C14 54 60 20 146 21';
  drawBrushLine(canvas, line, ink, 4.2);
  drawBrushLine(canvas, 'M222 52Q244 66 247 90', ink, 3);
}

export default {
  'classic-label': drawClassicLabel,
  ticket: drawTicket,
  'luggage-tag': drawLuggageTag,
  ribbon: drawRibbon,
  'label-strip': drawLabelStrip,
  'postage-stamp': drawPostageStamp,
  'scalloped-seal': drawScallopedSeal,
  'speech-bubble': drawSpeechBubble,
};
