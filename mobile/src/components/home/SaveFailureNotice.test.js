import { act, screen } from '@testing-library/react-native';

import { createShapeLayer } from '../../../test/support/builders';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp, openTestProject } from '../../../test/support/testApp';
import { insertLayers } from '../../store/editThunks';
import { saveOpenProject } from '../../store/openProjectThunks';
import { deleteProject } from '../../store/projectThunks';
import SaveFailureNotice from './SaveFailureNotice';

let app;
let summary;

beforeEach(async () => {
  app = await createTestApp();
  summary = await openTestProject(app, { project: { title: 'Summer' } });
  app.store.dispatch(insertLayers([createShapeLayer()]));
  app.device.disk.capacityBytes = app.device.disk.getUsedBytes();
  await Promise.allSettled([app.store.dispatch(saveOpenProject())]);
  renderWithApp(<SaveFailureNotice />, app);
});

test('the notice names the project whose save failed', () => {
  expect(screen.getByRole('alert')).toHaveTextContent(/Not enough space.*“Summer”/);
});

test('a completed save removes the notice', async () => {
  app.device.disk.capacityBytes = Infinity;

  await act(() => app.store.dispatch(saveOpenProject()));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('deleting the project removes the notice', async () => {
  await act(() => app.store.dispatch(deleteProject(summary.id)));

  expect(screen.queryByRole('alert')).toBeNull();
});
