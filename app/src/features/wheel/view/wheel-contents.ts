import type { ArrangedWheel } from '@book-lovers/core/wheel/arrange-wheel';
import type {
  PublicEntry,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';

/** An entry of any member's wheel. Only the viewer's own have the optional fields. */
export type DisplayedEntry = PublicEntry &
  Partial<Pick<WheelEntry, 'isPrivate' | 'progress'>>;

export interface WheelContents extends ArrangedWheel<DisplayedEntry> {
  daysPerBook: number;
  pendingEntryIds?: ReadonlySet<string>;
  sharedBookIds?: ReadonlySet<string>;
}

/**
 * Inclusive bounds of the rim's indexes. Index 0 is the front of the pile and -1
 * the newest finish, so a lookup needs no concatenated array.
 */
export interface RimRange {
  min: number;
  max: number;
}

export interface EntryMarks {
  isInFive: boolean;
  isPending: boolean;
  isShared: boolean;
}

export function countRimEntries({ pile, shelf }: WheelContents): number {
  return pile.length + shelf.length;
}

export function countEntries(contents: WheelContents): number {
  return countRimEntries(contents) + contents.reading.length;
}

/** An empty rim has the single index 0, which holds no entry. */
export function getRimRange(contents: WheelContents): RimRange {
  return countRimEntries(contents) === 0
    ? { min: 0, max: 0 }
    : { min: 0 - contents.shelf.length, max: contents.pile.length - 1 };
}

export function getRimEntry(
  contents: WheelContents,
  rimIndex: number,
): DisplayedEntry | undefined {
  return rimIndex >= 0
    ? contents.pile[rimIndex]
    : contents.shelf[-1 - rimIndex];
}

/** Returns null for an entry that is being read or is not on the wheel. */
export function findRimIndex(
  contents: WheelContents,
  entryId: string,
): number | null {
  const pileIndex = contents.pile.findIndex(({ id }) => id === entryId);
  if (pileIndex >= 0) {
    return pileIndex;
  }
  const shelfIndex = contents.shelf.findIndex(({ id }) => id === entryId);
  return shelfIndex >= 0 ? -1 - shelfIndex : null;
}

/** Lists the entries within `radius` of `centerIndex`, in rim order. */
export function listRimWindow(
  contents: WheelContents,
  centerIndex: number,
  radius: number,
): { rimIndex: number; entry: DisplayedEntry }[] {
  return Array.from(
    { length: 2 * radius + 1 },
    (_, index) => centerIndex - radius + index,
  ).flatMap((rimIndex) => {
    const entry = getRimEntry(contents, rimIndex);
    return entry ? [{ rimIndex, entry }] : [];
  });
}

export function getEntryMarks(
  contents: WheelContents,
  entry: DisplayedEntry,
): EntryMarks {
  return {
    isInFive: entry.fiveSlot !== null,
    isPending: contents.pendingEntryIds?.has(entry.id) ?? false,
    isShared: contents.sharedBookIds?.has(entry.book.id ?? '') ?? false,
  };
}
