import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { applyTransform, drawStroke } from '../../../rendering';
import { drawWithPaint } from '../../../rendering/skiaObjects';
import { getRegionPageRect } from '../scene/regions';

function drawRaster(canvas, { image, region }) {
  'worklet';
  canvas.save();
  canvas.scale(1 / region.scale, 1 / region.scale);
  canvas.drawImageOptions(image, region.x, region.y, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
}

/** The overview fills what a pan or zoom uncovers outside the detailed raster. */
function drawRasters(canvas, [overview, detail]) {
  'worklet';
  canvas.save();
  if (detail) {
    drawRaster(canvas, detail);
    canvas.clipRect(getRegionPageRect(detail.region), ClipOp.Difference, false);
  }
  if (overview) drawRaster(canvas, overview);
  canvas.restore();
}

function drawPart(canvas, { picture, rasters, opacity = 1 }, strokes) {
  'worklet';
  // In a group of its own, the eraser clears this drawing only.
  const needsGroup = opacity < 1 || strokes.some((stroke) => stroke.tool === 'eraser');
  if (needsGroup) drawWithPaint({ opacity }, (paint) => canvas.saveLayer(paint));
  if (picture) canvas.drawPicture(picture);
  else drawRasters(canvas, rasters);
  for (const stroke of strokes) drawStroke(canvas, stroke);
  if (needsGroup) canvas.restore();
}

/** Draws the page under `viewport`, with the `delta` and `strokes` of unfinished gestures. */
export function drawScene(canvas, scene, viewport, { delta, strokes = [] } = {}) {
  'worklet';
  canvas.save();
  applyTransform(canvas, { ...viewport, rotation: 0 });
  canvas.clipRect({ x: 0, y: 0, ...scene.pageSize }, ClipOp.Intersect, false);
  for (const part of scene.parts) {
    canvas.save();
    if (part.isSelected && delta) applyTransform(canvas, delta);
    drawPart(canvas, part, part.isStrokeTarget ? strokes : []);
    canvas.restore();
  }
  canvas.restore();
}
