import { canFillFiveSlot } from './five';
import { dropReversedStart, hasFinishedBefore, withReads } from './reads';
import { MAX_PROGRESS, type Read, type WheelEntry } from './wheel-entry';

/** An entry's own fields: everything except its id and its book. */
export type EntryFields = Omit<WheelEntry, 'id' | 'book'>;

export type NewEntryFields = Pick<EntryFields, 'state' | 'isPrivate'> &
  Partial<EntryFields>;

/**
 * The ids of the reads that a state implies. A read's id is unique only within
 * its entry, and migration 0011 gives the same ids to the first release's reads.
 */
const IMPLIED_ENDED_READ_ID = '00000000-0000-4000-8000-000000000001';
const IMPLIED_CURRENT_READ_ID = '00000000-0000-4000-8000-000000000002';

/** Lists the reads of a record that has only a state and one pair of dates. */
function listImpliedReads({
  state,
  startedOn = null,
  finishedOn = null,
}: Pick<NewEntryFields, 'state' | 'startedOn' | 'finishedOn'>): Read[] {
  const endedRead: Read = {
    id: IMPLIED_ENDED_READ_ID,
    startedOn,
    endedOn: finishedOn,
    outcome: 'finished',
  };
  const earlierReads = finishedOn === null ? [] : [endedRead];
  switch (state) {
    case 'pile':
      return earlierReads;
    case 'reading':
      return [
        ...earlierReads.map((read) => ({ ...read, startedOn: null })),
        {
          id: IMPLIED_CURRENT_READ_ID,
          startedOn,
          endedOn: null,
          outcome: null,
        },
      ];
    case 'shelf':
      return [endedRead];
    case 'stopped':
      return [{ ...endedRead, outcome: 'stopped' }];
  }
}

/**
 * Makes an entry's state and reads agree: only `reading` has a current read, a
 * shelved book has a finished one, and a stopped book has only stopped ones.
 */
export function reconcileReads<Fields extends Pick<EntryFields, 'state'>>(
  fields: Fields,
  givenReads: Read[],
): Fields & Pick<EntryFields, 'reads' | 'startedOn' | 'finishedOn'> {
  const endedReads = givenReads.filter((read) => read.outcome !== null);
  const currentReads = givenReads.filter((read) => read.outcome === null);
  const hasFinished = hasFinishedBefore({ reads: endedReads });
  const state =
    fields.state === 'stopped' && hasFinished ? 'shelf' : fields.state;
  const hasRequiredRead = {
    pile: true,
    reading: currentReads.length > 0,
    shelf: hasFinished,
    stopped: endedReads.length > 0,
  }[state];
  const reads = [
    ...endedReads.map(dropReversedStart),
    ...(state === 'reading' ? currentReads.slice(0, 1) : []),
    ...(hasRequiredRead ? [] : listImpliedReads({ state })),
  ];
  return withReads({ ...fields, state }, assignUniqueIds(reads));
}

/** Two entries that are combined may each have a read with an implied id. */
function assignUniqueIds(reads: Read[]): Read[] {
  const usedIds = new Set<string>();
  return reads.map((read) => {
    let { id } = read;
    for (let counter = 1; usedIds.has(id); counter += 1) {
      id = String(counter).padStart(8, '0') + read.id.slice(8);
    }
    usedIds.add(id);
    return { ...read, id };
  });
}

/** Fills in a new entry's fields, dropping values that its state cannot have. */
export function createEntryFields(
  fields: NewEntryFields,
  addedAt: string,
  pilePosition: number,
): EntryFields {
  const { isPrivate, note = null, review = null } = fields;
  const { state, reads, startedOn, finishedOn } = reconcileReads(
    { state: fields.state },
    fields.reads ?? listImpliedReads(fields),
  );
  const isPartlyRead = state === 'reading' || state === 'stopped';
  const defaultProgress = state === 'shelf' ? MAX_PROGRESS : 0;
  return {
    state,
    reads,
    startedOn,
    finishedOn,
    pilePosition: state === 'pile' ? pilePosition : null,
    fiveSlot: canFillFiveSlot({ state, isPrivate })
      ? (fields.fiveSlot ?? null)
      : null,
    note,
    isNoteShared: note !== null && fields.isNoteShared === true,
    rating: fields.rating ?? null,
    review,
    isReviewShared: review !== null && fields.isReviewShared === true,
    isReviewSpoiler: review !== null && fields.isReviewSpoiler === true,
    tags: fields.tags ?? [],
    isPrivate,
    isBookPinned: fields.isBookPinned === true,
    progress: isPartlyRead ? (fields.progress ?? 0) : defaultProgress,
    progressPage: isPartlyRead ? (fields.progressPage ?? null) : null,
    mergeNotice: null,
    addedAt: fields.addedAt ?? addedAt,
    movedAt: fields.movedAt ?? addedAt,
    lastPromptedAt: fields.lastPromptedAt ?? null,
  };
}
