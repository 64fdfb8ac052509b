import {
  addCalendarDays,
  partialDateSchema,
  type PartialDate,
} from '../dates/calendar-date';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The value of a date cell under each order; null where it is not a date. */
type DateCandidates = Record<DateOrder, PartialDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Day zero of the serial numbers that spreadsheets store dates as. */
const SERIAL_EPOCH = '1899-12-30';
/** Two-digit years from this one on are in the 1900s, as in POSIX strptime. */
const CENTURY_PIVOT = 69;

const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
const FLAG_OR_PERCENTAGE = /^\d{1,3} ?%?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
/** A spreadsheet displays 2024/03 as "Mar-24". */
const SHORT_MONTH_AND_YEAR = /^([a-z]{3})-(\d\d)$/i;
const TIME_SUFFIX = /[T ]\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** Skips separators, brackets and ordinal suffixes such as "nd". */
const DATE_TOKEN = /\d+|\p{L}{3,}/gu;

/** Returns 1 to 12 for a month's name or its abbreviation, otherwise 0. */
function parseMonthName(token: string): number {
  const prefix = token.toLowerCase();
  return MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1;
}

function hasMonthName(tokens: string[]): boolean {
  return tokens.some((token) => parseMonthName(token) > 0);
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return Number(year) < CENTURY_PIVOT ? `20${year}` : `19${year}`;
}

function buildDate(
  year: string,
  month: string,
  day?: string,
): PartialDate | null {
  const monthNumber = String(parseMonthName(month) || month);
  const yearAndMonth = `${expandYear(year)}-${monthNumber.padStart(2, '0')}`;
  const date = day ? `${yearAndMonth}-${day.padStart(2, '0')}` : yearAndMonth;
  return partialDateSchema.safeParse(date).success ? date : null;
}

function toUnambiguous(date: PartialDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date };
}

function parseTokens(tokens: string[]): DateCandidates {
  const [first, second, third] = tokens;
  if (!first || !second || tokens.length > 3) {
    return toUnambiguous(null);
  }
  if (/^\d{4}$/.test(first)) {
    return toUnambiguous(buildDate(first, second, third));
  }
  if (!third) {
    return toUnambiguous(second.length === 4 ? buildDate(second, first) : null);
  }
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  return hasMonthName(tokens)
    ? toUnambiguous(dayFirst ?? monthFirst)
    : { dayFirst, monthFirst };
}

/** Whether `text` is meant as a date, valid or not: "2021" or "May", but not "no" or "0". */
export function isDateLike(text: string): boolean {
  const tokens = text.match(DATE_TOKEN) ?? [];
  // A spreadsheet displays a date that overflows its column as "#####".
  return /[\d#]/.test(text)
    ? !FLAG_OR_PERCENTAGE.test(text)
    : hasMonthName(tokens);
}

/** Parses a day or a month as services, spreadsheets and people write it. */
export function parseDate(text: string): DateCandidates {
  if (SERIAL_NUMBER.test(text)) {
    return toUnambiguous(addCalendarDays(SERIAL_EPOCH, parseInt(text, 10)));
  }
  const [, month, year] = SHORT_MONTH_AND_YEAR.exec(text) ?? [];
  if (month && year) {
    return toUnambiguous(buildDate(year, month));
  }
  const tokens = text
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .match(DATE_TOKEN);
  return parseTokens(tokens ?? []);
}

/** Returns the order that `texts` imply, or null for none or a conflict. */
export function inferDateOrder(texts: string[]): DateOrder | null {
  const dates = Array.from(new Set(texts), parseDate);
  const isDayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const isMonthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}
