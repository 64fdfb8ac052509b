import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';

const KEY_TABLES = ['book_work_key', 'book_isbn', 'book_title'] as const;

/**
 * Points every identifier of the source at the target, then deletes the source.
 * The caller has already moved the source's entries and room.
 */
export async function mergeBookRows(
  transaction: DatabaseTransaction,
  sourceBookId: string,
  targetBookId: string,
): Promise<void> {
  if (sourceBookId === targetBookId) {
    throw new Error('sourceBookId and targetBookId must differ');
  }
  for (const table of KEY_TABLES) {
    await transaction
      .updateTable(table)
      .set({ book_id: targetBookId })
      .where('book_id', '=', sourceBookId)
      .execute();
  }
  await sql`
    with merged as (delete from book where id = ${sourceBookId} returning *)
    update book set
      work_key = coalesce(book.work_key, merged.work_key),
      isbn13 = coalesce(book.isbn13, merged.isbn13),
      year = coalesce(book.year, merged.year),
      cover_url = coalesce(book.cover_url, merged.cover_url),
      source = coalesce(nullif(book.source, 'manual'), merged.source),
      popularity_rank = least(book.popularity_rank, merged.popularity_rank),
      search_vector = book.search_vector || merged.search_vector
    from merged
    where book.id = ${targetBookId}
  `.execute(transaction);
}

/** Removes an ISBN from its book. Returns false if no book has it. */
export async function detachIsbn(
  transaction: DatabaseTransaction,
  isbn13: string,
): Promise<boolean> {
  const detachedRow = await transaction
    .deleteFrom('book_isbn')
    .where('isbn13', '=', isbn13)
    .returning('book_id')
    .executeTakeFirst();
  if (!detachedRow) {
    return false;
  }
  await transaction
    .updateTable('book')
    .set({ isbn13: null })
    .where('id', '=', detachedRow.book_id)
    .where('isbn13', '=', isbn13)
    .execute();
  return true;
}
