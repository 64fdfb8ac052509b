import { setTimeout as sleep } from 'node:timers/promises';
import type { StoredBook } from '@book-lovers/core/books/book';
import type { BookQuery } from '@book-lovers/core/books/book-query';
import type { ServerContext } from '../../../platform/context';
import { listBooksById } from '../search/find-books';
import {
  storeCatalogueWorks,
  type CatalogueRecord,
} from '../../books/store-catalogue-works';
import type { ExternalCatalogue } from './external-catalogue';
import { fetchJson } from './fetch-json';
import { hashQuery, readCachedLookup, writeCachedLookup } from './lookup-cache';
import { reserveRequestSlot } from './rate-limit';

/** Includes the rate-limit delay. Two catalogues fit in the client's 8-second timeout. */
const TIMEOUT_MS = 3500;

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

/** Queries one catalogue within its rate limit. Throws on any failure. */
async function fetchRecords(
  context: ServerContext,
  catalogue: ExternalCatalogue,
  query: BookQuery,
): Promise<CatalogueRecord[]> {
  const request = catalogue.createRequest(query);
  if (!request) {
    return [];
  }
  const delayMs = await reserveRequestSlot(context, catalogue);
  if (delayMs === null) {
    throw new Error('No request slot is free within the rate limit');
  }
  await sleep(delayMs);
  const body = await fetchJson(
    context,
    catalogue,
    request,
    TIMEOUT_MS - delayMs,
  );
  return body === null ? [] : catalogue.parseResponse(body, query);
}
