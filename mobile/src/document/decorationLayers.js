import { DECORATIONS } from '../constants/decorations';
import { CHARCOAL, WHITE } from '../constants/swatches';
import { getReadableColor, MIN_SHAPE_CONTRAST } from './colors';
import { getShortSide } from './geometry';
import { createNewSticker } from './newLayers';
import { getColorAtPoint } from './placement';

// The short side of a page on which a new decoration has its catalog size.
const REFERENCE_SIDE = 760;

/** Decorations keep their sizes relative to each other, so a pin is smaller than a note. */
export function createNewDecoration(page, project, stickerId) {
  const { width, height, color, categoryId } = DECORATIONS[stickerId];
  const scale = getShortSide(project) / REFERENCE_SIDE;
  const layer = createNewSticker(page, project, stickerId);
  const props = { ...layer.props, w: width * scale, h: height * scale };
  if (categoryId !== 'doodles') return { ...layer, props };

  // Ink has no shadow to set it apart from what is behind it.
  const backdropColor = getColorAtPoint(page, project, layer) ?? WHITE;
  const inkColor = getReadableColor(backdropColor, [color, WHITE, CHARCOAL], MIN_SHAPE_CONTRAST);
  return { ...layer, props: { ...props, color: inkColor } };
}

export function isDecoration({ props }) {
  return Object.hasOwn(DECORATIONS, props.stickerId);
}
