import type { ArrangedWheel } from '@book-lovers/core/wheel/arrange-wheel';
import type {
  PublicEntry,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';

/** An entry of any member's wheel. Only the viewer's own have the optional fields. */
export type DisplayedEntry = PublicEntry &
  Partial<
    Pick<
      WheelEntry,
      'isPrivate' | 'progress' | 'progressPage' | 'reads' | 'tags'
    >
  >;

export type RimSection = 'pile' | 'shelf';

export interface WheelContents extends ArrangedWheel<DisplayedEntry> {
  daysPerBook: number;
  pendingEntryIds?: ReadonlySet<string>;
  sharedBookIds?: ReadonlySet<string>;
  /** How many entries follow those in `pile` and `shelf`, and are still loading. */
  unloadedCounts?: Record<RimSection, number>;
}

/**
 * Inclusive bounds of the rim's indexes. Index -1 is the newest finish, so a lookup
 * needs no concatenated array. Index 0 is the Now slot while a book is being read,
 * and otherwise the front of the pile.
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

export function countSectionEntries(
  contents: WheelContents,
  section: RimSection,
): number {
  return contents[section].length + (contents.unloadedCounts?.[section] ?? 0);
}

export function countRimEntries(contents: WheelContents): number {
  return (
    countSectionEntries(contents, 'pile') +
    countSectionEntries(contents, 'shelf')
  );
}

export function countEntries(contents: WheelContents): number {
  return countRimEntries(contents) + contents.reading.length;
}

/** Every loaded entry, also those that are off the ring. */
export function listEntries({
  reading,
  pile,
  shelf,
  stopped,
}: WheelContents): DisplayedEntry[] {
  return [...reading, ...pile, ...shelf, ...stopped];
}

export function hasNowSlot(contents: WheelContents): boolean {
  return contents.reading.length > 0;
}

/** The rim index of the front of the pile. */
export function getPileStartIndex(contents: WheelContents): number {
  return hasNowSlot(contents) ? 1 : 0;
}

/** An empty rim has the single index 0, which holds no entry. */
export function getRimRange(contents: WheelContents): RimRange {
  if (countRimEntries(contents) === 0) {
    return { min: 0, max: 0 };
  }
  return {
    min: 0 - countSectionEntries(contents, 'shelf'),
    max:
      getPileStartIndex(contents) + countSectionEntries(contents, 'pile') - 1,
  };
}

export function getRimEntry(
  contents: WheelContents,
  rimIndex: number,
): DisplayedEntry | undefined {
  return rimIndex >= 0
    ? contents.pile[rimIndex - getPileStartIndex(contents)]
    : contents.shelf[-1 - rimIndex];
}

/** The entry that the caption names. In the Now slot, it is the first current read. */
export function getFocusedEntry(
  contents: WheelContents,
  focusIndex: number,
): DisplayedEntry | undefined {
  return focusIndex === 0 && hasNowSlot(contents)
    ? contents.reading[0]
    : getRimEntry(contents, focusIndex);
}

/** Returns null for an entry that is being read or is not on the wheel. */
export function findRimIndex(
  contents: WheelContents,
  entryId: string,
): number | null {
  const pileIndex = contents.pile.findIndex(({ id }) => id === entryId);
  if (pileIndex >= 0) {
    return pileIndex + getPileStartIndex(contents);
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

export function hasUnloadedEntries(contents: WheelContents): boolean {
  return (
    countRimEntries(contents) > contents.pile.length + contents.shelf.length
  );
}
