import { createImageLayer, createShapeLayer, createTextLayer } from '../../test/support/builders';
import { createPhotoBytes } from '../../test/support/rendering';
import { addTestProject, createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { getLayerBounds } from '../rendering';
import { CancellationError } from '../utils/errors';
import { insertLayers } from './editThunks';
import { selectProjectSummaries } from './librarySlice';
import { readProject } from './projectThunks';
import { resizeProject } from './resizeThunks';

const PRESET = { label: 'Banner', width: 1600, height: 800 };

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function addBook() {
  const pages = [0, 1, 2].map(() =>
    createPage({ layers: [createShapeLayer({}, { x: 200, y: 200 })] }),
  );
  return addTestProject(app, { project: { type: 'book' }, pages });
}

async function readLayers(projectId) {
  const { pageIds, readPage } = await app.store.dispatch(readProject(projectId));
  return (await Promise.all(pageIds.map(readPage))).flatMap((page) => page.layers);
}

test('the copy has every page of a book at the new size', async () => {
  const copy = await app.store.dispatch(resizeProject((await addBook()).id, PRESET));

  expect(copy).toMatchObject({ title: 'Test (Banner)', type: 'book', width: 1600, height: 800 });
  expect(await readLayers(copy.id)).toMatchObject(Array(3).fill({ x: 800, y: 400, scale: 2 }));
});

test('the original is unchanged', async () => {
  const { id } = await addBook();
  const originalLayers = await readLayers(id);

  await app.store.dispatch(resizeProject(id, PRESET));

  expect(await readLayers(id)).toEqual(originalLayers);
});

test('the copy has a photo that was added since the last save', async () => {
  const { id } = await openTestProject(app);
  const bytes = createPhotoBytes();
  const path = await app.services.assets.addBytes(id, bytes, 'png');
  app.store.dispatch(insertLayers([createImageLayer({ path })]));

  const copy = await app.store.dispatch(resizeProject(id, PRESET));

  expect(await app.services.assets.readOriginal(copy.id, path)).toEqual(bytes);
});

test.each([0, 12, -2])(
  'wrapped text with letter spacing %i keeps its lines',
  async (letterSpacing) => {
    const layer = createTextLayer({ text: 'The summer fair opens at noon', letterSpacing });
    const original = await addTestProject(app, { pages: [createPage({ layers: [layer] })] });
    const measureHeight = (text, project) =>
      getLayerBounds(text, app.services.renderer.getResources(project)).height;

    const copy = await app.store.dispatch(resizeProject(original.id, PRESET));

    const [resizedLayer] = await readLayers(copy.id);
    expect(measureHeight(resizedLayer, copy)).toBe(measureHeight(layer, original));
  },
);

test('cancelling leaves no copy', async () => {
  const { id } = await addBook();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(app.store.dispatch(resizeProject(id, PRESET, options))).rejects.toThrow(
    CancellationError,
  );

  expect(selectProjectSummaries(app.store.getState())).toHaveLength(1);
});
