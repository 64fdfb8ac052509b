import { formatTurn } from '@book-lovers/core/wheel/turns';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

const FIVE_DAYS = ['2024-03-01', '2024-03-06'];
const SEVEN_DAYS = ['2024-04-01', '2024-04-08'];
const THIRTY_DAYS = ['2024-05-01', '2024-05-31'];

/** Returns the pace on 15 June 2024 of a member with these `[start, finish]` reads. */
async function getPace(reads) {
  const member = await server.createMember();
  for (const [index, [startedOn, finishedOn]] of reads.entries()) {
    await addBook(member, `Read ${index}`, 'shelf', { startedOn, finishedOn });
  }
  const reply = await sendSyncRequest(member, { localDate: '2024-06-15' });
  return reply.daysPerBook;
}

test('reads of 5, 7 and 30 days with two books in reading put position 3 at 4 weeks', async () => {
  const daysPerBook = await getPace([FIVE_DAYS, SEVEN_DAYS, THIRTY_DAYS]);

  expect(formatTurn({ pileIndex: 2, readingCount: 2, daysPerBook })).toBe(
    'in about 4 weeks',
  );
});

test('an even number of reads interpolates the median', async () => {
  expect(await getPace([FIVE_DAYS, SEVEN_DAYS, THIRTY_DAYS, THIRTY_DAYS])).toBe(
    18.5,
  );
});

test('same-day reads give a pace of one day', async () => {
  const sameDay = ['2024-03-01', '2024-03-01'];

  expect(await getPace([sameDay, sameDay, sameDay])).toBe(1);
});

test.each([
  ['has no start', [undefined, '2024-05-31']],
  ['has only a start month', ['2024-05', '2024-05-31']],
  ['has only a finish month', ['2024-05-01', '2024-06']],
  ['ended over 12 months ago', ['2023-06-01', '2023-06-14']],
])('a third read that %s leaves the default of 21', async (_reason, read) => {
  expect(await getPace([FIVE_DAYS, SEVEN_DAYS, read])).toBe(21);
});
