import type {
  CalendarDate,
  DatePrecision,
} from '@book-lovers/core/dates/calendar-date';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import type { Generated } from 'kysely';

interface MemberWheelColumns {
  /** Raised once by each transaction that writes the wheel. */
  wheel_version: Generated<number>;
  /** The id (xid8) of that transaction. The People index refreshes by it. */
  wheel_xid: Generated<string>;
}

export interface WheelEntryTable {
  member_id: string;
  id: Generated<string>;
  book_id: string;
  state: EntryState;
  pile_position: number | null;
  note: string | null;
  is_note_shared: Generated<boolean>;
  is_private: Generated<boolean>;
  progress: Generated<number>;
  added_at: Date;
  moved_at: Date;
  /** At month precision, a date is the first day of its month. */
  started_at: CalendarDate | null;
  started_precision: Generated<DatePrecision>;
  finished_on: CalendarDate | null;
  finished_precision: Generated<DatePrecision>;
  last_prompted_at: Date | null;
  imported: Generated<boolean>;
  /** The import that added the entry. Any later write clears it. */
  import_job_id: string | null;
  /** The `wheel_version` of the last write. */
  version: Generated<number>;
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
  refusal: string | null;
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
}

export interface WheelTables {
  member: MemberWheelColumns;
  wheel_entry: WheelEntryTable;
  five_slot: FiveSlotTable;
  shelf_event: ShelfEventTable;
  wheel_receipt: WheelReceiptTable;
  wheel_tombstone: WheelTombstoneTable;
  wheel_cursor: WheelCursorTable;
}
