import { act, renderHook } from '@testing-library/react-native';

import { createImageLayer, createTestProject } from '../../test/support/builders';
import { createPhotoBytes, createTestRenderer } from '../../test/support/rendering';
import { ServicesContext } from '../context/ServicesContext';
import { createPage } from '../document/factories';
import { listScreenRequests } from '../rendering';
import useRenderResources from './useRenderResources';

const project = createTestProject();
const page = createPage({ layers: [createImageLayer({ path: 'assets/photo.png' })] });

let renderer;

beforeEach(async () => {
  renderer = createTestRenderer({ photos: { 'assets/photo.png': createPhotoBytes() } });
  await renderer.photos.leasePhotos(project.id, listScreenRequests(page, project, 1)).loading;
});

function renderResources() {
  const services = { renderer };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(() => useRenderResources(project, page, { pixelScale: 1 }), { wrapper }).result;
}

test('a photo that another lease loads between the render and the effect causes a redraw', async () => {
  const findPhoto = jest.spyOn(renderer.photos, 'findPhoto').mockReturnValue(undefined);
  const result = renderResources();
  const { photoVersion } = result.current;

  await act(async () => findPhoto.mockRestore());

  expect(result.current.photoVersion).not.toBe(photoVersion);
});

test('a photo that was loaded before the render causes no redraw', async () => {
  const result = renderResources();
  const { photoVersion } = result.current;

  await act(async () => {});

  expect(result.current.photoVersion).toBe(photoVersion);
});
