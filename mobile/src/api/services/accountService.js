import { createApiError, createSessionConfig } from '../client';
import { ROUTES } from '../routes';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** Rejects unless a Snipfold server answers at `serverUrl`. */
export async function checkServer(apiClient, serverUrl, { signal } = {}) {
  /** @type {{ data: Schemas['HealthResponse'] }} */
  const { data } = await apiClient.get(ROUTES.health, {
    baseURL: serverUrl,
    signal,
    validateStatus: (status) => status < 500,
  });
  if (data?.service !== 'snipfold') throw createApiError('unknown_server');
}

/** @param {Schemas['CodeRequest']} body */
export async function requestSignInCode(apiClient, body) {
  await apiClient.post(ROUTES.requestCode, body);
}

/**
 * @param {Schemas['CodeVerification']} body
 * @returns {Promise<Schemas['SessionResponse'] & { serverUrl: string }>}
 */
export async function createSession(apiClient, body) {
  const { data, config } = await apiClient.post(ROUTES.verifyCode, body);
  return { serverUrl: config.baseURL, token: data.token, revocationToken: data.revocationToken };
}

export async function deleteSession(apiClient, { serverUrl, revocationToken }) {
  const config = createSessionConfig({ serverUrl, token: revocationToken });
  await apiClient.delete(ROUTES.session, config);
}

export async function deleteAccount(apiClient, session) {
  await apiClient.delete(ROUTES.account, createSessionConfig(session));
}
