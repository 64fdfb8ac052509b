import type { StoredBook } from '@book-lovers/core/books/book';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import type { PublicEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { getDaysPerBook } from '../wheel/pace';
import { selectEntries } from '../wheel/read-entries';
import { callSharedBooks } from './common-books';
import { getVisibleMember, type PublicMember } from '../access/visibility';

interface StoredPublicEntry extends PublicEntry {
  book: StoredBook;
}

interface MemberWheel {
  member: PublicMember;
  /** The most recently moved first, which `arrangeWheel` keeps in a tie. */
  entries: StoredPublicEntry[];
  sharedBookIds: string[];
  daysPerBook: number;
}

function listPublicEntries(
  database: Database,
  memberId: string,
): Promise<StoredPublicEntry[]> {
  return selectEntries(database, memberId)
    .select(
      sql<string | null>`case when is_note_shared then note end`.as('note'),
    )
    .where('is_private', '=', false)
    .orderBy('moved_at', 'desc')
    .orderBy('wheel_entry.id', 'desc')
    .execute();
}

export async function getMemberWheel(
  { database, clock }: ServerContext,
  viewerId: string,
  memberId: string,
): Promise<MemberWheel> {
  const member = await getVisibleMember(database, viewerId, memberId);
  const [entries, sharedBooks, daysPerBook] = await Promise.all([
    listPublicEntries(database, memberId),
    database
      .selectFrom(callSharedBooks(viewerId, memberId))
      .select('book_id')
      .execute(),
    getDaysPerBook(database, memberId, toLocalDate(clock.now())),
  ]);
  return {
    member,
    entries,
    sharedBookIds: sharedBooks.map((row) => row.book_id),
    daysPerBook,
  };
}
