import { expect, test } from 'vitest';
import { formatReasonPrefix } from './match-labels';

test.each([
  [2, 'Only you two have read'],
  [3, "You're two of only 3 readers of"],
  [10, "You're two of only 10 readers of"],
  [11, "You've both read"],
])('a book with %i readers gives the reason "%s"', (readerCount, expected) => {
  expect(formatReasonPrefix({ kind: 'bothRead', readerCount })).toBe(expected);
});

test('a rare book that both are still reading is not called read', () => {
  expect(formatReasonPrefix({ kind: 'bothReading', readerCount: 2 })).toBe(
    'You are both reading',
  );
});
