import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { createPage } from '../../src/document/factories';
import {
  createRenderer,
  decodeImage,
  encodeImage,
  renderImage,
  renderPageImage,
} from '../../src/rendering';
import { drawRect } from '../../src/rendering/skiaObjects';
import { createTestProject } from './builders';

const FONT_STYLES = {
  regular: '400Regular',
  bold: '700Bold',
  italic: '400Regular_Italic',
  'bold-italic': '700Bold_Italic',
};

/** Reads a font from its npm package. Rejects for a family that is not installed. */
export async function readTestFont(family, variant = 'regular') {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const directory = path.dirname(require.resolve(`${packageName}/package.json`));
  const style = FONT_STYLES[variant];
  const fileName = `${family.replaceAll(' ', '')}_${style}.ttf`;
  return new Uint8Array(await readFile(path.join(directory, style, fileName)));
}

/** Stand-ins for the phone's system fonts. */
const FALLBACK_FONTS = Object.entries({
  'Noto Color Emoji': /\p{Extended_Pictographic}|\p{Regional_Indicator}/u,
  'Noto Sans Arabic': /\p{Script=Arabic}/u,
  'Noto Sans Hebrew': /[\p{Script=Hebrew}₪]/u,
  'Noto Sans Devanagari': /\p{Script=Devanagari}/u,
  'Noto Sans Thai': /\p{Script=Thai}/u,
  'Noto Sans SC': /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
}).map(([family, pattern]) => ({ family, pattern, read: () => readTestFont(family) }));

/** @param {object} [options] `photos` holds bytes by asset path; the rest replaces loaders. */
export function createTestRenderer({ photos = {}, ...loaders } = {}) {
  async function readPhoto(projectId, assetPath) {
    if (!photos[assetPath]) throw new Error(`No test photo at path=${assetPath}`);
    return photos[assetPath];
  }
  return createRenderer({
    readPhoto,
    readPhotoProxy: readPhoto,
    readFont: readTestFont,
    fallbackFonts: FALLBACK_FONTS,
    ...loaders,
  });
}

/** Returns an encoded image that is a grid of `colors`, given as rows. */
export function createPhotoBytes({
  width = 100,
  height = 100,
  colors = [['#FF0000']],
  format = 'png',
} = {}) {
  const cell = { width: width / colors[0].length, height: height / colors.length };
  const image = renderImage({ width, height }, (canvas) =>
    colors.forEach((rowColors, row) =>
      rowColors.forEach((color, column) =>
        drawRect(canvas, { ...cell, x: column * cell.width, y: row * cell.height }, { color }),
      ),
    ),
  );
  const bytes = encodeImage(image, { format });
  image.dispose();
  return bytes;
}

/** Returns the pixels of an SkImage, which it disposes, or of encoded bytes. */
export function readPixels(source) {
  const image = ArrayBuffer.isView(source) ? decodeImage(source) : source;
  const [width, height] = [image.width(), image.height()];
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  const view = new DataView(data.buffer, data.byteOffset);
  const getOffset = (x, y) => 4 * (Math.floor(y) * width + Math.floor(x));

  /** Returns `#RRGGBB`, or `#RRGGBBAA` for a pixel that is not opaque. */
  function getColor(x, y) {
    const digits = view.getUint32(getOffset(x, y)).toString(16).padStart(8, '0');
    return `#${digits.toUpperCase().replace(/FF$/, '')}`;
  }

  /** Returns the count and the enclosing rectangle of the pixels of an opaque `#RRGGBB`. */
  function findColor(color) {
    const value = parseInt(`${color.slice(1)}FF`, 16);
    const { min, max } = Math;
    let [count, left, top, right, bottom] = [0, width, height, 0, 0];
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        if (view.getUint32(4 * (y * width + x)) !== value) continue;
        count += 1;
        left = min(left, x);
        top = min(top, y);
        right = max(right, x + 1);
        bottom = max(bottom, y + 1);
      }
    }
    return { count, left, top, right, bottom };
  }

  const getChannels = (x, y) => [...data.subarray(getOffset(x, y), getOffset(x, y) + 4)];
  return { width, height, data, getColor, getChannels, findColor };
}

/** Exports a page of `layers` at 1× and returns its pixels. The page is 400×400 by default. */
export async function renderLayers(
  layers,
  { photos, renderer = createTestRenderer({ photos }), project, background, ...options } = {},
) {
  const resources = renderer.getResources(createTestProject(project));
  const page = createPage({ layers, background });
  const { width } = resources.project;
  return readPixels(await renderPageImage(page, resources, { width, isExport: true, ...options }));
}
