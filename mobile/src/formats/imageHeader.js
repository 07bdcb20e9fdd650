import { Skia } from '@shopify/react-native-skia';

import { runWithDisposal } from '../rendering/skiaObjects';

const SIGNATURES = { jpg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };
// JPEG's end-of-image marker, and the checksum of PNG's IEND chunk.
const TRAILERS = { jpg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;

const hasSequenceAt = (bytes, offset, sequence) =>
  sequence.every((byte, index) => bytes[offset + index] === byte);

/** Returns `jpg` or `png` from the file's signature, or undefined for any other format. */
export function findImageExtension(bytes) {
  return Object.keys(SIGNATURES).find((extension) =>
    hasSequenceAt(bytes, 0, SIGNATURES[extension]),
  );
}

/** Skips a JPEG's header segments, where an EXIF thumbnail has a trailer of its own. */
function findJpegScanOffset(bytes) {
  let offset = 2;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
    offset += isFillByte ? 1 : 2 + segmentLength;
  }
  return offset;
}

/** Returns whether a JPEG or PNG lacks its trailer. Some cameras append data after the trailer. */
export function isTruncatedImage(bytes) {
  const extension = findImageExtension(bytes);
  const trailer = TRAILERS[extension];
  if (!trailer) return false;
  let offset = bytes.lastIndexOf(trailer[0]);
  while (offset > 0 && !hasSequenceAt(bytes, offset, trailer)) {
    offset = bytes.lastIndexOf(trailer[0], offset - 1);
  }
  return offset <= (extension === 'jpg' ? findJpegScanOffset(bytes) : 0);
}

/** Returns the upright size, or null for unreadable `bytes`. Native Skia reads only the header. */
export function readImageSize(bytes) {
  return runWithDisposal((track) => {
    const image = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
    if (!image) return null;
    track(image);
    return { width: image.width(), height: image.height() };
  });
}
