// A layout is a slicing tree: each node puts two subtrees in a row or in a column, and each leaf is
// a photo. With no cropping a tree has one aspect ratio, so stretching it over an area crops every
// photo equally. The search samples trees and ranks them.
import { clampToRange } from '../utils/math';
import { createRandom, shuffleItems } from '../utils/random';

export const MAX_COLLAGE_PHOTOS = 9;
export const MAX_CELL_ELONGATION = 2.5;

const MAX_LAYOUT_COUNT = 12;
const SAMPLES_PER_SQUARED_PHOTO_COUNT = 12;
// With more photos there are enough layouts without mirror images.
const MAX_MIRRORED_PHOTO_COUNT = 3;
// A panorama is cropped to this range, so that its cell is not a narrow strip.
const PHOTO_ASPECT_RANGE = { min: 1 / 2, max: 2 };
// A layout that leaves part of the area free is stretched at most this much.
const INSET_STRETCH_RANGE = { min: 1 / 1.15, max: 1.15 };
// The ratio of the largest cell's area to the smallest's that costs nothing.
const FREE_SIZE_RATIO = 3;

// Costs relative to that of the cropped fraction.
const FREE_AREA_WEIGHT = 0.9;
const INSET_COST = 0.03;
const SIZE_RATIO_WEIGHT = 0.25;
const REORDERING_COST = 0.02;

// Cells whose top edges differ by less than this fraction of the area are in one row.
const ROW_TOLERANCE = 0.001;

/** Returns the fraction of a photo that is cropped when it covers a cell. */
export function getCropFraction(photoAspectRatio, cellAspectRatio) {
  return 1 - Math.min(photoAspectRatio / cellAspectRatio, cellAspectRatio / photoAspectRatio);
}

function sampleTree(leaves, random) {
  if (leaves.length === 1) return leaves[0];
  // The mean of two values favors even splits, which give cells of similar sizes.
  const splitIndex = 1 + Math.floor(((random() + random()) / 2) * (leaves.length - 1));
  const first = sampleTree(leaves.slice(0, splitIndex), random);
  const second = sampleTree(leaves.slice(splitIndex), random);
  const isRow = random() < 0.5;
  const aspectRatio = isRow
    ? first.aspectRatio + second.aspectRatio
    : 1 / (1 / first.aspectRatio + 1 / second.aspectRatio);
  return { first, second, isRow, aspectRatio };
}

/** Returns the rectangle of each leaf, by photo index. */
function divideRect(tree, rect, cells = []) {
  const { first, second, isRow, aspectRatio, photoIndex } = tree;
  const { x, y, width, height } = rect;
  if (!first) {
    cells[photoIndex] = rect;
  } else if (isRow) {
    const firstWidth = (width * first.aspectRatio) / aspectRatio;
    divideRect(first, { x, y, width: firstWidth, height }, cells);
    divideRect(second, { x: x + firstWidth, y, width: width - firstWidth, height }, cells);
  } else {
    const firstHeight = (height * aspectRatio) / first.aspectRatio;
    divideRect(first, { x, y, width, height: firstHeight }, cells);
    divideRect(second, { x, y: y + firstHeight, width, height: height - firstHeight }, cells);
  }
  return cells;
}

/** Centers the tree in the area, with its aspect ratio multiplied by `stretch`. */
function createLayout(tree, stretch, areaAspectRatio) {
  const relativeAspectRatio = (tree.aspectRatio * stretch) / areaAspectRatio;
  const width = Math.min(1, relativeAspectRatio);
  const height = Math.min(1, 1 / relativeAspectRatio);
  const cells = divideRect(tree, { x: (1 - width) / 2, y: (1 - height) / 2, width, height });
  const cellAreas = cells.map((cell) => cell.width * cell.height);
  const sizeRatio = Math.max(...cellAreas) / Math.min(...cellAreas);
  const cropFraction = getCropFraction(1, stretch);
  const cost =
    cropFraction * (1 + cropFraction) +
    FREE_AREA_WEIGHT * (1 - width * height) +
    SIZE_RATIO_WEIGHT * Math.max(0, Math.log(sizeRatio / FREE_SIZE_RATIO));
  return { cells, cost };
}

function hasNarrowCell({ cells }, areaAspectRatio) {
  return cells.some(({ width, height }) => {
    const aspectRatio = (areaAspectRatio * width) / height;
    return Math.max(aspectRatio, 1 / aspectRatio) > MAX_CELL_ELONGATION;
  });
}

/** Returns the tree filling the area and, where that crops much, the tree inset in the area. */
function listTreeLayouts(tree, areaAspectRatio) {
  const fullStretch = areaAspectRatio / tree.aspectRatio;
  const insetStretch = clampToRange(fullStretch, INSET_STRETCH_RANGE);
  const fullLayout = createLayout(tree, fullStretch, areaAspectRatio);
  if (insetStretch === fullStretch) return [fullLayout];
  const { cells, cost } = createLayout(tree, insetStretch, areaAspectRatio);
  const insetLayout = { cells, cost: cost + INSET_COST };
  return hasNarrowCell(fullLayout, areaAspectRatio) ? [insetLayout] : [fullLayout, insetLayout];
}

/** Layouts that look alike have the same key. */
function getLayoutKey(cells) {
  const listValues = ({ x, y, width, height }) =>
    cells.length > MAX_MIRRORED_PHOTO_COUNT ? [width, height] : [x, y, width, height];
  return cells
    .map((cell) => String(listValues(cell).map((value) => Math.round(value * 29.3))))
    .sort()
    .join(' ');
}

/** Whether the cells' top left corners run from left to right, and then from top to bottom. */
export function isInReadingOrder(cells) {
  return cells.slice(1).every((cell, previousIndex) => {
    const { x, y } = cells[previousIndex];
    return Math.abs(cell.y - y) < ROW_TOLERANCE ? cell.x > x : cell.y > y;
  });
}

/**
 * Returns up to 12 layouts, best first. A layout is one rectangle for each photo, in fractions of
 * the area. The best layout in reading order is first or second. The same arguments always give the
 * same result.
 *
 * @param {number[]} aspectRatios Width over height, for 1 to `MAX_COLLAGE_PHOTOS` photos.
 */
export function listCollageLayouts(aspectRatios, areaAspectRatio) {
  const leaves = aspectRatios.map((aspectRatio, photoIndex) => ({
    photoIndex,
    aspectRatio: clampToRange(aspectRatio, PHOTO_ASPECT_RANGE),
  }));
  const random = createRandom(leaves.length);
  const sampleCount = SAMPLES_PER_SQUARED_PHOTO_COUNT * leaves.length ** 2;
  const candidates = Array.from({ length: sampleCount }).flatMap((_, sampleIndex) => {
    const isReordered = sampleIndex % 2 === 1;
    const tree = sampleTree(isReordered ? shuffleItems(leaves, random) : leaves, random);
    return listTreeLayouts(tree, areaAspectRatio).map(({ cells, cost }) => ({
      cells,
      cost: isInReadingOrder(cells) ? cost : cost + REORDERING_COST,
    }));
  });

  const layouts = candidates
    .sort((first, second) => first.cost - second.cost)
    .map(({ cells }) => cells);
  const leadingLayouts = [layouts[0], layouts.find(isInReadingOrder) ?? layouts[0]];
  const layoutsByKey = new Map(leadingLayouts.map((cells) => [getLayoutKey(cells), cells]));
  for (const cells of layouts) {
    const key = getLayoutKey(cells);
    if (!layoutsByKey.has(key)) layoutsByKey.set(key, cells);
    if (layoutsByKey.size === MAX_LAYOUT_COUNT) break;
  }
  return [...layoutsByKey.values()];
}

/** Returns the cells as rectangles that are `gap` apart and flush with the edges of `area`. */
export function getCellRects(cells, area, gap) {
  const smallestSide = Math.min(
    ...cells.flatMap(({ width, height }) => [width * area.width, height * area.height]),
  );
  const limitedGap = Math.min(gap, smallestSide / 2);
  const [outerWidth, outerHeight] = [area.width + limitedGap, area.height + limitedGap];
  return cells.map(({ x, y, width, height }) => ({
    x: area.x + x * outerWidth,
    y: area.y + y * outerHeight,
    width: width * outerWidth - limitedGap,
    height: height * outerHeight - limitedGap,
  }));
}
