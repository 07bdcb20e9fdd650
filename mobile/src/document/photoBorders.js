import { createCenteredRect } from './geometry';

// A multiple of `borderWidth`.
const INSTANT_BOTTOM_MARGIN = 4;

/** Returns the photo's box together with its border, in layer space. */
export function getBorderBounds({ w, h, border, borderWidth }) {
  if (border === 'none') return createCenteredRect(w, h);
  const bounds = createCenteredRect(w + 2 * borderWidth, h + 2 * borderWidth);
  if (border !== 'instant') return bounds;
  return { ...bounds, height: h + (1 + INSTANT_BOTTOM_MARGIN) * borderWidth };
}
