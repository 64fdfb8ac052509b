import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { selectRecentMessageCount } from './send-limits';
import { selectStreamHead, type Stream } from './stream';

interface SendAttempt {
  senderId: string;
  stream: Stream;
  messageId: string;
  now: Date;
}

interface SendState {
  /** The message is already stored, or its sender has discarded it. */
  isRetry: boolean;
  /** Null before the stream's first message. */
  streamId: string | null;
  recentMessageCount: number;
}

/** One round trip. Throws if `messageId` belongs to another author or stream. */
export async function readSendState(
  transaction: DatabaseTransaction,
  { senderId, stream, messageId, now }: SendAttempt,
): Promise<SendState> {
  const { stored, isDiscarded, ...state } = await transaction
    .selectNoFrom([
      sql<{ authorId: string | null; streamId: string } | null>`(
        select json_build_object('authorId', author_id, 'streamId', stream_id)
        from chat_message where id = ${messageId} limit 1
      )`.as('stored'),
      sql<boolean>`exists (
        select from discarded_message
        where member_id = ${senderId} and id = ${messageId}
      )`.as('isDiscarded'),
      sql<string | null>`(
        select id from (${selectStreamHead(stream)}) as head
      )`.as('streamId'),
      selectRecentMessageCount(senderId, now).as('recentMessageCount'),
    ])
    .executeTakeFirstOrThrow();
  if (
    stored &&
    (stored.authorId !== senderId || stored.streamId !== state.streamId)
  ) {
    throw new TRPCError({
      code: 'CONFLICT',
      message: "That message couldn't be sent. Please write it again.",
    });
  }
  return { ...state, isRetry: stored !== null || isDiscarded };
}
