import { addCollagePhotos } from '../../src/document/collage';
import { createPage } from '../../src/document/factories';

const TOLERANCE = 0.01;

/** Returns a page with a collage of photos that have these aspect ratios. */
export function createCollagePage(aspectRatios, pageSize, page = createPage()) {
  const photos = aspectRatios.map((aspectRatio, index) => ({
    path: `assets/${index}.jpg`,
    width: Math.round(1200 * aspectRatio),
    height: 1200,
  }));
  return addCollagePhotos(page, pageSize, photos);
}

export function isRectInside(rect, { x = 0, y = 0, width, height }) {
  return (
    rect.x >= x - TOLERANCE &&
    rect.y >= y - TOLERANCE &&
    rect.x + rect.width <= x + width + TOLERANCE &&
    rect.y + rect.height <= y + height + TOLERANCE
  );
}

export function hasOverlap(rects) {
  const getOverlap = (first, second, start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return rects.some((first, index) =>
    rects
      .slice(index + 1)
      .some(
        (second) =>
          getOverlap(first, second, 'x', 'width') > TOLERANCE &&
          getOverlap(first, second, 'y', 'height') > TOLERANCE,
      ),
  );
}
