import { nanoid } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { LRUCache } from 'lru-cache';

import { listAssetPaths } from '../document/assetPaths';
import { createProject } from '../document/factories';
import { findPageError, markPageValid } from '../document/pageValidation';
import { projectSchema } from '../document/projectSchema';
import { createSerialQueue } from '../utils/serialQueue';
import { createCorruptPageError } from './errors';
import { STORAGE_VERSION } from './manifest';
import { createProjectDirectory } from './projectDirectory';
import { getImageCacheUri, getProjectsUri } from './uris';

const MAX_CACHED_HISTORIES = 8;

const getCover = ({ coverStyle, spineColor }) => ({ coverStyle, spineColor });

/** Adds `page` to `pagesByFileName` under a new name, and returns its manifest entry. */
function stagePage(page, pagesByFileName) {
  const fileName = `${nanoid()}.json`;
  // A page that could not be read back must not replace a valid one.
  const error = findPageError(page);
  if (error) throw error;
  pagesByFileName.set(fileName, page);
  return { id: page.id, fileName, assetPaths: listAssetPaths(page) };
}

function hasChanges(manifest, project, entries) {
  return (
    Object.keys(project).some(
      (key) => key !== 'updatedAt' && project[key] !== manifest.project[key],
    ) ||
    entries.length !== manifest.pages.length ||
    entries.some((entry, index) => entry !== manifest.pages[index])
  );
}

/** Reads and writes projects. Each write resolves to the project's new manifest. */
export function createProjectRepository(fileSystem) {
  const enqueueTask = createSerialQueue();
  const histories = new LRUCache({ max: MAX_CACHED_HISTORIES });
  const stagedProjectIds = new Set();
  // Pages are immutable, so a page object that was read from or written to a file equals that file.
  const fileNamesByPage = new WeakMap();

  const getDirectory = (projectId) => createProjectDirectory(fileSystem, projectId);

  function runWithHistory(projectId, task) {
    return enqueueTask(async () => {
      if (!histories.has(projectId)) {
        histories.set(projectId, await getDirectory(projectId).readHistory());
      }
      return task(histories.get(projectId));
    });
  }

  async function commitRevision({ current, previous, lastRevision }, changes, pagesByFileName) {
    const manifest = { ...current, ...changes, revision: lastRevision + 1 };
    const projectId = manifest.project.id;
    const directory = getDirectory(projectId);
    await directory.writeRevision(manifest, pagesByFileName);
    histories.set(projectId, {
      current: manifest,
      previous: current,
      lastRevision: manifest.revision,
    });
    if (previous) await directory.deleteRevision(previous, current);
    return manifest;
  }

  const readManifest = (projectId) => runWithHistory(projectId, ({ current }) => current);

  const deleteProject = (projectId) =>
    enqueueTask(async () => {
      histories.delete(projectId);
      await fileSystem.deleteDirectory(getImageCacheUri(fileSystem, projectId));
      await getDirectory(projectId).deleteAllFiles();
    });

  return {
    readManifest,
    deleteProject,
    listRevisions: (projectId) => getDirectory(projectId).listRevisions(),

    /** Includes the directories that an interrupted creation or deletion left without a manifest. */
    async listProjectIds() {
      const names = await fileSystem.listDirectory(getProjectsUri(fileSystem));
      return names.filter((name) => !stagedProjectIds.has(name));
    },

    async readPage(projectId, pageId) {
      const entry = (await readManifest(projectId)).pages.find(({ id }) => id === pageId);
      const page = entry && (await getDirectory(projectId).readPage(entry.fileName));
      if (!page) throw createCorruptPageError(projectId, pageId);
      markPageValid(page);
      fileNamesByPage.set(page, entry.fileName);
      return page;
    },

    /**
     * Creates a project with a new id, or nothing if any step fails.
     *
     * @param {(projectId: string) => Promise<{ project: object, pages: object[] }>} buildContent
     *   May add assets under `projectId`.
     */
    async buildProject(buildContent) {
      const id = randomUUID();
      stagedProjectIds.add(id);
      try {
        const { project, pages } = await buildContent(id);
        const pagesByFileName = new Map();
        const manifest = {
          storageVersion: STORAGE_VERSION,
          project: createProject({ ...project, id, updatedAt: new Date().toISOString() }),
          share: null,
          cover: getCover(pages[0]),
          pages: pages.map((page) => stagePage(page, pagesByFileName)),
        };
        return await commitRevision({ lastRevision: 0 }, manifest, pagesByFileName);
      } catch (error) {
        await deleteProject(id);
        throw error;
      } finally {
        stagedProjectIds.delete(id);
      }
    },

    /** Writes what changed, or resolves to null. `pagesById` may omit pages that are saved. */
    saveProject: ({ project, pageIds, pagesById }) =>
      runWithHistory(project.id, async (history) => {
        const { current } = history;
        const savedEntries = new Map(current.pages.map((entry) => [entry.id, entry]));
        const pagesByFileName = new Map();
        const entries = pageIds.map((pageId) => {
          const page = pagesById[pageId];
          const entry = savedEntries.get(pageId);
          const isSaved = entry && (!page || fileNamesByPage.get(page) === entry.fileName);
          return isSaved ? entry : stagePage(page, pagesByFileName);
        });
        if (!hasChanges(current, project, entries)) return null;

        const coverPage = pagesById[pageIds[0]];
        const changes = {
          project: projectSchema.parse({ ...project, updatedAt: new Date().toISOString() }),
          cover: coverPage ? getCover(coverPage) : current.cover,
          pages: entries,
        };
        const manifest = await commitRevision(history, changes, pagesByFileName);
        for (const [fileName, { id }] of pagesByFileName) {
          fileNamesByPage.set(pagesById[id], fileName);
        }
        return manifest;
      }),

    saveShareInfo: (projectId, share) =>
      runWithHistory(projectId, (history) => commitRevision(history, { share }, new Map())),

    /** Only for a closed project: an open one has assets in its undo history. */
    deleteUnusedFiles: (projectId) =>
      runWithHistory(projectId, ({ current, previous }) =>
        getDirectory(projectId).deleteUnusedFiles([current, previous].filter(Boolean)),
      ),
  };
}
