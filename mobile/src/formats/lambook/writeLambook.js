// A book's content is `{ project, pages, getAssetUri(path) }`. See docs/file-format.md.
import { listBookAssetPaths } from '../../document/assetPaths';
import { UserFacingError } from '../../utils/errors';
import { formatBytes } from '../../utils/formatBytes';
import { writeZip } from '../zip/writeZip';
import { measureZip } from '../zip/zipRecords';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  MAX_PROJECT_JSON_BYTES,
  PROJECT_FILE_NAME,
} from './constants';
import { formatProjectJson } from './projectJson';

async function createAssetEntry(fileSystem, path, uri) {
  const size = await fileSystem.getFileSize(uri);
  if (!size) {
    throw new UserFacingError(`The asset at path=${path} is missing or empty`, {
      title: 'A photo can’t be read',
      description: 'Replace or delete the photo that shows as a gray box, then try again.',
      code: 'unreadable_photo',
    });
  }
  return { name: path, size, read: () => fileSystem.readBytes(uri) };
}

async function listEntries(fileSystem, content) {
  const json = new TextEncoder().encode(formatProjectJson(content));
  const entries = [{ name: PROJECT_FILE_NAME, size: json.length, read: async () => json }];
  for (const path of listBookAssetPaths(content.pages)) {
    entries.push(await createAssetEntry(fileSystem, path, content.getAssetUri(path)));
  }
  return entries;
}

function createLimitError(message, description, code) {
  return new UserFacingError(message, { title: 'Too large for one file', description, code });
}

function checkLimits(entries) {
  const [{ size: jsonSize }] = entries;
  if (jsonSize > MAX_PROJECT_JSON_BYTES) {
    throw createLimitError(
      `project.json has size=${jsonSize}, which exceeds ${MAX_PROJECT_JSON_BYTES}`,
      `Drawings and text can take up to ${formatBytes(MAX_PROJECT_JSON_BYTES)}. Remove some, then try again.`,
      'book_too_complex',
    );
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw createLimitError(
      `entryCount=${entries.length} exceeds ${MAX_ENTRY_COUNT}`,
      `A file holds fewer than ${MAX_ENTRY_COUNT.toLocaleString('en-US')} photos. Remove some, then try again.`,
      'book_too_complex',
    );
  }
  const archiveSize = measureZip(entries);
  if (archiveSize > MAX_ARCHIVE_BYTES) {
    throw createLimitError(
      `archiveSize=${archiveSize} exceeds ${MAX_ARCHIVE_BYTES}`,
      `This project would take ${formatBytes(archiveSize)}, and the limit is ${formatBytes(MAX_ARCHIVE_BYTES)}.`,
      'book_too_large',
    );
  }
}

/** Resolves to the archive's size in bytes, without reading the assets. */
export async function measureLambook(fileSystem, content) {
  return measureZip(await listEntries(fileSystem, content));
}

/** Rejects before it writes anything if import would refuse the file. */
export async function writeLambook(fileSystem, uri, content, taskOptions) {
  const entries = await listEntries(fileSystem, content);
  checkLimits(entries);
  await writeZip(fileSystem, uri, entries, taskOptions);
}
