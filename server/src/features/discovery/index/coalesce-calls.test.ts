import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { coalesceCalls } from './coalesce-calls';

test('calls that arrive during a run share the next run', async () => {
  let finishFirstRun: (result: string) => void = vi.fn();
  const task = vi
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)))
    .mockResolvedValueOnce('second');
  const runTask = coalesceCalls(task);
  const firstCall = runTask();
  await setImmediate();

  const calls = [firstCall, runTask(), runTask()];
  finishFirstRun('first');

  expect(await Promise.all(calls)).toEqual(['first', 'second', 'second']);
});

test('a failed run does not fail the next call', async () => {
  const task = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValueOnce('second');
  const runTask = coalesceCalls(task);

  await expect(runTask()).rejects.toThrow('Connection lost');
  await expect(runTask()).resolves.toBe('second');
});
