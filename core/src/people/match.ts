import { z } from 'zod';
import type { CoverBook } from '../books/book';
import { idSchema } from '../id-schema';
import type { MemberSummary } from './member-summary';

const MATCH_ORDERS = ['mostShared', 'closestTaste'] as const;
export type MatchOrder = (typeof MATCH_ORDERS)[number];

/** The sort key of a page's last match. */
const matchCursorSchema = z.object({ score: z.number(), memberId: idSchema });
export type MatchCursor = z.infer<typeof matchCursorSchema>;

export const matchQuerySchema = z.object({
  order: z.enum(MATCH_ORDERS),
  cursor: matchCursorSchema.nullish(),
});
export type MatchQuery = z.infer<typeof matchQuerySchema>;

/** What two members have in common in one book, which neither disliked. */
export interface MatchReason {
  kind:
    | 'bothFives'
    | 'bothLoved'
    | 'bothReading'
    | 'bothRead'
    | 'viewerReading'
    | 'memberReading';
  /** Members for whom the book counts as shared, including these two. */
  readerCount: number;
}

export interface Match {
  member: MemberSummary;
  sharedCount: number;
  /** Up to three, the best reason first. */
  books: CoverBook[];
  /** About the first of `books`. Null if one of the two disliked each shared book. */
  reason: MatchReason | null;
}

export interface MatchPage {
  items: Match[];
  nextCursor: MatchCursor | null;
}

/** On a server of any size, a book with no more readers than this is rare. */
export const MAX_RARE_READER_COUNT = 10;
