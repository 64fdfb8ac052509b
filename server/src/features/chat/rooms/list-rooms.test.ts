import { describe, expect, test } from 'vitest';
import type { MemberClient } from '../../../../../dev/member-client';
import { sendChanges } from '../../../../../dev/wheel-client';
import {
  createRoom,
  sendMessage,
  sendNumberedMessages,
  toRoomChannel,
} from '../../../../../test/support/chat-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  listTitles,
} from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();

async function fetchRooms(member: MemberClient, bookIds?: string[]) {
  return (await member.api.chat.listRooms.query({ bookIds })).items;
}

test('unread rooms come first, then rooms with messages, then the rest', async () => {
  const [ada, ben] = [await server.createMember(), await server.createMember()];
  const titles = ['Unread', 'Older', 'Newer', 'Silent'];
  await addBooks(ada, titles);
  const [unread, older, newer] = (await addBooks(ben, titles)).map(
    ({ bookId }) => toRoomChannel(bookId),
  );
  await sendMessage(ben, unread, 'Hi');
  await sendMessage(ada, older, 'Hi');
  await sendMessage(ada, newer, 'Hi');

  expect(listTitles(await fetchRooms(ada))).toEqual([
    'Unread',
    'Newer',
    'Older',
    'Silent',
  ]);
});

test('pile books have no row', async () => {
  const member = await server.createMember();
  await addBook(member, 'Waiting', 'pile');
  await addBook(member, 'Current', 'reading');

  expect(listTitles(await fetchRooms(member))).toEqual(['Current']);
});

test("a search's matches are listed in their order, with previews", async () => {
  const member = await server.createMember();
  const waiting = await addBook(member, 'Waiting', 'pile');
  const current = await addBook(member, 'Current', 'reading');
  await addBook(member, 'Other');

  expect(
    await fetchRooms(member, [waiting.bookId, current.bookId]),
  ).toMatchObject([
    { book: { title: 'Waiting' }, access: 'preview' },
    { book: { title: 'Current' }, access: 'full' },
  ]);
});

test('two pages list 45 rooms once each', async () => {
  const member = await server.createMember();
  await addBooks(
    member,
    Array.from({ length: 45 }, (_, index) => `Atlas ${index + 1}`),
  );

  const firstPage = await member.api.chat.listRooms.query({});
  const lastPage = await member.api.chat.listRooms.query({
    cursor: firstPage.nextCursor,
  });

  expect(
    new Set(listTitles([...firstPage.items, ...lastPage.items])).size,
  ).toBe(45);
  expect(lastPage.items).toHaveLength(5);
  expect(lastPage.nextCursor).toBeNull();
});

describe('the unread count', () => {
  test('counts the messages after the read sequence', async () => {
    const { ada, ben, room } = await createRoom(server);
    for (const body of ['One', 'Two', 'Three']) {
      await sendMessage(ben, room, body);
    }

    await ada.api.chat.markChannelRead.mutate({ channel: room, sequence: 1 });

    expect(await fetchRooms(ada)).toMatchObject([{ unreadCount: 2 }]);
    expect(await ada.api.chat.countUnreadRooms.query()).toBe(1);
  });

  test('is not raised by a stale read sequence', async () => {
    const { ada, ben, room } = await createRoom(server);
    await sendMessage(ben, room, 'One');
    await ada.api.chat.markChannelRead.mutate({ channel: room, sequence: 1 });

    await ada.api.chat.markChannelRead.mutate({ channel: room, sequence: 0 });

    expect(await ada.api.chat.countUnreadRooms.query()).toBe(0);
  });

  test('is not suppressed by a read sequence from the future', async () => {
    const { ada, ben, room } = await createRoom(server);
    await sendMessage(ben, room, 'One');
    await ada.api.chat.markChannelRead.mutate({
      channel: room,
      sequence: 1000,
    });

    await sendMessage(ben, room, 'Two');

    expect(await fetchRooms(ada)).toMatchObject([{ unreadCount: 1 }]);
  });

  test('omits messages from before the member added the book', async () => {
    const { ben, title, room } = await createRoom(server);
    await sendMessage(ben, room, 'Before');
    const newcomer = await server.createMember();
    await addBook(newcomer, title);

    await sendMessage(ben, room, 'After');

    expect(await fetchRooms(newcomer)).toMatchObject([{ unreadCount: 1 }]);
  });

  test('stops at 100', async () => {
    const ownServer = await startIsolatedServer();
    const { ada, ben, room } = await createRoom(ownServer);

    await sendNumberedMessages(ownServer, ben, room, 102);

    expect(await fetchRooms(ada)).toMatchObject([{ unreadCount: 100 }]);
  });
});

describe('the preview of a spoiler for the first half', () => {
  test.each([
    [49, null],
    [50, 'She leaves'],
  ])('at progress %i has the excerpt %s', async (progress, excerpt) => {
    const { ben, title, room } = await createRoom(server);
    const reader = await server.createMember();
    const { entryId } = await addBook(reader, title, 'reading');
    await sendChanges(reader, [{ type: 'setProgress', entryId, progress }]);

    await sendMessage(ben, room, 'She leaves', { spoilerPercent: 50 });

    expect(await fetchRooms(reader)).toMatchObject([
      { lastMessage: { excerpt } },
    ]);
  });

  test('is shown to a member who has finished the book', async () => {
    const { ada, ben, room } = await createRoom(server);

    await sendMessage(ben, room, 'She leaves', { spoilerPercent: 50 });

    expect(await fetchRooms(ada)).toMatchObject([
      { lastMessage: { excerpt: 'She leaves' } },
    ]);
  });
});

test('a muted room is quiet, and counts as unread nowhere', async () => {
  const { ada, ben, room } = await createRoom(server);
  await ben.api.chat.setRoomMuted.mutate({ channel: room, isMuted: true });

  await sendMessage(ada, room, 'Hello');

  expect(await fetchRooms(ben)).toMatchObject([
    { section: 'quiet', isMuted: true, unreadCount: 0 },
  ]);
  expect(await ben.api.chat.countUnreadRooms.query()).toBe(0);
});

test('current reads lead the list, and rooms with people precede empty ones', async () => {
  const { ada, ben, title, room } = await createRoom(server);
  await addBook(ben, 'Half Read', 'reading');
  await addBook(ada, 'Inhabited');
  await addBook(ben, 'Inhabited');
  await addBook(ben, 'Empty');
  await sendMessage(ada, room, 'Hello');

  const page = await ben.api.chat.listRooms.query({});

  expect(listTitles(page.items)).toEqual([
    'Half Read',
    title,
    'Inhabited',
    'Empty',
  ]);
  expect(page.items.map(({ otherMemberCount }) => otherMemberCount)).toEqual([
    0, 1, 1, 0,
  ]);
  expect(page.quietRoomCount).toBe(1);
});

test("a stopped book gives the pile's preview", async () => {
  const member = await server.createMember();
  const { bookId, entryId } = await addBook(member, 'Too Long', 'reading');

  await sendChanges(member, [{ type: 'stopReading', entryId }]);

  expect(await member.api.chat.getRoom.query({ bookId })).toMatchObject({
    access: 'preview',
  });
});

test('no spoiler is folded for a member who is reading the book again', async () => {
  const { ada, ben, benEntryId, room } = await createRoom(server);
  await sendChanges(ben, [{ type: 'readAgain', entryId: benEntryId }]);

  await sendMessage(ada, room, 'She leaves', { spoilerPercent: 100 });

  expect(await fetchRooms(ben)).toMatchObject([
    { lastMessage: { excerpt: 'She leaves' } },
  ]);
});
