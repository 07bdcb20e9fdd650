import {
  createDrawingLayer,
  createShapeLayer,
  createTestProject,
  createTextLayer,
} from '../../test/support/builders';
import { createMemoryDevice } from '../../test/support/memoryDevice';
import { createPage } from '../document/factories';
import { addLayers } from '../document/layerOperations';
import { createProjectRepository } from './projectRepository';

const addShape = (page) => addLayers(page, [createShapeLayer()]);

/** Creates a book that has a current and a previous revision. */
async function createSavedBook({ pageCount = 2 } = {}) {
  const { disk, fileSystem } = createMemoryDevice();
  const repository = createProjectRepository(fileSystem);
  const blankPages = Array.from({ length: pageCount }, () => createPage());
  const { project } = await repository.buildProject(async () => ({
    project: createTestProject({ type: 'book' }),
    pages: blankPages,
  }));

  const savePages = (pages, targetRepository = repository) =>
    targetRepository.saveProject({
      project,
      pageIds: pages.map((page) => page.id),
      pagesById: Object.fromEntries(pages.map((page) => [page.id, page])),
    });

  async function readPagesAfterRestart() {
    disk.beforeOperation = () => {};
    const newRepository = createProjectRepository(fileSystem);
    const manifest = await newRepository.readManifest(project.id);
    return Promise.all(manifest.pages.map(({ id }) => newRepository.readPage(project.id, id)));
  }

  const pages = blankPages.map(addShape);
  await savePages(pages);
  return { disk, fileSystem, pages, project, readPagesAfterRestart, repository, savePages };
}

async function recordOperations(disk, task) {
  const operations = [];
  disk.beforeOperation = (name, uri) => operations.push({ name, uri });
  await task();
  disk.beforeOperation = () => {};
  return operations;
}

const listUris = (operations, operationName) =>
  operations.filter(({ name }) => name === operationName).map(({ uri }) => uri);

/** Fails the operations whose index satisfies `shouldFail`. The first one leaves a partial file. */
function injectFailures(disk, shouldFail) {
  let operationCount = 0;
  disk.beforeOperation = async (name, uri) => {
    const index = operationCount++;
    if (!shouldFail(index)) return;
    if (name === 'writeFile' && !shouldFail(index - 1)) await disk.writeBlob(uri, new Blob(['{"']));
    throw new Error(`Injected failure of ${name}`);
  };
}

const truncateFile = (disk, uri) => disk.writeBlob(uri, disk.readBlob(uri).slice(0, 40));

const SAVE_OPERATIONS = [
  'createDirectory',
  'writeFile',
  'writeFile',
  'writeFile',
  'deleteFile',
  'deleteFile',
  'deleteFile',
];
const MANIFEST_WRITE_INDEX = SAVE_OPERATIONS.lastIndexOf('writeFile');

test('a save of two pages runs exactly the operations that the failure tests cover', async () => {
  const { disk, pages, savePages } = await createSavedBook();

  const operations = await recordOperations(disk, () => savePages(pages.map(addShape)));

  expect(operations.map(({ name }) => name)).toEqual(SAVE_OPERATIONS);
});

describe.each([...SAVE_OPERATIONS.entries()])('when operation %i (%s) fails', (failureIndex) => {
  const isCommitted = failureIndex > MANIFEST_WRITE_INDEX;

  test.each([
    ['alone', (index) => index === failureIndex],
    ['with all later ones, as in a crash', (index) => index >= failureIndex],
  ])('%s, the last completed save opens whole', async (description, shouldFail) => {
    const { disk, pages, readPagesAfterRestart, savePages } = await createSavedBook();
    const editedPages = pages.map(addShape);
    injectFailures(disk, shouldFail);

    const [{ status }] = await Promise.allSettled([savePages(editedPages)]);

    expect(status).toBe(isCommitted ? 'fulfilled' : 'rejected');
    expect(await readPagesAfterRestart()).toEqual(isCommitted ? editedPages : pages);
  });

  test('the next save stores the edits', async () => {
    const { disk, pages, readPagesAfterRestart, savePages } = await createSavedBook();
    const editedPages = pages.map(addShape);
    injectFailures(disk, (index) => index === failureIndex);
    await Promise.allSettled([savePages(editedPages)]);

    await savePages(editedPages);

    expect(await readPagesAfterRestart()).toEqual(editedPages);
  });
});

test.each([0, 300, 1000, 1800])(
  'a save with %i bytes available reports "Not enough space" and keeps the last save',
  async (availableBytes) => {
    const { disk, pages, readPagesAfterRestart, savePages } = await createSavedBook();
    const filesBefore = disk.listFiles();
    disk.capacityBytes = disk.getUsedBytes() + availableBytes;

    const save = savePages(pages.map(addShape));

    await expect(save).rejects.toMatchObject({ title: 'Not enough space' });
    expect(disk.listFiles()).toEqual(filesBefore);
    expect(await readPagesAfterRestart()).toEqual(pages);
  },
);

describe.each([
  ['first page', 0],
  ['second page', 1],
  ['manifest', 2],
])('when a power loss truncates the newest %s', (description, fileIndex) => {
  async function createTruncatedBook() {
    const book = await createSavedBook();
    const operations = await recordOperations(book.disk, () =>
      book.savePages(book.pages.map(addShape)),
    );
    await truncateFile(book.disk, listUris(operations, 'writeFile')[fileIndex]);
    return book;
  }

  test('the previous revision opens', async () => {
    const { pages, readPagesAfterRestart } = await createTruncatedBook();

    expect(await readPagesAfterRestart()).toEqual(pages);
  });

  test('a later save supersedes it', async () => {
    const { fileSystem, pages, readPagesAfterRestart, savePages } = await createTruncatedBook();
    const editedPages = pages.map(addShape);

    await savePages(editedPages, createProjectRepository(fileSystem));

    expect(await readPagesAfterRestart()).toEqual(editedPages);
  });
});

test('a failed read rejects instead of opening an older revision', async () => {
  const { disk, fileSystem, project } = await createSavedBook();
  disk.beforeOperation = (name, uri) => {
    if (name === 'readText' && uri.endsWith('manifest-2.json')) throw new Error('I/O error');
  };

  const read = createProjectRepository(fileSystem).readManifest(project.id);

  await expect(read).rejects.toThrow('I/O error');
});

test('a page that fails validation does not replace the saved one', async () => {
  const { pages, readPagesAfterRestart, savePages } = await createSavedBook({ pageCount: 1 });
  const invalidPage = addLayers(pages[0], [{ ...createShapeLayer(), x: NaN }]);

  await expect(savePages([invalidPage])).rejects.toThrow();

  expect(await readPagesAfterRestart()).toEqual(pages);
});

test('editing one of 200 pages writes that page and the manifest', async () => {
  const { disk, pages, savePages } = await createSavedBook({ pageCount: 200 });

  const operations = await recordOperations(disk, () =>
    savePages(pages.with(7, addShape(pages[7]))),
  );

  expect(listUris(operations, 'writeFile')).toHaveLength(2);
});

test('opening a 200-page book reads two manifests and the page of the last save', async () => {
  const { disk, fileSystem, pages, project, savePages } = await createSavedBook({ pageCount: 200 });
  await savePages(pages.with(7, addShape(pages[7])));

  const operations = await recordOperations(disk, () =>
    createProjectRepository(fileSystem).readManifest(project.id),
  );

  expect(listUris(operations, 'readText')).toHaveLength(3);
});

test('reordering pages writes only the manifest', async () => {
  const { disk, pages, savePages } = await createSavedBook();

  const operations = await recordOperations(disk, () => savePages(pages.toReversed()));

  expect(listUris(operations, 'writeFile')).toEqual([expect.stringContaining('manifest-3.json')]);
});

test('a save without changes touches no file', async () => {
  const { disk, pages, savePages } = await createSavedBook();

  expect(await recordOperations(disk, () => savePages(pages))).toEqual([]);
});

test('text in any script survives a restart', async () => {
  const { pages, readPagesAfterRestart, savePages } = await createSavedBook({ pageCount: 1 });
  const page = addLayers(pages[0], [createTextLayer({ text: 'Hi 👩‍👩‍👧 ₪\n日本語 "\\u00e9"' })]);

  await savePages([page]);

  expect(await readPagesAfterRestart()).toEqual([page]);
});

test('300,000 stroke points survive a restart', async () => {
  const { readPagesAfterRestart, savePages } = await createSavedBook({ pageCount: 1 });
  const points = Array.from({ length: 600_000 }, (value, index) => (index % 4000) / 4);
  const layer = createDrawingLayer({ strokes: [{ tool: 'brush', size: 4, points }] });

  await savePages([createPage({ layers: [layer] })]);

  const [page] = await readPagesAfterRestart();
  expect(page.layers[0].props.strokes[0].points.join()).toBe(points.join());
});
