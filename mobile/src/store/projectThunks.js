import { MAX_TITLE_LENGTH } from '../constants/limits';
import { listAssetPaths } from '../document/assetPaths';
import { throwIfCancelled } from '../utils/errors';
import { projectChanged, projectClosed, selectIsProjectOpen } from './editorSlice';
import { removeSummary, storeSummary } from './libraryThunks';
import { saveOpenProject } from './openProjectThunks';

/**
 * Creates a project with a new id, and resolves to its summary. A failure leaves nothing on disk.
 *
 * @param {(projectId: string) => Promise<{ project: object, pages: object[] }>} buildContent
 *   May add assets under `projectId`.
 */
export const buildProject =
  (buildContent) =>
  async (dispatch, getState, { projects }) =>
    dispatch(storeSummary(await projects.buildProject(buildContent)));

/** `buildProject` for `{ project, pages }` without assets. */
export const addProject = (content) => buildProject(async () => content);

/**
 * Resolves to `{ project, pageIds, readPage(pageId) }`, with the unsaved edits of the open project.
 * The pages that it reads are not kept in the state.
 */
export const readProject =
  (projectId) =>
  async (dispatch, getState, { projects }) => {
    const manifest = await projects.readManifest(projectId);
    const { project, pageIds, pagesById } = selectIsProjectOpen(getState(), projectId)
      ? getState().editor
      : { project: manifest.project, pageIds: manifest.pages.map(({ id }) => id), pagesById: {} };
    return {
      project: { ...project, updatedAt: manifest.project.updatedAt },
      pageIds,
      readPage: async (pageId) => pagesById[pageId] ?? projects.readPage(projectId, pageId),
    };
  };

export const renameProject =
  (projectId, title) =>
  (dispatch, getState, { projects, projectSession }) =>
    projectSession.enqueueTask(async () => {
      if (selectIsProjectOpen(getState(), projectId)) {
        dispatch(projectChanged({ title }));
        await dispatch(saveOpenProject());
        return;
      }
      const { project, pageIds } = await dispatch(readProject(projectId));
      const content = { project: { ...project, title }, pageIds, pagesById: {} };
      const manifest = await projects.saveProject(content);
      if (manifest) await dispatch(storeSummary(manifest));
    });

function createCopyTitle(title, suffix) {
  const prefix = title.slice(0, MAX_TITLE_LENGTH - suffix.length);
  // The cut may fall inside a surrogate pair.
  return prefix.replace(/[\ud800-\udbff]$/, '') + suffix;
}

/**
 * Page and layer ids are scoped to their project, so the copy keeps them, and its links hold.
 * `transformContent` takes the copy's `{ project, pages }` and resolves to those that are saved.
 */
export const duplicateProject =
  (
    projectId,
    { signal, onProgress, titleSuffix = ' copy', transformContent = (content) => content } = {},
  ) =>
  async (dispatch, getState, { assets }) => {
    const { project, pageIds, readPage } = await dispatch(readProject(projectId));

    async function copyContent(copyId) {
      const pages = [];
      for (const pageId of pageIds) pages.push(await readPage(pageId));
      throwIfCancelled(signal);
      const assetPaths = [...new Set(pages.flatMap(listAssetPaths))];
      for (const [index, path] of assetPaths.entries()) {
        onProgress?.(index / assetPaths.length);
        await assets.copyAsset(projectId, copyId, path);
        throwIfCancelled(signal);
      }
      const title = createCopyTitle(project.title, titleSuffix);
      const createdAt = new Date().toISOString();
      return transformContent({ project: { ...project, title, createdAt }, pages });
    }

    return dispatch(buildProject(copyContent));
  };

export const deleteProject =
  (projectId) =>
  (dispatch, getState, { projectIndex, projects, projectSession }) =>
    projectSession.enqueueTask(async () => {
      if (selectIsProjectOpen(getState(), projectId)) dispatch(projectClosed());
      // Without its index entry, a project that an interruption leaves on disk is listed again at
      // the next launch if it is whole, and deleted if it is not.
      await projectIndex.deleteSummary(projectId);
      await projects.deleteProject(projectId);
      await dispatch(removeSummary(projectId));
    });

/** Stores the project's share status, or null, without changing `updatedAt`. */
export const updateShareInfo =
  (projectId, share) =>
  async (dispatch, getState, { projects }) =>
    dispatch(storeSummary(await projects.saveShareInfo(projectId, share)));
