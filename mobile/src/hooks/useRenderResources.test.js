import { useNetInfo } from '@react-native-community/netinfo';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createImageLayer, createTestProject, createTextLayer } from '../../test/support/builders';
import { createPhotoBytes, createTestRenderer, readTestFont } from '../../test/support/rendering';
import { ServicesContext } from '../context/ServicesContext';
import { listMissingFonts } from '../rendering';
import { yieldToEventLoop } from '../utils/scheduling';
import useRenderResources from './useRenderResources';

const project = createTestProject();
const photos = { 'assets/photo.jpg': createPhotoBytes() };

function renderResourcesHook(renderer, layers) {
  return renderHook((page) => useRenderResources(project, page), {
    initialProps: { layers },
    wrapper: ({ children }) => <ServicesContext value={{ renderer }}>{children}</ServicesContext>,
  });
}

test('the resources change when a photo arrives', async () => {
  const { result } = renderResourcesHook(createTestRenderer({ photos }), [createImageLayer()]);
  const initialResources = result.current;

  await act(yieldToEventLoop);

  expect(result.current === initialResources).toBe(false);
  expect(result.current.getPhoto('assets/photo.jpg').width()).toBe(100);
});

test('the resources stay the same when a layer moves', async () => {
  const layer = createImageLayer();
  const { result, rerender } = renderResourcesHook(createTestRenderer({ photos }), [layer]);
  await act(yieldToEventLoop);
  const loadedResources = result.current;

  rerender({ layers: [{ ...layer, x: 50 }] });
  await act(yieldToEventLoop);

  expect(result.current === loadedResources).toBe(true);
});

describe('a photo that another view has leased', () => {
  const layers = [createImageLayer()];
  let renderer;

  beforeEach(async () => {
    renderer = createTestRenderer({ photos });
    renderResourcesHook(renderer, layers);
    await act(yieldToEventLoop);
  });

  test('changes the resources if it arrived between the render and the effect', async () => {
    const findPhoto = jest.spyOn(renderer.photos, 'findPhoto').mockReturnValue(undefined);
    const { result } = renderResourcesHook(renderer, layers);
    const initialResources = result.current;

    await act(async () => findPhoto.mockRestore());

    expect(result.current === initialResources).toBe(false);
  });

  test('leaves the resources the same if it arrived before the render', async () => {
    const { result } = renderResourcesHook(renderer, layers);
    const initialResources = result.current;

    await act(yieldToEventLoop);

    expect(result.current === initialResources).toBe(true);
  });
});

test('unmounting lets the cache evict the photos', async () => {
  const bytes = createPhotoBytes({ width: 1600, height: 1600, format: 'jpeg' });
  const renderer = createTestRenderer({ readPhotoProxy: async () => bytes });
  const layers = [0, 1, 2].map((index) => createImageLayer({ path: `assets/${index}`, w: 400 }));
  const { unmount } = renderResourcesHook(renderer, layers);
  await act(yieldToEventLoop);
  const mountedByteCount = renderer.photos.getDecodedByteCount();

  unmount();
  await yieldToEventLoop();

  expect(renderer.photos.getDecodedByteCount()).toBeLessThan(mountedByteCount);
});

test('a missing font loads when the connection returns', async () => {
  const readFont = jest.fn(readTestFont).mockRejectedValueOnce(new Error('Offline'));
  const layers = [createTextLayer()];
  useNetInfo.mockReturnValue({ isConnected: false });
  const { result, rerender } = renderResourcesHook(createTestRenderer({ readFont }), layers);
  await act(yieldToEventLoop);
  expect(listMissingFonts(layers, result.current)).toEqual(['Montserrat']);

  useNetInfo.mockReturnValue({ isConnected: true });
  rerender({ layers });

  await waitFor(() => expect(listMissingFonts(layers, result.current)).toEqual([]));
});
