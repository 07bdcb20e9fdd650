import { BlendMode, Skia, TileMode } from '@shopify/react-native-skia';

import { clampToRange } from '../../utils/math';
import { drawGroup, runWithDisposal } from '../skiaObjects';

// Skia's dilate filter has a square kernel. A blur and a threshold grow the shape evenly instead:
// a blurred edge falls to THRESHOLD_ALPHA at THRESHOLD_DISTANCE standard deviations.
const THRESHOLD_ALPHA = 0.1;
const THRESHOLD_DISTANCE = 1.28;
const PASS_COUNT = 2;

function createOutlineFilter({ outlineColor, outlineWidth }, track) {
  const sigma = outlineWidth / PASS_COUNT / THRESHOLD_DISTANCE;
  // The slope that leaves about one pixel of anti-aliasing.
  const gain = clampToRange(2.5 * outlineWidth, { min: 8, max: 100 });
  const [red, green, blue] = Skia.Color(outlineColor);
  const threshold = track(
    Skia.ColorFilter.MakeMatrix(
      [
        [0, 0, 0, 0, red],
        [0, 0, 0, 0, green],
        [0, 0, 0, 0, blue],
        [0, 0, 0, gain, 0.5 - gain * THRESHOLD_ALPHA],
      ].flat(),
    ),
  );
  // A null input stands for the group's content.
  let silhouette = null;
  for (let pass = 0; pass < PASS_COUNT; pass += 1) {
    const blur = track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, silhouette));
    silhouette = track(Skia.ImageFilter.MakeColorFilter(threshold, blur));
  }
  return track(Skia.ImageFilter.MakeBlend(BlendMode.SrcOver, silhouette, null));
}

/** Draws the content of `draw` with a die-cut outline around its visible pixels. */
export function drawWithOutline(canvas, bounds, props, draw) {
  runWithDisposal((track) =>
    drawGroup(canvas, bounds, { imageFilter: createOutlineFilter(props, track) }, draw),
  );
}
