const sharp = require('sharp');

const { ApiError } = require('./errors');
const { createUploadParser, readImageMetadata } = require('./uploads');

const MAX_PIXEL_COUNT = 50_000_000;

const parseUpload = createUploadParser(['image'], {
  maxBytes: 25 * 1024 ** 2,
  tooLargeCode: 'image_too_large',
});

function buildEllipseSvg({ width, height }, radius) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <ellipse cx="50%" cy="50%" rx="${radius}" ry="${radius}" fill="black" />
    </svg>`,
  );
}

/** There is no model here: the subject is always an ellipse in the center of the image. */
function createCutout(image, size, output) {
  const overlays = [{ input: buildEllipseSvg(size, '40%'), blend: 'dest-in' }];
  // With output=edges, the real server omits the colors of the opaque interior.
  if (output === 'edges') overlays.push({ input: buildEllipseSvg(size, '35%') });
  return sharp(image).autoOrient().composite(overlays).png().toBuffer();
}

function addMediaRoutes(router) {
  router.post('/media/remove-background', parseUpload, async (request, response) => {
    const imageFile = request.files?.image?.[0];
    if (!imageFile) throw new ApiError(422, 'invalid_request', 'image is required');
    const metadata = await readImageMetadata(imageFile.buffer);
    if (!metadata) throw new ApiError(415, 'unsupported_image', 'image has an unknown format');
    if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
      throw new ApiError(413, 'image_too_large', `image exceeds ${MAX_PIXEL_COUNT} pixels`);
    }

    const cutout = await createCutout(imageFile.buffer, metadata.autoOrient, request.query.output);
    response.type('png').send(cutout);
  });
}

module.exports = { addMediaRoutes };
