// The page is stretched to its new size, and so are the panels on it. Every other layer is scaled
// uniformly and spaced out, so it cannot leave the page or its panel, or run into another layer.
import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange } from '../utils/math';
import { arrangeCollage, isCollageIntact, restyleCollage } from './collage';
import { getCropFraction, isInReadingOrder } from './collageLayouts';
import { getContainScale, getCorners, getEnclosingRect, getPageBounds } from './geometry';
import { replaceLayers } from './layerOperations';
import { distributeSpareLength } from './resizeSpacing';

// Fractions of a side of the page.
const BLEED_SPAN = 0.99;
const PAGE_BORDER_SPAN = 0.82;

// A collage keeps its layout when the new proportions crop at most this much more.
const MAX_KEPT_LAYOUT_CROP = 0.1;
const PANEL_SHAPES = ['rectangle', 'rounded-rectangle', 'line'];
const PANEL_MASKS = ['none', 'rounded'];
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
    const isPlain = PANEL_MASKS.includes(props.mask) && props.border === 'none' && !props.bgRemoved;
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
  const otherItems = items.filter((item) => !panels.includes(item));
  const layers = [
    ...panels.map((panel) => stretchPanel(panel, mapping)),
    ...moveLayers(otherItems, panels, mapping),
  ].sort((first, second) => first.z - second.z);

  const resizedPage = replaceLayers(page, layers);
  return isCollageIntact(page, sourceSize)
    ? resizeCollage(resizedPage, mapping)
    : { ...resizedPage, collage: null };
}
