import { resizePage } from '../document/resize';
import { getLayerBounds, loadFonts } from '../rendering';
import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { duplicateProject } from './projectThunks';

/** Resolves to `{ project, pages }` with every page laid out for another size. */
export async function resizeContent(
  renderer,
  { project, pages },
  { width, height },
  { signal, onProgress } = {},
) {
  const getBounds = (layer, pageSize) => getLayerBounds(layer, renderer.getResources(pageSize));
  const resizedProject = { ...project, width, height };
  const resizedPages = [];
  for (const page of pages) {
    onProgress?.(resizedPages.length / pages.length);
    await loadFonts(page.layers, renderer.getResources(project));
    resizedPages.push(resizePage(page, project, resizedProject, getBounds));
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }
  return { project: resizedProject, pages: resizedPages };
}

/** Copies a project with every page laid out for a preset, and resolves to the copy's summary. */
export const resizeProject =
  (projectId, preset, { signal, onProgress } = {}) =>
  (dispatch, getState, { renderer }) =>
    dispatch(
      duplicateProject(projectId, {
        signal,
        // Copying the assets is the first half of the progress.
        onProgress: (fraction) => onProgress?.(fraction / 2),
        titleSuffix: ` (${preset.label})`,
        transformContent: (content) =>
          resizeContent(renderer, content, preset, {
            signal,
            onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
          }),
      }),
    );
