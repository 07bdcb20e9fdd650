import { AlphaType, ClipOp, ColorType, Skia } from '@shopify/react-native-skia';

import { CANVAS_COLORS } from '../../../constants/canvasColors';
import { createCenteredRect } from '../../../document/geometry';
import { drawWithPaint } from '../../../rendering/skiaObjects';
import { clampToRange } from '../../../utils/math';
import { convertToScreenPoint, createViewport } from '../viewport';
import { drawScene } from './drawScene';

const MAGNIFICATION = 4;
// In screen points.
const RADIUS = 44;
const RING_WIDTH = 10;
const FINGER_DISTANCE = 84;

/** A touch beside the page samples its nearest edge. */
function clampToPage(point, { width, height }) {
  'worklet';
  return {
    x: clampToRange(point.x, { min: 0.5, max: width - 0.5 }),
    y: clampToRange(point.y, { min: 0.5, max: height - 0.5 }),
  };
}

/** Returns the color at a page point as `#RRGGBB`. */
export function readSceneColor(scene, pagePoint) {
  'worklet';
  const surface = Skia.Surface.Make(1, 1);
  const point = clampToPage(pagePoint, scene.pageSize);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  drawScene(canvas, scene, createViewport(point, { x: 0.5, y: 0.5 }, 1));
  const image = surface.makeImageSnapshot();
  const [red, green, blue] = image.readPixels(0, 0, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  surface.dispose();
  const digits = [red, green, blue].map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** The magnifier is above the finger. Near the top edge it moves around to the finger's side. */
function getMagnifierCenter(touch, area) {
  'worklet';
  const outerRadius = RADIUS + RING_WIDTH;
  const rise = clampToRange(touch.y - outerRadius, { min: 0, max: FINGER_DISTANCE });
  const sideDistance = Math.sqrt(FINGER_DISTANCE ** 2 - rise ** 2);
  const x = touch.x + (touch.x < area.width / 2 ? sideDistance : -sideDistance);
  return {
    x: clampToRange(x, { min: outerRadius, max: area.width - outerRadius }),
    y: Math.max(outerRadius, touch.y - rise),
  };
}

function drawRing(canvas, radius, strokeWidth, color) {
  'worklet';
  drawWithPaint({ color, strokeWidth }, (paint) => canvas.drawCircle(0, 0, radius, paint));
}

export function drawMagnifier(canvas, { scene, viewport, visibleArea }, pagePoint) {
  'worklet';
  const point = clampToPage(pagePoint, scene.pageSize);
  const center = getMagnifierCenter(convertToScreenPoint(point, viewport), visibleArea);
  canvas.save();
  canvas.translate(center.x, center.y);

  canvas.save();
  const circle = Skia.RRectXY(createCenteredRect(2 * RADIUS, 2 * RADIUS), RADIUS, RADIUS);
  canvas.clipRRect(circle, ClipOp.Intersect, true);
  drawWithPaint({ color: CANVAS_COLORS.handleIcon }, (paint) => canvas.drawPaint(paint));
  drawScene(canvas, scene, createViewport(point, { x: 0, y: 0 }, viewport.scale * MAGNIFICATION));
  canvas.restore();

  drawRing(canvas, RADIUS, RING_WIDTH + 6, CANVAS_COLORS.shadow);
  drawRing(canvas, RADIUS, RING_WIDTH + 4, CANVAS_COLORS.handle);
  drawRing(canvas, RADIUS, RING_WIDTH, readSceneColor(scene, point));
  // Marks the sampled point, on light and dark colors.
  drawRing(canvas, 4, 3, CANVAS_COLORS.handle);
  drawRing(canvas, 4, 1, CANVAS_COLORS.handleIcon);
  canvas.restore();
}
