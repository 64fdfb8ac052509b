import { randomUUID } from 'node:crypto';
import type { Book, BookReference } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { toIsbn13 } from '@book-lovers/core/books/isbn';
import {
  WorkMatcher,
  type WorkQuery,
} from '@book-lovers/core/books/matching/work-matcher';
import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { findExactBookIds } from './exact-matches';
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

type NormalizedReference = Book &
  Pick<ResolvableReference, 'isSeparate' | 'isPrivate'>;

type ReferenceQuery = NormalizedReference & WorkQuery;

interface NewBook {
  id: string;
  query: ReferenceQuery;
}

function normalizeReference(
  reference: ResolvableReference,
): NormalizedReference {
  const book = toBook(reference);
  return Object.assign(book, {
    isbn13: book.isbn13 && toIsbn13(book.isbn13),
    isSeparate: reference.isSeparate,
    isPrivate: reference.isPrivate,
  });
}

function toReferenceQuery(reference: NormalizedReference): ReferenceQuery {
  return { signature: createWorkSignature(reference), ...reference };
}

/** Returns the id of the stored book that `reference` names, and creates nothing. */
export async function findBookId(
  transaction: DatabaseTransaction,
  reference: BookReference,
  owner: CandidateOwner,
): Promise<string | undefined> {
  const query = toReferenceQuery(normalizeReference(reference));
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
  const books = await mapInSlices(references, normalizeReference);
  const exactIds = await findExactBookIds(
    transaction,
    books.filter(
      ({ id, workKey, isSeparate }) => !id && !workKey && !isSeparate,
    ),
    owner,
  );
  const otherBooks = books.filter((book) => !exactIds.has(book));
  const otherIds = await matchOrCreateBooks(transaction, otherBooks, owner);
  const matchedIds = new Map(
    otherBooks.map((book, index) => [book, otherIds[index]]),
  );
  return books.flatMap(
    (book) => exactIds.get(book) ?? matchedIds.get(book) ?? [],
  );
}

async function matchOrCreateBooks(
  transaction: DatabaseTransaction,
  references: NormalizedReference[],
  owner: CandidateOwner | undefined,
): Promise<string[]> {
  const queries = await mapInSlices(references, toReferenceQuery);
  const matchableQueries = queries.filter((query) => !query.isSeparate);
  const matcher = new WorkMatcher<string>();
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
