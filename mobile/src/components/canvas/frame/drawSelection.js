// Everything here is drawn in screen points, so it keeps its size at any zoom.
import { CANVAS_COLORS } from '../../../constants/canvasColors';
import { createCenteredRect } from '../../../document/geometry';
import { IDENTITY_DELTA, transformBox } from '../../../document/transform';
import { applyTransform, drawWithPaint } from '../../../rendering/skiaObjects';
import { getFrameBox, listHandles } from '../handles';
import { findSwapTarget } from '../scene/selection';
import { convertToScreenBox, convertToScreenPoint } from '../viewport';

const OUTLINE_STYLES = [
  { color: CANVAS_COLORS.halo, strokeWidth: 3.5 },
  { color: CANVAS_COLORS.selection, strokeWidth: 2 },
];
const MEMBER_STYLES = [{ color: CANVAS_COLORS.selection, strokeWidth: 1 }];
const DROP_TARGET_STYLES = [{ color: CANVAS_COLORS.dropTarget }, ...OUTLINE_STYLES];
const CORNER_RADIUS = 6;
const ROTATE_RADIUS = 13;
const SIDE_HALF_LENGTH = 6;
const SIDE_THICKNESS = 5;
const BORDER_WIDTH = 1.5;

function drawBox(canvas, screenBox, styles) {
  'worklet';
  const rect = createCenteredRect(screenBox.width, screenBox.height);
  canvas.save();
  applyTransform(canvas, { ...screenBox, scale: 1 });
  for (const style of styles) drawWithPaint(style, (paint) => canvas.drawRect(rect, paint));
  canvas.restore();
}

function drawRoundHandle(canvas, radius) {
  'worklet';
  drawWithPaint({ color: CANVAS_COLORS.selection }, (paint) =>
    canvas.drawCircle(0, 0, radius + BORDER_WIDTH, paint),
  );
  drawWithPaint({ color: CANVAS_COLORS.handle }, (paint) => canvas.drawCircle(0, 0, radius, paint));
}

function drawSideHandle(canvas, direction) {
  'worklet';
  const x = direction.y * SIDE_HALF_LENGTH;
  const y = direction.x * SIDE_HALF_LENGTH;
  const drawLine = (paint) => canvas.drawLine(-x, -y, x, y, paint);
  const outerThickness = SIDE_THICKNESS + 2 * BORDER_WIDTH;
  drawWithPaint({ color: CANVAS_COLORS.selection, strokeWidth: outerThickness }, drawLine);
  drawWithPaint({ color: CANVAS_COLORS.handle, strokeWidth: SIDE_THICKNESS }, drawLine);
}

function drawRotateHandle(canvas) {
  'worklet';
  drawRoundHandle(canvas, ROTATE_RADIUS);
  // A clockwise arrow.
  drawWithPaint({ color: CANVAS_COLORS.handleIcon, strokeWidth: 1.6 }, (paint) => {
    canvas.drawArc(createCenteredRect(12, 12), 25, 310, false, paint);
    canvas.drawLine(6, -2, 6, -6, paint);
    canvas.drawLine(6, -2, 2, -2, paint);
  });
}

function drawHandles(canvas, screenBox, resizableSides, area) {
  'worklet';
  for (const handle of listHandles(screenBox, resizableSides, area)) {
    canvas.save();
    applyTransform(canvas, { ...handle, scale: 1, rotation: screenBox.rotation });
    if (handle.kind === 'scale') drawRoundHandle(canvas, CORNER_RADIUS);
    if (handle.kind === 'resize') drawSideHandle(canvas, handle.direction);
    if (handle.kind === 'rotate') drawRotateHandle(canvas);
    canvas.restore();
  }
}

function drawGuides(canvas, guides, pageSize, viewport) {
  'worklet';
  const { x, y } = convertToScreenPoint(guides, viewport);
  const pageEnd = convertToScreenPoint({ x: pageSize.width, y: pageSize.height }, viewport);
  drawWithPaint({ color: CANVAS_COLORS.guide, strokeWidth: 1.5 }, (paint) => {
    if (guides.x !== null) canvas.drawLine(x, viewport.y, x, pageEnd.y, paint);
    if (guides.y !== null) canvas.drawLine(viewport.x, y, pageEnd.x, y, paint);
  });
}

/** `transform` is the interaction that is changing the selection, if there is one. */
export function drawSelection(canvas, { scene, viewport, visibleArea }, transform) {
  'worklet';
  const { selection, pageSize } = scene;
  const delta = transform?.delta ?? IDENTITY_DELTA;
  const getScreenBox = (box) => convertToScreenBox(transformBox(box, delta), viewport);

  const swapTarget = transform && findSwapTarget(selection, transform);
  if (swapTarget) drawBox(canvas, convertToScreenBox(swapTarget.box, viewport), DROP_TARGET_STYLES);
  else if (transform?.guides) drawGuides(canvas, transform.guides, pageSize, viewport);

  for (const box of selection.memberBoxes) drawBox(canvas, getScreenBox(box), MEMBER_STYLES);
  const frameBox = getFrameBox(getScreenBox(selection.box), selection);
  drawBox(canvas, frameBox, OUTLINE_STYLES);
  if (selection.isMovable && !transform) {
    drawHandles(canvas, frameBox, selection.resizableSides, visibleArea);
  }
}
