import { addCalendarDays } from '../../dates/calendar-date';
import {
  NO_EFFECT,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { reconcileReads } from '../create-entry';
import { hasFutureDate } from '../reading-dates';
import {
  dropReversedStart,
  findCurrentRead,
  findMainRead,
  hasFinishedBefore,
  hasFutureRead,
  listFinishedReads,
  withReads,
  withSavedReads,
} from '../reads';
import type { ChangeMetadata, ChangeOfType } from '../wheel-change';
import {
  MAX_PROGRESS,
  type EntriesById,
  type Read,
  type WheelEntry,
} from '../wheel-entry';
import { reclaimFiveSlot } from './five-rules';
import { getFreePilePositions, reclaimPilePosition } from './pile-rules';

/** A read takes the id of the change that made it, which every replay agrees on. */
function createRead({ id }: ChangeMetadata): Read {
  return { id, startedOn: null, endedOn: null, outcome: null };
}

/** Shelves a book that was ever finished, and marks any other as stopped. */
export function toEndedState(entry: WheelEntry): WheelEntry {
  const endedEntry = { ...entry, pilePosition: null };
  return hasFinishedBefore(entry)
    ? {
        ...endedEntry,
        state: 'shelf',
        progress: MAX_PROGRESS,
        progressPage: null,
      }
    : { ...endedEntry, state: 'stopped', fiveSlot: null };
}

function endReading(
  entry: WheelEntry,
  endedReads: Read[],
  { createdAt }: ChangeMetadata,
): ChangeResult {
  const endedEntry = withSavedReads(entry, endedReads.map(dropReversedStart));
  return saveEntries([toEndedState({ ...endedEntry, movedAt: createdAt })]);
}

export function startReading(
  entry: WheelEntry,
  change: ChangeOfType<'startReading' | 'readAgain'>,
): ChangeResult {
  if (entry.state === 'reading') {
    return NO_EFFECT;
  }
  if (entry.state === 'shelf' && change.type === 'startReading') {
    return refuseChange('entryChanged');
  }
  const read = { ...createRead(change), startedOn: change.localDate };
  return saveEntries([
    {
      ...withSavedReads(entry, [read]),
      state: 'reading',
      movedAt: change.createdAt,
      pilePosition: null,
      progress: 0,
      progressPage: null,
    },
  ]);
}

export function markRead(
  entry: WheelEntry,
  change: ChangeOfType<'markRead'>,
): ChangeResult {
  const { finishedOn: endedOn } = change;
  if (hasFutureDate(change, change.localDate)) {
    return refuseChange('futureDate');
  }
  if (
    entry.state === 'shelf' &&
    (entry.finishedOn !== null || endedOn === null)
  ) {
    return NO_EFFECT;
  }
  const existingRead =
    entry.state === 'shelf' ? findMainRead(entry) : findCurrentRead(entry);
  // "Already read" refers to a read that the entry may have recorded.
  const isRecorded = listFinishedReads(entry).some(
    (read) => endedOn === null || endedOn === read.endedOn,
  );
  if (!existingRead && isRecorded) {
    return endReading(entry, [], change);
  }
  const read = existingRead ?? createRead(change);
  return endReading(entry, [{ ...read, endedOn, outcome: 'finished' }], change);
}

/** Stopping a reread returns the book to the shelf. */
export function stopReading(
  entry: WheelEntry,
  change: ChangeOfType<'stopReading'>,
): ChangeResult {
  if (entry.state === 'stopped') {
    return NO_EFFECT;
  }
  if (entry.state === 'shelf') {
    return refuseChange('entryChanged');
  }
  const currentRead = findCurrentRead(entry);
  const read = currentRead
    ? { ...currentRead, endedOn: change.localDate }
    : createRead(change);
  return endReading(entry, [{ ...read, outcome: 'stopped' }], change);
}

/** Keeps every ended read. The current read is treated as never begun. */
export function moveToPile(
  entries: EntriesById,
  entry: WheelEntry,
  change: ChangeOfType<'moveToPile'>,
): ChangeResult {
  if (entry.state === 'pile') {
    return NO_EFFECT;
  }
  const endedReads = entry.reads.filter((read) => read.outcome !== null);
  return saveEntries([
    {
      ...withReads(entry, endedReads),
      state: 'pile',
      movedAt: change.createdAt,
      lastPromptedAt: change.createdAt,
      pilePosition: getFreePilePositions(entries).end,
      fiveSlot: null,
      progress: 0,
      progressPage: null,
    },
  ]);
}

/** Saves an entry from before a move or removal, displacing nothing that has since moved in. */
export function reinstateEntry(
  entries: EntriesById,
  entry: WheelEntry,
  { localDate }: ChangeMetadata,
): ChangeResult {
  // The dates may have been set in a time zone that is a day ahead.
  if (hasFutureRead(entry.reads, addCalendarDays(localDate, 1))) {
    return refuseChange('futureDate');
  }
  const pilePosition =
    entry.state === 'pile' ? reclaimPilePosition(entries, entry) : null;
  const fiveSlot = reclaimFiveSlot(entries, entry, entry.fiveSlot);
  return saveEntries([{ ...entry, pilePosition, fiveSlot }]);
}

/** Reverts only what the move changed, so later edits of the entry are kept. */
export function undoMove(
  entries: EntriesById,
  entry: WheelEntry,
  change: ChangeOfType<'undoMove'>,
): ChangeResult {
  const { previous, previousReads, addedReadIds } = change;
  if (entry.state !== change.expectedState) {
    return entry.state === previous.state
      ? NO_EFFECT
      : refuseChange('entryChanged');
  }
  const reads = withSavedReads(entry, previousReads).reads.filter(
    ({ id }) => !addedReadIds.includes(id),
  );
  return reinstateEntry(
    entries,
    reconcileReads({ ...entry, ...previous }, reads),
    change,
  );
}
