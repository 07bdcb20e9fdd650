// Each `get…Changes` function returns the image props to change.
import { clampToRange } from '../utils/math';
import { getContrastRatio } from './colors';
import { BORDER_WIDTH_RANGE, PHOTO_OUTLINE_WIDTH_RANGE } from './layerSchema';

const SQUARE_MASKS = ['circle', 'heart', 'star'];
const MIN_BORDER_CONTRAST = 1.2;

// `fraction` is of the box's short side, and `limit` is the schema's.
const MAX_LENGTHS = {
  borderWidth: { fraction: 0.12, limit: BORDER_WIDTH_RANGE.max },
  outlineWidth: { fraction: 0.08, limit: PHOTO_OUTLINE_WIDTH_RANGE.max },
  cornerRadius: { fraction: 0.5, limit: Infinity },
};
// Fractions of the maximum.
const DEFAULT_LENGTH_FRACTION = 0.3;
const VISIBLE_LENGTH_FRACTIONS = { min: 0.1, max: 0.8 };

/** @param {'borderWidth' | 'outlineWidth' | 'cornerRadius'} propName */
export function getMaxFrameLength({ w, h }, propName) {
  const { fraction, limit } = MAX_LENGTHS[propName];
  return Math.min(fraction * Math.min(w, h), limit);
}

export function getDefaultFrameLengths(side) {
  const getLength = (propName) =>
    DEFAULT_LENGTH_FRACTION * getMaxFrameLength({ w: side, h: side }, propName);
  return { borderWidth: getLength('borderWidth'), cornerRadius: getLength('cornerRadius') };
}

/** Returns the stored length, or the nearest one that shows clearly on a box of this size. */
function getVisibleLength(props, propName) {
  const maxLength = getMaxFrameLength(props, propName);
  const { min, max } = VISIBLE_LENGTH_FRACTIONS;
  return clampToRange(props[propName], { min: min * maxLength, max: max * maxLength });
}

/**
 * A circle, a heart or a star takes the largest square of `box`, so that it is not stretched.
 *
 * @param {{ w: number, h: number }} box The size for the other masks.
 */
export function getMaskChanges(props, mask, { w, h }) {
  const side = Math.min(w, h);
  if (SQUARE_MASKS.includes(mask)) return { mask, w: side, h: side };
  if (mask !== 'rounded') return { mask, w, h };
  return { mask, w, h, cornerRadius: getVisibleLength(props, 'cornerRadius') };
}

/** A first border that would not show against `pageColor` comes with a shadow. */
export function getBorderChanges(props, border, pageColor) {
  if (border === 'none' || props.border !== 'none') return { border };
  return {
    border,
    borderWidth: getVisibleLength(props, 'borderWidth'),
    shadow: props.shadow || getContrastRatio(props.borderColor, pageColor) < MIN_BORDER_CONTRAST,
  };
}

export function getOutlineChanges(props, outlineColor) {
  const hasOutline = Boolean(props.outlineColor) && props.outlineWidth > 0;
  if (hasOutline) return { outlineColor };
  return { outlineColor, outlineWidth: getVisibleLength(props, 'outlineWidth') };
}
