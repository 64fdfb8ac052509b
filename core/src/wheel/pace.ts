import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import {
  hasDayPrecision,
  toLocalDate,
  type CalendarDate,
} from '../dates/calendar-date';
import type { WheelEntry } from './wheel-entry';

/** With fewer samples, the pace is `DEFAULT_DAYS_PER_BOOK`. */
export const MIN_PACE_SAMPLE_COUNT = 3;

export interface PaceSample {
  entry: WheelEntry;
  dayCount: number;
}

/** Lists the entries whose median the SQL function `days_per_book` returns. */
export function listPaceSamples(
  entries: Iterable<WheelEntry>,
  today: CalendarDate,
): PaceSample[] {
  const minFinishedOn = toLocalDate(subYears(parseISO(today), 1));
  return Array.from(entries).flatMap((entry) => {
    const startedOn = entry.startedOn ?? '';
    const finishedOn = entry.finishedOn ?? '';
    const isSample =
      entry.state === 'shelf' &&
      hasDayPrecision(startedOn) &&
      hasDayPrecision(finishedOn) &&
      finishedOn >= minFinishedOn;
    if (!isSample) {
      return [];
    }
    const dayCount = differenceInCalendarDays(
      parseISO(finishedOn),
      parseISO(startedOn),
    );
    return { entry, dayCount };
  });
}
