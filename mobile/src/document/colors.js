import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { CHARCOAL, WHITE } from '../constants/swatches';
import { getGradientFraction } from './gradient';

extend([a11yPlugin, mixPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_SHAPE_CONTRAST = 1.5;

/** Returns `#RRGGBB` in upper case, without alpha. */
export function normalizeColor(color) {
  return colord(color).alpha(1).toHex().toUpperCase();
}

/** Returns `#RRGGBB` for 3 or 6 hex digits, with or without `#` and spaces; otherwise null. */
export function parseHexColor(text) {
  const digits = text.replace(/\s/g, '').replace(/^#+/, '');
  return /^([0-9a-f]{3}){1,2}$/i.test(digits) ? normalizeColor(`#${digits}`) : null;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(color, otherColor) {
  return colord(color).contrast(otherColor);
}

/** Returns the first candidate that reaches `minContrast`, or else the one closest to it. */
export function getReadableColor(
  backgroundColor,
  candidates = [CHARCOAL, WHITE],
  minContrast = MIN_TEXT_CONTRAST,
) {
  const ratios = candidates.map((color) =>
    Math.min(minContrast, getContrastRatio(color, backgroundColor)),
  );
  return candidates[ratios.indexOf(Math.max(...ratios))];
}

/** Returns one color for the page's background; for a gradient, that at `point` or the center. */
export function getBackgroundColor({ background }, project, point) {
  if (background?.type === 'gradient') {
    const fraction = point ? getGradientFraction(background, project, point) : 0.5;
    return normalizeColor(colord(background.color).mix(background.endColor, fraction));
  }
  return normalizeColor(background?.color ?? project.background);
}

function listLayerColors({ kind, props }) {
  switch (kind) {
    case 'text':
      return [props.color, props.outlineColor, props.highlightColor];
    case 'shape':
      return [props.fill, props.strokeWidth > 0 && props.stroke];
    case 'image':
      return [props.border !== 'none' && props.borderColor, props.outlineColor];
    case 'drawing':
      return props.strokes.filter(({ tool }) => tool === 'brush').map(({ color }) => color);
    default:
      return [props.color];
  }
}

/** Returns the distinct colors of the visible layers, top first, and then of the background. */
export function listPageColors({ layers, background }, project) {
  const layerColors = layers
    .filter((layer) => layer.visible)
    .reverse()
    .flatMap(listLayerColors);
  const colors = new Set([
    ...layerColors,
    background?.color ?? project.background,
    background?.endColor,
  ]);
  return [...new Set([...colors].filter(Boolean).map(normalizeColor))];
}

/** Returns `backgroundColor`, unless the layer's main color would vanish on it in a thumbnail. */
export function getThumbnailBackdrop(layer, backgroundColor) {
  const mainColor = listLayerColors(layer).find(Boolean);
  if (!mainColor) return backgroundColor;
  return getReadableColor(mainColor, [backgroundColor, WHITE, CHARCOAL], MIN_SHAPE_CONTRAST);
}
