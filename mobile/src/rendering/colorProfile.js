// Native Skia surfaces have no color space, so they draw an image's values unconverted. An iPhone
// photo, which is in Display P3, would lose saturation.
import { FilterMode, TileMode } from '@shopify/react-native-skia';

import { drawRect, recordPicture, runWithDisposal } from './skiaObjects';

const HEADER_LENGTH = 4096;
// The JPEG segment and the PNG chunks that name a color space.
const PROFILE_PATTERN = /ICC_PROFILE|iCCP|cICP/;
// An ICC profile's entry for the red primary of sRGB, whose X is 0.436.
const SRGB_PRIMARY_PATTERN = /XYZ \0{6}\x6F/;
// A picture shader loses resolution above 2048×2048 pixels.
const TILE_SIDE = 1024;

/** Returns whether an encoded image declares a color space that may not be sRGB. */
export function needsSrgbConversion(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  return PROFILE_PATTERN.test(header) && !SRGB_PRIMARY_PATTERN.test(header);
}

function drawTile(canvas, image, x, y) {
  const width = Math.min(TILE_SIDE, image.width() - x);
  const height = Math.min(TILE_SIDE, image.height() - y);
  const bounds = { x: 0, y: 0, width, height };
  runWithDisposal((track) => {
    const picture = track(recordPicture(bounds, (tile) => tile.drawImage(image, -x, -y)));
    const shader = track(picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest));
    canvas.save();
    canvas.translate(x, y);
    drawRect(canvas, bounds, { shader });
    canvas.restore();
  });
}

/** Draws `image` through picture shaders, which render in sRGB on a canvas with no color space. */
export function drawImageInSrgb(canvas, image) {
  for (let y = 0; y < image.height(); y += TILE_SIDE) {
    for (let x = 0; x < image.width(); x += TILE_SIDE) drawTile(canvas, image, x, y);
  }
}
