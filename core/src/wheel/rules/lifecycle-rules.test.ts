import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('pile', ['A', 'B', 'C']);
  wheel.addBooks('reading', ['R', 'S']);
});

/** Returns the input that undoes the removal. */
function removeEntry(entryId) {
  const { book, ...fields } = wheel.entries.get(entryId);
  wheel.applyInput({ type: 'removeEntry', entryId, expected: fields });
  return { type: 'restoreEntry', entryId, book, fields };
}

test('adding a book twice is refused', () => {
  const book = { id: 'A', title: 'A', authors: [] };

  expect(
    wheel.applyInput({ type: 'addBook', entryId: 'new', book, state: 'shelf' }),
  ).toBe('alreadyOnWheel');
});

test('a stale "Off the pile" keeps a book that has since been shelved', () => {
  const expected = wheel.entries.get('A');
  wheel.applyInput({ type: 'markRead', entryId: 'A', finishedOn: null });

  wheel.applyInput({ type: 'removeEntry', entryId: 'A', expected });

  expect(wheel.listIds('shelf')).toEqual(['A']);
});

test('undo restores the note, the dates and the five slot', () => {
  wheel.applyInput({ type: 'addToFive', entryId: 'R', preferredSlot: 4 });
  wheel.applyInput({
    type: 'setNote',
    entryId: 'R',
    note: 'Slow start',
    isNoteShared: false,
    expectedNote: null,
  });

  wheel.applyInput(removeEntry('R'), '2024-06-16');

  expect(wheel.entries.get('R')).toMatchObject({
    note: 'Slow start',
    startedOn: '2024-06-15',
    fiveSlot: 4,
  });
});

test('undo restores the pile position', () => {
  wheel.applyInput(removeEntry('B'));

  expect(wheel.listIds('pile')).toEqual(['A', 'B', 'C']);
});

test('undo does not share a pile position that has been reused', () => {
  const undoInput = removeEntry('C');
  wheel.addBooks('pile', ['D']);

  wheel.applyInput(undoInput);

  expect(wheel.entries.get('C').pilePosition).toBe(4);
});

test('undo takes another slot when its own has been filled', () => {
  wheel.applyInput({ type: 'addToFive', entryId: 'R' });
  const undoInput = removeEntry('R');
  wheel.applyInput({ type: 'addToFive', entryId: 'S' });

  wheel.applyInput(undoInput);

  expect(wheel.listIds('five')).toEqual(['S', 'R', null, null, null]);
});

test('a private add of a book that is already public makes it private', () => {
  const book = { id: 'A', title: 'A', authors: [] };

  const refusal = wheel.applyInput({
    type: 'addBook',
    entryId: 'new',
    book,
    state: 'pile',
    isPrivate: true,
  });

  expect(refusal).toBe('entryMadePrivate');
  expect(wheel.entries.get('A').isPrivate).toBe(true);
});
