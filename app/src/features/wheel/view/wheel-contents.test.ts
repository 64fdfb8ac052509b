import { describe, expect, it } from 'vitest';
import {
  createContents,
  createDisplayedEntry,
} from '../../../../../test/support/wheel-contents';
import {
  findRimIndex,
  getFocusedEntry,
  getRimRange,
  listRimWindow,
} from './wheel-contents';

const CONTENTS = createContents([
  createDisplayedEntry('Older', 'shelf', { finishedOn: '2020-01' }),
  createDisplayedEntry('Newer', 'shelf', { finishedOn: '2024-01' }),
  createDisplayedEntry('Current', 'reading'),
  createDisplayedEntry('First', 'pile'),
  createDisplayedEntry('Second', 'pile'),
]);

describe('listRimWindow', () => {
  it('runs from the oldest finish to the end of the pile', () => {
    const items = listRimWindow(CONTENTS, 0, 18);

    expect(items.map(({ rimIndex, entry }) => [rimIndex, entry.id])).toEqual([
      [-2, 'Older'],
      [-1, 'Newer'],
      [1, 'First'],
      [2, 'Second'],
    ]);
  });

  it('lists only the books near the centre of a large library', () => {
    const contents = createContents(
      Array.from({ length: 5000 }, (_, index) =>
        createDisplayedEntry(`Book ${index}`, 'pile'),
      ),
    );

    expect(listRimWindow(contents, 2500, 18)).toHaveLength(37);
  });
});

describe('getFocusedEntry', () => {
  it('is the current read at rest', () => {
    expect(getFocusedEntry(CONTENTS, 0)?.id).toBe('Current');
  });

  it('is the front of the pile at rest when nothing is being read', () => {
    expect(getFocusedEntry({ ...CONTENTS, reading: [] }, 0)?.id).toBe('First');
  });
});

describe('getRimRange', () => {
  it('includes the entries that are still loading', () => {
    const unloadedCounts = { pile: 100, shelf: 4000 };

    expect(getRimRange({ ...CONTENTS, unloadedCounts })).toEqual({
      min: -4002,
      max: 102,
    });
  });

  it('ends at the newest finish when the pile is empty', () => {
    expect(getRimRange({ ...CONTENTS, pile: [], reading: [] })).toEqual({
      min: -2,
      max: -1,
    });
  });

  it('has one index when the rim is empty', () => {
    expect(getRimRange(createContents([]))).toEqual({ min: 0, max: 0 });
  });
});

describe('findRimIndex', () => {
  it.each([
    ['Second', 2],
    ['Older', -2],
    ['Current', null],
  ])('finds %s at %s', (entryId, expected) => {
    expect(findRimIndex(CONTENTS, entryId)).toBe(expected);
  });
});
