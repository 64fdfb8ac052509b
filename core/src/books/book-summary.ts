import type { StoredBook } from './book';

/** A book with the facts that let an admin tell it from a duplicate. */
export interface BookSummary {
  book: StoredBook;
  isMemberMade: boolean;
  /** Counts only visible entries. */
  holderCount: number;
}

export interface DuplicatePair {
  /** The better one to keep: a catalogue's, or else the one with more holders. */
  target: BookSummary;
  source: BookSummary;
}
