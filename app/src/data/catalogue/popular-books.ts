import type { Book } from '@book-lovers/core/books/book';
import { toTitleKey, toWords } from '@book-lovers/core/search/search-words';
import { awaitServerOr, mergeBookLists, type Catalogues } from './catalogue';

const POPULAR_BOOK_COUNT = 96;
const CANDIDATE_COUNT = 300;

/** The community's most-read books, then the catalogue's across genres. One of each series. */
export async function listPopularBooks({
  bundled,
  server,
}: Catalogues): Promise<Book[]> {
  const [communityBooks, bundledBooks] = await Promise.all([
    awaitServerOr(server.listPopularBooks(POPULAR_BOOK_COUNT), []),
    bundled.listPopularBooks(CANDIDATE_COUNT),
  ]);
  const books = mergeBookLists(
    communityBooks,
    spreadGenres(keepOnePerSeries(bundledBooks)),
  );
  return keepOnePerSeries(books).slice(0, POPULAR_BOOK_COUNT);
}

/** A series keeps its earliest volume, at the position of its best-known one. */
function keepOnePerSeries(books: Book[]): Book[] {
  const booksBySeries = new Map<string | Book, Book>();
  for (const book of books) {
    const key = book.series ? toTitleKey(toWords(book.series)) : book;
    const keptBook = booksBySeries.get(key);
    if (!keptBook || getVolumeNumber(book) < getVolumeNumber(keptBook)) {
      booksBySeries.set(key, book);
    }
  }
  return [...booksBySeries.values()];
}

/** A prequel or an unnumbered book does not stand for its series. */
function getVolumeNumber({ seriesNumber }: Book): number {
  return seriesNumber !== null && seriesNumber >= 1 ? seriesNumber : Infinity;
}

/** Spaces each genre's books evenly through the list, keeping their order. */
function spreadGenres(books: Book[]): Book[] {
  const genres = new Set(books.map(({ genre }) => genre));
  return [...genres]
    .flatMap((genre) =>
      books
        .filter((book) => book.genre === genre)
        .map((book, index, { length }) => ({ book, position: index / length })),
    )
    .sort((a, b) => a.position - b.position)
    .map(({ book }) => book);
}
