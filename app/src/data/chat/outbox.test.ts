import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../dev/fakes/memory-storage';
import {
  loseRequest,
  loseResponse,
  startChatDevice,
} from '../../../../test/support/chat-device';
import { createRoom, fetchBodies } from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { removeEntry } from '../../../../test/support/wheel-helpers';
import { countUnsentMessages } from './outbox';

const server = await startSharedServer();

async function openRoom(storage = createMemoryStorage()) {
  const fixture = await createRoom(server);
  const startDevice = () => startChatDevice(server.url, fixture.ben, storage);
  const device = startDevice();
  return {
    ...fixture,
    device,
    chat: await device.openChannel(fixture.room),
    restartApp: () => startDevice().openChannel(fixture.room),
  };
}

test('a sent message is listed, and the draft cleared, before the response', async () => {
  const { chat } = await openRoom();

  const attempt = chat.sendText('Hello');

  expect(chat.outbox.state.getState()).toMatchObject({
    draft: { body: '' },
    unsentMessages: [{ body: 'Hello', failure: null }],
  });
  await attempt;
});

test('messages sent in quick succession keep their order', async () => {
  const { chat } = await openRoom();

  await Promise.all(['One', 'Two', 'Three'].map(chat.sendText));

  expect(chat.listBodies()).toEqual(['One', 'Two', 'Three']);
  expect(chat.listUnsent()).toEqual([]);
});

test.each([
  ['request', loseRequest],
  ['response', loseResponse],
])('a retry after a lost %s posts once', async (_name, faultyFetch) => {
  const { ada, room, device, chat } = await openRoom();
  device.client.socket.disconnect();
  device.network.fetch = faultyFetch;
  await chat.sendText('Hello');
  device.network.fetch = fetch;

  await chat.outbox.sendMessage(chat.listUnsent()[0]);

  expect(await fetchBodies(ada, room)).toEqual(['Hello']);
  expect(chat.listBodies()).toEqual(['Hello']);
  expect(chat.listUnsent()).toEqual([]);
});

test('the socket confirms a message whose response was lost', async () => {
  const { device, chat } = await openRoom();
  device.network.fetch = loseResponse;

  await chat.sendText('Hello');

  await expect.poll(chat.listUnsent).toEqual([]);
  expect(chat.listBodies()).toEqual(['Hello']);
});

test("a refused message keeps its text and gets the server's reason", async () => {
  const { ben, benEntryId, chat } = await openRoom();
  await removeEntry(ben, benEntryId);

  await chat.sendText('Hello');

  expect(chat.listUnsent()).toMatchObject([
    {
      body: 'Hello',
      failure: 'This room is for members who have the book on their wheel.',
    },
  ]);
});

test('a draft over the limit is kept and not sent', async () => {
  const { chat } = await openRoom();

  await chat.sendText('a'.repeat(2001));

  expect(chat.outbox.state.getState()).toMatchObject({
    draft: { body: 'a'.repeat(2001) },
    unsentMessages: [],
  });
});

test('a suggestion is appended once to the typed draft', async () => {
  const { chat } = await openRoom();
  chat.outbox.updateDraft({ body: 'Hello!' });

  await chat.outbox.appendToDraft('Shall we?');
  await chat.outbox.appendToDraft('Shall we?');

  expect(chat.outbox.state.getState().draft.body).toBe('Hello!\nShall we?');
});

test('the draft and a failed message survive a restart', async () => {
  const { device, chat, restartApp } = await openRoom();
  device.network.fetch = loseRequest;
  await chat.sendText('Failed');
  chat.outbox.updateDraft({ body: 'Half a thought', spoilerPercent: 50 });

  const restartedChat = await restartApp();

  expect(restartedChat.outbox.state.getState()).toMatchObject({
    draft: { body: 'Half a thought', spoilerPercent: 50 },
    unsentMessages: [
      { body: 'Failed', failure: 'The app closed before it was sent.' },
    ],
  });
});

test('after a restart, a message that the server stored is no longer unsent', async () => {
  const { device, chat, restartApp } = await openRoom();
  device.client.socket.disconnect();
  device.network.fetch = loseResponse;
  await chat.sendText('Hello');

  const restartedChat = await restartApp();

  expect(restartedChat.listBodies()).toEqual(['Hello']);
  expect(restartedChat.listUnsent()).toEqual([]);
});

test('a storage failure is reported and does not stop sending', async () => {
  const { chat } = await openRoom({
    ...createMemoryStorage(),
    writeItems: () => Promise.reject(new Error('Disk full')),
  });

  await chat.sendText('Hello');

  expect(chat.listBodies()).toEqual(['Hello']);
  await expect
    .poll(() => chat.outbox.state.getState().hasStorageError)
    .toBe(true);
});

test('a failed message and a draft both count as unsent', async () => {
  const storage = createMemoryStorage();
  const { device, chat } = await openRoom(storage);
  device.network.fetch = loseRequest;

  await chat.sendText('Hello');
  chat.outbox.updateDraft({ body: 'And another thing' });

  expect(await countUnsentMessages(storage)).toBe(2);
});

test('a sent message and a blank draft do not count as unsent', async () => {
  const storage = createMemoryStorage();
  const { chat } = await openRoom(storage);

  await chat.sendText('Hello');
  chat.outbox.updateDraft({ body: ' ' });

  expect(await countUnsentMessages(storage)).toBe(0);
});
