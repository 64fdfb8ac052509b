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
    'delete',
    'retry',
    'disconnect',
    'connect',
    'reload',
    'loadOlder',
  ),
  transport: fc.constantFrom(fetch, fetch, fetch, loseRequest, loseResponse),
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
  const actions = {
    send() {
      const body = crypto.randomUUID();
      expectedBodies.add(body);
      return chat.sendText(body);
    },
    async delete() {
      const message = chat
        .getHistory()
        ?.messages.find(({ author }) => author?.id === member.id);
      if (message) {
        expectedBodies.delete(message.body);
        await member.api.chat.deleteMessage.mutate({ messageId: message.id });
      }
    },
    retry: () =>
      Promise.all(
        chat.listUnsent().map((message) => chat.outbox.sendMessage(message)),
      ),
    disconnect: () => device.client.socket.disconnect(),
    connect: () => device.client.socket.connect(),
    reload: () => void chat.timeline.reloadHistory(),
    loadOlder: () => void chat.timeline.loadOlderPage(),
  };

  async function runScript(
    steps: { action: keyof typeof actions; transport: typeof loseRequest }[],
  ) {
    for (const { action, transport } of steps) {
      device.network.fetch = transport;
      await actions[action]();
    }
    device.network.fetch = fetch;
    actions.connect();
    await actions.retry();
  }

  return { chat, runScript };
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

test.each(['room', 'conversation'])(
  'in a %s with four concurrent writers and network faults, old state plus events equals a fresh fetch',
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
      for (const { chat } of writers) {
        await expect
          .poll(async () => {
            await chat.timeline.loadOlderPage();
            return chat.getHistory()?.messages;
          })
          .toEqual(storedMessages);
        expect(chat.listUnsent()).toEqual([]);
      }
    });
    await fc.assert(property, {
      seed: 20270108,
      numRuns: 8,
      endOnFailure: true,
    });
  },
  180_000,
);
