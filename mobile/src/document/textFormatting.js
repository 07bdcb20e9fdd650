import { clampToRange } from '../utils/math';
import { LETTER_SPACING_RANGE, TEXT_OUTLINE_WIDTH_RANGE } from './layerSchema';

/** The outline's width as a fraction of the font size. */
export const DEFAULT_OUTLINE_FRACTION = 0.05;

const FONT_TRAITS = ['bold', 'italic'];

// Every prop that a style can set, so that one style leaves nothing behind for the next.
const BASE_STYLE = {
  fontVariant: 'regular',
  letterSpacing: 0,
  lineHeight: 1.2,
  shadow: false,
  outlineColor: null,
  outlineWidth: DEFAULT_OUTLINE_FRACTION,
  highlightColor: null,
  curve: 0,
};

/**
 * Returns the text props for one of `TEXT_STYLES` at a font size.
 *
 * @param {{ color: string, shadow: boolean }} readableProps Used by a style that has no color.
 */
export function getTextStyleProps(style, size, readableProps) {
  const props = { ...BASE_STYLE, ...(style.props.color ? {} : readableProps), ...style.props };
  return {
    ...props,
    letterSpacing: props.letterSpacing * size,
    outlineWidth: props.outlineWidth * size,
  };
}

/** Returns the changes for a new font size. Spacing and outline keep their proportion to it. */
export function getTextSizeProps(props, size) {
  const factor = size / props.size;
  return {
    size,
    letterSpacing: clampToRange(props.letterSpacing * factor, LETTER_SPACING_RANGE),
    outlineWidth: clampToRange(props.outlineWidth * factor, TEXT_OUTLINE_WIDTH_RANGE),
  };
}

/** Returns the one of `variants` that keeps most of `variant`, preferring bold to italic. */
export function findClosestVariant(variant, variants) {
  const candidates = [variant, ...variant.split('-'), 'regular'];
  return candidates.find((candidate) => variants.includes(candidate)) ?? variants[0];
}

/**
 * Returns the variant with `trait` switched, or undefined when the font has none. A font that has
 * bold and italic but not both together swaps one for the other.
 *
 * @param {'bold' | 'italic'} trait
 */
export function toggleFontTrait(variant, trait, variants) {
  const traits = FONT_TRAITS.filter((name) => variant.includes(name) !== (name === trait));
  const candidates = [traits.join('-'), traits.includes(trait) ? trait : 'regular'];
  return candidates.find((candidate) => variants.includes(candidate));
}
