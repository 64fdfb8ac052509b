import type { Channel } from '@book-lovers/core/chat/channel';
import { sql, type QueryCreator } from 'kysely';
import type {
  Database,
  DatabaseTransaction,
} from '../../../platform/database/database';
import type { Schema } from '../../../platform/database/schema';

export interface ThreadStream {
  kind: 'thread';
  /** The lower of the two ids. */
  memberA: string;
  memberB: string;
}

/** A channel's identity on the server, which is the same for every viewer. */
export type Stream = { kind: 'room'; bookId: string } | ThreadStream;

/** The `room` or `conversation` row that holds a stream's counter. */
export interface StreamHead {
  id: string;
  lastSequence: number;
  resetSequence: number;
}

export const STREAM_TABLES = {
  room: { head: 'room', messages: 'room_message' },
  thread: { head: 'conversation', messages: 'direct_message' },
} as const;

export function toThreadStream(
  memberId: string,
  otherId: string,
): ThreadStream {
  return memberId < otherId
    ? { kind: 'thread', memberA: memberId, memberB: otherId }
    : { kind: 'thread', memberA: otherId, memberB: memberId };
}

export function toStream(viewerId: string, channel: Channel): Stream {
  return channel.kind === 'room'
    ? { kind: 'room', bookId: channel.id }
    : toThreadStream(viewerId, channel.id);
}

export function getStreamKey(stream: Stream): string {
  return stream.kind === 'room'
    ? stream.bookId
    : `${stream.memberA}:${stream.memberB}`;
}

/** Returns undefined before the stream's first message. */
export function findStreamHead(
  database: Database,
  stream: Stream,
): Promise<StreamHead | undefined> {
  if (stream.kind === 'room') {
    return database
      .selectFrom('room')
      .select([
        'id',
        'last_sequence as lastSequence',
        'reset_sequence as resetSequence',
      ])
      .where('id', '=', stream.bookId)
      .executeTakeFirst();
  }
  return database
    .selectFrom('conversation')
    .select([
      'id',
      'last_sequence as lastSequence',
      sql.lit(0).as('resetSequence'),
    ])
    .where('member_a', '=', stream.memberA)
    .where('member_b', '=', stream.memberB)
    .executeTakeFirst();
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
      .updateTable(STREAM_TABLES[kind].head)
      .set({ last_sequence: sql`last_sequence + 1` })
      .where('id', '=', streamId)
      .returning('last_sequence'),
  );
}
