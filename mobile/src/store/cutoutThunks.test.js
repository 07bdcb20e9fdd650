import { createImageLayer } from '../../test/support/builders';
import { mockHttp, waitForAbort } from '../../test/support/httpMock';
import { createPhotoBytes, readPixels } from '../../test/support/rendering';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { CancellationError } from '../utils/errors';
import { removeBackground } from './cutoutThunks';
import { editUndone, selectCurrentPage } from './editorSlice';
import { insertLayers } from './editThunks';

const ROUTE = 'POST /media/remove-background';
// From left to right: a green background, an edge that mixes both, and a white subject.
const PHOTO_COLORS = [['#00FF00', '#80FF80', '#FFFFFF', '#FFFFFF']];
// The server's answer has the subject's color at the edge, and omits the opaque interior.
const EDGE_COLORS = [['#00000000', '#FFFFFF80', '#FFFFFF', '#000000']];

let app;
let projectId;

const getLayer = () => selectCurrentPage(app.store.getState()).layers[0];
const startRemoval = (options) => app.store.dispatch(removeBackground('photo', options));
const encodeText = (text) => new TextEncoder().encode(text).buffer;

function createEdgesResponse() {
  return { data: createPhotoBytes({ width: 400, height: 40, colors: EDGE_COLORS }).buffer };
}

async function addPhoto({ props, fields, colors = PHOTO_COLORS } = {}) {
  const bytes = createPhotoBytes({ width: 2000, height: 200, colors });
  const path = await app.services.assets.addBytes(projectId, bytes, 'png');
  const source = { path, sourceWidth: 2000, sourceHeight: 200 };
  const layer = createImageLayer({ ...source, ...props }, { id: 'photo', ...fields });
  app.store.dispatch(insertLayers([layer]));
  return getLayer();
}

async function readCutoutPixels() {
  const { currentPath } = getLayer().props;
  return readPixels(await app.services.assets.readOriginal(projectId, currentPath));
}

/** Removes the background, and resolves to the pixels that the server received. */
async function captureUpload() {
  let bytes;
  mockHttp(app.services.apiClient, {
    async [ROUTE]() {
      const uri = app.device.disk.listFiles().find((file) => file.endsWith('/photo.jpg'));
      bytes = await app.device.fileSystem.readBytes(uri);
      return createEdgesResponse();
    },
  });
  await startRemoval();
  return readPixels(bytes);
}

beforeEach(async () => {
  app = await createTestApp();
  ({ id: projectId } = await openTestProject(app));
  mockHttp(app.services.apiClient, { [ROUTE]: createEdgesResponse });
});

afterEach(() => jest.useRealTimers());

describe('the upload', () => {
  test('is the whole photo at 1600 px, whatever the crop and the filter', async () => {
    await addPhoto({ props: { crop: { x: 0.5, y: 0, w: 0.5, h: 1 }, filter: 'mono' } });

    const upload = await captureUpload();

    expect([upload.width, upload.height]).toEqual([1600, 160]);
    expect(upload.getChannels(100, 80)[1]).toBeGreaterThan(250);
  });

  test('shows transparent pixels as gray', async () => {
    await addPhoto({ colors: [['#00000000', '#000000']] });

    expect((await captureUpload()).getColor(100, 80)).toBe('#808080');
  });

  test('is deleted afterwards', async () => {
    await addPhoto();

    await startRemoval();

    expect(app.device.disk.listFiles().filter((uri) => uri.endsWith('/photo.jpg'))).toEqual([]);
  });
});

describe('the cut-out', () => {
  test('has the size of the original', async () => {
    await addPhoto();

    await startRemoval();

    expect(await readCutoutPixels()).toMatchObject({ width: 2000, height: 200 });
  });

  test.each([
    ['no trace of the background', 250, '#00000000'],
    ['no green in a soft edge', 750, '#FFFFFF80'],
    ['the colors of the original inside the subject', 1750, '#FFFFFF'],
  ])('has %s', async (description, x, expectedColor) => {
    await addPhoto();

    await startRemoval();

    expect((await readCutoutPixels()).getColor(x, 100)).toBe(expectedColor);
  });

  test('lacks what was erased before', async () => {
    await addPhoto({ props: { maskStrokes: [{ tool: 'erase', size: 0.02, points: [0.9, 0.5] }] } });

    await startRemoval();

    expect((await readCutoutPixels()).getColor(1800, 100)).toBe('#00000000');
  });

  test('gets no background back from an earlier restore stroke', async () => {
    await addPhoto({ props: { maskStrokes: [{ tool: 'restore', size: 1, points: [0.1, 0.5] }] } });

    await startRemoval();

    expect(getLayer().props.maskStrokes).toEqual([]);
    expect((await readCutoutPixels()).getColor(200, 100)).toBe('#00000000');
  });
});

test('only currentPath and bgRemoved change', async () => {
  const before = await addPhoto({
    props: { crop: { x: 0.25, y: 0, w: 0.5, h: 1 }, rotation90: 1, flipped: true, filter: 'sepia' },
    fields: { x: 30, y: 40, scale: 2, rotation: 15 },
  });

  await startRemoval();

  const currentPath = expect.not.stringContaining(before.props.originalPath);
  expect(getLayer()).toEqual({
    ...before,
    props: { ...before.props, currentPath, bgRemoved: true },
  });
});

test('one undo brings the original back', async () => {
  const before = await addPhoto();
  await startRemoval();

  app.store.dispatch(editUndone());

  expect(getLayer()).toBe(before);
});

test.each([
  ['no_subject', { status: 422, data: encodeText('{"code":"no_subject"}') }],
  ['removal_unavailable', { status: 503, data: encodeText('{"code":"removal_unavailable"}') }],
  ['server_error', { headers: { 'content-type': 'text/html' }, data: encodeText('<p>Sign in') }],
])('a %s failure leaves the layer unchanged', async (code, response) => {
  const before = await addPhoto();
  mockHttp(app.services.apiClient, { [ROUTE]: response });

  await expect(startRemoval()).rejects.toMatchObject({ code });

  expect(getLayer()).toBe(before);
});

test('the request is aborted after 30 s', async () => {
  await addPhoto();
  const requestStarted = new Promise((resolve) =>
    mockHttp(app.services.apiClient, {
      [ROUTE](request) {
        resolve(request);
        return waitForAbort(request);
      },
    }),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const failure = startRemoval().catch((error) => error);
  const { signal } = await requestStarted;

  jest.advanceTimersByTime(29_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('Cancel after the answer has arrived leaves the layer unchanged', async () => {
  const before = await addPhoto();
  const controller = new AbortController();
  mockHttp(app.services.apiClient, {
    [ROUTE]() {
      setTimeout(() => controller.abort(), 0);
      return createEdgesResponse();
    },
  });

  await expect(startRemoval({ signal: controller.signal })).rejects.toThrow(CancellationError);

  expect(getLayer()).toBe(before);
});

test('Cancel does not wait for the PNG encoder', async () => {
  await addPhoto();
  const controller = new AbortController();
  app.device.backgroundThread.runWorklet.mockImplementation(() => {
    setTimeout(() => controller.abort(), 0);
    return new Promise(() => {});
  });

  await expect(startRemoval({ signal: controller.signal })).rejects.toThrow(CancellationError);
});

test('an answer that arrives after another project has opened changes nothing there', async () => {
  const layer = await addPhoto();
  const pages = [selectCurrentPage(app.store.getState())];
  mockHttp(app.services.apiClient, {
    [ROUTE]: () => openTestProject(app, { pages }).then(createEdgesResponse),
  });

  await expect(startRemoval()).rejects.toThrow(CancellationError);

  expect(getLayer()).toEqual(layer);
});
