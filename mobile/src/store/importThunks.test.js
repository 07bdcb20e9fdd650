import {
  createBookFiles,
  createFileLayer,
  createFilePhoto,
  createZip,
  exportBytes,
  importBytes,
  listAppFiles,
  readFixtureBook,
  readStoredBook,
  writeExternalFile,
} from '../../test/support/lambook';
import { createPhotoBytes, readPixels } from '../../test/support/rendering';
import { createTestApp } from '../../test/support/testApp';
import { CancellationError } from '../utils/errors';
import { importProject } from './importThunks';
import { selectProjectSummaries } from './librarySlice';

const createFileText = (text, fields) => createFileLayer('text', { text }, { id: text, ...fields });

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function importBook(jsonFields, otherFiles) {
  const bytes = await createZip({ ...createBookFiles(jsonFields), ...otherFiles });
  return readStoredBook(app, (await importBytes(app, bytes)).id);
}

test('a photo without the optional sizes renders at its pixel size', async () => {
  const { project } = await importBook({ layers: [{ ...createFilePhoto(), x: 100, y: 100 }] });

  const pixels = readPixels(await exportBytes(app, project.id, { format: 'png' }));

  expect(pixels.findColor('#FF0000')).toMatchObject({ left: 60, right: 140, top: 70, bottom: 130 });
});

test('the derived box follows the crop and the quarter turn', async () => {
  const props = { crop: { x: 0, y: 0, w: 0.5, h: 1 }, rotation90: 1 };

  const { pages } = await importBook({ layers: [createFilePhoto('assets/photo.png', props)] });

  expect(pages[0].layers[0].props).toMatchObject({
    sourceWidth: 80,
    sourceHeight: 60,
    w: 60,
    h: 40,
  });
});

test('a photo over 4000 px is scaled down and keeps its size on the page', async () => {
  const photoBytes = createPhotoBytes({ width: 5000, height: 50 });

  const { pages } = await importBook({}, { 'assets/photo.png': photoBytes });

  expect(pages[0].layers[0].props).toMatchObject({ sourceWidth: 4000, w: 5000 });
});

test('pages are sorted by index', async () => {
  const filePages = [7, 0, 3].map((index) => ({
    id: `page-${index}`,
    index,
    layers: [createFileText(`${index}`)],
  }));

  const { pages } = await importBook({ pages: filePages });

  expect(pages.map((page) => page.layers[0].props.text)).toEqual(['0', '3', '7']);
});

test('layers are sorted by z and renumbered from 0', async () => {
  const layers = [createFileText('top', { z: 9 }), createFileText('bottom', { z: 4 })];

  const { pages } = await importBook({ layers });

  expect(pages[0].layers).toMatchObject([
    { z: 0, props: { text: 'bottom' } },
    { z: 1, props: { text: 'top' } },
  ]);
});

test('two imports of one file share no id', async () => {
  const books = [await importBook(), await importBook()];

  const ids = books.flatMap(({ project, pages }) => [
    project.id,
    pages[0].id,
    pages[0].layers[0].id,
  ]);

  expect(new Set(ids).size).toBe(6);
});

test('a link to a page that the file lacks is dropped', async () => {
  const layers = [createFileText('Next', { link: { type: 'page', pageId: 'absent' } })];

  const { pages } = await importBook({ layers });

  expect(pages[0].layers[0].link).toBeNull();
});

test("a collage's photo keeps its index after the id of a deleted layer", async () => {
  const layer = createFilePhoto();
  const collage = { layerIds: ['deleted', layer.id], layoutIndex: 0, gap: 0, cornerRadius: 0 };

  const { pages } = await importBook({
    pages: [{ id: 'cover', index: 0, collage, layers: [layer] }],
  });

  expect(pages[0].collage.layerIds[1]).toBe(pages[0].layers[0].id);
});

test("the file's share status is ignored", async () => {
  const files = createBookFiles({ project: { share: { status: 'shared' } } });

  const summary = await importBytes(app, await createZip(files));

  expect(summary.share).toBeNull();
});

test.each([
  'content://com.android.providers.downloads.documents/document/42',
  'file:///downloads/Mon%20%C3%A9t%C3%A9.lambook',
  'file:///downloads/BOOK.LAMBOOK',
  'file:///downloads/book.lambook.zip',
])('%s is imported, and no temporary file remains', async (uri) => {
  const summary = await importBytes(app, await createZip(createBookFiles()), { uri });

  expect(summary.title).toBe('Summer');
  expect(listAppFiles(app).filter((fileUri) => fileUri.includes('/temporary/'))).toEqual([]);
});

test('a file that cannot be read gets its own message', async () => {
  await expect(app.store.dispatch(importProject('content://mail/expired'))).rejects.toMatchObject({
    title: 'This file couldn’t be opened',
  });
});

test('cancelling from a timer stops the import and leaves nothing', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0 && setTimeout(() => controller.abort(), 0);

  const importing = importBytes(app, readFixtureBook(), { signal: controller.signal, onProgress });

  await expect(importing).rejects.toThrow(CancellationError);
  expect(listAppFiles(app)).toEqual([]);
});

test('a full disk gives "Not enough space" and leaves nothing', async () => {
  const uri = await writeExternalFile(app, readFixtureBook());
  app.device.disk.capacityBytes = app.device.disk.getUsedBytes() + 8000;

  await expect(app.store.dispatch(importProject(uri))).rejects.toMatchObject({
    title: 'Not enough space',
  });

  expect(listAppFiles(app)).toEqual([]);
  expect(selectProjectSummaries(app.store.getState())).toEqual([]);
});
