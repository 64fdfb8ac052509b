import type { CalendarDate } from '../dates/calendar-date';
import { hasFutureDate, isFinishBeforeStart } from './reading-dates';
import type { Read, WheelEntry } from './wheel-entry';

type ReadHistory = Pick<WheelEntry, 'reads'>;
type DatedHistory = Pick<WheelEntry, 'reads' | 'startedOn' | 'finishedOn'>;

/** Sorts after every date. */
const CURRENT_READ_KEY = 'current';

export function listFinishedReads({ reads }: ReadHistory): Read[] {
  return reads.filter((read) => read.outcome === 'finished');
}

export function hasFinishedBefore({ reads }: ReadHistory): boolean {
  return reads.some((read) => read.outcome === 'finished');
}

export function findCurrentRead({ reads }: ReadHistory): Read | undefined {
  return reads.find((read) => read.outcome === null);
}

/** An undated read counts as "long ago", so a dated one is the later. */
function findLatestFinishedRead(history: ReadHistory): Read | undefined {
  const reads = listFinishedReads(history);
  return reads.filter((read) => read.endedOn !== null).at(-1) ?? reads.at(-1);
}

/** Returns the read that the entry's state stands for. */
export function findMainRead(history: ReadHistory): Read | undefined {
  return (
    findCurrentRead(history) ??
    findLatestFinishedRead(history) ??
    history.reads.at(-1)
  );
}

/** Returns the read that holds the entry's latest end date. */
export function findLatestEndedRead(history: ReadHistory): Read | undefined {
  return (
    findLatestFinishedRead(history) ??
    history.reads.filter((read) => read.outcome !== null).at(-1)
  );
}

export function hasFutureRead(reads: Read[], today: CalendarDate): boolean {
  return reads.some(({ startedOn, endedOn }) =>
    hasFutureDate({ startedOn, finishedOn: endedOn }, today),
  );
}

export function isReadReversed({ startedOn, endedOn }: Read): boolean {
  return isFinishBeforeStart({ startedOn, finishedOn: endedOn });
}

/** Drops a start that is after the end, which would distort the pace. */
export function dropReversedStart(read: Read): Read {
  return isReadReversed(read) ? { ...read, startedOn: null } : read;
}

function getSortKey({ startedOn, endedOn, outcome }: Read): string {
  return outcome === null ? CURRENT_READ_KEY : (endedOn ?? startedOn ?? '');
}

function compareReads(first: Read, second: Read): number {
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns `entry` with `reads` in order, and with the dates that they imply. */
export function withReads<Entry>(
  entry: Entry,
  unsortedReads: Read[],
): Entry & DatedHistory {
  const reads = [...unsortedReads].sort(compareReads);
  return {
    ...entry,
    reads,
    startedOn: findMainRead({ reads })?.startedOn ?? null,
    finishedOn: findLatestFinishedRead({ reads })?.endedOn ?? null,
  };
}

/** Returns `entry` with each of `reads` added, or replacing the read with its id. */
export function withSavedReads(entry: WheelEntry, reads: Read[]): WheelEntry {
  const readsById = new Map(
    [...entry.reads, ...reads].map((read) => [read.id, read]),
  );
  return withReads(entry, [...readsById.values()]);
}
