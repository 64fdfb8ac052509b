import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  CHANNEL_KINDS,
  createChannel,
  createConversation,
  createRoom,
  fetchMessages,
  sendMessage,
  sendNumberedMessages,
} from '../../../../../test/support/chat-helpers';
import { openSocket } from '../../../../../test/support/chat-socket';
import { startSharedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  removeEntry,
} from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();

describe.each(CHANNEL_KINDS)('in a %s', (kind) => {
  test('a reply quotes its original', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Who is he?');

    const reply = await sendMessage(ben, toAda, 'Her brother', {
      replyToId: id,
    });

    expect(reply.quote).toMatchObject({
      id,
      author: { id: ada.id },
      excerpt: 'Who is he?',
    });
  });

  test('a reply loses its quote when the original is deleted', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Who is he?');
    await sendMessage(ben, toAda, 'Her brother', { replyToId: id });

    await ada.api.chat.deleteMessage.mutate({ messageId: id });

    expect(await fetchMessages(ben, toAda)).toMatchObject([
      { replyToId: id, quote: null },
    ]);
  });

  test("a member's second reaction replaces their first", async () => {
    const { ada, ben, toBen } = await createChannel(server, kind);
    const { id: messageId } = await sendMessage(ada, toBen, 'Hello');
    await ada.api.chat.setReaction.mutate({ messageId, kind: 'laugh' });
    await ben.api.chat.setReaction.mutate({ messageId, kind: 'laugh' });

    await ben.api.chat.setReaction.mutate({ messageId, kind: 'heart' });

    expect((await fetchMessages(ada, toBen))[0].reactions).toEqual([
      { kind: 'heart', count: 1, isOwn: false },
      { kind: 'laugh', count: 1, isOwn: true },
    ]);
  });
});

test('a repeated reaction counts once', async () => {
  const { ada, room } = await createRoom(server);
  const { id: messageId } = await sendMessage(ada, room, 'Hello');
  const react = () =>
    ada.api.chat.setReaction.mutate({ messageId, kind: 'sad' });

  await Promise.all([react(), react()]);

  expect(await fetchMessages(ada, room)).toMatchObject([
    { reactions: [{ count: 1 }] },
  ]);
});

test('a closed conversation refuses a reaction', async () => {
  const { ada, ben, toBen } = await createConversation(server);
  const { id: messageId } = await sendMessage(ada, toBen, 'Hello');
  await removeEntry(ada, ada.entries[0].entryId);

  await expect(
    ben.api.chat.setReaction.mutate({ messageId, kind: 'heart' }),
  ).rejects.toThrow('when you share two books');
});

test("a reply cannot quote another channel's message", async () => {
  const conversation = await createConversation(server);
  const secret = await sendMessage(
    conversation.ada,
    conversation.toBen,
    'Secret',
  );
  const { ada, room } = await createRoom(server);

  const reply = await sendMessage(ada, room, 'Hello', { replyToId: secret.id });

  expect(reply).toMatchObject({ replyToId: null, quote: null });
});

describe('a preview', () => {
  async function createPreview() {
    const { ada, title, room } = await createRoom(server);
    const early = await sendMessage(ada, room, 'Early');
    const [later] = await sendNumberedMessages(server, ada, room, 20);
    const visitor = await server.createMember();
    await addBook(visitor, title, 'pile');
    const socket = await openSocket(server.url, visitor);
    await socket.subscribe(room, 21);
    return { ada, room, early, later, visitor, socket };
  }

  test('gets no quote of an earlier message, by HTTP or socket', async () => {
    const { ada, room, early, visitor, socket } = await createPreview();

    await sendMessage(ada, room, 'Reply', { replyToId: early.id });

    await socket.waitForBody('Reply');
    expect(
      JSON.stringify([socket.frames, await fetchMessages(visitor, room)]),
    ).not.toContain('Early');
  });

  test('gets no earlier message through a reaction to it', async () => {
    const { ada, early, socket } = await createPreview();

    await ada.api.chat.setReaction.mutate({
      messageId: early.id,
      kind: 'heart',
    });

    await socket.waitForFrame({ type: 'reset' });
    expect(socket.listBodies()).toEqual([]);
  });

  test('cannot react', async () => {
    const { later, visitor } = await createPreview();

    await expect(
      visitor.api.chat.setReaction.mutate({
        messageId: later.id,
        kind: 'heart',
      }),
    ).rejects.toThrow('Start reading this book');
  });
});

test('a book card needs no text', async () => {
  const { ada, ben, room } = await createRoom(server);
  const { bookId } = await addBook(ada, 'Night Ferry');

  await sendMessage(ada, room, '', { bookId });

  expect(await fetchMessages(ben, room)).toMatchObject([
    { body: '', book: { title: 'Night Ferry' } },
  ]);
});

describe('discarding a message', () => {
  test('stops its late request from posting', async () => {
    const { ada, room } = await createRoom(server);
    const id = randomUUID();

    await ada.api.chat.discardMessage.mutate({ messageId: id });
    await sendMessage(ada, room, 'Late', { id });

    expect(await fetchMessages(ada, room)).toEqual([]);
  });

  test("leaves another member's message alone", async () => {
    const { ada, ben, room } = await createRoom(server);
    const { id } = await sendMessage(ada, room, 'Mine');

    await ben.api.chat.discardMessage.mutate({ messageId: id });

    expect(await fetchMessages(ada, room)).toHaveLength(1);
  });
});
