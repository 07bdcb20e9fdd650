import { Skia } from '@shopify/react-native-skia';

import { isTransform } from '../gestures/interactions';
import { drawScene } from './drawScene';
import { drawSelection } from './drawSelection';
import { drawMagnifier } from './eyedropper';

/** On whole device pixels, a raster is copied instead of resampled. */
function alignViewport({ x, y, scale }, pixelRatio) {
  'worklet';
  const alignToPixel = (value) => Math.round(value * pixelRatio) / pixelRatio;
  return { x: alignToPixel(x), y: alignToPixel(y), scale };
}

function drawFrame(canvas, frame) {
  'worklet';
  const { scene, viewport, interactions, pixelRatio } = frame;
  const transform = interactions.findLast(isTransform);
  const pick = interactions.findLast(({ kind }) => kind === 'pick');
  const strokes = interactions.filter(({ kind }) => kind === 'stroke').map(({ stroke }) => stroke);

  drawScene(canvas, scene, alignViewport(viewport, pixelRatio), {
    delta: transform?.delta,
    strokes,
  });
  if (scene.selection) drawSelection(canvas, frame, transform);
  if (pick) drawMagnifier(canvas, frame, pick.point);
}

/**
 * Returns one frame of the canvas as an SkPicture, in screen points.
 *
 * @param {{ scene, viewport, interactions, visibleArea, pixelRatio }} frame
 */
export function recordFrame(frame) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (frame.scene) drawFrame(canvas, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
