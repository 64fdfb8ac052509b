import { randomUUID } from 'node:crypto';
import type { BookReference } from '@book-lovers/core/books/book';
import {
  addCalendarDays,
  toLocalDate,
} from '@book-lovers/core/dates/calendar-date';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { subDays } from 'date-fns/subDays';
import { sendChanges, type WheelOwner } from '../wheel-client';
import type { DemoMember } from './demo-members';

/** The three newest reads. Their median gives a pace of 21 days. */
const READ_DURATIONS_DAYS = [14, 21, 28];
const DAYS_BETWEEN_FINISHES = 30;
const OVERDUE_PILE_AGE_DAYS = 61;

type Addition = Extract<ChangeInput, { type: 'addBook' }>;

function createDatesChange(
  { entryId }: Addition,
  shelfIndex: number,
): ChangeInput {
  const finishedOn = addCalendarDays(
    toLocalDate(new Date()),
    -5 - shelfIndex * DAYS_BETWEEN_FINISHES,
  );
  const durationDays = READ_DURATIONS_DAYS[shelfIndex];
  const startedOn = durationDays
    ? addCalendarDays(finishedOn, -durationDays)
    : null;
  return { type: 'setDates', entryId, startedOn, finishedOn };
}

export async function seedDemoWheel(
  client: WheelOwner,
  member: DemoMember,
  getBook: (title: string) => BookReference,
): Promise<void> {
  function createAdditions(titles: string, state: EntryState): Addition[] {
    return titles.split(';').map((title) => ({
      type: 'addBook',
      entryId: randomUUID(),
      book: getBook(title.trim()),
      state,
    }));
  }
  function createNoteChanges({ entryId, book }: Addition): ChangeInput[] {
    const note = member.sharedNotes[book.title];
    return note
      ? [
          {
            type: 'setNote',
            entryId,
            note,
            isNoteShared: true,
            expectedNote: null,
            wasShared: false,
          },
        ]
      : [];
  }

  const five = createAdditions(member.five, 'shelf');
  const shelf = [...createAdditions(member.shelf, 'shelf'), ...five];
  await sendChanges(client, [
    ...shelf,
    ...shelf.map(createDatesChange),
    ...shelf.flatMap(createNoteChanges),
    ...five.map(({ entryId }): ChangeInput => ({ type: 'addToFive', entryId })),
    ...createAdditions(member.reading, 'reading'),
    ...createAdditions(member.pile, 'pile'),
  ]);
}

/** Adds a pile book that is due for review. */
export function addOverduePileBook(
  client: WheelOwner,
  book: BookReference,
): Promise<void> {
  return sendChanges(
    client,
    [{ type: 'addBook', entryId: randomUUID(), book, state: 'pile' }],
    subDays(new Date(), OVERDUE_PILE_AGE_DAYS),
  );
}
