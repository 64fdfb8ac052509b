import { expect, it } from 'vitest';
import { listLongestWaiting, listQuickReads } from './pile-selections';

it('quick reads leave out the front of the pile, sequels and audiobooks', () => {
  const pile = [
    ['front', 100, null],
    ['novel', 240, null],
    ['sequel', 120, 2],
    ['audiobook', 11, null],
    ['novella', 130, 1],
    ['unknown', null, null],
    ['epic', 900, null],
  ].map(([id, pageCount, seriesNumber]) => ({
    id,
    book: { pageCount, seriesNumber },
  }));

  expect(listQuickReads(pile).map(({ id }) => id)).toEqual([
    'novella',
    'novel',
  ]);
});

it('a kept book waits again from the day it was kept', () => {
  const pile = [
    { id: 'kept', addedAt: '2010-01-01', lastPromptedAt: '2026-01-01' },
    { id: 'old', addedAt: '2015-01-01', lastPromptedAt: null },
  ];

  expect(listLongestWaiting(pile).map(({ id }) => id)).toEqual(['old', 'kept']);
});
