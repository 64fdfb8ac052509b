import type { StoredBook } from '@book-lovers/core/books/book';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { listBooksById } from './find-books';

const MAX_BOOK_COUNT = 36;
const MEMBER_SAMPLE_SIZE = 250;
/** Keeps one member's library from filling the list in a small community. */
const MIN_READER_COUNT = 2;

/**
 * Returns the community's most-read books, counted over a sample of members so
 * that the cost does not grow with the community. Ids are random, which makes
 * the lowest ids a uniform sample.
 */
export async function listMostReadBooks(
  database: Database,
): Promise<StoredBook[]> {
  const { rows } = await sql<{ book_id: string }>`
    select book_id
    from shareable_entry
    where member_id = any(array(
      select id from member
      where suspended_at is null
      order by id
      limit ${MEMBER_SAMPLE_SIZE}
    ))
    group by book_id
    having count(*) >= ${MIN_READER_COUNT}
    order by count(*) desc, book_id
    limit ${MAX_BOOK_COUNT}
  `.execute(database);
  return listBooksById(
    database,
    rows.map((row) => row.book_id),
  );
}
