// Book space has its origin at the top of the spine, and its unit is one page width. x grows toward
// the unread pages, so a right-to-left book is the mirror image of a left-to-right one.
import { getView } from '../../document/bookViews';

// In book space. `overhang` is how far the board extends past the pages' outer edge.
const BINDINGS = {
  hard: { overhang: 0.03, spineWidth: 0.06, boardThickness: 0.022 },
  soft: { overhang: 0, spineWidth: 0.024, boardThickness: 0 },
};
// In points.
const MARGIN = 12;

/**
 * Fits a book in `area`, a rectangle in points: as a spread if `allowsSpread` and the area is wide.
 * The result is also a pagination. `pageWidth` is in points, and `pageHeight` in book space.
 *
 * @param {{ width, height, readingDirection, pageCount, coverStyle, spineColor }} book
 */
export function createBookLayout(book, area, pixelRatio, { allowsSpread = true } = {}) {
  const binding = BINDINGS[book.coverStyle];
  const isSpread = allowsSpread && area.width > area.height;
  const heightRatio = book.height / book.width;
  const boardScale = 1 + binding.overhang;
  const bookWidth = isSpread ? 2 * boardScale : boardScale + binding.spineWidth;
  const maxPageWidth = Math.min(
    (area.width - 2 * MARGIN) / bookWidth,
    (area.height - 2 * MARGIN) / (heightRatio * boardScale),
  );
  // On whole device pixels, a page at rest is copied instead of resampled.
  const pixelWidth = Math.max(1, Math.floor(maxPageWidth * pixelRatio));
  const pageWidth = pixelWidth / pixelRatio;
  const pageHeight = Math.max(1, Math.round(heightRatio * pixelWidth)) / pixelWidth;
  const bookHeight = pageHeight * boardScale;

  return {
    ...binding,
    area,
    pixelRatio,
    isSpread,
    pageCount: book.pageCount,
    isHardCover: book.coverStyle === 'hard',
    spineColor: book.spineColor,
    direction: book.readingDirection === 'rtl' ? -1 : 1,
    pageWidth,
    pageHeight,
    bookSize: { width: bookWidth * pageWidth, height: bookHeight * pageWidth },
    pageRect: { x: 0, y: 0, width: 1, height: pageHeight },
    boardRect: { x: 0, y: (pageHeight - bookHeight) / 2, width: boardScale, height: bookHeight },
  };
}

/** Returns book space's origin in points. `openness` is 0 for a closed book and 1 for an open one. */
export function getBookOrigin(layout, openness) {
  'worklet';
  const { area, boardRect, spineWidth, pageWidth, pixelRatio } = layout;
  const closedCenter = (boardRect.width - spineWidth) / 2;
  const center = layout.isSpread ? closedCenter * (1 - openness) : closedCenter;
  const x = area.x + area.width / 2 - layout.direction * center * pageWidth;
  const y = area.y + (area.height - layout.pageHeight * pageWidth) / 2;
  return { x: Math.round(x * pixelRatio) / pixelRatio, y: Math.round(y * pixelRatio) / pixelRatio };
}

/** Returns the rectangle in book space that a page's artwork fills, on the unread side. */
export function getArtworkRect(layout, pageIndex) {
  'worklet';
  return pageIndex === 0 ? layout.boardRect : layout.pageRect;
}

/** Returns the rectangle in points of a page of the view, at rest and not zoomed. */
export function getPageScreenRect(layout, viewIndex, pageIndex) {
  const { pageWidth, direction } = layout;
  const origin = getBookOrigin(layout, viewIndex === 0 ? 0 : 1);
  const { y, width, height } = getArtworkRect(layout, pageIndex);
  const side = getView(viewIndex, layout).recto === pageIndex ? direction : -direction;
  return {
    x: side > 0 ? origin.x : origin.x - width * pageWidth,
    y: origin.y + y * pageWidth,
    width: width * pageWidth,
    height: height * pageWidth,
  };
}
