import { hash } from 'node:crypto';
import { fillInEntry } from '@book-lovers/core/imports/combine-entries';
import { reconcileReads } from '@book-lovers/core/wheel/create-entry';
import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import type { ImportFill } from '../../platform/database/tables/imports';
import { mapInSlices } from '../books/map-in-slices';
import { listWheelEntries } from '../wheel/read-entries';
import { measureEntries, reserveWheelCapacity } from '../wheel/wheel-capacity';
import { createRefusalError, type WheelWrite } from '../wheel/wheel-write';
import { writeEntries } from '../wheel/write-entries';

type FlatEntry = WheelEntry &
  Pick<WheelEntry['book'], 'year' | 'isbn13' | 'pageCount'>;

/** The fields that are filled in, and undone, together. */
const FIELD_GROUPS: (keyof FlatEntry)[][] = [
  ['rating'],
  ['tags'],
  ['fiveSlot'],
  ['year'],
  ['isbn13'],
  ['pageCount'],
  ['note', 'isNoteShared'],
  ['review', 'isReviewShared', 'isReviewSpoiler'],
  ['reads', 'state', 'progress', 'progressPage'],
];
/** Fixes the order of a read's keys, which jsonb does not keep. */
const READ_KEYS = ['id', 'startedOn', 'endedOn', 'outcome'];

export interface EntryUpdate {
  before: WheelEntry;
  after: WheelEntry;
  fills: ImportFill[];
}

function readField(entry: WheelEntry, field: string): unknown {
  return field in entry
    ? entry[field as keyof WheelEntry]
    : entry.book[field as keyof WheelEntry['book']];
}

function serializeFields(entry: WheelEntry, fields: string[]): string {
  return JSON.stringify(
    fields.toSorted().map((field) => readField(entry, field)),
    READ_KEYS,
  );
}

function hashFields(entry: WheelEntry, fields: string[]): string {
  return hash('sha256', serializeFields(entry, fields), 'base64');
}

function listFills(before: WheelEntry, after: WheelEntry): ImportFill[] {
  return FIELD_GROUPS.filter(
    (fields) =>
      serializeFields(before, fields) !== serializeFields(after, fields),
  ).map((fields) => ({
    entryId: before.id,
    previous: Object.fromEntries(
      fields.map((field) => [field, readField(before, field)]),
    ),
    hash: hashFields(after, fields),
  }));
}

/** Returns what `imported` changes on the member's own entry, or null. Private always wins. */
export function planEntryUpdate(
  before: WheelEntry,
  imported: WheelEntry,
  shouldFillIn: boolean,
): EntryUpdate | null {
  const isMadePrivate = imported.isPrivate && !before.isPrivate;
  const entry = isMadePrivate
    ? { ...before, isPrivate: true, fiveSlot: null }
    : before;
  const after = shouldFillIn ? fillInEntry(entry, imported) : entry;
  const fills = shouldFillIn ? listFills(entry, after) : [];
  return isMadePrivate || fills.length > 0 ? { before, after, fills } : null;
}

/** An updated entry still belongs to the import that added it. */
function writeUpdates(
  write: WheelWrite,
  updates: Omit<EntryUpdate, 'fills'>[],
): Promise<void> {
  return writeEntries(
    write,
    updates.map(({ after }) => after),
    {
      previousEntries: new Map(
        updates.map(({ before }) => [before.id, before]),
      ),
      editedEntryIds: [],
    },
  );
}

export async function saveEntryUpdates(
  write: WheelWrite,
  updates: EntryUpdate[],
): Promise<void> {
  const textBytes =
    measureEntries(updates.map(({ after }) => after)).textBytes -
    measureEntries(updates.map(({ before }) => before)).textBytes;
  const refusal = await reserveWheelCapacity(write, {
    entryCount: 0,
    textBytes,
  });
  if (refusal) {
    throw createRefusalError(refusal);
  }
  await writeUpdates(write, updates);
}

function restoreFields(
  entry: WheelEntry,
  previous: Partial<FlatEntry>,
): WheelEntry {
  const { book } = entry;
  const {
    year = book.year,
    isbn13 = book.isbn13,
    pageCount = book.pageCount,
    ...fields
  } = previous;
  return { ...entry, ...fields, book: { ...book, year, isbn13, pageCount } };
}

/** `fills` are newest first, since one may have been made on top of another. */
function revertEntry(entry: WheelEntry, fills: ImportFill[]): WheelEntry {
  let reverted = entry;
  for (const fill of fills) {
    if (hashFields(reverted, Object.keys(fill.previous)) === fill.hash) {
      reverted = restoreFields(reverted, fill.previous);
    }
  }
  const fields = reconcileReads(reverted, reverted.reads);
  return canFillFiveSlot(fields) ? fields : { ...fields, fiveSlot: null };
}

/** Reverts each of `fills` that the member has not edited since. */
export async function revertFills(
  write: WheelWrite,
  fills: ImportFill[],
): Promise<void> {
  const fillsByEntryId = new Map<string, ImportFill[]>();
  for (const fill of fills) {
    const otherFills = fillsByEntryId.get(fill.entryId) ?? [];
    fillsByEntryId.set(fill.entryId, [...otherFills, fill]);
  }
  const entries = await listWheelEntries(
    write.transaction,
    write.memberId,
    sql`wheel_entry.id = any(${[...fillsByEntryId.keys()]})`,
  );
  const updates = await mapInSlices(entries, (before) => ({
    before,
    after: revertEntry(before, fillsByEntryId.get(before.id) ?? []),
  }));
  await writeUpdates(write, updates);
}
