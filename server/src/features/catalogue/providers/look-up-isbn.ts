import type { IsbnMatch } from '@book-lovers/core/books/book-query';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/database/database';
import { findBookIdByIsbn } from '../../books/isbns';
import { listBooksById } from '../search/find-books';
import type { ExternalCatalogue } from './external-catalogue';
import { lookUpExternalBooks } from './look-up-books';

/**
 * Returns a catalogue's book for `isbn13`, or else the one that members vote for.
 * Null means that every source answered and none has it.
 */
export async function lookUpIsbn(
  context: ServerContext,
  catalogues: ExternalCatalogue[],
  isbn13: string,
): Promise<IsbnMatch | null> {
  const storedMatch = await findStoredMatch(context.database, isbn13);
  if (storedMatch?.isIsbnVerified || catalogues.length === 0) {
    return storedMatch;
  }
  const { hasFailed } = await lookUpExternalBooks(context, catalogues, {
    kind: 'isbn',
    value: isbn13,
  });
  // Read back, because a pair that an admin has detached is not stored.
  const match = await findStoredMatch(context.database, isbn13);
  if (!match && hasFailed) {
    throw new TRPCError({
      code: 'TIMEOUT',
      message: "One of the catalogues didn't answer.",
    });
  }
  return match;
}

async function findStoredMatch(
  database: Database,
  isbn13: string,
): Promise<IsbnMatch | null> {
  const match = await findBookIdByIsbn(database, isbn13);
  if (!match) {
    return null;
  }
  const [book] = await listBooksById(database, [match.bookId]);
  const edition = await database
    .selectFrom('edition_title')
    .select('title')
    .where('isbn13', '=', isbn13)
    .executeTakeFirst();
  return book
    ? {
        ...book,
        title: match.isVerified && edition ? edition.title : book.title,
        isbn13,
        isIsbnVerified: match.isVerified,
      }
    : null;
}
