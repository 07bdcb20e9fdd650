import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { encodeImage } from './images';
import { runWithDisposal } from './skiaObjects';

// Marking an image as opaque copies its pixels twice. This bounds the copies to 72 MB.
const MAX_COPIED_PIXEL_COUNT = 9_000_000;

/** Encodes an image that has no transparent pixel. Without alpha, a PNG is smaller and faster. */
export function encodeOpaquePng(image) {
  const info = { width: image.width(), height: image.height(), colorType: ColorType.RGBA_8888 };
  if (info.width * info.height > MAX_COPIED_PIXEL_COUNT)
    return encodeImage(image, { format: 'png' });

  return runWithDisposal((track) => {
    const pixels = image.readPixels(0, 0, { ...info, alphaType: AlphaType.Premul });
    const opaqueImage = Skia.Image.MakeImage(
      { ...info, alphaType: AlphaType.Opaque },
      track(Skia.Data.fromBytes(pixels)),
      4 * info.width,
    );
    return encodeImage(track(opaqueImage), { format: 'png' });
  });
}
