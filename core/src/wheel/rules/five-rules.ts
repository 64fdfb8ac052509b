import {
  NO_EFFECT,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { canFillFiveSlot, listFiveSlots } from '../five';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';

/** Returns `preferredSlot` if it is empty, else the first empty slot or null. */
function findEmptyFiveSlot(
  entries: EntriesById,
  preferredSlot = 1,
): number | null {
  const slots = listFiveSlots(entries.values());
  if (slots[preferredSlot - 1] === null) {
    return preferredSlot;
  }
  return slots.includes(null) ? slots.indexOf(null) + 1 : null;
}

/** Returns the slot that an Undo gives back to `entry`. It evicts nothing. */
export function reclaimFiveSlot(
  entries: EntriesById,
  entry: WheelEntry,
  previousSlot: number | null,
): number | null {
  if (!canFillFiveSlot(entry)) {
    return null;
  }
  const currentSlot = entries.get(entry.id)?.fiveSlot ?? null;
  return currentSlot === null && previousSlot !== null
    ? findEmptyFiveSlot(entries, previousSlot)
    : currentSlot;
}

/** Evicts only the entry that the member chose, never a slot's new holder. */
export function addToFive(
  entries: EntriesById,
  entry: WheelEntry,
  { preferredSlot, replacedEntryId }: ChangeOfType<'addToFive'>,
): ChangeResult {
  if (!canFillFiveSlot(entry)) {
    return refuseChange('fiveIneligible');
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
    ? refuseChange('fiveFull')
    : saveEntries([{ ...entry, fiveSlot }]);
}

/** Exchanges slots with the holder of `slot`, if there is one. */
export function moveInFive(
  entries: EntriesById,
  entry: WheelEntry,
  { slot }: ChangeOfType<'moveInFive'>,
): ChangeResult {
  if (entry.fiveSlot === null || entry.fiveSlot === slot) {
    return NO_EFFECT;
  }
  const holder = listFiveSlots(entries.values())[slot - 1];
  return saveEntries([
    { ...entry, fiveSlot: slot },
    ...(holder ? [{ ...holder, fiveSlot: entry.fiveSlot }] : []),
  ]);
}
