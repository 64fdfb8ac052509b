import { describe, expect, test } from 'vitest';
import type { MemberClient } from '../../../../dev/member-client';
import {
  createRoom,
  createConversation,
  fetchBodies,
  sendMessage,
} from '../../../../test/support/chat-helpers';
import { openSocket } from '../../../../test/support/chat-socket';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { findVisibleMessage } from './messages/read-messages';

const server = await startSharedServer();
const { database } = server.context;

describe.each(['Ada blocks Ben', 'Ben blocks Ada'])('after %s', (direction) => {
  async function createBlock(ada: MemberClient, ben: MemberClient) {
    const [blocker, blocked] =
      direction === 'Ada blocks Ben' ? [ada, ben] : [ben, ada];
    await blocker.api.moderation.blockMember.mutate({ memberId: blocked.id });
  }

  async function createBlockedRoom() {
    const fixture = await createRoom(server);
    const message = await sendMessage(fixture.ben, fixture.room, 'From Ben');
    await createBlock(fixture.ada, fixture.ben);
    return { ...fixture, message };
  }

  async function createBlockedThread() {
    const fixture = await createConversation(server);
    const message = await sendMessage(fixture.ben, fixture.toAda, 'From Ben');
    await createBlock(fixture.ada, fixture.ben);
    return { ...fixture, message };
  }

  test("a room's history omits Ben", async () => {
    const { ada, room } = await createBlockedRoom();

    expect(await fetchBodies(ada, room)).toEqual([]);
  });

  test("Ben's room message is not visible by id", async () => {
    const { ada, message } = await createBlockedRoom();

    expect(
      await findVisibleMessage(database, ada.id, message.id),
    ).toBeUndefined();
  });

  test("a room's member list omits Ben", async () => {
    const { ada, bookId } = await createBlockedRoom();

    expect(await ada.api.chat.getRoom.query({ bookId })).toMatchObject({
      otherMemberCount: 0,
      otherMembers: [],
    });
  });

  test("the rooms list neither previews nor counts Ben's message", async () => {
    const { ada } = await createBlockedRoom();

    expect((await ada.api.chat.listRooms.query({})).items).toMatchObject([
      { lastMessage: null, unreadCount: 0 },
    ]);
    expect(await ada.api.chat.countUnreadRooms.query()).toBe(0);
  });

  test("a socket's catch-up omits Ben", async () => {
    const { ada, room } = await createBlockedRoom();
    const socket = await openSocket(server.url, ada);

    await socket.subscribe(room);

    await socket.waitForFrame({ type: 'changes', lastSequence: 1 });
    expect(socket.listBodies()).toEqual([]);
  });

  test("Ben's live message reaches a third member but not Ada", async () => {
    const { ada, ben, title, room } = await createBlockedRoom();
    const cleo = await server.createMember();
    await addBook(cleo, title);
    const adaSocket = await openSocket(server.url, ada);
    const cleoSocket = await openSocket(server.url, cleo);
    await cleoSocket.subscribe(room, 1);
    await adaSocket.subscribe(room, 1);

    await sendMessage(ben, room, 'Live');

    await cleoSocket.waitForBody('Live');
    await adaSocket.waitForFrame({ type: 'changes', lastSequence: 2 });
    expect(adaSocket.listBodies()).toEqual([]);
  });

  test('a subscription that was already open is invalidated and gets nothing of Ben', async () => {
    const { ada, ben, room } = await createRoom(server);
    const socket = await openSocket(server.url, ada);
    await socket.subscribe(room);

    await createBlock(ada, ben);
    await sendMessage(ben, room, 'Live');

    await socket.waitForFrame({ type: 'invalidate' });
    await socket.waitForFrame({ type: 'changes', lastSequence: 1 });
    expect(socket.listBodies()).toEqual([]);
  });

  test('a new conversation is refused as if Ben did not exist', async () => {
    const { ada, ben, toBen } = await createConversation(server);

    await createBlock(ada, ben);

    await expect(sendMessage(ada, toBen, 'Hi')).rejects.toThrow(
      "This member isn't available.",
    );
  });

  test('an old conversation refuses new messages', async () => {
    const { ada, toBen } = await createBlockedThread();

    await expect(sendMessage(ada, toBen, 'Hi')).rejects.toThrow(
      'This conversation is closed.',
    );
  });

  test('an old conversation stays readable and reportable', async () => {
    const { ada, toBen, message } = await createBlockedThread();

    expect(await fetchBodies(ada, toBen)).toEqual(['From Ben']);
    expect(
      await findVisibleMessage(database, ada.id, message.id),
    ).toMatchObject({ body: 'From Ben' });
  });

  test('an old conversation has no unread messages', async () => {
    const { ada } = await createBlockedThread();

    const socket = await openSocket(server.url, ada);

    await socket.waitForFrame({
      type: 'inbox',
      unreadCount: 0,
      latestUnread: null,
    });
    expect(
      (await ada.api.chat.listConversations.query({})).items,
    ).toMatchObject([{ unreadCount: 0 }]);
  });
});

test('unblocking shows the room messages again', async () => {
  const { ada, ben, room } = await createRoom(server);
  await ada.api.moderation.blockMember.mutate({ memberId: ben.id });
  await sendMessage(ben, room, 'From Ben');

  await ada.api.moderation.unblockMember.mutate({ memberId: ben.id });

  expect(await fetchBodies(ada, room)).toEqual(['From Ben']);
});
