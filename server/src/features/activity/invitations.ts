import { getRetentionStart } from '@book-lovers/core/activity/activity-line';
import type {
  Inviter,
  ListedMember,
} from '@book-lovers/core/activity/following';
import { MIN_LIKED_RATING } from '@book-lovers/core/discovery/ratings';
import type { StoredBook } from '@book-lovers/core/books/book';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { bookJson } from '../books/book-columns';
import { selectListedMembers } from './listed-members';

const MAX_INVITEE_COUNT = 100;
const MAX_INVITER_BOOK_COUNT = 18;

/** Their five, then their best-rated books, with the first book of each series. */
async function listFavoriteBooks(
  database: Database,
  memberId: string,
): Promise<StoredBook[]> {
  const { rows } = await sql<{ book: StoredBook }>`
    select ${bookJson} as book
    from (
      select distinct on (coalesce(book.series, book.id::text))
        book.id, slot, coalesce(rating, ${sql.lit(MIN_LIKED_RATING)}) as rating
      from public_entry as entry
      join shareable_entry using (member_id, book_id)
      join book on book.id = entry.book_id
      left join five_slot
        on five_slot.member_id = entry.member_id and entry_id = entry.id
      where entry.member_id = ${memberId} and not book.is_title_hidden
      order by coalesce(book.series, book.id::text), slot, book.series_number
    ) as favorite
    join book using (id)
    order by slot, rating desc, popularity_rank, title
    limit ${MAX_INVITER_BOOK_COUNT}
  `.execute(database);
  return rows.map(({ book }) => book);
}

/** Returns null if nobody invited `viewerId`, or the inviter is hidden. */
export async function findInviter(
  database: Database,
  viewerId: string,
): Promise<Inviter | null> {
  const inviterId = database
    .selectFrom('member')
    .select('invited_by')
    .where('id', '=', viewerId);
  const member = await selectListedMembers(database, viewerId)
    .where('id', '=', inviterId)
    .executeTakeFirst();
  return member
    ? { member, books: await listFavoriteBooks(database, member.id) }
    : null;
}

/** Those who joined by the member's invite recently, newest first. */
export function listInvitees(
  { database, clock }: ServerContext,
  inviterId: string,
): Promise<ListedMember[]> {
  return selectListedMembers(database, inviterId)
    .where('invited_by', '=', inviterId)
    .where('invited_at', '>', getRetentionStart(clock.now()))
    .orderBy('invited_at', 'desc')
    .limit(MAX_INVITEE_COUNT)
    .execute();
}
