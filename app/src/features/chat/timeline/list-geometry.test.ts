import { expect, test } from 'vitest';
import { getTargetOffset, listVisibleIndexes } from './list-geometry';

const geometry = { rowHeights: Array(10).fill(100), viewportHeight: 300 };

test.each([
  [0, 0],
  [5, 356],
])('the row at index %i is reached at offset %i', (index, expected) => {
  expect(getTargetOffset(geometry, index)).toBe(expected);
});

test('a row that barely shows is not on screen', () => {
  expect(listVisibleIndexes(geometry, 190)).toEqual([2, 3, 4]);
});
