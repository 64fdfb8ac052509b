import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { StoredBook } from '../books/book';
import { calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import type { MemberSummary } from '../people/member-summary';
import { WHOLE_BOOK_PERCENT } from './message';

/** Counts members and pending invitations. */
export const MAX_GROUP_SIZE = 12;
export const GROUP_FULL_MESSAGE = `A group can have up to ${MAX_GROUP_SIZE} people.`;

export const scheduleSchema = z
  .object({
    startsOn: calendarDateSchema.nullable(),
    finishesOn: calendarDateSchema.nullable(),
  })
  .refine(
    ({ startsOn, finishesOn }) =>
      !startsOn || !finishesOn || startsOn < finishesOn,
    'The finish has to come after the start.',
  );

export type Schedule = z.infer<typeof scheduleSchema>;

export const inviteeIdsSchema = z
  .array(idSchema)
  .min(1, 'Choose someone to invite.')
  .max(MAX_GROUP_SIZE - 1, GROUP_FULL_MESSAGE);

/** The member's consent to show the group a book that they keep private. */
export const revealConsentSchema = z.boolean().default(false);

export const newGroupSchema = z.object({
  /** Chosen by the client, which makes a retry idempotent. */
  requestId: idSchema,
  bookId: idSchema,
  schedule: scheduleSchema,
  inviteeIds: inviteeIdsSchema,
  shouldRevealPrivateBook: revealConsentSchema,
});

export type NewGroup = z.infer<typeof newGroupSchema>;

export interface GroupMember extends MemberSummary {
  /** Null to an invitee, and where the book is off the wheel or kept private. */
  progressPercent: number | null;
  /** Null until both this member and the viewer are done. */
  rating: number | null;
}

export interface ReadingGroup {
  id: string;
  book: StoredBook;
  schedule: Schedule;
  /** Set until the viewer joins. */
  inviter: MemberSummary | null;
  /** The viewer may invite, remove and reschedule: the creator, or their successor. */
  isHost: boolean;
  /** The members whom the host cannot see. Zero for everyone else. */
  hiddenMemberCount: number;
  /** The viewer has finished the book, or the finish date has passed. */
  isDone: boolean;
  isMuted: boolean;
  /** In order of joining, with the viewer. */
  members: GroupMember[];
  invitees: MemberSummary[];
}

/** Where an even pace would be on `today`. Null unless both dates are set. */
export function getScheduledPercent(
  { startsOn, finishesOn }: Schedule,
  today: CalendarDate,
): number | null {
  if (!startsOn || !finishesOn) {
    return null;
  }
  const start = parseISO(startsOn);
  const fraction =
    differenceInCalendarDays(parseISO(today), start) /
    differenceInCalendarDays(parseISO(finishesOn), start);
  return Math.round(Math.min(Math.max(fraction, 0), 1) * WHOLE_BOOK_PERCENT);
}
