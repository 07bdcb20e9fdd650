// New layers, sized for the page and colored to stand out from what is behind them.
import { BRUSH_SIZE_RANGE, FONT_SIZE_RANGE } from '../constants/limits';
import { SHAPE_COLORS, WHITE } from '../constants/swatches';
import { clampToRange } from '../utils/math';
import { getBackgroundColor, getReadableColor, MIN_SHAPE_CONTRAST } from './colors';
import { createLayer } from './factories';
import { getContainScale, getShortSide } from './geometry';
import {
  findCascadePoint,
  getColorAtPoint,
  isBackgroundVisibleAt,
  listFreePoints,
} from './placement';
import { DEFAULT_OUTLINE_FRACTION } from './textFormatting';

export const INITIAL_TEXT = 'Your text';

// The fraction of the page's width and height that new photos share.
const PHOTO_AREA_FRACTION = 0.84;
const PHOTO_CELL_FILL = 0.94;

// `size` is a fraction of the page's short side. `step` is a fraction of its height, and its sign
// is the side of the center that is tried first.
const HEADLINE = { fontVariant: 'bold', size: 0.1, step: -0.13 };
const BODY_TEXT = { fontVariant: 'regular', size: 0.055, step: 0.13 };

// These lengths are fractions of the page's short side.
const STICKER_SIZE = 0.28;
const BRUSH_SIZE = 0.012;
const ERASER_SIZE = 0.05;
const SHAPE_SIZES = {
  rectangle: { w: 0.5, h: 0.36 },
  'rounded-rectangle': { w: 0.5, h: 0.36 },
  ellipse: { w: 0.42, h: 0.42 },
  triangle: { w: 0.46, h: 0.4 },
  star: { w: 0.44, h: 0.42 },
  line: { w: 0.6, h: 0.012 },
  arrow: { w: 0.5, h: 0.14 },
};

const listLayersOfKind = (page, kind) => page.layers.filter((layer) => layer.kind === kind);

/** Returns the `{ color, shadow }` that keep plain text readable at `point`. */
export function getReadableTextProps(page, project, point) {
  const backdropColor = getColorAtPoint(page, project, point);
  return backdropColor
    ? { color: getReadableColor(backdropColor), shadow: false }
    : { color: WHITE, shadow: true };
}

/**
 * The first text of a page is a headline, and later ones are body text. It goes on the bare
 * background where there is room, since most text ends up there and its color must suit it.
 */
export function createNewText(page, project) {
  const textLayers = listLayersOfKind(page, 'text');
  const preset = textLayers.length === 0 ? HEADLINE : BODY_TEXT;
  const size = clampToRange(Math.round(getShortSide(project) * preset.size), FONT_SIZE_RANGE);
  const points = listFreePoints(textLayers, project, { x: 0, y: project.height * preset.step });
  const isOnBackground = ({ x, y }) =>
    [-size, 0, size].every((offset) => isBackgroundVisibleAt(page, { x, y: y + offset }));
  const point = points.find(isOnBackground) ?? points[0];
  const props = {
    text: INITIAL_TEXT,
    fontVariant: preset.fontVariant,
    size,
    outlineWidth: size * DEFAULT_OUTLINE_FRACTION,
    ...getReadableTextProps(page, project, point),
  };
  return createLayer('text', props, point);
}

export function getDefaultShapeSize(shape, pageSize) {
  const { w, h } = SHAPE_SIZES[shape];
  return { w: Math.round(w * getShortSide(pageSize)), h: Math.round(h * getShortSide(pageSize)) };
}

export function createNewShape(page, project, shape) {
  const point = findCascadePoint(listLayersOfKind(page, 'shape'), project);
  const backdropColor = getColorAtPoint(page, project, point) ?? WHITE;
  const fill = getReadableColor(backdropColor, SHAPE_COLORS, MIN_SHAPE_CONTRAST);
  const stroke = getReadableColor(backdropColor);
  return createLayer(
    'shape',
    { shape, fill, stroke, ...getDefaultShapeSize(shape, project) },
    point,
  );
}

export function createNewSticker(page, project, stickerId) {
  const side = getShortSide(project) * STICKER_SIZE;
  const point = findCascadePoint(listLayersOfKind(page, 'sticker'), project);
  return createLayer('sticker', { stickerId, w: side, h: side }, point);
}

/**
 * Returns one layer for each photo, in a grid around the page's center.
 *
 * @param {{ path: string, width: number, height: number }[]} photos
 */
export function createNewPhotos(page, project, photos) {
  const columnCount = clampToRange(
    Math.round(Math.sqrt((photos.length * project.width) / project.height)),
    { min: 1, max: photos.length },
  );
  const rowCount = Math.ceil(photos.length / columnCount);
  const cell = {
    width: (project.width * PHOTO_AREA_FRACTION) / columnCount,
    height: (project.height * PHOTO_AREA_FRACTION) / rowCount,
  };
  const center = findCascadePoint(listLayersOfKind(page, 'image'), project);

  return photos.map((photo, index) => {
    const scale = getContainScale(photo, cell) * PHOTO_CELL_FILL;
    const props = {
      originalPath: photo.path,
      currentPath: photo.path,
      sourceWidth: photo.width,
      sourceHeight: photo.height,
      w: photo.width * scale,
      h: photo.height * scale,
    };
    return createLayer('image', props, {
      x: center.x + ((index % columnCount) - (columnCount - 1) / 2) * cell.width,
      y: center.y + (Math.floor(index / columnCount) - (rowCount - 1) / 2) * cell.height,
    });
  });
}

export function createDefaultBrush(page, project) {
  const getSize = (fraction) =>
    clampToRange(Math.round(getShortSide(project) * fraction), BRUSH_SIZE_RANGE);
  return {
    tool: 'brush',
    color: getReadableColor(getBackgroundColor(page, project)),
    sizes: { brush: getSize(BRUSH_SIZE), eraser: getSize(ERASER_SIZE) },
    opacity: 1,
  };
}
