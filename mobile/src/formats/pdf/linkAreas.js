import { convertToPageSpace, getCorners } from '../../document/geometry';
import { listInteractiveAreas } from '../../rendering/interactiveAreas';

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

function listLayerAreas({ layer, bounds }) {
  // Many PDF readers ignore a link's corners and use its upright bounding box. The boxes of small
  // tiles follow a tilted layer closely.
  const rects = layer.rotation % 90 === 0 ? [bounds] : splitIntoTiles(bounds);
  return rects.map((rect) => ({
    link: layer.link,
    corners: getCorners(rect).map((corner) => convertToPageSpace(corner, layer)),
  }));
}

/** Returns `{ link, corners }` in page pixels, bottom layer first. The fonts must be loaded. */
export function listLinkAreas(page, resources) {
  return listInteractiveAreas(page, resources)
    .filter(({ layer }) => layer.link)
    .flatMap(listLayerAreas);
}
