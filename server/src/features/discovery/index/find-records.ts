import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { withPreparedStatements } from '../../../platform/database/prepared-statements';
import { isVisibleTo } from '../../access/visibility';

interface RecordQuery<Book> {
  memberIds?: string[];
  bookIds: string[];
  /** Builds a `Book` from the query's `book` row. */
  bookJson: RawBuilder<Book>;
}

interface Records<Book> {
  membersById: Map<string, MemberSummary>;
  booksById: Map<string, Book>;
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
export async function findRecords<Book extends { id: string }>(
  database: Database,
  viewerId: string,
  { memberIds = [], bookIds, bookJson }: RecordQuery<Book>,
): Promise<Records<Book>> {
  const { members, books } = await withPreparedStatements(database)
    .selectNoFrom([
      sql<MemberSummary[]>`to_json(array(
        select json_build_object('id', id, 'displayName', display_name)
        from member
        where id = ${matchAny(memberIds)}
          and ${isVisibleTo(viewerId, sql.ref('member.id'))}
      ))`.as('members'),
      sql<Book[]>`to_json(array(
        select ${bookJson} from book where id = ${matchAny([...new Set(bookIds)])}
      ))`.as('books'),
    ])
    .executeTakeFirstOrThrow();
  return { membersById: indexById(members), booksById: indexById(books) };
}
