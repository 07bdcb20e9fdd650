import { limitImageSize } from '../../../mobile/src/utils/imageSize';

export function createBrowserImageManipulator(disk, writeCacheFile) {
  async function saveResizedImage(bitmap, { maxSide, format, quality = 90 }) {
    const { width, height } = limitImageSize(bitmap, maxSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
    return { uri: await writeCacheFile(blob, `image.${format}`), width, height };
  }

  return {
    async convertImage(uri, outputs) {
      const bitmap = await createImageBitmap(disk.readBlob(uri));
      try {
        return await Promise.all(outputs.map((output) => saveResizedImage(bitmap, output)));
      } finally {
        bitmap.close();
      }
    },
  };
}
