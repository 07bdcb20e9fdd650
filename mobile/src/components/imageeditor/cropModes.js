/** Moves and zooms the photo inside its box, which stays as it is on the page. */
export const FRAME_MODE = { label: 'Keep frame', keepsFrame: true };
export const FREE_MODE = { label: 'Free' };

export const CROP_MODES = [
  FRAME_MODE,
  FREE_MODE,
  { label: '1:1', aspectRatio: 1 },
  { label: '4:5', aspectRatio: 4 / 5 },
  { label: '16:9', aspectRatio: 16 / 9 },
];

const ASPECT_RATIO_TOLERANCE = 0.001;

/** A ratio stays chosen only while the box has it; Rotate, Reset and Undo can change the box. */
export function resolveCropMode(chosenMode, { w, h }) {
  const { aspectRatio = w / h } = chosenMode;
  return Math.abs(aspectRatio - w / h) < ASPECT_RATIO_TOLERANCE ? chosenMode : FREE_MODE;
}
