import { createErrorResponse, mockHttp } from '../../test/support/httpMock';
import { createTestApp } from '../../test/support/testApp';
import {
  changeServer,
  connectAccount,
  disconnectAccount,
  selectDriveAccount,
} from './accountThunks';
import { sendQueuedRevocations } from './revocationThunks';
import { refreshShares } from './shareThunks';

const HEALTH = { data: { service: 'snipfold', status: 'ok' } };
const TOKENS = { token: 'secret-token', revocationToken: 'revocation-token' };

let app;

const getAccount = () => selectDriveAccount(app.store.getState());
const mockServer = (handlers) => mockHttp(app.services.apiClient, handlers);
const readAllValues = async (store) =>
  JSON.stringify(await store.multiGet(await store.getAllKeys()));

beforeEach(async () => {
  app = await createTestApp();
  mockServer({ 'POST /auth/verify': { data: TOKENS } });
  await app.store.dispatch(connectAccount(' Name@Example.com ', '123456'));
});

test('the account has the normalized email after a restart', async () => {
  app = await app.restart();

  expect(getAccount().email).toBe('name@example.com');
});

test('the token is only in secure storage', async () => {
  expect(await readAllValues(app.device.secureStore)).toContain('secret-token');
  expect(await readAllValues(app.device.keyValueStore)).not.toContain('secret-token');
  expect(JSON.stringify(app.store.getState())).not.toContain('secret-token');
});

test('a 401 signs the user out', async () => {
  mockServer({ 'GET /shares': createErrorResponse(401, 'unauthorized') });

  await expect(app.store.dispatch(refreshShares())).rejects.toMatchObject({ code: 'unauthorized' });

  expect(getAccount()).toBeNull();
});

test('disconnecting offline deletes the token', async () => {
  mockServer({});

  await app.store.dispatch(disconnectAccount());

  expect(await app.device.secureStore.getAllKeys()).toEqual([]);
  expect(await readAllValues(app.device.keyValueStore)).not.toContain('secret-token');
});

test('a session that was disconnected offline is revoked once, after a restart', async () => {
  mockServer({});
  await app.store.dispatch(disconnectAccount());
  app = await app.restart();
  const requests = mockServer({ 'DELETE /auth/session': {} });

  await app.store.dispatch(sendQueuedRevocations());
  await app.store.dispatch(sendQueuedRevocations());

  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer revocation-token']);
});

test('changing the server revokes the token at the old one, and sends none to the new one', async () => {
  const requests = mockServer({ 'GET /health': HEALTH, 'DELETE /auth/session': {} });

  await app.store.dispatch(changeServer('School.test/'));

  expect(requests.map(({ baseURL, headers }) => [baseURL, headers.Authorization])).toEqual([
    ['https://school.test', undefined],
    ['https://snipfold.test', 'Bearer revocation-token'],
  ]);
  expect(getAccount()).toBeNull();
});

test('entering the current server again keeps the account', async () => {
  mockServer({ 'GET /health': HEALTH });

  await app.store.dispatch(changeServer('snipfold.test'));

  expect(getAccount()).not.toBeNull();
});

test('an address without a Snipfold server changes nothing', async () => {
  mockServer({ 'GET /health': { status: 404, data: 'Not found' } });

  const change = app.store.dispatch(changeServer('school.test'));

  await expect(change).rejects.toMatchObject({ code: 'unknown_server' });
  expect(app.services.getServerUrl()).toBe('https://snipfold.test');
  expect(getAccount()).not.toBeNull();
});

test('the token is not sent to a later build’s different default server', async () => {
  app = await createTestApp({ device: app.device, serverUrl: 'https://other.test' });
  const requests = mockServer({});

  await expect(app.store.dispatch(refreshShares())).rejects.toMatchObject({ code: 'unauthorized' });

  expect(requests).toEqual([]);
});
