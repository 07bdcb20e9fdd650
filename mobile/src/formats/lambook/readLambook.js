import { listBookAssetPaths } from '../../document/assetPaths';
import { concatenateBytes } from '../bytes';
import { findImageExtension, isTruncatedImage, readImageSize } from '../imageHeader';
import { checkSizeLimit, openBookArchive } from './bookArchive';
import {
  MAX_ASSET_BYTES,
  MAX_ASSET_MEGAPIXELS,
  MAX_PROJECT_JSON_BYTES,
  PROJECT_FILE_NAME,
} from './constants';
import { createInvalidBookError, quoteName } from './errors';
import { parseProjectJson } from './projectJson';

async function readProjectJson(archive) {
  const size = archive.getFileSize(PROJECT_FILE_NAME);
  checkSizeLimit('Its project.json', size, MAX_PROJECT_JSON_BYTES);
  const bytes = concatenateBytes(await archive.readChunks(PROJECT_FILE_NAME));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const description = 'Its project.json isn’t saved as UTF-8 text.';
    throw createInvalidBookError('project.json is not valid UTF-8', description, error);
  }
}

function checkAssetEntry(archive, path) {
  const size = archive.getFileSize(path);
  if (!size) {
    const description = `The photo ${quoteName(path)} is missing.`;
    throw createInvalidBookError(`The asset at path=${path} is missing or empty`, description);
  }
  checkSizeLimit(`The photo ${quoteName(path)}`, size, MAX_ASSET_BYTES);
}

async function readAsset(archive, path) {
  const bytes = concatenateBytes(await archive.readChunks(path));
  if (isTruncatedImage(bytes)) {
    const description = `The photo ${quoteName(path)} is cut short.`;
    throw createInvalidBookError(`The asset at path=${path} is truncated`, description);
  }
  const size = readImageSize(bytes);
  if (size && size.width * size.height > MAX_ASSET_MEGAPIXELS * 1e6) {
    throw createInvalidBookError(
      `The asset at path=${path} has width=${size.width}, height=${size.height}`,
      `The photo ${quoteName(path)} is larger than the limit of ${MAX_ASSET_MEGAPIXELS} megapixels.`,
    );
  }
  return { bytes, size, extension: findImageExtension(bytes) };
}

/**
 * Validates a `.lambook` file, except for the content of its assets, which `readAsset(path)` checks.
 * That resolves to `{ bytes, size, extension }`; see imageHeader.js for the last two.
 * See `openBookArchive` for the parameters.
 */
export async function readLambook(fileSystem, uri, createUri, signal) {
  const archive = await openBookArchive(fileSystem, uri, createUri, signal);
  const { project, pages } = parseProjectJson(await readProjectJson(archive));
  const assetPaths = listBookAssetPaths(pages);
  for (const path of assetPaths) checkAssetEntry(archive, path);
  return { project, pages, assetPaths, readAsset: (path) => readAsset(archive, path) };
}
