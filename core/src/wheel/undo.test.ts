import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../test/support/wheel-model';
import { createUndoInput } from './undo';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('pile', ['First', 'Second', 'Third'], '2024-01-05');
  wheel.addBooks('reading', ['Current'], '2024-03-10');
  wheel.addBooks('shelf', ['Shelved', 'Spare'], '2024-02-01');
  wheel.applyInput({
    type: 'setPage',
    entryId: 'Current',
    page: 50,
    pageCount: 200,
  });
  wheel.applyInput({ type: 'addToFive', entryId: 'Current', preferredSlot: 2 });
  wheel.applyInput({ type: 'addToFive', entryId: 'Shelved', preferredSlot: 4 });
});

/** Applies `input`, and returns the input that undoes it. */
function applyWithUndo(input) {
  const before = wheel.entries.get(input.entryId);
  wheel.applyInput(input);
  return createUndoInput(input, before, wheel.entries.get(input.entryId));
}

test.each([
  { type: 'startReading', entryId: 'Second' },
  { type: 'markRead', entryId: 'Second', finishedOn: null },
  { type: 'keepOnPile', entryId: 'Second' },
  { type: 'reorderPile', entryId: 'Third', direction: 'front' },
  { type: 'reorderPile', entryId: 'First', direction: 'later' },
  { type: 'markRead', entryId: 'Current', finishedOn: '2024-06-15' },
  { type: 'stopReading', entryId: 'Current' },
  { type: 'moveToPile', entryId: 'Current' },
  { type: 'moveToPile', entryId: 'Shelved' },
  { type: 'readAgain', entryId: 'Shelved' },
  { type: 'setPrivacy', entryId: 'Shelved', isPrivate: true },
  { type: 'addToFive', entryId: 'Spare', replacedEntryId: 'Shelved' },
  { type: 'removeFromFive', entryId: 'Shelved' },
])('undoing $type on $entryId restores the whole wheel', (input) => {
  const entriesBefore = new Map(wheel.entries);
  const undoInput = applyWithUndo(input);
  expect(wheel.entries).not.toEqual(entriesBefore);

  wheel.applyInput(undoInput);

  expect(wheel.entries).toEqual(entriesBefore);
});

test('undoing a move keeps a rating that was given since', () => {
  const undoInput = applyWithUndo({
    type: 'markRead',
    entryId: 'Current',
    finishedOn: null,
  });
  wheel.applyInput({ type: 'setRating', entryId: 'Current', rating: 4.5 });

  wheel.applyInput(undoInput);

  expect(wheel.entries.get('Current')).toMatchObject({
    state: 'reading',
    rating: 4.5,
  });
});

test('an Undo is refused once the book has moved again', () => {
  const undoInput = applyWithUndo({ type: 'startReading', entryId: 'First' });
  wheel.applyInput({ type: 'markRead', entryId: 'First', finishedOn: null });

  expect(wheel.applyInput(undoInput)).toBe('entryChanged');
});
