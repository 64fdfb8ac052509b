import type { Database } from '../../platform/database/database';

/** Returns the book that `bookId` was merged into, or `bookId` itself. */
export async function resolveBookId(
  database: Database,
  bookId: string,
): Promise<string> {
  const redirect = await database
    .selectFrom('book_redirect')
    .select('target_book_id')
    .where('book_id', '=', bookId)
    .executeTakeFirst();
  return redirect?.target_book_id ?? bookId;
}
