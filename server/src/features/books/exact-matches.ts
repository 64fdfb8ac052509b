import type { Book } from '@book-lovers/core/books/book';
import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
import {
  toExactKey,
  type TitleAndAuthors,
} from '@book-lovers/core/books/matching/work-signature';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import type { CandidateOwner } from './load-candidates';

type Facts = TitleAndAuthors & Pick<Book, 'isbn13'>;

function toEntryKey(facts: Facts): string {
  return `${facts.isbn13}${toExactKey(facts)}`;
}

function toEditionKey(facts: Omit<Facts, 'authors'>): string {
  return `${facts.isbn13}${joinTitle(facts)}`;
}

async function loadOwnBookIds(
  database: Database,
  books: Book[],
  { memberId, ignoredEntryId }: CandidateOwner,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('wheel_entry')
    .select(['book_id', 'title', 'authors', 'isbn13', 'series'])
    .select('series_number as seriesNumber')
    .where('member_id', '=', memberId)
    .where('id', 'is distinct from', ignoredEntryId ?? null)
    .where('title', '=', matchAny(books.map(({ title }) => title)))
    .$narrowType<{ title: string; authors: string[] }>()
    .execute();
  return new Map(rows.map((row) => [toEntryKey(row), row.book_id]));
}

async function loadEditionBookIds(
  database: Database,
  books: Book[],
): Promise<Map<string, string>> {
  const isbns = books.flatMap(({ isbn13 }) => isbn13 ?? []);
  if (isbns.length === 0) {
    return new Map();
  }
  const rows = await database
    .selectFrom('book_isbn')
    .innerJoin('book', 'book.id', 'book_id')
    .select(['book_id', 'book_isbn.isbn13', 'title', 'series'])
    .select('series_number as seriesNumber')
    .where('book_isbn.isbn13', '=', matchAny(isbns))
    .execute();
  return new Map(rows.map((row) => [toEditionKey(row), row.book_id]));
}

/**
 * Identifies books without parsing their titles. First by the exact facts of one
 * of the owner's entries, so that importing a row again respects "Not this book".
 * Then by a catalogue's ISBN with that catalogue's exact title.
 */
export async function findExactBookIds(
  database: Database,
  books: Book[],
  owner: CandidateOwner | undefined,
): Promise<Map<Book, string>> {
  const bookIds = new Map<Book, string>();
  if (books.length === 0) {
    return bookIds;
  }
  const ownIds = owner && (await loadOwnBookIds(database, books, owner));
  const editionIds = await loadEditionBookIds(database, books);
  for (const book of books) {
    const bookId =
      ownIds?.get(toEntryKey(book)) ?? editionIds.get(toEditionKey(book));
    if (bookId) {
      bookIds.set(book, bookId);
    }
  }
  return bookIds;
}
