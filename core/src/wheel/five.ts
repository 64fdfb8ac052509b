import { FIVE_SLOT_COUNT } from '../limits';
import type { PublicEntry, WheelEntry } from './wheel-entry';

export function canFillFiveSlot(entry: WheelEntry): boolean {
  return entry.state !== 'pile' && !entry.isPrivate;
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
