const fs = require('node:fs');
const path = require('node:path');

const fontkit = require('fontkit');
const svgpath = require('svgpath');

const FAMILIES_BY_CATEGORY = require('./font-families.json');

const PACKAGE_STYLE_BY_VARIANT = {
  regular: '400Regular',
  bold: '700Bold',
  italic: '400Regular_Italic',
  'bold-italic': '700Bold_Italic',
};
/** Preview coordinates are integers, so this also sets their precision. */
const PREVIEW_UNITS_PER_EM = 200;

function readFontFamily(family, category) {
  const slug = family.toLowerCase().replaceAll(' ', '-');
  const packageDirectory = path.dirname(require.resolve(`@expo-google-fonts/${slug}/package.json`));
  const variantPaths = Object.entries(PACKAGE_STYLE_BY_VARIANT)
    .map(([variant, style]) => {
      const fileName = `${family.replaceAll(' ', '')}_${style}.ttf`;
      return [variant, path.join(packageDirectory, style, fileName)];
    })
    .filter(([, fontPath]) => fs.existsSync(fontPath));
  const licenseText = fs.readFileSync(path.join(packageDirectory, 'LICENSE_FONT'), 'utf8');
  // The package declares "MIT AND <font license>"; MIT covers only its JavaScript.
  const license = require(`${packageDirectory}/package.json`).license.replace('MIT AND ', '');

  return {
    family,
    category,
    slug,
    license,
    licenseText,
    pathsByVariant: Object.fromEntries(variantPaths),
  };
}

/** Describes each family of font-families.json from its `@expo-google-fonts` package. */
function readFontFamilies() {
  return Object.entries(FAMILIES_BY_CATEGORY).flatMap(([category, families]) =>
    families.map((family) => readFontFamily(family, category)),
  );
}

/**
 * Outlines `text`, so that the font picker can show a face without downloading it.
 *
 * @returns {{ path: string, width: number, height: number }} SVG path data whose bounding box
 *   starts at the origin. All previews have the same em size.
 */
function buildFontPreview(fontPath, text) {
  const font = fontkit.openSync(fontPath);
  const { glyphs, positions, bbox } = font.layout(text);
  const scale = PREVIEW_UNITS_PER_EM / font.unitsPerEm;

  let pathData = '';
  let penX = 0;
  glyphs.forEach((glyph, index) => {
    const { xOffset, yOffset, xAdvance } = positions[index];
    pathData += glyph.path.translate(penX + xOffset, yOffset).toSVG();
    penX += xAdvance;
  });

  return {
    // Font outlines have their y axis pointing up.
    path: svgpath(pathData)
      .translate(-bbox.minX, -bbox.maxY)
      .scale(scale, -scale)
      .round(0)
      .rel()
      .toString(),
    width: Math.ceil(bbox.width * scale),
    height: Math.ceil(bbox.height * scale),
  };
}

module.exports = { buildFontPreview, readFontFamilies };
