import { resizePage } from '../document/resize';
import { getLayerBounds, loadFonts } from '../rendering';
import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { duplicateProject } from './projectThunks';

/** Copies a project with every page laid out for a preset, and resolves to the copy's summary. */
export const resizeProject =
  (projectId, { label, width, height }, { signal, onProgress } = {}) =>
  (dispatch, getState, { renderer }) => {
    const getBounds = (layer, project) => getLayerBounds(layer, renderer.getResources(project));

    async function resizeContent({ project, pages }) {
      const resizedProject = { ...project, width, height };
      const resizedPages = [];
      for (const page of pages) {
        onProgress?.((1 + resizedPages.length / pages.length) / 2);
        await loadFonts(page.layers, renderer.getResources(project));
        resizedPages.push(resizePage(page, project, resizedProject, getBounds));
        await yieldToEventLoop();
        throwIfCancelled(signal);
      }
      return { project: resizedProject, pages: resizedPages };
    }

    return dispatch(
      duplicateProject(projectId, {
        signal,
        // Copying the assets is the first half of the progress.
        onProgress: (fraction) => onProgress?.(fraction / 2),
        titleSuffix: ` (${label})`,
        transformContent: resizeContent,
      }),
    );
  };
