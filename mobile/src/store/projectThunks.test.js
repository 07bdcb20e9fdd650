import { createImageLayer, createShapeLayer, createTestProject } from '../../test/support/builders';
import { writeTestPhoto } from '../../test/support/memoryDevice';
import { addTestProject, createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { CancellationError } from '../utils/errors';
import { insertLayers } from './editThunks';
import { selectProjectSummaries } from './librarySlice';
import { saveOpenProject } from './openProjectThunks';
import {
  buildProject,
  deleteProject,
  duplicateProject,
  readProject,
  renameProject,
  updateShareInfo,
} from './projectThunks';

const SHARE = { status: 'shared', webLink: 'https://snipfold.test/v/token' };

let app;
let dispatch;

beforeEach(async () => {
  app = await createTestApp();
  ({ dispatch } = app.store);
});

async function buildPhotoContent(projectId) {
  const uri = await writeTestPhoto(app.device);
  const { path } = await app.services.assets.importPhoto(projectId, uri);
  const page = createPage({ layers: [createImageLayer({ path })] });
  return { project: createTestProject(), pages: [page] };
}

async function readFirstPage(projectId) {
  const { pageIds, readPage } = await dispatch(readProject(projectId));
  return readPage(pageIds[0]);
}

async function listSummariesAfterRestart() {
  const { store } = await app.restart();
  return selectProjectSummaries(store.getState());
}

test('a cancelled buildProject leaves no file', async () => {
  const build = dispatch(
    buildProject(async (projectId) => {
      await buildPhotoContent(projectId);
      throw new CancellationError();
    }),
  );

  await expect(build).rejects.toBeInstanceOf(CancellationError);
  expect(app.device.disk.listFiles()).toEqual([]);
});

test('readProject includes the unsaved edits of the open project', async () => {
  const { id } = await openTestProject(app);

  dispatch(insertLayers([createShapeLayer()]));

  expect((await readFirstPage(id)).layers).toHaveLength(1);
});

test.each([
  ['closed', addTestProject],
  ['open', openTestProject],
])('renameProject stores the title of a project that is %s', async (description, addProject) => {
  const { id } = await addProject(app);

  await dispatch(renameProject(id, 'Summer'));

  expect(await listSummariesAfterRestart()).toMatchObject([{ title: 'Summer' }]);
});

test('a duplicate keeps its photo after the original is deleted', async () => {
  const original = await dispatch(buildProject(buildPhotoContent));

  const copy = await dispatch(duplicateProject(original.id));
  await dispatch(deleteProject(original.id));

  const { currentPath } = (await readFirstPage(copy.id)).layers[0].props;
  expect(app.device.disk.listFiles()).toContain(app.services.assets.getUri(copy.id, currentPath));
});

test('a duplicate of a shared project is not shared', async () => {
  const { id } = await addTestProject(app);
  await dispatch(updateShareInfo(id, SHARE));

  expect((await dispatch(duplicateProject(id))).share).toBeNull();
});

test('the title of a duplicate fits the limit without splitting an emoji', async () => {
  const { id } = await addTestProject(app, { project: { title: '🎉'.repeat(30) } });

  expect((await dispatch(duplicateProject(id))).title).toBe(`${'🎉'.repeat(27)} copy`);
});

test('deleteProject removes every file of the project', async () => {
  const summary = await dispatch(buildProject(buildPhotoContent));
  await app.services.thumbnails.loadThumbnail(summary);

  await dispatch(deleteProject(summary.id));

  expect(app.device.disk.listFiles()).toEqual([]);
  expect(await listSummariesAfterRestart()).toEqual([]);
});

test('updateShareInfo leaves updatedAt unchanged', async () => {
  const { id, updatedAt } = await addTestProject(app);

  await dispatch(updateShareInfo(id, SHARE));

  expect(await listSummariesAfterRestart()).toMatchObject([{ share: SHARE, updatedAt }]);
});

test('a concurrent save keeps the share info', async () => {
  const { id } = await openTestProject(app);
  dispatch(insertLayers([createShapeLayer()]));

  await Promise.all([dispatch(updateShareInfo(id, SHARE)), dispatch(saveOpenProject())]);

  expect(await listSummariesAfterRestart()).toMatchObject([{ share: SHARE }]);
});

test('a crash during a deletion leaves no listed project that cannot open', async () => {
  const { id } = await addTestProject(app);
  await new Promise((reportCrash) => {
    app.device.disk.beforeOperation = async (operationName, uri) => {
      if (operationName !== 'deleteDirectory' || !uri.endsWith(`/projects/${id}`)) return;
      reportCrash();
      await new Promise(() => {});
    };
    dispatch(deleteProject(id));
  });
  app.device.disk.beforeOperation = () => {};

  const { store } = await app.restart();

  expect(selectProjectSummaries(store.getState())).toEqual([]);
});
