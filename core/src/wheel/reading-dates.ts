import { isDateAfter, type CalendarDate } from '../dates/calendar-date';
import type { WheelEntry } from './wheel-entry';

export type ReadingDates = Pick<WheelEntry, 'startedOn' | 'finishedOn'>;

export function isFinishBeforeStart(dates: ReadingDates): boolean {
  const { startedOn, finishedOn } = dates;
  return (
    startedOn !== null &&
    finishedOn !== null &&
    isDateAfter(startedOn, finishedOn)
  );
}

export function hasFutureDate(
  dates: Partial<ReadingDates>,
  today: CalendarDate,
): boolean {
  return [dates.startedOn, dates.finishedOn].some(
    (date) => typeof date === 'string' && isDateAfter(date, today),
  );
}
