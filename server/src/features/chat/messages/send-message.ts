import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message, NewMessage } from '@book-lovers/core/chat/message';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { Clock } from '../../../platform/clock';
import type { ServerContext } from '../../../platform/context';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { withPreparedStatements } from '../../../platform/database/prepared-statements';
import {
  findChannelViewer,
  type ChannelViewer,
} from '../../access/room-access';
import { resolveBookId } from '../../books/redirects';
import { findViewerMessage, listPublicBooks } from './message-query';
import { enforceMessageRateLimit, enforceStrangerLimit } from './send-limits';
import { queueSend } from './send-queue';
import { readSendState } from './send-state';
import {
  createBookRoom,
  nextSequence,
  toStream,
  withNextSequence,
  type Stream,
} from './stream';
import {
  getChannelWriter,
  lockAgainstDeletion,
  lockWriter,
} from './write-access';

interface SendScope {
  transaction: DatabaseTransaction;
  clock: Clock;
  senderId: string;
  channel: Channel;
  stream: Stream;
}

/** Returns the id of the new `room` or `conversation` row. */
async function createStreamHead({
  transaction,
  clock,
  senderId,
  channel,
  stream,
}: SendScope): Promise<string> {
  if (stream.kind === 'room') {
    await createBookRoom(transaction, stream.roomId);
    return stream.roomId;
  }
  const now = clock.now();
  await enforceStrangerLimit(transaction, senderId, {
    recipientIds: [channel.id],
    now,
  });
  const { id } = await transaction
    .insertInto('conversation')
    .values({
      member_a: stream.memberA,
      member_b: stream.memberB,
      started_by: senderId,
      created_at: now,
    })
    // The other member's first message has just created it. The update returns its id.
    .onConflict((conflict) =>
      conflict
        .columns(['member_a', 'member_b'])
        .doUpdateSet({ created_at: sql`conversation.created_at` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A reply whose original is gone, or in another stream, is sent as plain text. */
function findOriginal(
  { transaction, stream }: SendScope,
  streamId: string,
  messageId: string,
): Promise<{ id: string; authorId: string | null } | undefined> {
  return transaction
    .selectFrom('chat_message')
    .select(['id', 'author_id as authorId'])
    .where('kind', '=', stream.kind)
    .where('stream_id', '=', streamId)
    .where('id', '=', messageId)
    .executeTakeFirst();
}

async function resolveCardBookId(
  transaction: DatabaseTransaction,
  requestedId: string,
): Promise<string> {
  const bookId = await resolveBookId(transaction, requestedId);
  const [book] = await listPublicBooks(transaction, [bookId]);
  if (!book) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message: "That book is private or no longer here, so it can't be shared.",
    });
  }
  return book.id;
}

async function insertMessage(
  scope: SendScope,
  streamId: string,
  { id, body, spoilerPercent, replyToId, bookId }: NewMessage,
): Promise<void> {
  const { transaction, clock, senderId, stream } = scope;
  const original = replyToId
    ? await findOriginal(scope, streamId, replyToId)
    : undefined;
  const columns = {
    id,
    sequence: nextSequence,
    body,
    spoiler_percent: spoilerPercent,
    reply_to_id: original?.id,
    card_book_id: bookId && (await resolveCardBookId(transaction, bookId)),
    created_at: clock.now(),
  };
  const statement = withNextSequence(transaction, stream.kind, streamId);
  if (stream.kind === 'conversation') {
    await statement
      .insertInto('direct_message')
      .values({ ...columns, conversation_id: streamId, sender_id: senderId })
      .execute();
    return;
  }
  const [repliedMemberId] =
    original?.authorId && original.authorId !== senderId
      ? await lockAgainstDeletion(transaction, [original.authorId])
      : [];
  await statement
    .insertInto('room_message')
    .values({
      ...columns,
      room_id: streamId,
      book_id: sql`(select book_id from room where id = ${streamId})`,
      member_id: senderId,
      reply_to_member_id: repliedMemberId,
    })
    .execute();
}

/** Returns the sender's view of the channel, which a retry may no longer have. */
async function storeMessage(
  scope: SendScope,
  message: NewMessage,
): Promise<ChannelViewer | undefined> {
  const { transaction, clock, senderId, channel, stream } = scope;
  await lockWriter(transaction, senderId);
  const state = await readSendState(transaction, {
    senderId,
    stream,
    messageId: message.id,
    now: clock.now(),
  });
  if (state.isRetry) {
    return findChannelViewer(transaction, senderId, channel);
  }
  enforceMessageRateLimit(state.recentMessageCount);
  const viewer = await getChannelWriter(transaction, senderId, channel);
  const streamId = state.streamId ?? (await createStreamHead(scope));
  await insertMessage(scope, streamId, message);
  return viewer;
}

/**
 * Returns the stored message. Returns null for the retry of one that has since
 * been deleted, or whose channel the sender can no longer read.
 */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  message: NewMessage,
): Promise<Message | null> {
  const { clock } = context;
  const database = withPreparedStatements(context.database);
  const { kind, id } = message.channel;
  const channel: Channel = {
    kind,
    id: kind === 'room' ? await resolveBookId(database, id) : id,
  };
  const stream = toStream(senderId, channel);
  const viewer = await queueSend(stream, () =>
    database
      .transaction()
      .execute((transaction) =>
        storeMessage(
          { transaction, clock, senderId, channel, stream },
          message,
        ),
      ),
  );
  const stored =
    viewer &&
    (await findViewerMessage(database, viewer, {
      kind: stream.kind,
      messageId: message.id,
    }));
  return stored?.author?.id === senderId ? stored : null;
}
