import {
  NO_EFFECT,
  REFUSALS,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { hasFutureDate, isFinishBeforeStart } from '../reading-dates';
import type { ChangeOfType } from '../wheel-change';
import type { WheelEntry } from '../wheel-entry';

export function setNote(
  entry: WheelEntry,
  change: ChangeOfType<'setNote'>,
): ChangeResult {
  const note = change.note === '' ? null : change.note;
  const isOverwritingUnseenNote =
    entry.note !== null &&
    entry.note !== change.expectedNote &&
    entry.note !== note;
  if (isOverwritingUnseenNote) {
    return refuseChange(REFUSALS.noteChanged);
  }
  const isNoteShared = note !== null && change.isNoteShared;
  return saveEntries([{ ...entry, note, isNoteShared }]);
}

export function setDates(
  entry: WheelEntry,
  change: ChangeOfType<'setDates'>,
): ChangeResult {
  if (hasFutureDate(change, change.localDate)) {
    return refuseChange(REFUSALS.futureDate);
  }
  const { startedOn = entry.startedOn, finishedOn = entry.finishedOn } = change;
  const datedEntry = { ...entry, startedOn, finishedOn };
  // During a reread, `finishedOn` belongs to the previous read.
  if (entry.state === 'shelf' && isFinishBeforeStart(datedEntry)) {
    return refuseChange(REFUSALS.finishBeforeStart);
  }
  return saveEntries([datedEntry]);
}

export function setPrivacy(
  entry: WheelEntry,
  { isPrivate }: ChangeOfType<'setPrivacy'>,
): ChangeResult {
  const fiveSlot = isPrivate ? null : entry.fiveSlot;
  return saveEntries([{ ...entry, isPrivate, fiveSlot }]);
}

export function setProgress(
  entry: WheelEntry,
  { progress }: ChangeOfType<'setProgress'>,
): ChangeResult {
  return entry.state === 'reading'
    ? saveEntries([{ ...entry, progress }])
    : NO_EFFECT;
}
