import { expect, onTestFinished, test, vi } from 'vitest';
import { waitForIndex } from './wait-for-index';

test("a request is refused before the app's timeout while the index loads", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const request = waitForIndex({ getFreshIndex: () => new Promise(() => {}) });
  vi.advanceTimersByTime(7000);

  await expect(request).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});
