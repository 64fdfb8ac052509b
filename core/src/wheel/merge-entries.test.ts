import { expect, test } from 'vitest';
import { createTestEntry } from '../../../test/support/wheel-contents';
import { mergeEntries } from './merge-entries';

function mergeFields(first, second) {
  return mergeEntries(createTestEntry(first), createTestEntry(second));
}

test('two finish dates are two reads, with different ids', () => {
  const { reads } = mergeFields(
    { finishedOn: '2024-03-20' },
    { finishedOn: '2019-05' },
  );

  expect(reads.map(({ endedOn }) => endedOn)).toEqual([
    '2019-05',
    '2024-03-20',
  ]);
  expect(reads[0].id).not.toBe(reads[1].id);
});

test('one finish date is one read, with the start that either gave', () => {
  const { reads } = mergeFields(
    { finishedOn: '2024-03-20' },
    { startedOn: '2024-03-01', finishedOn: '2024-03-20' },
  );

  expect(reads).toMatchObject([
    { startedOn: '2024-03-01', endedOn: '2024-03-20' },
  ]);
});

test('both reviews, all tags and the only rating are kept', () => {
  const entry = mergeFields(
    { review: 'Shown', isReviewShared: true, tags: ['sea'] },
    {
      state: 'stopped',
      review: 'Hidden',
      isReviewSpoiler: true,
      tags: ['gift'],
      rating: 2,
    },
  );

  expect(entry).toMatchObject({
    state: 'shelf',
    review: 'Shown\n\nHidden',
    isReviewShared: false,
    isReviewSpoiler: true,
    tags: ['sea', 'gift'],
    rating: 2,
  });
});
