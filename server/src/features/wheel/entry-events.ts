import {
  getRetentionStart,
  type EventKind,
} from '@book-lovers/core/activity/activity-line';
import {
  toFirstDay,
  type PartialDate,
} from '@book-lovers/core/dates/calendar-date';
import { MIN_LOVED_RATING } from '@book-lovers/core/discovery/ratings';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import type { WheelScope } from './wheel-write';

/** A book that was read long ago is not news when it is added. */
function isRecent(date: PartialDate | null, now: Date): boolean {
  return date !== null && new Date(toFirstDay(date)) > getRetentionStart(now);
}

/** The kinds of event that describe `entry` as it is now. */
function listCurrentKinds(
  entry: WheelEntry,
  showsRatings: boolean,
  now: Date,
): EventKind[] {
  const shownRating = showsRatings ? (entry.rating ?? 0) : 0;
  const kinds: (EventKind | false)[] = [
    entry.state === 'reading' && 'started',
    entry.state === 'shelf' && isRecent(entry.finishedOn, now) && 'finished',
    (entry.fiveSlot !== null || shownRating >= MIN_LOVED_RATING) && 'loved',
    entry.review !== null && entry.isReviewShared && 'reviewed',
  ];
  return kinds.filter((kind) => kind !== false);
}

async function readShowsRatings({
  transaction,
  memberId,
}: WheelScope): Promise<boolean> {
  const member = await transaction
    .selectFrom('member')
    .select('shows_ratings')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return member.shows_ratings;
}

/**
 * Records what a change made true of its entries, for Activity. Privacy is
 * checked when events are read. Repeating an event within the retention period
 * keeps its first time.
 */
export async function recordEntryEvents(
  scope: WheelScope,
  previousEntries: EntriesById,
  savedEntries: WheelEntry[],
): Promise<void> {
  const { transaction, memberId, now } = scope;
  const showsRatings =
    savedEntries.some(({ rating }) => rating !== null) &&
    (await readShowsRatings(scope));

  const events = savedEntries.flatMap((entry) => {
    const bookId = entry.book.id;
    if (bookId === null) {
      throw new Error(`Entry ${entry.id} has an unresolved book.id`);
    }
    const previousEntry = previousEntries.get(entry.id);
    const previousKinds = previousEntry
      ? listCurrentKinds(previousEntry, showsRatings, now)
      : [];
    return listCurrentKinds(entry, showsRatings, now)
      .filter((kind) => !previousKinds.includes(kind))
      .map((kind) => ({
        member_id: memberId,
        book_id: bookId,
        kind,
        created_at: now,
      }));
  });
  if (events.length > 0) {
    await transaction
      .insertInto('activity_event')
      .values(events)
      .onConflict((conflict) =>
        conflict
          .columns(['member_id', 'book_id', 'kind'])
          .doUpdateSet({ created_at: now })
          .where('activity_event.created_at', '<=', getRetentionStart(now)),
      )
      .execute();
  }
}
