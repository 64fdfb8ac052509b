import { randomUUID } from 'node:crypto';
import type { Channel } from '@book-lovers/core/chat/channel';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient } from '../../app/src/data/api/api-client';
import { createConnectivity } from '../../app/src/data/api/connectivity';
import type { Transport } from '../../app/src/data/api/fetch-with-timeout';
import { ChatClient } from '../../app/src/data/chat/chat-client';
import type { Position } from '../../app/src/data/chat/timeline';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';

type Fetch = NonNullable<Transport['fetch']>;

export const loseRequest: Fetch = () =>
  Promise.reject(new Error('Request lost'));

export const loseResponse: Fetch = async (url, init) => {
  await fetch(url, init);
  throw new Error('Response lost');
};

/** Runs the app's chat client under Node. Replace `network.fetch` to inject faults. */
export function startChatDevice(
  serverUrl: string,
  { token, id = '' }: { token: string; id?: string },
  storage = createMemoryStorage(),
) {
  const network = { fetch: fetch as Fetch };
  const wheel = { hasPendingChanges: false };
  const webSockets: WebSocket[] = [];
  const client = new ChatClient({
    api: createApiClient({
      serverUrl,
      token,
      connectivity: createConnectivity(),
      fetch: (url, init) => network.fetch(url, init),
    }),
    storage,
    serverUrl,
    token,
    memberId: id,
    hasPendingWheelChanges: () => wheel.hasPendingChanges,
    createUuid: randomUUID,
    createWebSocket(url) {
      const webSocket = new WebSocket(url);
      webSockets.push(webSocket);
      return webSocket as unknown as globalThis.WebSocket;
    },
  });
  client.socket.connect();
  const stopSending = client.sender.startSending();
  function stopApp() {
    stopSending();
    client.socket.disconnect();
  }
  onTestFinished(stopApp);

  /** Opens `channel` as a screen does, and waits for its first page. */
  async function openChannel(
    channel: Channel,
    position: Position = { kind: 'newest' },
  ) {
    const { outbox, sender } = client;
    const timeline = client.getTimeline(channel);
    onTestFinished(timeline.addViewer(position));
    const getHistory = () => timeline.state.getState().history;
    await expect.poll(getHistory).not.toBeNull();
    return {
      timeline,
      outbox,
      sender,
      getDraft: () => outbox.getDraft(channel),
      getHistory,
      listBodies: () => getHistory()?.messages.map(({ body }) => body),
      listUnsent: () => outbox.state.getState().unsentMessages,
      sendText(body: string) {
        outbox.updateDraft(channel, { body });
        return sender.sendDraft(channel);
      },
    };
  }

  return { client, storage, network, wheel, webSockets, openChannel, stopApp };
}
