import { listPaceSamples } from '@book-lovers/core/wheel/pace';
import { formatTurn } from '@book-lovers/core/wheel/turns';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { getDaysPerBook } from './pace';

const server = await startSharedServer();

const FIVE_DAYS = ['2024-03-01', '2024-03-06'];
const SEVEN_DAYS = ['2024-04-01', '2024-04-08'];
const THIRTY_DAYS = ['2024-05-01', '2024-05-31'];

/** Syncs, on 15 June 2024, a new member with these `[start, finish]` reads. */
async function syncReader(reads, { isPrivate = false } = {}) {
  const member = await server.createMember();
  for (const [index, [startedOn, finishedOn]] of reads.entries()) {
    await addBook(member, `Read ${index}`, 'shelf', {
      startedOn,
      finishedOn,
      isPrivate,
    });
  }
  const reply = await sendSyncRequest(member, { localDate: '2024-06-15' });
  return { member, ...reply };
}

async function getPace(reads) {
  return (await syncReader(reads)).daysPerBook;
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

test('private books count in the own pace, but not in the one that others see', async () => {
  const { member, daysPerBook } = await syncReader(
    [FIVE_DAYS, SEVEN_DAYS, THIRTY_DAYS],
    { isPrivate: true },
  );

  expect(daysPerBook).toBe(7);
  expect(
    await getDaysPerBook(server.context.database, member.id, '2024-06-15'),
  ).toBe(21);
});

test('the app lists the same reads that the SQL takes the median of', async () => {
  const { entries, daysPerBook } = await syncReader([
    FIVE_DAYS,
    THIRTY_DAYS,
    ['2023-06-05', '2023-06-15'],
    ['2023-06-13', '2023-06-14'],
    ['2024-02', '2024-02-03'],
  ]);

  const dayCounts = listPaceSamples(entries, '2024-06-15').map(
    ({ dayCount }) => dayCount,
  );

  expect(dayCounts.sort((a, b) => a - b)).toEqual([5, 10, 30]);
  expect(daysPerBook).toBe(10);
});
