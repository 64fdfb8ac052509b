import { expect, test } from 'vitest';
import { startChatDevice } from '../support/chat-device';
import {
  openReleasedDevice,
  startUpgradedServer,
} from './support/first-release';

async function openUpgradedChat() {
  const server = await startUpgradedServer();
  const { token, member, storage } = await openReleasedDevice();
  async function startApp() {
    const device = startChatDevice(
      server.url,
      { token, id: member.id },
      storage,
    );
    await device.client.sender.flushOutbox();
    const { drafts, unsentMessages } = device.client.outbox.state.getState();
    return { ...device, drafts: Object.values(drafts), unsentMessages };
  }
  return { ...(await startApp()), startApp };
}

test('the draft opens, with its spoiler mark as a percentage', async () => {
  const { drafts } = await openUpgradedChat();

  expect(drafts).toMatchObject([
    {
      channel: { kind: 'room' },
      body: 'I think the tides are',
      spoilerPercent: 50,
    },
  ]);
});

test('a second start finds the same outbox', async () => {
  const { drafts, unsentMessages, startApp } = await openUpgradedChat();

  expect(await startApp()).toMatchObject({ drafts, unsentMessages });
});

test('the unsent message waits for a tap, and then joins its conversation', async () => {
  const { unsentMessages, openChannel } = await openUpgradedChat();
  expect(unsentMessages).toMatchObject([
    { body: 'Does Sunday suit you?', status: 'held' },
  ]);
  const chat = await openChannel(unsentMessages[0].channel);

  await chat.sender.retryMessage(unsentMessages[0]);

  expect(chat.listBodies().slice(2)).toEqual(['Does Sunday suit you?']);
});

test("a room's messages open, with their spoiler marks as percentages", async () => {
  const { drafts, openChannel } = await openUpgradedChat();

  const chat = await openChannel(drafts[0].channel);

  expect(chat.getHistory().messages).toMatchObject([
    { body: 'The statues!', spoilerPercent: 0 },
    { body: 'Wait until the Other explains.', spoilerPercent: 75 },
  ]);
});
