import { getPageBounds } from '../../../document/geometry';
import { createSnapLines } from '../../../document/snapping';
import { getEnclosingBox, getScaleFactorRange, isPointInBox } from '../../../document/transform';
import { listResizableSides } from '../../../document/transformSides';
import { getLayerBounds } from '../../../rendering';

// In screen points. Without it, the handles of a text would cover its first and last letters.
const TEXT_FRAME_PADDING = 7;

/** Returns the selected layers that can move, or else the locked ones, which only get an outline. */
export function listOutlinedLayers(page, selectedLayerIds) {
  const layers = page.layers.filter(
    (layer) => layer.visible && selectedLayerIds.includes(layer.id),
  );
  const unlockedLayers = layers.filter((layer) => !layer.locked);
  return unlockedLayers.length > 0 ? unlockedLayers : layers;
}

/** Returns what the UI thread needs to know about the selected `layers`, as plain data. */
export function describeSelection(layers, { page, project, resources }) {
  const getBounds = (layer) => getLayerBounds(layer, resources);
  const getBox = (layer) => getEnclosingBox([layer], getBounds);
  const isInCollage = (layer) => page.collage?.layerIds.includes(layer.id) && !layer.locked;
  const singleLayer = layers.length === 1 ? layers[0] : null;
  const otherLayers = page.layers.filter((layer) => layer.visible && !layers.includes(layer));
  const swapLayers = singleLayer && isInCollage(singleLayer) ? otherLayers.filter(isInCollage) : [];

  return {
    layerIds: layers.map((layer) => layer.id),
    isMovable: !layers[0].locked,
    box: getEnclosingBox(layers, getBounds),
    framePadding: singleLayer?.kind === 'text' ? TEXT_FRAME_PADDING : 0,
    memberBoxes: singleLayer ? [] : layers.map(getBox),
    scale: singleLayer?.scale ?? 1,
    scaleFactorRange: getScaleFactorRange(layers),
    resizableSides: singleLayer ? listResizableSides(singleLayer) : [],
    snapLines: createSnapLines(
      project,
      otherLayers.map((layer) => getPageBounds(getBounds(layer), layer)),
    ),
    swapTargets: swapLayers.map((layer) => ({ layerId: layer.id, box: getBox(layer) })),
  };
}

/** Returns the `{ layerId, box }` of the collage photo that the dragged one is over, if any. */
export function findSwapTarget(selection, { kind, point }) {
  'worklet';
  if (kind !== 'move') return undefined;
  return selection.swapTargets.find(({ box }) => isPointInBox(point, box));
}
