// A theme has a `cover` (a template page with one frame), the cover's `title` element without its
// text, and the style of the other pages: `backgrounds` in rotation, `margin`, `gap`, and optionally
// `cornerRadius`, `frameProps`, `tiltAngles`, `tapes` and `hasFullPagePhotos`.
import { arrangeCollage } from '../document/collage';
import { getCropFraction } from '../document/collageLayouts';
import { convertToPageSpace } from '../document/geometry';
import { replaceLayers } from '../document/layerOperations';
import { getBorderBounds } from '../document/photoBorders';
import { buildLayer, buildPage, buildTemplate } from './buildTemplate';

export const PHOTO_BOOK_SIZE = { width: 1080, height: 1350 };
export const MAX_BOOK_PHOTOS = 200;
export const DEFAULT_PHOTO_BOOK_TITLE = 'Good times';

// Page 1 is never the cover's photo alone.
const PAGE_PHOTO_COUNTS = [3, 1, 2, 4, 2, 1, 3, 5, 2];
const MAX_FULL_PAGE_CROP = 0.2;
const TAPE_BOX = [0, 0, 176, 44];

const getCyclicItem = (items, index) => items[index % items.length];

function groupPhotos(photos) {
  const remainingPhotos = [...photos];
  const groups = [];
  while (remainingPhotos.length > 0) {
    groups.push(remainingPhotos.splice(0, getCyclicItem(PAGE_PHOTO_COUNTS, groups.length)));
  }
  return groups;
}

function canFillPage(photo) {
  const { width, height } = PHOTO_BOOK_SIZE;
  return getCropFraction(photo.width / photo.height, width / height) <= MAX_FULL_PAGE_CROP;
}

function buildTapeLayer(photoLayer, decoration) {
  const topCenter = { x: 0, y: getBorderBounds(photoLayer.props).y };
  return {
    ...buildLayer({ decoration, box: TAPE_BOX, rotation: -2 * photoLayer.rotation }),
    ...convertToPageSpace(topCenter, photoLayer),
  };
}

function decoratePage(page, pageIndex, { tiltAngles = [0], tapes }) {
  const photoLayers = page.layers.map((layer, index) => ({
    ...layer,
    rotation: getCyclicItem(tiltAngles, pageIndex + index),
  }));
  const tapeLayers = tapes
    ? photoLayers.map((layer, index) =>
        buildTapeLayer(layer, getCyclicItem(tapes, pageIndex + index)),
      )
    : [];
  return replaceLayers(page, [...photoLayers, ...tapeLayers]);
}

function buildPhotoPage(photos, pageIndex, theme) {
  const { width, height } = PHOTO_BOOK_SIZE;
  const { backgrounds, frameProps, margin, gap, cornerRadius = 0 } = theme;
  const background = getCyclicItem(backgrounds, pageIndex);
  const elements = photos.map(() => ({ frame: 'none', box: [0, 0, width, height], ...frameProps }));
  const page = buildPage({ background, elements }, photos);
  if (theme.hasFullPagePhotos && photos.length === 1 && canFillPage(photos[0])) return page;

  const area = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const collagePage = arrangeCollage(page, PHOTO_BOOK_SIZE, { area, gap, cornerRadius });
  return decoratePage(collagePage, pageIndex, theme);
}

/** Returns the template of a book that has only the theme's cover. */
export function createCoverTemplate(theme, { title, titleSize = theme.title.size }) {
  const elements = [...theme.cover.elements, { ...theme.title, text: title, size: titleSize }];
  return {
    id: theme.id,
    title,
    type: 'book',
    ...PHOTO_BOOK_SIZE,
    pages: [{ ...theme.cover, elements }],
  };
}

/**
 * Returns `{ project, pages }`: a cover with the first photo, then pages of all `photos` in order.
 *
 * @param {{ title: string, titleSize?: number }} coverOptions
 */
export function buildPhotoBook(theme, photos, coverOptions) {
  const { project, pages } = buildTemplate(createCoverTemplate(theme, coverOptions), photos);
  const photoPages = groupPhotos(photos).map((group, index) => buildPhotoPage(group, index, theme));
  return { project, pages: [...pages, ...photoPages] };
}
