import type { CalendarDate, PartialDate } from '../dates/calendar-date';
import { isFinishBeforeStart, type ReadingDates } from '../wheel/reading-dates';
import type { EntryState } from '../wheel/wheel-entry';
import { splitList } from './cell-text';
import type { ImportRead } from './import-protocol';
import { readCell, type ImportRecord } from './import-record';
import { isDateLike, parseDate, type DateOrder } from './parse-date';

/** StoryGraph: `start-finish`, joined by commas. */
const DASH_RANGE = /^([\d/.]{4,10}) ?[-–] ?([\d/.]{4,10})?$/;
/** Openreads: `start|finish|`, joined by semicolons. This app adds the outcome. */
const PIPE_RANGE = /^([^|]*)\|([^|]*)(?:\|(finished|stopped|reading)$)?/;
/** The comma in "March 2, 2024" does not separate ranges. */
const RANGE_SEPARATOR = /;|,(?! \d{4}$)/;

export interface DateOptions {
  /** The member's local date. */
  today: CalendarDate;
  /** Null leaves an ambiguous date empty. */
  dateOrder: DateOrder | null;
}

export interface RowDates extends ReadingDates {
  /** The reads that the row lists, oldest first; see `listReads`. */
  datedReads: ImportRead[];
  /** The day on which the book joined a wheel, in this app's own export. */
  addedOn: PartialDate | null;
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

interface DateRange<Cell = DateCell> {
  start: Cell;
  finish: Cell;
  /** `finished`, `stopped` or `reading`, if the file states it. */
  outcome?: string;
}

function resolveDate(text: string, options: DateOptions): DateCell {
  if (text === '') {
    return { text, date: null, isAmbiguous: false, isInvalid: false };
  }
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

function listRangeTexts(record: ImportRecord): DateRange<string>[] {
  return splitList(readCell(record, 'dateRanges'), RANGE_SEPARATOR).map(
    (text) => {
      const match = PIPE_RANGE.exec(text) ?? DASH_RANGE.exec(text);
      return match
        ? { start: match[1] ?? '', finish: match[2] ?? '', outcome: match[3] }
        : { start: '', finish: text };
    },
  );
}

function readDateColumns(record: ImportRecord): DateRange<string> {
  const start = readCell(record, 'startDate');
  const finish = readCell(record, 'finishDate');
  const stop = readCell(record, 'stopDate');
  return stop && !finish
    ? { start, finish: stop, outcome: 'stopped' }
    : { start, finish };
}

/** Lists every date of a record that can indicate the file's date order. */
export function listDateTexts(record: ImportRecord): string[] {
  const ranges = [...listRangeTexts(record), readDateColumns(record)];
  return [
    ...ranges.flatMap(({ start, finish }) => [start, finish]),
    readCell(record, 'addedDate'),
  ];
}

function isStartAfterFinish({ start, finish }: DateRange): boolean {
  return isFinishBeforeStart({
    startedOn: start.date,
    finishedOn: finish.date,
  });
}

/** A reread in a format with one pair of columns starts after its finish. */
function toReads(range: DateRange, isReading: boolean): ImportRead[] {
  const startedOn = range.start.date;
  const openRead = { startedOn, endedOn: null, outcome: null };
  const isEnded = range.outcome
    ? range.outcome !== 'reading'
    : isDateLike(range.finish.text);
  if (!isEnded) {
    return startedOn ? [openRead] : [];
  }
  const isReversed = isStartAfterFinish(range);
  const endedRead: ImportRead = {
    startedOn: isReversed ? null : startedOn,
    endedOn: range.finish.date,
    outcome: range.outcome === 'stopped' ? 'stopped' : 'finished',
  };
  return isReversed && isReading ? [endedRead, openRead] : [endedRead];
}

function getSortKey(read: ImportRead): string {
  return read.endedOn ?? read.startedOn ?? '';
}

/** Orders reads by date, with the undated ones first. */
function compareReads(left: ImportRead, right: ImportRead): number {
  const [leftKey, rightKey] = [getSortKey(left), getSortKey(right)];
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

/**
 * Reads every date of a record. `finishedOn` is the last finish. `startedOn`
 * belongs to the current read of a book in reading, and otherwise to the last read.
 */
export function readDates(
  record: ImportRecord,
  target: EntryState | null,
  options: DateOptions,
): RowDates {
  const resolveRange = (range: DateRange<string>): DateRange => ({
    start: resolveDate(range.start, options),
    finish: resolveDate(range.finish, options),
    outcome: range.outcome,
  });
  const ranges = listRangeTexts(record).map(resolveRange);
  const columns = resolveRange(readDateColumns(record));
  // Beside a list of ranges, the date columns repeat one of them.
  const areColumnsListed = ranges.some(
    ({ finish }) =>
      columns.finish.date === null || finish.date === columns.finish.date,
  );
  if (!areColumnsListed) {
    ranges.push(columns);
  }

  const isReading = target === 'reading';
  const datedReads = ranges.flatMap((range) => toReads(range, isReading));
  const sortedReads = [...datedReads].sort(compareReads);
  const lastFinishedRead = sortedReads
    .filter((read) => read.outcome === 'finished')
    .pop();
  const openRead = sortedReads.filter((read) => read.outcome === null).pop();
  const cells = [...ranges, columns].flatMap(({ start, finish }) => [
    finish,
    start,
  ]);
  return {
    // A file that states outcomes is in order, undated reads included.
    datedReads: ranges[0]?.outcome ? datedReads : sortedReads,
    startedOn:
      (isReading ? openRead : (lastFinishedRead ?? openRead))?.startedOn ??
      null,
    finishedOn: lastFinishedRead?.endedOn ?? null,
    addedOn: resolveDate(readCell(record, 'wheelDate'), options).date,
    hasDroppedDate:
      (!isReading && ranges.some(isStartAfterFinish)) ||
      cells.some((cell) => cell.isInvalid),
    ambiguousDateText: cells.find((cell) => cell.isAmbiguous)?.text ?? null,
  };
}
