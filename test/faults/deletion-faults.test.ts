import { expect, test } from 'vitest';
import {
  sendMessage,
  toConversationChannel,
  toRoomChannel,
} from '../support/chat-helpers';
import { addBook, addBooks } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';

const ROUND_COUNT = 12;
const TITLES = ['Emma', 'Winter Orchard', 'Salt Road'];

/** Returns writes by and about `leaver` that lock the rows of their deletion. */
async function prepareWrites({ createMember }, leaver) {
  const rooms = (await addBooks(leaver, TITLES)).map(({ bookId }) =>
    toRoomChannel(bookId),
  );
  const writes = [
    () => addBook(leaver, `Book ${crypto.randomUUID()}`),
    ...rooms.map((room) => () => sendMessage(leaver, room, 'Goodbye')),
  ];
  for (const [index, room] of rooms.entries()) {
    const friend = await createMember(index % 2);
    await addBooks(friend, TITLES);
    writes.push(
      () => sendMessage(friend, room, 'Hello'),
      () => sendMessage(friend, toConversationChannel(leaver), 'Stay'),
      () => sendMessage(leaver, toConversationChannel(friend), 'Goodbye'),
    );
  }
  return writes;
}

/** Repeats each write until the deletion has ended, and returns their errors. */
async function deleteDuringWrites(leaver, writes, shouldEraseRoomMessages) {
  await Promise.all(writes.map((write) => write()));
  const errors = [];
  let isDeleting = true;
  const loops = writes.map(async (write) => {
    while (isDeleting) {
      await write().catch((error) => errors.push(error));
    }
  });
  try {
    await leaver.api.members.deleteAccount.mutate({ shouldEraseRoomMessages });
  } finally {
    isDeleting = false;
    await Promise.all(loops);
  }
  return errors;
}

test('deleting accounts while others write gives nobody a server error', async () => {
  const cluster = await startCluster();
  const errors = [];

  for (let round = 0; round < ROUND_COUNT; round++) {
    const leaver = await cluster.createMember();
    const writes = await prepareWrites(cluster, leaver);
    const otherDevice = cluster.createClient(leaver, cluster.servers[1]);
    errors.push(
      ...(await deleteDuringWrites(otherDevice, writes, round % 2 === 0)),
    );
  }

  expect(cluster.servers.flatMap((server) => server.loggedErrors)).toEqual([]);
  expect(errors.filter(({ data }) => !(data?.httpStatus < 500))).toEqual([]);
});
