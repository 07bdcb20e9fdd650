import { nanoid } from '@reduxjs/toolkit';

import { createApiError } from '../../api/client';
import { encodeImage, renderPageImage } from '../../rendering';
import { runWithDisposal } from '../../rendering/skiaObjects';
import { throwIfCancelled } from '../../utils/errors';
import { yieldToEventLoop } from '../../utils/scheduling';
import { MEGABYTE } from '../bytes';
import { writeLambook } from '../lambook/writeLambook';
import { IMAGE_EXTENSIONS } from '../pageImages';
import { createPageAnnotations, listRevealedWords } from './annotations';
import { createEditablePage } from './editablePage';
import { createFlattenedPage } from './flattenedPage';
import { inspectLayers } from './layerVisibility';

const MAX_UPLOAD_BYTES = 200 * MEGABYTE;

/** Holds the package's files, and rejects as soon as they are too large to upload. */
function createPackageFiles(fileSystem, createUri) {
  const urisByPath = new Map();
  let imageByteCount = 0;

  /** Disposes `image`. */
  async function storeImage(image, format) {
    const size = { width: image.width(), height: image.height() };
    const bytes = runWithDisposal((track) => encodeImage(track(image), { format }));
    imageByteCount += bytes.length;
    if (imageByteCount > MAX_UPLOAD_BYTES) throw createApiError('upload_too_large');
    const fileName = `${urisByPath.size}.${IMAGE_EXTENSIONS[format]}`;
    const uri = await createUri(fileName);
    await fileSystem.writeFile(uri, bytes);
    urisByPath.set(`assets/${fileName}`, uri);
    return { path: `assets/${fileName}`, uri, ...size };
  }

  return { storeImage, getAssetUri: (path) => urisByPath.get(path) };
}

/** Resolves to the `path` and `uri` of the page's JPEG, its `inspectedLayers`, and any `editablePage`. */
async function renderSharedPage(page, context) {
  const { resources, pageIds, includesLayers, storeImage, signal } = context;
  const { project } = resources;
  const pageIndex = pageIds.indexOf(page.id);
  const options = { width: project.width, isExport: true, pageIndex, signal };
  const pageImage = await renderPageImage(page, resources, options);
  const inspectedLayers = await inspectLayers(page, pageImage, resources);
  const { path, uri } = await storeImage(pageImage, 'jpeg');
  const editablePage = includesLayers ? await createEditablePage(page, context) : null;
  return { page, path, uri, inspectedLayers, editablePage };
}

/** Only the creator knows whether a note that repeats a covered word is a quiz answer or a leak. */
async function annotatePages(renderedPages, { resources, pageIds }, confirmRevealedWords) {
  const revealedWords = renderedPages.flatMap(({ inspectedLayers }, pageIndex) =>
    listRevealedWords(inspectedLayers).map((word) => ({ word, pageIndex })),
  );
  const includesRevealedWords =
    revealedWords.length > 0 && (await confirmRevealedWords?.(revealedWords));
  return renderedPages.map(({ inspectedLayers }) =>
    createPageAnnotations(inspectedLayers, resources, { pageIds, includesRevealedWords }),
  );
}

/** The project's id and the dates of its editing are not on its pages, so they are replaced. */
function anonymizeProject(project, includesLayers) {
  const now = new Date().toISOString();
  // A flattened page already shows its number.
  const showPageNumbers = includesLayers && project.showPageNumbers;
  return { ...project, id: nanoid(), createdAt: now, updatedAt: now, showPageNumbers };
}

/**
 * Writes everything that a share uploads. Nothing else of a project leaves the phone.
 *
 * @param {{ resources: object, pageIds: string[], readPage: Function }} source
 * @param {object} options `createUri(fileName)`, `includesLayers`, `signal` and `onProgress`.
 * @param {(words: { word: string, pageIndex: number }[]) => Promise<boolean>} [options.confirmRevealedWords]
 *   Resolves to whether links and notes that repeat covered words are shared. By default they are not.
 * @returns {Promise<{ bookUri, pageUris, annotationsUri, byteCount }>}
 */
export async function writeSharePackage(fileSystem, source, options) {
  const { resources, pageIds, readPage } = source;
  const { createUri, includesLayers = false, signal, onProgress } = options;
  const { storeImage, getAssetUri } = createPackageFiles(fileSystem, createUri);
  const context = { resources, pageIds, includesLayers, storeImage, signal };

  const renderedPages = [];
  for (const [index, pageId] of pageIds.entries()) {
    onProgress?.(index / pageIds.length, `Preparing page ${index + 1} of ${pageIds.length}`);
    await yieldToEventLoop();
    throwIfCancelled(signal);
    renderedPages.push(await renderSharedPage(await readPage(pageId), context));
  }
  const pageAnnotations = await annotatePages(renderedPages, source, options.confirmRevealedWords);

  const bookUri = await createUri('book.lambook');
  const project = anonymizeProject(resources.project, includesLayers);
  const pages = renderedPages.map(
    ({ page, path, editablePage }, index) =>
      editablePage ??
      createFlattenedPage(page, { path, annotations: pageAnnotations[index], project, pageIds }),
  );
  await writeLambook(fileSystem, bookUri, { project, pages, getAssetUri }, { signal });

  const annotationsUri = await createUri('annotations.json');
  await fileSystem.writeFile(annotationsUri, JSON.stringify({ pages: pageAnnotations }));

  const pageUris = renderedPages.map(({ uri }) => uri);
  let byteCount = 0;
  for (const uri of [bookUri, annotationsUri, ...pageUris]) {
    byteCount += await fileSystem.getFileSize(uri);
  }
  if (byteCount > MAX_UPLOAD_BYTES) throw createApiError('upload_too_large');
  return { bookUri, pageUris, annotationsUri, byteCount };
}
