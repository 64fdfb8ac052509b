import type { PartialDate } from '@book-lovers/core/dates/calendar-date';
import {
  formatPartialDate,
  formatShortMonth,
} from '@book-lovers/core/dates/format-date';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';

const LONG_AGO = 'long ago';

export const STATE_LABELS: Record<EntryState, string> = {
  pile: 'On your pile',
  reading: 'Reading now',
  shelf: 'On your shelf',
};

export const SHORT_STATE_LABELS: Record<EntryState, string> = {
  pile: 'Pile',
  reading: 'Reading',
  shelf: 'Shelf',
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
