import type { Message, NewMessage } from '@book-lovers/core/chat/message';
import { TRPCError } from '@trpc/server';
import type { Clock } from '../../../platform/clock';
import type { ServerContext } from '../../../platform/context';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { selectMessages } from './message-query';
import { publishStreamChange } from '../delivery/notifications';
import { getRoomAccess } from '../../access/room-access';
import {
  enforceMessageRateLimit,
  enforceNewConversationLimit,
} from './send-limits';
import { queueSend } from './send-queue';
import {
  findStreamHead,
  nextSequence,
  toStream,
  toThreadStream,
  withNextSequence,
  type Stream,
} from './stream';
import { getConversationAccess } from '../../access/conversation-access';

interface SendScope {
  transaction: DatabaseTransaction;
  clock: Clock;
  senderId: string;
  stream: Stream;
}

/**
 * Takes the lock that wheel writes take, in id order. Until commit, the access
 * checks stay true, and a retry or the other member's first message waits.
 */
async function lockParticipants({
  transaction,
  senderId,
  stream,
}: SendScope): Promise<void> {
  const memberIds =
    stream.kind === 'room' ? [senderId] : [stream.memberA, stream.memberB];
  await transaction
    .selectFrom('member')
    .select('id')
    .where('id', 'in', memberIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Throws if `messageId` belongs to another author or another stream. */
async function isRetry(
  { transaction, senderId, stream }: SendScope,
  messageId: string,
): Promise<boolean> {
  const stored = await transaction
    .selectFrom('chat_message')
    .select(['author_id', 'stream_id'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!stored) {
    return false;
  }
  const head = await findStreamHead(transaction, stream);
  if (stored.author_id !== senderId || stored.stream_id !== head?.id) {
    throw new TRPCError({
      code: 'CONFLICT',
      message: "That message couldn't be sent. Please write it again.",
    });
  }
  return true;
}

async function insertRoomMessage(
  { transaction, clock, senderId, stream }: SendScope,
  { id, channel, body, spoilerLevel }: NewMessage,
): Promise<void> {
  if ((await getRoomAccess(transaction, senderId, channel.id)) !== 'full') {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: 'Start reading this book to join the conversation.',
    });
  }
  if (!(await findStreamHead(transaction, stream))) {
    await transaction
      .insertInto('room')
      .values({ id: channel.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await withNextSequence(transaction, 'room', channel.id)
    .insertInto('room_message')
    .values({
      id,
      book_id: channel.id,
      member_id: senderId,
      sequence: nextSequence,
      body,
      spoiler_level: spoilerLevel,
      created_at: clock.now(),
    })
    .execute();
}

async function createConversation(
  { transaction, clock, senderId }: SendScope,
  recipientId: string,
): Promise<{ id: string }> {
  await enforceNewConversationLimit(transaction, senderId, clock.now());
  const { memberA, memberB } = toThreadStream(senderId, recipientId);
  return transaction
    .insertInto('conversation')
    .values({
      member_a: memberA,
      member_b: memberB,
      started_by: senderId,
      created_at: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function insertDirectMessage(
  scope: SendScope,
  { id, channel, body }: NewMessage,
): Promise<void> {
  const { transaction, clock, senderId, stream } = scope;
  const { refusal } = await getConversationAccess(
    transaction,
    senderId,
    channel.id,
  );
  if (refusal) {
    throw new TRPCError({ code: 'FORBIDDEN', message: refusal });
  }
  const conversation =
    (await findStreamHead(transaction, stream)) ??
    (await createConversation(scope, channel.id));
  await withNextSequence(transaction, 'thread', conversation.id)
    .insertInto('direct_message')
    .values({
      id,
      conversation_id: conversation.id,
      sender_id: senderId,
      sequence: nextSequence,
      body,
      created_at: clock.now(),
    })
    .execute();
}

async function storeMessage(
  scope: SendScope,
  message: NewMessage,
): Promise<void> {
  const { transaction, clock, senderId, stream } = scope;
  await lockParticipants(scope);
  if (await isRetry(scope, message.id)) {
    return;
  }
  await enforceMessageRateLimit(transaction, senderId, clock.now());
  // Sent on commit. Publishing first shortens the lock on the counter.
  await publishStreamChange(transaction, stream);
  if (stream.kind === 'room') {
    await insertRoomMessage(scope, message);
  } else {
    await insertDirectMessage(scope, message);
  }
}

/** Returns the stored message, or null for the retry of one deleted since. */
export async function sendMessage(
  { database, clock }: ServerContext,
  senderId: string,
  message: NewMessage,
): Promise<Message | null> {
  const stream = toStream(senderId, message.channel);
  await queueSend(stream, () =>
    database
      .transaction()
      .execute((transaction) =>
        storeMessage({ transaction, clock, senderId, stream }, message),
      ),
  );
  const row = await selectMessages(database)
    .where('id', '=', message.id)
    .where('author_id', '=', senderId)
    .executeTakeFirst();
  return row?.message ?? null;
}
