import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import { formatTimestamp } from '../../platform/database/expressions';
import { ownBookJson } from '../books/book-columns';

const startedOn = sql<string | null>`
  format_partial_date(started_at, started_precision)
`;
const finishedOn = sql<string | null>`
  format_partial_date(finished_on, finished_precision)
`;

/** Returns a member's own entries, private fields included, in no order. */
export function listWheelEntries(
  database: Database,
  memberId: string,
  filter: Expression<SqlBool> = sql`true`,
): Promise<WheelEntry[]> {
  return database
    .selectFrom('wheel_entry')
    .innerJoin('book', 'book.id', 'wheel_entry.book_id')
    .leftJoin('five_slot as five', (join) =>
      join
        .onRef('five.member_id', '=', 'wheel_entry.member_id')
        .onRef('five.entry_id', '=', 'wheel_entry.id'),
    )
    .select([
      'wheel_entry.id',
      ownBookJson.as('book'),
      'state',
      'pile_position as pilePosition',
      finishedOn.as('finishedOn'),
      'five.slot as fiveSlot',
      'note',
      'is_note_shared as isNoteShared',
      'rating',
      'review',
      'is_review_shared as isReviewShared',
      'is_review_spoiler as isReviewSpoiler',
      'tags',
      'is_private as isPrivate',
      'is_book_pinned as isBookPinned',
      'reads',
      'progress',
      'progress_page as progressPage',
      'merge_notice as mergeNotice',
      startedOn.as('startedOn'),
      formatTimestamp<string>('added_at').as('addedAt'),
      formatTimestamp<string>('moved_at').as('movedAt'),
      formatTimestamp<string | null>('last_prompted_at').as('lastPromptedAt'),
    ])
    .where('wheel_entry.member_id', '=', memberId)
    .where(filter)
    .execute();
}
