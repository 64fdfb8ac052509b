import { expect, test } from 'vitest';
import { toTimelineRows } from './timeline-rows';

/** `localTime` has no zone, so that the day boundary is the same everywhere. */
function createMessage(authorId: string | null, localTime: string) {
  return {
    id: localTime,
    sequence: 1,
    author: authorId ? { id: authorId, displayName: authorId } : null,
    body: 'Hello',
    spoilerPercent: 0,
    createdAt: new Date(`2027-01-${localTime}`).toISOString(),
  };
}

test("one author's messages within five minutes form a group", () => {
  const rows = toTimelineRows(
    [createMessage('ada', '08T10:00'), createMessage('ada', '08T10:05')],
    'ben',
  );

  expect(rows).toMatchObject([
    { isFirstOfDay: true, isFirstInGroup: true, isLastInGroup: false },
    { isFirstOfDay: false, isFirstInGroup: false, isLastInGroup: true },
  ]);
});

test.each([
  ['a longer pause', 'ada', 'ada', '08T10:06'],
  ['another author', 'ada', 'ben', '08T10:01'],
  ['a former member after a former member', null, null, '08T10:01'],
])('%s starts a new group', (_name, firstAuthorId, secondAuthorId, time) => {
  const rows = toTimelineRows(
    [
      createMessage(firstAuthorId, '08T10:00'),
      createMessage(secondAuthorId, time),
    ],
    'ben',
  );

  expect(rows[1].isFirstInGroup).toBe(true);
});

test('local midnight starts a new day and a new group', () => {
  const rows = toTimelineRows(
    [createMessage('ada', '08T23:59'), createMessage('ada', '09T00:00')],
    'ben',
  );

  expect(rows[1]).toMatchObject({ isFirstOfDay: true, isFirstInGroup: true });
});
