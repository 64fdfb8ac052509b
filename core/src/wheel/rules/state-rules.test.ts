import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('reading', ['A'], '2024-03-10');
});

function markRead(finishedOn) {
  return wheel.applyInput({ type: 'markRead', entryId: 'A', finishedOn });
}

test('a finished book keeps its start and gains its finish', () => {
  markRead('2024-03-20');

  expect(wheel.entries.get('A')).toMatchObject({
    state: 'shelf',
    startedOn: '2024-03-10',
    finishedOn: '2024-03-20',
  });
});

test.each([
  ['2024-06-15', null],
  ['2024-06', null],
  ['2024-06-16', 'futureDate'],
  ['2024-07', 'futureDate'],
])('on 15 June 2024, a finish of %s has the refusal %s', (date, refusal) => {
  expect(markRead(date)).toBe(refusal);
});

test('reading again keeps the old finish date', () => {
  markRead('2024-03-20');

  wheel.applyInput({ type: 'readAgain', entryId: 'A' }, '2024-05-01');

  expect(wheel.entries.get('A')).toMatchObject({
    state: 'reading',
    startedOn: '2024-05-01',
    finishedOn: '2024-03-20',
  });
});

test('a stale "Start reading" leaves a shelved book on the shelf', () => {
  markRead('2024-03-20');

  wheel.applyInput({ type: 'startReading', entryId: 'A' });

  expect(wheel.listIds('shelf')).toEqual(['A']);
});

test('a stale "Mark read" keeps the first finish date', () => {
  markRead('2024-03-20');

  markRead('2024-06-15');

  expect(wheel.entries.get('A').finishedOn).toBe('2024-03-20');
});

test('"Already read" on a book moved from the shelf keeps its dates', () => {
  markRead('2024-03-20');
  wheel.applyInput({ type: 'moveToPile', entryId: 'A' });

  markRead(null);

  expect(wheel.entries.get('A')).toMatchObject({
    startedOn: '2024-03-10',
    finishedOn: '2024-03-20',
  });
});

test('a book moved to the pile goes to its end', () => {
  wheel.addBooks('pile', ['B', 'C']);

  wheel.applyInput({ type: 'moveToPile', entryId: 'A' });

  expect(wheel.listIds('pile')).toEqual(['B', 'C', 'A']);
});

test('the shelf runs from the newest finish to "long ago"', () => {
  wheel.addBooks('shelf', ['Long ago', 'April']);
  wheel.applyInput({
    type: 'setDates',
    entryId: 'April',
    finishedOn: '2024-04',
  });

  markRead('2024-03-20');

  expect(wheel.listIds('shelf')).toEqual(['April', 'A', 'Long ago']);
});
