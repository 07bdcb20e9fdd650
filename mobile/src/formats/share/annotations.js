import { convertToPageSpace } from '../../document/geometry';
import { parseLinkUrl } from '../../document/links';
import { listInteractiveAreas } from '../../rendering/interactiveAreas';
import { inspectLayers } from './layerVisibility';

// Chinese and Japanese have no spaces, so each of their ideographs and kana is a term.
const TERM_PATTERN = /[\u3041-\u9FFF]|(?:(?![\u3041-\u9FFF])[\p{L}\p{N}])+/gu;
// Terms such as `a` and `to` occur in almost any link or note.
const SHORT_TERM_PATTERN = /^\w{1,2}$/;

const listTerms = (text) => text.toLowerCase().match(TERM_PATTERN) ?? [];

/** Returns the terms that are concealed in some of `inspectedLayers`, and readable in none. */
function listConcealedTerms(inspectedLayers) {
  const readableTerms = inspectedLayers.flatMap(({ text }) => listTerms(text));
  return inspectedLayers
    .flatMap(({ concealedWords }) => listTerms(concealedWords.join(' ')))
    .filter((term) => !readableTerms.includes(term) && !SHORT_TERM_PATTERN.test(term));
}

/** A covered name is often repeated in its layer's link, as in `mailto:anna@example.com`. */
function revealsConcealedWord(value, shownLayer) {
  return listConcealedTerms([shownLayer]).some((term) => value.toLowerCase().includes(term));
}

/** A name that is covered in a caption is often repeated in its photo's description. */
function redactDescription({ description }, concealedTerms) {
  return description
    .replace(TERM_PATTERN, (term) => (concealedTerms.includes(term.toLowerCase()) ? '…' : term))
    .trim();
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
  const { layer, text, description } = shownLayer;
  const target = findLinkTarget(shownLayer, pageIds);
  const note = revealsConcealedWord(layer.note, shownLayer) ? '' : layer.note.trim();
  if (!target && !note) return null;
  return {
    ...convertToPageSpace({ x: x + width / 2, y: y + height / 2 }, layer),
    width: width * layer.scale,
    height: height * layer.scale,
    rotation: layer.rotation,
    // The layer's name is never a label, because the page does not show it.
    label: text || description,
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
  const inspectedLayers = await inspectLayers(page, pageImage, resources);
  const concealedTerms = listConcealedTerms(inspectedLayers);
  const shownLayers = inspectedLayers
    .filter(({ isShown }) => isShown)
    .map((entry) => ({ ...entry, description: redactDescription(entry, concealedTerms) }));
  const direction = resources.project.readingDirection === 'rtl' ? -1 : 1;
  const readingOrder = [...shownLayers].sort(
    ({ layer: first }, { layer: second }) => first.y - second.y || direction * (first.x - second.x),
  );
  return {
    text: readingOrder.flatMap(({ text }) => text || []).join('\n'),
    descriptions: readingOrder.flatMap(({ description }) => description || []),
    areas: listInteractiveAreas(page, resources).flatMap(({ layer, bounds }) => {
      const shownLayer = shownLayers.find((candidate) => candidate.layer === layer);
      return (shownLayer && createArea(shownLayer, bounds, pageIds)) ?? [];
    }),
  };
}
