import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { isVisibleTo } from '../access/visibility';
import { bookJson } from '../books/book-columns';

/** SQL has the last word on who is hidden, whatever the index holds. */
export async function findVisibleMembers(
  database: Database,
  viewerId: string,
  memberIds: string[],
): Promise<Map<string, MemberSummary>> {
  const members = await database
    .selectFrom('member')
    .select(['id', 'display_name as displayName'])
    .where('id', '=', matchAny(memberIds))
    .where(isVisibleTo(viewerId, sql.ref('member.id')))
    .$narrowType<{ displayName: NotNull }>()
    .execute();
  return new Map(members.map((member) => [member.id, member]));
}

/** A book is missing if it was merged after the index was refreshed. */
export async function findBooks(
  database: Database,
  bookIds: string[],
): Promise<Map<string, StoredBook>> {
  const rows = await database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where('id', '=', matchAny(bookIds))
    .execute();
  return new Map(rows.map(({ book }) => [book.id, book]));
}
