import type {
  CalendarDate,
  DatePrecision,
} from '@book-lovers/core/dates/calendar-date';
import type { RefusalCode } from '@book-lovers/core/wheel/refusals';
import type {
  EntryState,
  MergeNotice,
  Read,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

interface MemberWheelColumns {
  /** Raised once by each transaction that writes the wheel. */
  wheel_version: Generated<number>;
  /** The id (xid8) of that transaction. The People index refreshes by it. */
  wheel_xid: Generated<string>;
  /** Upper bounds on the wheel's size, or null if unknown. See wheel-capacity.ts. */
  entry_count_bound: number | null;
  text_bytes_bound: number | null;
}

export interface WheelEntryTable {
  member_id: string;
  id: Generated<string>;
  book_id: string;
  is_book_pinned: Generated<boolean>;
  /** The book's `details_changed_at` when its details were last sent to the owner. */
  book_changed_at: Date | null;
  /** Null, with `authors`, for an entry that has the shared book's wording. */
  title: string | null;
  authors: string[] | null;
  year: number | null;
  isbn13: string | null;
  series: string | null;
  series_number: number | null;
  page_count: number | null;
  state: EntryState;
  pile_position: number | null;
  note: string | null;
  is_note_shared: Generated<boolean>;
  is_private: Generated<boolean>;
  rating: number | null;
  review: string | null;
  is_review_shared: Generated<boolean>;
  is_review_spoiler: Generated<boolean>;
  tags: Generated<string[]>;
  reads: JSONColumnType<Read[], string | undefined>;
  has_finished: GeneratedAlways<boolean>;
  /** A percentage. */
  progress: Generated<number>;
  progress_page: number | null;
  merge_notice: MergeNotice | null;
  /** The entry's share of `MAX_WHEEL_TEXT_BYTES`. */
  text_bytes: Generated<number>;
  added_at: Date;
  moved_at: Date;
  /** At month precision, a date is the first day of its month. */
  started_at: CalendarDate | null;
  started_precision: Generated<DatePrecision>;
  finished_on: CalendarDate | null;
  finished_precision: Generated<DatePrecision>;
  last_prompted_at: Date | null;
  imported: Generated<boolean>;
  /** The import that added the entry. The member's first edit of it clears this. */
  import_job_id: string | null;
  /** The `wheel_version` of the last write. */
  version: Generated<number>;
}

/** A row of "Recently removed". */
interface RemovedEntryTable {
  member_id: string;
  id: string;
  book_id: string;
  entry: JSONColumnType<WheelEntry>;
  byte_count: number;
  removed_at: Date;
  version: number;
}

interface FiveSlotTable {
  member_id: string;
  slot: number;
  entry_id: string;
}

/** The first time that a member shelved a book. It outlives the entry. */
interface ShelfEventTable {
  id: Generated<number>;
  member_id: string;
  book_id: string;
  created_at: Date;
}

interface WheelReceiptTable {
  member_id: string;
  change_id: string;
  refusal: RefusalCode | null;
  duplicate_entry_id: string | null;
  had_effect: Generated<boolean>;
  /** When the client reported that it will not send the change again. */
  acknowledged_at: Date | null;
}

interface WheelTombstoneTable {
  member_id: string;
  entry_id: string;
  replacement_entry_id: string | null;
  version: number;
}

/** A version that a client may hold. An unknown id gets a snapshot. */
interface WheelCursorTable {
  id: Generated<string>;
  member_id: string;
  version: number;
  issued_at: Date;
  /** By the database's clock, as is `book.details_changed_at`. */
  books_checked_at: Generated<Date>;
}

export interface WheelTables {
  member: MemberWheelColumns;
  wheel_entry: WheelEntryTable;
  removed_entry: RemovedEntryTable;
  five_slot: FiveSlotTable;
  shelf_event: ShelfEventTable;
  wheel_receipt: WheelReceiptTable;
  wheel_tombstone: WheelTombstoneTable;
  wheel_cursor: WheelCursorTable;
}
