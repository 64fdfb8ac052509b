import { expect, test } from 'vitest';
import { trimHistory } from './history';

const history = {
  messages: Array.from({ length: 200 }, (_, index) => ({
    sequence: index + 1,
  })),
  olderCursor: null,
  newerCursor: null,
};

test.each([
  [1, { olderCursor: null, newerCursor: 160 }],
  [100, { olderCursor: 20, newerCursor: 179 }],
  [Infinity, { olderCursor: 41, newerCursor: null }],
])(
  '200 messages trimmed around sequence %d leave the cursors %j',
  (sequence, expected) => {
    expect(trimHistory(history, sequence)).toMatchObject(expected);
  },
);
