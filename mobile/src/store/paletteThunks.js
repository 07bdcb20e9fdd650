import { ensureReadableText, recolorPage } from '../document/palettes';
import { hasPhoto } from '../document/photoFrames';
import { createPhotoPalette } from '../document/photoPalette';
import {
  sampleBackgroundPixels,
  samplePhotoPixels,
  sampleTextBackdrops,
} from '../rendering/colorSampling';
import { pageEdited, selectCurrentPage, selectOpenProject } from './editorSlice';

const MAX_PHOTO_PALETTES = 12;

/**
 * Replaces the current page with `sourcePage` in the palette's colors, as one undo step. Resolves
 * to the new page, or to null if the current page changed in the meantime.
 */
export const applyPalette =
  (sourcePage, palette) =>
  async (dispatch, getState, { renderer }) => {
    const project = selectOpenProject(getState());
    const replacedPage = selectCurrentPage(getState());
    const recoloredPage = recolorPage(sourcePage, project, palette);
    const backdrops = await sampleTextBackdrops(recoloredPage, renderer.getResources(project));
    if (selectCurrentPage(getState()) !== replacedPage) return null;
    const page = ensureReadableText(recoloredPage, backdrops, palette);
    dispatch(pageEdited({ page }));
    return page;
  };

/** Resolves to a `{ name, colors, layer? }` for each photo of the current page. */
export const listPhotoPalettes =
  () =>
  async (dispatch, getState, { renderer }) => {
    const { background, layers } = selectCurrentPage(getState());
    const resources = renderer.getResources(selectOpenProject(getState()));
    const photoLayers = layers.filter((layer) => layer.visible && hasPhoto(layer));
    const samples = [];
    if (background?.type === 'photo') {
      samples.push({
        name: 'Background',
        pixels: await sampleBackgroundPixels(background, resources),
      });
    }
    for (const [index, layer] of photoLayers.slice(0, MAX_PHOTO_PALETTES).entries()) {
      samples.push({
        name: `Photo ${index + 1}`,
        layer,
        pixels: await samplePhotoPixels(layer, resources),
      });
    }
    return samples
      .filter(({ pixels }) => pixels.length > 0)
      .map(({ pixels, ...fields }) => ({ ...fields, colors: createPhotoPalette(pixels) }));
  };
