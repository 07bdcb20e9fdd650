import { getImageCacheUri } from './uris';

/** Resolves to the bytes used by projects with their fonts, and by the image cache. */
export async function measureStorageUsage(fileSystem) {
  return {
    projectBytes: await fileSystem.getDirectorySize(fileSystem.documentDirectory),
    imageCacheBytes: await fileSystem.getDirectorySize(getImageCacheUri(fileSystem)),
  };
}

/** Deletes proxies and thumbnails, which are regenerated when they are next needed. */
export function clearImageCache(fileSystem) {
  return fileSystem.deleteDirectory(getImageCacheUri(fileSystem));
}
