import { AxiosError, CanceledError } from 'axios';

const JSON_HEADERS = { 'content-type': 'application/json' };

export const createErrorResponse = (status, code) => ({ status, data: { code, detail: code } });

/** A handler that never answers, and rejects when its request is aborted. */
export function waitForAbort({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
  });
}

/**
 * Replaces the client's transport, and returns the list that collects its requests.
 *
 * @param {object} handlers By `METHOD /path`: a `{ status?, data?, headers? }` response, or a
 *   function from the request to one. Any other request fails as a network error.
 */
export function mockHttp(apiClient, handlers) {
  const requests = [];
  apiClient.defaults.adapter = async (config) => {
    requests.push(config);
    const handler = handlers[`${config.method.toUpperCase()} ${config.url}`];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const result = typeof handler === 'function' ? await handler(config) : handler;
    const response = { status: 200, headers: JSON_HEADERS, config, ...result };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return requests;
}
