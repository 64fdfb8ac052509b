import {
  NO_EFFECT,
  REFUSALS,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { hasFutureDate, isFinishBeforeStart } from '../reading-dates';
import type { ChangeOfType } from '../wheel-change';
import {
  MAX_PROGRESS,
  type EntriesById,
  type WheelEntry,
} from '../wheel-entry';
import { getFreePilePositions } from './pile-rules';

/** Keeps `finishedOn`, which is the previous read's until this one ends. */
export function startReading(
  entry: WheelEntry,
  change: ChangeOfType<'startReading' | 'readAgain'>,
): ChangeResult {
  if (entry.state === 'reading') {
    return NO_EFFECT;
  }
  if (entry.state === 'shelf' && change.type === 'startReading') {
    return refuseChange(REFUSALS.entryChanged);
  }
  return saveEntries([
    {
      ...entry,
      state: 'reading',
      movedAt: change.createdAt,
      pilePosition: null,
      startedOn: change.localDate,
      progress: 0,
    },
  ]);
}

export function markRead(
  entry: WheelEntry,
  change: ChangeOfType<'markRead'>,
): ChangeResult {
  if (hasFutureDate(change, change.localDate)) {
    return refuseChange(REFUSALS.futureDate);
  }
  if (entry.state === 'shelf' && entry.finishedOn !== null) {
    return NO_EFFECT;
  }
  const shelvedEntry: WheelEntry = {
    ...entry,
    state: 'shelf',
    movedAt: change.createdAt,
    pilePosition: null,
    finishedOn: change.finishedOn ?? entry.finishedOn,
    progress: MAX_PROGRESS,
  };
  // A start and a finish from different reads would distort the pace.
  const isStartOfAnotherRead =
    (entry.state === 'pile' && change.finishedOn !== null) ||
    isFinishBeforeStart(shelvedEntry);
  return saveEntries([
    isStartOfAnotherRead ? { ...shelvedEntry, startedOn: null } : shelvedEntry,
  ]);
}

export function moveToPile(
  entries: EntriesById,
  entry: WheelEntry,
  change: ChangeOfType<'moveToPile'>,
): ChangeResult {
  if (entry.state === 'pile') {
    return NO_EFFECT;
  }
  return saveEntries([
    {
      ...entry,
      state: 'pile',
      movedAt: change.createdAt,
      lastPromptedAt: change.createdAt,
      pilePosition: getFreePilePositions(entries).end,
      startedOn: entry.state === 'shelf' ? entry.startedOn : null,
      fiveSlot: null,
      progress: 0,
    },
  ]);
}
