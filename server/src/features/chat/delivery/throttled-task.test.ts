import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { ThrottledTask } from './throttled-task';

const logger = pino({ level: 'silent' });

test('requests during a run share one further run', async () => {
  const runTask = vi.fn(async () => {});
  const task = new ThrottledTask(runTask, logger);

  for (let index = 0; index < 10; index += 1) {
    task.requestRun();
  }
  await task.stop();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a failed run is repeated without another request', async () => {
  const runTask = vi
    .fn(async () => {})
    .mockRejectedValueOnce(new Error('Connection lost'));

  new ThrottledTask(runTask, logger).requestRun();

  await expect.poll(() => runTask.mock.calls).toHaveLength(2);
});

test('a stopped task ignores requests', async () => {
  const runTask = vi.fn(async () => {});
  const task = new ThrottledTask(runTask, logger);
  await task.stop();

  task.requestRun();

  expect(runTask).not.toHaveBeenCalled();
});
