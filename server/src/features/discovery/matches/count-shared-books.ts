import { getIndex } from '../index/packed-entry';
import type { Viewer } from '../index/viewer';

/** Reused by every call, since new memory takes longer to touch than to zero. */
let scratchCounts = new Uint16Array(0);

function incrementCount(counts: Uint16Array, reader: number): void {
  const member = getIndex(reader);
  counts[member] = (counts[member] ?? 0) + 1;
}

/** Unrolled, because V8 repeats its checks of both arrays in each iteration. */
function incrementCounts(counts: Uint16Array, readers: Int32Array): void {
  const { length } = readers;
  let offset = 0;
  for (; offset + 3 < length; offset += 4) {
    incrementCount(counts, readers[offset] ?? 0);
    incrementCount(counts, readers[offset + 1] ?? 0);
    incrementCount(counts, readers[offset + 2] ?? 0);
    incrementCount(counts, readers[offset + 3] ?? 0);
  }
  for (; offset < length; offset += 1) {
    incrementCount(counts, readers[offset] ?? 0);
  }
}

/** Returns the number of shared books by member index, which the next call overwrites. */
export function countSharedBooks({ index, library }: Viewer): Uint16Array {
  const memberCount = index.members.ids.length;
  if (scratchCounts.length !== memberCount) {
    scratchCounts = new Uint16Array(memberCount);
  }
  scratchCounts.fill(0);
  for (const entry of library) {
    incrementCounts(scratchCounts, index.getReaders(getIndex(entry)));
  }
  return scratchCounts;
}
