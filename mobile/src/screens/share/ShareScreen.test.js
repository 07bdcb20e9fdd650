import { screen, userEvent } from '@testing-library/react-native';

import { mockHttp } from '../../../test/support/httpMock';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { addTestProject, createTestApp } from '../../../test/support/testApp';
import { connectAccount } from '../../store/accountThunks';
import { updateShareInfo } from '../../store/projectThunks';
import ShareScreen from './ShareScreen';

const NEW_LINK = 'https://snipfold.test/v/new';
const FOREIGN_SHARE = {
  status: 'shared',
  error: null,
  webLink: 'https://snipfold.test/v/old',
  uploadedAt: '2027-01-01T00:00:00Z',
  serverUrl: 'https://snipfold.test',
  ownerEmail: 'anna@example.com',
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('updating another account’s share asks before it creates a second link', async () => {
  const app = await createTestApp();
  const { id: projectId } = await addTestProject(app, { project: { type: 'book' } });
  mockHttp(app.services.apiClient, {
    'POST /auth/verify': { data: { token: 'token' } },
    'GET /shares': { data: { shares: [], usedBytes: 0, quotaBytes: 1e9 } },
    [`PUT /shares/${projectId}`]: { data: { fileId: 'f_1', webLink: NEW_LINK } },
  });
  await app.store.dispatch(updateShareInfo(projectId, FOREIGN_SHARE));
  await app.store.dispatch(connectAccount('ben@example.com', '123456'));
  renderWithApp(<ShareScreen route={{ params: { projectId } }} />, app);

  await pressButton('Update shared book');
  await screen.findByText(/sign in as anna@example.com/);
  await pressButton('Create a new link');

  expect(await screen.findByText(NEW_LINK, {}, { timeout: 10_000 })).toBeOnTheScreen();
});
