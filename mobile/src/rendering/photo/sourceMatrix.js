import { getCoverScale } from '../../document/geometry';

// `[cosine, sine]` by `rotation90`.
const QUARTER_TURNS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** Returns layer pixels per source pixel. The crop covers the box and is never stretched. */
export function getSourceScale({ crop, rotation90, sourceWidth, sourceHeight, w, h }) {
  const box = rotation90 % 2 === 0 ? { width: w, height: h } : { width: h, height: w };
  return getCoverScale({ width: crop.w * sourceWidth, height: crop.h * sourceHeight }, box);
}

/** Returns the row-major 3×3 matrix from source pixels to layer space. */
export function getSourceMatrix(props) {
  const { crop, rotation90, flipped, sourceWidth, sourceHeight } = props;
  const [cosine, sine] = QUARTER_TURNS[rotation90];
  const scaleY = getSourceScale(props);
  const scaleX = flipped ? -scaleY : scaleY;
  const centerX = (crop.x + crop.w / 2) * sourceWidth;
  const centerY = (crop.y + crop.h / 2) * sourceHeight;
  const createRow = (x, y) => [x, y, -x * centerX - y * centerY];
  return [
    createRow(scaleX * cosine, -scaleX * sine),
    createRow(scaleY * sine, scaleY * cosine),
    [0, 0, 1],
  ].flat();
}
