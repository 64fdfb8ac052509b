import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { hasDayPrecision, type PartialDate } from './calendar-date';

/** Formats at the date's own precision: "12 March 2026" or "March 2026". */
export function formatPartialDate(date: PartialDate): string {
  const pattern = hasDayPrecision(date) ? 'd MMMM yyyy' : 'MMMM yyyy';
  return format(parseISO(date), pattern);
}

/** Formats as "Mar 2026". */
export function formatShortMonth(date: PartialDate): string {
  return format(parseISO(date), 'MMM yyyy');
}
