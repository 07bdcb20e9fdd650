import { throwIfCancelled } from '../utils/errors';

/**
 * Imports picked files in order, skips the unreadable ones, and deletes all of them unless
 * `keepsSource`. Rejects if none is readable.
 *
 * @returns {Promise<{ photos: { path, width, height }[], unreadableIndexes: number[] }>}
 */
export const importPhotos =
  (projectId, uris, { maxCount = uris.length, keepsSource = false, signal, onProgress } = {}) =>
  async (dispatch, getState, { assets, device }) => {
    const acceptedUris = uris.slice(0, maxCount);
    const photos = [];
    const failures = [];
    try {
      for (const [index, uri] of acceptedUris.entries()) {
        if (acceptedUris.length > 1) {
          onProgress?.(index / acceptedUris.length, `Photo ${index + 1} of ${acceptedUris.length}`);
        }
        try {
          photos.push(await assets.importPhoto(projectId, uri, { keepsSource }));
        } catch (error) {
          if (error.code !== 'unreadable_photo') throw error;
          failures.push({ index, error });
        }
        throwIfCancelled(signal);
      }
    } finally {
      if (!keepsSource) {
        await Promise.allSettled(uris.map((uri) => device.fileSystem.deleteFile(uri)));
      }
    }
    if (photos.length === 0 && failures.length > 0) throw failures[0].error;
    return { photos, unreadableIndexes: failures.map(({ index }) => index) };
  };
