import { expect, test } from 'vitest';
import { getReadingProgress, isSpoilerFor } from './spoilers';

const author = { id: 'ada', displayName: 'Ada' };

test.each([
  [0, 0, false],
  [2, 1, true],
  [2, 2, false],
  [4, 3, true],
])(
  'level %i at progress %i is a spoiler: %s',
  (spoilerLevel, progress, expected) => {
    expect(
      isSpoilerFor({ memberId: 'ben', progress }, { author, spoilerLevel }),
    ).toBe(expected);
  },
);

test('a message is never a spoiler for its author', () => {
  expect(
    isSpoilerFor({ memberId: 'ada', progress: 0 }, { author, spoilerLevel: 4 }),
  ).toBe(false);
});

test('a shelf book counts as finished whatever its stored progress', () => {
  expect(getReadingProgress({ state: 'shelf', progress: 0 })).toBe(4);
});
