// A grid is `{ itemCount, columnCount, cellWidth, cellHeight }`. Points are relative to the top
// left of its first cell.
import { clampToRange } from './math';

const EDGE_ZONE_HEIGHT = 48;
// Points per millisecond.
const MAX_SCROLL_SPEED = 1.2;

export function getCellOrigin(index, grid) {
  'worklet';
  return {
    x: (index % grid.columnCount) * grid.cellWidth,
    y: Math.floor(index / grid.columnCount) * grid.cellHeight,
  };
}

/** The result is below 0 above the grid, and `itemCount` or more after its last cell. */
export function getCellIndex(point, grid) {
  'worklet';
  const columnRange = { min: 0, max: grid.columnCount - 1 };
  const column = clampToRange(Math.floor(point.x / grid.cellWidth), columnRange);
  return Math.floor(point.y / grid.cellHeight) * grid.columnCount + column;
}

/** Returns the new index of the item at `index` once the item at `fromIndex` is at `toIndex`. */
export function getShiftedIndex(index, fromIndex, toIndex) {
  'worklet';
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom one. */
export function getEdgeScrollSpeed(pointerY, viewportHeight) {
  const zoneHeight = Math.min(EDGE_ZONE_HEIGHT, viewportHeight / 4);
  const restRange = { min: zoneHeight, max: viewportHeight - zoneHeight };
  const overshoot = pointerY - clampToRange(pointerY, restRange);
  return clampToRange(overshoot / (2 * zoneHeight), { min: -1, max: 1 }) * MAX_SCROLL_SPEED;
}
