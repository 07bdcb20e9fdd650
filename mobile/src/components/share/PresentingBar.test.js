import { screen, userEvent } from '@testing-library/react-native';

import { mockHttp } from '../../../test/support/httpMock';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp } from '../../../test/support/testApp';
import { connectAccount } from '../../store/accountThunks';
import PresentingBar from './PresentingBar';

test('the screen stays on until presenting stops', async () => {
  const app = await createTestApp();
  mockHttp(app.services.apiClient, {
    'POST /auth/verify': { data: { token: 'token' } },
    'GET /shares': () => new Promise(() => {}),
  });
  await app.store.dispatch(connectAccount('anna@example.com', '123456'));
  renderWithApp(<PresentingBar projectId="book" pageIndex={0} isInitiallyPresenting />, app);
  const allowScreenLock = app.device.keepAwake.preventScreenLock.mock.results[0].value;
  expect(allowScreenLock).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Stop presenting' }));

  expect(allowScreenLock).toHaveBeenCalled();
});
