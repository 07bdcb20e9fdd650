import { hasView, listViewPages } from '../../document/bookViews';
import { limitImageSize } from '../../utils/imageSize';
import { getArtworkRect } from './bookLayout';

// Offsets from the current view, in the order in which they are rendered.
const VIEW_OFFSETS = [0, 1, -1, 2, -2, 3, -3];
const MAX_NEIGHBOR_SIDE = 2048;
const MAX_CURRENT_SIDE = 3072;

function createRequest(layout, pageIndex, zoomScale, maxSide) {
  const { width, height } = getArtworkRect(layout, pageIndex);
  const scale = layout.pageWidth * layout.pixelRatio * zoomScale;
  return {
    pageIndex,
    ...limitImageSize({ width: width * scale, height: height * scale }, maxSide),
  };
}

/**
 * Returns `{ pageIndex, width, height }` in pixels for each texture to keep, most urgent first.
 *
 * @param {{ viewIndex: number, pendingIndex: number | null, zoomScale: number }} position
 *   `pendingIndex` is a view that the book is about to turn to.
 */
export function listTextureRequests(layout, { viewIndex, pendingIndex, zoomScale }) {
  const listRequests = (index, scale, maxSide) =>
    listViewPages(index, layout).map((pageIndex) =>
      createRequest(layout, pageIndex, scale, maxSide),
    );
  const neighborIndexes = VIEW_OFFSETS.map((offset) => (pendingIndex ?? viewIndex) + offset).filter(
    (index) => index !== viewIndex && hasView(index, layout),
  );
  return [
    ...listRequests(viewIndex, zoomScale, MAX_CURRENT_SIDE),
    ...neighborIndexes.flatMap((index) => listRequests(index, 1, MAX_NEIGHBOR_SIDE)),
  ];
}
