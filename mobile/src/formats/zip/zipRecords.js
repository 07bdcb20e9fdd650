// The zip records that locate an entry, from PKWARE's APPNOTE.TXT, section 4.3. JSZip reads only
// whole archives in memory, so these cut a large archive into archives of one entry each.
import { createDataView, sumValues } from '../bytes';

// Each record's fixed `length`, and the byte offsets of its fields.
const LOCAL_HEADER = { length: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  compressionMethod: 10,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  length: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

export const LOCAL_HEADER_LENGTH = LOCAL_HEADER.length;
export const MAX_TAIL_LENGTH =
  ZIP64_END_RECORD.length + ZIP64_LOCATOR_LENGTH + END_RECORD.length + MAX_COMMENT_LENGTH;

export class ZipFormatError extends Error {
  name = 'ZipFormatError';
}

function readLittleEndian(bytes, offset, length) {
  if (offset + length > bytes.length) {
    throw new ZipFormatError(`A record is truncated at offset=${offset}`);
  }
  return bytes.subarray(offset, offset + length).reduceRight((value, byte) => value * 256 + byte);
}

const hasSignature = (bytes, offset, record) =>
  offset >= 0 && readLittleEndian(bytes, offset, 4) === record.signature;

/** Returns the central directory's location from the last bytes of an archive. */
export function parseEndRecord(tail) {
  let offset = tail.length - END_RECORD.length;
  while (offset >= 0 && !hasSignature(tail, offset, END_RECORD)) offset -= 1;
  if (offset < 0) throw new ZipFormatError('The end of central directory record is missing');

  const zip64Offset = offset - ZIP64_LOCATOR_LENGTH - ZIP64_END_RECORD.length;
  if (hasSignature(tail, zip64Offset, ZIP64_END_RECORD)) {
    return {
      entryCount: readLittleEndian(tail, zip64Offset + ZIP64_END_RECORD.entryCount, 8),
      directorySize: readLittleEndian(tail, zip64Offset + ZIP64_END_RECORD.directorySize, 8),
      directoryOffset: readLittleEndian(tail, zip64Offset + ZIP64_END_RECORD.directoryOffset, 8),
    };
  }
  return {
    entryCount: readLittleEndian(tail, offset + END_RECORD.entryCount, 2),
    directorySize: readLittleEndian(tail, offset + END_RECORD.directorySize, 4),
    directoryOffset: readLittleEndian(tail, offset + END_RECORD.directoryOffset, 4),
  };
}

/** An extra field is a 2-byte id, a 2-byte length and its data. */
function readZip64Value(extraFields, valueIndex) {
  let offset = 0;
  while (readLittleEndian(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readLittleEndian(extraFields, offset + 2, 2);
  }
  return readLittleEndian(extraFields, offset + 4 + 8 * valueIndex, 8);
}

/** Parses the central directory record at the start of `bytes`. */
export function parseDirectoryRecord(bytes) {
  if (!hasSignature(bytes, 0, DIRECTORY_RECORD)) {
    throw new ZipFormatError('A central directory record has the wrong signature');
  }
  const readField = (field, length) => readLittleEndian(bytes, DIRECTORY_RECORD[field], length);
  const nameEnd = DIRECTORY_RECORD.length + readField('nameLength', 2);
  const extraEnd = nameEnd + readField('extraLength', 2);
  const entry = {
    name: new TextDecoder().decode(bytes.subarray(DIRECTORY_RECORD.length, nameEnd)),
    isCompressed: readField('compressionMethod', 2) !== 0,
    record: bytes.subarray(0, extraEnd + readField('commentLength', 2)),
  };

  // The ZIP64 extra field holds, in this order, those values that have a placeholder.
  let zip64ValueCount = 0;
  for (const field of ['size', 'compressedSize', 'headerOffset']) {
    entry[field] = readField(field, 4);
    if (entry[field] === ZIP64_PLACEHOLDER) {
      entry[field] = readZip64Value(bytes.subarray(nameEnd, extraEnd), zip64ValueCount);
      zip64ValueCount += 1;
    }
  }
  return entry;
}

/** Returns the length of a local header with its name and extra fields. */
export function measureLocalHeader(header) {
  return (
    LOCAL_HEADER.length +
    readLittleEndian(header, LOCAL_HEADER.nameLength, 2) +
    readLittleEndian(header, LOCAL_HEADER.extraLength, 2)
  );
}

/** Returns what completes an archive after `bodyLength` bytes of the entry's header and data. */
export function createSingleEntryTrailer({ record }, bodyLength) {
  const trailer = new Uint8Array(record.length + END_RECORD.length);
  trailer.set(record);
  createDataView(trailer).setUint32(DIRECTORY_RECORD.headerOffset, 0, true);
  const endRecord = createDataView(trailer.subarray(record.length));
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(END_RECORD.entryCount, 1, true);
  endRecord.setUint32(END_RECORD.directorySize, record.length, true);
  endRecord.setUint32(END_RECORD.directoryOffset, bodyLength, true);
  return trailer;
}

/** Returns the size of what `writeZip` writes for `{ name, size }` entries with ASCII names. */
export function measureZip(entries) {
  const overhead = LOCAL_HEADER.length + DIRECTORY_RECORD.length;
  const entrySizes = entries.map(({ name, size }) => overhead + 2 * name.length + size);
  return sumValues(entrySizes) + END_RECORD.length;
}
