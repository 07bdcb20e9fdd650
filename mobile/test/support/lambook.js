import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { listAssetPaths, rewriteAssetPaths } from '../../src/document/assetPaths';
import { getParentUri } from '../../src/storage/uris';
import { exportFile } from '../../src/store/exportThunks';
import { importProject } from '../../src/store/importThunks';
import { buildProject, readProject } from '../../src/store/projectThunks';
import { createTestProject } from './builders';
import { createPhotoBytes } from './rendering';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');

export function listFixtureNames(pattern) {
  return fs.readdirSync(FIXTURES_DIRECTORY).filter((fileName) => pattern.test(fileName));
}

export function readFixtureBook(fileName = 'version-1.lambook') {
  return new Uint8Array(fs.readFileSync(path.join(FIXTURES_DIRECTORY, fileName)));
}

export const createFileLayer = (kind, props, fields) => ({
  id: `${kind}-layer`,
  kind,
  props,
  ...fields,
});

export const createFilePhoto = (assetPath = 'assets/photo.png', props = {}) =>
  createFileLayer('image', { originalPath: assetPath, currentPath: assetPath, ...props });

/** Returns the value of a project.json. By default the book has one page with one photo. */
export function createProjectJson({ project, layers = [createFilePhoto()], ...fields } = {}) {
  return {
    formatVersion: 1,
    project: {
      id: 'project',
      type: 'book',
      title: 'Summer',
      width: 200,
      height: 200,
      createdAt: '2027-01-08T10:00:00Z',
      updatedAt: '2027-01-08T10:00:00Z',
      ...project,
    },
    pages: [{ id: 'cover', index: 0, layers }],
    ...fields,
  };
}

/** Returns a book's files by name. The photo is 80×60. */
export function createBookFiles(jsonFields) {
  return {
    'project.json': JSON.stringify(createProjectJson(jsonFields), null, 2),
    'assets/photo.png': createPhotoBytes({ width: 80, height: 60 }),
  };
}

export function createZip(files, options) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', ...options });
}

/** Stores a file outside the app's directories, and resolves to its URI. */
export async function writeExternalFile({ device }, bytes, uri = 'file:///downloads/book.lambook') {
  await device.disk.createDirectory(getParentUri(uri));
  await device.disk.writeBlob(uri, new Blob([bytes]));
  return uri;
}

export async function importBytes(app, bytes, { uri, ...taskOptions } = {}) {
  return app.store.dispatch(importProject(await writeExternalFile(app, bytes, uri), taskOptions));
}

export async function exportBytes({ store, device }, projectId, settings, taskOptions) {
  const { uri } = await store.dispatch(exportFile(projectId, settings, taskOptions));
  return device.fileSystem.readBytes(uri);
}

export function listAppFiles({ device }) {
  return device.disk.listFiles().filter((uri) => uri.startsWith('file:///app/'));
}

/** Stores a book, and resolves to its summary. `photos` holds the bytes for each asset path. */
export function addTestBook({ store, services }, { project, pages, photos = {} }) {
  async function buildContent(projectId) {
    const storedPaths = {};
    for (const [assetPath, bytes] of Object.entries(photos)) {
      const extension = path.extname(assetPath).slice(1);
      storedPaths[assetPath] = await services.assets.addBytes(projectId, bytes, extension);
    }
    return {
      project: createTestProject({ type: 'book', ...project }),
      pages: pages.map((page) => rewriteAssetPaths(page, (assetPath) => storedPaths[assetPath])),
    };
  }
  return store.dispatch(buildProject(buildContent));
}

export async function readStoredBook({ store }, projectId) {
  const { project, pageIds, readPage } = await store.dispatch(readProject(projectId));
  return { project, pages: await Promise.all(pageIds.map(readPage)) };
}

/** Replaces what import reassigns: ids become indexes, and asset paths become content hashes. */
export async function normalizeBook({ project, pages }, readAsset) {
  const hashes = {};
  for (const assetPath of pages.flatMap(listAssetPaths)) {
    const bytes = await readAsset(assetPath);
    hashes[assetPath] = createHash('sha256').update(bytes).digest('hex');
  }
  const findIndex = (items, id) => items.findIndex((item) => item.id === id);
  const normalizeLayer = ({ id, pageId, link = null, ...layer }) => ({
    ...layer,
    pageId: findIndex(pages, pageId),
    link: link?.type === 'page' ? findIndex(pages, link.pageId) : link,
  });
  const normalizePage = ({ id, projectId, index, isCover, collage = null, layers, ...page }) => ({
    ...page,
    background: page.background ?? null,
    collage: collage && {
      ...collage,
      layerIds: collage.layerIds.map((layerId) => findIndex(layers, layerId)),
    },
    layers: layers.map(normalizeLayer),
  });
  return {
    project: { ...project, id: null, updatedAt: null },
    pages: pages.map((page) => normalizePage(rewriteAssetPaths(page, (key) => hashes[key]))),
  };
}

export async function readNormalizedBook(app, projectId) {
  return normalizeBook(await readStoredBook(app, projectId), (assetPath) =>
    app.services.assets.readOriginal(projectId, assetPath),
  );
}
