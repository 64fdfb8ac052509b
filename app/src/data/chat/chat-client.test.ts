import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startChatDevice } from '../../../../test/support/chat-device';
import {
  createConversation,
  sendMessage,
} from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

async function connectDevice(member: { token: string }) {
  const device = startChatDevice(server.url, member);
  const announcedExcerpts: (string | null)[] = [];
  device.client.addDirectMessageListener(({ excerpt }) =>
    announcedExcerpts.push(excerpt),
  );
  await new Promise((resolve) => device.client.inbox.subscribe(resolve));
  return {
    ...device,
    announcedExcerpts,
    getUnreadCount: () => device.client.inbox.getState().unreadCount,
  };
}

describe('the direct message listener', () => {
  test('is called for a new message, not for one unread at start', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    await sendMessage(ada, toBen, 'Old');
    const device = await connectDevice(ben);

    await sendMessage(ada, toBen, 'New');

    await expect.poll(device.getUnreadCount).toBe(2);
    expect(device.announcedExcerpts).toEqual(['New']);
  });

  test('is not called for an older message when the newest is deleted', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    await sendMessage(ada, toBen, 'Older');
    const { id } = await sendMessage(ada, toBen, 'Newest');
    const device = await connectDevice(ben);

    await ada.api.chat.deleteMessage.mutate({ messageId: id });

    await expect.poll(device.getUnreadCount).toBe(1);
    expect(device.announcedExcerpts).toEqual([]);
  });
});

describe('the socket', () => {
  function installFakeTimeouts() {
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldClearNativeTimers: true,
    });
    onTestFinished(() => void vi.useRealTimers());
  }

  test('reconnects after the connection is lost', async () => {
    const { ada, ben, toBen } = await createConversation(server);
    const device = await connectDevice(ben);

    device.webSockets[0].terminate();
    await sendMessage(ada, toBen, 'While away');

    await expect.poll(() => device.announcedExcerpts).toEqual(['While away']);
  });

  test('replaces a connection that has missed two heartbeats', async () => {
    const member = await server.createMember();
    installFakeTimeouts();
    const device = await connectDevice(member);

    vi.advanceTimersByTime(29_000);
    expect(device.webSockets).toHaveLength(1);
    vi.advanceTimersByTime(2000);

    expect(device.webSockets).toHaveLength(2);
  });

  test('does not reconnect with a token that the server has refused', async () => {
    installFakeTimeouts();
    const device = startChatDevice(server.url, { token: 'not-a-token' });
    await once(device.webSockets[0], 'close');

    vi.advanceTimersByTime(60_000);

    expect(device.webSockets).toHaveLength(1);
  });
});
