import { createErrorResponse, mockHttp } from '../../test/support/httpMock';
import { addTestProject, createTestApp } from '../../test/support/testApp';
import { hasChangedSinceShared } from '../document/shareInfo';
import { CancellationError } from '../utils/errors';
import { connectAccount } from './accountThunks';
import { selectProjectSummary } from './librarySlice';
import { duplicateProject, renameProject } from './projectThunks';
import { deleteDriveAccount, refreshShares, stopSharing } from './shareThunks';
import { shareProject } from './shareUploadThunks';

const LINK = { fileId: 'f_1', webLink: 'https://snipfold.test/v/abc' };

let app;
let handlers;
let shareList;
let projectId;

const dispatch = (thunk) => app.store.dispatch(thunk);
const getSummary = () => selectProjectSummary(app.store.getState(), projectId);

function acceptUpload() {
  shareList.shares = [{ ...LINK, projectId, sizeBytes: 0, hasPasscode: false }];
  return { data: LINK };
}

beforeEach(async () => {
  app = await createTestApp();
  shareList = { shares: [], usedBytes: 0, quotaBytes: 1e9 };
  handlers = {
    'POST /auth/verify': { data: { token: 'token' } },
    'GET /shares': () => ({ data: { ...shareList } }),
    'DELETE /account': {},
  };
  mockHttp(app.services.apiClient, handlers);
  await dispatch(connectAccount('anna@example.com', '123456'));
  projectId = (await addTestProject(app, { project: { type: 'book' } })).id;
  handlers[`PUT /shares/${projectId}`] = acceptUpload;
  handlers[`DELETE /shares/${projectId}`] = {};
});

test('a share’s status and link survive a restart', async () => {
  await dispatch(shareProject(projectId));

  app = await app.restart();

  expect(getSummary().share).toMatchObject({ status: 'shared', webLink: LINK.webLink });
  expect(hasChangedSinceShared(getSummary())).toBe(false);
});

test('a share leaves no temporary file', async () => {
  await dispatch(shareProject(projectId));

  expect(app.device.disk.listFiles().filter((uri) => uri.includes('temporary'))).toEqual([]);
});

test('an edit marks the book as changed since it was shared', async () => {
  await dispatch(shareProject(projectId));

  await dispatch(renameProject(projectId, 'Renamed'));

  expect(hasChangedSinceShared(getSummary())).toBe(true);
});

test('a duplicate is not shared', async () => {
  await dispatch(shareProject(projectId));

  const copy = await dispatch(duplicateProject(projectId));

  expect(copy.share).toBeNull();
});

test('a failed update stores the cause and keeps the link', async () => {
  await dispatch(shareProject(projectId));
  handlers[`PUT /shares/${projectId}`] = createErrorResponse(507, 'storage_full');

  await expect(dispatch(shareProject(projectId))).rejects.toThrow();

  expect(getSummary().share).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('out of space'),
    webLink: LINK.webLink,
  });
});

test('a cancelled share leaves the book unshared', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(dispatch(shareProject(projectId, options))).rejects.toThrow(CancellationError);

  expect(getSummary().share).toBeNull();
  expect(shareList.shares).toEqual([]);
});

test('a book over the quota is refused before its upload', async () => {
  shareList.quotaBytes = 100;

  await expect(dispatch(shareProject(projectId))).rejects.toMatchObject({ code: 'quota_exceeded' });

  expect(shareList.shares).toEqual([]);
});

test('a refresh finds the link of an upload whose answer was lost', async () => {
  acceptUpload();

  await dispatch(refreshShares());

  expect(getSummary().share.webLink).toBe(LINK.webLink);
});

test('a refresh clears a share that another device stopped', async () => {
  await dispatch(shareProject(projectId));
  shareList.shares = [];

  await dispatch(refreshShares());

  expect(getSummary().share).toBeNull();
});

test('another account cannot mark a share as stopped', async () => {
  await dispatch(shareProject(projectId));
  await dispatch(connectAccount('ben@example.com', '123456'));

  await expect(dispatch(stopSharing(projectId))).rejects.toMatchObject({ code: 'not_owner' });

  expect(getSummary().share.webLink).toBe(LINK.webLink);
});

test('deleting the account clears its shares', async () => {
  await dispatch(shareProject(projectId));

  await dispatch(deleteDriveAccount());

  expect(getSummary().share).toBeNull();
});
