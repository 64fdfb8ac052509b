import { describe, expect, it } from 'vitest';
import {
  createContents,
  createDisplayedEntry,
} from '../../../../../../test/support/wheel-contents';
import { buildListItems } from './list-items';

const CONTENTS = createContents([
  createDisplayedEntry('Beloved', 'reading', { note: 'A gift from Maya' }),
  createDisplayedEntry('Emma', 'pile', { authors: ['Jane Austen'] }),
  createDisplayedEntry('ノルウェイの森', 'pile'),
  createDisplayedEntry('Jane Eyre', 'shelf', {
    authors: ['Charlotte Brontë'],
    fiveSlot: 4,
  }),
]);

function listKeys(query: string) {
  return buildListItems(CONTENTS, query).map(({ key }) => key);
}

describe('buildListItems', () => {
  it('lists the books under Reading, Five, Pile and Shelf', () => {
    expect(listKeys('')).toEqual([
      'Reading',
      'Reading/Beloved',
      'Five',
      'Five/Jane Eyre',
      'Pile',
      'Pile/Emma',
      'Pile/ノルウェイの森',
      'Shelf',
      'Shelf/Jane Eyre',
    ]);
  });

  it.each([
    ['the start of a title', 'belo', ['Reading', 'Reading/Beloved']],
    ['an author without accents', 'BRONTE', ['Shelf', 'Shelf/Jane Eyre']],
    ['a word of a note', 'maya', ['Reading', 'Reading/Beloved']],
    ['a title and an author together', 'jane emma', ['Pile', 'Pile/Emma']],
    ['a character of an unspaced title', '森', ['Pile', 'Pile/ノルウェイの森']],
  ])('finds a book by %s', (_, query, expectedKeys) => {
    expect(listKeys(query)).toEqual(expectedKeys);
  });

  it('keeps the pile index of a search result', () => {
    expect(buildListItems(CONTENTS, '森')[1]).toMatchObject({
      sectionIndex: 1,
    });
  });

  it('does not index a missing note as text', () => {
    expect(listKeys('null')).toEqual([]);
  });
});
