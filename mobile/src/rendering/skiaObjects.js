// Skia objects own native memory. These helpers dispose the short-lived ones after use.
import { FillType, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

/**
 * @typedef {object} Style
 * @property {string} [color]
 * @property {number} [opacity] Multiplies the alpha of `color`.
 * @property {number} [strokeWidth] Strokes the geometry, with round caps, instead of filling it.
 * @property {number} [strokeJoin] Round by default.
 * @property {number} [blendMode]
 * @property {object} [shader]
 * @property {object} [colorFilter]
 * @property {object} [imageFilter]
 */

/** Calls `draw` with a temporary paint for `style`. */
export function drawWithPaint(style, draw) {
  'worklet';
  const paint = Skia.Paint();
  const color = Skia.Color(style.color ?? '#000000');
  color[3] *= style.opacity ?? 1;
  paint.setColor(color);
  if (style.strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(style.strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(style.strokeJoin ?? StrokeJoin.Round);
  }
  if (style.blendMode !== undefined) paint.setBlendMode(style.blendMode);
  if (style.shader) paint.setShader(style.shader);
  if (style.colorFilter) paint.setColorFilter(style.colorFilter);
  if (style.imageFilter) paint.setImageFilter(style.imageFilter);
  draw(paint);
  paint.dispose();
}

export function disposeObjects(objects) {
  'worklet';
  for (const object of objects) object.dispose();
}

/** Runs `callback(track)`, then disposes each object that was passed through `track`. */
export function runWithDisposal(callback) {
  'worklet';
  const objects = [];
  try {
    return callback((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    disposeObjects(objects);
  }
}

export function drawRect(canvas, rect, style) {
  'worklet';
  drawWithPaint(style, (paint) => canvas.drawRect(rect, paint));
}

/** Draws SVG path data. `style.evenOdd` selects that fill rule. */
export function drawPathData(canvas, pathData, style) {
  runWithDisposal((track) => {
    let path = track(Skia.Path.MakeFromSVGString(pathData));
    if (style.evenOdd) {
      const builder = track(Skia.PathBuilder.Make());
      path = track(builder.addPath(path).setFillType(FillType.EvenOdd).detach());
    }
    drawWithPaint(style, (paint) => canvas.drawPath(path, paint));
  });
}

/** Composites what `draw` draws inside `bounds` as one image, with `style`. */
export function drawGroup(canvas, bounds, style, draw) {
  'worklet';
  // The native `saveLayer` keeps a dangling pointer to bounds given as a plain object.
  const rect = Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
  drawWithPaint(style, (paint) => canvas.saveLayer(paint, rect));
  draw();
  canvas.restore();
}

/** Returns an SkPicture of what `draw(canvas)` draws inside `bounds`. */
export function recordPicture(bounds, draw) {
  'worklet';
  return runWithDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording(bounds));
    return recorder.finishRecordingAsPicture();
  });
}

export function applyTransform(canvas, { x, y, scale, rotation }) {
  'worklet';
  canvas.translate(x, y);
  canvas.rotate(rotation, 0, 0);
  canvas.scale(scale, scale);
}
