import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** `YYYY-MM-DD`. Calendar dates compare correctly as strings. */
export type CalendarDate = string;

/** `YYYY-MM-DD` or `YYYY-MM`: the length gives the precision. */
export type PartialDate = string;

export type DatePrecision = 'day' | 'month';

export const MIN_YEAR = '1900';
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_YEAR, 'That date is too long ago.');

export const partialDateSchema = z
  .string()
  .refine(
    (date) => calendarDateSchema.safeParse(toFirstDay(date)).success,
    "That isn't a real date.",
  );

export function hasDayPrecision(date: PartialDate): boolean {
  return date.length === 'YYYY-MM-DD'.length;
}

export function getPrecision(date: PartialDate): DatePrecision {
  return hasDayPrecision(date) ? 'day' : 'month';
}

/** Returns the first day of a month, and a day unchanged. */
export function toFirstDay(date: PartialDate): CalendarDate {
  return hasDayPrecision(date) ? date : `${date}-01`;
}

/** Compares at the coarser precision: no day is after its own month. */
export function isDateAfter(date: PartialDate, other: PartialDate): boolean {
  const length = Math.min(date.length, other.length);
  return date.slice(0, length) > other.slice(0, length);
}

/** Returns the date of `instant` in the time zone of this process. */
export function toLocalDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the latest date that `instant` has in any time zone. */
export function getMaxLocalDate(instant: Date): CalendarDate {
  const shiftedInstant = new Date(instant.getTime() + MAX_UTC_OFFSET_MS);
  return shiftedInstant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}
