import { runStorageWrite } from '../../storage/errors';
import { CancellationError, UserFacingError } from '../../utils/errors';
import { createApiError, createSessionConfig } from '../client';
import { buildUrl, ROUTES } from '../routes';
import { runWithStallTimeout } from '../stallTimeout';

/** @typedef {import('../schema').components['schemas']} Schemas */

// A native download exposes the status, but not the body with its error code.
const DOWNLOAD_ERROR_CODES = {
  403: 'passcode_required',
  404: 'share_not_found',
  429: 'rate_limited',
};

/** @returns {Promise<Schemas['ShareList']>} */
export async function fetchShares(apiClient, session, { signal } = {}) {
  const { data } = await apiClient.get(ROUTES.shares, createSessionConfig(session, { signal }));
  return data;
}

function createShareForm({ appendFormFile }, { bookUri, pageUris, annotationsUri }) {
  const form = new FormData();
  appendFormFile(form, 'book', { uri: bookUri, name: 'book.lambook', type: 'application/zip' });
  pageUris.forEach((uri, index) =>
    appendFormFile(form, 'pages', { uri, name: `${index}.jpg`, type: 'image/jpeg' }),
  );
  appendFormFile(form, 'annotations', {
    uri: annotationsUri,
    name: 'annotations.json',
    type: 'application/json',
  });
  return form;
}

/**
 * @param {object} upload `projectId`, `fileSystem`, and the `files` from `writeSharePackage`.
 * @returns {Promise<Schemas['ShareLink']>}
 */
export function uploadShare(apiClient, session, { projectId, fileSystem, files }, taskOptions) {
  return runWithStallTimeout(async ({ signal, onProgress }) => {
    const config = createSessionConfig(session, {
      signal,
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ loaded }) => onProgress(Math.min(1, loaded / files.byteCount)),
    });
    const form = createShareForm(fileSystem, files);
    const { data } = await apiClient.put(ROUTES.share(projectId), form, config);
    return data;
  }, taskOptions);
}

/**
 * @param {Schemas['ShareUpdate']} body
 * @returns {Promise<Schemas['ShareSummary']>}
 */
export async function updateShare(apiClient, session, projectId, body) {
  const config = createSessionConfig(session);
  const { data } = await apiClient.patch(ROUTES.share(projectId), body, config);
  return data;
}

export async function deleteShare(apiClient, session, projectId) {
  await apiClient.delete(ROUTES.share(projectId), createSessionConfig(session));
}

/**
 * @param {Schemas['UnlockRequest']} body
 * @returns {Promise<Schemas['UnlockResponse']>}
 */
export async function unlockShare(apiClient, token, body, { signal } = {}) {
  const { data } = await apiClient.post(ROUTES.unlockShare(token), body, { signal });
  return data;
}

/** Streams a shared `.lambook` to the file at `uri`; axios would hold all of it in memory. */
export async function downloadBook(fileSystem, { serverUrl, token, accessKey }, uri, taskOptions) {
  const url = buildUrl(serverUrl, ROUTES.sharedBook(token), { key: accessKey });
  try {
    await runStorageWrite(fileSystem, () =>
      runWithStallTimeout((options) => fileSystem.downloadFile(url, uri, options), taskOptions),
    );
  } catch (error) {
    if (error instanceof UserFacingError || error instanceof CancellationError) throw error;
    if (!error.status) throw createApiError('unreachable', error);
    throw createApiError(DOWNLOAD_ERROR_CODES[error.status] ?? 'server_error', error);
  }
}
