import { colord } from 'colord';

import { clampToRange } from '../utils/math';
import { normalizeColor } from './colors';

const ACCENT_COUNT = 3;
// In 8-bit channel values.
const BUCKET_SIZE = 32;
const MIN_ACCENT_DISTANCE = 64;
const BASE_CHROMA = 16;

// HSL percentages.
const BACKGROUND_LIGHTNESS = 93;
const INK_LIGHTNESS = 15;
const MAX_NEUTRAL_SATURATION = 55;
const ACCENT_LIGHTNESS_RANGE = { min: 28, max: 80 };
const FALLBACK_LIGHTNESSES = [74, 34];

/** Returns the mean color of each group of similar pixels, the most common and vivid first. */
function listProminentColors(pixels) {
  const buckets = new Map();
  for (const pixel of pixels) {
    const key = String([pixel.r, pixel.g, pixel.b].map((value) => Math.floor(value / BUCKET_SIZE)));
    if (!buckets.has(key)) buckets.set(key, []);
    buckets.get(key).push(pixel);
  }
  return [...buckets.values()]
    .map((bucket) => {
      const [r, g, b] = ['r', 'g', 'b'].map(
        (channel) => bucket.reduce((sum, pixel) => sum + pixel[channel], 0) / bucket.length,
      );
      const chroma = Math.max(r, g, b) - Math.min(r, g, b);
      return { color: { r, g, b }, weight: bucket.length * (BASE_CHROMA + chroma) };
    })
    .sort((first, second) => second.weight - first.weight)
    .map(({ color }) => color);
}

function removeSimilarColors(colors) {
  const distinctColors = [];
  for (const color of colors) {
    const isDistant = ({ r, g, b }) =>
      Math.hypot(color.r - r, color.g - g, color.b - b) >= MIN_ACCENT_DISTANCE;
    if (distinctColors.every(isDistant)) distinctColors.push(color);
  }
  return distinctColors;
}

/**
 * Returns a palette of a pale and a dark tone of the photo's main color, and three of its colors.
 *
 * @param {{ r: number, g: number, b: number }[]} pixels At least one.
 */
export function createPhotoPalette(pixels) {
  const accents = removeSimilarColors(listProminentColors(pixels)).map((color) => {
    const { h, s, l } = colord(color).toHsl();
    return { h, s, l: clampToRange(l, ACCENT_LIGHTNESS_RANGE) };
  });
  const [{ h, s }] = accents;
  const getTone = (l) => ({ h, s: Math.min(s, MAX_NEUTRAL_SATURATION), l });
  return [
    getTone(BACKGROUND_LIGHTNESS),
    getTone(INK_LIGHTNESS),
    ...[...accents, ...FALLBACK_LIGHTNESSES.map(getTone)].slice(0, ACCENT_COUNT),
  ].map(normalizeColor);
}
