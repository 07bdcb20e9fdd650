import { Directory, File } from 'expo-file-system';

import { CancellationError } from '../utils/errors';
import { fileSystem } from './fileSystem';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  FileMode: jest.requireActual('expo-file-system').FileMode,
  Paths: { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } },
}));

const FILE_URI = 'file:///cache/file';
const DOWNLOAD_URL = 'https://snipfold.test/book';

function mockFile(members) {
  File.mockImplementation((uri) => ({ uri, ...members }));
  return members;
}

test('the root directories have no trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: 'file:///documents',
    cacheDirectory: 'file:///cache',
  });
});

test('readRange seeks a read-only handle before it reads', async () => {
  const handle = { close() {}, readBytes: (length) => Uint8Array.of(handle.offset, length) };
  const { open } = mockFile({ open: jest.fn(() => handle) });

  expect(await fileSystem.readRange(FILE_URI, 7, 3)).toEqual(Uint8Array.of(7, 3));
  expect(open).toHaveBeenCalledWith('r');
});

test('appendBytes closes its append handle after a failed write', async () => {
  const handle = {
    close: jest.fn(),
    writeBytes() {
      throw new Error('No space left');
    },
  };
  const { open } = mockFile({ open: jest.fn(() => handle) });

  await expect(fileSystem.appendBytes(FILE_URI, Uint8Array.of(1))).rejects.toThrow('No space left');
  expect(open).toHaveBeenCalledWith('wa');
  expect(handle.close).toHaveBeenCalled();
});

test.each([
  ['copyFile', 'copy'],
  ['moveFile', 'move'],
])('%s overwrites its target and passes on a rejection', async (methodName, nativeName) => {
  const file = mockFile({ [nativeName]: jest.fn().mockRejectedValue(new Error('Failed')) });

  await expect(fileSystem[methodName]('file:///source', FILE_URI)).rejects.toThrow('Failed');
  expect(file[nativeName].mock.lastCall).toMatchObject([{ uri: FILE_URI }, { overwrite: true }]);
});

test('deleteFile skips a missing file', async () => {
  const file = mockFile({ exists: false, delete: jest.fn() });

  await fileSystem.deleteFile(FILE_URI);

  expect(file.delete).not.toHaveBeenCalled();
});

test.each([
  [true, ['pages']],
  [false, []],
])('listDirectory with exists=%s resolves to %j', async (exists, expectedNames) => {
  Directory.mockReturnValue({ exists, list: () => [{ name: 'pages' }] });

  expect(await fileSystem.listDirectory('file:///documents')).toEqual(expectedNames);
});

test.each([
  ['Unable to download a file: response has status 403', 403],
  ['Unable to download a file: response has status: 404', 404],
  ['The Internet connection appears to be offline.', undefined],
])('downloadFile maps "%s" to status %s', async (message, expectedStatus) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  const [{ reason }] = await Promise.allSettled([fileSystem.downloadFile(DOWNLOAD_URL, FILE_URI)]);

  expect(reason.status).toBe(expectedStatus);
});

test('downloadFile rejects with a CancellationError after an abort', async () => {
  const controller = new AbortController();
  controller.abort();
  File.downloadFileAsync.mockRejectedValue(new Error('The operation was aborted.'));

  const download = fileSystem.downloadFile(DOWNLOAD_URL, FILE_URI, { signal: controller.signal });

  await expect(download).rejects.toBeInstanceOf(CancellationError);
});

test('downloadFile reports a fraction only when the total is known', async () => {
  File.downloadFileAsync.mockImplementation(async (url, file, options) => {
    options.onProgress({ bytesWritten: 5, totalBytes: -1 });
    options.onProgress({ bytesWritten: 5, totalBytes: 20 });
  });
  const onProgress = jest.fn();

  await fileSystem.downloadFile(DOWNLOAD_URL, FILE_URI, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
