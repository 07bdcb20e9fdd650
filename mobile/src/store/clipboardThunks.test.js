import { createImageLayer, createShapeLayer } from '../../test/support/builders';
import { writeTestPhoto } from '../../test/support/memoryDevice';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { removeLayers } from '../document/layerOperations';
import { clearImageCache } from '../storage/storageUsage';
import { selectClipboard } from './clipboardSlice';
import { copySelection, pasteLayers } from './clipboardThunks';
import { editUndone, selectCurrentPage } from './editorSlice';
import { insertLayers } from './editThunks';
import { editSelection } from './layerThunks';
import { openPage } from './openProjectThunks';
import { deleteProject } from './projectThunks';

let app;
let dispatch;
let sourceId;

beforeEach(async () => {
  app = await createTestApp();
  dispatch = app.store.dispatch;
  const pages = [createPage({ id: 'first' }), createPage({ id: 'second' })];
  sourceId = (await openTestProject(app, { project: { type: 'book' }, pages })).id;
});

const getLayers = () => selectCurrentPage(app.store.getState()).layers;

async function copyNewLayers(layers) {
  dispatch(insertLayers(layers));
  await dispatch(copySelection());
}

async function importPhoto() {
  const { assets } = app.services;
  const { path } = await assets.importPhoto(sourceId, await writeTestPhoto(app.device));
  return { path, bytes: await assets.readOriginal(sourceId, path) };
}

async function copyNewPhoto() {
  const photo = await importPhoto();
  await copyNewLayers([createImageLayer({ path: photo.path })]);
  return photo;
}

const readPastedPhoto = (projectId) =>
  app.services.assets.readOriginal(projectId, getLayers()[0].props.currentPath);

test('a photo is pasted in another project after its layer is deleted and its project closed', async () => {
  const { bytes } = await copyNewPhoto();
  dispatch(editSelection(removeLayers));
  const target = await openTestProject(app);

  await dispatch(pasteLayers());

  expect(await readPastedPhoto(target.id)).toEqual(bytes);
});

test('a photo is pasted after its project is deleted and the image cache cleared', async () => {
  const { bytes } = await copyNewPhoto();
  const target = await openTestProject(app);
  await dispatch(deleteProject(sourceId));
  await clearImageCache(app.device.fileSystem);

  await dispatch(pasteLayers());

  expect(await readPastedPhoto(target.id)).toEqual(bytes);
});

test('a photo pasted in its own project shares the existing file', async () => {
  const { path } = await copyNewPhoto();

  await dispatch(pasteLayers());

  expect(getLayers()[1].props.currentPath).toBe(path);
});

test('a layer pasted on another page keeps its position', async () => {
  await copyNewLayers([createShapeLayer({}, { x: 30, y: 40 })]);
  await dispatch(openPage('second'));

  await dispatch(pasteLayers());

  expect(getLayers()).toMatchObject([{ pageId: 'second', x: 30, y: 40 }]);
});

test('each paste on the same page is offset from the last', async () => {
  await copyNewLayers([createShapeLayer({}, { x: 100 })]);

  await dispatch(pasteLayers());
  await dispatch(pasteLayers());

  expect(getLayers().map((layer) => layer.x)).toEqual([100, 112, 124]);
});

test('a layer pasted on a larger page is scaled with it', async () => {
  await copyNewLayers([createShapeLayer({}, { x: 100, y: 200 })]);
  await openTestProject(app, { project: { width: 800, height: 1200 } });

  await dispatch(pasteLayers());

  expect(getLayers()).toMatchObject([{ x: 200, y: 600, scale: 2 }]);
});

test('a page link is dropped in another project', async () => {
  await copyNewLayers([createShapeLayer({}, { link: { type: 'page', pageId: 'second' } })]);
  await openTestProject(app);

  await dispatch(pasteLayers());

  expect(getLayers()[0].link).toBeNull();
});

test('pasting several layers is one undo step', async () => {
  await copyNewLayers([createShapeLayer(), createShapeLayer()]);
  await dispatch(pasteLayers());

  dispatch(editUndone());

  expect(getLayers()).toHaveLength(2);
});

test('a paste past 100 layers is refused whole', async () => {
  await copyNewLayers(Array.from({ length: 51 }, () => createShapeLayer()));

  await expect(dispatch(pasteLayers())).rejects.toMatchObject({ title: 'This page is full' });

  expect(getLayers()).toHaveLength(51);
});

test('a new copy deletes the files of the previous one', async () => {
  const { path } = await copyNewPhoto();
  const copyUri = selectClipboard(app.store.getState()).assetUris[path];

  await copyNewLayers([createShapeLayer()]);

  expect(await app.device.fileSystem.hasFile(copyUri)).toBe(false);
});

test('a copy on a full disk keeps the previous clipboard', async () => {
  await copyNewLayers([createShapeLayer()]);
  const { path } = await importPhoto();
  app.device.disk.capacityBytes = 0;

  await expect(copyNewLayers([createImageLayer({ path })])).rejects.toMatchObject({
    code: 'not_enough_space',
  });

  expect(selectClipboard(app.store.getState()).layers).toMatchObject([{ kind: 'shape' }]);
});
