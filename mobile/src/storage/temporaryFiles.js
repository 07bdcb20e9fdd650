import { nanoid } from '@reduxjs/toolkit';

import { runStorageWrite } from './errors';
import { getParentUri, joinUri } from './uris';

/** Files that live until the next launch at most, such as exports and downloads. */
export function createTemporaryFiles(fileSystem) {
  const rootUri = joinUri(fileSystem.cacheDirectory, 'temporary');
  const launchId = nanoid();

  return {
    /** Each file has its own directory, so that the share sheet shows exactly `fileName`. */
    async createUri(fileName) {
      const directoryUri = joinUri(rootUri, launchId, nanoid());
      await runStorageWrite(fileSystem, () => fileSystem.createDirectory(directoryUri));
      return joinUri(directoryUri, fileName);
    },

    /** @param {string} uri A result of `createUri`. */
    deleteUri: (uri) => fileSystem.deleteDirectory(getParentUri(uri)),

    async deleteFilesOfEarlierLaunches() {
      for (const name of await fileSystem.listDirectory(rootUri)) {
        if (name !== launchId) await fileSystem.deleteDirectory(joinUri(rootUri, name));
      }
    },
  };
}
