import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NetworkError } from '../api/api-error';
import { SyncScheduler } from './sync-scheduler';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  ['a lost connection is retried', new NetworkError(), 2],
  ["a fault in the app's own code is not retried", new TypeError(), 1],
])('%s', async (_, error, expectedCallCount) => {
  const syncOnce = vi
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue(false);

  await new SyncScheduler(syncOnce).resumeSync();
  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(syncOnce).toHaveBeenCalledTimes(expectedCallCount);
});
