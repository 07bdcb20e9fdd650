import { createShapeLayer, createTextLayer } from '../../test/support/builders';
import { addTestProject, createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { decodeImage } from '../rendering';
import { insertLayers } from '../store/editThunks';
import { selectProjectSummary } from '../store/librarySlice';
import { saveOpenProject } from '../store/openProjectThunks';

async function readThumbnail({ device, services, store }, projectId) {
  const summary = selectProjectSummary(store.getState(), projectId);
  return device.fileSystem.readBytes(await services.thumbnails.loadThumbnail(summary));
}

test('a thumbnail has the aspect ratio of its project', async () => {
  const app = await createTestApp();
  const { id } = await addTestProject(app, { project: { width: 2000, height: 1000 } });

  const image = decodeImage(await readThumbnail(app, id));

  expect([image.width(), image.height()]).toEqual([560, 280]);
});

test('a stored thumbnail is reused after a restart', async () => {
  const app = await createTestApp();
  const { id } = await addTestProject(app);
  await readThumbnail(app, id);
  const writeFile = jest.spyOn(app.device.fileSystem, 'writeFile');

  await readThumbnail(await app.restart(), id);

  expect(writeFile).not.toHaveBeenCalled();
});

test('a save replaces the thumbnail', async () => {
  const app = await createTestApp();
  const { id } = await openTestProject(app);
  const blankThumbnail = await readThumbnail(app, id);

  app.store.dispatch(insertLayers([createShapeLayer()]));
  await app.store.dispatch(saveOpenProject());

  expect(await readThumbnail(app, id)).not.toEqual(blankThumbnail);
  expect(app.device.disk.listFiles().filter((uri) => uri.includes('/thumbnails/'))).toHaveLength(1);
});

test('a thumbnail with a substituted font is rendered again once the font downloads', async () => {
  const app = await createTestApp();
  const layer = createTextLayer({ fontFamily: 'Lato' }, { x: 200, y: 200 });
  const { id } = await addTestProject(app, { pages: [createPage({ layers: [layer] })] });
  jest.spyOn(app.services.apiClient, 'get').mockRejectedValue(new Error('Offline'));
  const offlineThumbnail = await readThumbnail(app, id);

  const fontBytes = await app.device.fonts.readBundledFont('Pacifico', 'regular');
  const onlineApp = await app.restart();
  jest
    .spyOn(onlineApp.services.apiClient, 'get')
    .mockResolvedValue({ status: 200, headers: {}, data: fontBytes.buffer });

  expect(await readThumbnail(onlineApp, id)).not.toEqual(offlineThumbnail);
});
