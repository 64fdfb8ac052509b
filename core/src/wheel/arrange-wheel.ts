import { listFiveSlots } from './five';
import type { PublicEntry, WheelEntry } from './wheel-entry';

export interface ArrangedWheel<Entry extends PublicEntry> {
  /** In queue order. */
  pile: Entry[];
  reading: Entry[];
  /** Newest finish first, "long ago" last. */
  shelf: Entry[];
  /** The books that the member did not finish. They are not on the ring. */
  stopped: Entry[];
  /** One element for each slot; null where the slot is empty. */
  five: (Entry | null)[];
}

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

export function listPile<Entry extends PublicEntry>(
  entries: Iterable<Entry>,
): Entry[] {
  return Array.from(entries)
    .filter((entry) => entry.state === 'pile')
    .sort((a, b) => (a.pilePosition ?? 0) - (b.pilePosition ?? 0));
}

/** Groups and orders `entries`. Ties keep their input order. */
export function arrangeWheel<Entry extends PublicEntry>(
  entries: readonly Entry[],
): ArrangedWheel<Entry> {
  return {
    pile: listPile(entries),
    reading: entries.filter((entry) => entry.state === 'reading'),
    shelf: entries
      .filter((entry) => entry.state === 'shelf')
      .sort((a, b) =>
        compareDescending(a.finishedOn ?? '', b.finishedOn ?? ''),
      ),
    stopped: entries.filter((entry) => entry.state === 'stopped'),
    five: listFiveSlots(entries),
  };
}

/** Like `arrangeWheel`, with the most recently moved entry first in a tie. */
export function arrangeOwnWheel(
  entries: Iterable<WheelEntry>,
): ArrangedWheel<WheelEntry> {
  return arrangeWheel(
    Array.from(entries).sort(
      (a, b) =>
        compareDescending(a.movedAt, b.movedAt) ||
        compareDescending(a.id, b.id),
    ),
  );
}
