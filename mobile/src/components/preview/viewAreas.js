import { formatPageName } from '../../document/bookPages';
import { isPointInRect } from '../../document/geometry';
import { removeDanglingLink } from '../../document/layerCopies';
import { getLayerName } from '../../document/layerNames';
import { isPointOnLayer, listInteractiveAreas } from '../../rendering';
import { getPageScreenRect } from '../../rendering/pagecurl/bookLayout';

// In points. It brings a small layer's touch target near the size of a fingertip.
const TAP_TOLERANCE = 12;

/**
 * Returns the links and notes of one page as `{ layer, bounds, pageRect }`, bottom layer first.
 * Each `layer` has a transform to unzoomed screen points, in which `pageRect` is the page.
 */
export function listScreenAreas(page, resources, { layout, viewIndex, pageIds }) {
  const pageRect = getPageScreenRect(layout, viewIndex, pageIds.indexOf(page.id));
  const scale = pageRect.width / resources.project.width;
  const layers = page.layers.map((layer) => ({
    ...removeDanglingLink(layer, pageIds),
    x: pageRect.x + layer.x * scale,
    y: pageRect.y + layer.y * scale,
    scale: layer.scale * scale,
  }));
  return listInteractiveAreas({ layers }, resources).map(({ layer, bounds }) => ({
    layer,
    bounds,
    pageRect,
  }));
}

const getScreenArea = ({ layer, bounds }) => bounds.width * bounds.height * layer.scale ** 2;

/**
 * Returns the smallest layer under `point`, or else the smallest one near it. A large layer's box
 * often spans a small layer that it does not cover.
 */
export function findTappedLayer(point, areas, resources) {
  const sortedAreas = [...areas].sort(
    (first, second) => getScreenArea(second) - getScreenArea(first),
  );
  const findArea = (tolerance) =>
    sortedAreas.findLast(
      ({ layer, pageRect }) =>
        isPointInRect(point, pageRect) && isPointOnLayer(point, layer, resources, tolerance),
    );
  return (findArea(0) ?? findArea(TAP_TOLERANCE))?.layer;
}

/** Returns a page's name, an email address, or a web address without its scheme. */
export function formatLinkTarget(link, pageIds) {
  if (link.type === 'page') return formatPageName(pageIds.indexOf(link.pageId));
  return link.url.replace(/^(https?:\/\/|mailto:)|\/$/gi, '');
}

export function formatAreaLabel(layer, pageIds) {
  const action = layer.note ? 'Show note' : `Go to ${formatLinkTarget(layer.link, pageIds)}`;
  return `${getLayerName(layer)}: ${action}`;
}
