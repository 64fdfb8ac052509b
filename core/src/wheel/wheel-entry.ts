import type { Book } from '../books/book';
import type { PartialDate } from '../dates/calendar-date';

export const ENTRY_STATES = ['pile', 'reading', 'shelf'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

export const MAX_PROGRESS = 4;

/** The fields of an entry that other members may see. */
export interface PublicEntry {
  id: string;
  book: Book;
  state: EntryState;
  /** Ascending sort key of the pile; not a rank. Null off the pile. */
  pilePosition: number | null;
  /** Null on the shelf means "long ago". */
  finishedOn: PartialDate | null;
  /** 1 to 5, or null when the book is not one of the five. */
  fiveSlot: number | null;
  note: string | null;
}

/** An entry as its owner sees it. */
export interface WheelEntry extends PublicEntry {
  isPrivate: boolean;
  isNoteShared: boolean;
  startedOn: PartialDate | null;
  /** Quarters of the book read, 0 to 4. Rooms fold spoilers past it. */
  progress: number;
  /** ISO timestamp, like the two below. */
  addedAt: string;
  /** When `state` last changed. Orders books with the same finish date. */
  movedAt: string;
  /** Replaces `addedAt` as the start of the pile review interval. */
  lastPromptedAt: string | null;
}

export type EntriesById = ReadonlyMap<string, WheelEntry>;
