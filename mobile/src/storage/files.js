import { runStorageWrite } from './errors';
import { getParentUri } from './uris';

/**
 * Creates the directory of `uri`, then calls `writeContent(uri)`. A failure deletes the truncated
 * file, which on a full disk would hold the space that the next save needs.
 */
export async function createFile(fileSystem, uri, writeContent) {
  try {
    await runStorageWrite(fileSystem, async () => {
      await fileSystem.createDirectory(getParentUri(uri));
      await writeContent(uri);
    });
  } catch (error) {
    await Promise.allSettled([fileSystem.deleteFile(uri)]);
    throw error;
  }
}
