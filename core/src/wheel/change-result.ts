import type { RefusalCode } from './refusals';
import type { WheelEntry } from './wheel-entry';

/**
 * The effect of one change. A refused change has no other effect, unless its
 * code satisfies `isPrivacyOverride`.
 */
export interface ChangeResult {
  refusal: RefusalCode | null;
  /** For `duplicateBook`, the entry that already has the book. */
  duplicateEntryId?: string;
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

export function refuseChange(refusal: RefusalCode): ChangeResult {
  return { ...NO_EFFECT, refusal };
}

export function refuseDuplicate(duplicateEntryId: string): ChangeResult {
  return { ...refuseChange('duplicateBook'), duplicateEntryId };
}

/** Modifies `entries`. Removals come first, so one entry may be in both lists. */
export function updateEntries(
  entries: Map<string, WheelEntry>,
  { savedEntries, removedEntryIds }: Omit<ChangeResult, 'refusal'>,
): void {
  removedEntryIds.forEach((entryId) => entries.delete(entryId));
  savedEntries.forEach((entry) => entries.set(entry.id, entry));
}
