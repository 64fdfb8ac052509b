import { hasDayPrecision } from '../../dates/calendar-date';
import {
  NO_EFFECT,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { getProgressPercent } from '../progress';
import { hasFutureDate } from '../reading-dates';
import {
  findLatestEndedRead,
  findMainRead,
  hasFutureRead,
  isReadReversed,
  withReads,
  withSavedReads,
} from '../reads';
import type { ChangeOfType } from '../wheel-change';
import type { Read, WheelEntry } from '../wheel-entry';
import { toEndedState } from './state-rules';

/** An edit of its history can move a book between the shelf and "Didn't finish". */
function saveHistory(entry: WheelEntry): ChangeResult {
  if (entry.reads.some(isReadReversed)) {
    return refuseChange('finishBeforeStart');
  }
  const hasEnded = entry.state === 'shelf' || entry.state === 'stopped';
  if (hasEnded && entry.reads.length === 0) {
    return refuseChange('readRequired');
  }
  return saveEntries([hasEnded ? toEndedState(entry) : entry]);
}

/** During a reread, `startedOn` is the current read's and `finishedOn` the previous one's. */
export function setDates(
  entry: WheelEntry,
  change: ChangeOfType<'setDates'>,
): ChangeResult {
  if (hasFutureDate(change, change.localDate)) {
    return refuseChange('futureDate');
  }
  const startedRead = findMainRead(entry);
  const endedRead = findLatestEndedRead(entry);
  if (!startedRead || (change.finishedOn && !endedRead)) {
    return refuseChange('entryChanged');
  }
  const reads = entry.reads.map((read) => {
    const { startedOn = read.startedOn, finishedOn = read.endedOn } = change;
    return {
      ...read,
      startedOn: read === startedRead ? startedOn : read.startedOn,
      endedOn: read === endedRead ? finishedOn : read.endedOn,
    };
  });
  return saveHistory(withReads(entry, reads));
}

/** Two devices that record one read give it two ids, of which the server keeps the first. */
function findStoredRead({ reads }: WheelEntry, read: Read): Read | undefined {
  const isIdentifiable =
    read.endedOn === null
      ? read.outcome === null
      : hasDayPrecision(read.endedOn);
  return (
    reads.find(({ id }) => id === read.id) ??
    reads.find(
      ({ outcome, endedOn }) =>
        isIdentifiable && outcome === read.outcome && endedOn === read.endedOn,
    )
  );
}

/** Only a change of state opens or ends the current read; this sets just its start. */
export function saveRead(
  entry: WheelEntry,
  { read, localDate }: ChangeOfType<'saveRead'>,
): ChangeResult {
  if (hasFutureRead([read], localDate)) {
    return refuseChange('futureDate');
  }
  const storedRead = findStoredRead(entry, read);
  if (read.outcome !== null && storedRead?.outcome !== null) {
    return saveHistory(
      withSavedReads(entry, [{ ...read, id: storedRead?.id ?? read.id }]),
    );
  }
  if (!storedRead) {
    return refuseChange('entryChanged');
  }
  const { startedOn } = read;
  return saveHistory(withSavedReads(entry, [{ ...storedRead, startedOn }]));
}

export function removeRead(
  entry: WheelEntry,
  { readId }: ChangeOfType<'removeRead'>,
): ChangeResult {
  const read = entry.reads.find(({ id }) => id === readId);
  if (!read) {
    return NO_EFFECT;
  }
  if (read.outcome === null) {
    return refuseChange('readRequired');
  }
  const otherReads = entry.reads.filter((other) => other !== read);
  return saveHistory(withReads(entry, otherReads));
}

export function setProgress(
  entry: WheelEntry,
  { progress }: ChangeOfType<'setProgress'>,
): ChangeResult {
  return entry.state === 'reading'
    ? saveEntries([{ ...entry, progress, progressPage: null }])
    : NO_EFFECT;
}

export function setPage(
  entry: WheelEntry,
  change: ChangeOfType<'setPage'>,
): ChangeResult {
  if (entry.state !== 'reading') {
    return NO_EFFECT;
  }
  const pageCount = change.pageCount ?? entry.book.pageCount;
  if (pageCount !== null && change.page > pageCount) {
    return refuseChange('pagePastEnd');
  }
  const book = { ...entry.book, pageCount };
  const pagedEntry = { ...entry, book, progressPage: change.page };
  return saveEntries([
    { ...pagedEntry, progress: getProgressPercent(pagedEntry) },
  ]);
}
