import type { CalendarDate, PartialDate } from '../dates/calendar-date';
import { isFinishBeforeStart, type ReadingDates } from '../wheel/reading-dates';
import type { EntryState } from '../wheel/wheel-entry';
import { splitList } from './cell-text';
import { readCell, type ImportRecord } from './import-record';
import { isDateLike, parseDate, type DateOrder } from './parse-date';

/** StoryGraph: `start-finish`, joined by commas. */
const DASH_RANGE = /^([\d/.]{4,10}) ?[-–] ?([\d/.]{4,10})?$/;
/** Openreads: `start|finish|`, joined by semicolons. */
const PIPE_RANGE = /^([^|]*)\|([^|]*)/;
/** The comma in "March 2, 2024" does not separate ranges. */
const RANGE_SEPARATOR = /;|,(?! \d{4}$)/;

export interface DateOptions {
  /** The member's local date. */
  today: CalendarDate;
  /** Null leaves an ambiguous date empty. */
  dateOrder: DateOrder | null;
}

export interface RowDates extends ReadingDates {
  /** A date was impossible, incomplete or in the future. */
  hasDroppedDate: boolean;
  /** The text of a date whose value depends on the date order. */
  ambiguousDateText: string | null;
}

interface DateCell {
  text: string;
  date: PartialDate | null;
  isAmbiguous: boolean;
  isInvalid: boolean;
}

interface DateRange {
  start: DateCell;
  finish: DateCell;
}

function resolveDate(text: string, options: DateOptions): DateCell {
  const candidates = parseDate(text);
  const { dayFirst, monthFirst } = candidates;
  const isAmbiguous =
    dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  if (isAmbiguous && !options.dateOrder) {
    return { text, date: null, isAmbiguous, isInvalid: false };
  }
  const preferredDate = options.dateOrder && candidates[options.dateOrder];
  const date = preferredDate ?? dayFirst ?? monthFirst;
  if (date === null || date > options.today) {
    return { text, date: null, isAmbiguous, isInvalid: isDateLike(text) };
  }
  return { text, date, isAmbiguous, isInvalid: false };
}

/** Returns `[start, finish]` texts: the listed ranges, then the date columns. */
function listRangeTexts(record: ImportRecord): [string, string][] {
  const ranges = splitList(readCell(record, 'dateRanges'), RANGE_SEPARATOR).map(
    (range): [string, string] => {
      const match = PIPE_RANGE.exec(range) ?? DASH_RANGE.exec(range);
      return match ? [match[1] ?? '', match[2] ?? ''] : ['', range];
    },
  );
  ranges.push([readCell(record, 'startDate'), readCell(record, 'finishDate')]);
  return ranges.filter(([start, finish]) => start !== '' || finish !== '');
}

/** Lists every date of a record that can indicate the file's date order. */
export function listDateTexts(record: ImportRecord): string[] {
  return [...listRangeTexts(record).flat(), readCell(record, 'addedDate')];
}

function isStartAfterFinish({ start, finish }: DateRange): boolean {
  return isFinishBeforeStart({
    startedOn: start.date,
    finishedOn: finish.date,
  });
}

/** A reread in a format with one pair of columns starts after its finish. */
function isUnfinished(range: DateRange): boolean {
  return range.finish.text === '' || isStartAfterFinish(range);
}

function findLastFinished(ranges: DateRange[]): DateRange | undefined {
  let latest = ranges[0];
  for (const range of ranges) {
    if ((range.finish.date ?? '') > (latest?.finish.date ?? '')) {
      latest = range;
    }
  }
  return latest;
}

/**
 * Reads the dates of the last finished read. A book in reading keeps that
 * finish date and takes its start date from the unfinished read.
 */
export function readDates(
  record: ImportRecord,
  target: EntryState | null,
  options: DateOptions,
): RowDates {
  const ranges = listRangeTexts(record).map(([start, finish]) => ({
    start: resolveDate(start, options),
    finish: resolveDate(finish, options),
  }));
  const lastFinished = findLastFinished(ranges);
  const isReading = target === 'reading';
  const start = (isReading ? ranges.find(isUnfinished) : lastFinished)?.start;
  const finish = lastFinished?.finish;

  const isReversed =
    !isReading &&
    lastFinished !== undefined &&
    isStartAfterFinish(lastFinished);
  const usedCells = [finish, start];
  // If this cell is invalid, `finish` belongs to an earlier read.
  const finishColumn = ranges[ranges.length - 1]?.finish;
  return {
    startedOn: isReversed ? null : (start?.date ?? null),
    finishedOn: finish?.date ?? null,
    hasDroppedDate:
      isReversed ||
      [...usedCells, finishColumn].some((cell) => cell?.isInvalid),
    ambiguousDateText:
      usedCells.find((cell) => cell?.isAmbiguous)?.text ?? null,
  };
}
