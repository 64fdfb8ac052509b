import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import { bookJson } from '../books/book-columns';

/** Formats like `Date.prototype.toISOString`, without a Date for each row. */
function formatTimestamp<Value>(column: string): RawBuilder<Value> {
  return sql`to_char(
    ${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )`;
}

/** Returns a member's own entries, private fields included, in no order. */
export function listWheelEntries(
  database: Database,
  memberId: string,
  filter: Expression<SqlBool> = sql`true`,
): Promise<WheelEntry[]> {
  return database
    .selectFrom('wheel_entry')
    .innerJoin('book', 'book.id', 'wheel_entry.book_id')
    .leftJoin('five_slot', (join) =>
      join
        .onRef('five_slot.member_id', '=', 'wheel_entry.member_id')
        .onRef('five_slot.entry_id', '=', 'wheel_entry.id'),
    )
    .select([
      'wheel_entry.id',
      bookJson.as('book'),
      'state',
      'pile_position as pilePosition',
      'five_slot.slot as fiveSlot',
      'note',
      'is_note_shared as isNoteShared',
      'is_private as isPrivate',
      'progress',
      sql<string | null>`format_partial_date(started_at, started_precision)`.as(
        'startedOn',
      ),
      sql<
        string | null
      >`format_partial_date(finished_on, finished_precision)`.as('finishedOn'),
      formatTimestamp<string>('added_at').as('addedAt'),
      formatTimestamp<string>('moved_at').as('movedAt'),
      formatTimestamp<string | null>('last_prompted_at').as('lastPromptedAt'),
    ])
    .where('wheel_entry.member_id', '=', memberId)
    .where(filter)
    .execute();
}
