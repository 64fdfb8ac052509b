import { expect, test } from 'vitest';
import { readCsv, readGoodreadsRow } from '../../../test/support/imports-csv';
import { groupRows } from './group-rows';
import { listOmissions } from './import-notices';
import { createDefaultChoice, updateChoices } from './row-choices';
import { DEFAULT_IMPORT_OPTIONS, buildImportEntries } from './build-entries';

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
  return buildImportEntries(rows, choices, {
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
    buildImportEntries(rows, choices).filter(
      (entry) => entry.state === 'reading',
    ),
  ).toMatchObject([
    { book: { title: 'Abandoned' } },
    { book: { title: 'Dropped' } },
  ]);
});

test('isAllPrivate makes every entry private', () => {
  const entries = buildImportEntries(rows, defaultChoices, {
    ...DEFAULT_IMPORT_OPTIONS,
    isAllPrivate: true,
  });
  expect(entries.map((entry) => entry.isPrivate)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('the kinds that the member leaves out are not part of the request', () => {
  const options = {
    ...DEFAULT_IMPORT_OPTIONS,
    omittedKinds: ['reviews', 'notes'],
  };

  expect(
    JSON.stringify(buildImportEntries(rows, defaultChoices, options)),
  ).not.toContain('secret');
});

function buildEntry(cells, omittedKinds = []) {
  const row = readGoodreadsRow(cells);
  const options = { ...DEFAULT_IMPORT_OPTIONS, omittedKinds };
  return buildImportEntries([row], [createDefaultChoice(row)], options)[0];
}

test('leaving out earlier reads keeps the latest one', () => {
  const entry = buildEntry({ 'Read Count': '3', 'Date Read': '2024/03/02' }, [
    'earlierReads',
  ]);

  expect(entry.reads).toEqual([
    { startedOn: null, endedOn: '2024-03-02', outcome: 'finished' },
  ]);
});

test('a note that is too long moves whole into the private review', () => {
  const note = 'n'.repeat(3000);

  expect(
    buildEntry({ 'My Review': 'Sharp', 'Private Notes': note }),
  ).toMatchObject({
    note: null,
    review: `Sharp\n\n${note}`,
    isReviewShared: false,
  });
});

test('cutting a review is reported', () => {
  const row = readGoodreadsRow({ 'My Review': 'r'.repeat(50_000) });

  expect(listOmissions({ rows: [row], untitledRowCount: 0 })).toEqual([
    'We kept only the first 40,000 characters of a review on 1 book.',
  ]);
});
