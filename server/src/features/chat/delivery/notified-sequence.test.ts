import { expect, test } from 'vitest';
import { NotifiedSequence } from './notified-sequence';

function createNotifiedSequence(sequence: number) {
  const notified = new NotifiedSequence();
  notified.setSequence(sequence);
  return notified;
}

test('a sequence whose notification has arrived is confirmed', async () => {
  const notified = createNotifiedSequence(5);

  expect(await notified.waitForSequence(5)).toBe(true);
});

test('a sequence is confirmed when its notification arrives later', async () => {
  const notified = createNotifiedSequence(5);

  const result = notified.waitForSequence(6);
  notified.setSequence(6);

  expect(await result).toBe(true);
});

test('the notification of an earlier sequence confirms nothing', async () => {
  const notified = createNotifiedSequence(5);

  const result = notified.waitForSequence(7);
  notified.setSequence(6);

  expect(await result).toBe(false);
});

test('a loss of notifications during the wait confirms nothing', async () => {
  const notified = createNotifiedSequence(5);

  const result = notified.waitForSequence(6);
  notified.setSequence(undefined);
  notified.setSequence(7);

  expect(await result).toBe(false);
});

test('nothing is confirmed before the first notification', async () => {
  expect(await new NotifiedSequence().waitForSequence(0)).toBe(false);
});
