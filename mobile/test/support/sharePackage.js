import JSZip from 'jszip';

import { createPage } from '../../src/document/factories';
import { parseProjectJson } from '../../src/formats/lambook/projectJson';
import { writeSharePackage } from '../../src/formats/share/writeSharePackage';
import { renderPageImage } from '../../src/rendering';
import { createTemporaryFiles } from '../../src/storage/temporaryFiles';
import { createTestProject } from './builders';
import { createMemoryDevice } from './memoryDevice';
import { createTestRenderer, readPixels } from './rendering';

async function readArchive(bytes) {
  const archive = await JSZip.loadAsync(bytes);
  const json = await archive.file('project.json').async('string');
  const photos = {};
  for (const entry of archive.file(/^assets\//)) {
    photos[entry.name] = await entry.async('uint8array');
  }
  return { json, photos, ...parseProjectJson(json) };
}

/**
 * Packages a 400×400 book, and resolves to its `original` and `shared` content, as
 * `{ project, pages, photos }`, with the uploaded `annotations`, `pageImages` and `bookBytes`.
 *
 * @param {object} content `layers` and `background` of one page, or `pages`; `photos` by path.
 */
export async function packageBook({ layers, background, photos, includesLayers, ...content }) {
  const { pages = [createPage({ layers, background })], confirmRevealedWords } = content;
  const project = createTestProject({ type: 'book', ...content.project });
  const { fileSystem } = createMemoryDevice();
  const source = {
    resources: createTestRenderer({ photos }).getResources(project),
    pageIds: pages.map(({ id }) => id),
    readPage: async (pageId) => pages.find(({ id }) => id === pageId),
  };
  const { createUri } = createTemporaryFiles(fileSystem);
  const files = await writeSharePackage(fileSystem, source, {
    createUri,
    includesLayers,
    confirmRevealedWords,
  });
  const bookBytes = await fileSystem.readBytes(files.bookUri);
  return {
    original: { project, pages, photos },
    shared: await readArchive(bookBytes),
    annotations: JSON.parse(await fileSystem.readText(files.annotationsUri)).pages,
    pageImages: await Promise.all(files.pageUris.map((uri) => fileSystem.readBytes(uri))),
    bookBytes: Buffer.from(bookBytes),
  };
}

async function renderBookPage({ project, pages, photos }, pageIndex) {
  const resources = createTestRenderer({ photos }).getResources(project);
  const options = { width: project.width, isExport: true, pageIndex };
  return readPixels(await renderPageImage(pages[pageIndex], resources, options)).data;
}

/** Resolves to the mean difference per color channel (0–255) between a page and its shared copy. */
export async function measureRenderDifference({ original, shared }, pageIndex = 0) {
  const expected = await renderBookPage(original, pageIndex);
  const actual = await renderBookPage(shared, pageIndex);
  const { abs } = Math;
  const sum = expected.reduce((total, value, index) => total + abs(value - actual[index]), 0);
  return sum / (0.75 * expected.length);
}
