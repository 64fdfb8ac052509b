import { parseAuthorNames } from '@book-lovers/core/books/matching/author-names';
import { IdTable } from './id-table';

export interface IndexedBook {
  id: string;
  authors: string[];
  seriesKey: string | null;
  seriesNumber: number | null;
}

/** The author or series index of a book that has none. */
export const NO_GROUP = 0;

/** Equal for the usual spellings of the first author. Empty without an author. */
export function toAuthorKey(authors: string[]): string {
  const [name] = parseAuthorNames(authors);
  return name ? `${name.firstName.key} ${name.surnameKey}` : '';
}

/** The first author and the series of each book in the index. */
export class BookTable {
  readonly bookIds = new IdTable();
  readonly authorKeys = new IdTable();
  private readonly seriesKeys = new IdTable();
  private readonly authorIndexes: number[] = [];
  private readonly seriesIndexes: number[] = [];
  private readonly sequelFlags: boolean[] = [];

  constructor() {
    // Reserves NO_GROUP.
    this.authorKeys.getIndex('');
    this.seriesKeys.getIndex('');
  }

  /** Adds or updates `book`, and returns its index. */
  setBook({ id, authors, seriesKey, seriesNumber }: IndexedBook): number {
    const index = this.bookIds.getIndex(id);
    this.authorIndexes[index] = this.authorKeys.getIndex(toAuthorKey(authors));
    this.seriesIndexes[index] = this.seriesKeys.getIndex(seriesKey ?? '');
    this.sequelFlags[index] = (seriesNumber ?? 1) > 1;
    return index;
  }

  getAuthorIndex(bookIndex: number): number {
    return this.authorIndexes[bookIndex] ?? NO_GROUP;
  }

  getSeriesIndex(bookIndex: number): number {
    return this.seriesIndexes[bookIndex] ?? NO_GROUP;
  }

  isSequel(bookIndex: number): boolean {
    return this.sequelFlags[bookIndex] ?? false;
  }
}
