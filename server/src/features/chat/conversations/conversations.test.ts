import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createCorrespondent,
  createConversation,
  fetchBodies,
  sendMessage,
  toConversationChannel,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  removeEntry,
} from '../../../../../test/support/wheel-helpers';
import { findVisibleMessage } from '../messages/read-messages';

const server = await startSharedServer();
const { database } = server.context;
const DAY_MS = 24 * 60 * 60 * 1000;

describe('the two-book rule', () => {
  test('allows sending with two shared books', async () => {
    const { ada, ben } = await createConversation(server);

    expect(
      await ada.api.chat.getConversationAccess.query({ memberId: ben.id }),
    ).toEqual({
      member: { id: ben.id, displayName: ben.displayName },
      isMemberVisible: true,
      refusal: null,
    });
  });

  test.each([
    ['on the pile', 'pile', false],
    ['private', 'shelf', true],
  ] as const)(
    'does not count a second book that is %s',
    async (_name, state, isPrivate) => {
      const ada = await server.createMember();
      const ben = await createCorrespondent(server);
      await addBook(ada, 'Winter Orchard');
      await addBook(ada, 'Salt Road', state, { isPrivate });

      await expect(
        sendMessage(ada, toConversationChannel(ben), 'Hi'),
      ).rejects.toThrow('You share one now.');
    },
  );

  test('leaves a conversation readable, with sending off, when the count drops', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    await sendMessage(ada, toBen, 'Before');

    await removeEntry(ben, ben.entries[0].entryId);

    await expect(sendMessage(ada, toBen, 'After')).rejects.toThrow(
      'when you share two books',
    );
    expect(await fetchBodies(ada, toBen)).toEqual(['Before']);
  });

  test('does not refuse the retry of a message that was already stored', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    const message = await sendMessage(ada, toBen, 'Before');
    await removeEntry(ben, ben.entries[0].entryId);

    expect(await sendMessage(ada, toBen, 'Before', { id: message.id })).toEqual(
      message,
    );
  });
});

describe('limits on strangers', () => {
  async function startTwentyConversations() {
    const sender = await createCorrespondent(server);
    for (let index = 0; index < 20; index += 1) {
      await sendMessage(
        sender,
        toConversationChannel(await createCorrespondent(server)),
        'Hi',
      );
    }
    return {
      sender,
      toNewcomer: toConversationChannel(await createCorrespondent(server)),
    };
  }

  test('the 21st new conversation waits for the next day', async () => {
    const { sender, toNewcomer } = await startTwentyConversations();

    await expect(sendMessage(sender, toNewcomer, 'Today')).rejects.toThrow(
      'You can start 20 new conversations a day.',
    );
    server.clock.advanceTime(DAY_MS);
    await sendMessage(sender, toNewcomer, 'Tomorrow');

    expect(await fetchBodies(sender, toNewcomer)).toEqual(['Tomorrow']);
  });

  test('"No new conversations" refuses a first message', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    await ben.api.members.updatePrivacy.mutate({
      allowsNewConversations: false,
    });

    await expect(sendMessage(ada, toBen, 'Hi')).rejects.toThrow(
      "isn't taking new conversations.",
    );
  });

  test('"No new conversations" leaves an existing one open', async () => {
    const { ada, ben, toAda, toBen } = await createConversation(server);
    await ben.api.members.updatePrivacy.mutate({
      allowsNewConversations: false,
    });
    await sendMessage(ben, toAda, 'Hi');

    await sendMessage(ada, toBen, 'Hello');

    expect(await fetchBodies(ben, toAda)).toEqual(['Hi', 'Hello']);
  });
});

describe('the conversation list', () => {
  test('puts the latest activity first and counts only received messages', async () => {
    const { ada, ben, toAda, toBen } = await createConversation(server);
    const cleo = await createCorrespondent(server);
    await sendMessage(ben, toAda, 'One');
    await sendMessage(ben, toAda, 'Two');
    await sendMessage(cleo, toAda, 'Hi');
    await sendMessage(ada, toBen, 'Reply');

    expect(
      (await ada.api.chat.listConversations.query({})).items,
    ).toMatchObject([
      {
        member: { id: ben.id },
        lastMessage: { excerpt: 'Reply' },
        unreadCount: 2,
      },
      {
        member: { id: cleo.id },
        lastMessage: { excerpt: 'Hi' },
        unreadCount: 1,
      },
    ]);
  });

  test('leaves messages after the read sequence unread', async () => {
    const { ada, ben, toAda, toBen } = await createConversation(server);
    await sendMessage(ben, toAda, 'One');
    await sendMessage(ben, toAda, 'Two');

    await ada.api.chat.markChannelRead.mutate({ channel: toBen, sequence: 1 });

    expect(
      (await ada.api.chat.listConversations.query({})).items,
    ).toMatchObject([{ unreadCount: 1 }]);
  });

  test('neither shows nor counts a deleted message', async () => {
    const { ada, ben, toAda } = await createConversation(server);
    const { id } = await sendMessage(ben, toAda, 'Oops');

    await ben.api.chat.deleteMessage.mutate({ messageId: id });

    expect(
      (await ada.api.chat.listConversations.query({})).items,
    ).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });
});

test('a third member cannot read a conversation', async () => {
  const { ada, toAda, toBen } = await createConversation(server);
  const cleo = await createCorrespondent(server);
  const { id } = await sendMessage(ada, toBen, 'Secret');

  expect(await fetchBodies(cleo, toAda)).toEqual([]);
  expect(await fetchBodies(cleo, toBen)).toEqual([]);
  expect(await findVisibleMessage(database, cleo.id, id)).toBeUndefined();
});

test('there is no conversation with oneself or with a missing member', async () => {
  const ada = await createCorrespondent(server);

  for (const recipient of [ada, { id: randomUUID() }]) {
    await expect(
      sendMessage(ada, toConversationChannel(recipient), 'Hi'),
    ).rejects.toThrow("This member isn't available.");
  }
});

test("a direct message's spoiler has no excerpt in the list", async () => {
  const { ada, ben, toBen } = await createConversation(server);

  await sendMessage(ada, toBen, 'She leaves', { spoilerPercent: 100 });

  expect((await ben.api.chat.listConversations.query({})).items).toMatchObject([
    { lastMessage: { excerpt: null } },
  ]);
});
