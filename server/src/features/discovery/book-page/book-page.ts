import type { StoredBook } from '@book-lovers/core/books/book';
import type {
  BookPage,
  RatingSummary,
} from '@book-lovers/core/discovery/book-page';
import { idSchema } from '@book-lovers/core/id-schema';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { bookJson, isBookPublic, ownBookJson } from '../../books/book-columns';
import { resolveBookId } from '../../books/redirects';
import { getIndex, getRating } from '../index/packed-entry';
import type { Viewer } from '../index/viewer';

/** The one error for a missing book and a private one. */
function createBookNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "This book isn't available.",
  });
}

async function getBookId(database: Database, bookKey: string): Promise<string> {
  if (idSchema.safeParse(bookKey).success) {
    return resolveBookId(database, bookKey);
  }
  const { book_id } = await database
    .selectFrom('book_work_key')
    .select('book_id')
    .where('work_key', '=', bookKey)
    .executeTakeFirstOrThrow(createBookNotFoundError);
  return book_id;
}

function summarizeRatings(
  viewer: Viewer,
  bookId: string,
): RatingSummary | null {
  const bookIndex = viewer.index.books.bookIds.findIndex(bookId);
  if (bookIndex === undefined) {
    return null;
  }
  let sum = 0;
  let count = 0;
  for (const reader of viewer.index.getReaders(bookIndex)) {
    const rating = getRating(reader);
    if (rating > 0 && !viewer.isBlocked(getIndex(reader))) {
      sum += rating;
      count += 1;
    }
  }
  return count > 0 ? { average: sum / count, count } : null;
}

/** A book that is not public has a page only for its holders, in their own wording. */
export async function getBookPage(
  database: Database,
  viewer: Viewer,
  bookKey: string,
): Promise<BookPage> {
  const page = await database
    .selectFrom('book')
    .leftJoin('wheel_entry', (join) =>
      join
        .onRef('wheel_entry.book_id', '=', 'book.id')
        .on('wheel_entry.member_id', '=', viewer.id),
    )
    .select([
      sql<StoredBook>`
        case when ${isBookPublic} then ${bookJson} else ${ownBookJson} end
      `.as('book'),
      'book.description',
      sql<boolean>`book.source = 'manual'`.as('isMemberMade'),
    ])
    .where('book.id', '=', await getBookId(database, bookKey))
    .where(sql<boolean>`(wheel_entry.id is not null or ${isBookPublic})`)
    .executeTakeFirstOrThrow(createBookNotFoundError);
  return { ...page, rating: summarizeRatings(viewer, page.book.id) };
}
