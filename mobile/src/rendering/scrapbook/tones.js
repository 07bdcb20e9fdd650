// Artwork derives its tones from one color, so that it can be recolored.
import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

export const HIGHLIGHT = '#FFFFFF';
export const SHADE = '#1E140C';
export const RULE_BLUE = '#7FA8CC';
export const RULE_RED = '#E08A8A';

export const mixColors = (color, otherColor, amount) =>
  colord(color).mix(otherColor, amount).toHex();

export const lightenColor = (color, amount) => mixColors(color, HIGHLIGHT, amount);

export const darkenColor = (color, amount) => mixColors(color, SHADE, amount);

/** Darkens as more pigment does, without graying. `hueShift` is in degrees. */
export function deepenColor(color, amount, hueShift = 0) {
  return colord(color).rotate(hueShift).darken(amount).toHex();
}

export const setAlpha = (color, alpha) => colord(color).alpha(alpha).toHex();

export const isDarkColor = (color) => colord(color).brightness() < 0.42;

/** Returns a tone of `color` that shows on it: lighter on a dark color, and otherwise darker. */
export function getInkTone(color, amount = 0.55) {
  return isDarkColor(color) ? lightenColor(color, amount) : darkenColor(color, amount);
}

/** Returns `ink` on a nearly white `color`, and otherwise `otherInk`. */
export function selectInk(color, ink, otherInk = getInkTone(color)) {
  return colord(color).brightness() > 0.9 ? ink : otherInk;
}

/** Returns `color` and three colors of other hues that go with it. */
export function listCompanionColors(color) {
  const base = colord(color);
  return [
    color,
    base.rotate(34).toHex(),
    base.rotate(172).desaturate(0.36).darken(0.08).toHex(),
    lightenColor(color, 0.5),
  ];
}
