import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createRoom, sendMessage } from '../support/chat-helpers';
import { createImportRequest } from '../support/imports-helpers';
import { fetchAllMatches } from '../support/people-helpers';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';

const POOL_SIZE = 10;

function repeatCall(count, call) {
  return Array.from({ length: count }, (_, index) => call(index));
}

/** Expects chat and People to answer while every one of `stalledCalls` waits. */
async function expectOthersServed({ ada, room }, stalledCalls) {
  const onSettled = vi.fn();
  stalledCalls.forEach((call) => call.then(onSettled, onSettled));

  await sendMessage(ada, room, 'Still here');
  await fetchAllMatches(ada);

  expect(onSettled).not.toHaveBeenCalled();
}

test("syncs that wait for one member's row hold three connections", async () => {
  const { createMember, database } = await startCluster();
  const others = await createRoom({ createMember: () => createMember() });
  const member = await createMember();
  await database.holdLock(
    sql`select from member where id = ${member.id} for update`,
  );

  const results = Promise.allSettled(
    repeatCall(2 * POOL_SIZE, (index) => addBook(member, `Book ${index}`)),
  );
  await expect.poll(database.countStalledWrites).toBeGreaterThan(0);

  await addBook(others.ada, 'Kim');
  expect(await database.countStalledWrites()).toBeOneOf([1, 2, 3]);
  expect((await results).map(({ status }) => status)).not.toContain(
    'fulfilled',
  );
});

test("a lock that stalls every member's sync leaves chat and People working", async () => {
  const { createMember, database } = await startCluster();
  const others = await createRoom({ createMember: () => createMember() });
  const members = await Promise.all(
    repeatCall(2 * POOL_SIZE, () => createMember()),
  );
  await database.holdLock(sql`lock table shelf_event in exclusive mode`);

  const syncs = members.map((member, index) =>
    addBook(member, `Book ${index}`),
  );
  await expect.poll(database.countStalledWrites).toBe(6);

  await expectOthersServed(others, syncs);
});

test('ten stalled imports leave chat and People working', async () => {
  const { createMember, database } = await startCluster();
  const others = await createRoom({ createMember: () => createMember() });
  const members = await Promise.all(
    repeatCall(POOL_SIZE, () => createMember()),
  );
  await database.holdLock(sql`lock table import_job in exclusive mode`);

  const imports = members.map(({ api }) =>
    api.imports.importBooks.mutate(createImportRequest(['Kim'])),
  );
  await expect.poll(database.countStalledWrites).toBe(2);

  await expectOthersServed(others, imports);
});

test('a server that is paused in a transaction loses its locks, and survives', async () => {
  const { createClient, createMember, database, servers } =
    await startCluster();
  const member = await createMember();
  const resumeWrites = await database.stallWrites();
  const pausedSync = Promise.allSettled([addBook(member, 'Kim')]);
  await expect.poll(database.countStalledWrites).toBe(1);
  void servers[0].sendSignal('SIGSTOP');
  await resumeWrites();

  await vi.waitFor(() => addBook(createClient(member, servers[1]), 'Emma'), {
    timeout: 60_000,
  });
  void servers[0].sendSignal('SIGCONT');
  await pausedSync;

  expect(listTitles((await fetchWheel(member)).shelf)).toEqual(['Emma']);
  expect(servers[0].isRunning()).toBe(true);
});
