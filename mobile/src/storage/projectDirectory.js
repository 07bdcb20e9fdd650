import { pageSchema } from '../document/projectSchema';
import { createCorruptProjectError, createProjectNotFoundError, runStorageWrite } from './errors';
import { readJsonFile, writeJsonFile } from './json';
import { manifestSchema } from './manifest';
import { getProjectsUri } from './uris';

const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;
const STAGED_MANIFEST_NAME = 'staged-manifest.json';

const getManifestName = (revision) => `manifest-${revision}.json`;

function listPageFilesNotIn(manifest, otherManifest) {
  const otherFileNames = new Set(otherManifest.pages.map((entry) => entry.fileName));
  return manifest.pages.map((entry) => entry.fileName).filter((name) => !otherFileNames.has(name));
}

/**
 * The files of one project. No file is ever changed: a revision adds page files under new names,
 * and then the manifest that commits them. The previous revision stays, because writes are not
 * synced and a power loss can truncate the newest files.
 */
export function createProjectDirectory(fileSystem, projectId) {
  const getUri = (...names) => getProjectsUri(fileSystem, projectId, ...names);
  const getManifestUri = (revision) => getUri(getManifestName(revision));
  const getPageUri = (fileName) => getUri('pages', fileName);
  const readPage = (fileName) => readJsonFile(fileSystem, getPageUri(fileName), pageSchema);

  // A file that cannot be deleted now is left to a later `deleteUnusedFiles`.
  const discardFiles = (uris) => Promise.allSettled(uris.map((uri) => fileSystem.deleteFile(uri)));

  /** Newest first. */
  async function listRevisions() {
    return (await fileSystem.listDirectory(getUri()))
      .map((name) => Number(MANIFEST_NAME_PATTERN.exec(name)?.[1]))
      .filter(Number.isInteger)
      .sort((first, second) => second - first);
  }

  async function hasIntactChanges(manifest, previousManifest) {
    for (const fileName of listPageFilesNotIn(manifest, previousManifest)) {
      if (!(await readPage(fileName))) return false;
    }
    return true;
  }

  async function discardFilesExcept(directoryName, usedNames) {
    const names = await fileSystem.listDirectory(getUri(directoryName));
    const unusedNames = names.filter((name) => !usedNames.has(name));
    await discardFiles(unusedNames.map((name) => getUri(directoryName, name)));
  }

  /**
   * Revision 1 has none to fall back on, so its manifest is renamed into place. An interrupted write
   * then leaves a directory without a manifest, which the next launch deletes.
   */
  async function writeManifest(manifest) {
    const uri = getManifestUri(manifest.revision);
    if (manifest.revision > 1) return writeJsonFile(fileSystem, uri, manifest);
    await writeJsonFile(fileSystem, getUri(STAGED_MANIFEST_NAME), manifest);
    return fileSystem.moveFile(getUri(STAGED_MANIFEST_NAME), uri);
  }

  return {
    listRevisions,
    readPage,

    /** Resolves to the newest intact manifest, the one before it, and the last revision number. */
    async readHistory() {
      const revisions = await listRevisions();
      if (revisions.length === 0) throw createProjectNotFoundError(projectId);
      const readManifest = (revision) =>
        readJsonFile(fileSystem, getManifestUri(revision), manifestSchema);
      const manifests = (await Promise.all(revisions.map(readManifest))).filter(Boolean);

      for (const [index, current] of manifests.entries()) {
        const previous = manifests[index + 1];
        if (!previous || (await hasIntactChanges(current, previous))) {
          return { current, previous, lastRevision: revisions[0] };
        }
      }
      throw createCorruptProjectError(projectId);
    },

    /** @param {Map<string, object>} pagesByFileName The pages that this revision adds. */
    async writeRevision(manifest, pagesByFileName) {
      const manifestUri = getManifestUri(manifest.revision);
      try {
        await runStorageWrite(fileSystem, async () => {
          await fileSystem.createDirectory(getUri('pages'));
          for (const [fileName, page] of pagesByFileName) {
            await writeJsonFile(fileSystem, getPageUri(fileName), page);
          }
          await writeManifest(manifest);
        });
      } catch (error) {
        await discardFiles([manifestUri, ...[...pagesByFileName.keys()].map(getPageUri)]);
        throw error;
      }
    },

    /** Deletes a manifest, and the page files that the revision after it no longer uses. */
    async deleteRevision(manifest, nextManifest) {
      const pageUris = listPageFilesNotIn(manifest, nextManifest).map(getPageUri);
      await discardFiles([getManifestUri(manifest.revision), ...pageUris]);
    },

    /** Deletes every manifest, page and asset that `manifests` do not use. */
    async deleteUnusedFiles(manifests) {
      const isUnused = (revision) => manifests.every((manifest) => manifest.revision !== revision);
      await discardFiles((await listRevisions()).filter(isUnused).map(getManifestUri));

      const entries = manifests.flatMap((manifest) => manifest.pages);
      const assetPaths = entries.flatMap((entry) => entry.assetPaths);
      await discardFilesExcept('pages', new Set(entries.map((entry) => entry.fileName)));
      await discardFilesExcept('assets', new Set(assetPaths.map((path) => path.split('/')[1])));
    },

    async deleteAllFiles() {
      // Manifests go first, so that an interrupted deletion leaves no project with missing pages.
      for (const revision of (await listRevisions()).reverse()) {
        await fileSystem.deleteFile(getManifestUri(revision));
      }
      // The project no longer exists. The next launch deletes whatever cannot be deleted now.
      await fileSystem.deleteDirectory(getUri()).catch(() => {});
    },
  };
}
