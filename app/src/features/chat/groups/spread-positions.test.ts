import { expect, test } from 'vitest';
import { spreadPositions } from './spread-positions';

test.each([
  [
    [10, 50],
    [10, 50],
  ],
  [
    [0, 0, 5],
    [0, 10, 20],
  ],
  [
    [95, 100, 100],
    [80, 90, 100],
  ],
])('%j is spread to %j', (positions, expected) => {
  expect(spreadPositions(positions, 10, 100)).toEqual(expected);
});
