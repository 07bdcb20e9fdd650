import { Skia } from '@shopify/react-native-skia';

import { drawGroup } from './skiaObjects';

/** Returns how far the shadow reaches beyond the content that casts it. */
export function getShadowExtent({ offsetY, sigma }) {
  return offsetY + 3 * sigma;
}

/** Draws the content of `draw` over a shadow of its visible pixels. */
export function drawWithShadow(canvas, bounds, { offsetX, offsetY, sigma, color }, draw) {
  const imageFilter = Skia.ImageFilter.MakeDropShadow(
    offsetX,
    offsetY,
    sigma,
    sigma,
    Skia.Color(color),
  );
  drawGroup(canvas, bounds, { imageFilter }, draw);
  imageFilter.dispose();
}
