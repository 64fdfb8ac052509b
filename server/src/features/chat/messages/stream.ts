import type { Channel } from '@book-lovers/core/chat/channel';
import { sql, type QueryCreator, type RawBuilder } from 'kysely';
import type {
  Database,
  DatabaseTransaction,
} from '../../../platform/database/database';
import type { Schema } from '../../../platform/database/schema';

export interface ConversationStream {
  kind: 'conversation';
  /** The lower of the two ids. */
  memberA: string;
  memberB: string;
}

/** A channel's identity on the server, which is the same for every viewer. */
export type Stream =
  { kind: 'room'; roomId: string; isGroup: boolean } | ConversationStream;

/** The `room` or `conversation` row that holds a stream's counter. */
export interface StreamHead {
  id: string;
  lastSequence: number;
  resetSequence: number;
}

export const STREAM_TABLES = {
  room: { messages: 'room_message', reactionKey: 'room_message_id' },
  conversation: {
    messages: 'direct_message',
    reactionKey: 'direct_message_id',
  },
} as const;

export function toStream(viewerId: string, { kind, id }: Channel): Stream {
  if (kind !== 'conversation') {
    return { kind: 'room', roomId: id, isGroup: kind === 'group' };
  }
  return viewerId < id
    ? { kind, memberA: viewerId, memberB: id }
    : { kind, memberA: id, memberB: viewerId };
}

/** The triggers on `room` and `conversation` publish the same keys. */
export function getStreamKey(stream: Stream): string {
  return stream.kind === 'room'
    ? `${stream.isGroup ? 'group' : 'room'}:${stream.roomId}`
    : `conversation:${stream.memberA}:${stream.memberB}`;
}

export function selectStreamHead(stream: Stream): RawBuilder<StreamHead> {
  return stream.kind === 'room'
    ? sql`
        select id, last_sequence as "lastSequence", reset_sequence as "resetSequence"
        from room where id = ${stream.roomId}
      `
    : sql`
        select id, last_sequence as "lastSequence", 0 as "resetSequence"
        from conversation
        where member_a = ${stream.memberA} and member_b = ${stream.memberB}
      `;
}

/** Returns undefined before the stream's first message. */
export async function findStreamHead(
  database: Database,
  stream: Stream,
): Promise<StreamHead | undefined> {
  const { rows } = await selectStreamHead(stream).execute(database);
  return rows[0];
}

/** Does nothing if the book's own room exists. */
export async function createBookRoom(
  database: Database,
  bookId: string,
): Promise<void> {
  await database
    .insertInto('room')
    .values({ id: bookId, book_id: bookId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The counter's new value, in a statement that `withNextSequence` starts. */
export const nextSequence = sql<number>`(select last_sequence from head)`;

/**
 * Starts a statement that also increments the counter. The counter's row stays
 * locked until commit, so sequences become visible in ascending order.
 */
export function withNextSequence(
  transaction: DatabaseTransaction,
  kind: Stream['kind'],
  streamId: string,
): QueryCreator<Schema & { head: { last_sequence: number } }> {
  return transaction.with('head', (creator) =>
    creator
      .updateTable(kind)
      .set({ last_sequence: sql`last_sequence + 1` })
      .where('id', '=', streamId)
      .returning('last_sequence'),
  );
}
