import { Skia } from '@shopify/react-native-skia';

import { runWithDisposal } from '../rendering/skiaObjects';

const SIGNATURES = { jpg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };

/** Returns `jpg` or `png` from the file's signature, or undefined for any other format. */
export function findImageExtension(bytes) {
  return Object.keys(SIGNATURES).find((extension) =>
    SIGNATURES[extension].every((byte, index) => bytes[index] === byte),
  );
}

/** Returns the upright size without decoding the pixels, or null when Skia cannot read `bytes`. */
export function readImageSize(bytes) {
  return runWithDisposal((track) => {
    const image = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
    if (!image) return null;
    track(image);
    return { width: image.width(), height: image.height() };
  });
}
