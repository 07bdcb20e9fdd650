import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';

import { createShapeLayer } from '../../../test/support/builders';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { addTestProject, createTestApp } from '../../../test/support/testApp';
import { createPage } from '../../document/factories';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { insertLayers } from '../../store/editThunks';
import OpenProjectGate from './OpenProjectGate';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function BlankPage() {
  const { layers } = useSelector(selectCurrentPage);
  if (layers.length > 0) throw new Error('Injected render error');
  return <Text>Blank page</Text>;
}

function renderGate(projectId) {
  renderWithApp(
    <OpenProjectGate projectId={projectId}>
      <BlankPage />
    </OpenProjectGate>,
    app,
  );
}

test('an unknown id shows "Project not found"', async () => {
  renderGate('unknown');

  expect(await screen.findByText('Project not found')).toBeOnTheScreen();
});

test('"Try again" opens the project after a failed read', async () => {
  const { id } = await addTestProject(app);
  jest.spyOn(app.device.fileSystem, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  renderGate(id);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Blank page')).toBeOnTheScreen();
});

test('a render error saves the unsaved edits', async () => {
  const page = createPage();
  const { id } = await addTestProject(app, { pages: [page] });
  renderGate(id);
  await screen.findByText('Blank page');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await act(async () => app.store.dispatch(insertLayers([createShapeLayer()])));
  consoleError.mockRestore();

  await waitFor(() => expect(selectOpenProject(app.store.getState())).toBeNull());
  expect((await app.services.projects.readPage(id, page.id)).layers).toHaveLength(1);
});
