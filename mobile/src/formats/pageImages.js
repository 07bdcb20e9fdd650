// An export's source is `{ resources, pages: [{ id, index, read() }] }`: the project's render
// resources and the pages to export, which are read one at a time.
import { encodePage } from '../rendering';
import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { createFileName } from './fileNames';

export const IMAGE_EXTENSIONS = { png: 'png', jpeg: 'jpg' };

const PAGE_NUMBER_DIGITS = 3;

/**
 * Resolves to the page as an image of exactly `scale` times the project's size.
 *
 * @param {object} options
 * @param {'png' | 'jpeg'} options.format
 * @param {number} [options.quality] For JPEG, from 1 to 100.
 * @param {boolean} [options.isTransparent] For PNG, leaves the background out.
 * @param {number} [options.pageIndex] For the page number.
 */
export async function encodeExportPage(page, resources, options) {
  const { format, quality, scale = 1, isTransparent, pageIndex, signal } = options;
  await yieldToEventLoop();
  throwIfCancelled(signal);
  return encodePage(page, resources, {
    width: resources.project.width * scale,
    height: resources.project.height * scale,
    isExport: true,
    isTransparent: isTransparent && format === 'png',
    format,
    quality,
    pageIndex,
    signal,
  });
}

export function reportPageProgress(onProgress, completedCount, pageCount) {
  if (pageCount === 1) return;
  onProgress?.(completedCount / pageCount, `Page ${completedCount + 1} of ${pageCount}`);
}

/** Returns `{ name, read() }` for each page of `source`. A page is rendered when it is read. */
export function listPageImages({ resources, pages }, settings, { signal, onProgress } = {}) {
  const { type, title } = resources.project;
  const getStem = (index) =>
    type === 'book' ? `${title} ${String(index).padStart(PAGE_NUMBER_DIGITS, '0')}` : title;

  return pages.map((page, completedCount) => ({
    name: createFileName(getStem(page.index), IMAGE_EXTENSIONS[settings.format]),
    async read() {
      reportPageProgress(onProgress, completedCount, pages.length);
      const options = { ...settings, pageIndex: page.index, signal };
      return encodeExportPage(await page.read(), resources, options);
    },
  }));
}
