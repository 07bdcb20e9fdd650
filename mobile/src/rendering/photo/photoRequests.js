// A request is `{ path, side }`: an asset and the long side, in pixels, to decode it at.
import { getSourceScale } from './sourceMatrix';

/** The sizes that are decoded from a photo's proxy, ascending. */
export const PROXY_SIDES = [200, 400, 800, 1600];
export const FULL_SIDE = Infinity;

const MAX_PROXY_SIDE = PROXY_SIDES[PROXY_SIDES.length - 1];
const MAX_PAGE_BYTES = 80_000_000;
// A background's proportions are unknown before decoding; this covers a page with a 16:9 photo.
const BACKGROUND_ASPECT_RATIO = 16 / 9;

const getProxySide = (requiredSide) =>
  PROXY_SIDES.find((side) => side >= requiredSide) ?? MAX_PROXY_SIDE;

/** An export uses a proxy only at half its size or less, where its compression cannot show. */
function getExportSide(requiredSide, sourceSide) {
  const side = getProxySide(requiredSide);
  return 2 * side <= Math.min(sourceSide, MAX_PROXY_SIDE) ? side : FULL_SIDE;
}

/** @param {{ pixelScale: number, isExport?: boolean }} output Output pixels per page pixel. */
export function listLayerRequests({ kind, props, scale, visible }, { pixelScale, isExport }) {
  if (kind !== 'image' || !visible || !props.currentPath) return [];
  const sourceSide = Math.max(props.sourceWidth, props.sourceHeight);
  const requiredSide = sourceSide * getSourceScale(props) * scale * pixelScale;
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
  while (sumBytes(requests) > MAX_PAGE_BYTES) {
    const largestSide = Math.max(...requests.map(({ side }) => side));
    requests.find(({ side }) => side === largestSide).side /= 2;
  }
  return requests;
}
