import { readFile } from 'node:fs/promises';
import { openInMemoryDatabase } from '@book-lovers/catalogue/in-memory-database';
import { BUILT_CATALOGUE_PATH } from '@book-lovers/catalogue/write-catalogue';
import type { Book } from '@book-lovers/core/books/book';
import {
  isMistypedIsbn,
  parseBookQuery,
} from '@book-lovers/core/books/book-query';
import { searchItems } from '@book-lovers/core/search/search-items';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { createBundledCatalogue } from '../../app/src/data/catalogue/bundled-catalogue';
import {
  createServerCatalogue,
  lookUpIsbn,
  type Catalogues,
} from '../../app/src/data/catalogue/catalogue';
import { toOwnBookDocument } from '../../app/src/data/catalogue/own-book-document';
import { combineSearchResults } from '../../app/src/data/catalogue/search-results';
import type { MemberClient } from '../member-client';
import { sendSyncRequest } from '../wheel-client';

type ReportedBook = Pick<Book, 'title' | 'authors'>;

interface SearchReport {
  query: string;
  /** The first page of Add book. */
  books: ReportedBook[];
  wheel: ReportedBook[];
}

/** Returns a function that searches as the app does for `member`. */
export async function createSearchReporter(
  member: MemberClient,
): Promise<(query: string) => Promise<SearchReport>> {
  const bundled = createBundledCatalogue(async () =>
    openInMemoryDatabase(await readFile(BUILT_CATALOGUE_PATH)),
  );
  const catalogues = { bundled, server: createServerCatalogue(member.api) };
  const { entries } = await sendSyncRequest(member);
  const { reading, pile, shelf, stopped } = arrangeOwnWheel(entries);
  const ownBooks = [...reading, ...pile, ...shelf, ...stopped].map(
    ({ book }) => book,
  );
  const tokensByWorkKey = await bundled.getSearchTokens(
    ownBooks.flatMap(({ workKey }) => workKey ?? []),
  );
  return async (query) => ({
    query,
    books: (await searchCatalogues(catalogues, query)).map(toReportedBook),
    wheel: searchItems(ownBooks, query, (book) =>
      toOwnBookDocument(book, tokensByWorkKey),
    ).map(toReportedBook),
  });
}

async function searchCatalogues(
  catalogues: Catalogues,
  text: string,
): Promise<Book[]> {
  const { kind, value } = parseBookQuery(text);
  if (isMistypedIsbn(text)) {
    return [];
  }
  if (kind === 'isbn') {
    const book = await lookUpIsbn(catalogues, value);
    return book ? [book] : [];
  }
  const lists = await Promise.all([
    catalogues.bundled.searchBooks(value),
    catalogues.server.searchBooks(value),
  ]);
  return combineSearchResults(value, 1, lists).books;
}

function toReportedBook({ title, authors }: Book): ReportedBook {
  return { title, authors };
}
