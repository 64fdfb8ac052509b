import { parseAuthorNames } from '@book-lovers/core/books/matching/author-names';
import { IdTable } from './id-table';
import { IntegerColumn } from './integer-column';

export interface IndexedBook {
  id: string;
  authors: string[];
  seriesKey: string | null;
  seriesNumber: number | null;
}

/** The author or series index of a book that has none. */
export const NO_GROUP = 0;

/** Each key is equal for the usual spellings of one writer's name. */
export function toAuthorKeys(authors: string[]): string[] {
  return parseAuthorNames(authors).map(
    (name) => `${name.firstName.key} ${name.surnameKey}`,
  );
}

/** The authors and the series of each book in the index. */
export class BookTable {
  readonly bookIds = new IdTable();
  readonly authorKeys = new IdTable();
  private readonly seriesKeys = new IdTable();
  private readonly authorIndexes = new IntegerColumn();
  /** Only for the books that have several authors. */
  private readonly coauthorIndexes = new Map<number, number[]>();
  private readonly seriesIndexes = new IntegerColumn();
  private readonly sequelFlags = new IntegerColumn();

  constructor() {
    // Reserves NO_GROUP.
    this.authorKeys.getIndex('');
    this.seriesKeys.getIndex('');
  }

  /** Adds or updates `book`, and returns its index. */
  setBook({ id, authors, seriesKey, seriesNumber }: IndexedBook): number {
    const index = this.bookIds.getIndex(id);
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
      this.seriesKeys.getIndex(seriesKey ?? ''),
    );
    this.sequelFlags.setValue(index, Number((seriesNumber ?? 1) > 1));
    return index;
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
