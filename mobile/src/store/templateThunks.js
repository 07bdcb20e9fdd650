import { loadFonts } from '../rendering';
import { findFittingFontSize } from '../rendering/text/fitText';
import { buildPhotoBook, PHOTO_BOOK_SIZE } from '../templates/buildPhotoBook';
import { buildLayer, buildTemplate, countFrames } from '../templates/buildTemplate';
import { importPhotos } from './photoImportThunks';
import { buildProject } from './projectThunks';
import { resizeContent } from './resizeThunks';

/** Resolves to `{ summary, photos, unreadableIndexes }`. A failure or a cancel leaves no project. */
const buildProjectFromPhotos = (uris, importOptions, buildContent) => async (dispatch) => {
  let importResult;
  const summary = await dispatch(
    buildProject(async (projectId) => {
      importResult = await dispatch(importPhotos(projectId, uris, importOptions));
      return buildContent(importResult.photos);
    }),
  );
  return { summary, ...importResult };
};

/**
 * Fills the template's frames with the picked files at `uris`, and deletes the files.
 *
 * @param {object} [options] Task options, and a `title` and a `size` to replace the template's.
 */
export const createFromTemplate =
  (template, uris, { title = template.title, size, ...taskOptions } = {}) =>
  (dispatch, getState, { renderer }) => {
    function buildContent(photos) {
      const content = buildTemplate({ ...template, title }, photos);
      return size
        ? resizeContent(renderer, content, size, { signal: taskOptions.signal })
        : content;
    }
    const importOptions = { ...taskOptions, maxCount: countFrames(template.pages) };
    return dispatch(buildProjectFromPhotos(uris, importOptions, buildContent));
  };

async function measureTitleSize(renderer, theme, title) {
  const resources = renderer.getResources(PHOTO_BOOK_SIZE);
  const layer = buildLayer({ ...theme.title, text: title });
  const [, , , boxHeight] = theme.title.box;
  await loadFonts([layer], resources);
  return findFittingFontSize(layer, boxHeight, resources);
}

/** Keeps the files at `uris`, so that a cancel or a failure does not lose the selection. */
export const createPhotoBook =
  ({ title, theme, uris }, taskOptions) =>
  async (dispatch, getState, { renderer }) => {
    const titleSize = await measureTitleSize(renderer, theme, title);
    const importOptions = { ...taskOptions, keepsSource: true };
    return dispatch(
      buildProjectFromPhotos(uris, importOptions, (photos) =>
        buildPhotoBook(theme, photos, { title, titleSize }),
      ),
    );
  };
