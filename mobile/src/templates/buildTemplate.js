// A template is `{ id, title, type, width, height, pages }`. A page has `elements`, bottom first,
// and any fields of `pageSchema`; its `background` may be just a color.
//
// An element has one of `text`, `frame` (a mask), `shape`, `sticker` and `decoration`, a `box` of
// [left, top, width, height] in page pixels, and any props of that kind of layer. Text needs a
// `size`, and is centered vertically in its box. `rotation`, `scale` and `opacity` are the layer's.
import { createLayer, createPage } from '../document/factories';
import { createEmptyFrame, fillFrame, isEmptyFrame } from '../document/photoFrames';

export function buildLayer({ box: [left, top, w, h], rotation, scale, opacity, ...element }) {
  const { frame, sticker, decoration, ...props } = element;
  const fields = { x: left + w / 2, y: top + h / 2, rotation, scale, opacity };
  if (frame) return createEmptyFrame({ ...props, mask: frame, w, h }, fields);
  if (props.shape) return createLayer('shape', { ...props, w, h }, fields);
  if (props.text) {
    const autoFit = { maxHeight: h, maxSize: props.size, fittedSize: props.size };
    return createLayer('text', { align: 'left', ...props, boxWidth: w, autoFit }, fields);
  }
  const stickerId = sticker ?? `scrapbook/${decoration}`;
  return createLayer('sticker', { ...props, stickerId, w, h }, fields);
}

/** Returns a page with new ids. `photos` fill its frames, bottom first. */
export function buildPage({ background, elements, ...fields }, photos = []) {
  const remainingPhotos = [...photos];
  const fillLayer = (layer) =>
    isEmptyFrame(layer) && remainingPhotos.length > 0
      ? fillFrame(layer, remainingPhotos.shift())
      : layer;
  return createPage({
    ...fields,
    background: typeof background === 'string' ? { type: 'solid', color: background } : background,
    layers: elements.map(buildLayer).map(fillLayer),
  });
}

/** @param {object[]} pages A template's pages. */
export function countFrames(pages) {
  return pages.flatMap((page) => page.elements).filter((element) => element.frame).length;
}

/**
 * Returns the `{ project, pages }` of a new project.
 *
 * @param {{ path: string, width: number, height: number }[]} [photos] Fill the frames in order.
 */
export function buildTemplate({ pages: templatePages, ...project }, photos = []) {
  const pages = templatePages.map((page, pageIndex) =>
    buildPage(page, photos.slice(countFrames(templatePages.slice(0, pageIndex)))),
  );
  return { project: { ...project, background: pages[0].background.color }, pages };
}
