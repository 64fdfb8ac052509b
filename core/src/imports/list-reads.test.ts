import { expect, test } from 'vitest';
import { readCsv, readGoodreadsRow } from '../../../test/support/imports-csv';
import { listReads } from './list-reads';

function describeReads(row, target = row.target) {
  return listReads(row, target).map(({ startedOn, endedOn, outcome }) =>
    [outcome ?? 'current', startedOn && `from ${startedOn}`, endedOn]
      .filter(Boolean)
      .join(' '),
  );
}

test.each([
  ['read', '3', '2024/03/02', ['finished', 'finished', 'finished 2024-03-02']],
  ['read', '0', '', ['finished']],
  ['read', '2024', '', ['finished']],
  ['to-read', '0', '', []],
  ['to-read', '1', '2024/03/02', ['finished 2024-03-02']],
  ['currently-reading', '1', '', ['current']],
  ['currently-reading', '2', '2024/03/02', ['finished 2024-03-02', 'current']],
  ['did-not-finish', '1', '', ['stopped']],
  ['did-not-finish', '1', '2024/03/02', ['stopped 2024-03-02']],
])(
  'a Goodreads row "%s" with the count %s and the date "%s" has the reads %j',
  (status, count, date, expected) => {
    const row = readGoodreadsRow({
      'Exclusive Shelf': status,
      'Read Count': count,
      'Date Read': date,
    });

    expect(describeReads(row)).toEqual(expected);
  },
);

test.each([
  ['stopped', ['stopped 2024-03-02']],
  ['shelf', ['finished 2024-03-02']],
])(
  'an unknown status that the member sends to %s has the reads %j',
  (target, expected) => {
    const row = readGoodreadsRow({
      'Exclusive Shelf': 'wont-finish',
      'Read Count': '1',
      'Date Read': '2024/03/02',
    });

    expect(describeReads(row, target)).toEqual(expected);
  },
);

test('each StoryGraph range is a read, and the last date adds none', () => {
  const { rows } = readCsv([
    'Title,Authors,Read Status,Last Date Read,Dates Read,Read Count',
    'Emma,Jane Austen,currently-reading,2025/02/05,"2026/06/01-, 2025/01/25-2025/02/05, 2020/01/09",2',
  ]);

  expect(describeReads(rows[0])).toEqual([
    'finished 2020-01-09',
    'finished from 2025-01-25 2025-02-05',
    'current from 2026-06-01',
  ]);
});

test("BookWyrm's stop date ends a stopped read", () => {
  const { rows } = readCsv([
    'title,author_text,start_date,finish_date,stopped_date,shelf',
    'Ulysses,James Joyce,2025-03-12,,2025-03-21,stopped-reading',
  ]);

  expect(describeReads(rows[0])).toEqual([
    'stopped from 2025-03-12 2025-03-21',
  ]);
});
