import { randomUUID } from 'node:crypto';
import type { Channel } from '@book-lovers/core/chat/channel';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient } from '../../app/src/data/api/api-client';
import { createConnectivity } from '../../app/src/data/api/connectivity';
import type { Transport } from '../../app/src/data/api/fetch-with-timeout';
import { ChatClient } from '../../app/src/data/chat/chat-client';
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
  { token }: { token: string },
  storage = createMemoryStorage(),
) {
  const network = { fetch: fetch as Fetch };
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
    createUuid: randomUUID,
    createWebSocket(url) {
      const webSocket = new WebSocket(url);
      webSockets.push(webSocket);
      return webSocket as unknown as globalThis.WebSocket;
    },
  });
  client.socket.connect();
  onTestFinished(() => client.socket.disconnect());

  /** Opens `channel` as a screen does, and waits for its latest page. */
  async function openChannel(channel: Channel) {
    const { timeline, outbox } = client.getChannelStores(channel);
    onTestFinished(timeline.addViewer());
    const getHistory = () => timeline.state.getState().history;
    await expect.poll(getHistory).not.toBeNull();
    return {
      timeline,
      outbox,
      getHistory,
      listBodies: () => getHistory()?.messages.map(({ body }) => body),
      listUnsent: () => outbox.state.getState().unsentMessages,
      sendText(body: string) {
        outbox.updateDraft({ body });
        return outbox.sendDraft();
      },
    };
  }

  return { client, storage, network, webSockets, openChannel };
}
