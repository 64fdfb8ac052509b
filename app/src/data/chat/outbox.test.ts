import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/fakes/memory-storage';
import {
  loseRequest,
  loseResponse,
  startChatDevice,
} from '../../../../test/support/chat-device';
import { createRoom, fetchBodies } from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook, removeEntry } from '../../../../test/support/wheel-helpers';
import { countUnsentMessages } from './outbox-storage';

const server = await startSharedServer();

async function openRoom(storage = createMemoryStorage()) {
  const fixture = await createRoom(server);
  const startDevice = () => startChatDevice(server.url, fixture.ben, storage);
  const device = startDevice();
  return {
    ...fixture,
    device,
    chat: await device.openChannel(fixture.room),
    startDevice,
    restartApp() {
      device.stopApp();
      return startDevice().openChannel(fixture.room);
    },
  };
}

test('a sent message is listed, and the draft cleared, before the response', async () => {
  const { chat } = await openRoom();

  const attempt = chat.sendText('Hello');

  expect(chat.getDraft()).toMatchObject({ body: '' });
  expect(chat.listUnsent()).toMatchObject([{ body: 'Hello', failure: null }]);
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

  await chat.sender.retryMessage(chat.listUnsent()[0]);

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

  expect(chat.getDraft()).toMatchObject({ body: 'a'.repeat(2001) });
  expect(chat.listUnsent()).toMatchObject([]);
});

test('a suggestion is appended once to the typed draft', async () => {
  const { chat } = await openRoom();
  chat.outbox.updateDraft(chat.timeline.channel, { body: 'Hello!' });

  await chat.outbox.appendToDraft(chat.timeline.channel, 'Shall we?');
  await chat.outbox.appendToDraft(chat.timeline.channel, 'Shall we?');

  expect(chat.getDraft().body).toBe('Hello!\nShall we?');
});

test('the draft survives a restart', async () => {
  const { room, chat, restartApp } = await openRoom();
  chat.outbox.updateDraft(room, { body: 'Half a thought', spoilerPercent: 50 });

  const restartedChat = await restartApp();

  expect(restartedChat.getDraft()).toMatchObject({
    body: 'Half a thought',
    spoilerPercent: 50,
  });
});

describe('a message whose request was lost', () => {
  async function loseMessage() {
    const fixture = await openRoom();
    fixture.device.network.fetch = loseRequest;
    await fixture.chat.sendText('Stranded');
    return fixture;
  }

  test('goes out at the next start, without its room being opened', async () => {
    const { ada, room, device, startDevice } = await loseMessage();
    device.stopApp();

    startDevice();

    await expect.poll(() => fetchBodies(ada, room)).toEqual(['Stranded']);
  });

  test('is sent again by itself', async () => {
    const { ada, room, device } = await loseMessage();

    device.network.fetch = fetch;

    await expect
      .poll(() => fetchBodies(ada, room), { timeout: 20_000 })
      .toEqual(['Stranded']);
  });

  test('is not overtaken by a later one', async () => {
    const { ada, room, device, chat } = await loseMessage();
    device.network.fetch = fetch;

    await chat.sendText('Later');

    expect(await fetchBodies(ada, room)).toEqual(['Stranded', 'Later']);
  });

  test('waits for a tap after a day, and blocks nothing', async () => {
    const { ada, room, device, chat } = await loseMessage();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 25 * 3_600_000 });
    onTestFinished(() => void vi.useRealTimers());
    device.network.fetch = fetch;

    await chat.sendText('Later');
    expect(chat.listUnsent()).toMatchObject([
      { status: 'held', failure: 'You wrote this over a day ago.' },
    ]);
    await chat.sender.retryMessage(chat.listUnsent()[0]);

    expect(await fetchBodies(ada, room)).toEqual(['Later', 'Stranded']);
  });
});

describe('deleting a message whose response was lost', () => {
  async function loseReply() {
    const fixture = await openRoom();
    fixture.device.client.socket.disconnect();
    fixture.device.network.fetch = loseResponse;
    await fixture.chat.sendText('Regretted');
    return fixture;
  }

  test('deletes it for everyone', async () => {
    const { ada, room, device, chat } = await loseReply();
    device.network.fetch = fetch;

    expect(await chat.sender.discardMessage(chat.listUnsent()[0])).toBe(true);

    expect(await fetchBodies(ada, room)).toEqual([]);
  });

  test('is unconfirmed while offline, and completes after a restart', async () => {
    const { ada, room, device, chat, restartApp } = await loseReply();
    device.network.fetch = loseRequest;

    expect(await chat.sender.discardMessage(chat.listUnsent()[0])).toBe(false);
    await restartApp();

    await expect.poll(() => fetchBodies(ada, room)).toEqual([]);
  });
});

test('a message to a room whose book has yet to sync is sent once it has', async () => {
  const { ada, ben, benEntryId, title, room, device, chat } = await openRoom();
  await removeEntry(ben, benEntryId);
  device.wheel.hasPendingChanges = true;
  await chat.sendText('Early');

  await addBook(ben, title);
  await chat.sender.flushOutbox();

  expect(await fetchBodies(ada, room)).toEqual(['Early']);
});

test('after a restart, a message that the server stored is no longer unsent', async () => {
  const { device, chat, restartApp } = await openRoom();
  device.client.socket.disconnect();
  device.network.fetch = loseResponse;
  await chat.sendText('Hello');

  const restartedChat = await restartApp();

  expect(restartedChat.listBodies()).toEqual(['Hello']);
  await expect.poll(restartedChat.listUnsent).toEqual([]);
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
  chat.outbox.updateDraft(chat.timeline.channel, { body: 'And another thing' });

  expect(await countUnsentMessages(storage)).toBe(2);
});

test('a sent message and a blank draft do not count as unsent', async () => {
  const storage = createMemoryStorage();
  const { chat } = await openRoom(storage);

  await chat.sendText('Hello');
  chat.outbox.updateDraft(chat.timeline.channel, { body: ' ' });

  expect(await countUnsentMessages(storage)).toBe(0);
});
