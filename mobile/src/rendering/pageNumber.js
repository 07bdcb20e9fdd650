import { createLayer } from '../document/factories';
import { drawLayer } from './layers';

const FONT_SIZE = 100;
// Fractions of the page's short side.
const SIZE_FRACTION = 0.024;
const BOTTOM_MARGIN_FRACTION = 0.045;

// Reusing `props` lets the picture cache find each number.
const layersByPageIndex = new Map();

function getCachedLayer(pageIndex) {
  if (!layersByPageIndex.has(pageIndex)) {
    const layer = createLayer('text', {
      text: String(pageIndex),
      fontVariant: 'bold',
      size: FONT_SIZE,
      boxWidth: 4 * FONT_SIZE,
      // Dark digits on a light label are readable on any background.
      color: '#1B1F24',
      highlightColor: '#FFFFFFE0',
    });
    layersByPageIndex.set(pageIndex, layer);
  }
  return layersByPageIndex.get(pageIndex);
}

/** Returns the page's number as a list of one text layer, or of none. The cover has no number. */
export function listPageNumberLayers({ width, height, showPageNumbers }, pageIndex) {
  if (!showPageNumbers || !(pageIndex > 0)) return [];
  const shortSide = Math.min(width, height);
  return [
    {
      ...getCachedLayer(pageIndex),
      x: width / 2,
      y: height - BOTTOM_MARGIN_FRACTION * shortSide,
      scale: (SIZE_FRACTION * shortSide) / FONT_SIZE,
    },
  ];
}

export function drawPageNumber(canvas, pageIndex, resources) {
  for (const layer of listPageNumberLayers(resources.project, pageIndex)) {
    drawLayer(canvas, layer, resources);
  }
}
