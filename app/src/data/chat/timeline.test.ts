import { describe, expect, test, vi } from 'vitest';
import {
  loseRequest,
  startChatDevice,
} from '../../../../test/support/chat-device';
import {
  createRoom,
  sendMessage,
  sendNumberedMessages,
} from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { removeEntry } from '../../../../test/support/wheel-helpers';
import type { Position } from './timeline';

const server = await startSharedServer();

/** Opens, on Ben's device, a room that has `messageCount` messages from Ada. */
async function openRoom(messageCount: number, position?: Position) {
  const fixture = await createRoom(server);
  const messages = await sendNumberedMessages(
    server,
    fixture.ada,
    fixture.room,
    messageCount,
  );
  const device = startChatDevice(server.url, fixture.ben);
  return {
    ...fixture,
    messages,
    device,
    chat: await device.openChannel(fixture.room, position),
  };
}

test('messages and deletions missed while disconnected arrive on reconnection', async () => {
  const { ada, room, messages, device, chat } = await openRoom(2);
  device.client.socket.disconnect();
  await ada.api.chat.deleteMessage.mutate({ messageId: messages[0].id });
  await sendMessage(ada, room, 'Missed');

  device.client.socket.connect();

  await expect.poll(chat.listBodies).toEqual(['2', 'Missed']);
});

test('a client too far behind starts again from the latest page', async () => {
  const { ada, room, device, chat } = await openRoom(0);
  device.client.socket.disconnect();
  await sendNumberedMessages(server, ada, room, 51);
  await server.context.database
    .updateTable('room')
    .set({ last_sequence: 501 })
    .where('id', '=', room.id)
    .execute();

  device.client.socket.connect();

  await expect
    .poll(chat.getHistory)
    .toMatchObject({ lastSequence: 501, olderCursor: 2 });
});

test('a late older page does not restore a message deleted meanwhile', async () => {
  const { ada, messages, device, chat } = await openRoom(52);
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    await ada.api.chat.deleteMessage.mutate({ messageId: messages[0].id });
    await expect.poll(chat.getHistory).toMatchObject({ lastSequence: 53 });
    return response;
  };

  await chat.timeline.loadPage('older');

  expect(chat.listBodies()?.slice(0, 2)).toEqual(['2', '3']);
});

test('a failed older page is reported and can be loaded again', async () => {
  const { device, chat } = await openRoom(52);
  device.network.fetch = vi.fn(fetch).mockImplementationOnce(loseRequest);

  await chat.timeline.loadPage('older');
  expect(chat.timeline.state.getState().olderPageStatus).toBe('failed');
  await chat.timeline.loadPage('older');

  expect(chat.listBodies()).toHaveLength(52);
});

test("a block removes the other member's loaded messages", async () => {
  const { ada, ben, room, chat } = await openRoom(0);
  await sendMessage(ada, room, 'Live');
  await expect.poll(chat.listBodies).toEqual(['Live']);

  await ada.api.moderation.blockMember.mutate({ memberId: ben.id });

  await expect.poll(chat.listBodies).toEqual([]);
});

test('a block discards the cached history of a closed room', async () => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'Hello');
  const { client } = startChatDevice(server.url, ben);
  const timeline = client.getTimeline(room);
  await new Promise((resolve) => client.inbox.subscribe(resolve));
  const removeViewer = timeline.addViewer({ kind: 'newest' });
  await expect.poll(() => timeline.state.getState().history).not.toBeNull();
  removeViewer();

  await ben.api.moderation.blockMember.mutate({ memberId: ada.id });

  await expect.poll(() => timeline.state.getState().history).toBeNull();
});

test('a failed reload is retried', async () => {
  const { ada, room, device, chat } = await openRoom(0);
  device.client.socket.disconnect();
  await sendMessage(ada, room, 'Hello');
  device.network.fetch = vi.fn(fetch).mockImplementationOnce(loseRequest);

  await chat.timeline.reloadHistory();

  await expect.poll(chat.listBodies).toEqual(['Hello']);
});

test('losing access to the room clears its history', async () => {
  const { ada, ben, benEntryId, room, chat } = await openRoom(1);

  await removeEntry(ben, benEntryId);
  await sendMessage(ada, room, 'Members only');

  await expect.poll(chat.getHistory).toBeNull();
});

test('a late older page does not hide a reaction that was added meanwhile', async () => {
  const { ada, messages, device, chat } = await openRoom(52);
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    await ada.api.chat.setReaction.mutate({
      messageId: messages[0].id,
      kind: 'heart',
    });
    await expect.poll(chat.getHistory).toMatchObject({ lastSequence: 53 });
    return response;
  };

  await chat.timeline.loadPage('older');

  await expect
    .poll(() => chat.getHistory().messages[0].reactions)
    .toHaveLength(1);
});

test('after a reconnection, the list is sent to the first missed message', async () => {
  const { ada, room, device, chat } = await openRoom(1);
  chat.timeline.recordVisibleRange({
    oldestSequence: 1,
    newestSequence: 1,
    isAtNewest: true,
  });
  device.client.socket.disconnect();
  await sendNumberedMessages(server, ada, room, 3);

  device.client.socket.connect();

  await expect.poll(chat.timeline.state.getState).toMatchObject({
    scrollTarget: { kind: 'firstUnread' },
    history: { firstUnreadSequence: 2 },
  });
});

describe('the read marker', () => {
  async function fetchUnreadCount(member) {
    return (await member.api.chat.listRooms.query({})).items[0].unreadCount;
  }

  test('covers what was on screen, and is reported once', async () => {
    const { ben, device, chat } = await openRoom(10, { kind: 'firstUnread' });
    device.client.socket.disconnect();
    device.network.fetch = vi.fn(fetch);

    chat.timeline.recordVisibleRange({
      oldestSequence: 1,
      newestSequence: 3,
      isAtNewest: false,
    });
    await chat.timeline.readTracker.reportMarker();
    await chat.timeline.readTracker.reportMarker();

    expect(device.network.fetch).toHaveBeenCalledTimes(1);
    expect(await fetchUnreadCount(ben)).toBe(7);
  });

  test('stays behind the messages that a jump has skipped', async () => {
    const { ben, messages, chat } = await openRoom(10, { kind: 'firstUnread' });

    await chat.timeline.showPosition({
      kind: 'message',
      messageId: messages[5].id,
    });
    chat.timeline.recordVisibleRange({
      oldestSequence: 6,
      newestSequence: 8,
      isAtNewest: false,
    });
    await chat.timeline.readTracker.reportMarker();

    expect(await fetchUnreadCount(ben)).toBe(10);
  });
});
