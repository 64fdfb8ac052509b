import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  trackInteractivePool,
  yieldToInteractiveCalls,
} from './interactive-priority';

const pool = new EventEmitter();
trackInteractivePool(pool);

test('bulk work resumes after an interactive call of several turns', async () => {
  const events = [];
  pool.emit('acquire');
  const bulkStep = yieldToInteractiveCalls().then(() => events.push('bulk'));

  for (let turn = 0; turn < 3; turn += 1) {
    await setImmediate();
  }
  events.push('interactive');
  pool.emit('release');
  await bulkStep;

  expect(events).toEqual(['interactive', 'bulk']);
});

test('a connection that is never released does not stop bulk work', async () => {
  pool.emit('acquire');

  await expect(yieldToInteractiveCalls()).resolves.toBeUndefined();

  pool.emit('release');
});
