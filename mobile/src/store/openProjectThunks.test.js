import { createImageLayer, createShapeLayer } from '../../test/support/builders';
import { writeTestPhoto } from '../../test/support/memoryDevice';
import { addTestProject, createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { getImageCacheUri } from '../storage/uris';
import {
  editUndone,
  pageOrderChanged,
  selectCanUndo,
  selectCurrentPage,
  selectOpenProject,
} from './editorSlice';
import { insertLayers } from './editThunks';
import {
  loadPages,
  openPage,
  openProject,
  releaseProject,
  retainProject,
  saveOpenProject,
} from './openProjectThunks';

let app;
let dispatch;

beforeEach(async () => {
  app = await createTestApp();
  ({ dispatch } = app.store);
});

const getLayers = () => selectCurrentPage(app.store.getState()).layers;

async function showProject(content) {
  const { id } = await openTestProject(app, content);
  dispatch(retainProject(id));
  return id;
}

async function insertPhoto(projectId) {
  const { path } = await app.services.assets.importPhoto(
    projectId,
    await writeTestPhoto(app.device),
  );
  dispatch(insertLayers([createImageLayer({ path })]));
  return app.services.assets.getUri(projectId, path);
}

test('openProject reads only the first page', async () => {
  const pages = [createPage(), createPage(), createPage()];

  await showProject({ pages });

  expect(Object.keys(app.store.getState().editor.pagesById)).toEqual([pages[0].id]);
});

test('openPage reads a page and makes it current', async () => {
  const pages = [createPage(), createPage({ layers: [createShapeLayer()] })];
  await showProject({ pages });

  await dispatch(openPage(pages[1].id));

  expect(selectCurrentPage(app.store.getState())).toEqual(pages[1]);
});

test('openProject rejects an unknown id and keeps the open project', async () => {
  const projectId = await showProject();

  await expect(dispatch(openProject('unknown'))).rejects.toMatchObject({
    title: 'Project not found',
  });
  expect(selectOpenProject(app.store.getState()).id).toBe(projectId);
});

test('opening another project saves the open one first', async () => {
  const projectId = await showProject();
  dispatch(insertLayers([createShapeLayer()]));

  await openTestProject(app);
  await dispatch(openProject(projectId));

  expect(getLayers()).toHaveLength(1);
});

test('another project does not open over edits that cannot be saved', async () => {
  const otherProject = await addTestProject(app);
  await showProject();
  dispatch(insertLayers([createShapeLayer()]));
  app.device.disk.capacityBytes = app.device.disk.getUsedBytes();

  await expect(dispatch(openProject(otherProject.id))).rejects.toMatchObject({
    title: 'Not enough space',
  });
  expect(getLayers()).toHaveLength(1);
});

test('a project keeps its history while another screen still shows it', async () => {
  const projectId = await showProject();
  dispatch(retainProject(projectId));
  dispatch(insertLayers([createShapeLayer()]));

  await dispatch(releaseProject(projectId));

  expect(selectCanUndo(app.store.getState())).toBe(true);
});

test('closing a project keeps its edits and resets its history', async () => {
  const projectId = await showProject();
  dispatch(insertLayers([createShapeLayer()]));

  await dispatch(releaseProject(projectId));
  await dispatch(openProject(projectId));

  expect(getLayers()).toHaveLength(1);
  expect(selectCanUndo(app.store.getState())).toBe(false);
});

test('an edit that arrives during the closing save is saved too', async () => {
  const projectId = await showProject();
  dispatch(insertLayers([createShapeLayer()]));
  app.device.disk.beforeOperation = jest
    .fn()
    .mockImplementationOnce(() => dispatch(insertLayers([createShapeLayer()])));

  await dispatch(releaseProject(projectId));
  await dispatch(openProject(projectId));

  expect(getLayers()).toHaveLength(2);
});

test('closing a project deletes only the photos that no revision uses', async () => {
  const projectId = await showProject();
  const usedUri = await insertPhoto(projectId);
  await insertPhoto(projectId);
  dispatch(editUndone());

  await dispatch(releaseProject(projectId));

  expect(app.device.disk.listFiles().filter((uri) => uri.includes('/assets/'))).toEqual([usedUri]);
});

test('a save keeps a photo that only the undo history uses', async () => {
  const photoUri = await insertPhoto(await showProject());
  dispatch(editUndone());

  await dispatch(saveOpenProject());

  expect(app.device.disk.listFiles()).toContain(photoUri);
});

test('a page that is restored after its file was deleted is written again', async () => {
  const pages = [createPage(), createPage({ layers: [createShapeLayer()] })];
  const pageIds = pages.map((page) => page.id);
  const projectId = await showProject({ pages });
  await dispatch(loadPages(pageIds));
  dispatch(pageOrderChanged({ pageIds: [pageIds[0]] }));
  await dispatch(saveOpenProject());
  dispatch(insertLayers([createShapeLayer()]));
  await dispatch(saveOpenProject());

  dispatch(pageOrderChanged({ pageIds }));
  await dispatch(saveOpenProject());

  const { services } = await app.restart();
  expect(await services.projects.readPage(projectId, pageIds[1])).toEqual(pages[1]);
});

test('a save on a full disk takes the space of the image cache', async () => {
  const { disk, fileSystem } = app.device;
  const page = createPage();
  const projectId = await showProject({ pages: [page] });
  await fileSystem.createDirectory(getImageCacheUri(fileSystem));
  await fileSystem.writeFile(getImageCacheUri(fileSystem, 'proxy.jpg'), new Uint8Array(10_000));
  dispatch(insertLayers([createShapeLayer()]));
  disk.capacityBytes = disk.getUsedBytes();

  await dispatch(saveOpenProject());

  expect((await app.services.projects.readPage(projectId, page.id)).layers).toHaveLength(1);
});
