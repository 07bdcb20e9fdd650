import { getImageCacheUri } from './uris';

/** Resolves to the bytes used by projects with their fonts, the image cache and temporary files. */
export async function measureStorageUsage(fileSystem, temporaryFiles) {
  return {
    projectBytes: await fileSystem.getDirectorySize(fileSystem.documentDirectory),
    imageCacheBytes: await fileSystem.getDirectorySize(getImageCacheUri(fileSystem)),
    temporaryBytes: await temporaryFiles.measureBytes(),
  };
}

/** Deletes proxies and thumbnails, which are regenerated when they are next needed. */
export function clearImageCache(fileSystem) {
  return fileSystem.deleteDirectory(getImageCacheUri(fileSystem));
}
