import type { StoredBook } from '@book-lovers/core/books/book';
import type { BookQuery } from '@book-lovers/core/books/book-query';
import type { ServerContext } from '../../../platform/context';
import { listBooksById } from '../search/find-books';
import { storeCatalogueWorks } from '../../books/store-catalogue-works';
import type { ExternalCatalogue } from './external-catalogue';
import { fetchRecords } from './fetch-records';
import { hashQuery, readCachedLookup, writeCachedLookup } from './lookup-cache';

export interface ExternalLookupResult {
  books: StoredBook[];
  /** True if `books` is empty and a catalogue did not answer. */
  hasFailed: boolean;
}

/** Queries each catalogue in turn until one has a result, and stores its books. */
export async function lookUpExternalBooks(
  context: ServerContext,
  catalogues: ExternalCatalogue[],
  query: BookQuery,
): Promise<ExternalLookupResult> {
  let hasFailed = false;
  for (const catalogue of catalogues) {
    try {
      const bookIds = await lookUpBookIds(context, catalogue, query);
      const books = await listBooksById(context.database, bookIds);
      if (books.length > 0) {
        return { books, hasFailed: false };
      }
    } catch (err) {
      context.logger.warn(
        { err, source: catalogue.source },
        'External lookup failed',
      );
      hasFailed = true;
    }
  }
  return { books: [], hasFailed };
}

async function lookUpBookIds(
  context: ServerContext,
  catalogue: ExternalCatalogue,
  query: BookQuery,
): Promise<string[]> {
  const queryHash = hashQuery(context, catalogue.source, query);
  const cachedIds = await readCachedLookup(context, queryHash);
  if (cachedIds) {
    return cachedIds;
  }
  const records = await fetchRecords(context, catalogue, query);
  const bookIds = await context.database
    .transaction()
    .execute((transaction) =>
      storeCatalogueWorks(transaction, catalogue.source, records),
    );
  await writeCachedLookup(context, queryHash, bookIds);
  return bookIds;
}
