// A page stroke is a stroke whose `points` and `size` are in page pixels.
import { createLayer } from './factories';
import { convertToLayerSpace, getEnclosingRect, getRectCenter } from './geometry';
import { addLayers, updateLayerProps } from './layerOperations';

/**
 * Returns the layer that a stroke of `tool` goes onto: the selected drawing, or for the eraser the
 * topmost one. Without a result, the brush starts a new layer.
 */
export function findDrawingLayer(page, selectedLayerIds, tool) {
  const drawings = page.layers.filter(
    (layer) => layer.kind === 'drawing' && layer.visible && !layer.locked,
  );
  const selectedDrawing = drawings.findLast((layer) => selectedLayerIds.includes(layer.id));
  return selectedDrawing ?? (tool === 'eraser' ? drawings.at(-1) : undefined);
}

export function listStrokePoints({ points }) {
  return Array.from({ length: points.length / 2 }, (_, index) => ({
    x: points[2 * index],
    y: points[2 * index + 1],
  }));
}

function roundCoordinate(value) {
  return Math.round(value * 100) / 100 || 0;
}

function appendStroke(page, layer, pageStroke) {
  const points = listStrokePoints(pageStroke)
    .map((point) => convertToLayerSpace(point, layer))
    .flatMap(({ x, y }) => [roundCoordinate(x), roundCoordinate(y)]);
  const stroke = { ...pageStroke, size: pageStroke.size / layer.scale, points };
  return updateLayerProps(page, layer.id, { strokes: [...layer.props.strokes, stroke] });
}

/** Returns `{ page, selectedLayerIds }`, with the layer that took the stroke selected. */
export function addStroke(page, selectedLayerIds, pageStroke) {
  const layer = findDrawingLayer(page, selectedLayerIds, pageStroke.tool);
  if (layer) return { page: appendStroke(page, layer, pageStroke), selectedLayerIds: [layer.id] };
  if (pageStroke.tool === 'eraser') return { page, selectedLayerIds };

  const center = getRectCenter(getEnclosingRect(listStrokePoints(pageStroke)));
  const newLayer = createLayer('drawing', {}, { x: Math.round(center.x), y: Math.round(center.y) });
  return {
    page: appendStroke(addLayers(page, [newLayer]), newLayer, pageStroke),
    selectedLayerIds: [newLayer.id],
  };
}
