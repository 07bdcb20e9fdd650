import { listStrokePoints } from '../../document/drawing';
import { convertToPageSpace, isPointInRect } from '../../document/geometry';
import { measureClusters } from '../../rendering/layers/text';

function listContentPoints({ kind, props }, resources) {
  if (kind === 'drawing') return props.strokes.flatMap(listStrokePoints);
  if (kind !== 'text' || props.text.trim() === '') return [];
  return measureClusters(props, resources).clusters.map(({ transform }) => transform);
}

/**
 * Returns the fraction of a text's characters, or of a drawing's points, that is off the page. It
 * is 0 for other layers. The layer's fonts must be loaded.
 */
export function measureOffPageFraction(layer, resources) {
  const { width, height } = resources.project;
  const pageRect = { x: 0, y: 0, width, height };
  const points = listContentPoints(layer, resources);
  const isOffPage = (point) => !isPointInRect(convertToPageSpace(point, layer), pageRect);
  return points.length === 0 ? 0 : points.filter(isOffPage).length / points.length;
}
