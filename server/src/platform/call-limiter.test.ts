import { expect, test } from 'vitest';
import { CallLimiter } from './call-limiter';

const NOON = new Date('2026-01-01T12:00:00Z');
const succeed = async () => 'done';

function createLimiter(maxCountPerMinute) {
  return new CallLimiter({
    maxConcurrentCount: 1,
    maxCountPerMinute,
    message: 'Slow down.',
  });
}

test("a call that fails frees the member's slot", async () => {
  const limiter = createLimiter(10);
  await Promise.allSettled([
    limiter.runCall('ada', NOON, () => Promise.reject(new Error())),
  ]);

  expect(await limiter.runCall('ada', NOON, succeed)).toBe('done');
});

test("one member's limit does not affect another", async () => {
  const limiter = createLimiter(1);
  await limiter.runCall('ada', NOON, succeed);

  await expect(limiter.runCall('ada', NOON, succeed)).rejects.toThrow(
    'Slow down.',
  );
  expect(await limiter.runCall('ben', NOON, succeed)).toBe('done');
});

test('the count restarts in the next minute', async () => {
  const limiter = createLimiter(1);
  await limiter.runCall('ada', NOON, succeed);

  expect(
    await limiter.runCall('ada', new Date('2026-01-01T12:01:00Z'), succeed),
  ).toBe('done');
});
