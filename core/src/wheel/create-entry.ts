import { MAX_PROGRESS, type WheelEntry } from './wheel-entry';

/** An entry's own fields: everything except its id and its book. */
export type EntryFields = Omit<WheelEntry, 'id' | 'book'>;

export type NewEntryFields = Pick<
  WheelEntry,
  'state' | 'startedOn' | 'finishedOn' | 'isPrivate'
>;

/** Fills in a new entry's fields, dropping values that its state cannot have. */
export function createEntryFields(
  { state, startedOn, finishedOn, isPrivate }: NewEntryFields,
  addedAt: string,
  pilePosition: number,
): EntryFields {
  return {
    state,
    pilePosition: state === 'pile' ? pilePosition : null,
    startedOn: state === 'pile' ? null : startedOn,
    finishedOn: state === 'pile' ? null : finishedOn,
    fiveSlot: null,
    note: null,
    isNoteShared: false,
    isPrivate,
    progress: state === 'shelf' ? MAX_PROGRESS : 0,
    addedAt,
    movedAt: addedAt,
    lastPromptedAt: null,
  };
}
