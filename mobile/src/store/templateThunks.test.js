import { writeTestPhoto } from '../../test/support/memoryDevice';
import { createTestApp } from '../../test/support/testApp';
import { getLayerBounds } from '../rendering';
import { findTemplate } from '../templates';
import themes from '../templates/themes';
import { CancellationError } from '../utils/errors';
import { readProject } from './projectThunks';
import { createFromTemplate, createPhotoBook } from './templateThunks';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

// A photo's width identifies it.
const writePhotos = (widths) =>
  Promise.all(widths.map((width) => writeTestPhoto(app.device, { width })));

const dispatchPhotoBook = (fields, task) =>
  app.store.dispatch(createPhotoBook({ title: 'Trip', theme: themes[0], ...fields }, task));

async function readLayers(summary) {
  const { pageIds, readPage } = await app.store.dispatch(readProject(summary.id));
  const pages = await Promise.all(pageIds.map(readPage));
  return pages.flatMap((page) => page.layers);
}

/** An empty frame gives undefined. */
async function readPhotoWidths(summary) {
  const layers = await readLayers(summary);
  return layers.filter(({ kind }) => kind === 'image').map(({ props }) => props.sourceWidth);
}

describe('createFromTemplate', () => {
  const dispatchTemplate = (templateId, uris, options) =>
    app.store.dispatch(createFromTemplate(findTemplate(templateId), uris, options));

  test('takes a title and a size in place of the template’s', async () => {
    const size = { width: 2480, height: 3508 };

    const { summary } = await dispatchTemplate('recipe-book', [], { title: 'Soups', size });

    expect(summary).toMatchObject({ title: 'Soups', ...size });
  });

  test('fills frames in order across pages, and leaves the rest empty', async () => {
    const { summary } = await dispatchTemplate('recipe-book', await writePhotos([41, 42, 43]));

    expect(await readPhotoWidths(summary)).toEqual([41, 42, 43, undefined, undefined]);
  });

  test('imports no more photos than there are frames', async () => {
    const { photos } = await dispatchTemplate('jazz-night', await writePhotos([41, 42]));

    expect(photos).toMatchObject([{ width: 41 }]);
  });
});

describe('createPhotoBook', () => {
  test('skips an unreadable photo and reports its index', async () => {
    const uris = await writePhotos([41, 42, 43]);
    await app.device.fileSystem.writeFile(uris[0], 'not an image at all');

    const { summary, unreadableIndexes } = await dispatchPhotoBook({ uris });

    expect(unreadableIndexes).toEqual([0]);
    expect(await readPhotoWidths(summary)).toEqual([42, 42, 43]);
  });

  test('keeps 4000 px of a large photo', async () => {
    const { photos } = await dispatchPhotoBook({ uris: await writePhotos([4400]) });

    expect(photos).toMatchObject([{ width: 4000 }]);
  });

  test('rejects when no photo is readable', async () => {
    const uris = await writePhotos([41]);
    await app.device.fileSystem.writeFile(uris[0], 'not an image at all');

    await expect(dispatchPhotoBook({ uris })).rejects.toMatchObject({ code: 'unreadable_photo' });
  });

  test('reports progress for each photo', async () => {
    const onProgress = jest.fn();

    await dispatchPhotoBook({ uris: await writePhotos([41, 42]) }, { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [0, 'Photo 1 of 2'],
      [0.5, 'Photo 2 of 2'],
    ]);
  });

  test('a cancel leaves the picked files and nothing else', async () => {
    const uris = await writePhotos([41, 42, 43]);
    const initialFiles = app.device.disk.listFiles();
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(dispatchPhotoBook({ uris }, task)).rejects.toThrow(CancellationError);

    expect(app.device.disk.listFiles()).toEqual(initialFiles);
  });

  test.each(themes)('a title of 60 wide characters fits the $id cover', async (theme) => {
    const title = 'WWWWWWWWWWW '.repeat(4).padEnd(60, 'W');
    const [, , , boxHeight] = theme.title.box;

    const { summary } = await dispatchPhotoBook({ title, theme, uris: await writePhotos([41]) });

    const titleLayer = (await readLayers(summary)).find(({ kind }) => kind === 'text');
    const bounds = getLayerBounds(titleLayer, app.services.renderer.getResources(summary));
    expect(bounds.height).toBeLessThanOrEqual(boxHeight);
  });
});
