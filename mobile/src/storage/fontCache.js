import { z } from 'zod';

import BUNDLED_FONTS from '../generated/bundledFonts';
import FONT_CATALOG from '../generated/fonts.json';
import { createFile } from './files';
import { readJsonFile, writeJsonFile } from './json';
import { joinUri } from './uris';

const REVALIDATION_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
const TRUETYPE_SIGNATURE = [0, 1, 0, 0];

const entrySchema = z.object({ size: z.int(), checkedAt: z.number(), etag: z.string().optional() });

const getFileName = ({ family, variant }, extension) => `${family}.${variant}.${extension}`;

const isBundled = ({ family, variant }) => Boolean(BUNDLED_FONTS[family]?.[variant]);

const isInCatalog = ({ family, variant }) =>
  FONT_CATALOG.some((entry) => entry.family === family && entry.variants.includes(variant));

/**
 * Downloaded fonts. They are in the document directory and are never deleted, so that a project
 * keeps its fonts offline. Each font file has an entry file, which is written after it.
 *
 * @param {(font: { family, variant, etag? }) => Promise<{ bytes, etag } | null>} fetchFont
 */
export function createFontCache({ fileSystem, fonts }, fetchFont) {
  const directoryUri = joinUri(fileSystem.documentDirectory, 'fonts');
  const getUri = (font, extension) => joinUri(directoryUri, getFileName(font, extension));

  const writeEntry = (font, entry) =>
    writeJsonFile(fileSystem, getUri(font, 'json'), { ...entry, checkedAt: Date.now() });

  /** Resolves to null unless the font file is complete. */
  async function readEntry(font) {
    const entry = await readJsonFile(fileSystem, getUri(font, 'json'), entrySchema);
    return entry && entry.size === (await fileSystem.getFileSize(getUri(font, 'ttf')))
      ? entry
      : null;
  }

  async function storeFont(font, { bytes, etag }) {
    // A captive portal answers every request with its own page.
    if (!TRUETYPE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new Error(`The response for ${font.family} ${font.variant} is not a TrueType file`);
    }
    await createFile(fileSystem, getUri(font, 'partial'), (uri) =>
      fileSystem.writeFile(uri, bytes),
    );
    await fileSystem.moveFile(getUri(font, 'partial'), getUri(font, 'ttf'));
    await writeEntry(font, { size: bytes.length, etag });
  }

  async function revalidateFont(font, entry) {
    const download = await fetchFont({ ...font, etag: entry.etag });
    await (download ? storeFont(font, download) : writeEntry(font, entry));
  }

  return {
    /** Resolves to a font's bytes. Rejects if it is not on the device and cannot be downloaded. */
    async readFont(family, variant) {
      const font = { family, variant };
      if (!isInCatalog(font)) throw new Error(`${family} ${variant} is not in the font catalog`);
      if (isBundled(font)) return fonts.readBundledFont(family, variant);

      const entry = await readEntry(font);
      if (!entry) {
        const download = await fetchFont(font);
        await storeFont(font, download).catch((error) => {
          // On a full disk the font works until the app closes, and is downloaded again later.
          if (error.code !== 'not_enough_space') throw error;
        });
        return download.bytes;
      }

      const bytes = await fileSystem.readBytes(getUri(font, 'ttf'));
      if (Date.now() - entry.checkedAt > REVALIDATION_INTERVAL_MS) {
        // Offline, the cached file stays in use and the next read tries again.
        revalidateFont(font, entry).catch(() => {});
      }
      return bytes;
    },

    /** Resolves to the catalog, reduced to the bundled and downloaded variants. */
    async listOfflineFonts() {
      const fileNames = new Set(await fileSystem.listDirectory(directoryUri));
      const isOnDevice = (font) => isBundled(font) || fileNames.has(getFileName(font, 'json'));
      return FONT_CATALOG.map((entry) => ({
        ...entry,
        variants: entry.variants.filter((variant) => isOnDevice({ family: entry.family, variant })),
      })).filter((entry) => entry.variants.length > 0);
    },
  };
}
