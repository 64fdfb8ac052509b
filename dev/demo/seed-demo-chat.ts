import { randomUUID } from 'node:crypto';
import type { Channel } from '@book-lovers/core/chat/channel';
import {
  addCalendarDays,
  toLocalDate,
} from '@book-lovers/core/dates/calendar-date';
import { millisecondsInMinute } from 'date-fns/constants';
import type { MemberClient } from '../member-client';
import type { ScratchServer } from '../scratch-server';
import {
  DEMO_DIRECT_MESSAGES,
  DEMO_GROUP,
  DEMO_ROOM_MESSAGES,
  type DemoMessage,
} from './demo-messages';

const MESSAGE_INTERVAL_MS = 11 * millisecondsInMinute;

interface ChatSeeder {
  clock: ScratchServer['clock'];
  getMember: (name: string) => MemberClient;
  getBook: (title: string) => { id: string };
}

async function sendMessages(
  { clock, getMember, getBook }: ChatSeeder,
  messages: DemoMessage[],
  getChannel: (sender: string) => Channel,
): Promise<void> {
  const messageIds: string[] = [];
  for (const {
    sender,
    replyToIndex,
    bookTitle,
    reactions = {},
    ...text
  } of messages) {
    const messageId = randomUUID();
    await getMember(sender).api.chat.sendMessage.mutate({
      ...text,
      id: messageId,
      channel: getChannel(sender),
      replyToId:
        replyToIndex === undefined ? undefined : messageIds[replyToIndex],
      bookId: bookTitle && getBook(bookTitle).id,
    });
    for (const [name, kind] of Object.entries(reactions)) {
      await getMember(name).api.chat.setReaction.mutate({ messageId, kind });
    }
    messageIds.push(messageId);
    clock.advanceTime(MESSAGE_INTERVAL_MS);
  }
}

async function createDemoGroup({
  clock,
  getMember,
  getBook,
}: ChatSeeder): Promise<Channel> {
  const today = toLocalDate(clock.now());
  const invitees = DEMO_GROUP.invitees.map(getMember);
  const { groupId } = await getMember(
    DEMO_GROUP.host,
  ).api.chat.createGroup.mutate({
    requestId: randomUUID(),
    bookId: getBook(DEMO_GROUP.title).id,
    schedule: {
      startsOn: addCalendarDays(today, -DEMO_GROUP.elapsedDayCount),
      finishesOn: addCalendarDays(today, DEMO_GROUP.remainingDayCount),
    },
    inviteeIds: invitees.map(({ id }) => id),
  });
  for (const { api } of invitees) {
    await api.chat.joinGroup.mutate({ groupId });
  }
  return { kind: 'group', id: groupId };
}

/** Backdates the messages, and leaves the clock at the present. */
export async function seedDemoChat(seeder: ChatSeeder): Promise<void> {
  const group = await createDemoGroup(seeder);
  const messageCount = [
    ...Object.values(DEMO_ROOM_MESSAGES),
    DEMO_GROUP.messages,
    DEMO_DIRECT_MESSAGES,
  ].flat().length;
  seeder.clock.advanceTime(-messageCount * MESSAGE_INTERVAL_MS);
  for (const [title, messages] of Object.entries(DEMO_ROOM_MESSAGES)) {
    await sendMessages(seeder, messages, () => ({
      kind: 'room',
      id: seeder.getBook(title).id,
    }));
  }
  await sendMessages(seeder, DEMO_GROUP.messages, () => group);
  await sendMessages(seeder, DEMO_DIRECT_MESSAGES, (sender) => ({
    kind: 'conversation',
    id: seeder.getMember(sender === 'ada' ? 'mei' : 'ada').id,
  }));
}
