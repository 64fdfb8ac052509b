import type { Channel } from '@book-lovers/core/chat/channel';
import type { MessagePage } from '@book-lovers/core/chat/message';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/database/database';
import { publishNotification } from '../../../platform/database/notifications';
import { selectMemberships } from '../../access/room-access';
import {
  INBOX_CHANGED_CHANNEL,
  lastReadSequence,
  selectVisibleRoomMessages,
  unreadDirectMessages,
} from './unread-messages';

const MAX_LISTED_REPLY_COUNT = 100;

type UnreadState = Pick<MessagePage, 'firstUnreadSequence' | 'unreadReplies'>;

export const NOTHING_UNREAD: UnreadState = {
  firstUnreadSequence: null,
  unreadReplies: [],
};

interface ReadPosition {
  channel: Channel;
  /** Messages up to and including this sequence have been read. */
  sequence: number;
}

async function markConversationRead(
  { database, clock }: ServerContext,
  memberId: string,
  { channel, sequence }: ReadPosition,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('direct_message')
      .from('member_conversation as own')
      .set({ read_at: clock.now() })
      .where('own.member_id', '=', memberId)
      .where('own.other_id', '=', channel.id)
      .whereRef('direct_message.conversation_id', '=', 'own.conversation_id')
      .where('sender_id', '=', channel.id)
      .where('sequence', '<=', sequence)
      .where('read_at', 'is', null)
      .where('deleted_sequence', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await publishNotification(transaction, INBOX_CHANGED_CHANNEL, memberId);
    }
  });
}

export async function markChannelRead(
  context: ServerContext,
  memberId: string,
  position: ReadPosition,
): Promise<void> {
  const { channel, sequence } = position;
  if (channel.kind === 'conversation') {
    return markConversationRead(context, memberId, position);
  }
  await sql`
    insert into room_read_marker as marker (member_id, room_id, last_read_sequence)
    select member_id, room_id, least(${sequence}, last_sequence)
    from ${selectMemberships(channel.kind)} as membership
    join room on room.id = room_id
    where member_id = ${memberId} and room_id = ${channel.id}
    on conflict (member_id, room_id) do update
    set last_read_sequence = excluded.last_read_sequence
    where excluded.last_read_sequence > marker.last_read_sequence
  `.execute(context.database);
}

export async function getUnreadState(
  database: Database,
  memberId: string,
  { kind, id }: Channel,
): Promise<UnreadState> {
  const roomMessages = selectVisibleRoomMessages(memberId);
  const query =
    kind === 'conversation'
      ? sql<UnreadState>`
          select
            min(unread.sequence) as "firstUnreadSequence",
            '[]'::json as "unreadReplies"
          from member_conversation
          cross join lateral ${unreadDirectMessages} as unread
          where member_id = ${memberId} and other_id = ${id}
        `
      : sql<UnreadState>`
          select
            (
              select sequence from ${roomMessages} as visible
              where is_unread and sequence > ${lastReadSequence}
              order by sequence
              limit 1
            ) as "firstUnreadSequence",
            array(
              select json_build_object('id', id, 'sequence', sequence)
              from ${roomMessages} as visible
              where is_unread and reply_to_member_id = ${memberId}
              order by sequence
              limit ${MAX_LISTED_REPLY_COUNT}
            ) as "unreadReplies"
          from ${selectMemberships(kind)} as membership
          where member_id = ${memberId} and room_id = ${id}
        `;
  const { rows } = await query.execute(database);
  return rows[0] ?? NOTHING_UNREAD;
}
