// The parts of a book that are not printed, in book space, on the unread side of the spine.
import { ClipOp } from '@shopify/react-native-skia';

import { drawRect } from '../skiaObjects';
import { createHorizontalGradient, PAPER_COLOR } from './faces';

const BOARD_CORNER_RADIUS = 0.022;
const BOARD_LINING_SHADE = '#00000026';
const HINGE_WIDTH = 0.05;
const HINGE_COLORS = ['#00000040', '#FFFFFF1F', '#00000000', '#00000030', '#FFFFFF26', '#FFFFFF00'];
const SPINE_COLORS = ['#00000059', '#FFFFFF14', '#FFFFFF30', '#FFFFFF05', '#00000033'];
const MAX_STACK_EDGE_COUNT = 4;
const STACK_EDGE_WIDTH = 0.0045;
const STACK_LINE_COLOR = '#BDB7AC';

export function fillWithGradient(canvas, rect, colors, opacity) {
  'worklet';
  const shader = createHorizontalGradient(rect.x, rect.x + rect.width, colors);
  drawRect(canvas, rect, { shader, opacity });
  shader.dispose();
}

/** The outer corners are round. */
export function clipToBoard(canvas, { boardRect }) {
  'worklet';
  const square = { x: 0, y: 0 };
  const round = { x: BOARD_CORNER_RADIUS, y: BOARD_CORNER_RADIUS };
  canvas.clipRRect(
    { rect: boardRect, topLeft: square, bottomLeft: square, topRight: round, bottomRight: round },
    ClipOp.Intersect,
    true,
  );
}

/** Draws the inside of a hard cover's board. A soft cover has none. */
export function drawBoard(canvas, layout) {
  'worklet';
  if (!layout.isHardCover) return;
  canvas.save();
  clipToBoard(canvas, layout);
  drawRect(canvas, layout.boardRect, { color: layout.spineColor });
  drawRect(canvas, layout.boardRect, { color: BOARD_LINING_SHADE });
  canvas.restore();
}

export function drawCoverFace(canvas, layout, face) {
  'worklet';
  const { boardRect, isHardCover } = layout;
  canvas.save();
  if (isHardCover) clipToBoard(canvas, layout);
  drawRect(canvas, boardRect, { shader: face });
  if (isHardCover) fillWithGradient(canvas, { ...boardRect, width: HINGE_WIDTH }, HINGE_COLORS, 1);
  canvas.restore();
}

/** The spine lies beside the cover's artwork, so it hides none of it. */
export function drawSpine(canvas, { boardRect, spineWidth, spineColor }) {
  'worklet';
  const rect = { ...boardRect, x: -spineWidth, width: spineWidth };
  drawRect(canvas, rect, { color: spineColor });
  fillWithGradient(canvas, rect, SPINE_COLORS, 1);
}

/** Draws the outer edges of the `pageCount` pages that lie under the top one. */
export function drawPageStack(canvas, { pageHeight }, pageCount) {
  'worklet';
  const edgeCount = Math.min(MAX_STACK_EDGE_COUNT, Math.ceil(Math.log2(1 + pageCount)));
  for (let depth = edgeCount; depth > 0; depth -= 1) {
    const inset = (depth * STACK_EDGE_WIDTH * Math.min(1, pageHeight)) / 2;
    const width = 1 + depth * STACK_EDGE_WIDTH;
    const rect = { x: 0, y: inset, width, height: pageHeight - 2 * inset };
    drawRect(canvas, rect, { color: PAPER_COLOR });
    drawRect(
      canvas,
      { ...rect, width: width - 0.6 * STACK_EDGE_WIDTH },
      { color: STACK_LINE_COLOR },
    );
  }
}
