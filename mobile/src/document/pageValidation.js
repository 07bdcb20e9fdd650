import { pageSchema } from './projectSchema';

// Layers and strokes are immutable, so each needs one validation. A drawing can hold 300,000 points.
const validValues = new WeakSet();

const isUnvalidated = (value) => !validValues.has(value);

function omitValidStrokes(layer) {
  if (layer.kind !== 'drawing') return layer;
  return {
    ...layer,
    props: { ...layer.props, strokes: layer.props.strokes.filter(isUnvalidated) },
  };
}

/** Records that `page` has passed the schema, so that `findPageError` skips its layers. */
export function markPageValid(page) {
  for (const layer of page.layers.filter(isUnvalidated)) {
    validValues.add(layer);
    // Immer skips a frozen stroke; otherwise it visits every point that enters the store.
    for (const stroke of layer.props.strokes ?? []) validValues.add(Object.freeze(stroke));
  }
}

/** Returns the schema's error for `page`, or undefined. */
export function findPageError(page) {
  const layers = page.layers.filter(isUnvalidated).map(omitValidStrokes);
  const { error } = pageSchema.safeParse({ ...page, layers });
  if (!error) markPageValid(page);
  return error;
}
