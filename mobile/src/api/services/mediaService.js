import { ROUTES } from '../routes';
import { runWithStallTimeout } from '../stallTimeout';

/** @typedef {import('../schema').operations['remove_background']} RemoveBackground */

const REMOVAL_TIMEOUT_MS = 30_000;

/** Resolves to a PNG of the upload's size, with the subject's alpha and the colors of its edges. */
export async function fetchCutoutEdges(apiClient, { fileSystem, uri }, { signal } = {}) {
  const form = new FormData();
  fileSystem.appendFormFile(form, 'image', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  /** @type {RemoveBackground['parameters']['query']} */
  const params = { output: 'edges' };

  // No progress is reported, so the limit is on the whole request. On iOS, the request's own
  // timeout would restart whenever data moves.
  const { data } = await runWithStallTimeout(
    (transfer) =>
      apiClient.post(ROUTES.removeBackground, form, {
        params,
        signal: transfer.signal,
        timeout: 0,
        headers: { 'Content-Type': 'multipart/form-data' },
        responseType: 'arraybuffer',
      }),
    { signal, timeoutMs: REMOVAL_TIMEOUT_MS },
  );
  return new Uint8Array(data);
}
