import { expect, test } from 'vitest';
import { readCsv } from '../../../test/support/imports-csv';
import { groupRows } from './group-rows';
import { createDefaultChoice, updateChoices } from './row-choices';
import { DEFAULT_IMPORT_OPTIONS, selectEntries } from './select-entries';

const { rows } = readCsv([
  'Title,Author,Exclusive Shelf,Bookshelves with positions,My Review,Private Notes',
  'Unranked,Ann Other,to-read,,,',
  'Second,Ann Other,to-read,to-read (#10),secret review,secret note',
  'First,Ann Other,to-read,to-read (#9),,',
  'Dam\uFFFDged,Ann Other,read,,,',
  'Abandoned,Ann Other,wont-finish,,,',
  'Finished,Ann Other,read,,,',
  'Dropped,Ann Other,Wont-Finish,,,',
]);
const defaultChoices = rows.map(createDefaultChoice);

function listTitles(choices, options) {
  return selectEntries(rows, choices, {
    ...DEFAULT_IMPORT_OPTIONS,
    ...options,
  }).map((entry) => entry.book.title);
}

test('rows are grouped by target, then by unknown status, then by defect', () => {
  expect(groupRows(rows)).toMatchObject([
    { value: 'shelf', rowIndexes: [5] },
    { value: 'pile', rowIndexes: [0, 1, 2] },
    { value: 'wont-finish', rowIndexes: [4, 6] },
    { value: 'damagedText', rowIndexes: [3] },
  ]);
});

test('by default, intact rows with a known status are selected in file order', () => {
  expect(listTitles(defaultChoices)).toEqual([
    'Unranked',
    'Second',
    'First',
    'Finished',
  ]);
});

test('the Goodreads order sorts by position, with unranked rows last', () => {
  expect(listTitles(defaultChoices, { pileOrder: 'goodreads' })).toEqual([
    'First',
    'Second',
    'Unranked',
    'Finished',
  ]);
});

test('a row without a target cannot be selected', () => {
  const choices = updateChoices(defaultChoices, [4], { isSelected: true });
  expect(choices[4].isSelected).toBe(false);
});

test('one change gives a whole group its target', () => {
  const choices = updateChoices(defaultChoices, [4, 6], {
    isSelected: true,
    target: 'reading',
  });
  expect(
    selectEntries(rows, choices).filter((entry) => entry.state === 'reading'),
  ).toMatchObject([
    { book: { title: 'Abandoned' } },
    { book: { title: 'Dropped' } },
  ]);
});

test('isAllPrivate makes every entry private', () => {
  const entries = selectEntries(rows, defaultChoices, {
    pileOrder: 'file',
    isAllPrivate: true,
  });
  expect(entries.map((entry) => entry.isPrivate)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('reviews and private notes are not part of the request', () => {
  expect(JSON.stringify(selectEntries(rows, defaultChoices))).not.toContain(
    'secret',
  );
});
