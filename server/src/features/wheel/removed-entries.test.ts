import { createRestoreInput } from '@book-lovers/core/wheel/undo';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { sendChanges, sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  getEntry,
  removeEntry,
} from '../../../../test/support/wheel-helpers';
import { pruneSyncRecords } from './prune-sync-records';

const server = await startSharedServer();

test('a restored entry is exactly the one that was removed', async () => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Ash (signed)', 'shelf', {
    startedOn: '2024-01-02',
    finishedOn: '2024-02',
    note: 'From Mum',
    rating: 4.25,
    review: 'Slow, then not.',
    tags: ['trees'],
    isInFive: true,
  });
  const entry = await getEntry(member, entryId);
  await removeEntry(member, entryId);
  const { removedEntries } = await sendSyncRequest(member);

  await sendChanges(member, [createRestoreInput(removedEntries[0].entry)]);

  expect(await sendSyncRequest(member)).toMatchObject({
    entries: [entry],
    removedEntries: [],
  });
});

test("an Undo from a stale device keeps another device's edits", async () => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Birch');
  const staleEntry = await getEntry(member, entryId);
  await sendChanges(member, [{ type: 'setRating', entryId, rating: 5 }]);

  await sendChanges(member, [
    { type: 'removeEntry', entryId, expected: staleEntry },
    createRestoreInput(staleEntry),
  ]);

  expect((await getEntry(member, entryId)).rating).toBe(5);
});

test.each([
  [29, 1],
  [31, 0],
])(
  'after %i days, %i removed entries remain',
  async (dayCount, expectedCount) => {
    const member = await server.createMember();
    await removeEntry(member, (await addBook(member, 'Cedar')).entryId);

    await pruneSyncRecords(
      server.context.database,
      addDays(new Date(), dayCount),
    );

    expect((await sendSyncRequest(member)).removedEntries).toHaveLength(
      expectedCount,
    );
  },
);
