import { ClipOp, Skia } from '@shopify/react-native-skia';

import { CANVAS_COLORS } from '../../constants/canvasColors';
import { getRectCenter } from '../../document/geometry';
import { applyTransform } from '../../rendering';
import { drawRect, drawWithPaint } from '../../rendering/skiaObjects';
import { convertToScreenBox } from '../canvas/viewport';
import { listCropHandles } from './cropHandles';
import { getCropViewport } from './stageViewport';

const CORNER_HANDLE_RADIUS = 8;
const EDGE_HANDLE_RADIUS = 5;

function dimCroppedArea(canvas, photoRect, frameRect, { maskOutline, boxSize }) {
  'worklet';
  const center = getRectCenter(frameRect);
  const path = Skia.Path.MakeFromSVGString(maskOutline);
  canvas.save();
  canvas.clipRect(photoRect, ClipOp.Intersect, true);
  canvas.translate(center.x, center.y);
  canvas.scale(frameRect.width / boxSize.width, frameRect.height / boxSize.height);
  canvas.clipPath(path, ClipOp.Difference, true);
  drawWithPaint({ color: CANVAS_COLORS.croppedArea }, (paint) => canvas.drawPaint(paint));
  canvas.restore();
  path.dispose();
}

function drawGrid(canvas, rect) {
  'worklet';
  const { x, y, width, height } = rect;
  drawWithPaint({ color: CANVAS_COLORS.halo, strokeWidth: 0.75 }, (paint) => {
    for (const fraction of [1 / 3, 2 / 3]) {
      canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, paint);
      canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, paint);
    }
  });
  drawRect(canvas, rect, { color: CANVAS_COLORS.selection, strokeWidth: 2 });
}

function drawHandles(canvas, rect) {
  'worklet';
  for (const { x, y, direction } of listCropHandles(rect)) {
    const isCorner = direction.x !== 0 && direction.y !== 0;
    const radius = isCorner ? CORNER_HANDLE_RADIUS : EDGE_HANDLE_RADIUS;
    const drawCircle = (paint) => canvas.drawCircle(x, y, radius, paint);
    drawWithPaint({ color: CANVAS_COLORS.handle }, drawCircle);
    drawWithPaint({ color: CANVAS_COLORS.selection, strokeWidth: 2 }, drawCircle);
  }
}

export function drawCropFrame(canvas, { scene, cropRect, area }) {
  'worklet';
  const viewport = getCropViewport(cropRect, scene, area);
  const photoRect = convertToScreenBox({ x: 0, y: 0, ...scene.photoSize }, viewport);
  const frameRect = convertToScreenBox(cropRect, viewport);

  drawRect(canvas, photoRect, { shader: scene.checkerboard });
  canvas.save();
  applyTransform(canvas, { ...viewport, rotation: 0 });
  canvas.drawPicture(scene.pictures[0]);
  canvas.restore();

  dimCroppedArea(canvas, photoRect, frameRect, scene);
  drawGrid(canvas, frameRect);
  if (!scene.keepsFrame) drawHandles(canvas, frameRect);
}
