// The drawing techniques that papers and decorations share. Outlines are SVG path data.
import { BlurStyle, ClipOp, PointMode, Skia, TileMode } from '@shopify/react-native-skia';

import { createRandom } from '../../utils/random';
import { getEllipseOutline } from '../outlines';
import { applyTransform, drawPathData, drawWithPaint, runWithDisposal } from '../skiaObjects';
import { HIGHLIGHT, SHADE } from './tones';

const BRUSH_STEP = 2.5;
const TEAR_STEP = 2.5;

// By sigma, of which the artwork has a fixed few. A native mask filter has no `dispose`.
const blurFilters = new Map();

export function createList(length, createItem) {
  return Array.from({ length: Math.ceil(length) }, (_, index) => createItem(index));
}

export function getCircleOutline(x, y, radius, radiusY = radius) {
  const rect = { x: x - radius, y: y - radiusY, width: 2 * radius, height: 2 * radiusY };
  return getEllipseOutline(rect);
}

/** Returns the point `radius` from `center`, clockwise from the top. A full circle is 1 turn. */
export function getPolarPoint(center, radius, turns) {
  const angle = 2 * Math.PI * turns;
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

/** Returns the points of a tear from `start` to `end`, within `depth` of the straight line. */
export function listTearPoints(start, end, depth, seed) {
  const random = createRandom(seed);
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const length = Math.hypot(deltaX, deltaY);
  const stepCount = Math.ceil(length / TEAR_STEP);
  let drift = 0;
  return createList(stepCount + 1, (step) => {
    drift = 0.95 * drift + 0.7 * (random() - 0.5);
    const offset = (depth * (0.88 * Math.tanh(drift) + 0.24 * (random() - 0.5))) / length;
    return {
      x: start.x + (deltaX * step) / stepCount + deltaY * offset,
      y: start.y + (deltaY * step) / stepCount - deltaX * offset,
    };
  });
}

export function fillPath(canvas, outline, color, opacity = 1) {
  drawPathData(canvas, outline, { color, opacity });
}

export function strokePath(canvas, outline, color, strokeWidth, opacity = 1) {
  drawPathData(canvas, outline, { color, strokeWidth, opacity });
}

/** Fills with evenly spaced `colors` along the line `[startX, startY, endX, endY]`. */
export function fillGradient(canvas, outline, [startX, startY, endX, endY], colors) {
  const shader = Skia.Shader.MakeLinearGradient(
    { x: startX, y: startY },
    { x: endX, y: endY },
    colors.map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  drawPathData(canvas, outline, { shader });
  shader.dispose();
}

export function drawTransformed(canvas, { x = 0, y = 0, scale = 1, rotation = 0 }, draw) {
  canvas.save();
  applyTransform(canvas, { x, y, scale, rotation });
  draw();
  canvas.restore();
}

export function drawClipped(canvas, outline, draw, clipOp = ClipOp.Intersect) {
  canvas.save();
  runWithDisposal((track) =>
    canvas.clipPath(track(Skia.Path.MakeFromSVGString(outline)), clipOp, true),
  );
  draw();
  canvas.restore();
}

/** Leaves `outline` unpainted, as a hole. */
export function drawOutside(canvas, outline, draw) {
  drawClipped(canvas, outline, draw, ClipOp.Difference);
}

function getBlurFilter(sigma) {
  if (!blurFilters.has(sigma)) {
    blurFilters.set(sigma, Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true));
  }
  return blurFilters.get(sigma);
}

export function drawBlurred(canvas, outline, sigma, style) {
  runWithDisposal((track) =>
    drawWithPaint(style, (paint) => {
      paint.setMaskFilter(getBlurFilter(sigma));
      canvas.drawPath(track(Skia.Path.MakeFromSVGString(outline)), paint);
    }),
  );
}

/** Draws the shadow of an object `elevation` above the page, lit from the top left. */
export function drawCastShadow(canvas, outline, elevation, style) {
  drawTransformed(canvas, { x: 0.4 * elevation, y: elevation }, () =>
    drawBlurred(canvas, outline, 0.9 * elevation, { color: SHADE, opacity: 0.32, ...style }),
  );
}

/** Draws one contour as a brush pen does: the line swells from its start and tapers to its end. */
export function drawBrushLine(canvas, outline, color, maxWidth) {
  runWithDisposal((track) => {
    const path = track(Skia.Path.MakeFromSVGString(outline));
    const contour = track(track(Skia.ContourMeasureIter(path, false, 4)).next());
    const length = contour.length();
    const stepCount = Math.max(12, Math.ceil(length / BRUSH_STEP));
    const points = createList(
      stepCount + 1,
      (step) => contour.getPosTan((length * step) / stepCount)[0],
    );
    drawWithPaint({ color, strokeWidth: maxWidth }, (paint) => {
      points.slice(1).forEach((end, step) => {
        const pressure = Math.sin(Math.PI * (step / stepCount) ** 0.7) ** 0.6;
        paint.setStrokeWidth(maxWidth * (0.3 + 0.62 * pressure + 0.08 * Math.sin(step / 9)));
        canvas.drawLine(points[step].x, points[step].y, end.x, end.y, paint);
      });
    });
  });
}

/** Scatters dots `size` wide over `area`, one for each `spacing` squared. */
export function drawSpecks(canvas, area, { spacing, size, seed, ...style }) {
  const random = createRandom(seed);
  const points = createList((area.width * area.height) / spacing ** 2, () => ({
    x: random() * area.width,
    y: random() * area.height,
  }));
  drawWithPaint({ ...style, strokeWidth: size }, (paint) =>
    canvas.drawPoints(PointMode.Points, points, paint),
  );
}

/** Scatters curved fibers up to `length` long over `area`, one for each `spacing` squared. */
export function drawFibers(canvas, area, { spacing, length, seed, ...style }) {
  const random = createRandom(seed);
  const formatOffset = () => ((random() - 0.5) * length).toFixed(1);
  const fibers = createList((area.width * area.height) / spacing ** 2, () => {
    const start = `${Math.round(random() * area.width)} ${Math.round(random() * area.height)}`;
    return `M${start}q${createList(4, formatOffset).join(' ')}`;
  });
  drawPathData(canvas, fibers.join(''), style);
}

/** Gives a flat fill the faint texture of paper. */
export function drawGrain(canvas, area) {
  drawSpecks(canvas, area, { spacing: 13, size: 1.2, seed: 1, color: SHADE, opacity: 0.07 });
  const fiberStyle = { color: HIGHLIGHT, opacity: 0.13, strokeWidth: 0.6 };
  drawFibers(canvas, area, { spacing: 22, length: 18, seed: 2, ...fiberStyle });
}

/** Returns horizontal lines across `area`, `pitch` apart from `top` down. */
export function getRowLines({ width, height }, pitch, top = pitch / 2) {
  return createList((height - top) / pitch, (row) => `M0 ${top + row * pitch}H${width}`).join('');
}

/** Returns vertical lines across `area`, `pitch` apart. */
export function getColumnLines({ width, height }, pitch) {
  return createList(width / pitch, (column) => `M${(column + 0.5) * pitch} 0V${height}`).join('');
}
