import { z } from 'zod';
import type { StoredBook } from '../books/book';
import { idSchema } from '../id-schema';
import type { MemberSummary } from '../people/member-summary';

export const bookInputSchema = z.object({ bookId: idSchema });

/** A book's id, or the work key of a catalogue book. */
export const bookKeyInputSchema = z.object({
  bookKey: z.string().regex(/^[\w:/-]{1,120}$/),
});

export const opinionQuerySchema = bookInputSchema.extend({
  /** The number of opinions on the earlier pages. */
  cursor: z.int32().nonnegative().nullish(),
});
export type OpinionQuery = z.infer<typeof opinionQuerySchema>;

export interface RatingSummary {
  average: number;
  count: number;
}

export interface BookPage {
  book: StoredBook;
  description: string | null;
  isMemberMade: boolean;
  /** Null when nobody shows a rating. */
  rating: RatingSummary | null;
}

export type PublicState = 'pile' | 'reading' | 'shelf';

export interface Reader extends MemberSummary {
  isFollowed: boolean;
}

export interface ReaderGroup {
  count: number;
  /** The first few: followed members, then the closest taste. */
  members: Reader[];
}

/** The other members who hold a book. */
export type BookReaders = Record<PublicState, ReaderGroup>;

/** Another member's shown note, review or both. */
export interface Opinion {
  member: Reader;
  state: PublicState;
  rating: number | null;
  note: string | null;
  review: string | null;
  isReviewSpoiler: boolean;
}

export interface OpinionPage {
  items: Opinion[];
  nextCursor: number | null;
}
