import { throwIfCancelled } from '../utils/errors';
import { createApiError } from './client';

const DEFAULT_TIMEOUT_MS = 60_000;

/**
 * Runs `transfer({ signal, onProgress })`, and aborts it with a `timeout` error when it reports no
 * progress for `timeoutMs`. A total time limit would fail large books on slow connections.
 */
export async function runWithStallTimeout(transfer, options = {}) {
  const { signal, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);
  signal?.addEventListener('abort', abortTransfer);

  function reportProgress(fraction) {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
    // After the last byte, the server acts on the request whether or not it is aborted.
    if (fraction === 1) signal?.removeEventListener('abort', abortTransfer);
    onProgress?.(fraction);
  }

  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    throwIfCancelled(signal);
    throw controller.signal.aborted ? createApiError('timeout', error) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
