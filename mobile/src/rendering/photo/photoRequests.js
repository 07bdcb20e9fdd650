// A request is `{ path, side }`: an asset and the long side, in pixels, to decode it at.
import { MAX_PHOTO_SIDE } from '../../constants/limits';
import { createCenteredRect, getOverlapArea, getPageBounds } from '../../document/geometry';
import { getSourceScale } from './sourceMatrix';

/** The sizes that are decoded from a photo's proxy, ascending. */
export const PROXY_SIDES = [200, 400, 800, 1600];
/** Not Infinity, because requests pass through JSON. */
export const FULL_SIDE = Number.MAX_SAFE_INTEGER;

const MAX_PROXY_SIDE = PROXY_SIDES[PROXY_SIDES.length - 1];
const MAX_PROXY_BYTES = 80_000_000;
// One 4000×4000 photo.
const MAX_FULL_SIZE_BYTES = 64_000_000;
const MAX_PAGE_BYTES = 112_000_000;
// Up to this magnification, a proxy looks as sharp as its source on a phone's screen.
const MAX_PROXY_MAGNIFICATION = 1.25;
// A background's proportions are unknown before decoding; this covers a page with a 16:9 photo.
const BACKGROUND_ASPECT_RATIO = 16 / 9;

const getProxySide = (requiredSide) =>
  PROXY_SIDES.find((side) => side >= requiredSide) ?? MAX_PROXY_SIDE;

/** An export uses a proxy only at half its size or less, where its compression cannot show. */
function getExportSide(requiredSide, sourceSide) {
  const side = getProxySide(requiredSide);
  return 2 * side <= Math.min(sourceSide, MAX_PROXY_SIDE) ? side : FULL_SIDE;
}

const showsPhoto = ({ kind, props, visible }) =>
  kind === 'image' && visible && Boolean(props.currentPath);

const getSourceSide = ({ props }) => Math.max(props.sourceWidth, props.sourceHeight);

const getRequiredSide = (layer, pixelScale) =>
  getSourceSide(layer) * getSourceScale(layer.props) * layer.scale * pixelScale;

/** @param {{ pixelScale: number, isExport?: boolean }} output Output pixels per page pixel. */
export function listLayerRequests(layer, { pixelScale, isExport }) {
  if (!showsPhoto(layer)) return [];
  const { props } = layer;
  const sourceSide = getSourceSide(layer);
  const requiredSide = getRequiredSide(layer, pixelScale);
  const side = isExport ? getExportSide(requiredSide, sourceSide) : getProxySide(requiredSide);
  const aspectRatio = sourceSide / Math.min(props.sourceWidth, props.sourceHeight);
  const usesOriginal = props.maskStrokes.some((stroke) => stroke.tool === 'restore');
  const paths = [props.currentPath, usesOriginal && props.originalPath].filter(Boolean);
  return paths.map((path) => ({ path, side, aspectRatio }));
}

export function listBackgroundRequests({ background }, project, { pixelScale, isExport }) {
  if (background?.type !== 'photo') return [];
  const pageSide = Math.max(project.width, project.height) * pixelScale;
  const side = isExport ? FULL_SIDE : getProxySide(pageSide * BACKGROUND_ASPECT_RATIO);
  return [{ path: background.path, side, aspectRatio: 1 }];
}

const sumBytes = (requests) =>
  requests.reduce((sum, { side, aspectRatio }) => sum + (4 * side ** 2) / aspectRatio, 0);

/** Returns one request per photo, halving the largest, lowest first, until all fit the budget. */
export function listScreenRequests(page, project, pixelScale) {
  const requestsByPath = new Map();
  for (const request of [
    ...page.layers.flatMap((layer) => listLayerRequests(layer, { pixelScale })),
    ...listBackgroundRequests(page, project, { pixelScale }),
  ]) {
    const knownSide = requestsByPath.get(request.path)?.side ?? 0;
    if (request.side > knownSide) requestsByPath.set(request.path, request);
  }
  const requests = [...requestsByPath.values()];
  while (sumBytes(requests) > MAX_PROXY_BYTES) {
    const largestSide = Math.max(...requests.map(({ side }) => side));
    requests.find(({ side }) => side === largestSide).side /= 2;
  }
  return requests;
}

function isProxyTooSmall(layer, pixelScale) {
  const usefulSide = Math.min(getSourceSide(layer), getRequiredSide(layer, pixelScale));
  return usefulSide > MAX_PROXY_SIDE * MAX_PROXY_MAGNIFICATION;
}

function isBackgroundProxyTooSmall({ background }, project, pixelScale) {
  const pageSide = Math.max(project.width, project.height) * pixelScale;
  return background?.type === 'photo' && pageSide > MAX_PROXY_SIDE * MAX_PROXY_MAGNIFICATION;
}

/**
 * Returns the full-size requests that add to `listScreenRequests`: the photos that a crop or a zoom
 * magnifies past their proxies, as many as fit the budget, those that fill most of the view first.
 * The background comes last, and counts as the largest photo because its size is not stored.
 *
 * @param {{ pixelScale: number, visibleRect: object }} view `visibleRect` is in page pixels.
 */
export function listFullSizeRequests(page, project, { pixelScale, visibleRect }) {
  const getVisibleArea = (layer) =>
    getOverlapArea(
      getPageBounds(createCenteredRect(layer.props.w, layer.props.h), layer),
      visibleRect,
    );
  const layers = page.layers
    .filter(showsPhoto)
    .filter((layer) => isProxyTooSmall(layer, pixelScale) && getVisibleArea(layer) > 0)
    .reverse()
    .sort((first, second) => getVisibleArea(second) - getVisibleArea(first));

  const proxyBytes = sumBytes(listScreenRequests(page, project, pixelScale));
  let remainingBytes = Math.min(MAX_FULL_SIZE_BYTES, MAX_PAGE_BYTES - proxyBytes);
  const paths = new Set();
  for (const { props } of layers) {
    const byteCount = 4 * props.sourceWidth * props.sourceHeight;
    if (paths.has(props.currentPath) || byteCount > remainingBytes) continue;
    paths.add(props.currentPath);
    remainingBytes -= byteCount;
  }
  if (
    isBackgroundProxyTooSmall(page, project, pixelScale) &&
    4 * MAX_PHOTO_SIDE ** 2 <= remainingBytes
  ) {
    paths.add(page.background.path);
  }
  return [...paths].map((path) => ({ path, side: FULL_SIDE }));
}
