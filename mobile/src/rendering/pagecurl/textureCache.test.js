import { throwIfCancelled } from '../../utils/errors';
import { createBookLayout } from './bookLayout';
import { createTextureCache } from './textureCache';
import { listTextureRequests } from './textureRequests';

jest.useFakeTimers();

const RENDER_MS = 10;
const layout = createBookLayout(
  { width: 400, height: 400, pageCount: 200, coverStyle: 'soft' },
  { x: 0, y: 0, width: 280, height: 600 },
  2,
);

function listRequests(position) {
  return listTextureRequests(layout, { pendingIndex: null, zoomScale: 1, ...position });
}

function createTestCache({ failingPageIndex } = {}) {
  const output = { textures: {}, unusedImages: [], onError: jest.fn() };
  const cache = createTextureCache({
    async renderTexture(request, signal) {
      await new Promise((resolve) => setTimeout(resolve, RENDER_MS));
      throwIfCancelled(signal);
      if (request.pageIndex === failingPageIndex) throw new Error('Unreadable page');
      return { ...request, dispose: jest.fn() };
    },
    onChange(textures, unusedImages) {
      output.textures = textures;
      output.unusedImages.push(...unusedImages);
    },
    onError: output.onError,
  });

  async function renderPosition(position) {
    cache.setRequests(listRequests(position));
    await jest.runAllTimersAsync();
  }
  return { cache, output, renderPosition };
}

const listPageIndexes = (requests) => requests.map((request) => request.pageIndex);

test('the current page is requested first, then its neighbors by distance', () => {
  expect(listPageIndexes(listRequests({ viewIndex: 50 }))).toEqual([50, 51, 49, 52, 48, 53, 47]);
});

test('a pending jump keeps the current page and requests the neighbors of its target', () => {
  const requests = listRequests({ viewIndex: 0, pendingIndex: 199 });

  expect(listPageIndexes(requests)).toEqual([0, 199, 198, 197, 196]);
});

test('zooming raises the resolution of the current page only', () => {
  const requests = listRequests({ viewIndex: 0, zoomScale: 2 });

  expect(requests.map((request) => request.width)).toEqual([1000, 500, 500, 500]);
});

test('the texture of a page that is no longer near is released', async () => {
  const { output, renderPosition } = createTestCache();
  await renderPosition({ viewIndex: 50 });

  await renderPosition({ viewIndex: 51 });

  expect(listPageIndexes(output.unusedImages)).toEqual([47]);
  expect(Object.keys(output.textures)).toHaveLength(7);
});

test('a page keeps its texture until a sharper one is ready', async () => {
  const { cache, output, renderPosition } = createTestCache();
  await renderPosition({ viewIndex: 0 });

  cache.setRequests(listRequests({ viewIndex: 0, zoomScale: 2 }));

  expect(output.textures[0].width).toBe(500);
  await jest.runAllTimersAsync();
  expect(output.textures[0].width).toBe(1000);
});

test('a pause cancels the render in progress and starts no other', async () => {
  const { cache, output } = createTestCache();
  cache.setRequests(listRequests({ viewIndex: 0 }));

  cache.pauseRendering();
  await jest.runAllTimersAsync();

  expect(output.textures).toEqual({});
  expect(output.onError).not.toHaveBeenCalled();
});

test('a page that fails to render is reported once and gets a null texture', async () => {
  const { output, renderPosition } = createTestCache({ failingPageIndex: 1 });

  await renderPosition({ viewIndex: 0 });

  expect(output.textures[1]).toBeNull();
  expect(output.onError).toHaveBeenCalledTimes(1);
});

test('a released cache stays empty after a late request', async () => {
  const { cache, output, renderPosition } = createTestCache();
  await renderPosition({ viewIndex: 0 });
  cache.releaseTextures();

  await renderPosition({ viewIndex: 1 });

  expect(output.textures).toEqual({});
});
