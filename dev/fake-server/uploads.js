const multer = require('multer');
const sharp = require('sharp');

const { ApiError } = require('./errors');

/** Returns middleware that reads the named file parts into `request.files`. */
function createUploadParser(fieldNames, { maxBytes, tooLargeCode }) {
  const parseUpload = multer({ limits: { fileSize: maxBytes, fieldSize: maxBytes } }).fields(
    fieldNames.map((name) => ({ name })),
  );
  return (request, response, next) =>
    parseUpload(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new ApiError(413, tooLargeCode, `${error.field} exceeds ${maxBytes} bytes`));
      } else if (error) {
        next(new ApiError(422, 'invalid_request', error.message));
      } else {
        next();
      }
    });
}

/** Returns null when `buffer` is not an image. */
async function readImageMetadata(buffer) {
  try {
    return await sharp(buffer).metadata();
  } catch {
    return null;
  }
}

module.exports = { createUploadParser, readImageMetadata };
