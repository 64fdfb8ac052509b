import { describe, expect, test } from 'vitest';
import {
  createRoom,
  fetchBodies,
  sendMessage,
} from '../../../../../test/support/chat-helpers';
import { openSocket } from '../../../../../test/support/chat-socket';
import { startSharedServer } from '../../../../../test/support/test-server';
import { addBook } from '../../../../../test/support/wheel-helpers';
import { mergeWheelEntries } from '../../wheel/merge-wheel-entries';
import { eraseRoomMessages, mergeRooms } from './rewrite-rooms';

const server = await startSharedServer();
const { database } = server.context;

describe('mergeRooms', () => {
  async function createRoomPair() {
    const source = await createRoom(server);
    const target = await createRoom(server);
    const runMerge = () =>
      database.transaction().execute(async (transaction) => {
        await mergeWheelEntries(transaction, {
          sourceBookId: source.bookId,
          targetBookId: target.bookId,
          now: server.clock.now(),
        });
        await mergeRooms(transaction, source.bookId, target.bookId);
      });
    return { source, target, runMerge };
  }

  test('interleaves the messages by time, and new ones follow them', async () => {
    const { source, target, runMerge } = await createRoomPair();
    await sendMessage(source.ada, source.room, 'First');
    await sendMessage(target.ada, target.room, 'Second');
    await sendMessage(source.ada, source.room, 'Third');

    await runMerge();
    await sendMessage(source.ada, target.room, 'Fourth');

    expect(await fetchBodies(target.ben, target.room)).toEqual([
      'First',
      'Second',
      'Third',
      'Fourth',
    ]);
  });

  test('moves messages into a room that had none, without the deleted ones', async () => {
    const { source, target, runMerge } = await createRoomPair();
    const { id } = await sendMessage(source.ada, source.room, 'Deleted');
    await sendMessage(source.ada, source.room, 'Kept');
    await source.ada.api.chat.deleteMessage.mutate({ messageId: id });

    await runMerge();

    expect(await fetchBodies(target.ben, target.room)).toEqual(['Kept']);
  });

  test('keeps the sequences of the target when the source has no messages', async () => {
    const { target, runMerge } = await createRoomPair();
    await sendMessage(target.ada, target.room, 'First');

    await runMerge();

    const page = await target.ben.api.chat.listMessages.query({
      channel: target.room,
    });
    expect(page.messages).toMatchObject([{ body: 'First', sequence: 1 }]);
  });

  test('keeps what the members of both rooms had read', async () => {
    const { source, target, runMerge } = await createRoomPair();
    await sendMessage(source.ada, source.room, 'First');
    await sendMessage(target.ada, target.room, 'Second');
    await sendMessage(source.ada, source.room, 'Third');
    await source.ben.api.chat.markChannelRead.mutate({
      channel: source.room,
      sequence: 1,
    });
    await target.ben.api.chat.markChannelRead.mutate({
      channel: target.room,
      sequence: 1,
    });

    await runMerge();

    expect((await source.ben.api.chat.listRooms.query({})).items).toMatchObject(
      [{ unreadCount: 2 }],
    );
    expect((await target.ben.api.chat.listRooms.query({})).items).toMatchObject(
      [{ unreadCount: 1 }],
    );
  });

  test.each(['source', 'target'] as const)(
    'resets subscribers of the %s room',
    async (side) => {
      const pair = await createRoomPair();
      const { ada, room } = pair[side];
      await sendMessage(ada, room, 'Hello');
      const socket = await openSocket(server.url, ada);
      await socket.subscribe(room, 1);

      await pair.runMerge();

      await socket.waitForFrame({ type: 'reset', channel: room });
    },
  );
});

describe('eraseRoomMessages', () => {
  function eraseMessages(memberId: string) {
    return database
      .transaction()
      .execute((transaction) => eraseRoomMessages(transaction, memberId));
  }

  test("removes one member's messages from every room", async () => {
    const { ada, ben, room } = await createRoom(server);
    const other = await createRoom(server);
    await addBook(ada, other.title);
    await sendMessage(ada, room, 'From Ada');
    await sendMessage(ben, room, 'From Ben');
    await sendMessage(ada, other.room, 'From Ada');

    await eraseMessages(ada.id);

    expect(await fetchBodies(ben, room)).toEqual(['From Ben']);
    expect(await fetchBodies(other.ben, other.room)).toEqual([]);
  });

  test('resets a client that returns with an earlier cursor', async () => {
    const { ada, ben, room } = await createRoom(server);
    await sendMessage(ada, room, 'From Ada');
    await eraseMessages(ada.id);

    const socket = await openSocket(server.url, ben);
    await socket.subscribe(room, 1);

    await socket.waitForFrame({ type: 'reset', channel: room });
  });
});
