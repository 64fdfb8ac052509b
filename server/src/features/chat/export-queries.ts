import { sql, type RawBuilder } from 'kysely';
import {
  readKeysetPage,
  type KeysetPosition,
  type MemberPageReader,
} from '../../platform/database/keyset-page';
import type { Schema } from '../../platform/database/schema';
import { isBookPublic, ownBookJson } from '../books/book-columns';

/** The member's own title for a book, or else its public one, or else null. */
function selectTitle(
  memberId: string,
  bookIdColumn: string,
): RawBuilder<string | null> {
  return sql<string | null>`(
    select case
      when wheel_entry.id is not null then ${ownBookJson} ->> 'title'
      when ${isBookPublic} then book.title
    end
    from book
    left join wheel_entry
      on wheel_entry.book_id = book.id and wheel_entry.member_id = ${memberId}
    where book.id = ${sql.ref(bookIdColumn)}
  )`;
}

/** At most a page of the query's `own` conversation, so that none is sorted whole. */
function selectNextMessages({
  afterKey,
  limit,
}: KeysetPosition): RawBuilder<Schema['direct_message']> {
  const [conversationId = null, sequence = null] = afterKey ?? [];
  return sql`(
    select * from direct_message
    where conversation_id = own.conversation_id
      and (own.conversation_id < ${conversationId}) is not true
      and sequence > case own.conversation_id
        when ${conversationId} then ${sequence} else 0
      end
      and deleted_sequence is null
    order by sequence
    -- A subquery hides the value, so the planner walks the index.
    limit (select ${limit}::integer)
  )`;
}

/** Chat's sections of a member's data export. Other members appear by name only. */
export const CHAT_EXPORT_QUERIES: Record<string, MemberPageReader> = {
  roomMessages: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('room_message')
        .select([
          selectTitle(memberId, 'room_message.book_id').as('room'),
          sql<boolean>`room_id <> book_id`.as('isInGroup'),
          'body',
          selectTitle(memberId, 'card_book_id').as('sharedBook'),
          'spoiler_percent as spoilerPercent',
          'created_at as createdAt',
        ])
        .where('member_id', '=', memberId)
        .where('deleted_sequence', 'is', null),
      ['created_at', 'sequence', 'id'],
      position,
    ),

  directMessages: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('member_conversation as own')
        .crossJoinLateral(selectNextMessages(position).as('message'))
        .innerJoin('member as other', 'other.id', 'own.other_id')
        .select((builder) => [
          'other.display_name as conversationWith',
          builder('message.sender_id', '=', memberId).as('isSentByMe'),
          'message.body',
          sql<string | null>`(
            select title from book where id = card_book_id and ${isBookPublic}
          )`.as('sharedBook'),
          'message.created_at as createdAt',
        ])
        .where('own.member_id', '=', memberId),
      ['own.conversation_id', 'message.sequence'],
      position,
    ),

  reactions: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('message_reaction as reaction')
        .leftJoin('room_message', 'room_message.id', 'room_message_id')
        .leftJoin('direct_message', 'direct_message.id', 'direct_message_id')
        .crossJoinLateral(
          sql`(select coalesce(room_message_id, direct_message_id) as id)`.as(
            'message',
          ),
        )
        .select([
          'kind',
          selectTitle(memberId, 'room_message.book_id').as('room'),
          sql<Date>`coalesce(room_message.created_at, direct_message.created_at)`.as(
            'messageCreatedAt',
          ),
        ])
        .where('reaction.member_id', '=', memberId),
      ['message.id'],
      position,
    ),

  readingGroups: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('group_member')
        .innerJoin('reading_group', 'reading_group.id', 'group_id')
        .innerJoin('room', 'room.id', 'group_id')
        .select([
          selectTitle(memberId, 'room.book_id').as('book'),
          'status',
          'starts_on as startsOn',
          'finishes_on as finishesOn',
          'invited_at as invitedAt',
        ])
        .where('member_id', '=', memberId),
      ['invited_at', 'group_id'],
      position,
    ),

  mutedRooms: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('room_mute')
        .innerJoin('room', 'room.id', 'room_id')
        .select(selectTitle(memberId, 'room.book_id').as('room'))
        .where('member_id', '=', memberId),
      ['room_id'],
      position,
    ),
};
