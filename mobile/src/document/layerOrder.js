// Changes to the z order of a selection. The selected layers keep their order among themselves.
import { replaceLayers } from './layerOperations';

function shiftTowardStart(layers, layerIds) {
  const shiftedLayers = [...layers];
  for (let index = 1; index < layers.length; index++) {
    const [previousLayer, layer] = shiftedLayers.slice(index - 1, index + 1);
    if (layerIds.includes(layer.id) && !layerIds.includes(previousLayer.id)) {
      shiftedLayers.splice(index - 1, 2, layer, previousLayer);
    }
  }
  return shiftedLayers;
}

function partitionLayers(page, layerIds) {
  return {
    selectedLayers: page.layers.filter((layer) => layerIds.includes(layer.id)),
    otherLayers: page.layers.filter((layer) => !layerIds.includes(layer.id)),
  };
}

export function sendLayersBackward(page, layerIds) {
  return replaceLayers(page, shiftTowardStart(page.layers, layerIds));
}

export function bringLayersForward(page, layerIds) {
  return replaceLayers(page, shiftTowardStart([...page.layers].reverse(), layerIds).reverse());
}

export function sendLayersToBack(page, layerIds) {
  const { selectedLayers, otherLayers } = partitionLayers(page, layerIds);
  return replaceLayers(page, [...selectedLayers, ...otherLayers]);
}

export function bringLayersToFront(page, layerIds) {
  const { selectedLayers, otherLayers } = partitionLayers(page, layerIds);
  return replaceLayers(page, [...otherLayers, ...selectedLayers]);
}

export function areLayersAtBack(layers) {
  return layers.every((layer) => layer.z < layers.length);
}

export function areLayersAtFront(layers, page) {
  return layers.every((layer) => layer.z >= page.layers.length - layers.length);
}
