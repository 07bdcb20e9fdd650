import { ImageManipulator } from 'expo-image-manipulator';

import { limitImageSize } from '../utils/imageSize';

// A context and its image hold a native bitmap until they are released.
async function runWithRenderedImage(context, task) {
  let image;
  try {
    image = await context.renderAsync();
    return await task(image);
  } finally {
    image?.release();
    context.release();
  }
}

function saveResizedImage(sourceImage, { maxSide, format, quality = 90 }) {
  const context = ImageManipulator.manipulate(sourceImage);
  context.resize(limitImageSize(sourceImage, maxSide));
  return runWithRenderedImage(context, async (image) => {
    const { uri, width, height } = await image.saveAsync({ format, compress: quality / 100 });
    return { uri, width, height };
  });
}

export const imageManipulator = {
  /**
   * Decodes an image once, and writes one upright file without metadata for each output.
   *
   * @param {{ maxSide: number, format: 'jpeg' | 'png', quality?: number }[]} outputs `quality` is
   *   from 0 to 100.
   * @returns {Promise<{ uri: string, width: number, height: number }[]>} Files in the cache.
   */
  convertImage: async (uri, outputs) =>
    runWithRenderedImage(ImageManipulator.manipulate(uri), async (sourceImage) => {
      const files = [];
      for (const output of outputs) files.push(await saveResizedImage(sourceImage, output));
      return files;
    }),
};
