import { FONT_SIZE_RANGE } from '../../constants/limits';
import { mergeLayerProps } from '../../document/layerOperations';
import { getLayerBounds } from '../layers';

const SHRINK_FACTOR = 0.92;
// A long word wraps instead of shrinking below both of these fractions.
const MIN_FRACTION_OF_FONT_SIZE = 0.4;
const MIN_FRACTION_OF_BOX_WIDTH = 0.05;

/**
 * Returns a font size, at most the layer's own, at which its text fits in `boxWidth` by `maxHeight`.
 * The fonts must be loaded.
 */
export function findFittingFontSize(layer, maxHeight, resources) {
  const { text, boxWidth, size: maxSize } = layer.props;
  const minUnbrokenSize = Math.min(
    MIN_FRACTION_OF_FONT_SIZE * maxSize,
    MIN_FRACTION_OF_BOX_WIDTH * boxWidth,
  );
  // On a page twice as wide as the box, a word that overflows the box measures wider than it.
  const wideResources = { ...resources, project: { ...resources.project, width: 2 * boxWidth } };
  const measureText = (changes) => getLayerBounds(mergeLayerProps(layer, changes), wideResources);

  function isOverflowing(size) {
    const { width, height } = measureText({ size });
    // Curved text does not wrap, so it can be wider than its box.
    if (width > boxWidth || height > maxHeight) return true;
    if (size < minUnbrokenSize) return false;
    return measureText({ size, text: text.replace(/\s+/g, '\n'), boxWidth: null }).width > boxWidth;
  }

  let size = maxSize;
  while (size > FONT_SIZE_RANGE.min && isOverflowing(size)) size = Math.floor(size * SHRINK_FACTOR);
  return Math.max(size, FONT_SIZE_RANGE.min);
}
