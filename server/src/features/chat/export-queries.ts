import { sql, type Compilable, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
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

/** Chat's sections of a member's data export. Other members appear by name only. */
export const CHAT_EXPORT_QUERIES = {
  roomMessages: (database: Database, memberId: string) =>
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
      .where('deleted_sequence', 'is', null)
      .orderBy('created_at')
      .orderBy('sequence')
      .orderBy('id'),

  directMessages: (database: Database, memberId: string) =>
    database
      .selectFrom('member_conversation as own')
      .innerJoin(
        'direct_message as message',
        'message.conversation_id',
        'own.conversation_id',
      )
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
      .where('own.member_id', '=', memberId)
      .where('message.deleted_sequence', 'is', null)
      .orderBy('message.conversation_id')
      .orderBy('message.sequence'),

  reactions: (database: Database, memberId: string) =>
    database
      .selectFrom('message_reaction as reaction')
      .leftJoin('room_message', 'room_message.id', 'room_message_id')
      .leftJoin('direct_message', 'direct_message.id', 'direct_message_id')
      .select([
        'kind',
        selectTitle(memberId, 'room_message.book_id').as('room'),
        sql<Date>`coalesce(room_message.created_at, direct_message.created_at)`.as(
          'messageCreatedAt',
        ),
      ])
      .where('reaction.member_id', '=', memberId)
      .orderBy('room_message_id')
      .orderBy('direct_message_id'),

  readingGroups: (database: Database, memberId: string) =>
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
      .where('member_id', '=', memberId)
      .orderBy('invited_at')
      .orderBy('group_id'),

  mutedRooms: (database: Database, memberId: string) =>
    database
      .selectFrom('room_mute')
      .innerJoin('room', 'room.id', 'room_id')
      .select(selectTitle(memberId, 'room.book_id').as('room'))
      .where('member_id', '=', memberId)
      .orderBy('room_id'),
} satisfies Record<
  string,
  (database: Database, memberId: string) => Compilable
>;
