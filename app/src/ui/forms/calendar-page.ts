import {
  hasDayPrecision,
  toFirstDay,
  toLocalDate,
  type DatePrecision,
  type PartialDate,
} from '@book-lovers/core/dates/calendar-date';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

const YEARS_PER_PAGE = 12;

export type CalendarUnit = 'day' | 'month' | 'year';

interface CalendarCell {
  /** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
  value: string;
  label: string;
  fullLabel: string;
}

/** The days of a month, the months of a year, or a range of years. */
interface CalendarPage {
  title: string;
  cells: CalendarCell[];
  /** Empty cells before the first day, in a week that starts on Monday. */
  leadingBlankCount: number;
  previousAnchor: string;
  nextAnchor: string;
}

const CELL_PATTERNS: Record<CalendarUnit, CalendarCell> = {
  day: { value: 'yyyy-MM-dd', label: 'd', fullLabel: 'd MMMM yyyy' },
  month: { value: 'yyyy-MM', label: 'MMM', fullLabel: 'MMMM yyyy' },
  year: { value: 'yyyy', label: 'yyyy', fullLabel: 'yyyy' },
};

function toCells(dates: Date[], unit: CalendarUnit): CalendarCell[] {
  const patterns = CELL_PATTERNS[unit];
  return dates.map((date) => ({
    value: format(date, patterns.value),
    label: format(date, patterns.label),
    fullLabel: format(date, patterns.fullLabel),
  }));
}

function getDayPage(date: Date): CalendarPage {
  const start = startOfMonth(date);
  return {
    title: format(start, 'MMMM yyyy'),
    cells: toCells(eachDayOfInterval({ start, end: endOfMonth(date) }), 'day'),
    leadingBlankCount: getISODay(start) - 1,
    previousAnchor: format(addMonths(start, -1), 'yyyy-MM'),
    nextAnchor: format(addMonths(start, 1), 'yyyy-MM'),
  };
}

function getMonthPage(date: Date): CalendarPage {
  const year = date.getFullYear();
  const interval = { start: startOfYear(date), end: endOfYear(date) };
  return {
    title: String(year),
    cells: toCells(eachMonthOfInterval(interval), 'month'),
    leadingBlankCount: 0,
    previousAnchor: String(year - 1),
    nextAnchor: String(year + 1),
  };
}

function getYearPage(date: Date): CalendarPage {
  const start = addYears(date, -(date.getFullYear() % YEARS_PER_PAGE));
  const end = addYears(start, YEARS_PER_PAGE - 1);
  return {
    title: `${start.getFullYear()}–${end.getFullYear()}`,
    cells: toCells(eachYearOfInterval({ start, end }), 'year'),
    leadingBlankCount: 0,
    previousAnchor: String(start.getFullYear() - 1),
    nextAnchor: String(end.getFullYear() + 1),
  };
}

const PAGE_BUILDERS = {
  day: getDayPage,
  month: getMonthPage,
  year: getYearPage,
};

/** Returns the page that contains `anchor`, which is a day, a month or a year. */
export function getCalendarPage(
  unit: CalendarUnit,
  anchor: string,
): CalendarPage {
  return PAGE_BUILDERS[unit](parseISO(anchor));
}

/** Inclusive. A month stands for all of its days. */
export interface DateBounds {
  minDate: PartialDate;
  maxDate: PartialDate;
}

/**
 * Returns the date of `precision` within `bounds` that is nearest to `date`. A month
 * becomes its first day, or `maxDate` if that day lies in it.
 */
export function convertDate(
  date: PartialDate,
  precision: DatePrecision,
  { minDate, maxDate }: DateBounds,
): PartialDate {
  const minDay = toFirstDay(minDate);
  const maxDay = hasDayPrecision(maxDate)
    ? maxDate
    : toLocalDate(endOfMonth(parseISO(maxDate)));
  let day = toFirstDay(maxDate.startsWith(date) ? maxDate : date);
  if (day < minDay) {
    day = minDay;
  } else if (day > maxDay) {
    day = maxDay;
  }
  return precision === 'day' ? day : day.slice(0, 'YYYY-MM'.length);
}
