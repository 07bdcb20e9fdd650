import { createVirtualDisk } from '../../../dev/preview/stand-ins/virtualDisk';
import { createMemoryDevice, writeTestPhoto } from '../../test/support/memoryDevice';
import { addTestProject, createTestApp } from '../../test/support/testApp';
import { createPage, DEFAULT_COVER } from '../document/factories';
import { getProjectsUri } from '../storage/uris';
import { selectProjectSummaries } from './librarySlice';
import { findProjectSummary } from './libraryThunks';
import { updateShareInfo } from './projectThunks';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function listSummariesAfterRestart() {
  const { store } = await app.restart();
  return selectProjectSummaries(store.getState());
}

const overwriteValues = ({ values }, text) => values.forEach((value, key) => values.set(key, text));

test.each([
  ['missing', (keyValueStore) => keyValueStore.values.clear()],
  ['truncated', (keyValueStore) => overwriteValues(keyValueStore, '{"id":')],
  ['invalid', (keyValueStore) => overwriteValues(keyValueStore, '[7]')],
  [
    'unreadable',
    (keyValueStore) => jest.spyOn(keyValueStore, 'multiGet').mockRejectedValue(new Error('I/O')),
  ],
])('an index that is %s is rebuilt from the manifests', async (description, corruptIndex) => {
  const pages = [createPage(DEFAULT_COVER), createPage()];
  const { id } = await addTestProject(app, { project: { type: 'book' }, pages });
  const summary = await app.store.dispatch(updateShareInfo(id, { status: 'shared' }));

  corruptIndex(app.device.keyValueStore);

  expect(await listSummariesAfterRestart()).toEqual([summary]);
});

test('500 projects are indexed and listed within the limits of AsyncStorage', async () => {
  for (let index = 0; index < 500; index += 1) {
    await addTestProject(app, { project: { title: '語'.repeat(60) } });
  }

  expect(await app.services.projectIndex.readSummaries()).toHaveLength(500);
  expect(await listSummariesAfterRestart()).toHaveLength(500);
});

test('an index entry without a project directory is dropped', async () => {
  const { id } = await addTestProject(app);
  const { fileSystem } = app.device;

  await fileSystem.deleteDirectory(getProjectsUri(fileSystem, id));

  expect(await listSummariesAfterRestart()).toEqual([]);
});

test('the assets of a project whose creation was interrupted are deleted', async () => {
  await app.services.assets.importPhoto('unfinished', await writeTestPhoto(app.device));

  await app.restart();

  expect(app.device.disk.listFiles()).toEqual([]);
});

test('a summary that is older than its manifest is rebuilt', async () => {
  const { id } = await addTestProject(app);

  await app.services.projects.saveShareInfo(id, { status: 'shared' });

  expect(await listSummariesAfterRestart()).toMatchObject([{ share: { status: 'shared' } }]);
});

test('a project whose first manifest write was interrupted is deleted', async () => {
  const { disk, fileSystem } = app.device;
  const { writeFile } = fileSystem;
  await new Promise((onInterrupted) => {
    jest.spyOn(fileSystem, 'writeFile').mockImplementation(async (uri, content) => {
      if (!uri.includes('manifest')) return writeFile(uri, content);
      await writeFile(uri, '{');
      onInterrupted();
      return new Promise(() => {});
    });
    addTestProject(app);
  });

  await app.restart();

  expect(disk.listFiles()).toEqual([]);
});

test('the files of a project whose only manifest is corrupt are kept', async () => {
  const { id } = await addTestProject(app);
  const { disk, fileSystem, keyValueStore } = app.device;
  await fileSystem.writeFile(getProjectsUri(fileSystem, id, 'manifest-1.json'), '{');
  keyValueStore.values.clear();
  const filesBefore = disk.listFiles();

  await app.restart();

  expect(disk.listFiles()).toEqual(filesBefore);
});

test('temporary files of the previous launch are deleted', async () => {
  const uri = await app.services.temporaryFiles.createUri('Été 2027.png');
  await app.device.fileSystem.writeFile(uri, 'content');

  await app.restart();

  expect(app.device.disk.listFiles()).toEqual([]);
});

test('a share that was uploading becomes failed and keeps its link', async () => {
  const { id } = await addTestProject(app);
  const webLink = 'https://snipfold.test/v/token';
  await app.store.dispatch(updateShareInfo(id, { status: 'uploading', webLink }));

  const [{ share }] = await listSummariesAfterRestart();

  expect(share).toMatchObject({ status: 'failed', webLink });
});

test.each(['unknown', '..', '', 'constructor'])(
  'findProjectSummary resolves to null for the id "%s"',
  async (projectId) => {
    await addTestProject(app);

    expect(await app.store.dispatch(findProjectSummary(projectId))).toBeNull();
  },
);

describe('after the storage root moves, as in an iOS update', () => {
  function restartAtNewRoot() {
    const rootUri = 'file:///moved';
    const { disk, keyValueStore } = app.device;
    const entries = [...disk.entries].map(([uri, entry]) => [
      uri.replace('file:///app', rootUri),
      entry,
    ]);
    const device = createMemoryDevice({ disk: createVirtualDisk({ entries }), rootUri });
    return createTestApp({ device: { ...device, keyValueStore } });
  }

  test('a photo loads', async () => {
    const { id } = await addTestProject(app);
    const { path } = await app.services.assets.importPhoto(id, await writeTestPhoto(app.device));
    const expectedBytes = await app.services.assets.readOriginal(id, path);

    const { services } = await restartAtNewRoot();

    expect(await services.assets.readOriginal(id, path)).toEqual(expectedBytes);
  });

  test('a downloaded font loads offline', async () => {
    const fontBytes = Uint8Array.of(0, 1, 0, 0, 7);
    const response = { status: 200, headers: {}, data: fontBytes.buffer };
    jest.spyOn(app.services.apiClient, 'get').mockResolvedValue(response);
    await app.services.fontCache.readFont('Lato', 'regular');

    const { services } = await restartAtNewRoot();
    jest.spyOn(services.apiClient, 'get').mockRejectedValue(new Error('Offline'));

    expect(await services.fontCache.readFont('Lato', 'regular')).toEqual(fontBytes);
  });

  test('a stored thumbnail loads', async () => {
    await app.services.thumbnails.loadThumbnail(await addTestProject(app));

    const { device, services, store } = await restartAtNewRoot();

    const movedFiles = device.disk.listFiles();
    const [summary] = selectProjectSummaries(store.getState());
    expect(movedFiles).toContain(await services.thumbnails.loadThumbnail(summary));
  });
});
