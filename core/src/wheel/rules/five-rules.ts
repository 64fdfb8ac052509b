import {
  NO_EFFECT,
  REFUSALS,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { canFillFiveSlot, listFiveSlots } from '../five';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';

/** Returns `preferredSlot` if it is empty, else the first empty slot or null. */
export function findEmptyFiveSlot(
  entries: EntriesById,
  preferredSlot = 1,
): number | null {
  const slots = listFiveSlots(entries.values());
  if (slots[preferredSlot - 1] === null) {
    return preferredSlot;
  }
  return slots.includes(null) ? slots.indexOf(null) + 1 : null;
}

/** Evicts only the entry that the member chose, never a slot's new holder. */
export function addToFive(
  entries: EntriesById,
  entry: WheelEntry,
  { preferredSlot, replacedEntryId }: ChangeOfType<'addToFive'>,
): ChangeResult {
  if (!canFillFiveSlot(entry)) {
    return refuseChange(REFUSALS.fiveIneligible);
  }
  if (entry.fiveSlot !== null) {
    return NO_EFFECT;
  }
  const replacedEntry = replacedEntryId ? entries.get(replacedEntryId) : null;
  if (replacedEntry?.fiveSlot) {
    return saveEntries([
      { ...entry, fiveSlot: replacedEntry.fiveSlot },
      { ...replacedEntry, fiveSlot: null },
    ]);
  }
  const fiveSlot = findEmptyFiveSlot(entries, preferredSlot);
  return fiveSlot === null
    ? refuseChange(REFUSALS.fiveFull)
    : saveEntries([{ ...entry, fiveSlot }]);
}
