// Export settings are `{ format, pageIndex?, scale?, quality?, isTransparent?, resamplesPhotos? }`.
// `format` is `png`, `jpeg`, `pdf` or `lambook`. Without `pageIndex`, all pages are exported.
import { isEmptyFrame } from '../document/photoFrames';
import { createFileName } from '../formats/fileNames';
import { resamplePhotos } from '../formats/lambook/resamplePhotos';
import { writeLambook } from '../formats/lambook/writeLambook';
import { listPageImages } from '../formats/pageImages';
import { runWithTemporaryFiles } from '../formats/temporaryScope';
import { writeZip } from '../formats/zip/writeZip';
import { listMissingFonts, loadFonts } from '../rendering';
import { runStorageWrite } from '../storage/errors';
import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { readProject } from './projectThunks';

const readExportSource =
  (projectId, { pageIndex }) =>
  async (dispatch, getState, { renderer }) => {
    const { project, pageIds, readPage } = await dispatch(readProject(projectId));
    const pages = pageIds.map((id, index) => ({ id, index, read: () => readPage(id) }));
    return {
      resources: renderer.getResources(project),
      pages: pageIndex === undefined ? pages : [pages[pageIndex]],
    };
  };

// An output is `{ name, mimeType, write(uri) }`.

function createImageOutput({ device }, image, format) {
  return {
    name: image.name,
    mimeType: `image/${format}`,
    write: async (uri) => device.fileSystem.writeFile(uri, await image.read()),
  };
}

function createPageImagesOutput(services, source, settings, taskOptions) {
  const images = listPageImages(source, settings, taskOptions);
  if (images.length === 1) return createImageOutput(services, images[0], settings.format);
  const { signal } = taskOptions;
  return {
    name: createFileName(source.resources.project.title, 'zip'),
    mimeType: 'application/zip',
    write: (uri) => writeZip(services.device.fileSystem, uri, images, { signal }),
  };
}

function createPdfOutput({ device }, source, settings, taskOptions) {
  // Required on first use, because evaluating pdf-lib would slow the app's start.
  const { writePdf } = require('../formats/pdf/writePdf');
  return {
    name: createFileName(source.resources.project.title, 'pdf'),
    mimeType: 'application/pdf',
    write: (uri) => writePdf(device.fileSystem, uri, source, taskOptions),
  };
}

function createLambookOutput({ assets, device, temporaryFiles }, source, settings, taskOptions) {
  const { project } = source.resources;

  async function readContent(createUri) {
    const pages = [];
    for (const page of source.pages) {
      throwIfCancelled(taskOptions.signal);
      pages.push(await page.read());
    }
    const content = { project, pages, getAssetUri: (path) => assets.getUri(project.id, path) };
    if (!settings.resamplesPhotos) return content;
    return resamplePhotos(device, content, createUri, taskOptions);
  }

  return {
    name: createFileName(project.title, 'lambook'),
    // With a zip's type, Android apps append `.zip` to the name.
    mimeType: 'application/octet-stream',
    write: (uri) =>
      runWithTemporaryFiles(temporaryFiles, async (createUri) =>
        writeLambook(device.fileSystem, uri, await readContent(createUri), taskOptions),
      ),
  };
}

const OUTPUT_FACTORIES = {
  png: createPageImagesOutput,
  jpeg: createPageImagesOutput,
  pdf: createPdfOutput,
  lambook: createLambookOutput,
};

/** Resolves to the URI of a temporary file. A failure or a cancellation leaves no file. */
async function writeOutput({ device, temporaryFiles }, output, signal) {
  const uri = await temporaryFiles.createUri(output.name);
  try {
    await runStorageWrite(device.fileSystem, () => output.write(uri));
    // A tap on Cancel during the last encode is still waiting in the event queue.
    await yieldToEventLoop();
    throwIfCancelled(signal);
    return uri;
  } catch (error) {
    await temporaryFiles.deleteUri(uri);
    throw error;
  }
}

/** Resolves to one temporary file, `{ uri, mimeType }`. Several page images make a zip. */
export const exportFile =
  (projectId, settings, taskOptions = {}) =>
  async (dispatch, getState, services) => {
    const source = await dispatch(readExportSource(projectId, settings));
    const output = OUTPUT_FACTORIES[settings.format](services, source, settings, taskOptions);
    await services.temporaryFiles.deleteExportedFiles();
    const uri = await writeOutput(services, output, taskOptions.signal);
    services.temporaryFiles.markExported(uri);
    return { uri, mimeType: output.mimeType };
  };

/** Adds one image per page, and calls `taskOptions.onImageSaved` for each. The permission must be granted. */
export const saveToPhotoLibrary =
  (projectId, settings, taskOptions = {}) =>
  async (dispatch, getState, services) => {
    const source = await dispatch(readExportSource(projectId, settings));
    for (const image of listPageImages(source, settings, taskOptions)) {
      const output = createImageOutput(services, image, settings.format);
      const uri = await writeOutput(services, output, taskOptions.signal);
      try {
        const { fileSystem, photoLibrary } = services.device;
        await runStorageWrite(fileSystem, () => photoLibrary.saveImage(uri));
        taskOptions.onImageSaved?.();
      } finally {
        await services.temporaryFiles.deleteUri(uri);
      }
    }
  };

/** Resolves to the families that an export would draw in the default font. */
export const findUnavailableFonts =
  (projectId, settings, { signal } = {}) =>
  async (dispatch) => {
    const { resources, pages } = await dispatch(readExportSource(projectId, settings));
    const families = new Set();
    for (const page of pages) {
      const layers = (await page.read()).layers.filter((layer) => layer.visible);
      await loadFonts(layers, resources);
      throwIfCancelled(signal);
      for (const family of listMissingFonts(layers, resources)) families.add(family);
    }
    return [...families];
  };

/** Resolves to the number of empty photo frames, which an export leaves out. */
export const countEmptyFrames = (projectId, settings) => async (dispatch) => {
  const { pages } = await dispatch(readExportSource(projectId, settings));
  let frameCount = 0;
  for (const page of pages) {
    const { layers } = await page.read();
    frameCount += layers.filter((layer) => layer.visible && isEmptyFrame(layer)).length;
  }
  return frameCount;
};
