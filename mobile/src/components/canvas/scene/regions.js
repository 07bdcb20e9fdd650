// A region is the part of the page that one raster covers: `{ x, y, width, height }` in whole
// raster pixels, with `scale` raster pixels per page pixel.
import { convertToPagePoint, getFitViewport } from '../viewport';

export function createRegion(pageRect, scale) {
  const x = Math.floor(pageRect.x * scale);
  const y = Math.floor(pageRect.y * scale);
  return {
    x,
    y,
    width: Math.max(1, Math.ceil((pageRect.x + pageRect.width) * scale) - x),
    height: Math.max(1, Math.ceil((pageRect.y + pageRect.height) * scale) - y),
    scale,
  };
}

export function getRegionPageRect({ x, y, width, height, scale }) {
  'worklet';
  return { x: x / scale, y: y / scale, width: width / scale, height: height / scale };
}

/**
 * Returns the whole page at its fitted resolution and, while zoomed, the visible part at the
 * screen's resolution. Neither has more pixels than the canvas, at any zoom.
 */
export function listRegions({ pageSize, canvasArea, zoomedViewport, pixelRatio }) {
  const fitScale = getFitViewport(pageSize, canvasArea).scale;
  const overview = createRegion({ x: 0, y: 0, ...pageSize }, fitScale * pixelRatio);
  if (!zoomedViewport) return [overview];

  const start = convertToPagePoint({ x: 0, y: 0 }, zoomedViewport);
  const end = convertToPagePoint({ x: canvasArea.width, y: canvasArea.height }, zoomedViewport);
  const visibleRect = { ...start, width: end.x - start.x, height: end.y - start.y };
  return [overview, createRegion(visibleRect, zoomedViewport.scale * pixelRatio)];
}
