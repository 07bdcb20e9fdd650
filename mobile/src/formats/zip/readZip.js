import JSZip from 'jszip';

import { CancellationError } from '../../utils/errors';
import { MEGABYTE, sumValues } from '../bytes';
import {
  createSingleEntryTrailer,
  LOCAL_HEADER_LENGTH,
  MAX_TAIL_LENGTH,
  measureLocalHeader,
  parseDirectoryRecord,
  parseEndRecord,
  ZipFormatError,
} from './zipRecords';

// Android reads through the Java heap, which is too small for a large entry in one piece.
const READ_LENGTH = 4 * MEGABYTE;
const MAX_DIRECTORY_SIZE = 16 * MEGABYTE;
const BYTES_BETWEEN_YIELDS = 2 * MEGABYTE;

const createEntryError = ({ name }, cause) =>
  new ZipFormatError(`The entry with name=${name} is corrupt`, { cause });

async function openEntryStream(archive, entry, options) {
  try {
    const zip = await JSZip.loadAsync(archive, options);
    return Object.values(zip.files)[0].internalStream('uint8array');
  } catch (error) {
    throw createEntryError(entry, error);
  }
}

/** Stops as soon as the content outgrows the size that the directory declares. */
function collectChunks(stream, entry, signal) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let byteCount = 0;
    let nextYieldByteCount = BYTES_BETWEEN_YIELDS;
    const resumeStream = () =>
      signal?.aborted ? reject(new CancellationError()) : stream.resume();

    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount > entry.size) {
        stream.pause();
        reject(createEntryError(entry));
        return;
      }
      chunks.push(chunk);
      if (byteCount >= nextYieldByteCount) {
        nextYieldByteCount += BYTES_BETWEEN_YIELDS;
        // JSZip schedules its work with `setImmediate`, which is a microtask in React Native.
        stream.pause();
        setTimeout(resumeStream, 0);
      }
    });
    stream.on('error', (error) => reject(createEntryError(entry, error)));
    stream.on('end', () =>
      byteCount === entry.size ? resolve(chunks) : reject(createEntryError(entry)),
    );
    resumeStream();
  });
}

/**
 * Opens the zip at a `file://` URI without loading it. This and the returned functions reject with
 * ZipFormatError when the archive is malformed.
 */
export async function openZip(fileSystem, uri) {
  const fileSize = await fileSystem.getFileSize(uri);
  const tailLength = Math.min(fileSize, MAX_TAIL_LENGTH);
  const { entryCount, directorySize, directoryOffset } = parseEndRecord(
    await fileSystem.readRange(uri, fileSize - tailLength, tailLength),
  );

  async function readRange(offset, length) {
    if (offset + length > fileSize) {
      throw new ZipFormatError(`offset=${offset}, length=${length} exceeds fileSize=${fileSize}`);
    }
    return length === 0 ? new Uint8Array(0) : fileSystem.readRange(uri, offset, length);
  }

  async function readSingleEntryArchive(entry) {
    const header = await readRange(entry.headerOffset, LOCAL_HEADER_LENGTH);
    const bodyLength = measureLocalHeader(header) + entry.compressedSize;
    const trailer = createSingleEntryTrailer(entry, bodyLength);
    const archive = new Uint8Array(bodyLength + trailer.length);
    for (let offset = 0; offset < bodyLength; offset += READ_LENGTH) {
      const length = Math.min(READ_LENGTH, bodyLength - offset);
      archive.set(await readRange(entry.headerOffset + offset, length), offset);
    }
    archive.set(trailer, bodyLength);
    return archive;
  }

  return {
    entryCount,

    /** Resolves to entries with a `name` and an uncompressed `size`. */
    async listEntries() {
      if (directorySize > MAX_DIRECTORY_SIZE) {
        throw new ZipFormatError(`directorySize=${directorySize} exceeds ${MAX_DIRECTORY_SIZE}`);
      }
      const entries = [];
      let records = await readRange(directoryOffset, directorySize);
      while (entries.length < entryCount) {
        const entry = parseDirectoryRecord(records);
        entries.push(entry);
        records = records.subarray(entry.record.length);
      }
      if (sumValues(entries.map((entry) => entry.compressedSize)) > fileSize) {
        throw new ZipFormatError(`The entries' compressed sizes exceed fileSize=${fileSize}`);
      }
      return entries;
    },

    /** Resolves to the entry's content as a list of Uint8Array views. */
    async readChunks(entry, { signal, checksCrc = true } = {}) {
      const archive = await readSingleEntryArchive(entry);
      // The CRC check inflates without a bound, so a compressed entry has its size verified first.
      const checkCRC32 = checksCrc && !entry.isCompressed;
      const stream = await openEntryStream(archive, entry, { checkCRC32 });
      const chunks = await collectChunks(stream, entry, signal);
      if (checksCrc && entry.isCompressed) {
        await openEntryStream(archive, entry, { checkCRC32: true });
      }
      return chunks;
    },
  };
}
