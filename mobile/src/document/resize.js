// The page is stretched to its new size, and so are its panels and bands. Every other layer is
// scaled uniformly and spaced out, so it cannot leave the page or its panel, or overlap another.
import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange, convertToDegrees } from '../utils/math';
import { arrangeCollage, isCollageIntact, restyleCollage } from './collage';
import { getCropFraction, isInReadingOrder } from './collageLayouts';
import {
  convertToPageSpace,
  createCenteredRect,
  getContainScale,
  getCorners,
  getEnclosingRect,
  getOverlapArea,
  getPageBounds,
  rotatePoint,
} from './geometry';
import { replaceLayers } from './layerOperations';
import { RECTANGULAR_MASKS } from './layerSchema';
import { distributeSpareLength } from './resizeSpacing';

// Fractions of a side of the page.
const BLEED_SPAN = 0.99;
const PAGE_BORDER_SPAN = 0.82;

// A collage keeps its layout when the new proportions crop at most this much more.
const MAX_KEPT_LAYOUT_CROP = 0.1;
const PANEL_SHAPES = ['rectangle', 'rounded-rectangle', 'line'];
const BAND_MASKS = [...RECTANGULAR_MASKS, 'torn'];
const BAND_BORDERS = ['none', 'plain'];
const MAX_BAND_SLANT_DEGREES = 20;
const HORIZONTAL_AXIS = { position: 'x', length: 'width' };
const VERTICAL_AXIS = { position: 'y', length: 'height' };

function clipToPage(rect, { width, height }) {
  return getEnclosingRect(
    getCorners(rect).map(({ x, y }) => ({
      x: clampToRange(x, { min: 0, max: width }),
      y: clampToRange(y, { min: 0, max: height }),
    })),
  );
}

function stretchRect({ x, y, width, height }, { stretchX, stretchY }) {
  return { x: x * stretchX, y: y * stretchY, width: width * stretchX, height: height * stretchY };
}

function countBleedingEdges({ x, y, width, height }, pageSize) {
  const reaches = [
    1 - x / pageSize.width,
    1 - y / pageSize.height,
    (x + width) / pageSize.width,
    (y + height) / pageSize.height,
  ];
  return reaches.filter((reach) => reach >= BLEED_SPAN).length;
}

/**
 * A panel is upright. It is a plain photo that reaches two edges of the page, or a rectangle that
 * runs across the page or borders it.
 */
function isPanel({ layer: { kind, props, rotation }, rect }, pageSize) {
  const spans = [rect.width / pageSize.width, rect.height / pageSize.height];
  if (rotation % 180 !== 0 || spans.includes(0)) return false;
  if (kind === 'image') {
    const isPlain =
      RECTANGULAR_MASKS.includes(props.mask) && props.border === 'none' && !props.bgRemoved;
    return isPlain && countBleedingEdges(rect, pageSize) >= 2;
  }
  return (
    PANEL_SHAPES.includes(props.shape) &&
    (Math.max(...spans) >= BLEED_SPAN || Math.min(...spans) >= PAGE_BORDER_SPAN)
  );
}

function stretchPanel({ layer, rect }, mapping) {
  const { x, y, width, height } = stretchRect(rect, mapping);
  const scale = clampToRange(layer.scale * mapping.scale, LAYER_SCALE_RANGE);
  const h = layer.props.shape === 'line' ? layer.props.h : height / scale;
  const props = { ...layer.props, w: width / scale, h };
  return { ...layer, x: x + width / 2, y: y + height / 2, scale, props };
}

/** A band runs across the page like a panel, but is slanted or has a torn or bordered edge. */
function isBand({ layer: { kind, props, rotation }, rect }, pageSize) {
  const spans = [rect.width / pageSize.width, rect.height / pageSize.height];
  const slant = Math.abs(rotation - 90 * Math.round(rotation / 90));
  if (slant > MAX_BAND_SLANT_DEGREES || spans.includes(0) || Math.max(...spans) < BLEED_SPAN) {
    return false;
  }
  return kind === 'image'
    ? BAND_MASKS.includes(props.mask) && BAND_BORDERS.includes(props.border) && !props.bgRemoved
    : PANEL_SHAPES.includes(props.shape);
}

/** Stretching makes a slanted box a parallelogram. The new box encloses it along its long sides. */
function stretchBand(layer, mapping) {
  const { w, h, shape } = layer.props;
  const stretchPoint = ({ x, y }) => ({ x: x * mapping.stretchX, y: y * mapping.stretchY });
  const getAngle = ({ x, y }) => convertToDegrees(Math.atan2(y, x));
  const longSide = rotatePoint(w >= h ? { x: 1, y: 0 } : { x: 0, y: 1 }, layer.rotation);
  const rotation = layer.rotation + (getAngle(stretchPoint(longSide)) - getAngle(longSide));
  const { width, height } = getEnclosingRect(
    getCorners(createCenteredRect(w, h)).map((corner) =>
      rotatePoint(stretchPoint(convertToPageSpace(corner, layer)), -rotation),
    ),
  );
  const scale = clampToRange(layer.scale * mapping.scale, LAYER_SCALE_RANGE);
  const props = { ...layer.props, w: width / scale, h: shape === 'line' ? h : height / scale };
  return { ...layer, ...stretchPoint(layer), rotation, scale, props };
}

/** A layer that lies along a band, such as its caption, takes the band's new angle. */
function alignWithBand({ layer, rect }, bands, mapping) {
  const band = bands.find(
    (other) => other.layer.rotation === layer.rotation && getOverlapArea(other.rect, rect) > 0,
  );
  const { rotation } = band ? stretchBand(band.layer, mapping) : layer;
  return { layer: { ...layer, rotation }, rect };
}

function moveLayers(items, panels, { sourceSize, targetSize, scale, stretchX, stretchY }) {
  const axis = stretchX > stretchY ? HORIZONTAL_AXIS : VERTICAL_AXIS;
  const spareWidth = targetSize.width - sourceSize.width * scale;
  const spareHeight = targetSize.height - sourceSize.height * scale;
  const panelRects = panels.map(({ rect }) => rect);
  return distributeSpareLength(items, panelRects, sourceSize, axis).flatMap(
    ({ layers, offsetFraction }) =>
      layers.map((layer) => ({
        ...layer,
        x: layer.x * scale + offsetFraction * spareWidth,
        y: layer.y * scale + offsetFraction * spareHeight,
        scale: clampToRange(layer.scale * scale, LAYER_SCALE_RANGE),
      })),
  );
}

/** Text without a `boxWidth` wraps by the page's width, so it gets one if its lines would change. */
function preserveLineBreaks(layer, { sourceSize, targetSize }, getBounds) {
  if (layer.props.boxWidth !== null) return layer;
  const { width } = getBounds(layer, sourceSize);
  if (Math.abs(width - getBounds(layer, targetSize).width) < 0.5) return layer;
  // Wrapping counts the spacing after a line's last letter, which `width` excludes.
  const boxWidth = Math.ceil(width + Math.max(layer.props.letterSpacing, 0)) + 1;
  return { ...layer, props: { ...layer.props, boxWidth } };
}

function resizeCollage(page, mapping) {
  const { targetSize, scale, stretchX, stretchY } = mapping;
  const { area, cells, gap, cornerRadius } = page.collage;
  const style = {
    area: area && stretchRect(area, mapping),
    gap: Math.round(gap * scale),
    cornerRadius: Math.round(cornerRadius * scale),
  };
  return getCropFraction(stretchX, stretchY) <= MAX_KEPT_LAYOUT_CROP
    ? restyleCollage(page, targetSize, style)
    : arrangeCollage(page, targetSize, { ...style, keepsOrder: isInReadingOrder(cells) });
}

/**
 * Returns the page laid out for `targetSize`.
 *
 * @param {(layer: object, pageSize: object) => object} getBounds Measures in layer space.
 */
export function resizePage(page, sourceSize, targetSize, getBounds) {
  const mapping = {
    sourceSize,
    targetSize,
    scale: getContainScale(sourceSize, targetSize),
    stretchX: targetSize.width / sourceSize.width,
    stretchY: targetSize.height / sourceSize.height,
  };
  const items = page.layers.map((layer) => ({
    layer: preserveLineBreaks(layer, mapping, getBounds),
    rect: clipToPage(getPageBounds(getBounds(layer, sourceSize), layer), sourceSize),
  }));
  const panels = items.filter((item) => isPanel(item, sourceSize));
  const bands = items.filter((item) => !panels.includes(item) && isBand(item, sourceSize));
  const stretchedItems = [...panels, ...bands];
  const otherItems = items
    .filter((item) => !stretchedItems.includes(item))
    .map((item) => alignWithBand(item, bands, mapping));
  const layers = [
    ...panels.map((panel) => stretchPanel(panel, mapping)),
    ...bands.map(({ layer }) => stretchBand(layer, mapping)),
    ...moveLayers(otherItems, stretchedItems, mapping),
  ].sort((first, second) => first.z - second.z);

  const resizedPage = replaceLayers(page, layers);
  return isCollageIntact(page, sourceSize)
    ? resizeCollage(resizedPage, mapping)
    : { ...resizedPage, collage: null };
}
