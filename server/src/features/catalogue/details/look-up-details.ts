import type { ServerContext } from '../../../platform/context';
import type { OpenLibraryConfig } from '../../../platform/config';
import type { Database } from '../../../platform/database/database';
import type { BookLookupKind } from '../../../platform/database/tables/catalogue';
import { sql } from 'kysely';
import { recordDuplicatePair } from '../../books/duplicate-pairs';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import { fetchJson } from '../providers/fetch-json';
import {
  createOpenLibrary,
  parseSearchResponse,
} from '../providers/open-library';
import { reserveRequestSlot } from '../providers/rate-limit';
import {
  createLookupRequest,
  findAgreeingRecord,
  parseDescription,
} from './lookup-requests';
import {
  claimBooks,
  listPendingBooks,
  markBooksLookedUp,
  type PendingBook,
} from './pending-books';

/** Within the client's 8-second timeout. */
const TIMEOUT_MS = 6000;

export interface DetailsLookupResult {
  /** The number of books that gained a detail. */
  updatedCount: number;
  /** True if a later call with the same books may find more. */
  hasMore: boolean;
}

/**
 * Makes at most one request to Open Library for the books that a member is viewing:
 * by ISBN, or else by title and author, or else for a description.
 */
export async function lookUpBookDetails(
  context: ServerContext,
  viewerId: string,
  input: { bookIds: string[]; needsDescription: boolean },
): Promise<DetailsLookupResult> {
  const config = context.config.openLibrary;
  const kinds: BookLookupKind[] = input.needsDescription
    ? ['isbn', 'title', 'description']
    : ['isbn', 'title'];
  if (config) {
    for (const kind of kinds) {
      const books = await listPendingBooks(
        context,
        viewerId,
        kind,
        input.bookIds,
      );
      if (books.length > 0) {
        return lookUpBatch(context, config, kind, books);
      }
    }
  }
  return { updatedCount: 0, hasMore: false };
}

async function lookUpBatch(
  context: ServerContext,
  config: OpenLibraryConfig,
  kind: BookLookupKind,
  pendingBooks: PendingBook[],
): Promise<DetailsLookupResult> {
  const catalogue = createOpenLibrary(config);
  // Only a slot that is free now, so that a member's search always goes first.
  const hasSlot = (await reserveRequestSlot(context, catalogue, 0)) !== null;
  const books = hasSlot ? await claimBooks(context, kind, pendingBooks) : [];
  if (books.length === 0) {
    return { updatedCount: 0, hasMore: true };
  }
  try {
    const request = createLookupRequest(config, kind, books);
    const body = await fetchJson(context, catalogue, request, TIMEOUT_MS);
    const updatedCount =
      kind === 'description'
        ? await storeDescription(
            context.database,
            books,
            parseDescription(body ?? {}),
          )
        : await storeSearchResults(
            context,
            kind,
            books,
            parseSearchResponse(body),
          );
    await markBooksLookedUp(context, kind, books);
    return { updatedCount, hasMore: true };
  } catch (err) {
    context.logger.warn({ err, kind }, 'Looking up book details failed');
    return { updatedCount: 0, hasMore: false };
  }
}

async function storeDescription(
  database: Database,
  [book]: PendingBook[],
  description: string | null,
): Promise<number> {
  if (!book || description === null) {
    return 0;
  }
  await database
    .updateTable('book')
    .set({ description })
    .where('id', '=', book.id)
    .execute();
  return 1;
}

async function storeSearchResults(
  context: ServerContext,
  kind: BookLookupKind,
  books: PendingBook[],
  records: CatalogueRecord[],
): Promise<number> {
  const foundBooks: PendingBook[] = [];
  for (const book of books) {
    const record = findAgreeingRecord(
      book,
      kind === 'isbn'
        ? records.filter(({ isbns }) => isbns.includes(book.isbn13 ?? ''))
        : records,
    );
    if (record) {
      await storeDetails(context.database, book.id, record);
      foundBooks.push(book);
    }
  }
  await markBooksLookedUp(context, 'title', foundBooks);
  return foundBooks.length;
}

/** Keeps the book's wording. If another book has the work key, an admin decides on the pair. */
async function storeDetails(
  database: Database,
  bookId: string,
  { workKey, coverUrl, pageCount, year }: CatalogueRecord,
): Promise<void> {
  const { rows } = await sql<{ book_id: string }>`
    insert into book_work_key (work_key, book_id)
    select ${workKey}, id from book where id = ${bookId}
    on conflict (work_key) do update set book_id = book_work_key.book_id
    returning book_id
  `.execute(database);
  const keyOwnerId = rows[0]?.book_id ?? bookId;
  await recordDuplicatePair(database, bookId, keyOwnerId);
  await sql`
    update book set
      work_key = coalesce(work_key, ${keyOwnerId === bookId ? workKey : null}),
      cover_url = coalesce(cover_url, ${coverUrl}),
      page_count = coalesce(${pageCount}, page_count),
      year = coalesce(year, ${year})
    where id = ${bookId}
  `.execute(database);
}
