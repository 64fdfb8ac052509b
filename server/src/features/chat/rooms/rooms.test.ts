import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createRoom,
  fetchBodies,
  sendMessage,
  sendNumberedMessages,
  toRoomChannel,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import { addBook } from '../../../../../test/support/wheel-helpers';
import { findVisibleMessage } from '../messages/read-messages';

const server = await startSharedServer();
const { database } = server.context;
const NO_ROOM_MESSAGE =
  'This room is for members who have the book on their wheel.';

describe('access', () => {
  test.each(['reading', 'shelf'] as const)(
    'a member with the book in the state %s may post',
    async (state) => {
      const { ada, title, room } = await createRoom(server);
      const poster = await server.createMember();
      await addBook(poster, title, state);

      await sendMessage(poster, room, 'Hello');

      expect(await fetchBodies(ada, room)).toEqual(['Hello']);
    },
  );

  test('a member with a private book may post', async () => {
    const { ada, title, room } = await createRoom(server);
    const poster = await server.createMember();
    await addBook(poster, title, 'shelf', { isPrivate: true });

    await sendMessage(poster, room, 'Hello');

    expect(await fetchBodies(ada, room)).toEqual(['Hello']);
  });

  test('a member without the book can neither open, read nor post', async () => {
    const { room, bookId } = await createRoom(server);
    const outsider = await server.createMember();

    await expect(outsider.api.chat.getRoom.query({ bookId })).rejects.toThrow(
      NO_ROOM_MESSAGE,
    );
    await expect(fetchBodies(outsider, room)).rejects.toThrow(NO_ROOM_MESSAGE);
    await expect(sendMessage(outsider, room, 'Hi')).rejects.toThrow(
      NO_ROOM_MESSAGE,
    );
  });

  test('a missing book gets the same answer as a forbidden one', async () => {
    const member = await server.createMember();

    await expect(
      fetchBodies(member, toRoomChannel(randomUUID())),
    ).rejects.toThrow(NO_ROOM_MESSAGE);
  });

  test('a message is visible by id to room members only', async () => {
    const { ada, ben, room } = await createRoom(server);
    const outsider = await server.createMember();
    const { id } = await sendMessage(ada, room, 'Hello');

    expect(await findVisibleMessage(database, ben.id, id)).toMatchObject({
      body: 'Hello',
      channel: room,
    });
    expect(await findVisibleMessage(database, outsider.id, id)).toBeUndefined();
  });
});

describe('the preview for a book on the pile', async () => {
  const { ada, title, room, bookId } = await createRoom(server);
  const messages = await sendNumberedMessages(server, ada, room, 22);
  const previewer = await server.createMember();
  await addBook(previewer, title, 'pile');

  test('is reported as the access level', async () => {
    const { access } = await previewer.api.chat.getRoom.query({ bookId });

    expect(access).toBe('preview');
  });

  test.each([undefined, 3])(
    'holds the latest 20 messages for beforeSequence %s',
    async (beforeSequence) => {
      const page = await previewer.api.chat.listMessages.query({
        channel: room,
        beforeSequence,
      });

      expect(page.messages).toHaveLength(20);
      expect(page.messages[0].body).toBe('3');
      expect(page.olderCursor).toBeNull();
    },
  );

  test('does not expose an older message by id', async () => {
    expect(
      await findVisibleMessage(database, previewer.id, messages[1].id),
    ).toBeUndefined();
    expect(
      await findVisibleMessage(database, previewer.id, messages[2].id),
    ).toMatchObject({ body: '3' });
  });

  test('is read-only', async () => {
    await expect(sendMessage(previewer, room, 'Hi')).rejects.toThrow(
      'Start reading this book to join the conversation.',
    );
  });
});

test('the member list omits the viewer, pile books and private books', async () => {
  const { ada, ben, title, bookId } = await createRoom(server);
  await addBook(await server.createMember(), title, 'pile');
  await addBook(await server.createMember(), title, 'shelf', {
    isPrivate: true,
  });

  expect(await ada.api.chat.getRoom.query({ bookId })).toMatchObject({
    otherMemberCount: 1,
    otherMembers: [{ id: ben.id, displayName: ben.displayName }],
  });
});

test('a message outlives its author, without a name', async () => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'Goodbye');

  await database.deleteFrom('member').where('id', '=', ada.id).execute();

  const { messages } = await ben.api.chat.listMessages.query({ channel: room });
  expect(messages).toMatchObject([{ body: 'Goodbye', author: null }]);
});
