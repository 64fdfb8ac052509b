import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { refreshSharedBooks } from './shared-wording';

const REFERRING_TABLES = [
  'book_work_key',
  'book_isbn',
  'removed_entry',
] as const;

/**
 * Points every identifier of the source at the target, then replaces the source
 * with a redirect. The caller has already moved the source's entries and room.
 */
export async function mergeBookRows(
  transaction: DatabaseTransaction,
  sourceBookId: string,
  targetBookId: string,
): Promise<void> {
  if (sourceBookId === targetBookId) {
    throw new Error('sourceBookId and targetBookId must differ');
  }
  for (const table of REFERRING_TABLES) {
    await transaction
      .updateTable(table)
      .set({ book_id: targetBookId })
      .where('book_id', '=', sourceBookId)
      .execute();
  }
  // The admin has ruled that both titles name this work, whoever holds it later.
  await transaction
    .updateTable('book_title')
    .set({ book_id: targetBookId, is_derived: false })
    .where('book_id', 'in', [sourceBookId, targetBookId])
    .execute();
  await sql`
    with detached as (
      insert into detached_isbn (isbn13, book_id)
      select isbn13, ${targetBookId} from detached_isbn
      where book_id = ${sourceBookId}
      on conflict do nothing
    ), repointed as (
      update book_redirect set target_book_id = ${targetBookId}
      where target_book_id = ${sourceBookId}
    )
    insert into book_redirect (book_id, target_book_id)
    values (${sourceBookId}, ${targetBookId})
  `.execute(transaction);
  await sql`
    with merged as (delete from book where id = ${sourceBookId} returning *)
    update book set
      work_key = coalesce(book.work_key, merged.work_key),
      isbn13 = coalesce(book.isbn13, merged.isbn13),
      year = coalesce(book.year, merged.year),
      page_count = coalesce(book.page_count, merged.page_count),
      genre = coalesce(book.genre, merged.genre),
      description = coalesce(book.description, merged.description),
      cover_url = coalesce(book.cover_url, merged.cover_url),
      source = coalesce(nullif(book.source, 'manual'), merged.source),
      popularity_rank = least(book.popularity_rank, merged.popularity_rank),
      search_vector = book.search_vector || merged.search_vector
    from merged
    where book.id = ${targetBookId}
  `.execute(transaction);
  await refreshSharedBooks(transaction, [targetBookId]);
}
