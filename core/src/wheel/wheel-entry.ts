import type { Book } from '../books/book';
import type { PartialDate } from '../dates/calendar-date';

export const ENTRY_STATES = ['pile', 'reading', 'shelf', 'stopped'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

export const READ_OUTCOMES = ['finished', 'stopped'] as const;

export const MERGE_NOTICES = [
  'combined',
  'fiveSlotEmptied',
  'madePrivate',
  'madePrivateAndLeftFive',
] as const;
export type MergeNotice = (typeof MERGE_NOTICES)[number];

/** Progress is a whole percentage. */
export const MAX_PROGRESS = 100;

/** One time that the member read a book, or began to. */
export interface Read {
  id: string;
  startedOn: PartialDate | null;
  endedOn: PartialDate | null;
  /** Null for the current read. */
  outcome: (typeof READ_OUTCOMES)[number] | null;
}

/** The fields of an entry that other members may see. */
export interface PublicEntry {
  id: string;
  /** For the owner, in their own wording. For others, the shared book. */
  book: Book;
  state: EntryState;
  /** Ascending sort key of the pile; not a rank. Null off the pile. */
  pilePosition: number | null;
  /** The end of the latest finished read. Null on the shelf means "long ago". */
  finishedOn: PartialDate | null;
  /** 1 to 5, or null when the book is not one of the five. */
  fiveSlot: number | null;
  note: string | null;
  /** Stars, from 0.25 to 5 in quarters. */
  rating: number | null;
  review: string | null;
  isReviewSpoiler: boolean;
}

/** An entry as its owner sees it. */
export interface WheelEntry extends PublicEntry {
  isPrivate: boolean;
  isNoteShared: boolean;
  isReviewShared: boolean;
  /** The member chose the shared book, so it is never derived again. */
  isBookPinned: boolean;
  /** Oldest first. `withReads` derives `startedOn` and `finishedOn` from them. */
  reads: Read[];
  /** The start of the current read, or else of the latest one. */
  startedOn: PartialDate | null;
  /** The percentage of the current read. Rooms fold spoilers past it. */
  progress: number;
  /** The page behind `progress`, if the member gave one. */
  progressPage: number | null;
  tags: string[];
  /** What a merge of two books did to this entry, until the member dismisses it. */
  mergeNotice: MergeNotice | null;
  /** ISO timestamp, like the two below. */
  addedAt: string;
  /** When `state` last changed. Orders books with the same finish date. */
  movedAt: string;
  /** Replaces `addedAt` as the start of the pile review interval. */
  lastPromptedAt: string | null;
}

export type EntriesById = ReadonlyMap<string, WheelEntry>;
