import sharp from 'sharp';

import { createPhotoBytes, readPixels } from '../../test/support/rendering';
import { drawImageInSrgb, needsSrgbConversion } from './colorProfile';
import { decodeImage, renderImage } from './images';

async function createRedPhoto(format, profileName) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: '#FF0000' } });
  if (profileName) image.withIccProfile(profileName);
  return new Uint8Array(await image.toFormat(format).toBuffer());
}

test.each([
  ['jpeg', 'p3', true],
  ['png', 'p3', true],
  ['jpeg', 'srgb', false],
  ['jpeg', null, false],
  ['png', null, false],
])('needsSrgbConversion of a %s with the profile %s is %s', async (format, profile, expected) => {
  expect(needsSrgbConversion(await createRedPhoto(format, profile))).toBe(expected);
});

test('a JPEG that Skia wrote needs no conversion', () => {
  expect(needsSrgbConversion(createPhotoBytes({ format: 'jpeg' }))).toBe(false);
});

test('a Display P3 photo decodes to its sRGB color', async () => {
  const image = decodeImage(await createRedPhoto('png', 'p3'));

  // Unconverted, the channels are 234, 51 and 35.
  expect(readPixels(image).getChannels(4, 4)).toEqual(
    [255, 0, 0, 255].map((channel) => expect.closeTo(channel, -1)),
  );
});

test('drawImageInSrgb keeps each pixel of an image that spans several tiles', () => {
  const size = { width: 2100, height: 2 };
  const bytes = createPhotoBytes({ ...size, colors: [['#FF0000', '#00000000', '#0000FF80']] });
  const image = decodeImage(bytes);

  const copy = renderImage(size, (canvas) => drawImageInSrgb(canvas, image));

  expect(readPixels(copy).data).toEqual(readPixels(image).data);
});
