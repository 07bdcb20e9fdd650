import { nanoid } from '@reduxjs/toolkit';

import { replaceLayers } from './layerOperations';
import { layerSchema } from './layerSchema';
import { pageSchema, projectSchema } from './projectSchema';

export const DEFAULT_COVER = { coverStyle: 'hard', spineColor: '#1F5673' };

/**
 * Returns a valid layer with a new id and the schema's defaults.
 *
 * @param {'text' | 'image' | 'shape' | 'sticker' | 'drawing'} kind
 * @param {object} props The kind's own properties.
 * @param {object} [fields] Properties common to all kinds, such as `x` and `y`.
 */
export function createLayer(kind, props, fields = {}) {
  return layerSchema.parse({ id: nanoid(), kind, props, ...fields });
}

export function createPage({ layers = [], ...fields } = {}) {
  return replaceLayers(pageSchema.parse({ id: nanoid(), ...fields }), layers);
}

/** @param {object} fields At least `id`, `type`, `title`, `width` and `height`. */
export function createProject(fields) {
  const now = new Date().toISOString();
  return projectSchema.parse({ createdAt: now, updatedAt: now, ...fields });
}
