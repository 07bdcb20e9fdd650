// Each operation takes a page and returns a page. Unchanged layers and `props` keep their
// identity, which the history and the render caches rely on.
import { nanoid } from '@reduxjs/toolkit';

import { MAX_LAYERS_PER_PAGE } from '../constants/limits';
import { UserFacingError } from '../utils/errors';
import { clampToRange } from '../utils/math';

/** Returns `target` itself when `changes` holds no new value. */
export function applyChanges(target, changes) {
  const isUnchanged = Object.keys(changes).every((key) => target[key] === changes[key]);
  return isUnchanged ? target : { ...target, ...changes };
}

export function mergeLayerProps(layer, changes) {
  return { ...layer, props: { ...layer.props, ...changes } };
}

/** Sets the page's layers, bottom first, and renumbers `z` from 0. */
export function replaceLayers(page, layers) {
  if (layers.length > MAX_LAYERS_PER_PAGE) {
    throw new UserFacingError(`Layer count ${layers.length} exceeds ${MAX_LAYERS_PER_PAGE}`, {
      title: 'This page is full',
      description: `A page holds up to ${MAX_LAYERS_PER_PAGE} layers. Delete one to add another.`,
    });
  }
  const numberedLayers = layers.map((layer, z) => applyChanges(layer, { z, pageId: page.id }));
  const isUnchanged =
    numberedLayers.length === page.layers.length &&
    numberedLayers.every((layer, index) => layer === page.layers[index]);
  return isUnchanged ? page : { ...page, layers: numberedLayers };
}

export function findLayer(page, layerId) {
  return page.layers.find((layer) => layer.id === layerId);
}

export function addLayers(page, layers) {
  return replaceLayers(page, [...page.layers, ...layers]);
}

export function removeLayers(page, layerIds) {
  return replaceLayers(
    page,
    page.layers.filter((layer) => !layerIds.includes(layer.id)),
  );
}

/** @param {(layer: object) => object} getChanges Returns the fields to change in one layer. */
export function updateLayers(page, layerIds, getChanges) {
  return replaceLayers(
    page,
    page.layers.map((layer) =>
      layerIds.includes(layer.id) ? applyChanges(layer, getChanges(layer)) : layer,
    ),
  );
}

export function updateLayer(page, layerId, changes) {
  return updateLayers(page, [layerId], () => changes);
}

export function updateLayerProps(page, layerId, changes) {
  return updateLayers(page, [layerId], (layer) => ({ props: applyChanges(layer.props, changes) }));
}

/** Moves a layer to `targetIndex` in the z order, where 0 is the bottom. */
export function moveLayer(page, layerId, targetIndex) {
  const layers = page.layers.filter((layer) => layer.id !== layerId);
  const index = clampToRange(targetIndex, { min: 0, max: layers.length });
  layers.splice(index, 0, findLayer(page, layerId));
  return replaceLayers(page, layers);
}

/** Returns a copy with a new id, moved right and down by `offset` page pixels. */
export function copyLayer(layer, offset = 0) {
  return { ...layer, id: nanoid(), x: layer.x + offset, y: layer.y + offset };
}
