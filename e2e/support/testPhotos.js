/** Generated photos, in the form that `chooseFiles` and `seedProject` take. */
const sharp = require('sharp');

const QUADRANTS = { red: '#E03030', green: '#30A040', blue: '#3050E0', yellow: '#F0D020' };

// By EXIF orientation: how a camera stores an upright picture. sharp mirrors before it rotates.
const STORED_TRANSFORMS = {
  1: { degrees: 0, isMirrored: false },
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 270, isMirrored: true },
  6: { degrees: 270, isMirrored: false },
  7: { degrees: 90, isMirrored: true },
  8: { degrees: 90, isMirrored: false },
};

/** Resolves to a one-color image. */
async function createTestPhoto({
  width = 800,
  height = 600,
  color = '#2A9D8F',
  format = 'jpeg',
} = {}) {
  const image = sharp({ create: { width, height, channels: 4, background: color } });
  const buffer = await image.toFormat(format).toBuffer();
  return { name: `photo.${format}`, mimeType: `image/${format}`, buffer };
}

/** Resolves to a JPEG file that shows `svg` once its EXIF `orientation` is applied. */
async function createSvgPhoto(svg, { orientation = 1 } = {}) {
  const { degrees, isMirrored } = STORED_TRANSFORMS[orientation];
  const buffer = await sharp(Buffer.from(svg))
    .flop(isMirrored)
    .rotate(degrees)
    .withMetadata({ orientation })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { name: `photo-${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** 800×600: red and green above blue and yellow. */
function createQuadrantPhoto(options) {
  const rects = Object.values(QUADRANTS).map(
    (color, index) =>
      `<rect x="${400 * (index % 2)}" y="${index < 2 ? 0 : 300}" width="400" height="300" fill="${color}"/>`,
  );
  return createSvgPhoto(`<svg width="800" height="600">${rects.join('')}</svg>`, options);
}

module.exports = { createQuadrantPhoto, createSvgPhoto, createTestPhoto, QUADRANTS };
