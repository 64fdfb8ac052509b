import type { Channel } from '@book-lovers/core/chat/channel';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/database/database';
import { unreadThreadMessages } from '../conversations/inbox';
import { publishInboxChange } from '../delivery/notifications';

interface ReadPosition {
  channel: Channel;
  /** Messages up to and including this sequence have been read. */
  sequence: number;
}

async function markRoomRead(
  { database }: ServerContext,
  memberId: string,
  { channel, sequence }: ReadPosition,
): Promise<void> {
  await sql`
    insert into room_read_marker as marker (member_id, book_id, last_read_sequence)
    select member_id, book_id, least(${sequence}, last_sequence)
    from wheel_entry
    join room on room.id = book_id
    where member_id = ${memberId} and book_id = ${channel.id}
    on conflict (member_id, book_id) do update
    set last_read_sequence = excluded.last_read_sequence
    where excluded.last_read_sequence > marker.last_read_sequence
  `.execute(database);
}

async function markThreadRead(
  { database, clock }: ServerContext,
  memberId: string,
  { channel, sequence }: ReadPosition,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('direct_message')
      .from('thread')
      .set({ read_at: clock.now() })
      .where('thread.member_id', '=', memberId)
      .where('thread.other_id', '=', channel.id)
      .whereRef('direct_message.conversation_id', '=', 'thread.conversation_id')
      .where('sender_id', '=', channel.id)
      .where('sequence', '<=', sequence)
      .where('read_at', 'is', null)
      .where('deleted_sequence', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await publishInboxChange(transaction, memberId);
    }
  });
}

export function markRead(
  context: ServerContext,
  memberId: string,
  position: ReadPosition,
): Promise<void> {
  return position.channel.kind === 'room'
    ? markRoomRead(context, memberId, position)
    : markThreadRead(context, memberId, position);
}

/** Returns null when nothing is unread, and for a room never opened before. */
export async function findFirstUnreadSequence(
  database: Database,
  memberId: string,
  channel: Channel,
): Promise<number | null> {
  const query =
    channel.kind === 'room'
      ? sql<{ sequence: number }>`
          select last_read_sequence + 1 as sequence
          from room_read_marker
          join room on room.id = book_id and last_sequence > last_read_sequence
          where member_id = ${memberId} and book_id = ${channel.id}
        `
      : sql<{ sequence: number | null }>`
          select min(unread.sequence) as sequence
          from thread
          cross join lateral ${unreadThreadMessages} as unread
          where member_id = ${memberId} and other_id = ${channel.id}
        `;
  const { rows } = await query.execute(database);
  return rows[0]?.sequence ?? null;
}
