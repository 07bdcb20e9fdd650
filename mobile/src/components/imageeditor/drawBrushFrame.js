import { BlendMode, ClipOp } from '@shopify/react-native-skia';

import { applyTransform, drawStroke } from '../../rendering';
import { drawGroup, drawRect } from '../../rendering/skiaObjects';
import { convertToScreenBox } from '../canvas/viewport';

const REMOVED_AREA_OPACITY = 0.35;

/** `strokes` are those that the scene's pictures do not have yet. */
export function drawBrushFrame(canvas, { scene, viewport, strokes }) {
  'worklet';
  const { cropRect, checkerboard, showsRemovedArea } = scene;
  const [photoPicture, originalPicture] = scene.pictures;
  const bounds = { x: 0, y: 0, width: cropRect.width, height: cropRect.height };
  const drawCropped = (picture) => {
    canvas.save();
    canvas.translate(-cropRect.x, -cropRect.y);
    canvas.drawPicture(picture);
    canvas.restore();
  };
  const drawOriginal = (style) =>
    drawGroup(canvas, bounds, style, () => drawCropped(originalPicture));

  drawRect(canvas, convertToScreenBox(bounds, viewport), { shader: checkerboard });
  applyTransform(canvas, { ...viewport, rotation: 0 });
  canvas.clipRect(bounds, ClipOp.Intersect, true);
  if (showsRemovedArea) drawOriginal({ opacity: REMOVED_AREA_OPACITY });

  drawGroup(canvas, bounds, {}, () => {
    drawCropped(photoPicture);
    for (const stroke of strokes) {
      if (stroke.tool === 'erase') {
        drawStroke(canvas, { ...stroke, tool: 'eraser' });
      } else {
        drawGroup(canvas, bounds, {}, () => {
          drawStroke(canvas, { ...stroke, tool: 'brush' });
          drawOriginal({ blendMode: BlendMode.SrcIn });
        });
      }
    }
  });
}
