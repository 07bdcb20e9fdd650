import { nanoid } from '@reduxjs/toolkit';

import { runStorageWrite } from './errors';
import { getParentUri, joinUri } from './uris';

// Another app can still be reading an exported file after the share sheet closes.
const EXPORT_RETENTION_MS = 10 * 60 * 1000;

/** Files that live until the next launch at most, such as exports and downloads. */
export function createTemporaryFiles(fileSystem) {
  const rootUri = joinUri(fileSystem.cacheDirectory, 'temporary');
  const launchId = nanoid();
  const exportTimesByUri = new Map();

  /** @param {string} uri A result of `createUri`. */
  const deleteUri = (uri) => fileSystem.deleteDirectory(getParentUri(uri));

  return {
    /** Each file has its own directory, so that the share sheet shows exactly `fileName`. */
    async createUri(fileName) {
      const directoryUri = joinUri(rootUri, launchId, nanoid());
      await runStorageWrite(fileSystem, () => fileSystem.createDirectory(directoryUri));
      return joinUri(directoryUri, fileName);
    },

    deleteUri,
    measureBytes: () => fileSystem.getDirectorySize(rootUri),

    /** Records that `uri` is complete and goes to another app. */
    markExported(uri) {
      exportTimesByUri.set(uri, Date.now());
    },

    async deleteExportedFiles({ minAgeMs = EXPORT_RETENTION_MS } = {}) {
      for (const [uri, exportTimeMs] of exportTimesByUri) {
        if (Date.now() - exportTimeMs < minAgeMs) continue;
        exportTimesByUri.delete(uri);
        await deleteUri(uri);
      }
    },

    async deleteFilesOfEarlierLaunches() {
      for (const name of await fileSystem.listDirectory(rootUri)) {
        if (name !== launchId) await fileSystem.deleteDirectory(joinUri(rootUri, name));
      }
    },
  };
}
