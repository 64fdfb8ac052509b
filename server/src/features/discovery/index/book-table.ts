import type { CoverBook } from '@book-lovers/core/books/book';
import { parseAuthorNames } from '@book-lovers/core/books/matching/author-names';
import { IdTable } from './id-table';
import { IntegerColumn } from './integer-column';
import { JsonColumn } from './json-column';

export interface IndexedBook extends CoverBook {
  seriesKey: string | null;
}

/** A `CoverBook` without its id and field names, which would double its size. */
type PackedCover = [
  CoverBook['title'],
  CoverBook['authors'],
  CoverBook['series'],
  CoverBook['seriesNumber'],
  CoverBook['genre'],
  CoverBook['coverUrl'],
];

/** The author or series index of a book that has none. */
export const NO_GROUP = 0;

/** Each key is equal for the usual spellings of one writer's name. */
export function toAuthorKeys(authors: string[]): string[] {
  return parseAuthorNames(authors).map(
    (name) => `${name.firstName.key} ${name.surnameKey}`,
  );
}

/** The authors, series and cover of each book in the index. */
export class BookTable {
  readonly bookIds = new IdTable();
  readonly authorKeys = new IdTable();
  private readonly seriesKeys = new IdTable();
  private readonly authorIndexes = new IntegerColumn();
  /** Only for the books that have several authors. */
  private readonly coauthorIndexes = new Map<number, number[]>();
  private readonly seriesIndexes = new IntegerColumn();
  private readonly sequelFlags = new IntegerColumn();
  private readonly covers = new JsonColumn<PackedCover>();

  constructor() {
    // Reserves NO_GROUP.
    this.authorKeys.getIndex('');
    this.seriesKeys.getIndex('');
  }

  setBook(book: IndexedBook): void {
    const { title, authors, series, seriesNumber, genre, coverUrl } = book;
    const index = this.bookIds.getIndex(book.id);
    this.covers.setValue(index, [
      title,
      authors,
      series,
      seriesNumber,
      genre,
      coverUrl,
    ]);
    const [author = NO_GROUP, ...coauthors] = toAuthorKeys(authors).map((key) =>
      this.authorKeys.getIndex(key),
    );
    this.authorIndexes.setValue(index, author);
    if (coauthors.length > 0) {
      this.coauthorIndexes.set(index, coauthors);
    } else {
      this.coauthorIndexes.delete(index);
    }
    this.seriesIndexes.setValue(
      index,
      this.seriesKeys.getIndex(book.seriesKey ?? ''),
    );
    this.sequelFlags.setValue(index, Number((seriesNumber ?? 1) > 1));
  }

  /** Returns undefined for a book that was merged before `setBook` got it. */
  findCover(bookId: string): CoverBook | undefined {
    const cover = this.covers.findValue(this.bookIds.getIndex(bookId));
    if (!cover) {
      return undefined;
    }
    const [title, authors, series, seriesNumber, genre, coverUrl] = cover;
    return {
      id: bookId,
      title,
      authors,
      series,
      seriesNumber,
      genre,
      coverUrl,
    };
  }

  /** The first author's. */
  getAuthorIndex(bookIndex: number): number {
    return this.authorIndexes.getValue(bookIndex);
  }

  /** Returns a view of `getAuthorIndex` of every book, by book index. */
  getAuthorColumn(): Int32Array {
    return this.authorIndexes.getValues(this.bookIds.ids.length);
  }

  listAuthorIndexes(bookIndex: number): number[] {
    const author = this.getAuthorIndex(bookIndex);
    const coauthors = this.coauthorIndexes.get(bookIndex);
    return coauthors ? [author, ...coauthors] : [author];
  }

  getSeriesIndex(bookIndex: number): number {
    return this.seriesIndexes.getValue(bookIndex);
  }

  isSequel(bookIndex: number): boolean {
    return this.sequelFlags.getValue(bookIndex) === 1;
  }
}
