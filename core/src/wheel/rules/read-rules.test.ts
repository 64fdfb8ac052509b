import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';
import { getSpoilerProgress } from '../progress';

const FIRST_READ = {
  startedOn: '2024-03-10',
  endedOn: '2024-03-20',
  outcome: 'finished',
};

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('reading', ['A', 'B'], '2024-03-10');
  applyEdit({ type: 'markRead', finishedOn: '2024-03-20' });
});

function applyEdit(edit, localDate?: string) {
  return wheel.applyInput({ entryId: 'A', ...edit }, localDate);
}

function getEntry(entryId = 'A') {
  return wheel.entries.get(entryId);
}

test('finishing a reread keeps the first read', () => {
  applyEdit({ type: 'readAgain' }, '2024-05-01');

  applyEdit({ type: 'markRead', finishedOn: '2024-05-09' });

  expect(getEntry()).toMatchObject({
    startedOn: '2024-05-01',
    finishedOn: '2024-05-09',
    reads: [FIRST_READ, { startedOn: '2024-05-01', endedOn: '2024-05-09' }],
  });
});

test('"Move to pile" and then "Mark read" keeps the first read', () => {
  applyEdit({ type: 'moveToPile' });

  applyEdit({ type: 'markRead', finishedOn: '2024-06-01' });

  expect(getEntry().reads).toMatchObject([
    FIRST_READ,
    { startedOn: null, endedOn: '2024-06-01' },
  ]);
});

test('"Already read" on a book that was read before adds no read', () => {
  applyEdit({ type: 'moveToPile' });

  applyEdit({ type: 'markRead', finishedOn: null });

  expect(getEntry().reads).toMatchObject([FIRST_READ]);
});

test('stopping a first read takes the book out of the five', () => {
  applyEdit({ type: 'addToFive', entryId: 'B' });

  applyEdit({ type: 'stopReading', entryId: 'B' });

  expect(getEntry('B')).toMatchObject({
    state: 'stopped',
    fiveSlot: null,
    finishedOn: null,
    reads: [
      { startedOn: '2024-03-10', endedOn: '2024-06-15', outcome: 'stopped' },
    ],
  });
});

test('stopping a reread returns the book to the shelf with its first dates', () => {
  applyEdit({ type: 'readAgain' });

  applyEdit({ type: 'stopReading' });

  expect(getEntry()).toMatchObject({
    state: 'shelf',
    startedOn: '2024-03-10',
    finishedOn: '2024-03-20',
  });
});

test('an added earlier read sorts first and leaves the dates of the entry', () => {
  const read = {
    id: 'old',
    startedOn: null,
    endedOn: '2010-07',
    outcome: 'finished',
  };

  applyEdit({ type: 'saveRead', read });

  expect(getEntry()).toMatchObject({
    finishedOn: '2024-03-20',
    reads: [read, FIRST_READ],
  });
});

test('marking the only read as stopped takes the book off the shelf', () => {
  applyEdit({
    type: 'saveRead',
    read: { ...getEntry().reads[0], outcome: 'stopped' },
  });

  expect(wheel.listIds('stopped')).toEqual(['A']);
});

test('a stale edit of the current read does not reopen it', () => {
  const [currentRead] = getEntry('B').reads;
  applyEdit({ type: 'markRead', entryId: 'B', finishedOn: '2024-04-01' });

  applyEdit({
    type: 'saveRead',
    entryId: 'B',
    read: { ...currentRead, startedOn: '2024-03-01' },
  });

  expect(getEntry('B').reads).toMatchObject([
    { startedOn: '2024-03-01', endedOn: '2024-04-01', outcome: 'finished' },
  ]);
});

test("a shelved book's only read cannot be removed", () => {
  expect(
    applyEdit({ type: 'removeRead', readId: getEntry().reads[0].id }),
  ).toBe('readRequired');
});

test('a page becomes a percentage that is rounded down', () => {
  applyEdit({ type: 'setPage', entryId: 'B', page: 299, pageCount: 300 });

  expect(getEntry('B')).toMatchObject({ progress: 99, progressPage: 299 });
});

test('a page past the end is refused', () => {
  expect(
    applyEdit({ type: 'setPage', entryId: 'B', page: 301, pageCount: 300 }),
  ).toBe('pagePastEnd');
});

test('nothing is a spoiler during a reread', () => {
  applyEdit({ type: 'readAgain' });

  expect(getSpoilerProgress(getEntry())).toBe(100);
});
