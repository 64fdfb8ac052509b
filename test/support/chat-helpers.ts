import { randomUUID } from 'node:crypto';
import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message } from '@book-lovers/core/chat/message';
import type { MemberClient } from '../../dev/member-client';
import type { ScratchServer } from '../../dev/scratch-server';
import { addBook, addBooks } from './wheel-helpers';

type Sender = Pick<MemberClient, 'api'>;

export function toRoomChannel(bookId: string): Channel {
  return { kind: 'room', id: bookId };
}

export function toConversationChannel(otherMember: { id: string }): Channel {
  return { kind: 'conversation', id: otherMember.id };
}

export async function sendMessage(
  sender: Sender,
  channel: Channel,
  body: string,
  options: { id?: string; spoilerPercent?: number } = {},
) {
  const input = { id: randomUUID(), channel, body, ...options };
  return (await sender.api.chat.sendMessage.mutate(input)) as Message;
}

/** Sends the bodies "1" to `messageCount`, moving the clock past the rate limit. */
export async function sendNumberedMessages(
  server: ScratchServer,
  sender: Sender,
  channel: Channel,
  messageCount: number,
) {
  const messages = [];
  for (let number = 1; number <= messageCount; number += 1) {
    messages.push(await sendMessage(sender, channel, String(number)));
    server.clock.advanceTime(3000);
  }
  return messages;
}

/** Returns the bodies on the latest page, oldest first. */
export async function fetchBodies(reader: Sender, channel: Channel) {
  const page = await reader.api.chat.listMessages.query({ channel });
  return page.messages.map((message) => message.body);
}

let bookCount = 0;

/** Creates Ada and Ben, who have both shelved a book that nobody else has. */
export async function createRoom(server: ScratchServer) {
  bookCount += 1;
  const title = `Room Book ${bookCount}`;
  const [ada, ben] = await Promise.all([
    server.createMember(),
    server.createMember(),
  ]);
  const { bookId } = await addBook(ada, title);
  const { entryId: benEntryId } = await addBook(ben, title);
  return { ada, ben, title, bookId, benEntryId, room: toRoomChannel(bookId) };
}

/** Creates a member who shares two books with every other such member. */
export async function createCorrespondent(
  server: ScratchServer,
  displayName?: string,
) {
  const member = await server.createMember(displayName);
  const entries = await addBooks(member, ['Winter Orchard', 'Salt Road']);
  return { ...member, entries };
}

/** Creates Ada and Ben, who may message each other. */
export async function createConversation(server: ScratchServer) {
  const ada = await createCorrespondent(server);
  const ben = await createCorrespondent(server);
  return {
    ada,
    ben,
    toAda: toConversationChannel(ada),
    toBen: toConversationChannel(ben),
  };
}

/** Creates Ada and Ben in a room or a conversation, for tests that cover both. */
export async function createChannel(server: ScratchServer, kind: string) {
  if (kind === 'conversation') {
    return createConversation(server);
  }
  const { ada, ben, room } = await createRoom(server);
  return { ada, ben, toAda: room, toBen: room };
}
