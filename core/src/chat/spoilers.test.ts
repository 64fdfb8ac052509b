import { expect, test } from 'vitest';
import { isSpoilerFor } from './spoilers';

const author = { id: 'ada', displayName: 'Ada' };

test.each([
  [0, 0, false],
  [50, 49, true],
  [50, 50, false],
  [100, 99, true],
])(
  'a mark of %i at progress %i is a spoiler: %s',
  (spoilerPercent, progress, expected) => {
    expect(
      isSpoilerFor({ memberId: 'ben', progress }, { author, spoilerPercent }),
    ).toBe(expected);
  },
);

test('a message is never a spoiler for its author', () => {
  expect(
    isSpoilerFor(
      { memberId: 'ada', progress: 0 },
      { author, spoilerPercent: 100 },
    ),
  ).toBe(false);
});
