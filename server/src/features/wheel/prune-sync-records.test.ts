import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  createAddInput,
  createChange,
  listTitles,
  removeEntry,
  tryChanges,
} from '../../../../test/support/wheel-helpers';
import { pruneSyncRecords } from './prune-sync-records';

const server = await startSharedServer();
const { database } = server.context;

function pruneAfterDays(dayCount) {
  return pruneSyncRecords(database, addDays(new Date(), dayCount));
}

function listRows(table, member) {
  return database
    .selectFrom(table)
    .selectAll()
    .where('member_id', '=', member.id)
    .execute();
}

test('a change whose reply was lost is not applied again a year later', async () => {
  const member = await server.createMember();
  const change = createChange(createAddInput('Ash'));
  await sendSyncRequest(member, { changes: [change] });
  await removeEntry(member, change.entryId);

  await pruneAfterDays(365);
  const { entries } = await sendSyncRequest(member, { changes: [change] });

  expect(entries).toEqual([]);
});

test('an acknowledged receipt is pruned after 30 days', async () => {
  const member = await server.createMember();
  const change = createChange(createAddInput('Ash'));
  await sendSyncRequest(member, { changes: [change] });
  await sendSyncRequest(member, { acknowledgedChangeIds: [change.id] });

  await pruneAfterDays(31);

  expect(await listRows('wheel_receipt', member)).toEqual([]);
});

test('a tombstone is kept while an older cursor is valid', async () => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Ash');
  const { cursor } = await sendSyncRequest(member);
  await removeEntry(member, entryId);

  await pruneAfterDays(29);
  const { tombstones } = await sendSyncRequest(member, { cursor });

  expect(tombstones).toMatchObject([{ entryId }]);
});

test('a device that missed a pruned tombstone gets a snapshot', async () => {
  const member = await server.createMember();
  const [ash] = await addBooks(member, ['Ash', 'Fern']);
  const { cursor } = await sendSyncRequest(member);
  await removeEntry(member, ash.entryId);

  await pruneAfterDays(31);
  const reply = await sendSyncRequest(member, { cursor });

  expect(await listRows('wheel_tombstone', member)).toEqual([]);
  expect(reply.isSnapshot).toBe(true);
  expect(listTitles(reply.entries)).toEqual(['Fern']);
});

test('the edits of a duplicate are still redirected a year later', async () => {
  const member = await server.createMember();
  await addBook(member, 'Ash', 'pile');
  const duplicate = createAddInput('Ash');
  await tryChanges(member, [duplicate]);

  await pruneAfterDays(365);
  const refusals = await tryChanges(member, [
    { type: 'startReading', entryId: duplicate.entryId },
  ]);

  expect(refusals).toEqual([null]);
});
