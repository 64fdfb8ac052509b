import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message } from '@book-lovers/core/chat/message';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { MemberClient } from '../../../../dev/member-client';
import {
  loseRequest,
  loseResponse,
  startChatDevice,
} from '../../../../test/support/chat-device';
import {
  CHANNEL_KINDS,
  createChannel,
  sendNumberedMessages,
} from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'send',
    'send',
    'send',
    'reply',
    'react',
    'react',
    'delete',
    'retry',
    'disconnect',
    'connect',
    'reload',
    'loadOlder',
    'loadNewer',
    'reopen',
  ),
  transport: fc.constantFrom(fetch, fetch, fetch, loseRequest, loseResponse),
  /** Chooses the message to reply to, react to or delete. */
  messageIndex: fc.constantFrom(0, 1, -2, -1),
  kind: fc.constantFrom('heart', 'laugh', null),
});
// Two devices of one member stay within the limit of 30 messages a minute.
const scriptArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 15,
});

/** The bodies that the server must hold at the end, each once. */
type ExpectedBodies = Set<string>;

async function startWriter(
  member: MemberClient,
  channel: Channel,
  expectedBodies: ExpectedBodies,
) {
  const device = startChatDevice(server.url, member);
  const chat = await device.openChannel(channel);
  function sendText() {
    const body = crypto.randomUUID();
    expectedBodies.add(body);
    return chat.sendText(body);
  }
  const actions = {
    send: sendText,
    reply({ messageIndex }) {
      const replyToId = chat.getHistory().messages.at(messageIndex).id;
      chat.outbox.updateDraft(channel, { replyToId });
      return sendText();
    },
    async react({ messageIndex, kind }) {
      const { id } = chat.getHistory().messages.at(messageIndex);
      // The transport may fail, and another writer may have deleted the message.
      await Promise.allSettled([chat.timeline.setReaction(id, kind)]);
    },
    async delete({ messageIndex }) {
      const message = chat
        .getHistory()
        .messages.filter(({ author }) => author?.id === member.id)
        .at(messageIndex);
      if (message) {
        expectedBodies.delete(message.body);
        await member.api.chat.deleteMessage.mutate({ messageId: message.id });
      }
    },
    retry: () =>
      Promise.all(
        chat.listUnsent().map((message) => chat.sender.retryMessage(message)),
      ),
    disconnect: () => device.client.socket.disconnect(),
    connect: () => device.client.socket.connect(),
    reload: () => void chat.timeline.reloadHistory(),
    loadOlder: () => void chat.timeline.loadPage('older'),
    loadNewer: () => void chat.timeline.loadPage('newer'),
    reopen: () => void chat.timeline.addViewer({ kind: 'firstUnread' })(),
  };

  async function runScript(
    steps: { action: keyof typeof actions; transport: typeof loseRequest }[],
  ) {
    for (const step of steps) {
      device.network.fetch = step.transport;
      await actions[step.action](step);
    }
    device.network.fetch = fetch;
    actions.connect();
    await actions.retry();
  }

  return { member, channel, chat, runScript };
}

async function fetchAllMessages(
  member: MemberClient,
  channel: Channel,
  beforeSequence?: number,
): Promise<Message[]> {
  const { messages, olderCursor } = await member.api.chat.listMessages.query({
    channel,
    beforeSequence,
  });
  return olderCursor
    ? [...(await fetchAllMessages(member, channel, olderCursor)), ...messages]
    : messages;
}

test.each(CHANNEL_KINDS)(
  'in a %s with four concurrent writers and network faults, old state plus frames equals a fresh fetch',
  async (kind) => {
    const scriptsArbitrary = fc.array(scriptArbitrary, {
      minLength: 4,
      maxLength: 4,
    });
    const property = fc.asyncProperty(scriptsArbitrary, async (scripts) => {
      const { ada, ben, toAda, toBen } = await createChannel(server, kind);
      const earlierMessages = await sendNumberedMessages(
        server,
        ada,
        toBen,
        52,
      );
      server.clock.advanceTime(60_000);
      const expectedBodies = new Set(earlierMessages.map(({ body }) => body));
      const writers = await Promise.all(
        [ada, ada, ben, ben].map((member) =>
          startWriter(member, member === ada ? toBen : toAda, expectedBodies),
        ),
      );

      await Promise.all(
        writers.map((writer, index) => writer.runScript(scripts[index])),
      );

      const storedMessages = await fetchAllMessages(ada, toBen);
      expect(storedMessages.map(({ body }) => body).sort()).toEqual(
        [...expectedBodies].sort(),
      );
      for (const { member, channel, chat } of writers) {
        const expectedMessages = await fetchAllMessages(member, channel);
        await expect
          .poll(async () => {
            await chat.timeline.loadPage('older');
            await chat.timeline.loadPage('newer');
            return chat.getHistory()?.messages;
          })
          .toEqual(expectedMessages);
        expect(chat.listUnsent()).toEqual([]);
      }
    });
    await fc.assert(property, {
      seed: 20270108,
      numRuns: 5,
      endOnFailure: true,
    });
  },
  180_000,
);
