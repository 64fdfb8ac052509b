import { z } from 'zod';
import type { StoredBook } from '../books/book';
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

interface SharedBook {
  book: StoredBook;
  /** Members for whom the book counts as shared, including these two. */
  readerCount: number;
}

export interface Match {
  member: MemberSummary;
  sharedCount: number;
  /** Up to three, the rarest first. */
  rarestBooks: SharedBook[];
}

export interface MatchPage {
  items: Match[];
  nextCursor: MatchCursor | null;
}

/** Keeps one shared book in a one-book library from being a perfect match. */
const TASTE_DAMPING = 2;

/** The cosine similarity of two libraries, damped where few books are shared. */
export function scoreTaste(
  sharedCount: number,
  ownBookCount: number,
  otherBookCount: number,
): number {
  const similarity = sharedCount / Math.sqrt(ownBookCount * otherBookCount);
  return (similarity * sharedCount) / (sharedCount + TASTE_DAMPING);
}
