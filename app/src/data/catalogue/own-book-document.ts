import {
  listSearchTokens,
  TITLE_MARK,
  type SearchableBook,
  type SearchDocument,
} from '@book-lovers/core/search/search-document';

export interface OwnBook extends SearchableBook {
  workKey?: string | null;
  isbn13?: string | null;
}

const tokenCache = new WeakMap<OwnBook, string[]>();

function getOwnTokens(book: OwnBook): string[] {
  const tokens =
    tokenCache.get(book) ??
    listSearchTokens(book).concat(book.isbn13 ? TITLE_MARK + book.isbn13 : []);
  tokenCache.set(book, tokens);
  return tokens;
}

/** A member's wording and ISBN for a book, with the catalogue's other titles and names. */
export function toOwnBookDocument(
  book: OwnBook,
  tokensByWorkKey: ReadonlyMap<string, readonly string[]> | undefined,
): SearchDocument {
  const tokens = getOwnTokens(book);
  const catalogueTokens = tokensByWorkKey?.get(book.workKey ?? '');
  return { book, tokens: catalogueTokens?.concat(tokens) ?? tokens };
}
