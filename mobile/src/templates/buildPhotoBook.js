// A theme has a `cover` (a template page with one frame), the cover's `title` element without its
// text, and the style of the other pages: `backgrounds` in rotation, `margin`, `gap`, and optionally
// `cornerRadius`, `frameProps`, `tiltAngles`, `tapes` and `hasFullPagePhotos`.
import { arrangeCollage } from '../document/collage';
import { getCropFraction, isInReadingOrder, listCollageLayouts } from '../document/collageLayouts';
import { convertToPageSpace } from '../document/geometry';
import { replaceLayers } from '../document/layerOperations';
import { getBorderBounds } from '../document/photoBorders';
import { buildLayer, buildPage, buildTemplate } from './buildTemplate';

export const PHOTO_BOOK_SIZE = { width: 1080, height: 1350 };
export const MAX_BOOK_PHOTOS = 200;
export const DEFAULT_PHOTO_BOOK_TITLE = 'Good times';

// The photo counts to try on successive pages, preferred first. Busy and quiet pages alternate.
const PAGE_PHOTO_COUNTS = [
  [3, 4, 2],
  [1, 2],
  [4, 5, 3],
  [2, 1, 3],
  [3, 2, 4],
  [1, 2],
  [5, 4, 3],
  [2, 1, 4],
];
// A layout that covers less of its area than this looks empty.
const MIN_COVERAGE = 0.78;
const MAX_FULL_PAGE_CROP = 0.2;
const TAPE_BOX = [0, 0, 176, 44];

const getCyclicItem = (items, index) => items[index % items.length];

function getPhotoArea({ margin }) {
  const { width, height } = PHOTO_BOOK_SIZE;
  return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** Returns the fraction of `area` that the photos cover in their best layout in reading order. */
function measureCoverage(photos, area) {
  const aspectRatios = photos.map(({ width, height }) => width / height);
  const cells = listCollageLayouts(aspectRatios, area.width / area.height).find(isInReadingOrder);
  return cells.reduce((sum, { width, height }) => sum + width * height, 0);
}

/** Returns the first of `photoCounts` that fills `area`, or else the one that covers most of it. */
function choosePhotoCount(photos, photoCounts, area) {
  let bestOption = { coverage: 0 };
  for (const photoCount of photoCounts) {
    const coverage = measureCoverage(photos.slice(0, photoCount), area);
    if (coverage >= MIN_COVERAGE) return photoCount;
    if (coverage > bestOption.coverage) bestOption = { photoCount, coverage };
  }
  return bestOption.photoCount;
}

function groupPhotos(photos, area) {
  const remainingPhotos = [...photos];
  const groups = [];
  while (remainingPhotos.length > 0) {
    const photoCounts = getCyclicItem(PAGE_PHOTO_COUNTS, groups.length);
    groups.push(remainingPhotos.splice(0, choosePhotoCount(remainingPhotos, photoCounts, area)));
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
  const { backgrounds, frameProps, gap, cornerRadius = 0 } = theme;
  const background = getCyclicItem(backgrounds, pageIndex);
  const elements = photos.map(() => ({ frame: 'none', box: [0, 0, width, height], ...frameProps }));
  const page = buildPage({ background, elements }, photos);
  if (theme.hasFullPagePhotos && photos.length === 1 && canFillPage(photos[0])) return page;

  const options = { area: getPhotoArea(theme), gap, cornerRadius, keepsOrder: true };
  const collagePage = arrangeCollage(page, PHOTO_BOOK_SIZE, options);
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
  const photoPages = groupPhotos(photos, getPhotoArea(theme)).map((group, index) =>
    buildPhotoPage(group, index, theme),
  );
  return { project, pages: [...pages, ...photoPages] };
}
