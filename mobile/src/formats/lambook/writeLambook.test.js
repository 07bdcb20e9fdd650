import {
  createDrawingLayer,
  createImageLayer,
  createTestProject,
} from '../../../test/support/builders';
import {
  addTestBook,
  exportBytes,
  importBytes,
  listAppFiles,
  readStoredBook,
  writeExternalFile,
} from '../../../test/support/lambook';
import { createPhotoBytes } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';
import { listAssetPaths } from '../../document/assetPaths';
import { createPage } from '../../document/factories';
import { MEGABYTE } from '../bytes';
import { readImageSize } from '../imageHeader';
import { measureLambook, writeLambook } from './writeLambook';

let app;
let fileSystem;
beforeEach(async () => {
  app = await createTestApp();
  ({ fileSystem } = app.device);
});

async function createContent(pages) {
  const photoUri = await writeExternalFile(app, createPhotoBytes());
  return { project: createTestProject({ title: 'Été' }), pages, getAssetUri: () => photoUri };
}

async function expectNoWrite(content, expectedError) {
  const uri = await app.services.temporaryFiles.createUri('book.lambook');
  await expect(writeLambook(fileSystem, uri, content)).rejects.toMatchObject(expectedError);
  expect(listAppFiles(app)).toEqual([]);
}

test('measureLambook gives the exact size of the file', async () => {
  const content = await createContent([createPage({ layers: [createImageLayer()] })]);
  const uri = await app.services.temporaryFiles.createUri('book.lambook');

  await writeLambook(fileSystem, uri, content);

  expect(await measureLambook(fileSystem, content)).toBe(await fileSystem.getFileSize(uri));
});

test('a book over 512 MB is refused before writing', async () => {
  const content = await createContent([createPage({ layers: [createImageLayer()] })]);
  fileSystem.getFileSize = async () => 600 * MEGABYTE;

  await expectNoWrite(content, {
    code: 'book_too_large',
    description: 'This project would take 600 MB, and the limit is 512 MB.',
  });
});

test('a project.json over 64 MB is refused before writing', async () => {
  const stroke = { tool: 'brush', size: 1, points: Array(20_000).fill(Math.PI) };
  const page = createPage({ layers: [createDrawingLayer({ strokes: [stroke] })] });

  await expectNoWrite(await createContent(Array(200).fill(page)), {
    description: expect.stringContaining('64 MB'),
  });
});

test('more than 25,000 entries are refused before writing', async () => {
  const createCutout = (name) =>
    createImageLayer({ originalPath: `assets/${name}.jpg`, currentPath: `assets/${name}.png` });
  const pages = Array.from({ length: 125 }, (_, pageIndex) =>
    createPage({
      layers: Array.from({ length: 100 }, (_, z) => createCutout(`${pageIndex}-${z}`)),
    }),
  );

  await expectNoWrite(await createContent(pages), {
    description: expect.stringContaining('25,000'),
  });
});

test('a missing asset is refused before writing', async () => {
  const content = await createContent([createPage({ layers: [createImageLayer()] })]);
  await fileSystem.deleteFile(content.getAssetUri());

  await expectNoWrite(content, { code: 'unreadable_photo' });
});

describe('with resamplesPhotos, an 800×600 photo on a 400×400 page', () => {
  const path = 'assets/photo.jpg';
  const createPhotoLayer = (props, fields) =>
    createImageLayer({ sourceWidth: 800, sourceHeight: 600, w: 200, h: 150, ...props }, fields);

  test.each([
    ['in a 200 px box', 200, { layers: [createPhotoLayer()] }],
    ['used twice', 400, { layers: [createPhotoLayer({}, { scale: 2 }), createPhotoLayer()] }],
    [
      'cropped to half',
      400,
      { layers: [createPhotoLayer({ crop: { x: 0, y: 0, w: 0.5, h: 0.5 } })] },
    ],
    ['as the background', 534, { background: { type: 'photo', color: '#FFFFFF', path } }],
    ['enlarged', 800, { layers: [createPhotoLayer({}, { scale: 10 })] }],
  ])('%s is %i px wide in the file', async (_, expectedWidth, pageFields) => {
    const photos = { [path]: createPhotoBytes({ width: 800, height: 600, format: 'jpeg' }) };
    const book = await addTestBook(app, { pages: [createPage(pageFields)], photos });

    const bytes = await exportBytes(app, book.id, { format: 'lambook', resamplesPhotos: true });

    const { project, pages } = await readStoredBook(app, (await importBytes(app, bytes)).id);
    const photoBytes = await app.services.assets.readOriginal(
      project.id,
      listAssetPaths(pages[0])[0],
    );
    expect(readImageSize(photoBytes).width).toBe(expectedWidth);
  });
});
