import { expect, test } from 'vitest';
import { describeReason } from './describe-reason';

const MEMBERS = [
  { id: 'ben', displayName: 'Ben' },
  { id: 'cleo', displayName: 'Cleo' },
];

test.each([
  ['read', 1, 'Ben has read it. You two share'],
  ['reading', 2, 'Ben and Cleo are reading it. You all share'],
  ['liked', 3, 'Ben, Cleo and 1 other liked it. You all share'],
  ['loved', 7, 'Ben, Cleo and 5 others loved it. You all share'],
] as const)('%s by %i gives "%s"', (endorsement, memberCount, text) => {
  expect(
    describeReason({
      kind: 'readers',
      endorsement,
      members: MEMBERS.slice(0, memberCount),
      memberCount,
      sharedTitle: 'Emma',
    }),
  ).toEqual({ text, title: 'Emma' });
});
