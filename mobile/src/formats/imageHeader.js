import { Skia } from '@shopify/react-native-skia';

import { runWithDisposal } from '../rendering/skiaObjects';

const SIGNATURES = { jpg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };
// JPEG's end-of-image marker, and the checksum of PNG's IEND chunk.
const TRAILERS = { jpg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

const hasSequenceAt = (bytes, offset, sequence) =>
  sequence.every((byte, index) => bytes[offset + index] === byte);

/** Returns `jpg` or `png` from the file's signature, or undefined for any other format. */
export function findImageExtension(bytes) {
  return Object.keys(SIGNATURES).find((extension) =>
    hasSequenceAt(bytes, 0, SIGNATURES[extension]),
  );
}

/** Returns whether a JPEG or PNG lacks its trailer. Some cameras append data after the trailer. */
export function isTruncatedImage(bytes) {
  const trailer = TRAILERS[findImageExtension(bytes)];
  if (!trailer) return false;
  let offset = bytes.lastIndexOf(trailer[0]);
  while (offset > 0 && !hasSequenceAt(bytes, offset, trailer)) {
    offset = bytes.lastIndexOf(trailer[0], offset - 1);
  }
  return offset <= 0;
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
