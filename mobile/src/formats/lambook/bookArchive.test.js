import { Buffer } from 'node:buffer';

import {
  createBookFiles,
  createFilePhoto,
  createZip,
  importBytes,
  listAppFiles,
  readFixtureBook,
  readNormalizedBook,
} from '../../../test/support/lambook';
import { createPhotoBytes } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';
import { MEGABYTE } from '../bytes';

const DEFLATE = { compression: 'DEFLATE' };
const files = createBookFiles();
const { 'project.json': json, 'assets/photo.png': photoBytes } = files;

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function importNormalizedBook(bytes) {
  return readNormalizedBook(app, (await importBytes(app, bytes)).id);
}

async function expectRefusal(bytes, expectedCause) {
  await expect(importBytes(app, bytes)).rejects.toMatchObject({
    title: 'Not a valid book file',
    description: expect.stringContaining(expectedCause),
  });
  expect(listAppFiles(app)).toEqual([]);
}

/** In a central directory record, the uncompressed size starts 22 bytes before the name. */
function declareSize(bytes, name, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf(name) - 22);
  return buffer;
}

describe('a book that was unzipped and zipped again', () => {
  test.each(
    Object.entries({
      'a wrapping directory and __MACOSX': {
        'Mon été/project.json': json,
        'Mon été/.DS_Store': 'metadata',
        'Mon été/assets/photo.png': photoBytes,
        '__MACOSX/Mon été/._project.json': 'metadata',
      },
      backslashes: { 'Book\\project.json': json, 'Book\\assets\\photo.png': photoBytes },
      'a BOM and CRLF': { ...files, 'project.json': `\ufeff${json.replaceAll('\n', '\r\n')}` },
    }),
  )('with %s gives the same project', async (_, rezippedFiles) => {
    const expected = await importNormalizedBook(await createZip(files));

    expect(await importNormalizedBook(await createZip(rezippedFiles, DEFLATE))).toEqual(expected);
  });

  test('with ZIP64 records gives the same project', async () => {
    const book = await importNormalizedBook(readFixtureBook('version-1-zip64.zip'));

    expect(book).toEqual(await importNormalizedBook(readFixtureBook()));
  });

  test('with decomposed accents in a file name finds its photo', async () => {
    const bytes = await createZip({
      ...createBookFiles({ layers: [createFilePhoto('assets/été.png')] }),
      ['assets/été.png'.normalize('NFD')]: photoBytes,
    });

    await expect(importBytes(app, bytes)).resolves.toMatchObject({ title: 'Summer' });
  });
});

test('a zip that holds only a .lambook file gives that project', async () => {
  const bytes = await createZip(files);
  const outerFiles = { 'book.lambook': bytes, '__MACOSX/._book.lambook': 'metadata' };

  const book = await importNormalizedBook(await createZip(outerFiles, DEFLATE));

  expect(book).toEqual(await importNormalizedBook(bytes));
});

test('a JPEG with data after its end marker is imported', async () => {
  const jpeg = Buffer.concat([createPhotoBytes({ format: 'jpeg' }), Buffer.from([0xff, 0, 1])]);

  const bytes = await createZip({ ...files, 'assets/photo.png': jpeg });

  await expect(importBytes(app, bytes)).resolves.toMatchObject({ title: 'Summer' });
});

describe('import refuses, with the cause and nothing left on disk,', () => {
  test('an empty file', () => expectRefusal(new Uint8Array(0), 'The file is empty.'));

  test('a file that is not a zip', () => expectRefusal(photoBytes, 'another kind of file'));

  test('a truncated zip', async () => {
    await expectRefusal((await createZip(files)).subarray(0, -30), 'cut short');
  });

  test('a flipped byte in an asset', async () => {
    const bytes = Buffer.from(await createZip(files));
    bytes[bytes.indexOf('IDAT') + 10] ^= 0xff;

    await expectRefusal(bytes, '“assets/photo.png” is damaged');
  });

  test.each([
    ['a missing project.json', { 'assets/photo.png': photoBytes }, 'project.json is missing'],
    ['a missing asset', { 'project.json': json }, '“assets/photo.png” is missing'],
    ['an asset that is not an image', { ...files, 'assets/photo.png': 'text' }, 'isn’t a photo'],
    [
      'a truncated photo',
      { ...files, 'assets/photo.png': photoBytes.subarray(0, photoBytes.length / 2) },
      '“assets/photo.png” is cut short',
    ],
    ['../ in an entry name', { ...files, '../notes.txt': 'text' }, 'points outside the book'],
    [
      '../ in an asset path',
      createBookFiles({ layers: [createFilePhoto('assets/../photo.png')] }),
      '“originalPath” has a value that isn’t allowed',
    ],
    ['two projects', { 'a/project.json': json, 'b/project.json': json }, 'more than one project'],
    [
      'text that is not UTF-8',
      { ...files, 'project.json': Buffer.from(json.replace('Summer', 'Été'), 'latin1') },
      'isn’t saved as UTF-8',
    ],
  ])('%s', async (_, invalidFiles, expectedCause) => {
    await expectRefusal(await createZip(invalidFiles), expectedCause);
  });

  test('an entry that expands past its declared size', async () => {
    const bytes = await createZip(
      { ...files, 'assets/photo.png': new Uint8Array(MEGABYTE) },
      DEFLATE,
    );

    await expectRefusal(declareSize(bytes, 'assets/photo.png', 1000), 'is damaged');
  });
});

// These archives only declare their sizes, so a refusal that names the limit came before any reading.
describe('import names the limit for', () => {
  test('a file over 512 MB', async () => {
    app.device.fileSystem.getFileSize = async () => 512 * MEGABYTE + 1;

    await expectRefusal(await createZip(files), 'limit of 512 MB');
  });

  test.each([
    ['content that expands past 1 GB', 'assets/photo.png', 1024, 'limit of 1 GB'],
    ['a project.json over 64 MB', 'project.json', 64, 'limit of 64 MB'],
    ['a photo over 100 MB', 'assets/photo.png', 100, 'limit of 100 MB'],
  ])('%s', async (_, name, megabytes, expectedCause) => {
    const bytes = declareSize(await createZip(files), name, megabytes * MEGABYTE + 1);

    await expectRefusal(bytes, expectedCause);
  });

  test('more than 25,000 entries', async () => {
    const bytes = Buffer.from(await createZip(files));
    const entryCountOffset = bytes.length - 12;
    bytes.writeUInt16LE(25_001, entryCountOffset);

    await expectRefusal(bytes, 'limit of 25,000 files');
  });

  test('a photo over 64 megapixels', async () => {
    const jpeg = Buffer.from(createPhotoBytes({ format: 'jpeg' }));
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(9000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(9000, frameHeaderOffset + 7);

    await expectRefusal(await createZip({ ...files, 'assets/photo.png': jpeg }), '64 megapixels');
  });
});
