import type {
  WorkMatcher,
  WorkQuery,
} from '@book-lovers/core/books/matching/work-matcher';
import {
  createWorkSignature,
  type TitleAndAuthors,
  toExactKey,
  type WorkSignature,
} from '@book-lovers/core/books/matching/work-signature';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { isBookPublic } from './book-columns';

export type CandidateQuery = WorkQuery & TitleAndAuthors;

/**
 * Adds to `matcher` the id of every stored book that one of `queries` could
 * name. A book that is not public is reachable only by its title and author.
 */
export async function loadCandidates(
  database: Database,
  matcher: WorkMatcher<string>,
  queries: CandidateQuery[],
): Promise<void> {
  const ids = queries.flatMap((query) => query.id ?? []);
  const workKeys = queries.flatMap((query) => query.workKey ?? []);
  const isbns = queries.flatMap((query) => query.isbn13 ?? []);
  const getSignature = createSignatureCache(queries);

  const idRows = await database
    .selectFrom('book')
    .select('id')
    .where('id', '=', matchAny(ids))
    .where(isBookPublic)
    .execute();
  for (const { id } of idRows) {
    matcher.addId(id, id);
  }

  const workKeyRows = await database
    .selectFrom('book_work_key')
    .selectAll()
    .where('work_key', '=', matchAny(workKeys))
    .execute();
  for (const row of workKeyRows) {
    matcher.addWorkKey(row.work_key, row.book_id);
  }

  const isbnRows = await database
    .selectFrom('book_isbn')
    .innerJoin('book', 'book.id', 'book_isbn.book_id')
    .select(['book_isbn.isbn13', 'book_id', 'is_verified', 'title', 'authors'])
    .where('book_isbn.isbn13', '=', matchAny(isbns))
    .where(isBookPublic)
    .execute();
  for (const row of isbnRows) {
    matcher.addIsbn(row.isbn13, {
      signature: getSignature(row),
      value: row.book_id,
      isVerified: row.is_verified,
    });
  }

  const titleKeys = queries
    .filter((query) => matcher.findByTrustedIdentifier(query) === undefined)
    .flatMap((query) => query.signature.titleKeys);
  const titleRows = await database
    .selectFrom('book_title')
    .select(['book_id', 'title', 'authors'])
    .where('title_key', '=', matchAny(titleKeys))
    .orderBy('id')
    .execute();
  for (const row of titleRows) {
    matcher.addTitle(getSignature(row), row.book_id);
  }
}

/** Parsing dominates a large batch, and most rows repeat a query or another row. */
function createSignatureCache(
  queries: CandidateQuery[],
): (book: TitleAndAuthors) => WorkSignature {
  const signatures = new Map(
    queries.map(({ signature }) => [signature.exactKey, signature]),
  );
  return (book) => {
    const key = toExactKey(book);
    const signature = signatures.get(key) ?? createWorkSignature(book);
    signatures.set(key, signature);
    return signature;
  };
}
