import { PAGE_PRESETS } from '../../constants/presets';

// A page pixel is a CSS pixel, 96 to the inch, and an inch has 72 points.
const POINTS_PER_PIXEL = 72 / 96;

const transposeSize = ({ width, height }) => ({ width: height, height: width });
const areSizesEqual = (first, second) =>
  first.width === second.width && first.height === second.height;

/** Returns the printed `{ width, height }` in points, and the `label` of a standard paper. */
export function getPaperSize(project) {
  for (const preset of PAGE_PRESETS.filter(({ paperSize }) => paperSize)) {
    const { label, paperSize } = preset;
    if (areSizesEqual(project, preset)) return { label, ...paperSize };
    if (areSizesEqual(project, transposeSize(preset)))
      return { label, ...transposeSize(paperSize) };
  }
  return { width: project.width * POINTS_PER_PIXEL, height: project.height * POINTS_PER_PIXEL };
}
