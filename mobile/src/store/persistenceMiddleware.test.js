import { createShapeLayer } from '../../test/support/builders';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { insertLayers } from './editThunks';
import { selectProjectSummary } from './librarySlice';
import { selectSettings, settingsChanged } from './settingsSlice';
import { selectToast } from './toastSlice';

describe('autosave', () => {
  let app;
  let summary;

  beforeEach(async () => {
    app = await createTestApp();
    summary = await openTestProject(app);
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  const addShape = () => app.store.dispatch(insertLayers([createShapeLayer()]));
  const countSaves = async () =>
    (await app.services.projects.readManifest(summary.id)).revision - 1;

  test('runs once, 2 s after the last change', async () => {
    addShape();
    await jest.advanceTimersByTimeAsync(1500);
    addShape();

    await jest.advanceTimersByTimeAsync(1999);
    expect(await countSaves()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(await countSaves()).toBe(1);
  });

  test('sets updatedAt to the time of the save', async () => {
    addShape();

    await jest.advanceTimersByTimeAsync(2000);

    const { updatedAt } = selectProjectSummary(app.store.getState(), summary.id);
    expect(updatedAt).toBe(new Date().toISOString());
  });

  test('shows "Not enough space" on a full disk', async () => {
    app.device.disk.capacityBytes = app.device.disk.getUsedBytes();
    addShape();

    await jest.advanceTimersByTimeAsync(2000);

    expect(selectToast(app.store.getState()).title).toBe('Not enough space');
  });

  test('keeps retrying until there is space, without another edit', async () => {
    app.device.disk.capacityBytes = app.device.disk.getUsedBytes();
    addShape();
    await jest.advanceTimersByTimeAsync(60_000);

    app.device.disk.capacityBytes = Infinity;
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await countSaves()).toBe(1);
  });
});

test('a changed setting survives a restart', async () => {
  const app = await createTestApp();

  app.store.dispatch(settingsChanged({ defaultExportFormat: 'jpeg' }));

  const { store } = await app.restart();
  expect(selectSettings(store.getState()).defaultExportFormat).toBe('jpeg');
});
