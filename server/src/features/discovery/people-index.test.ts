import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { ScratchServer } from '../../../../dev/scratch-server';
import {
  createReader,
  fetchAllMatches,
  fetchMatchNames,
} from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';
import { beginWheelWrite } from '../wheel/wheel-write';
import { readChanges } from './index/read-changes';
import { startPeopleIndex } from './people-index';

function startSecondIndex(server: ScratchServer) {
  const peopleIndex = startPeopleIndex(server.context);
  onTestFinished(() => peopleIndex.close());
  return peopleIndex;
}

test('a new process loads the existing libraries', async () => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Emma', 'Dune']);

  const index = await startSecondIndex(server).getFreshIndex();

  expect(index.getLibrary(index.members.getIndex(ada.id))).toHaveLength(2);
});

test('a write that commits after a later transaction is not missed', async () => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await createReader(server, 'Ben', ['Emma']);

  await server.context.database.transaction().execute(async (transaction) => {
    await beginWheelWrite(transaction, ben.id, server.clock.now());
    await transaction
      .deleteFrom('wheel_entry')
      .where('member_id', '=', ben.id)
      .execute();
    await createReader(server, 'Cleo', ['Emma']);
    expect(await fetchAllMatches(ada)).toHaveLength(2);
  });

  expect(await fetchMatchNames(ada)).toEqual(['Cleo']);
});

test("a deleted member no longer counts among a book's readers", async () => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await createReader(server, 'Ben', ['Emma']);
  await createReader(server, 'Cleo', ['Emma']);
  expect(await fetchAllMatches(ada)).toHaveLength(2);

  await server.context.database
    .deleteFrom('member')
    .where('id', '=', ben.id)
    .execute();

  expect(await fetchAllMatches(ada)).toMatchObject([
    { reason: { readerCount: 2 } },
  ]);
});

test('a new display name is in the next answer', async () => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await createReader(server, 'Ben', ['Emma']);
  expect(await fetchMatchNames(ada)).toEqual(['Ben']);

  await ben.api.members.updateProfile.mutate({ displayName: 'Benedict' });

  expect(await fetchMatchNames(ada)).toEqual(['Benedict']);
});

test.each([
  ['title', 'title', '雪国'],
  ['authors', 'authors', ['Ann Lee']],
  ['series', 'series', 'Almanacs'],
  ['series_number', 'seriesNumber', 2.5],
  ['genre', 'genre', 'poetry'],
  ['cover_url', 'coverUrl', '/covers/42'],
])("a book's new %s is in the next answer", async (column, field, value) => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Salt Road']);
  await createReader(server, 'Ben', ['Salt Road']);
  expect(await fetchAllMatches(ada)).toHaveLength(1);

  await server.context.database
    .updateTable('book')
    .set({ [column]: value })
    .where('title', '=', 'Salt Road')
    .execute();

  expect(await fetchAllMatches(ada)).toMatchObject([
    { books: [{ [field]: value }] },
  ]);
});

test('tables restored under a running server are loaded again', async () => {
  const server = await startIsolatedServer();
  const { database } = server.context;
  const ada = await createReader(server, 'Ada', ['Emma']);
  await createReader(server, 'Ben', ['Emma']);
  const columns = sql`member_id, book_id, state, added_at, moved_at`;
  await sql`create table backup as select ${columns} from wheel_entry`.execute(
    database,
  );
  await createReader(server, 'Cleo', ['Emma']);
  expect(await fetchAllMatches(ada)).toHaveLength(2);

  await sql`truncate wheel_entry cascade; insert into wheel_entry (${columns}) table backup`.execute(
    database,
  );

  expect(await fetchMatchNames(ada)).toEqual(['Ben']);
});

test("transaction ids from another cluster's future are not reported as changes", async () => {
  const server = await startIsolatedServer();
  const { database } = server.context;
  await createReader(server, 'Ada', ['Emma']);
  await database
    .updateTable('member')
    .set({ wheel_xid: '900000000000' })
    .execute();
  const { snapshot } = await readChanges(database, null);
  const ben = await createReader(server, 'Ben', ['Emma']);

  const { changedMemberIds } = await readChanges(database, snapshot);

  expect(changedMemberIds).toEqual([ben.id]);
});
