// Each function draws a turning leaf in book space. `faces` is a result of `createLeafFaces`.
import { ClipOp } from '@shopify/react-native-skia';

import { drawRect } from '../skiaObjects';
import { clipToBoard, drawBoard, drawCoverFace, fillWithGradient } from './binding';
import { computeCurl, getCurlBounds } from './curlGeometry';

// In page widths, above the book.
const CAMERA_HEIGHT = 5;
// With one page on screen, the board has left the screen soon after it stands upright.
const SINGLE_PAGE_SWING_RADIANS = 0.58 * Math.PI;
const BOARD_SHADOW_COLORS = ['#000000A6', '#00000080', '#00000047', '#00000014', '#00000000'];
const BOARD_EDGE_COLORS = ['#FFFFFF47', '#FFFFFF0F', '#00000040'];
const MAX_BOARD_SHADE = 0.42;

/** The shader draws the leaf's shadows too. */
export function drawSoftLeaf(canvas, { layout, curlEffect }, faces, pose) {
  'worklet';
  const { pageHeight, pageWidth, pixelRatio, isSpread } = layout;
  const curl = computeCurl(pose, pageHeight);
  const { normal, offset, radius, lift } = curl;
  const camera = [isSpread ? 0 : 0.5, pageHeight / 2, CAMERA_HEIGHT];
  const pixelSize = 1 / (pageWidth * pixelRatio);
  const shader = curlEffect.makeShaderWithChildren(
    [1, pageHeight, ...camera, normal.x, normal.y, offset, radius, lift, pixelSize],
    [faces.front, faces.back],
  );
  drawRect(canvas, getCurlBounds(curl, layout.pageRect), { shader });
  shader.dispose();
}

function drawBoardShadow(canvas, { boardRect }, cosine, sine) {
  'worklet';
  const width = Math.max(0, cosine) * boardRect.width + 0.75 * sine;
  const opacity = cosine > 0 ? 1 : sine;
  canvas.save();
  canvas.clipRect(boardRect, ClipOp.Intersect, true);
  fillWithGradient(canvas, { ...boardRect, width }, BOARD_SHADOW_COLORS, opacity);
  canvas.restore();
}

/** The board's thickness faces the camera as the board stands up. */
function drawBoardEdge(
  canvas,
  { boardRect, boardThickness, pageHeight, spineColor },
  cosine,
  sine,
) {
  'worklet';
  const magnification = CAMERA_HEIGHT / (CAMERA_HEIGHT - boardRect.width * sine);
  const width = boardThickness * sine * magnification;
  const height = (boardRect.height - 2 * boardThickness * Math.abs(cosine)) * magnification;
  const edgeX = boardRect.width * cosine * magnification;
  const rect = {
    x: edgeX - (width * (1 - cosine)) / 2,
    y: (pageHeight - height) / 2,
    width,
    height,
  };
  drawRect(canvas, rect, { color: spineColor });
  fillWithGradient(canvas, rect, BOARD_EDGE_COLORS, 1);
}

/** Draws a hard cover, which rotates around the spine as one rigid board. */
export function drawRigidLeaf(canvas, { layout }, faces, { progress }) {
  'worklet';
  const angle = progress * (layout.isSpread ? Math.PI : SINGLE_PAGE_SWING_RADIANS);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  drawBoardShadow(canvas, layout, cosine, sine);

  // Projects the board onto the book from a camera above the middle of the spine.
  const perspective = -sine / CAMERA_HEIGHT;
  canvas.save();
  canvas.concat([cosine, 0, 0, (perspective * layout.pageHeight) / 2, 1, 0, perspective, 0, 1]);
  clipToBoard(canvas, layout);
  if (cosine > 0) {
    drawCoverFace(canvas, layout, faces.front);
  } else {
    drawBoard(canvas, layout);
    drawRect(canvas, layout.pageRect, { shader: faces.back });
  }
  drawRect(canvas, layout.boardRect, { opacity: MAX_BOARD_SHADE * (1 - Math.abs(cosine)) });
  canvas.restore();

  drawBoardEdge(canvas, layout, cosine, sine);
}
