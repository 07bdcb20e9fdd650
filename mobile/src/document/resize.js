// The page is stretched to its new size, and so are the panels on it. Every other layer is scaled
// uniformly and stays inside its own stretched bounds, so it cannot leave the page or its panel, or
// run into another layer.
import { LAYER_SCALE_RANGE } from '../constants/limits';
import { clampToRange } from '../utils/math';
import { arrangeCollage, isCollageIntact, restyleCollage } from './collage';
import { getCropFraction } from './collageLayouts';
import { getContainScale, getCorners, getEnclosingRect, getPageBounds } from './geometry';
import { replaceLayers } from './layerOperations';
import { getShortSide } from './placement';

// Fractions of a side of the page.
const BLEED_SPAN = 0.99;
const PAGE_BORDER_SPAN = 0.82;
const EDGE_DISTANCE = 0.15;
const CENTER_TOLERANCE = 0.04;
const GROUP_DISTANCE = 0.02;

// A collage keeps its layout when the new proportions crop at most this much more.
const MAX_KEPT_LAYOUT_CROP = 0.1;
const PANEL_SHAPES = ['rectangle', 'rounded-rectangle', 'line'];
const PANEL_MASKS = ['none', 'rounded'];
const TEXT_ANCHORS = { left: 0, center: 0.5, right: 1 };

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

function getRectDistance(first, second) {
  return Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  );
}

/** Merges `{ layers, rect }` groups until none are within `distance`: a photo and its tape, say. */
function mergeGroups(groups, distance) {
  const separateGroups = [];
  const pendingGroups = [...groups];
  while (pendingGroups.length > 0) {
    const group = pendingGroups.pop();
    const index = separateGroups.findIndex(
      ({ rect }) => getRectDistance(rect, group.rect) <= distance,
    );
    if (index === -1) {
      separateGroups.push(group);
    } else {
      const [neighbor] = separateGroups.splice(index, 1);
      const rect = getEnclosingRect([group.rect, neighbor.rect].flatMap(getCorners));
      pendingGroups.push({ layers: [...group.layers, ...neighbor.layers], rect });
    }
  }
  return separateGroups;
}

/** Returns 0 for a span that belongs to the page's start edge, 1 for its end edge, or null. */
function findEdgeAnchor(start, length, pageLength) {
  const [startMargin, endMargin] = [start / pageLength, 1 - (start + length) / pageLength];
  const isCentered = Math.abs(startMargin - endMargin) <= CENTER_TOLERANCE;
  const [isNearStart, isNearEnd] = [startMargin <= EDGE_DISTANCE, endMargin <= EDGE_DISTANCE];
  if (isCentered || isNearStart === isNearEnd) return null;
  return isNearStart ? 0 : 1;
}

/** A block of text in one alignment keeps to that side. Other groups keep their center. */
function getContentAnchor(layers) {
  const { align } = layers[0].props;
  return align && layers.every(({ props }) => props.align === align) ? TEXT_ANCHORS[align] : 0.5;
}

function moveGroup({ layers, rect }, mapping) {
  const { sourceSize, scale } = mapping;
  const bounds = stretchRect(rect, mapping);
  const anchorX = findEdgeAnchor(rect.x, rect.width, sourceSize.width) ?? getContentAnchor(layers);
  const anchorY = findEdgeAnchor(rect.y, rect.height, sourceSize.height) ?? 0.5;
  const left = bounds.x + anchorX * (bounds.width - rect.width * scale);
  const top = bounds.y + anchorY * (bounds.height - rect.height * scale);
  return layers.map((layer) => ({
    ...layer,
    x: left + (layer.x - rect.x) * scale,
    y: top + (layer.y - rect.y) * scale,
    scale: clampToRange(layer.scale * scale, LAYER_SCALE_RANGE),
  }));
}

/** Text without a `boxWidth` wraps at the page's width, so it gets one if its lines would change. */
function preserveLineBreaks(layer, { sourceSize, targetSize }, getBounds) {
  if (layer.props.boxWidth !== null) return layer;
  const { width } = getBounds(layer, sourceSize);
  if (Math.abs(width - getBounds(layer, targetSize).width) < 0.5) return layer;
  return { ...layer, props: { ...layer.props, boxWidth: Math.ceil(width) + 1 } };
}

function resizeCollage(page, mapping) {
  const { targetSize, scale, stretchX, stretchY } = mapping;
  const { area, gap, cornerRadius } = page.collage;
  const style = {
    area: area && stretchRect(area, mapping),
    gap: Math.round(gap * scale),
    cornerRadius: Math.round(cornerRadius * scale),
  };
  return getCropFraction(stretchX, stretchY) <= MAX_KEPT_LAYOUT_CROP
    ? restyleCollage(page, targetSize, style)
    : arrangeCollage(page, targetSize, style);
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
  const groups = mergeGroups(
    items
      .filter((item) => !panels.includes(item))
      .map(({ layer, rect }) => ({ layers: [layer], rect })),
    GROUP_DISTANCE * getShortSide(sourceSize),
  );
  const layers = [
    ...panels.map((panel) => stretchPanel(panel, mapping)),
    ...groups.flatMap((group) => moveGroup(group, mapping)),
  ].sort((first, second) => first.z - second.z);

  const resizedPage = replaceLayers(page, layers);
  return isCollageIntact(page, sourceSize)
    ? resizeCollage(resizedPage, mapping)
    : { ...resizedPage, collage: null };
}
