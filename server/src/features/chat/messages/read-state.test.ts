import { describe, expect, test } from 'vitest';
import {
  CHANNEL_KINDS,
  createChannel,
  createRoom,
  sendMessage,
  sendNumberedMessages,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';

const server = await startSharedServer();

async function fetchRooms(member) {
  return (await member.api.chat.listRooms.query({})).items;
}

test.each(CHANNEL_KINDS)(
  'a %s has a page around its first unread message',
  async (kind) => {
    const {
      ada,
      ben,
      toAda: channel,
      toBen,
    } = await createChannel(server, kind);
    await sendNumberedMessages(server, ada, toBen, 60);
    await ben.api.chat.markChannelRead.mutate({ channel, sequence: 25 });

    const page = await ben.api.chat.listMessages.query({
      channel,
      around: 'firstUnread',
    });

    expect(page).toMatchObject({
      firstUnreadSequence: 26,
      olderCursor: 6,
      newerCursor: 55,
    });
  },
);

describe('a reply to the member', () => {
  async function createReply() {
    const { ada, ben, room } = await createRoom(server);
    const question = await sendMessage(ben, room, 'Who is he?');
    const reply = await sendMessage(ada, room, 'Her brother', {
      replyToId: question.id,
    });
    await sendMessage(ada, room, 'Anyway');
    return { ben, room, reply };
  }

  test('is flagged on the page and the row while it is unread', async () => {
    const { ben, room, reply } = await createReply();

    const page = await ben.api.chat.listMessages.query({ channel: room });

    expect(page.unreadReplies).toEqual([{ id: reply.id, sequence: 2 }]);
    expect(await fetchRooms(ben)).toMatchObject([{ hasUnreadReply: true }]);
  });

  test('stays flagged when the member sends without reading', async () => {
    const { ben, room } = await createReply();

    await sendMessage(ben, room, 'From the outbox');

    expect(await fetchRooms(ben)).toMatchObject([
      { unreadCount: 2, hasUnreadReply: true },
    ]);
  });

  test('is not flagged once it is read', async () => {
    const { ben, room } = await createReply();

    await ben.api.chat.markChannelRead.mutate({ channel: room, sequence: 2 });

    expect(await fetchRooms(ben)).toMatchObject([
      { unreadCount: 1, hasUnreadReply: false },
    ]);
  });
});
