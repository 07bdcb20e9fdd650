import { formatBytes } from './formatBytes';

test.each([
  [0, '0 KB'],
  [1536, '1.5 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [200 * 1024 ** 2, '200 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formatBytes formats %i as "%s"', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
