import { formatNumber } from '@book-lovers/core/text/format-count';
import {
  formatFinishDate,
  formatRating,
  formatShortFinishDate,
} from '../../../components/wheel-labels';
import {
  formatShortTurn,
  formatTurn,
  type TurnInput,
} from '@book-lovers/core/wheel/turns';
import {
  countSectionEntries,
  getEntryMarks,
  getPileStartIndex,
  getRimEntry,
  type DisplayedEntry,
  type RimSection,
  type WheelContents,
} from './wheel-contents';

function toTurnInput(contents: WheelContents, pileIndex: number): TurnInput {
  const { reading, daysPerBook } = contents;
  return { pileIndex, readingCount: reading.length, daysPerBook };
}

export function formatPileTurn(
  contents: WheelContents,
  pileIndex: number,
): string {
  return formatTurn(toTurnInput(contents, pileIndex));
}

/** Formats as "in 6 wk" or "Mar 2026". */
export function formatShortRimDate(
  contents: WheelContents,
  rimIndex: number,
): string {
  return rimIndex >= 0
    ? formatShortTurn(
        toTurnInput(contents, rimIndex - getPileStartIndex(contents)),
      )
    : formatShortFinishDate(
        getRimEntry(contents, rimIndex)?.finishedOn ?? null,
      );
}

/** Formats as "in about 6 weeks" or "read Mar 2026". */
export function formatRimDate(
  contents: WheelContents,
  rimIndex: number,
): string {
  return rimIndex >= 0
    ? formatPileTurn(contents, rimIndex - getPileStartIndex(contents))
    : `read ${formatShortRimDate(contents, rimIndex)}`;
}

function formatRank(
  contents: WheelContents,
  section: RimSection,
  rank: number,
): string {
  const entryCount = countSectionEntries(contents, section);
  return `${section} ${formatNumber(rank)} of ${formatNumber(entryCount)}`;
}

/** Formats as "pile 2 of 40", "shelf 1 of 1,200" or, in the Now slot, "reading now". */
export function formatRimRank(
  contents: WheelContents,
  rimIndex: number,
): string {
  if (rimIndex < 0) {
    return formatRank(contents, 'shelf', -rimIndex);
  }
  const pileIndex = rimIndex - getPileStartIndex(contents);
  return pileIndex < 0
    ? 'reading now'
    : formatRank(contents, 'pile', pileIndex + 1);
}

/** `pileIndex` is read only for an entry on the pile. */
export function formatEntryStatus(
  contents: WheelContents,
  entry: DisplayedEntry,
  pileIndex: number,
): string {
  switch (entry.state) {
    case 'pile':
      return `${formatRank(contents, 'pile', pileIndex + 1)}, ${formatPileTurn(contents, pileIndex)}`;
    case 'reading':
      return 'reading now';
    case 'shelf':
      return `read ${formatFinishDate(entry.finishedOn)}`;
    case 'stopped':
      return "didn't finish";
  }
}

/** The accessible name: "Emma by Jane Austen, reading now, in the five, pending". */
export function formatEntryLabel(
  contents: WheelContents,
  entry: DisplayedEntry,
  pileIndex = 0,
): string {
  const { title, authors } = entry.book;
  const marks = getEntryMarks(contents, entry);
  return [
    authors.length > 0 ? `${title} by ${authors.join(' and ')}` : title,
    formatEntryStatus(contents, entry, pileIndex),
    entry.rating !== null && formatRating(entry.rating),
    marks.isInFive && 'in the five',
    marks.isShared && 'shared',
    entry.isPrivate && 'private',
    marks.isPending && 'pending',
  ]
    .filter(Boolean)
    .join(', ');
}
