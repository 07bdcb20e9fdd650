const PAPER_COLOR = '#fbfaf6';
const SHOW_THROUGH_OPACITY = 0.11;
// [position, opacity] pairs; equal to those of `.sheet::after` in book.css.
const GUTTER_STOPS = [
  [0, 0.24],
  [0.02, 0.11],
  [0.06, 0.035],
  [0.12, 0],
];

/**
 * Paints one face of a leaf for use as a texture, with the spine at x = 0.
 *
 * @param {object} face
 * @param {HTMLImageElement | null} face.image Null paints blank paper.
 * @param {boolean} face.isMirrored Whether the spine is at the right edge of `image`.
 * @param {boolean} [face.isShowThrough] Whether `image` is printed on the other face.
 */
export function paintFace({ image, isMirrored, isShowThrough }, width, height) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, width, height);

  if (image) {
    context.save();
    if (isMirrored) context.setTransform(-1, 0, 0, 1, width, 0);
    context.globalAlpha = isShowThrough ? SHOW_THROUGH_OPACITY : 1;
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    context.restore();
  }

  const gutter = context.createLinearGradient(0, 0, width, 0);
  for (const [position, opacity] of GUTTER_STOPS) {
    gutter.addColorStop(position, `rgb(0 0 0 / ${opacity})`);
  }
  context.fillStyle = gutter;
  context.fillRect(0, 0, width, height);
  return canvas;
}
