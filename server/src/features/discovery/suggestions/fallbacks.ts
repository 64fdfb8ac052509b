import type { StoredBook } from '@book-lovers/core/books/book';
import type { Suggestion } from '@book-lovers/core/discovery/suggestion';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { bookJson, isBookPublic } from '../../books/book-columns';
import { getOwnAffinity, UNRATED_AFFINITY } from './affinity';
import { isOwnWork, type OwnBook } from './own-books';

/** The number of favourite authors, and of favourite genres. */
const MAX_FAVORITE_COUNT = 5;
/** Enough for ten different authors. */
const CANDIDATE_COUNT = 40;

/** For each of the member's favourite keys, their best-liked book with that key. */
function listFavorites(
  ownBooks: OwnBook[],
  getKey: (book: OwnBook) => string | null | undefined,
): { key: string; ownTitle: string }[] {
  const likedBooks = ownBooks
    .filter((book) => getOwnAffinity(book) >= UNRATED_AFFINITY)
    .sort((first, second) => getOwnAffinity(second) - getOwnAffinity(first));
  const titlesByKey = new Map<string, string>();
  for (const book of likedBooks) {
    const key = getKey(book);
    if (key && !titlesByKey.has(key) && titlesByKey.size < MAX_FAVORITE_COUNT) {
      titlesByKey.set(key, book.title);
    }
  }
  return Array.from(titlesByKey, ([key, ownTitle]) => ({ key, ownTitle }));
}

/** The most popular public books that meet `condition` and are not sequels. */
async function listPopularBooks(
  database: Database,
  condition: RawBuilder<boolean>,
  limit: number,
): Promise<StoredBook[]> {
  const rows = await database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where(condition)
    .where(sql<boolean>`coalesce(series_number, 1) = 1`)
    .where(isBookPublic)
    .orderBy('popularity_rank')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ book }) => book);
}

/** One more book by each of the member's favourite authors. */
export async function suggestByKnownAuthors(
  database: Database,
  ownBooks: OwnBook[],
): Promise<Suggestion[]> {
  const ownBookIds = ownBooks.map(({ bookId }) => bookId);
  const favorites = listFavorites(ownBooks, ({ authors }) => authors[0]);
  const lists = await Promise.all(
    favorites.map(async ({ key, ownTitle }): Promise<Suggestion[]> => {
      const books = await listPopularBooks(
        database,
        sql`authors[1] = ${key} and id <> all(${ownBookIds})`,
        CANDIDATE_COUNT,
      );
      const book = books.find((candidate) => !isOwnWork(ownBooks, candidate));
      return book ? [{ book, reason: { kind: 'author', ownTitle } }] : [];
    }),
  );
  return lists.flat();
}

/**
 * Catalogue books by other authors: the member's favourite genres in turn, then
 * the most popular of any genre. An author may repeat.
 */
export async function suggestFromCatalogue(
  database: Database,
  ownBooks: OwnBook[],
): Promise<Suggestion[]> {
  const ownAuthors = [...new Set(ownBooks.flatMap(({ authors }) => authors))];
  const isCandidate = sql<boolean>`
    popularity_rank is not null and authors[1] <> all(${ownAuthors})
  `;
  const genres = listFavorites(ownBooks, ({ genre }) => genre);
  const [popularBooks, ...genreBooks] = await Promise.all([
    listPopularBooks(database, isCandidate, CANDIDATE_COUNT),
    ...genres.map(({ key }) =>
      listPopularBooks(
        database,
        sql`${isCandidate} and genre = ${key}`,
        CANDIDATE_COUNT,
      ),
    ),
  ]);

  const suggestions: Suggestion[] = [];
  for (let rank = 0; rank < CANDIDATE_COUNT; rank += 1) {
    genres.forEach(({ ownTitle }, genreIndex) => {
      const book = genreBooks[genreIndex]?.[rank];
      if (book) {
        suggestions.push({ book, reason: { kind: 'genre', ownTitle } });
      }
    });
  }
  for (const book of popularBooks) {
    suggestions.push({ book, reason: { kind: 'popular' } });
  }
  return suggestions;
}
