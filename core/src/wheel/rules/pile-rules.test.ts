import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';
import { isPromptDue } from '../prompts';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('pile', ['A', 'B', 'C'], '2024-05-01');
});

function listDueIds(date) {
  const now = new Date(`${date}T12:00`);
  return wheel
    .listIds('pile')
    .filter((id) => isPromptDue(wheel.entries.get(id), now));
}

test.each([
  ['C', 'front', ['C', 'A', 'B']],
  ['C', 'earlier', ['A', 'C', 'B']],
  ['A', 'later', ['B', 'A', 'C']],
  ['A', 'earlier', ['A', 'B', 'C']],
  ['C', 'later', ['A', 'B', 'C']],
])('moving %s %s gives %j', (entryId, direction, expectedPile) => {
  wheel.applyInput({ type: 'reorderPile', entryId, direction });

  expect(wheel.listIds('pile')).toEqual(expectedPile);
});

test('a prompt is due on the 60th day and not before', () => {
  expect(listDueIds('2024-06-29')).toEqual([]);
  expect(listDueIds('2024-06-30')).toEqual(['A', 'B', 'C']);
});

test('"Keep" restarts the interval of one book', () => {
  wheel.applyInput({ type: 'keepOnPile', entryId: 'B' }, '2024-07-01');

  expect(listDueIds('2024-08-29')).toEqual(['A', 'C']);
});

test('"Keep all" restarts the interval of the due books only', () => {
  wheel.addBooks('pile', ['D'], '2024-06-01');

  wheel.applyInput({ type: 'keepAllOnPile' }, '2024-07-01');

  expect(listDueIds('2024-08-01')).toEqual(['D']);
});

test('"Move to pile" starts the interval', () => {
  wheel.addBooks('reading', ['D'], '2020-01-01');

  wheel.applyInput({ type: 'moveToPile', entryId: 'D' }, '2024-07-01');

  expect(listDueIds('2024-07-02')).toEqual(['A', 'B', 'C']);
});
