import { formatBytes } from '../../utils/formatBytes';
import { concatenateBytes, sumValues } from '../bytes';
import { openZip } from '../zip/readZip';
import { ZipFormatError } from '../zip/zipRecords';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  PROJECT_FILE_NAME,
} from './constants';
import { createInvalidBookError, quoteName } from './errors';

const DAMAGED_ARCHIVE = 'It’s another kind of file, or it was damaged or cut short on the way.';
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const UNSAFE_PATH_PATTERN = /^\/.|(^|\/)\.\.(\/|$)/;
const CHUNKS_PER_WRITE = 256;

// Some Windows tools write backslashes, and macOS decomposes accented letters.
const normalizePath = (path) => path.replaceAll('\\', '/').normalize('NFC');

/** Passes on the result of `promise`, and reports a malformed zip with `description`. */
async function convertZipError(promise, description) {
  try {
    return await promise;
  } catch (error) {
    if (!(error instanceof ZipFormatError)) throw error;
    throw createInvalidBookError(error.message, description, error);
  }
}

/** @param {string} subject Starts the sentence that the user reads, such as `The file`. */
export function checkSizeLimit(subject, size, maxSize) {
  if (size <= maxSize) return;
  throw createInvalidBookError(
    `${subject} has size=${size}, which exceeds ${maxSize}`,
    `${subject} is larger than the limit of ${formatBytes(maxSize)}.`,
  );
}

async function listSafeEntries(zip) {
  if (zip.entryCount > MAX_ENTRY_COUNT) {
    throw createInvalidBookError(
      `entryCount=${zip.entryCount} exceeds ${MAX_ENTRY_COUNT}`,
      `It holds more than the limit of ${MAX_ENTRY_COUNT.toLocaleString('en-US')} files.`,
    );
  }
  const entries = (await convertZipError(zip.listEntries(), DAMAGED_ARCHIVE)).map((entry) => ({
    ...entry,
    name: normalizePath(entry.name),
  }));
  const expandedSize = sumValues(entries.map((entry) => entry.size));
  checkSizeLimit('Its unpacked content', expandedSize, MAX_EXPANDED_BYTES);

  const unsafeEntry = entries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name));
  if (unsafeEntry) {
    throw createInvalidBookError(
      `The entry with name=${unsafeEntry.name} leaves the archive`,
      `The path ${quoteName(unsafeEntry.name)} points outside the book.`,
    );
  }
  return entries.filter(({ name }) => !name.endsWith('/') && !MACOS_METADATA_PATTERN.test(name));
}

async function openCheckedZip(fileSystem, uri) {
  const size = await fileSystem.getFileSize(uri);
  if (size === 0) throw createInvalidBookError('The archive has size=0', 'The file is empty.');
  checkSizeLimit('The file', size, MAX_ARCHIVE_BYTES);
  const zip = await convertZipError(openZip(fileSystem, uri), DAMAGED_ARCHIVE);
  return { zip, entries: await listSafeEntries(zip) };
}

/** Compressing `book.lambook` in a file manager gives a zip that holds only that file. */
async function unwrapNestedBook(fileSystem, archive, createUri, signal) {
  const [entry] = archive.entries;
  if (archive.entries.length !== 1 || !/\.lambook$/i.test(entry.name)) return archive;

  checkSizeLimit('The file', entry.size, MAX_ARCHIVE_BYTES);
  // The inner archive's entries have their own checksums.
  const reading = archive.zip.readChunks(entry, { signal, checksCrc: false });
  const chunks = await convertZipError(reading, DAMAGED_ARCHIVE);
  const uri = await createUri('nested.lambook');
  await fileSystem.writeFile(uri, '');
  while (chunks.length > 0) {
    await fileSystem.appendBytes(uri, concatenateBytes(chunks.splice(0, CHUNKS_PER_WRITE)));
  }
  return openCheckedZip(fileSystem, uri);
}

/** Returns the prefix of the directory that holds project.json, which re-zipping often adds. */
function findRootPrefix(entries) {
  const [rootPrefix, ...otherPrefixes] = entries
    .filter(({ name }) => name.split('/').at(-1) === PROJECT_FILE_NAME)
    .map(({ name }) => name.slice(0, -PROJECT_FILE_NAME.length))
    .sort((first, second) => first.length - second.length);
  if (rootPrefix === undefined) {
    throw createInvalidBookError('The archive has no project.json', 'Its project.json is missing.');
  }
  if (otherPrefixes.some((prefix) => !prefix.startsWith(rootPrefix))) {
    throw createInvalidBookError(
      'The archive has project.json files in sibling directories',
      'It holds more than one project. Import them one at a time.',
    );
  }
  return rootPrefix;
}

/**
 * Checks the limits of the archive at a `file://` URI, and gives access to its files by their
 * paths relative to project.json.
 *
 * @param {(fileName: string) => Promise<string>} createUri Names a temporary file.
 */
export async function openBookArchive(fileSystem, uri, createUri, signal) {
  const outerArchive = await openCheckedZip(fileSystem, uri);
  const { zip, entries } = await unwrapNestedBook(fileSystem, outerArchive, createUri, signal);
  const rootPrefix = findRootPrefix(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const findEntry = (path) => entriesByName.get(rootPrefix + normalizePath(path));

  return {
    /** Returns undefined for a missing file. */
    getFileSize: (path) => findEntry(path)?.size,
    readChunks: (path) =>
      convertZipError(
        zip.readChunks(findEntry(path), { signal }),
        `${quoteName(path)} is damaged or locked with a password.`,
      ),
  };
}
