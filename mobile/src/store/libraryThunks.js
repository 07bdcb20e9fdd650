import { summarizeManifest } from '../storage/manifest';
import { yieldToEventLoop } from '../utils/scheduling';
import { libraryLoaded, selectProjectSummary, summaryRemoved, summaryStored } from './librarySlice';
import { reportError } from './toastSlice';

const REVISION_CHECK_BATCH_SIZE = 20;

/** Updates a project's summary in the state and in the index, and resolves to it. */
export const storeSummary =
  (manifest, lastOpenedAt) =>
  async (dispatch, getState, { projectIndex }) => {
    const previousSummary = selectProjectSummary(getState(), manifest.project.id);
    const summary = summarizeManifest(manifest, lastOpenedAt ?? previousSummary?.lastOpenedAt);
    dispatch(summaryStored(summary));
    await projectIndex.writeSummary(summary);
    return summary;
  };

export const removeSummary =
  (projectId) =>
  (dispatch, getState, { projectIndex }) => {
    dispatch(summaryRemoved(projectId));
    return projectIndex.deleteSummary(projectId);
  };

const indexProject =
  (projectId) =>
  async (dispatch, getState, { projects }) => {
    try {
      await dispatch(storeSummary(await projects.readManifest(projectId)));
    } catch (error) {
      // Without a manifest, the directory is left over from an interrupted creation or deletion.
      if (error.code === 'project_not_found') await projects.deleteProject(projectId);
      else if (error.code !== 'corrupt_project') dispatch(reportError(error));
    }
  };

/** Makes the index list exactly the projects that are on disk, each at its newest revision. */
const repairIndex =
  (summaries) =>
  async (dispatch, getState, { projects }) => {
    const indexedIds = new Set(summaries.map((summary) => summary.id));
    const storedIds = new Set(await projects.listProjectIds());
    for (const projectId of indexedIds) {
      if (!storedIds.has(projectId)) await dispatch(removeSummary(projectId));
    }
    for (const projectId of storedIds) {
      if (!indexedIds.has(projectId)) await dispatch(indexProject(projectId));
    }
    for (const [index, { id, revision }] of summaries.entries()) {
      // The phone lists a directory synchronously, and Home is already taking touches.
      if ((index + 1) % REVISION_CHECK_BATCH_SIZE === 0) await yieldToEventLoop();
      const [newestRevision] = await projects.listRevisions(id);
      if (newestRevision > revision) await dispatch(indexProject(id));
    }
  };

export const loadLibrary =
  () =>
  async (dispatch, getState, { projectIndex }) => {
    const summaries = await projectIndex.readSummaries();
    // An empty index may be a lost one, so Home shows its empty state only after the repair.
    if (summaries.length > 0) dispatch(libraryLoaded(summaries));
    try {
      await dispatch(repairIndex(summaries));
    } finally {
      if (summaries.length === 0) dispatch(libraryLoaded([]));
    }
  };

/** Resolves to the summary, or to null. `projectId` may be any text, such as a link's parameter. */
export const findProjectSummary =
  (projectId) =>
  async (dispatch, getState, { projects }) => {
    if (!(await projects.listProjectIds()).includes(projectId)) return null;
    return (
      selectProjectSummary(getState(), projectId) ??
      summarizeManifest(await projects.readManifest(projectId))
    );
  };
