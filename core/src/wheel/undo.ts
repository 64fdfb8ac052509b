import type { ChangeInput } from './wheel-change';
import type { Read, WheelEntry } from './wheel-entry';

const OPPOSITE_DIRECTIONS = { earlier: 'later', later: 'earlier' } as const;

export function createRestoreInput(entry: WheelEntry): ChangeInput {
  return {
    type: 'restoreEntry',
    entryId: entry.id,
    book: entry.book,
    fields: entry,
  };
}

function isSameRead(first: Read, second: Read): boolean {
  return (
    first.id === second.id &&
    first.startedOn === second.startedOn &&
    first.endedOn === second.endedOn &&
    first.outcome === second.outcome
  );
}

function createUndoMoveInput(
  before: WheelEntry,
  after: WheelEntry,
  undoneChangeId: string | undefined,
): ChangeInput {
  const { state, pilePosition, fiveSlot, progress, progressPage } = before;
  const { movedAt, lastPromptedAt } = before;
  return {
    type: 'undoMove',
    entryId: before.id,
    undoneChangeId,
    expectedState: after.state,
    previous: {
      state,
      pilePosition,
      fiveSlot,
      progress,
      progressPage,
      movedAt,
      lastPromptedAt,
    },
    previousReads: before.reads.filter(
      (read) => !after.reads.some((other) => isSameRead(read, other)),
    ),
    addedReadIds: after.reads
      .map((read) => read.id)
      .filter((id) => !before.reads.some((read) => read.id === id)),
  };
}

/**
 * Returns the change that reverts `input`, given its entry before and
 * after it. Returns null for a change that has no Undo.
 */
export function createUndoInput(
  input: ChangeInput & { id?: string },
  before: WheelEntry,
  after: WheelEntry = before,
): ChangeInput | null {
  const { id: entryId, isPrivate, fiveSlot } = before;
  switch (input.type) {
    case 'removeEntry':
      return createRestoreInput(before);
    case 'startReading':
    case 'readAgain':
    case 'markRead':
    case 'stopReading':
    case 'moveToPile':
    case 'keepOnPile':
      return createUndoMoveInput(before, after, input.id);
    case 'reorderPile':
      return input.direction === 'front'
        ? createUndoMoveInput(before, after, input.id)
        : {
            type: 'reorderPile',
            entryId,
            direction: OPPOSITE_DIRECTIONS[input.direction],
          };
    case 'setPrivacy':
      return {
        type: 'setPrivacy',
        entryId,
        isPrivate,
        previousFiveSlot: fiveSlot,
        undoneChangeId: input.id,
      };
    case 'addToFive':
      return input.replacedEntryId
        ? {
            type: 'addToFive',
            entryId: input.replacedEntryId,
            replacedEntryId: entryId,
          }
        : null;
    case 'removeFromFive':
      return {
        type: 'addToFive',
        entryId,
        preferredSlot: fiveSlot ?? undefined,
      };
    default:
      return null;
  }
}
