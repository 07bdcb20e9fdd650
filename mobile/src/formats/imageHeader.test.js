import { createPhotoBytes } from '../../test/support/rendering';
import { isTruncatedImage } from './imageHeader';

function createJpegWithThumbnail() {
  const jpeg = createPhotoBytes({ format: 'jpeg' });
  const segmentLength = jpeg.length + 2;
  const segment = [0xff, 0xe1, segmentLength >> 8, segmentLength & 0xff, ...jpeg];
  return Uint8Array.of(...jpeg.subarray(0, 2), ...segment, ...jpeg.subarray(2));
}

test('a complete JPEG with a thumbnail is not truncated', () => {
  expect(isTruncatedImage(createJpegWithThumbnail())).toBe(false);
});

test('a JPEG that has only its thumbnail’s trailer is truncated', () => {
  expect(isTruncatedImage(createJpegWithThumbnail().subarray(0, -10))).toBe(true);
});
