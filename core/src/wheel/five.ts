import { FIVE_SLOT_COUNT } from '../limits';
import { ENTRY_POLICY } from './entry-policy';
import type { PublicEntry, WheelEntry } from './wheel-entry';

export function canFillFiveSlot(
  entry: Pick<WheelEntry, 'state' | 'isPrivate'>,
): boolean {
  return ENTRY_POLICY[entry.state].canFillFive && !entry.isPrivate;
}

/** Returns the entry in each slot, or null. Index 0 is slot 1. */
export function listFiveSlots<Entry extends PublicEntry>(
  entries: Iterable<Entry>,
): (Entry | null)[] {
  const slots = new Array<Entry | null>(FIVE_SLOT_COUNT).fill(null);
  for (const entry of entries) {
    if (entry.fiveSlot !== null) {
      slots[entry.fiveSlot - 1] = entry;
    }
  }
  return slots;
}
