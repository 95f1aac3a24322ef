import { computeBackoffDelay } from './backoff';

test.each([
  [0, 500, 1000],
  [1, 1000, 2000],
  [5, 16_000, 32_000],
  [6, 30_000, 60_000],
  [5000, 30_000, 60_000],
])('retry %i waits from %i to %i ms', (retryCount, minDelayMs, maxDelayMs) => {
  expect(computeBackoffDelay(retryCount, 0)).toBe(minDelayMs);
  expect(computeBackoffDelay(retryCount, 1)).toBe(maxDelayMs);
});
