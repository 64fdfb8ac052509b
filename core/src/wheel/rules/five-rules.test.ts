import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('shelf', ['A', 'B', 'C', 'D', 'E', 'F', 'G']);
  ['A', 'B', 'C', 'D', 'E'].forEach((entryId) => addToFive(entryId));
});

function addToFive(entryId, options = {}) {
  return wheel.applyInput({ type: 'addToFive', entryId, ...options });
}

test('a swap puts the new book in the slot of the chosen one', () => {
  addToFive('F', { replacedEntryId: 'C' });

  expect(wheel.listIds('five')).toEqual(['A', 'B', 'F', 'D', 'E']);
});

test('an add that meets five full slots is refused', () => {
  expect(addToFive('F', { preferredSlot: 3 })).toBe('fiveFull');
});

test("a stale swap does not evict the slot's new holder", () => {
  addToFive('F', { replacedEntryId: 'C' });

  addToFive('G', { replacedEntryId: 'C' });

  expect(wheel.listIds('five')).toEqual(['A', 'B', 'F', 'D', 'E']);
});

test('a book fills only one slot', () => {
  wheel.applyInput({ type: 'removeFromFive', entryId: 'E' });

  addToFive('A');

  expect(wheel.listIds('five')).toEqual(['A', 'B', 'C', 'D', null]);
});

test.each([{ type: 'moveToPile' }, { type: 'setPrivacy', isPrivate: true }])(
  '$type frees the slot, and the book cannot refill it',
  (input) => {
    wheel.applyInput({ ...input, entryId: 'B' });

    addToFive('B');

    expect(wheel.listIds('five')).toEqual(['A', null, 'C', 'D', 'E']);
  },
);

test('moving a book to a filled slot exchanges the two', () => {
  const model = createWheelModel();
  model.addBooks('shelf', ['A', 'B']);
  model.applyInput({ type: 'addToFive', entryId: 'A' });
  model.applyInput({ type: 'addToFive', entryId: 'B', preferredSlot: 4 });

  model.applyInput({ type: 'moveInFive', entryId: 'A', slot: 4 });

  expect(model.listIds('five')).toEqual(['B', null, null, 'A', null]);
});
