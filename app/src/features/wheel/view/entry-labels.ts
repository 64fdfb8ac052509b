import { formatNumber } from '@book-lovers/core/text/format-count';
import {
  formatFinishDate,
  formatShortFinishDate,
} from '../../../components/wheel-labels';
import {
  formatShortTurn,
  formatTurn,
  type TurnInput,
} from '@book-lovers/core/wheel/turns';
import {
  getEntryMarks,
  getRimEntry,
  type DisplayedEntry,
  type WheelContents,
} from './wheel-contents';

function toTurnInput(contents: WheelContents, pileIndex: number): TurnInput {
  const { reading, daysPerBook } = contents;
  return { pileIndex, readingCount: reading.length, daysPerBook };
}

/** Formats as "in 6 wk" or "Mar 2026". */
export function formatShortRimDate(
  contents: WheelContents,
  rimIndex: number,
): string {
  return rimIndex >= 0
    ? formatShortTurn(toTurnInput(contents, rimIndex))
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
    ? formatTurn(toTurnInput(contents, rimIndex))
    : `read ${formatShortRimDate(contents, rimIndex)}`;
}

/** Formats as "pile 2 of 40" or "shelf 1 of 1,200". */
export function formatRimRank(
  contents: WheelContents,
  rimIndex: number,
): string {
  const state = rimIndex >= 0 ? 'pile' : 'shelf';
  const rank = rimIndex >= 0 ? rimIndex + 1 : -rimIndex;
  return `${state} ${formatNumber(rank)} of ${formatNumber(contents[state].length)}`;
}

/** `pileIndex` is read only for an entry on the pile. */
export function formatEntryStatus(
  contents: WheelContents,
  entry: DisplayedEntry,
  pileIndex: number,
): string {
  switch (entry.state) {
    case 'pile':
      return `${formatRimRank(contents, pileIndex)}, ${formatRimDate(contents, pileIndex)}`;
    case 'reading':
      return 'reading now';
    case 'shelf':
      return `read ${formatFinishDate(entry.finishedOn)}`;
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
    marks.isInFive && 'in the five',
    marks.isShared && 'shared',
    entry.isPrivate && 'private',
    marks.isPending && 'pending',
  ]
    .filter(Boolean)
    .join(', ');
}
