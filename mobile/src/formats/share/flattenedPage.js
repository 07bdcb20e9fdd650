import { MAX_LAYERS_PER_PAGE } from '../../constants/limits';
import { createLayer, createPage } from '../../document/factories';

function getAreaLink({ url, pageIndex }, pageIds) {
  if (url) return { type: 'url', url };
  return pageIndex === undefined ? null : { type: 'page', pageId: pageIds[pageIndex] };
}

function createAreaLayer(area, pageIds) {
  const { x, y, width: w, height: h, rotation, note } = area;
  const link = getAreaLink(area, pageIds);
  const props = { shape: 'rectangle', w, h, fill: null, stroke: null };
  return createLayer('shape', props, { name: link ? 'Link' : 'Note', x, y, rotation, link, note });
}

/**
 * Returns a page that holds only its own image, under invisible shapes that keep its links and
 * notes working.
 *
 * @param {{ path: string, annotations: object, project: object, pageIds: string[] }} context
 */
export function createFlattenedPage(page, { path, annotations, project, pageIds }) {
  const { id, coverStyle, spineColor } = page;
  const { width, height } = project;
  const size = { sourceWidth: width, sourceHeight: height, w: width, h: height };
  const imageLayer = createLayer(
    'image',
    { originalPath: path, currentPath: path, ...size },
    { name: 'Page', x: width / 2, y: height / 2, locked: true },
  );
  // The image takes one of the page's layers.
  const areas = annotations.areas.slice(-(MAX_LAYERS_PER_PAGE - 1));
  const areaLayers = areas.map((area) => createAreaLayer(area, pageIds));
  return createPage({ id, coverStyle, spineColor, layers: [imageLayer, ...areaLayers] });
}
