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
  const { rerender } = renderWithApp(
    <PresentingBar projectId="book" pageIndex={0} isPresenting />,
    app,
  );
  const allowScreenLock = app.device.keepAwake.preventScreenLock.mock.results[0].value;
  expect(allowScreenLock).not.toHaveBeenCalled();

  rerender(<PresentingBar projectId="book" pageIndex={0} isPresenting={false} />);

  expect(allowScreenLock).toHaveBeenCalled();
});
