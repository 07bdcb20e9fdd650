import { readFixtureBook } from '../../test/support/lambook';
import { createTestApp } from '../../test/support/testApp';
import { importWebLink } from './webLinkThunks';

let app;
let downloadFile;

beforeEach(async () => {
  app = await createTestApp();
  const { fileSystem } = app.device;
  downloadFile = jest
    .spyOn(fileSystem, 'downloadFile')
    .mockImplementation((url, uri) => fileSystem.writeFile(uri, readFixtureBook()));
});

test('a link to the app’s own server imports an unshared copy', async () => {
  const summary = await app.store.dispatch(importWebLink('https://snipfold.test/v/abc?page=2'));

  expect(downloadFile.mock.calls[0][0]).toBe('https://snipfold.test/shares/abc/book');
  expect(summary.share).toBeNull();
});

test.each([
  ['https://other.test/v/abc', 'foreign_server'],
  ['https://snipfold.test.other.test/v/abc', 'foreign_server'],
  ['https://snipfold.test@other.test/v/abc', 'foreign_server'],
  ['http://snipfold.test/v/abc', 'foreign_server'],
  ['https://snipfold.test/health', 'invalid_link'],
  ['', 'invalid_link'],
])('%j is refused as %s without a download', async (url, code) => {
  await expect(app.store.dispatch(importWebLink(url))).rejects.toMatchObject({ code });

  expect(downloadFile).not.toHaveBeenCalled();
});

test.each([
  [403, 'passcode_required'],
  [404, 'share_not_found'],
  [undefined, 'unreachable'],
])('a download with status %s fails as %s', async (status, code) => {
  downloadFile.mockRejectedValue(Object.assign(new Error('Download failed'), { status }));

  const result = app.store.dispatch(importWebLink('https://snipfold.test/v/abc'));

  await expect(result).rejects.toMatchObject({ code });
});
