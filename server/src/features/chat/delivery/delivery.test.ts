import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  createCorrespondent,
  createRoom,
  createConversation,
  sendMessage,
  sendNumberedMessages,
  toConversationChannel,
} from '../../../../../test/support/chat-helpers';
import { openSocket } from '../../../../../test/support/chat-socket';
import { startSharedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  removeEntry,
} from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const { database } = server.context;

describe('a room subscription', () => {
  test('gets what follows its cursor, and then live messages', async () => {
    const { ada, ben, room } = await createRoom(server);
    await sendMessage(ada, room, 'Seen');
    await sendMessage(ada, room, 'Missed');
    const socket = await openSocket(server.url, ben);

    await socket.subscribe(room, 1);
    await socket.waitForBody('Missed');
    await sendMessage(ada, room, 'Live');

    await expect.poll(socket.listBodies).toEqual(['Missed', 'Live']);
  });

  test('learns of a deletion that it missed', async () => {
    const { ada, ben, room } = await createRoom(server);
    const { id } = await sendMessage(ada, room, 'Oops');
    await ada.api.chat.deleteMessage.mutate({ messageId: id });
    const socket = await openSocket(server.url, ben);

    await socket.subscribe(room, 1);

    await socket.waitForFrame({
      lastSequence: 2,
      messages: [],
      deletedIds: [id],
    });
  });

  test('gets nothing once the book has left the wheel', async () => {
    const { ada, ben, benEntryId, room } = await createRoom(server);
    const socket = await openSocket(server.url, ben);
    await socket.subscribe(room);

    await removeEntry(ben, benEntryId);
    await sendMessage(ada, room, 'Members only');

    await socket.waitForFrame({ type: 'reset', channel: room });
    expect(socket.listBodies()).toEqual([]);
  });

  test('with a pile book catches up by 20 messages and no more', async () => {
    const { ada, title, room } = await createRoom(server);
    await sendNumberedMessages(server, ada, room, 21);
    const previewer = await server.createMember();
    await addBook(previewer, title, 'pile');
    const socket = await openSocket(server.url, previewer);

    await socket.subscribe(room, 0);
    await socket.waitForFrame({ type: 'reset', channel: room });
    await socket.subscribe(room, 1);

    await expect.poll(socket.listBodies).toHaveLength(20);
  });

  test('is reset when its cursor is ahead of the counter', async () => {
    const { ben, room } = await createRoom(server);
    const socket = await openSocket(server.url, ben);

    await socket.subscribe(room, 7);

    await socket.waitForFrame({ type: 'reset', channel: room });
  });

  test('ends on unsubscribe', async () => {
    const { ada, ben, room } = await createRoom(server);
    const other = await createRoom(server);
    await addBook(ben, other.title);
    const socket = await openSocket(server.url, ben);
    await socket.subscribe(room);
    socket.sendFrame({ type: 'unsubscribe', channel: room });
    await socket.subscribe(other.room);

    await sendMessage(ada, room, 'Unsubscribed');
    await sendMessage(ben, other.room, 'Subscribed');

    await expect.poll(socket.listBodies).toEqual(['Subscribed']);
  });
});

describe('a direct message', () => {
  test('reaches a subscription made before the conversation existed', async () => {
    const { ada, ben, toAda, toBen } = await createConversation(server);
    const socket = await openSocket(server.url, ben);
    await socket.subscribe(toAda);

    const message = await sendMessage(ada, toBen, 'Hello');

    await socket.waitForFrame({ channel: toAda, messages: [message] });
  });

  test('reaches the inbox without a subscription', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    const socket = await openSocket(server.url, ben);
    await socket.waitForFrame({ type: 'inbox', unreadCount: 0 });

    await sendMessage(ada, toBen, 'Hello');

    await socket.waitForFrame({
      unreadCount: 1,
      latestUnread: expect.objectContaining({ excerpt: 'Hello' }),
    });
  });

  test('leaves the inbox when it is read on any device', async () => {
    const { ada, ben, toAda, toBen } = await createConversation(server);
    await sendMessage(ada, toBen, 'Hello');
    const socket = await openSocket(server.url, ben);
    await socket.waitForFrame({ type: 'inbox', unreadCount: 1 });

    await ben.api.chat.markChannelRead.mutate({ channel: toAda, sequence: 1 });

    await socket.waitForFrame({ type: 'inbox', unreadCount: 0 });
  });

  test("never reaches a third member's socket", async () => {
    const { ada, toAda, toBen } = await createConversation(server);
    const cleo = await createCorrespondent(server);
    const socket = await openSocket(server.url, cleo);
    await socket.subscribe(toAda);
    await socket.subscribe(toBen);

    await sendMessage(ada, toBen, 'Secret');
    await sendMessage(ada, toConversationChannel(cleo), 'For Cleo');

    await socket.waitForBody('For Cleo');
    expect(JSON.stringify(socket.frames)).not.toContain('Secret');
  });
});

describe('after the LISTEN connection returns', () => {
  async function terminateListenConnection() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `.execute(database);
  }

  test('a message whose notification was lost is delivered', async () => {
    const { ada, ben, room } = await createRoom(server);
    await sendMessage(ada, room, 'Notified');
    const socket = await openSocket(server.url, ben);
    await socket.subscribe(room);
    await socket.waitForBody('Notified');
    await sql`alter table room disable trigger room_changed`.execute(database);
    await sendMessage(ada, room, 'Not notified');
    await sql`alter table room enable trigger room_changed`.execute(database);

    await terminateListenConnection();

    await expect.poll(socket.listBodies).toEqual(['Notified', 'Not notified']);
  });

  test('a socket whose session ended unnoticed is closed', async () => {
    const member = await server.createMember();
    const socket = await openSocket(server.url, member);
    await socket.waitForFrame({ type: 'inbox' });
    // An update invalidates the session without firing the deletion trigger.
    await sql`
      update session set id = gen_random_uuid() where member_id = ${member.id}
    `.execute(database);

    await terminateListenConnection();

    expect(await socket.closeCode).toBe(4401);
  });
});
