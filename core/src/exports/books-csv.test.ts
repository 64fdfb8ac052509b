import { expect, test } from 'vitest';
import { readCsv } from '../../../test/support/imports-csv';
import { createTestEntry } from '../../../test/support/wheel-contents';
import { formatBooksCsvFiles } from './books-csv';

test.each([
  [5000, [5000]],
  [5001, [5000, 1]],
])(
  '%i books are written as files of %j rows',
  (entryCount, expectedRowCounts) => {
    const files = formatBooksCsvFiles(
      Array(entryCount).fill(createTestEntry({})),
    );

    expect(files.map((file) => readCsv(file).rows.length)).toEqual(
      expectedRowCounts,
    );
  },
);
