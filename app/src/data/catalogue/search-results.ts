import type { Book } from '@book-lovers/core/books/book';
import { BookIndex } from '@book-lovers/core/books/book-index';
import { parseBookQuery } from '@book-lovers/core/books/book-query';
import {
  isExactMatch,
  rankMatches,
} from '@book-lovers/core/search/rank-matches';
import type { BookDocument } from '@book-lovers/core/search/search-document';
import {
  MAX_SEARCH_PAGE_COUNT,
  SEARCH_PAGE_SIZE,
} from '@book-lovers/core/search/search-index';
import {
  createMatcher,
  parseSearchQuery,
} from '@book-lovers/core/search/search-query';
import { awaitServerOr, mergeBookLists, type Catalogues } from './catalogue';

const MAX_SIMILAR_BOOK_COUNT = 3;

export interface SearchResults {
  books: Book[];
  hasMore: boolean;
}

/**
 * Combines the sources' ranked lists: exact matches, then other matches, then
 * near matches. Each source corrects a slip in its own way, so those alternate.
 */
export function combineSearchResults(
  text: string,
  pageCount: number,
  lists: BookDocument<Book>[][],
): SearchResults {
  const query = parseSearchQuery(text);
  if (!query) {
    return { books: [], hasMore: false };
  }
  const isMatch = createMatcher(query);
  const documents = lists.flat();
  const exactMatches = documents.filter((document) =>
    isExactMatch(query, document),
  );
  const orderedDocuments = new Set([
    ...rankMatches(query, exactMatches),
    ...documents.filter(({ tokens }) => isMatch(tokens)),
    ...interleave(lists),
  ]);
  const books = mergeBookLists([...orderedDocuments].map(({ book }) => book));
  const limit = pageCount * SEARCH_PAGE_SIZE;
  return {
    books: books.slice(0, limit),
    hasMore:
      pageCount < MAX_SEARCH_PAGE_COUNT &&
      [books, ...lists].some((list) => list.length > limit),
  };
}

function interleave<Item>(lists: Item[][]): Item[] {
  const length = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** Returns what a book typed by hand may have meant, or nothing if it is a known book. */
export async function findSimilarBooks(
  { bundled, server }: Catalogues,
  book: Book,
): Promise<Book[]> {
  const surname = book.authors[0]?.replace(/.*\s/, '') ?? '';
  const text = parseBookQuery(`${book.title} ${surname}`).value;
  const lists = await Promise.all([
    bundled.searchBooks(text).catch(() => []),
    awaitServerOr(server.searchBooks(text), []),
  ]);
  const { books } = combineSearchResults(text, 1, lists);
  const index = new BookIndex<true>();
  index.add(book, true);
  return books.some((result) => index.find(result))
    ? []
    : books.slice(0, MAX_SIMILAR_BOOK_COUNT);
}
