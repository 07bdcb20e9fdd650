import { ROUTES } from '../routes';

const FONT_TIMEOUT_MS = 30_000;
const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;

/**
 * Downloads a font file. See `operations['get_font']` in `../schema.d.ts`.
 *
 * @returns {Promise<{ bytes: Uint8Array, etag?: string } | null>} Null if `etag` is still current.
 */
export async function fetchFont(apiClient, { family, variant, etag }) {
  const response = await apiClient.get(ROUTES.font(family, variant), {
    responseType: 'arraybuffer',
    timeout: FONT_TIMEOUT_MS,
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === HTTP_OK || status === HTTP_NOT_MODIFIED,
  });
  if (response.status === HTTP_NOT_MODIFIED) return null;
  return { bytes: new Uint8Array(response.data), etag: response.headers.etag };
}
