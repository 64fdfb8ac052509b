import type { StoredBook } from '../books/book';
import type { MemberSummary } from '../people/member-summary';

/** From the strongest to the weakest. */
export const ENDORSEMENTS = ['loved', 'liked', 'read', 'reading'] as const;
export type Endorsement = (typeof ENDORSEMENTS)[number];

export interface ReadersReason {
  kind: 'readers';
  endorsement: Endorsement;
  /** The first of the `memberCount` similar readers who gave the endorsement. */
  members: MemberSummary[];
  memberCount: number;
  /** A book that the viewer shares with all of them, and that none disliked. */
  sharedTitle: string | null;
}

/** `ownTitle` is the book on the viewer's wheel that led to the suggestion. */
export type SuggestionReason =
  | ReadersReason
  | { kind: 'series' | 'author' | 'genre'; ownTitle: string }
  | { kind: 'popular' };

export interface Suggestion {
  book: StoredBook;
  reason: SuggestionReason;
}

export interface Suggestions {
  /** One book by each of up to ten authors who are not on the viewer's wheel. */
  newAuthors: Suggestion[];
  nextInSeries: Suggestion[];
  /** The only list whose books are on the viewer's wheel. */
  pileBets: Suggestion[];
  /** Empty once similar readers fill `newAuthors`. */
  byKnownAuthors: Suggestion[];
}
