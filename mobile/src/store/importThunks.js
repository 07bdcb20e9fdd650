import { MAX_PHOTO_SIDE } from '../constants/limits';
import { checkSizeLimit } from '../formats/lambook/bookArchive';
import { MAX_ARCHIVE_BYTES } from '../formats/lambook/constants';
import { createInvalidBookError, quoteName } from '../formats/lambook/errors';
import { createImportedPages } from '../formats/lambook/importedPages';
import { readLambook } from '../formats/lambook/readLambook';
import { runWithTemporaryFiles } from '../formats/temporaryScope';
import { runStorageWrite } from '../storage/errors';
import { throwIfCancelled, UserFacingError } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { buildProject } from './projectThunks';

/** A `content://` file cannot be read in ranges, and iOS can delete a picked file at any time. */
async function copyToTemporaryFile(fileSystem, uri, createUri) {
  try {
    // A content provider does not always know the size; the copy is checked again.
    checkSizeLimit('The file', (await fileSystem.getFileSize(uri)) ?? 0, MAX_ARCHIVE_BYTES);
    const localUri = await createUri('import.lambook');
    await runStorageWrite(fileSystem, () => fileSystem.copyFile(uri, localUri));
    return localUri;
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(`The file at uri=${uri} cannot be read`, {
      title: 'This file couldn’t be opened',
      description: 'Save it to your phone, then choose it with Import.',
      code: 'unreadable_file',
      cause: error,
    });
  }
}

async function convertAsset({ assets, device }, projectId, { path, bytes }, createUri) {
  const uri = await createUri('photo');
  await device.fileSystem.writeFile(uri, bytes);
  try {
    return await assets.importPhoto(projectId, uri);
  } catch (error) {
    if (error.code !== 'unreadable_photo') throw error;
    const description = `${quoteName(path)} isn’t a photo that can be opened.`;
    throw createInvalidBookError(`The asset at path=${path} is not an image`, description, error);
  }
}

/** An image of the kind that the app stores keeps its bytes, so a round trip loses no quality. */
async function storeAsset(services, projectId, asset, createUri) {
  const { bytes, size, extension } = asset;
  if (extension && size && Math.max(size.width, size.height) <= MAX_PHOTO_SIDE) {
    const path = await services.assets.addBytes(projectId, bytes, extension);
    return { path, ...size, originalSize: size };
  }
  const photo = await convertAsset(services, projectId, asset, createUri);
  return { ...photo, originalSize: size ?? photo };
}

/**
 * Creates a project from a `.lambook` file, and resolves to its summary. The project exists only
 * once the whole file has proved valid; a failure or a cancellation leaves nothing on disk.
 */
export const importProject =
  (uri, { signal, onProgress } = {}) =>
  (dispatch, getState, services) => {
    const { fileSystem } = services.device;

    async function readContent(projectId, createUri) {
      const localUri = await copyToTemporaryFile(fileSystem, uri, createUri);
      const book = await readLambook(fileSystem, localUri, createUri, signal);
      const photosByPath = new Map();
      for (const path of book.assetPaths) {
        onProgress?.(photosByPath.size / book.assetPaths.length);
        await yieldToEventLoop();
        const asset = { path, ...(await book.readAsset(path)) };
        photosByPath.set(path, await storeAsset(services, projectId, asset, createUri));
      }
      throwIfCancelled(signal);
      return { project: book.project, pages: createImportedPages(book, photosByPath) };
    }

    return runWithTemporaryFiles(services.temporaryFiles, (createUri) =>
      dispatch(
        buildProject((projectId) =>
          runStorageWrite(fileSystem, () => readContent(projectId, createUri)),
        ),
      ),
    );
  };
