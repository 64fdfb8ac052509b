import { sql } from 'kysely';
import type {
  Database,
  DatabaseTransaction,
} from '../../platform/database/database';

interface IsbnBook {
  isbn13: string;
  bookId: string;
  /** True if a catalogue supplied the ISBN; false if members voted for it. */
  isVerified: boolean;
  title: string;
  authors: string[];
  series: string | null;
  seriesNumber: number | null;
}

/**
 * Gives each ISBN its catalogue's book, or else the book that most visible entries
 * give it. The newest wins a tie, since its member was offered the older one.
 */
export async function listIsbnBooks(
  database: Database,
  isbns: string[],
  voter?: { memberId: string; ignoredEntryId?: string },
): Promise<IsbnBook[]> {
  if (isbns.length === 0) {
    return [];
  }
  const { rows } = await sql<IsbnBook>`
    with verified as (
      select isbn13, book_id from book_isbn where isbn13 = any(${isbns})
    ), voted as (
      select distinct on (isbn13) isbn13, book_id
      from visible_entry as vote
      where isbn13 = any(array(
          select unnest(${isbns}::text[]) except select isbn13 from verified
        ))
        and (member_id, id) is distinct from (
          ${voter?.memberId ?? null}::uuid, ${voter?.ignoredEntryId ?? null}::uuid
        )
        and not exists (
          select from detached_isbn as detached
          where (detached.isbn13, detached.book_id) = (vote.isbn13, vote.book_id)
        )
      group by isbn13, book_id
      order by isbn13, count(*) desc, max(added_at) desc, book_id
    )
    select matched.isbn13, book.id as "bookId", "isVerified",
      book.title, book.authors, book.series, book.series_number as "seriesNumber"
    from (
      select isbn13, book_id, true as "isVerified" from verified
      union all select isbn13, book_id, false from voted
    ) as matched
    join book on book.id = matched.book_id
  `.execute(database);
  return rows;
}

export async function findBookIdByIsbn(
  database: Database,
  isbn13: string,
): Promise<Pick<IsbnBook, 'bookId' | 'isVerified'> | null> {
  const [book] = await listIsbnBooks(database, [isbn13]);
  return book ? { bookId: book.bookId, isVerified: book.isVerified } : null;
}

/**
 * Separates an ISBN from its book for good: no vote or catalogue rejoins them.
 * Returns false if no book has the ISBN.
 */
export async function detachIsbn(
  transaction: DatabaseTransaction,
  isbn13: string,
): Promise<boolean> {
  const match = await findBookIdByIsbn(transaction, isbn13);
  if (!match) {
    return false;
  }
  await sql`
    with detached as (
      insert into detached_isbn (isbn13, book_id)
      values (${isbn13}, ${match.bookId})
      on conflict do nothing
    ), deleted as (
      delete from book_isbn where isbn13 = ${isbn13}
    )
    update book set isbn13 = null
    where id = ${match.bookId} and isbn13 = ${isbn13}
  `.execute(transaction);
  return true;
}
