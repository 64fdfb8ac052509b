import { expect, test } from 'vitest';
import { startChatDevice } from '../support/chat-device';
import { sendMessage, toRoomChannel } from '../support/chat-helpers';
import { openSocket } from '../support/chat-socket';
import { addBook } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';

// 12 MB in all: more than the kernel's buffers and the server's cap together.
const SENDER_COUNT = 50;
const MESSAGES_PER_SENDER = 30;
const LARGEST_BODY = '📚'.repeat(2000);

async function sendLargeMessages(createMember, room) {
  for (let senderIndex = 0; senderIndex < SENDER_COUNT; senderIndex += 1) {
    const sender = await createMember(1);
    await addBook(sender, 'Emma');
    await Promise.all(
      Array.from({ length: MESSAGES_PER_SENDER }, () =>
        sendMessage(sender, room, LARGEST_BODY),
      ),
    );
  }
}

test('a socket that stops reading is disconnected, and the room continues for others', async () => {
  const { createMember, servers } = await startCluster();
  const member = await createMember();
  const room = toRoomChannel((await addBook(member, 'Emma')).bookId);
  const healthyChannel = await startChatDevice(
    member.serverUrl,
    member,
  ).openChannel(room);
  const stalled = await openSocket(servers[0].url, member);
  await stalled.subscribe(room);

  stalled.socket.pause();
  await sendLargeMessages(createMember, room);
  stalled.socket.resume();

  expect(await stalled.closeCode).toBe(1006);
  expect(stalled.listBodies().length).toBeLessThan(1500);
  await expect.poll(() => healthyChannel.getHistory().lastSequence).toBe(1500);
  expect(servers[0].getResidentMegabytes()).toBeLessThan(400);
});
