import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendChanges, sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  createAddInput,
  createChange,
  fetchWheel,
  listTitles,
  removeEntry,
  tryChanges,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

describe('replies', () => {
  test('a reply carries only the entries changed since the cursor', async () => {
    const member = await server.createMember();
    const [, fern] = await addBooks(member, ['Ash', 'Fern', 'Moss'], 'pile');
    const { cursor } = await sendSyncRequest(member);

    const reply = await sendSyncRequest(member, {
      cursor,
      changes: [createChange({ type: 'startReading', entryId: fern.entryId })],
    });

    expect(reply.isSnapshot).toBe(false);
    expect(listTitles(reply.entries)).toEqual(['Fern']);
  });

  test('a removal reaches another device as a tombstone', async () => {
    const member = await server.createMember();
    const { entryId } = await addBook(member, 'Ash');
    const { cursor } = await sendSyncRequest(member);
    await removeEntry(member, entryId);

    const { tombstones } = await sendSyncRequest(member, { cursor });

    expect(tombstones).toEqual([{ entryId, replacementEntryId: null }]);
  });

  test('a cursor that a restored backup lacks gets a snapshot', async () => {
    const member = await server.createMember();
    await addBook(member, 'Ash');

    const reply = await sendSyncRequest(member, { cursor: randomUUID() });

    expect(reply.isSnapshot).toBe(true);
    expect(listTitles(reply.entries)).toEqual(['Ash']);
  });

  test('dates keep their precision', async () => {
    const member = await server.createMember();
    const dates = { startedOn: '2019-02', finishedOn: '2019-03-01' };
    await addBook(member, 'Ash', 'shelf', dates);

    expect((await fetchWheel(member)).shelf).toMatchObject([dates]);
  });
});

describe('receipts', () => {
  test('a change sent five times at once is applied once', async () => {
    const member = await server.createMember();
    const [{ entryId }] = await addBooks(
      member,
      ['Ash', 'Fern', 'Moss'],
      'pile',
    );
    const changes = [
      createChange({ type: 'reorderPile', entryId, direction: 'later' }),
    ];

    await Promise.all(
      Array.from({ length: 5 }, () => sendSyncRequest(member, { changes })),
    );

    const { pile } = await fetchWheel(member);
    expect(listTitles(pile)).toEqual(['Fern', 'Ash', 'Moss']);
  });

  test('a replay returns the stored refusal even if it would now succeed', async () => {
    const member = await server.createMember();
    const { entryId } = await addBook(member, 'Ash');
    const changes = [createChange(createAddInput('Ash'))];
    await sendSyncRequest(member, { changes });
    await removeEntry(member, entryId);

    const { receipts, entries } = await sendSyncRequest(member, { changes });

    expect(receipts).toMatchObject([{ refusal: 'alreadyOnWheel' }]);
    expect(entries).toEqual([]);
  });

  test('an invalid change is refused alone', async () => {
    const member = await server.createMember();

    const refusals = await tryChanges(member, [
      createAddInput('Ash'),
      createAddInput('Nul\0'),
      { type: 'burnBook' },
      createAddInput('Fern'),
    ]);

    expect(refusals).toEqual([null, 'invalidChange', 'invalidChange', null]);
  });

  test('a device with a future date cannot store a future finish', async () => {
    const member = await server.createMember();
    const input = { ...createAddInput('Ash', 'shelf'), finishedOn: '2998-05' };
    const changes = [createChange(input, new Date('2999-01-01'))];

    const { receipts } = await sendSyncRequest(member, { changes });

    expect(receipts).toMatchObject([{ refusal: 'futureDate' }]);
  });
});

describe("another member's entry id", () => {
  test('cannot be edited', async () => {
    const owner = await server.createMember();
    const { entryId } = await addBook(owner, 'Ash');

    const refusals = await tryChanges(await server.createMember(), [
      { type: 'moveToPile', entryId },
    ]);

    expect(refusals).toEqual(['entryMissing']);
  });

  test('can be reused without affecting its owner', async () => {
    const owner = await server.createMember();
    const { entryId } = await addBook(owner, 'Ash');

    await sendChanges(await server.createMember(), [
      { ...createAddInput('Fern'), entryId },
    ]);

    expect(listTitles((await fetchWheel(owner)).shelf)).toEqual(['Ash']);
  });
});

describe('an offline add of a book that is already on the wheel', () => {
  async function addDuplicate(options = {}) {
    const member = await server.createMember();
    const original = await addBook(member, 'The Ash Tree', 'pile', options);
    const duplicate = createAddInput('Ash Tree (Paperback)');
    await tryChanges(member, [duplicate]);
    return { member, originalId: original.entryId, entryId: duplicate.entryId };
  }

  test('has its later edits applied to the existing entry', async () => {
    const { member, originalId, entryId } = await addDuplicate();

    await sendChanges(member, [{ type: 'startReading', entryId }]);

    const { entries } = await sendSyncRequest(member);
    expect(entries).toMatchObject([{ id: originalId, state: 'reading' }]);
  });

  test('does not overwrite the existing note', async () => {
    const { member, entryId } = await addDuplicate({ note: 'From Mum' });

    await tryChanges(member, [
      {
        type: 'setNote',
        entryId,
        note: 'New',
        isNoteShared: false,
        expectedNote: null,
      },
    ]);

    expect((await fetchWheel(member)).pile).toMatchObject([
      { note: 'From Mum' },
    ]);
  });

  test('can be removed without removing the existing entry', async () => {
    const { member, originalId, entryId } = await addDuplicate();
    const expected = { state: 'pile', note: null, isPrivate: false };

    await sendChanges(member, [{ type: 'removeEntry', entryId, expected }]);

    expect((await fetchWheel(member)).pile).toMatchObject([{ id: originalId }]);
  });
});

test('of six books racing into five slots, exactly one is refused', async () => {
  const member = await server.createMember();
  const titles = ['Ash', 'Birch', 'Cedar', 'Dock', 'Elm', 'Fern'];
  const books = await addBooks(member, titles);

  const refusals = await Promise.all(
    books.map(({ entryId }) =>
      tryChanges(member, [{ type: 'addToFive', entryId }]),
    ),
  );

  expect(refusals.flat().filter(Boolean)).toEqual(['fiveFull']);
  expect((await fetchWheel(member)).five).not.toContain(null);
});

test('shelving a book again, even after removing it, is one shelf event', async () => {
  const member = await server.createMember();
  const { entryId, bookId } = await addBook(member, 'Ash');
  await addBook(member, 'Fern', 'reading');
  await removeEntry(member, entryId);
  await addBook(member, 'Ash');

  const events = await server.context.database
    .selectFrom('shelf_event')
    .select('book_id')
    .where('member_id', '=', member.id)
    .execute();

  expect(events).toEqual([{ book_id: bookId }]);
});
