import { nanoid } from '@reduxjs/toolkit';

import { MAX_PHOTO_SIDE } from '../constants/limits';
import { UserFacingError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';
import { runStorageWrite } from './errors';
import { createFile } from './files';
import { getImageCacheUri, getProjectsUri } from './uris';

const MAX_PROXY_SIDE = 1600;
const SIGNATURE_LENGTH = 12;
// The file signatures of PNG, GIF and WebP, which can have transparent pixels.
const ALPHA_SIGNATURE_PATTERN = /^(\x89PNG|GIF8|RIFF[^]{4}WEBP)/;
const EXTENSIONS = { jpeg: 'jpg', png: 'png' };

const createAssetPath = (extension) => `assets/${nanoid()}.${extension}`;
const getAssetName = (path) => path.split('/')[1];

/** A project's immutable image files, and their screen-size proxies. A path is `assets/<name>`. */
export function createAssetStore({ fileSystem, imageManipulator }) {
  // A decoded photo takes up to 200 MB, so conversions run one at a time.
  const enqueueConversion = createSerialQueue();
  // The target of a move can exist before it is complete.
  const incompleteProxyUris = new Set();

  const getUri = (projectId, path) =>
    getProjectsUri(fileSystem, projectId, 'assets', getAssetName(path));
  const getProxyUri = (projectId, path) =>
    getImageCacheUri(fileSystem, projectId, 'proxies', getAssetName(path));

  const storeFile = (targetUri, writeTarget) => createFile(fileSystem, targetUri, writeTarget);

  const moveFile = (uri, targetUri) =>
    storeFile(targetUri, () => fileSystem.moveFile(uri, targetUri));
  const copyFile = (uri, targetUri) =>
    storeFile(targetUri, () => fileSystem.copyFile(uri, targetUri));

  async function chooseFormat(uri) {
    const signature = await fileSystem.readRange(uri, 0, SIGNATURE_LENGTH);
    return ALPHA_SIGNATURE_PATTERN.test(String.fromCharCode(...signature)) ? 'png' : 'jpeg';
  }

  async function convertPhoto(uri, format, maxSides) {
    const outputs = maxSides.map((maxSide) => ({ maxSide, format }));
    try {
      return await runStorageWrite(fileSystem, () => imageManipulator.convertImage(uri, outputs));
    } catch (error) {
      if (error instanceof UserFacingError) throw error;
      throw new UserFacingError(`The image at ${uri} cannot be decoded`, {
        title: 'This photo couldn’t be opened',
        description: 'It may be damaged, or in a format that this device can’t read.',
        code: 'unreadable_photo',
        cause: error,
      });
    }
  }

  async function restoreProxy(projectId, path) {
    const proxyUri = getProxyUri(projectId, path);
    if (await fileSystem.hasFile(proxyUri)) return;
    const uri = getUri(projectId, path);
    const [proxy] = await convertPhoto(uri, await chooseFormat(uri), [MAX_PROXY_SIDE]);
    incompleteProxyUris.add(proxyUri);
    await moveFile(proxy.uri, proxyUri).finally(() => incompleteProxyUris.delete(proxyUri));
  }

  const readOriginal = (projectId, path) => fileSystem.readBytes(getUri(projectId, path));

  return {
    getUri,
    readOriginal,

    async readProxy(projectId, path) {
      const proxyUri = getProxyUri(projectId, path);
      const hasProxy = (await fileSystem.hasFile(proxyUri)) && !incompleteProxyUris.has(proxyUri);
      if (hasProxy) return fileSystem.readBytes(proxyUri);
      try {
        await enqueueConversion(() => restoreProxy(projectId, path));
      } catch (error) {
        // The system empties the cache when the disk is full, and photos must still show then.
        if (error.code === 'not_enough_space') return readOriginal(projectId, path);
        throw error;
      }
      return fileSystem.readBytes(proxyUri);
    },

    /**
     * Stores an upright copy without metadata, and deletes the file at `uri` unless `keepsSource`.
     *
     * @returns {Promise<{ path: string, width: number, height: number }>}
     */
    importPhoto: (projectId, uri, { format, keepsSource = false } = {}) =>
      enqueueConversion(async () => {
        try {
          const outputFormat = format ?? (await chooseFormat(uri));
          const maxSides = [MAX_PHOTO_SIDE, MAX_PROXY_SIDE];
          const [photo, proxy] = await convertPhoto(uri, outputFormat, maxSides);
          const path = createAssetPath(EXTENSIONS[outputFormat]);
          await moveFile(photo.uri, getUri(projectId, path));
          await moveFile(proxy.uri, getProxyUri(projectId, path));
          return { path, width: photo.width, height: photo.height };
        } finally {
          if (!keepsSource) await fileSystem.deleteFile(uri);
        }
      }),

    /** Stores encoded image bytes unchanged, and resolves to their new path. */
    async addBytes(projectId, bytes, extension) {
      const path = createAssetPath(extension);
      await storeFile(getUri(projectId, path), (uri) => fileSystem.writeFile(uri, bytes));
      return path;
    },

    /** Stores an unchanged copy of the file at `uri`, and resolves to its new path. */
    async addFile(projectId, uri, extension) {
      const path = createAssetPath(extension);
      await copyFile(uri, getUri(projectId, path));
      return path;
    },

    copyAsset: (sourceProjectId, targetProjectId, path) =>
      copyFile(getUri(sourceProjectId, path), getUri(targetProjectId, path)),
  };
}
