import { waitForAbort } from '../../test/support/httpMock';
import { CancellationError } from '../utils/errors';
import { runWithStallTimeout } from './stallTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer() {
  const controller = new AbortController();
  const transfer = jest.fn(waitForAbort);
  const result = runWithStallTimeout(transfer, { signal: controller.signal });
  return { controller, result, ...transfer.mock.calls[0][0] };
}

test('a minute without progress is a timeout', async () => {
  const { result } = startTransfer();

  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a slow transfer continues while it makes progress', () => {
  const { signal, onProgress } = startTransfer();

  jest.advanceTimersByTime(50_000);
  onProgress(0.1);
  jest.advanceTimersByTime(50_000);

  expect(signal.aborted).toBe(false);
});

test('Cancel aborts the transfer', async () => {
  const { controller, result } = startTransfer();

  controller.abort();

  await expect(result).rejects.toBeInstanceOf(CancellationError);
});

test('Cancel after the last byte waits for the answer', () => {
  const { controller, signal, onProgress } = startTransfer();

  onProgress(1);
  controller.abort();

  expect(signal.aborted).toBe(false);
});
