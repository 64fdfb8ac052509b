import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createChannel,
  fetchBodies,
  sendMessage,
  sendNumberedMessages,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';

const server = await startSharedServer();

describe.each(['room', 'conversation'])('in a %s', (kind) => {
  test('a message is stored trimmed, with its markup as text', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);

    const message = await sendMessage(ada, toBen, ' <b>Hi</b>\n');

    expect(message).toMatchObject({
      sequence: 1,
      author: { id: ada.id, displayName: ada.displayName },
    });
    expect(await fetchBodies(ben, toAda)).toEqual(['<b>Hi</b>']);
  });

  test('a message may have 2,000 emoji', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);

    await sendMessage(ada, toBen, '📚'.repeat(2000));

    expect(await fetchBodies(ben, toAda)).toEqual(['📚'.repeat(2000)]);
  });

  test.each([
    ["Your message can't be empty.", '  '],
    ['Your message can have at most 2,000 characters.', 'a'.repeat(2001)],
    ["Your message has a character that can't be saved.", 'a\0b'],
  ])('an invalid body is refused with "%s"', async (expected, body) => {
    const { ada, toBen } = await createChannel(server, kind);

    await expect(sendMessage(ada, toBen, body)).rejects.toThrow(expected);
  });

  test('concurrent retries of one id post once', async () => {
    const { ada, toBen } = await createChannel(server, kind);
    const id = randomUUID();

    const replies = await Promise.all(
      [1, 2, 3].map(() => sendMessage(ada, toBen, 'Once', { id })),
    );

    expect(replies.map((reply) => reply.sequence)).toEqual([1, 1, 1]);
    expect(await fetchBodies(ada, toBen)).toEqual(['Once']);
  });

  test("reusing another member's message id is refused", async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Mine');

    await expect(sendMessage(ben, toAda, 'Hi', { id })).rejects.toMatchObject({
      data: { code: 'CONFLICT' },
    });
  });

  test('two first messages at once get the sequences 1 and 2', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);

    const replies = await Promise.all([
      sendMessage(ada, toBen, 'Hi Ben'),
      sendMessage(ben, toAda, 'Hi Ada'),
    ]);

    expect(replies.map((reply) => reply.sequence).sort()).toEqual([1, 2]);
  });

  test('the older page continues where the latest page starts', async () => {
    const { ada, toBen: channel } = await createChannel(server, kind);
    await sendNumberedMessages(server, ada, channel, 52);

    const latestPage = await ada.api.chat.listMessages.query({ channel });
    const olderPage = await ada.api.chat.listMessages.query({
      channel,
      beforeSequence: 3,
    });

    expect(latestPage).toMatchObject({ lastSequence: 52, olderCursor: 3 });
    expect(olderPage).toMatchObject({
      messages: [{ body: '1' }, { body: '2' }],
      olderCursor: null,
    });
  });

  test.each([
    [1, 2],
    [3, null],
  ])(
    'after reading %i of 3 messages, the first unread sequence is %s',
    async (sequence, expected) => {
      const { ada, ben, toAda, toBen } = await createChannel(server, kind);
      await sendNumberedMessages(server, ada, toBen, 3);

      await ben.api.chat.markChannelRead.mutate({ channel: toAda, sequence });

      const page = await ben.api.chat.listMessages.query({ channel: toAda });
      expect(page.firstUnreadSequence).toBe(expected);
    },
  );

  test('a deletion removes the message and advances the counter', async () => {
    const { ada, ben, toAda, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Oops');

    await ada.api.chat.deleteMessage.mutate({ messageId: id });

    expect(
      await ben.api.chat.listMessages.query({ channel: toAda }),
    ).toMatchObject({
      messages: [],
      lastSequence: 2,
      olderCursor: null,
    });
  });

  test('a deletion erases the stored text', async () => {
    const { ada, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Oops');

    await ada.api.chat.deleteMessage.mutate({ messageId: id });

    const rows = await server.context.database
      .selectFrom('chat_message')
      .select('body')
      .where('id', '=', id)
      .execute();
    expect(rows).toEqual([{ body: '' }]);
  });

  test('a retry does not restore a deleted message', async () => {
    const { ada, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Oops');
    await ada.api.chat.deleteMessage.mutate({ messageId: id });

    expect(await sendMessage(ada, toBen, 'Oops', { id })).toBeNull();
    expect(await fetchBodies(ada, toBen)).toEqual([]);
  });

  test("a member cannot delete another's message", async () => {
    const { ada, ben, toBen } = await createChannel(server, kind);
    const { id } = await sendMessage(ada, toBen, 'Mine');

    await expect(
      ben.api.chat.deleteMessage.mutate({ messageId: id }),
    ).rejects.toThrow("We can't find that message.");
  });

  test('of 35 concurrent messages, the rate limit admits 30', async () => {
    const { ada, toBen } = await createChannel(server, kind);

    await Promise.allSettled(
      Array.from({ length: 35 }, () => sendMessage(ada, toBen, 'Again')),
    );

    expect(await fetchBodies(ada, toBen)).toHaveLength(30);
    await expect(sendMessage(ada, toBen, 'Again')).rejects.toThrow(
      "You're sending very quickly. Try again in a minute.",
    );
  });
});
