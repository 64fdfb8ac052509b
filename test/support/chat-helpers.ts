import { randomUUID } from 'node:crypto';
import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message, NewMessage } from '@book-lovers/core/chat/message';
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
  options: Partial<NewMessage> = {},
) {
  const input = { id: randomUUID(), channel, body, ...options };
  return (await sender.api.chat.sendMessage.mutate(input)) as Message;
}

/** Sends consecutive numbers as bodies, moving the clock past the rate limit. */
export async function sendNumberedMessages(
  server: ScratchServer,
  sender: Sender,
  channel: Channel,
  messageCount: number,
  firstNumber = 1,
) {
  const messages = [];
  for (let index = 0; index < messageCount; index += 1) {
    messages.push(
      await sendMessage(sender, channel, String(firstNumber + index)),
    );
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

const NO_SCHEDULE = { startsOn: null, finishesOn: null };

export async function startGroup(
  host: Sender,
  bookId: string,
  invitees: { id: string }[],
  options = {},
) {
  const { groupId } = await host.api.chat.createGroup.mutate({
    requestId: randomUUID(),
    bookId,
    schedule: NO_SCHEDULE,
    inviteeIds: invitees.map(({ id }) => id),
    ...options,
  });
  return groupId;
}

/** Ada is reading a book and hosts its group. Ben has joined, and Cleo is invited. */
export async function createGroup(server: ScratchServer, names: string[] = []) {
  bookCount += 1;
  const title = `Group Book ${bookCount}`;
  const ada = await createCorrespondent(server, names[0]);
  const ben = await createCorrespondent(server, names[1]);
  const cleo = await createCorrespondent(server, names[2]);
  const { bookId, entryId: adaEntryId } = await addBook(ada, title, 'reading', {
    progress: 37,
  });
  const groupId = await startGroup(ada, bookId, [ben, cleo]);
  await ben.api.chat.joinGroup.mutate({ groupId });
  const group: Channel = { kind: 'group', id: groupId };
  return { ada, ben, cleo, title, bookId, adaEntryId, groupId, group };
}

export const CHANNEL_KINDS = ['room', 'group', 'conversation'] as const;

/** Creates Ada and Ben in a channel of `kind`, for tests that cover every kind. */
export async function createChannel(server: ScratchServer, kind: string) {
  if (kind === 'conversation') {
    return createConversation(server);
  }
  if (kind === 'group') {
    const { ada, ben, group } = await createGroup(server);
    return { ada, ben, toAda: group, toBen: group };
  }
  const { ada, ben, room } = await createRoom(server);
  return { ada, ben, toAda: room, toBen: room };
}

export async function fetchMessages(reader: Sender, channel: Channel) {
  return (await reader.api.chat.listMessages.query({ channel })).messages;
}

export async function suspendMember(
  server: ScratchServer,
  { id }: { id: string },
) {
  await server.context.database
    .updateTable('member')
    .set({ suspended_at: server.clock.now() })
    .where('id', '=', id)
    .execute();
}
