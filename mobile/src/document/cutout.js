import { convertToSourcePoint, getCropRect } from './crop';
import { listStrokePoints } from './drawing';
import { findLayer, updateLayerProps } from './layerOperations';
import { roundStoredValue } from './transform';

// The schema's limit, in source widths. Only a very narrow photo reaches it.
const MAX_STROKE_SIZE = 10;

/**
 * Stores the stroke relative to the source image, so that it follows a later crop or rotation.
 *
 * @param {{ tool: 'erase' | 'restore', size: number, points: number[] }} stroke In oriented pixels
 *   from the top left of the crop rectangle. See crop.js.
 */
export function addMaskStroke(page, layerId, stroke) {
  const { props } = findLayer(page, layerId);
  const cropRect = getCropRect(props);
  const points = listStrokePoints(stroke)
    .map(({ x, y }) => convertToSourcePoint({ x: cropRect.x + x, y: cropRect.y + y }, props))
    .flatMap(({ x, y }) => [roundStoredValue(x), roundStoredValue(y)]);
  const size = Math.min(stroke.size / props.sourceWidth, MAX_STROKE_SIZE);
  const maskStrokes = [...props.maskStrokes, { tool: stroke.tool, size, points }];
  return updateLayerProps(page, layerId, { maskStrokes });
}

/** Returns the props to change. The image at `cutoutPath` already lacks what the strokes erased. */
export function getCutoutChanges(cutoutPath) {
  return { currentPath: cutoutPath, bgRemoved: true, maskStrokes: [] };
}

export function getRevertChanges({ originalPath }) {
  return { currentPath: originalPath, bgRemoved: false, maskStrokes: [] };
}
