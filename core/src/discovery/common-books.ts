import type { StoredBook } from '../books/book';

export interface CommonBook {
  book: StoredBook;
  viewerRating: number | null;
  memberRating: number | null;
}

/** The first books of a list that may be much longer. */
export interface BookSample {
  totalCount: number;
  items: CommonBook[];
}

/** Each shared book is in one of the first four samples. */
export interface CommonBooks {
  bothLoved: BookSample;
  bothReading: BookSample;
  disagreements: BookSample;
  otherShared: BookSample;
  onBothPiles: BookSample;
  sharedCount: number;
}
