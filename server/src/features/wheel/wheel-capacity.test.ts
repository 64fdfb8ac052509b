import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createAddInput,
  createChange,
  tryChanges,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const database = server.context.bulkDatabase;

function resetBounds(member) {
  return database
    .updateTable('member')
    .set({ entry_count_bound: null })
    .where('id', '=', member.id)
    .execute();
}

test('the 20,001st book is refused until one is removed', async () => {
  const member = await server.createMember();
  const { cursor } = await sendSyncRequest(member);
  await sql`
    with books as (
      insert into book (title, authors, source)
      select 'Ledger ' || number, '{}', 'manual' from generate_series(1, 19999) as number
      returning id
    )
    insert into wheel_entry (member_id, book_id, state, added_at, moved_at)
    select ${member.id}, id, 'shelf', now(), now() from books
  `.execute(database);
  const lastAdd = createAddInput('Ash');
  const expected = { state: 'pile', note: null, isPrivate: false };
  const changes = [
    lastAdd,
    createAddInput('Birch'),
    { type: 'removeEntry', entryId: lastAdd.entryId, expected },
    createAddInput('Birch'),
  ].map((input) => createChange(input));

  const { receipts } = await sendSyncRequest(member, { cursor, changes });

  expect(receipts.map(({ refusal }) => refusal)).toEqual([
    null,
    'wheelFull',
    null,
    null,
  ]);
});

test('on a wheel that is full of text, a note can shrink but not grow', async () => {
  const member = await server.createMember();
  const filler = await addBook(member, 'Ash');
  const { entryId } = await addBook(member, 'Birch', 'shelf', {
    note: 'A long note',
  });
  await database
    .updateTable('wheel_entry')
    .set({ text_bytes: 20 * 1024 * 1024 })
    .where('id', '=', filler.entryId)
    .execute();
  await resetBounds(member);
  const edit = {
    type: 'setNote',
    entryId,
    isNoteShared: false,
    expectedNote: 'A long note',
  };

  const refusals = await tryChanges(member, [
    { ...edit, note: 'A much longer note' },
    { ...edit, note: 'Short' },
  ]);

  expect(refusals).toEqual(['wheelTextFull', null]);
});
