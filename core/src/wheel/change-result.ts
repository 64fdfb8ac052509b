import type { WheelEntry } from './wheel-entry';

/** Reasons for refusing a change, as the member reads them. */
export const REFUSALS = {
  alreadyOnWheel: 'Already on your wheel',
  entryMissing: 'This book is no longer on your wheel.',
  entryChanged: 'This book was changed on another device.',
  noteChanged: 'This book has a different note from another device.',
  futureDate: "That date hasn't come yet.",
  finishBeforeStart: "The finish can't be before the start.",
  fiveFull: 'Your five is already full.',
  fiveIneligible:
    "Your five can't hold a private book or one that's still on your pile.",
  invalidChange: "This change couldn't be saved.",
};

/** The effect of one change. A refused change has no other effect. */
export interface ChangeResult {
  refusal: string | null;
  savedEntries: WheelEntry[];
  removedEntryIds: string[];
}

export const NO_EFFECT: ChangeResult = {
  refusal: null,
  savedEntries: [],
  removedEntryIds: [],
};

export function saveEntries(savedEntries: WheelEntry[]): ChangeResult {
  return { ...NO_EFFECT, savedEntries };
}

export function refuseChange(refusal: string): ChangeResult {
  return { ...NO_EFFECT, refusal };
}

/** Modifies `entries`. Removals come first, so one entry may be in both lists. */
export function updateEntries(
  entries: Map<string, WheelEntry>,
  { savedEntries, removedEntryIds }: Omit<ChangeResult, 'refusal'>,
): void {
  removedEntryIds.forEach((entryId) => entries.delete(entryId));
  savedEntries.forEach((entry) => entries.set(entry.id, entry));
}
