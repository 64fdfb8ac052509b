import { randomUUID } from 'node:crypto';
import type { Book, BookReference } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { toIsbn13 } from '@book-lovers/core/books/isbn';
import {
  WorkMatcher,
  type WorkQuery,
} from '@book-lovers/core/books/matching/work-matcher';
import {
  createWorkSignature,
  toExactKey,
} from '@book-lovers/core/books/matching/work-signature';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import {
  loadCandidates,
  loadTitleCandidates,
  type CandidateOwner,
} from './load-candidates';
import { mapInSlices } from './map-in-slices';
import { markBooksStale, toSharedWording, toTitleRow } from './shared-wording';
import { lockTitleKeys } from './title-locks';

export interface ResolvableReference extends BookReference {
  /** Makes a book of its own, even if the facts match another. */
  isSeparate?: boolean;
  /** The entry will not be visible, so its new book is nobody else's candidate. */
  isPrivate?: boolean;
}

type ReferenceQuery = Book &
  WorkQuery &
  Pick<ResolvableReference, 'isSeparate' | 'isPrivate'>;

interface NewBook {
  id: string;
  query: ReferenceQuery;
}

function toReferenceQuery(reference: ResolvableReference): ReferenceQuery {
  const book = toBook(reference);
  return Object.assign(book, {
    isbn13: book.isbn13 && toIsbn13(book.isbn13),
    signature: createWorkSignature(book),
    isSeparate: reference.isSeparate,
    isPrivate: reference.isPrivate,
  });
}

/** Returns the id of the stored book that `reference` names, and creates nothing. */
export async function findBookId(
  transaction: DatabaseTransaction,
  reference: BookReference,
  owner: CandidateOwner,
): Promise<string | undefined> {
  const query = toReferenceQuery(reference);
  const matcher = new WorkMatcher<string>();
  await loadCandidates(transaction, matcher, [query], owner);
  return matcher.find(query);
}

/**
 * Returns the book id of each reference, in order. Creates the missing books,
 * and never changes a stored one. Lock the member's row first.
 */
export async function resolveBooks(
  transaction: DatabaseTransaction,
  references: readonly ResolvableReference[],
  memberId?: string,
  ignoredEntryId?: string,
): Promise<string[]> {
  const owner = memberId ? { memberId, ignoredEntryId } : undefined;
  const queries = await mapInSlices(references, toReferenceQuery);
  const matchableQueries = queries.filter((query) => !query.isSeparate);
  const matcher = new WorkMatcher<string>();
  if (owner) {
    await pointAtOwnBooks(transaction, matchableQueries, owner);
  }
  await loadCandidates(transaction, matcher, matchableQueries, owner);

  const findMatch = (query: ReferenceQuery): string | undefined =>
    query.isSeparate ? undefined : matcher.findAndRefine(query);
  const storedIds = await mapInSlices(queries, findMatch);
  const unmatchedQueries = queries.filter(
    ({ isPrivate, isSeparate }, index) =>
      !storedIds[index] && !isPrivate && !isSeparate,
  );
  const titleKeys = unmatchedQueries.flatMap(
    ({ signature }) => signature.titleKeys,
  );
  const isLocked =
    titleKeys.length === 0 || (await lockTitleKeys(transaction, titleKeys));
  // Another transaction may have created the missing books while this one waited.
  await loadTitleCandidates(transaction, matcher, unmatchedQueries, owner);

  const newBooks: NewBook[] = [];
  const bookIds = await mapInSlices(queries, (query, index) => {
    const matchedId = storedIds[index] ?? findMatch(query);
    const id = matchedId ?? randomUUID();
    if (!matchedId) {
      newBooks.push({ id, query });
    }
    offerToLaterQueries(matcher, query, id, !matchedId);
    return id;
  });
  await insertNewBooks(transaction, newBooks);
  if (!isLocked) {
    // The stalled holder may create the same books. The worker lists such pairs.
    await markBooksStale(
      transaction,
      newBooks.map(({ id }) => id),
    );
  }
  return bookIds;
}

function offerToLaterQueries(
  matcher: WorkMatcher<string>,
  { signature, isbn13, isSeparate }: ReferenceQuery,
  bookId: string,
  isNewBook: boolean,
): void {
  if (isSeparate) {
    return;
  }
  if (isNewBook) {
    matcher.addTitle(signature, bookId);
  }
  if (isbn13) {
    matcher.addIsbn(isbn13, { signature, value: bookId, isVerified: false });
  }
}

/**
 * Sets the id of each query whose facts are exactly those of one of the owner's
 * entries, so that importing a row again respects "Not this book".
 */
async function pointAtOwnBooks(
  transaction: DatabaseTransaction,
  queries: ReferenceQuery[],
  { memberId, ignoredEntryId }: CandidateOwner,
): Promise<void> {
  const typedQueries = queries.filter(({ id, workKey }) => !id && !workKey);
  if (typedQueries.length === 0) {
    return;
  }
  const rows = await transaction
    .selectFrom('wheel_entry')
    .select(['book_id', 'title', 'authors', 'isbn13', 'series'])
    .select('series_number as seriesNumber')
    .where('member_id', '=', memberId)
    .where('id', 'is distinct from', ignoredEntryId ?? null)
    .where('title', '=', matchAny(typedQueries.map(({ title }) => title)))
    .$narrowType<{ title: string; authors: string[] }>()
    .execute();
  const bookIds = new Map(
    rows.map((row) => [`${toExactKey(row)}${row.isbn13}`, row.book_id]),
  );
  for (const query of typedQueries) {
    query.id =
      bookIds.get(`${query.signature.exactKey}${query.isbn13}`) ?? null;
  }
}

async function insertNewBooks(
  transaction: DatabaseTransaction,
  newBooks: NewBook[],
): Promise<void> {
  if (newBooks.length === 0) {
    return;
  }
  const rows = await mapInSlices(newBooks, ({ id, query }) => {
    const wording = toSharedWording(query);
    const { title: matchTitle, titleKeys } = toTitleRow(
      id,
      query,
      query.signature,
    );
    const { isbn13, year, pageCount } = query;
    const tokens = query.isPrivate ? [] : listSearchTokens(wording);
    return JSON.stringify({
      ...wording,
      id,
      isbn13,
      year,
      pageCount,
      tokens,
      matchTitle,
      titleKeys,
    });
  });
  // Only a catalogue assigns work keys, or a member could claim another work's.
  await sql`
    with input as (
      select * from json_to_recordset(${`[${rows.join()}]`}) as input (
        id uuid, title text, authors text[], series text, "seriesNumber" real,
        isbn13 text, year integer, "pageCount" integer, tokens text[],
        "matchTitle" text, "titleKeys" text[]
      )
    ), books as (
      insert into book (
        id, title, authors, series, series_number, isbn13, year, page_count,
        source, search_vector
      )
      select id, title, authors, series, "seriesNumber", isbn13, year,
        "pageCount", 'manual', array_to_tsvector(tokens)
      from input
    )
    insert into book_title (title_key, book_id, title, authors, is_derived)
    select unnest("titleKeys"), id, "matchTitle", authors, true from input
  `.execute(transaction);
}
