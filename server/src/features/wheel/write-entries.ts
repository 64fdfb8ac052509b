import {
  getPrecision,
  toFirstDay,
} from '@book-lovers/core/dates/calendar-date';
import type { EntryFields } from '@book-lovers/core/wheel/create-entry';
import { sql, type Selectable } from 'kysely';
import { matchAny } from '../../platform/database/expressions';
import type { WheelEntryTable } from '../../platform/database/tables/wheel';
import type { WheelWrite } from './wheel-write';

export interface WritableEntry extends EntryFields {
  id: string;
  book: { id: string | null };
}

function toEntryRow(
  write: WheelWrite,
  entry: WritableEntry,
  importJobId: string | null,
): Selectable<WheelEntryTable> {
  if (entry.book.id === null) {
    throw new Error(`Entry ${entry.id} has an unresolved book.id`);
  }
  return {
    member_id: write.memberId,
    id: entry.id,
    book_id: entry.book.id,
    state: entry.state,
    pile_position: entry.pilePosition,
    note: entry.note,
    is_note_shared: entry.isNoteShared,
    is_private: entry.isPrivate,
    progress: entry.progress,
    added_at: new Date(entry.addedAt),
    moved_at: new Date(entry.movedAt),
    started_at: entry.startedOn && toFirstDay(entry.startedOn),
    started_precision: entry.startedOn ? getPrecision(entry.startedOn) : 'day',
    finished_on: entry.finishedOn && toFirstDay(entry.finishedOn),
    finished_precision: entry.finishedOn
      ? getPrecision(entry.finishedOn)
      : 'day',
    last_prompted_at: entry.lastPromptedAt
      ? new Date(entry.lastPromptedAt)
      : null,
    imported: importJobId !== null,
    import_job_id: importJobId,
    version: write.version,
  };
}

async function upsertEntryRows(
  write: WheelWrite,
  rows: Selectable<WheelEntryTable>[],
): Promise<void> {
  // One JSON parameter, because an import's rows exceed the parameter limit.
  await sql`
    insert into wheel_entry
    select * from json_populate_recordset(
      null::wheel_entry, ${JSON.stringify(rows)}
    )
    on conflict (member_id, id) do update set
      state = excluded.state,
      pile_position = excluded.pile_position,
      note = excluded.note,
      is_note_shared = excluded.is_note_shared,
      is_private = excluded.is_private,
      progress = excluded.progress,
      moved_at = excluded.moved_at,
      started_at = excluded.started_at,
      started_precision = excluded.started_precision,
      finished_on = excluded.finished_on,
      finished_precision = excluded.finished_precision,
      last_prompted_at = excluded.last_prompted_at,
      import_job_id = excluded.import_job_id,
      version = excluded.version
  `.execute(write.transaction);
}

async function replaceFiveSlots(
  { transaction, memberId }: WheelWrite,
  entries: WritableEntry[],
): Promise<void> {
  const entryIds = entries.map((entry) => entry.id);
  await transaction
    .deleteFrom('five_slot')
    .where('member_id', '=', memberId)
    .where('entry_id', '=', matchAny(entryIds))
    .execute();

  const slots = entries.flatMap(({ id, fiveSlot }) =>
    fiveSlot === null
      ? []
      : { member_id: memberId, slot: fiveSlot, entry_id: id },
  );
  if (slots.length > 0) {
    await transaction.insertInto('five_slot').values(slots).execute();
  }
}

async function recordShelfEvents(
  { transaction, memberId, now }: WheelWrite,
  entries: WritableEntry[],
): Promise<void> {
  const bookIds = entries
    .filter((entry) => entry.state === 'shelf')
    .map((entry) => entry.book.id);
  if (bookIds.length > 0) {
    await sql`
      insert into shelf_event (member_id, book_id, created_at)
      select ${memberId}, unnest(${bookIds}::uuid[]), ${now}
      on conflict (member_id, book_id) do nothing
    `.execute(transaction);
  }
}

/** Inserts or updates `entries`, with their five slots and shelf events. */
export async function writeEntries(
  write: WheelWrite,
  entries: WritableEntry[],
  importJobId: string | null = null,
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const rows = entries.map((entry) => toEntryRow(write, entry, importJobId));
  await upsertEntryRows(write, rows);
  await replaceFiveSlots(write, entries);
  await recordShelfEvents(write, entries);
}

/** Deletes entries and leaves the tombstones that tell clients of it. */
export async function deleteEntries(
  { transaction, memberId, version }: WheelWrite,
  entryIds: string[],
  replacementEntryId: string | null = null,
): Promise<void> {
  if (entryIds.length === 0) {
    return;
  }
  await transaction
    .deleteFrom('wheel_entry')
    .where('member_id', '=', memberId)
    .where('id', '=', matchAny(entryIds))
    .execute();
  await sql`
    insert into wheel_tombstone
      (member_id, entry_id, replacement_entry_id, version)
    select
      ${memberId}, unnest(${entryIds}::uuid[]), ${replacementEntryId}, ${version}
    on conflict (member_id, entry_id) do update set
      replacement_entry_id = excluded.replacement_entry_id,
      version = excluded.version
  `.execute(transaction);
}

/** Stops redirecting the edits of an entry id that is in use again. */
export async function clearRedirect(
  { transaction, memberId }: WheelWrite,
  entryId: string,
): Promise<void> {
  await transaction
    .updateTable('wheel_tombstone')
    .set({ replacement_entry_id: null })
    .where('member_id', '=', memberId)
    .where('entry_id', '=', entryId)
    .execute();
}
