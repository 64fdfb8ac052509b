import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { withPreparedStatements } from '../../../platform/database/prepared-statements';
import { isVisibleTo } from '../../access/visibility';
import { bookJson } from '../../books/book-columns';

interface Records {
  membersById: Map<string, MemberSummary>;
  booksById: Map<string, StoredBook>;
}

function indexById<Item extends { id: string }>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/**
 * Loads what the index knows only by id. A member is missing if SQL hides them,
 * and a book if it was merged after the index was refreshed.
 */
export async function findRecords(
  database: Database,
  viewerId: string,
  { memberIds = [], bookIds }: { memberIds?: string[]; bookIds: string[] },
): Promise<Records> {
  const { members, books } = await withPreparedStatements(database)
    .selectNoFrom([
      sql<MemberSummary[]>`to_json(array(
        select json_build_object('id', id, 'displayName', display_name)
        from member
        where id = ${matchAny(memberIds)}
          and ${isVisibleTo(viewerId, sql.ref('member.id'))}
      ))`.as('members'),
      sql<StoredBook[]>`to_json(array(
        select ${bookJson} from book where id = ${matchAny([...new Set(bookIds)])}
      ))`.as('books'),
    ])
    .executeTakeFirstOrThrow();
  return { membersById: indexById(members), booksById: indexById(books) };
}
