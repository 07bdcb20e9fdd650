import { AxiosError } from 'axios';

import { createErrorResponse, mockHttp } from '../../test/support/httpMock';
import { CancellationError } from '../utils/errors';
import { createApiClient, createSessionConfig } from './client';

function createMockedClient(response, { serverUrl = 'https://snipfold.test' } = {}) {
  const client = createApiClient({ getServerUrl: () => serverUrl, allowsHttp: false });
  return { client, requests: mockHttp(client, { 'GET /route': response }) };
}

test('a request has a 10 s timeout by default', async () => {
  const { client, requests } = createMockedClient({});

  await client.get('/route');

  expect(requests).toMatchObject([{ baseURL: 'https://snipfold.test', timeout: 10_000 }]);
});

test('an authenticated request goes to the server that issued its token', async () => {
  const { client, requests } = createMockedClient({});

  await client.get('/route', createSessionConfig({ serverUrl: 'https://issuer.test', token: 't' }));

  expect(requests[0].baseURL).toBe('https://issuer.test');
  expect(requests[0].headers.Authorization).toBe('Bearer t');
});

test.each([
  [null, 'server_not_set'],
  ['http://snipfold.test', 'insecure_server'],
])('the server URL %s fails as %s without a request', async (serverUrl, code) => {
  const { client, requests } = createMockedClient({}, { serverUrl });

  await expect(client.get('/route')).rejects.toMatchObject({ code });
  expect(requests).toEqual([]);
});

test.each([
  ['a known code', createErrorResponse(413, 'quota_exceeded'), 'Your drive is full'],
  ['an unknown code', createErrorResponse(500, 'unlisted_code'), 'The server had a problem'],
  [
    'a proxy’s HTML page',
    { status: 502, headers: { 'content-type': 'text/html' }, data: '<h1>Bad Gateway</h1>' },
    'The server had a problem',
  ],
  ['no connection', undefined, 'Can’t reach the server'],
  [
    'a timeout',
    () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
    'The server took too long',
  ],
])('%s is described in the user’s words', async (name, response, title) => {
  const { client } = createMockedClient(response);

  await expect(client.get('/route')).rejects.toMatchObject({ title });
});

test('the error code of a binary request is read from its bytes', async () => {
  const data = new TextEncoder().encode('{"code":"no_subject"}');
  const { client } = createMockedClient({ status: 422, data });

  const request = client.get('/route', { responseType: 'arraybuffer' });

  await expect(request).rejects.toMatchObject({ code: 'no_subject' });
});

test('an aborted request is a cancellation', async () => {
  const { client } = createMockedClient({});
  const controller = new AbortController();
  controller.abort();

  const request = client.get('/route', { signal: controller.signal });

  await expect(request).rejects.toBeInstanceOf(CancellationError);
});
