import { Skia } from '@shopify/react-native-skia';

import { convertToPageSpace } from '../../document/geometry';
import { measureClusters } from '../../rendering/layers/text';
import { getHighlightMetrics } from '../../rendering/text/highlight';

// Chinese and Japanese have no spaces, so each of their characters is a word.
const WORD_PATTERN = /[\u3001-\u9FFF]|[^\s\u3001-\u9FFF]+/g;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const COLOR_CHANNELS = [0, 1, 2];
// Fractions of a cluster's width and height, from its center.
const SAMPLE_COLUMNS = [-0.3, 0, 0.3];
const SAMPLE_ROWS = [-0.3, -0.05, 0.2, 0.45];
// A strikethrough covers one row of samples at most, and leaves the word readable.
const MAX_COVERED_SAMPLE_COUNT = 4;
const MIN_CHANNEL_CONTRAST = 16;

/** Over a photo the page has contrast everywhere, so transparent text needs its own check. */
function hasInk({ opacity, props }) {
  const colors = [props.color, props.outlineWidth > 0 && props.outlineColor].filter(Boolean);
  const isOpaqueEnough = (color) => 255 * opacity * Skia.Color(color)[3] >= MIN_CHANNEL_CONTRAST;
  return props.text.trim() !== '' && colors.some(isOpaqueEnough);
}

/** `x` and `y` are fractions of the cluster's width and of the height of a capital letter. */
function getClusterPoint(cluster, layer, x, y) {
  const height = 2 * getHighlightMetrics(layer.props).baselineOffset;
  const point = convertToPageSpace({ x: x * cluster.width, y: y * height }, cluster.transform);
  return convertToPageSpace(point, layer);
}

function isClusterCovered(cluster, layer, isPointCovered) {
  const points = SAMPLE_COLUMNS.flatMap((x) =>
    SAMPLE_ROWS.map((y) => getClusterPoint(cluster, layer, x, y)),
  );
  return points.filter(isPointCovered).length > MAX_COVERED_SAMPLE_COUNT;
}

/** Looks for a change of color along four lines through the cluster's center. */
function hasContrast(cluster, layer, readPageChannel) {
  const center = getClusterPoint(cluster, layer, 0, 0);
  const differsFromCenter = (x, y) => {
    const point = getClusterPoint(cluster, layer, x, y);
    return COLOR_CHANNELS.some(
      (channel) =>
        Math.abs(readPageChannel(point, channel) - readPageChannel(center, channel)) >=
        MIN_CHANNEL_CONTRAST,
    );
  };
  const pixelStep = 1 / (Math.max(cluster.width, layer.props.size) * layer.scale);
  for (let y = -0.5; y <= 0.5; y += pixelStep) {
    // The lines stop short of the neighboring clusters.
    const x = 0.8 * y;
    const isFound =
      differsFromCenter(0, y) ||
      differsFromCenter(x, 0) ||
      differsFromCenter(x, y) ||
      differsFromCenter(-x, y);
    if (isFound) return true;
  }
  return false;
}

function isWordReadable(clusters, layer, { isPointCovered, readPageChannel }) {
  if (clusters.some((cluster) => isClusterCovered(cluster, layer, isPointCovered))) return false;
  const isDistinct = (cluster) => hasContrast(cluster, layer, readPageChannel);
  // Punctuation can lie outside the sampled lines, so it decides only when it stands alone.
  const letters = clusters.filter(({ text }) => LETTER_OR_DIGIT_PATTERN.test(text));
  return letters.length > 0 ? letters.every(isDistinct) : clusters.some(isDistinct);
}

/**
 * Splits a text layer into its readable `text` and its `concealedWords`. A word is concealed if any
 * of its characters is covered, off the page, or the color of what is behind it.
 *
 * @param {object} pixels
 * @param {(point: object) => boolean} pixels.isPointCovered
 * @param {(point: object, channel: number) => number} pixels.readPageChannel The finished page.
 */
export function findReadableText(layer, resources, pixels) {
  if (!hasInk(layer)) return { text: '', concealedWords: [] };
  const { text, clusters } = measureClusters(layer.props, resources);
  const concealedWords = [];
  const readableText = text.replace(WORD_PATTERN, (word, startIndex) => {
    const wordClusters = clusters.filter(
      ({ index }) => index >= startIndex && index < startIndex + word.length,
    );
    if (isWordReadable(wordClusters, layer, pixels)) return word;
    concealedWords.push(word);
    return '';
  });
  return { text: readableText.replace(/[^\S\n]+/g, ' ').trim(), concealedWords };
}
