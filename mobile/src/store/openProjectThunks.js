import { createSaveError } from '../storage/errors';
import { clearImageCache } from '../storage/storageUsage';
import { describeError } from '../utils/errors';
import {
  pageSelected,
  pagesLoaded,
  projectClosed,
  projectOpened,
  selectIsProjectOpen,
  selectOpenProject,
  selectPage,
} from './editorSlice';
import { storeSummary } from './libraryThunks';
import { saveFailed, saveSucceeded, selectSaveFailure } from './saveFailureSlice';

const writeOpenProject =
  () =>
  async (dispatch, getState, { projects }) => {
    const { editor } = getState();
    const manifest = editor.project && (await projects.saveProject(editor));
    if (selectSaveFailure(getState())) dispatch(saveSucceeded());
    if (manifest) await dispatch(storeSummary(manifest));
  };

/** Writes the open project's changes, if it has any. */
export const saveOpenProject =
  () =>
  async (dispatch, getState, { device }) => {
    const project = selectOpenProject(getState());
    try {
      await dispatch(writeOpenProject()).catch(async (error) => {
        if (error.code !== 'not_enough_space') throw error;
        // The image cache can be regenerated, and the changes cannot.
        await clearImageCache(device.fileSystem);
        await dispatch(writeOpenProject());
      });
    } catch (cause) {
      const error = createSaveError(project, cause);
      if (selectIsProjectOpen(getState(), project.id)) dispatch(saveFailed(describeError(error)));
      throw error;
    }
  };

/** If the save fails, the project stays open, so its edits are still there to save later. */
const closeOpenProject =
  () =>
  async (dispatch, getState, { projects }) => {
    const project = selectOpenProject(getState());
    if (!project) return;
    // An edit can arrive during the save, for example from a field that commits when it blurs.
    let savedState;
    while (savedState !== getState().editor) {
      savedState = getState().editor;
      await dispatch(saveOpenProject());
    }
    dispatch(projectClosed());
    await projects.deleteUnusedFiles(project.id);
  };

/** Reads a project and its first page into the editor state, after closing any other project. */
export const openProject =
  (projectId) =>
  (dispatch, getState, { projects, projectSession }) =>
    projectSession.enqueueTask(async () => {
      if (selectIsProjectOpen(getState(), projectId)) return;
      const manifest = await projects.readManifest(projectId);
      const pageIds = manifest.pages.map((entry) => entry.id);
      const firstPage = await projects.readPage(projectId, pageIds[0]);
      await dispatch(closeOpenProject());
      // The summary goes first, because the project's screens read it as soon as they mount.
      await dispatch(storeSummary(manifest, new Date().toISOString()));
      dispatch(projectOpened({ project: manifest.project, pageIds, pages: [firstPage] }));
    });

/** Counts one more screen that shows the project. */
export const retainProject =
  (projectId) =>
  (dispatch, getState, { projectSession: { screenCounts } }) => {
    screenCounts.set(projectId, (screenCounts.get(projectId) ?? 0) + 1);
  };

/** Counts one screen fewer. Saves the project, and closes it if no screen shows it any more. */
export const releaseProject =
  (projectId) =>
  (dispatch, getState, { projectSession: { screenCounts, enqueueTask } }) => {
    screenCounts.set(projectId, screenCounts.get(projectId) - 1);
    return enqueueTask(async () => {
      if (!selectIsProjectOpen(getState(), projectId)) return;
      await dispatch(screenCounts.get(projectId) > 0 ? saveOpenProject() : closeOpenProject());
    });
  };

/** Reads those of the open project's pages that are not in memory yet. */
export const loadPages =
  (pageIds) =>
  async (dispatch, getState, { projects }) => {
    const project = selectOpenProject(getState());
    const missingIds = pageIds.filter((pageId) => !selectPage(getState(), pageId));
    if (!project || missingIds.length === 0) return;
    const pages = await Promise.all(missingIds.map((id) => projects.readPage(project.id, id)));
    if (selectIsProjectOpen(getState(), project.id)) dispatch(pagesLoaded(pages));
  };

export const openPage = (pageId) => async (dispatch) => {
  await dispatch(loadPages([pageId]));
  dispatch(pageSelected(pageId));
};
