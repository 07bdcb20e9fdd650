import { BlendMode, Skia } from '@shopify/react-native-skia';

import { drawWithPaint } from './skiaObjects';

/**
 * Returns the smoothed center line of a stroke: a quadratic B-spline from the first point to the
 * last. A single point gives a zero-length line, which round caps draw as a dot.
 *
 * @param {number[]} points x,y pairs.
 */
export function createStrokePath(points) {
  'worklet';
  const lastIndex = points.length - 2;
  const builder = Skia.PathBuilder.Make().moveTo(points[0], points[1]);
  for (let index = 2; index < lastIndex; index += 2) {
    const x = points[index];
    const y = points[index + 1];
    builder.quadTo(x, y, (x + points[index + 2]) / 2, (y + points[index + 3]) / 2);
  }
  const path = builder.lineTo(points[lastIndex], points[lastIndex + 1]).detach();
  builder.dispose();
  return path;
}

export function drawStrokePath(canvas, path, { tool, color, size, opacity }) {
  'worklet';
  const style =
    tool === 'eraser'
      ? { strokeWidth: size, blendMode: BlendMode.Clear }
      : { strokeWidth: size, color, opacity };
  drawWithPaint(style, (paint) => canvas.drawPath(path, paint));
}

/** An eraser clears the canvas, so draw it inside a group that holds only its own drawing. */
export function drawStroke(canvas, stroke) {
  'worklet';
  const path = createStrokePath(stroke.points);
  drawStrokePath(canvas, path, stroke);
  path.dispose();
}
