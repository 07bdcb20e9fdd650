import { convertToPageSpace, createCenteredRect, getCorners } from '../../document/geometry';
import { renderPageImage } from '../../rendering';
import { createPageAnnotations } from '../share/annotations';
import { inspectLayers } from '../share/layerVisibility';

const SHORT_SIDE_TILE_COUNT = 3;
const MAX_TILES_PER_SIDE = 16;

function splitIntoTiles({ x, y, width, height }) {
  const tileSide = Math.min(width, height) / SHORT_SIDE_TILE_COUNT;
  const countTiles = (side) => Math.min(MAX_TILES_PER_SIDE, Math.round(side / tileSide));
  const [columnCount, rowCount] = [countTiles(width), countTiles(height)];
  const tileSize = { width: width / columnCount, height: height / rowCount };
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + (index % columnCount) * tileSize.width,
    y: y + Math.floor(index / columnCount) * tileSize.height,
    ...tileSize,
  }));
}

function splitArea({ x, y, width, height, rotation, url, pageIndex }) {
  const bounds = createCenteredRect(width, height);
  // Many PDF readers ignore a link's corners and use its upright bounding box. The boxes of small
  // tiles follow a tilted layer closely.
  const rects = rotation % 90 === 0 ? [bounds] : splitIntoTiles(bounds);
  const transform = { x, y, rotation, scale: 1 };
  return rects.map((rect) => ({
    url,
    pageIndex,
    corners: getCorners(rect).map((corner) => convertToPageSpace(corner, transform)),
  }));
}

/**
 * Resolves to `{ url, pageIndex, corners }` in page pixels, bottom layer first. As in a shared
 * book, a covered layer has no link, and `pageIndex` refers to `pageIds`.
 */
export async function listLinkAreas(page, resources, { pageIds, signal }) {
  if (!page.layers.some((layer) => layer.link)) return [];
  const options = { width: resources.project.width, showsEmptyFrames: false, signal };
  const pageImage = await renderPageImage(page, resources, options);
  const inspectedLayers = await inspectLayers(page, pageImage, resources).finally(() =>
    pageImage.dispose(),
  );
  const { areas } = createPageAnnotations(inspectedLayers, resources, { pageIds });
  return areas.filter(({ url, pageIndex }) => url || pageIndex !== undefined).flatMap(splitArea);
}
