import { isDeepStrictEqual } from 'node:util';
import { isEntryVisible } from '@book-lovers/core/wheel/entry-policy';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import { matchAny } from '../../platform/database/expressions';
import { isEntryRowVisible } from '../books/book-columns';
import { refreshSharedBooks } from '../books/shared-wording';
import { getBookId, insertEntryRows, upsertEntryRows } from './entry-rows';
import { measureEntries, reserveWheelCapacity } from './wheel-capacity';
import { createRefusalError, type WheelWrite } from './wheel-write';

interface WriteOptions {
  /** The stored entries, if the caller has them. What is unchanged is then skipped. */
  previousEntries?: EntriesById;
  /** The entries that the member edited, as opposed to their neighbours. By default, all. */
  editedEntryIds?: string[];
}

async function clearFiveSlots(
  { transaction, memberId }: WheelWrite,
  entries: WheelEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const entryIds = entries.map((entry) => entry.id);
  await transaction
    .deleteFrom('five_slot')
    .where('member_id', '=', memberId)
    .where('entry_id', '=', matchAny(entryIds))
    .execute();
}

async function insertFiveSlots(
  { transaction, memberId }: WheelWrite,
  entries: WheelEntry[],
): Promise<void> {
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
  entries: WheelEntry[],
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

/** Lists the books that gain or lose facts when `before` becomes `after`. */
function listAffectedBookIds(
  before: WheelEntry | undefined,
  after: WheelEntry,
): string[] {
  const visibleEntries = (before ? [before, after] : [after]).filter(
    isEntryVisible,
  );
  const [first, second] = visibleEntries;
  const isUnchanged =
    first?.isBookPinned === second?.isBookPinned &&
    isDeepStrictEqual(first?.book, second?.book);
  return isUnchanged ? [] : visibleEntries.map(getBookId);
}

/** Inserts or updates `entries`, with their five slots and shelf events. */
export async function writeEntriesWithoutRefresh(
  write: WheelWrite,
  entries: WheelEntry[],
  {
    previousEntries,
    editedEntryIds = entries.map(({ id }) => id),
  }: WriteOptions = {},
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const filterChanged = (field: 'fiveSlot' | 'state'): WheelEntry[] =>
    entries.filter(
      (entry) => previousEntries?.get(entry.id)?.[field] !== entry[field],
    );
  await upsertEntryRows(write, entries, editedEntryIds);
  await clearFiveSlots(write, filterChanged('fiveSlot'));
  await insertFiveSlots(write, filterChanged('fiveSlot'));
  await recordShelfEvents(write, filterChanged('state'));
}

/** Writes `entries`, and refreshes the shared books that derive from them. */
export async function writeEntries(
  write: WheelWrite,
  entries: WheelEntry[],
  options: Required<WriteOptions>,
): Promise<void> {
  await writeEntriesWithoutRefresh(write, entries, options);
  await refreshSharedBooks(
    write.transaction,
    entries.flatMap((entry) =>
      listAffectedBookIds(options.previousEntries.get(entry.id), entry),
    ),
  );
}

/** Lists the member-made books that may disagree with the entries just inserted. */
async function listOutdatedBookIds({
  transaction,
  memberId,
  version,
}: WheelWrite): Promise<string[]> {
  const { rows } = await sql<{ book_id: string }>`
    select book_id from wheel_entry
    where member_id = ${memberId} and version = ${version} and (
      select case when ${isEntryRowVisible}
        then book.search_vector = ''
          or (book.title, book.authors, book.series, book.year, book.page_count)
          is distinct from (
            wheel_entry.title, wheel_entry.authors, wheel_entry.series,
            wheel_entry.year, wheel_entry.page_count
          )
        else book.search_vector <> ''
      end
      from book where book.id = book_id and book.source = 'manual'
    )
  `.execute(transaction);
  return rows.map((row) => row.book_id);
}

/** The bulk path, for entries and books that the wheel lacks. Throws if they do not fit. */
export async function insertEntries(
  write: WheelWrite,
  entries: WheelEntry[],
  importJobId: string | null = null,
): Promise<void> {
  const refusal = await reserveWheelCapacity(write, measureEntries(entries));
  if (refusal) {
    throw createRefusalError(refusal);
  }
  await insertEntryRows(write, entries, importJobId);
  await insertFiveSlots(write, entries);
  await recordShelfEvents(write, entries);
  await refreshSharedBooks(write.transaction, await listOutdatedBookIds(write));
}

/**
 * Deletes entries and leaves the tombstones that tell clients of it. Returns the
 * ids of the books that lost a visible entry.
 */
export async function deleteEntriesWithoutRefresh(
  { transaction, memberId, version }: WheelWrite,
  entryIds: string[],
  replacementEntryId: string | null,
): Promise<string[]> {
  if (entryIds.length === 0) {
    return [];
  }
  const deletedRows = await transaction
    .deleteFrom('wheel_entry')
    .where('member_id', '=', memberId)
    .where('id', '=', matchAny(entryIds))
    .returning(['book_id', 'state', 'is_private as isPrivate'])
    .execute();
  if (replacementEntryId !== null) {
    await transaction
      .updateTable('wheel_tombstone')
      .set({ replacement_entry_id: replacementEntryId })
      .where('member_id', '=', memberId)
      .where('replacement_entry_id', '=', matchAny(entryIds))
      .execute();
  }
  await sql`
    insert into wheel_tombstone
      (member_id, entry_id, replacement_entry_id, version)
    select
      ${memberId}, unnest(${entryIds}::uuid[]), ${replacementEntryId}, ${version}
    on conflict (member_id, entry_id) do update set
      replacement_entry_id = excluded.replacement_entry_id,
      version = excluded.version
  `.execute(transaction);
  return deletedRows.filter(isEntryVisible).map((row) => row.book_id);
}

/** Deletes entries, and refreshes the shared books that derived from them. */
export async function deleteEntries(
  write: WheelWrite,
  entryIds: string[],
  replacementEntryId: string | null = null,
): Promise<void> {
  const bookIds = await deleteEntriesWithoutRefresh(
    write,
    entryIds,
    replacementEntryId,
  );
  await refreshSharedBooks(write.transaction, bookIds);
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
