import { createPhotoCache } from './photo/photoCache';
import { createPictureCache } from './pictureCache';
import { createFontRegistry } from './text/fontRegistry';
import { createThumbnailCache } from './thumbnailCache';

/**
 * Returns the app's rendering caches. Each loader resolves to a whole Uint8Array, not a view:
 * native Skia copies the entire underlying buffer.
 *
 * @param {object} loaders
 * @param {(projectId: string, path: string) => Promise<Uint8Array>} loaders.readPhoto
 * @param {(projectId: string, path: string) => Promise<Uint8Array>} loaders.readPhotoProxy
 * @param {(family: string, variant: string) => Promise<Uint8Array>} loaders.readFont Rejects when
 *   the font is unavailable.
 * @param {{ family: string, pattern: RegExp, read: Function }[]} [loaders.fallbackFonts] Fonts for
 *   text that matches `pattern`, tried before the system's fonts.
 */
export function createRenderer({ readPhoto, readPhotoProxy, readFont, fallbackFonts = [] }) {
  const fonts = createFontRegistry({ readFont, fallbackFonts });
  const photos = createPhotoCache({ readPhoto, readPhotoProxy });
  const pictures = createPictureCache();

  return {
    fonts,
    photos,
    thumbnails: createThumbnailCache(),
    /** Returns the `resources` argument of the drawing and measuring functions. */
    getResources: (project) => ({
      project,
      fonts,
      photos,
      pictures,
      getPhoto: (path) => photos.findPhoto(project.id, path),
    }),
  };
}
