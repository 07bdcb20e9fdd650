import { expandRect, getCorners } from '../../../document/geometry';
import { formatPolygon, getRoundedOutline } from '../../outlines';
import {
  createList,
  drawCastShadow,
  fillGradient,
  fillPath,
  getColumnLines,
  getRowLines,
  listTearPoints,
  strokePath,
} from '../painting';
import {
  darkenColor,
  lightenColor,
  RULE_BLUE,
  RULE_RED,
  selectInk,
  setAlpha,
  SHADE,
} from '../tones';
import { drawPaperPiece, drawPaperSurface } from './paperPiece';

const GRAPH_GREEN = '#7FB5A5';
const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];
const TEAR_DEPTH = 7;

/** A tear exposes the paper's pale core, in a strip of varying width. */
function drawTornPaper(canvas, artwork, tornEdges, drawPrint) {
  const { width, height, color } = artwork;
  const corners = getCorners(expandRect({ x: 0, y: 0, width, height }, -TEAR_DEPTH));
  const edges = corners.map((start, edge) => {
    const end = corners[(edge + 1) % 4];
    if (!tornEdges.includes(edge)) return { face: [start, end], core: [start, end] };
    const face = listTearPoints(start, end, TEAR_DEPTH, 7 * tornEdges.length + edge);
    const otherTear = listTearPoints(start, end, TEAR_DEPTH / 2, 90 + edge);
    const axis = edge === TOP || edge === BOTTOM ? 'y' : 'x';
    const meanOffset = ((edge === TOP || edge === LEFT ? -1 : 1) * TEAR_DEPTH) / 2;
    const core = face.map((point, index) => ({
      ...point,
      [axis]: point[axis] + meanOffset + otherTear[index][axis] - start[axis],
    }));
    return { face, core };
  });
  const coreOutline = formatPolygon(edges.flatMap(({ core }) => core));
  drawCastShadow(canvas, coreOutline, 2.2);
  fillPath(canvas, coreOutline, lightenColor(color, 0.82));
  drawPaperSurface(canvas, formatPolygon(edges.flatMap(({ face }) => face)), artwork, drawPrint);
}

function drawGraphScrap(canvas, artwork) {
  const ink = selectInk(artwork.color, GRAPH_GREEN);
  drawTornPaper(canvas, artwork, [RIGHT, BOTTOM], () => {
    strokePath(canvas, getRowLines(artwork, 14) + getColumnLines(artwork, 14), ink, 0.7, 0.55);
    strokePath(canvas, getRowLines(artwork, 70) + getColumnLines(artwork, 70), ink, 1.3, 0.6);
  });
}

/** The left edge was pulled from a spiral binding, which tore each hole open. */
function drawNotebookPage(canvas, artwork) {
  const { width, height, color } = artwork;
  const holeCount = Math.floor(height / 28);
  const holes = createList(holeCount, (index) => {
    const y = height - ((index + 0.5) * height) / holeCount;
    const fray = 2.5 + 2.5 * Math.sin(index * 2.4);
    return `L${fray} ${y + 7}l4 -3L13 ${y + 2.5}a6.5 6.5 0 1 0 0 -5l-5 ${-fray / 2}L${5 - fray} ${y - 5}`;
  });
  const outline = `M2 0H${width - 12}q12 0 12 12V${height - 12}q0 12 -12 12H3${holes.join('')}Z`;
  drawPaperPiece(canvas, outline, artwork, () => {
    strokePath(canvas, getRowLines(artwork, 26, 56), selectInk(color, RULE_BLUE), 1.1, 0.75);
    strokePath(canvas, `M46 0V${height}`, selectInk(color, RULE_RED), 1.3, 0.85);
  });
}

function drawStickyNote(canvas, artwork) {
  const { width, height, color } = artwork;
  const [right, bottom] = [width - 4, height - 6];
  const outline = `M4 2H${right}Q${right - 1} ${height / 2} ${right + 2} ${bottom - 44}q-12 28 -48 43Q${width / 2} ${bottom + 2} 6 ${bottom}Q3 ${height / 2} 4 2Z`;
  drawCastShadow(canvas, `M12 14H${right - 8}V${bottom - 30}l-26 24L10 ${bottom - 2}Z`, 5);
  drawPaperSurface(canvas, outline, artwork);
  const adhesiveTones = [0.07, 0.05, 0].map((alpha) => setAlpha(SHADE, alpha));
  fillGradient(canvas, outline, [0, 0, 0, 64], adhesiveTones);
  const curl = `M${right + 2} ${bottom - 44}q-12 28 -48 43q16 -14 15 -34q18 3 33 -9Z`;
  drawCastShadow(canvas, curl, 1.4);
  const curlTones = [lightenColor(color, 0.6), lightenColor(color, 0.3), darkenColor(color, 0.14)];
  fillGradient(canvas, curl, [right - 31, bottom - 35, right - 16, bottom - 18], curlTones);
}

function drawIndexCard(canvas, artwork) {
  const { width, height, color } = artwork;
  drawPaperPiece(canvas, getRoundedOutline({ x: 0, y: 0, width, height }, 9), artwork, () => {
    strokePath(canvas, `M0 46H${width}M0 50H${width}`, selectInk(color, RULE_RED), 1.2);
    strokePath(canvas, getRowLines(artwork, 27, 77), selectInk(color, RULE_BLUE), 1.1, 0.75);
  });
}

export default {
  'torn-note': (canvas, artwork) => drawTornPaper(canvas, artwork, [TOP, RIGHT, BOTTOM, LEFT]),
  'torn-strip': (canvas, artwork) => drawTornPaper(canvas, artwork, [TOP, BOTTOM]),
  'graph-scrap': drawGraphScrap,
  'notebook-page': drawNotebookPage,
  'sticky-note': drawStickyNote,
  'index-card': drawIndexCard,
};
