import { pageSchema } from './projectSchema';

/** An edit appends at most one stroke, and a drawing can hold 300,000 points. */
function omitEarlierStrokes(layer) {
  if (layer.kind !== 'drawing') return layer;
  return { ...layer, props: { ...layer.props, strokes: layer.props.strokes.slice(-1) } };
}

/** Returns the schema's error for `page`, or undefined. Skips the layers of `validPage`. */
export function findEditError(page, validPage) {
  const validLayers = new Set(validPage.layers);
  const layers = page.layers.filter((layer) => !validLayers.has(layer)).map(omitEarlierStrokes);
  return pageSchema.safeParse({ ...page, layers }).error;
}
