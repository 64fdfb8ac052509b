import type { PartialDate } from '@book-lovers/core/dates/calendar-date';
import {
  formatPartialDate,
  formatShortMonth,
} from '@book-lovers/core/dates/format-date';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { getProgressPercent } from '@book-lovers/core/wheel/progress';
import {
  MAX_PROGRESS,
  type EntryState,
  type Read,
  type WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import type { ColorName } from '../ui/theme';

const LONG_AGO = 'long ago';

export const STATE_LABELS: Record<EntryState, string> = {
  pile: 'On your pile',
  reading: 'Reading now',
  shelf: 'On your shelf',
  stopped: "Didn't finish",
};

export const SHORT_STATE_LABELS: Record<EntryState, string> = {
  pile: 'Pile',
  reading: 'Reading',
  shelf: 'Shelf',
  stopped: "Didn't finish",
};

export const STATE_COLORS: Record<EntryState, ColorName> = {
  pile: 'pile',
  reading: 'danger',
  shelf: 'shelf',
  stopped: 'textMuted',
};

/** Formats as "12 March 2026", "March 2026" or "long ago". */
export function formatFinishDate(finishedOn: PartialDate | null): string {
  return finishedOn === null ? LONG_AGO : formatPartialDate(finishedOn);
}

/** Formats as "Mar 2026" or "long ago". */
export function formatShortFinishDate(finishedOn: PartialDate | null): string {
  return finishedOn === null ? LONG_AGO : formatShortMonth(finishedOn);
}

/** Formats as "Plated Prisoner, book 2". Returns null for a book in no series. */
export function formatSeries({
  series,
  seriesNumber = null,
}: {
  title: string;
  series?: string | null;
  seriesNumber?: number | null;
}): string | null {
  if (!series) {
    return null;
  }
  return seriesNumber === null ? series : `${series}, book ${seriesNumber}`;
}

/** Formats as "3 March 2026 to 12 March 2026", "from 3 March 2026" or "long ago". */
export function formatReadDates({
  startedOn,
  endedOn,
  outcome,
}: Omit<Read, 'id'>): string {
  if (startedOn === null) {
    return endedOn !== null || outcome === 'finished'
      ? formatFinishDate(endedOn)
      : 'no dates';
  }
  const start = formatPartialDate(startedOn);
  if (endedOn === null) {
    return `from ${start}`;
  }
  return startedOn === endedOn
    ? `started and ${outcome} ${start}`
    : `${start} to ${formatPartialDate(endedOn)}`;
}

type EntryProgress = Pick<WheelEntry, 'book'> &
  Partial<Pick<WheelEntry, 'progress' | 'progressPage'>>;

/** Formats as "page 120 of 288" or "42% read". Returns null if no progress is set. */
export function formatProgress({
  book,
  progress,
  progressPage,
}: EntryProgress): string | null {
  if (!progressPage) {
    return progress ? `${progress}% read` : null;
  }
  const page = `page ${formatNumber(progressPage)}`;
  return book.pageCount === null
    ? page
    : `${page} of ${formatNumber(book.pageCount)}`;
}

export function getProgressFraction({
  book,
  progress = 0,
  progressPage = null,
}: EntryProgress): number {
  return getProgressPercent({ book, progress, progressPage }) / MAX_PROGRESS;
}

/** Formats as "1 star" or "4.25 stars". */
export function formatRating(rating: number): string {
  return rating === 1 ? '1 star' : `${Number(rating.toFixed(2))} stars`;
}
