import { AxiosError, create as createAxios, isCancel } from 'axios';

import { CancellationError, UserFacingError } from '../utils/errors';
import { ERROR_MESSAGES } from './errorMessages';

const DEFAULT_TIMEOUT_MS = 10_000;

export function createApiError(code, cause) {
  const messages = ERROR_MESSAGES[code] ?? ERROR_MESSAGES.server_error;
  return new UserFacingError(`API request failed with code ${code}`, { ...messages, code, cause });
}

function getErrorCode({ response, code, config }) {
  if (!response) return code === AxiosError.ECONNABORTED ? 'timeout' : 'unreachable';
  // A reverse proxy answers with its own HTML page.
  if (!response.headers['content-type']?.includes('application/json')) return 'server_error';
  const isBinary = config.responseType === 'arraybuffer';
  return (isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data).code;
}

function convertError(error) {
  if (isCancel(error)) return new CancellationError();
  return error.isAxiosError ? createApiError(getErrorCode(error), error) : error;
}

/**
 * Returns an axios instance that rejects with a `UserFacingError`, whose `code` is the server's or
 * the client's own, or with a `CancellationError`.
 *
 * @param {object} options
 * @param {() => string | null} options.getServerUrl Read at each request that sets no `baseURL`.
 * @param {boolean} options.allowsHttp False in a release build, which accepts only HTTPS.
 */
export function createApiClient({ getServerUrl, allowsHttp }) {
  const client = createAxios({ timeout: DEFAULT_TIMEOUT_MS });
  client.interceptors.request.use((config) => {
    const baseURL = config.baseURL ?? getServerUrl();
    if (!baseURL) throw createApiError('server_not_set');
    if (!allowsHttp && !baseURL.startsWith('https://')) throw createApiError('insecure_server');
    return { ...config, baseURL };
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(convertError(error)));
  return client;
}

/**
 * Returns the config of an authenticated request. It names the server that issued the token, so
 * the token reaches no other server even if the setting changes meanwhile.
 *
 * @param {{ serverUrl: string, token: string }} session
 */
export function createSessionConfig({ serverUrl, token }, config = {}) {
  const headers = { ...config.headers, Authorization: `Bearer ${token}` };
  return { ...config, baseURL: serverUrl, headers };
}
