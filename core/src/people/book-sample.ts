import type { StoredBook } from '../books/book';

/** The first books of a list that may be much longer. */
export interface BookSample {
  totalCount: number;
  books: StoredBook[];
}
