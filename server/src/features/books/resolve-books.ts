import { randomUUID } from 'node:crypto';
import type { BookReference } from '@book-lovers/core/books/book';
import { toIsbn13 } from '@book-lovers/core/books/isbn';
import {
  WorkMatcher,
  type WorkQuery,
} from '@book-lovers/core/books/matching/work-matcher';
import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import type { DatabaseTransaction } from '../../platform/database/database';
import {
  type BookRow,
  insertTitles,
  type IsbnRow,
  lockBookTables,
  type TitleRow,
  upsertBooks,
  upsertIsbns,
} from './book-rows';
import { loadCandidates } from './load-candidates';

type ReferenceQuery = BookReference & WorkQuery;

interface ResolutionPlan {
  bookIds: string[];
  books: BookRow[];
  titles: TitleRow[];
  isbns: IsbnRow[];
}

/**
 * Returns the book id of each reference, in order. Creates the missing books and
 * records new ISBNs as unverified; never changes a stored book.
 * May call `lockBookTables`, so lock the member's row first.
 */
export async function resolveBooks(
  transaction: DatabaseTransaction,
  references: readonly BookReference[],
): Promise<string[]> {
  if (references.length === 0) {
    return [];
  }
  const queries = references.map(toReferenceQuery);
  const matcher = new WorkMatcher<string>();
  await loadCandidates(transaction, matcher, queries);

  const storedIds = queries.map((query) => matcher.find(query));
  const hasNewIsbn = queries.some(
    (query) => getNewIsbn(matcher, query) !== null,
  );
  if (!hasNewIsbn && storedIds.every((id) => id !== undefined)) {
    return storedIds;
  }

  // Another transaction may have created the missing books while this one waited.
  await lockBookTables(transaction);
  const unmatchedQueries = queries.filter((_, index) => !storedIds[index]);
  await loadCandidates(transaction, matcher, unmatchedQueries);

  const plan = planResolution(matcher, queries, storedIds);
  await upsertBooks(transaction, plan.books);
  await insertTitles(transaction, plan.titles);
  await upsertIsbns(transaction, plan.isbns);
  return plan.bookIds;
}

function toReferenceQuery(reference: BookReference): ReferenceQuery {
  return {
    ...reference,
    isbn13: reference.isbn13 ? toIsbn13(reference.isbn13) : null,
    signature: createWorkSignature(reference),
  };
}

function getNewIsbn(
  matcher: WorkMatcher<string>,
  { isbn13 }: WorkQuery,
): string | null {
  return isbn13 && !matcher.hasIsbn(isbn13) ? isbn13 : null;
}

/** Adds each planned row to `matcher`, so that later references can match it. */
function planResolution(
  matcher: WorkMatcher<string>,
  queries: ReferenceQuery[],
  storedIds: (string | undefined)[],
): ResolutionPlan {
  const plan: ResolutionPlan = {
    bookIds: [],
    books: [],
    titles: [],
    isbns: [],
  };
  for (const [index, query] of queries.entries()) {
    const { title, authors, signature } = query;
    const isbn13 = getNewIsbn(matcher, query);
    const matchedId = storedIds[index] ?? matcher.find(query);
    const bookId = matchedId ?? randomUUID();

    plan.bookIds.push(bookId);
    if (matchedId === undefined) {
      plan.books.push(toManualBook(bookId, { ...query, isbn13 }));
      plan.titles.push({
        bookId,
        title,
        authors,
        titleKeys: signature.titleKeys,
      });
      matcher.addTitle(signature, bookId);
    }
    if (isbn13 !== null) {
      plan.isbns.push({ isbn13, bookId, isVerified: false });
      matcher.addIsbn(isbn13, { signature, value: bookId, isVerified: false });
    }
  }
  return plan;
}

function toManualBook(id: string, reference: BookReference): BookRow {
  return {
    id,
    // Only a catalogue assigns work keys, or a member could claim another work's.
    workKey: null,
    isbn13: reference.isbn13 ?? null,
    title: reference.title,
    alternativeTitles: [],
    authors: reference.authors,
    year: reference.year ?? null,
    coverUrl: null,
    source: 'manual',
    popularityRank: null,
  };
}
