import { findDrawingLayer } from '../../../document/drawing';
import { createDrawingParts, createSelectionParts } from './sceneParts';
import { describeSelection, listOutlinedLayers } from './selection';

/**
 * Prepares a page on the JS thread, so that the UI thread can draw a frame at a cost that is
 * independent of the layer count. The result holds plain data, CPU images and pictures only,
 * because Skia's GPU context belongs to one thread.
 *
 * @param {{ project, page, pageIndex, selectedLayerIds, mode, tool, resources, regions, cache }} context
 * @returns {{ pageSize: object, parts: object[], selection: object | null }}
 */
export function buildScene(context) {
  const { project, page, selectedLayerIds, mode, tool } = context;
  const pageSize = { width: project.width, height: project.height };

  if (mode === 'draw') {
    const drawingLayer = findDrawingLayer(page, selectedLayerIds, tool);
    return { pageSize, parts: createDrawingParts(drawingLayer, context), selection: null };
  }

  const layers = listOutlinedLayers(page, selectedLayerIds);
  const showsSelection = layers.length > 0 && mode !== 'eyedropper';
  return {
    pageSize,
    parts: createSelectionParts(layers, context),
    selection: showsSelection ? describeSelection(layers, context) : null,
  };
}
