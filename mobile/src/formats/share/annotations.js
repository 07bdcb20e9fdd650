import { convertToPageSpace } from '../../document/geometry';
import { parseLinkUrl } from '../../document/links';
import { listInteractiveAreas } from '../../rendering/interactiveAreas';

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
function listRepeatedWords(value, shownLayer) {
  const terms = listConcealedTerms([shownLayer]).filter((term) =>
    value.toLowerCase().includes(term),
  );
  return shownLayer.concealedWords.filter((word) =>
    listTerms(word).some((term) => terms.includes(term)),
  );
}

/** Returns the concealed words of `inspectLayers` that their own layer's link or note repeats. */
export function listRevealedWords(inspectedLayers) {
  return inspectedLayers
    .filter(({ isShown }) => isShown)
    .flatMap((entry) =>
      listRepeatedWords(`${entry.layer.link?.url ?? ''} ${entry.layer.note}`, entry),
    );
}

/** A name that is covered in a caption is often repeated in its photo's description. */
function redactDescription({ description }, concealedTerms) {
  return description
    .replace(TERM_PATTERN, (term) => (concealedTerms.includes(term.toLowerCase()) ? '…' : term))
    .trim();
}

/** Returns `{ url }` or `{ pageIndex }`, or null when the layer has no link that can be shared. */
function findLinkTarget(link, pageIds, isAllowed) {
  if (link?.type === 'page') {
    return pageIds.includes(link.pageId) ? { pageIndex: pageIds.indexOf(link.pageId) } : null;
  }
  const url = link && parseLinkUrl(link.url);
  return url && isAllowed(link.url) ? { url } : null;
}

function createArea(shownLayer, { x, y, width, height }, { pageIds, includesRevealedWords }) {
  const { layer, text, description } = shownLayer;
  const isAllowed = (value) =>
    includesRevealedWords || listRepeatedWords(value, shownLayer).length === 0;
  const target = findLinkTarget(layer.link, pageIds, isAllowed);
  const note = isAllowed(layer.note) ? layer.note.trim() : '';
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
 * Returns the text, photo descriptions and link areas that a reader of a page can see.
 *
 * @param {object[]} inspectedLayers The page's result of `inspectLayers`.
 * @param {object} options
 * @param {string[]} options.pageIds The page order.
 * @param {boolean} [options.includesRevealedWords] Keeps the links and notes of `listRevealedWords`.
 * @returns {import('../../api/schema').components['schemas']['PageAnnotations']}
 */
export function createPageAnnotations(inspectedLayers, resources, options) {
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
    areas: shownLayers.flatMap((shownLayer) =>
      listInteractiveAreas({ layers: [shownLayer.layer] }, resources).flatMap(
        ({ bounds }) => createArea(shownLayer, bounds, options) ?? [],
      ),
    ),
  };
}
