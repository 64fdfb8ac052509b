import { mergeImportedEntries } from '@book-lovers/core/imports/combine-entries';
import { canStoreMergedEntry } from '@book-lovers/core/wheel/merge-entries';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import { mapInSlices } from '../books/map-in-slices';
import { listWheelEntries } from '../wheel/read-entries';
import type { WheelWrite } from '../wheel/wheel-write';
import { insertEntries } from '../wheel/write-entries';
import { planEntryUpdate, saveEntryUpdates, type EntryUpdate } from './fill-in';

type EntriesByBookId = Map<string | null, WheelEntry>;

function mergeRows(first: WheelEntry, second: WheelEntry): WheelEntry {
  const merged = mergeImportedEntries(first, second);
  if (!canStoreMergedEntry(merged)) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: `"${first.book.title}" is in this file more than once, with too much text for one book. Untick one of its rows.`,
    });
  }
  return merged;
}

/** Leaves each slot of the five with its present holder, or else with its first row. */
function dropTakenFiveSlots(
  entries: WheelEntry[],
  ownEntries: WheelEntry[],
): WheelEntry[] {
  const takenSlots = new Set(ownEntries.map((entry) => entry.fiveSlot));
  return entries.map((entry) => {
    const isTaken = entry.fiveSlot !== null && takenSlots.has(entry.fiveSlot);
    takenSlots.add(entry.fiveSlot);
    return isTaken ? { ...entry, fiveSlot: null } : entry;
  });
}

/** Adds one entry for each book that the wheel lacks, and updates the entries that it has. */
export async function saveImportedEntries(
  write: WheelWrite,
  entries: WheelEntry[],
  { importId, shouldFillIn }: { importId: string; shouldFillIn: boolean },
): Promise<{ skippedIndexes: number[]; updates: EntryUpdate[] }> {
  const bookIds = entries.map((entry) => entry.book.id);
  const ownEntries = await listWheelEntries(
    write.transaction,
    write.memberId,
    sql`(wheel_entry.book_id in (select unnest(${bookIds}::uuid[])) or five.slot is not null)`,
  );
  const ownEntriesByBookId: EntriesByBookId = new Map(
    ownEntries.map((entry) => [entry.book.id, entry]),
  );

  const mergedEntries: EntriesByBookId = new Map();
  const skippedIndexes: number[] = [];
  await mapInSlices(entries, (entry, index) => {
    const earlierEntry = mergedEntries.get(entry.book.id);
    if (earlierEntry ?? ownEntriesByBookId.has(entry.book.id)) {
      skippedIndexes.push(index);
    }
    mergedEntries.set(
      entry.book.id,
      earlierEntry ? mergeRows(earlierEntry, entry) : entry,
    );
  });

  const newEntries: WheelEntry[] = [];
  const updates: EntryUpdate[] = [];
  await mapInSlices(
    dropTakenFiveSlots([...mergedEntries.values()], ownEntries),
    (entry) => {
      const ownEntry = ownEntriesByBookId.get(entry.book.id);
      const update = ownEntry && planEntryUpdate(ownEntry, entry, shouldFillIn);
      if (!ownEntry) {
        newEntries.push(entry);
      } else if (update) {
        updates.push(update);
      }
    },
  );

  await saveEntryUpdates(write, updates);
  await insertEntries(write, newEntries, importId);
  return { skippedIndexes, updates };
}
