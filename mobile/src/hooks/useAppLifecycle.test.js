import { renderHook, waitFor } from '@testing-library/react-native';

import { createShapeLayer } from '../../test/support/builders';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { createPage } from '../document/factories';
import { insertLayers } from '../store/editThunks';
import useAppLifecycle from './useAppLifecycle';

test('moving to the background saves without the autosave delay', async () => {
  const app = await createTestApp();
  const page = createPage();
  const { id } = await openTestProject(app, { pages: [page] });
  const { result } = renderHook(() => useAppLifecycle(app.store, app.device));
  await waitFor(() => expect(result.current).toBe(true));
  app.store.dispatch(insertLayers([createShapeLayer()]));

  await app.device.appState.moveToBackground();

  expect((await app.services.projects.readPage(id, page.id)).layers).toHaveLength(1);
});
