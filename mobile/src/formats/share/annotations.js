import { convertToPageSpace } from '../../document/geometry';
import { parseLinkUrl } from '../../document/links';
import { listInteractiveAreas } from '../../rendering/interactiveAreas';
import { listShownLayers } from './shownLayers';

const TERM_PATTERN = /[\p{L}\p{N}]+/gu;
// Terms such as `a` and `to` occur in almost any link or note.
const SHORT_TERM_PATTERN = /^\w{1,2}$/;

const listTerms = (text) => text.toLowerCase().match(TERM_PATTERN) ?? [];

/** A covered name is often repeated in its layer's link, as in `mailto:anna@example.com`. */
function revealsConcealedWord(value, { text, concealedWords }) {
  const readableTerms = listTerms(text);
  return listTerms(concealedWords.join(' '))
    .filter((term) => !readableTerms.includes(term) && !SHORT_TERM_PATTERN.test(term))
    .some((term) => value.toLowerCase().includes(term));
}

/** Returns `{ url }` or `{ pageIndex }`, or null when the layer has no link that can be shared. */
function findLinkTarget(shownLayer, pageIds) {
  const { link } = shownLayer.layer;
  if (link?.type === 'page') {
    return pageIds.includes(link.pageId) ? { pageIndex: pageIds.indexOf(link.pageId) } : null;
  }
  const url = link && parseLinkUrl(link.url);
  return url && !revealsConcealedWord(url, shownLayer) ? { url } : null;
}

function createArea(shownLayer, { x, y, width, height }, pageIds) {
  const { layer, text } = shownLayer;
  const target = findLinkTarget(shownLayer, pageIds);
  const note = revealsConcealedWord(layer.note, shownLayer) ? '' : layer.note.trim();
  if (!target && !note) return null;
  return {
    ...convertToPageSpace({ x: x + width / 2, y: y + height / 2 }, layer),
    width: width * layer.scale,
    height: height * layer.scale,
    rotation: layer.rotation,
    // The layer's name is never a label, because the page does not show it.
    label: text || layer.props.description || '',
    ...target,
    ...(note && { note }),
  };
}

/**
 * Resolves to the text, photo descriptions and link areas that a reader of the page can see.
 *
 * @param {{ pageImage: object, pageIds: string[] }} context The rendered page, and the page order.
 * @returns {Promise<import('../../api/schema').components['schemas']['PageAnnotations']>}
 */
export async function createPageAnnotations(page, resources, { pageImage, pageIds }) {
  const shownLayers = await listShownLayers(page, pageImage, resources);
  const direction = resources.project.readingDirection === 'rtl' ? -1 : 1;
  const readingOrder = [...shownLayers].sort(
    ({ layer: first }, { layer: second }) => first.y - second.y || direction * (first.x - second.x),
  );
  return {
    text: readingOrder.flatMap(({ text }) => text || []).join('\n'),
    descriptions: readingOrder.flatMap(({ layer }) => layer.props.description?.trim() || []),
    areas: listInteractiveAreas(page, resources).flatMap(({ layer, bounds }) => {
      const shownLayer = shownLayers.find((candidate) => candidate.layer === layer);
      return (shownLayer && createArea(shownLayer, bounds, pageIds)) ?? [];
    }),
  };
}
