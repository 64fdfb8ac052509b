import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import type { StoredBook } from '../books/book';
import type { MemberSummary } from '../people/member-summary';

const ACTIVITY_RETENTION_DAYS = 30;
/** The most members, or books, that one line names. */
export const MAX_LINE_ITEM_COUNT = 3;

/** Events up to this time are not shown, and can be deleted. */
export function getRetentionStart(now: Date): Date {
  return subDays(now, ACTIVITY_RETENTION_DAYS);
}

export type HiddenTextKind = 'noteHidden' | 'reviewHidden' | 'titleHidden';

/** What can happen to a wheel entry. */
export type EventKind =
  'started' | 'finished' | 'loved' | 'reviewed' | HiddenTextKind;

export type LineKind =
  | 'inviteeJoined'
  | 'bookStarted'
  | 'bookLoved'
  | 'bookReviewed'
  | 'followedStarted'
  | 'followedFinished'
  | 'followedImported'
  | 'reply'
  | 'groupInvitation'
  | HiddenTextKind;

/** The events of one kind that concern one book, one member or one room. */
export interface ActivityLine {
  key: string;
  kind: LineKind;
  /** Newest first, like `books`. At most one of the two has several items. */
  members: MemberSummary[];
  books: StoredBook[];
  /** Whether the line has more events than it names. */
  hasMore: boolean;
  /** ISO timestamp of the newest event. */
  occurredAt: string;
  groupId?: string;
  messageId?: string;
}

export const activityCursorSchema = z.object({
  occurredAt: z.iso.datetime({ precision: 3 }),
  key: z.string().regex(/^[\w:-]{1,80}$/),
});
export type ActivityCursor = z.infer<typeof activityCursorSchema>;

export interface ActivityPage {
  items: ActivityLine[];
  nextCursor: ActivityCursor | null;
  /** ISO timestamp. Later lines are unseen. Null if no line has been seen. */
  seenAt: string | null;
}
