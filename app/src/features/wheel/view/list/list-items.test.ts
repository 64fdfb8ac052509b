import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { searchItems } from '@book-lovers/core/search/search-items';
import { describe, expect, it } from 'vitest';
import {
  createContents,
  createDisplayedEntry,
} from '../../../../../../test/support/wheel-contents';
import { listEntries } from '../wheel-contents';
import { buildListItems, listSearchSections, listSections } from './list-items';
import { DEFAULT_LIST_OPTIONS } from './list-options';

const CONTENTS = createContents([
  createDisplayedEntry('Beloved', 'reading', {
    note: 'A gift from Maya and Emma',
  }),
  createDisplayedEntry('Emma', 'pile', { authors: ['Jane Austen'] }),
  createDisplayedEntry('ノルウェイの森', 'pile'),
  createDisplayedEntry('Jane Eyre', 'shelf', {
    authors: ['Charlotte Brontë'],
    fiveSlot: 4,
  }),
  createDisplayedEntry('Ulysses', 'stopped', { tags: ['book club'] }),
]);

function searchList(query: string) {
  const entries = listEntries(CONTENTS);
  const bookMatches = searchItems(entries, query, ({ book }) => ({
    tokens: listSearchTokens(book),
  }));
  return buildListItems(
    listSearchSections(entries, bookMatches, query),
    CONTENTS.pile,
    DEFAULT_LIST_OPTIONS,
  );
}

describe('buildListItems', () => {
  it('lists the books under the heading of each section', () => {
    const items = buildListItems(
      listSections(CONTENTS),
      CONTENTS.pile,
      DEFAULT_LIST_OPTIONS,
    );

    expect(items.map(({ key }) => key)).toEqual([
      'Reading',
      'Reading/Beloved',
      'Five',
      'Five/Jane Eyre',
      'Pile',
      'Pile/Emma',
      'Pile/ノルウェイの森',
      'Shelf',
      'Shelf/Jane Eyre',
      "Didn't finish",
      "Didn't finish/Ulysses",
    ]);
  });

  it.each([
    ['the start of a title', 'belo', ['Beloved']],
    ['an author without accents', 'BRONTE', ['Jane Eyre']],
    ['a word of a note', 'maya', ['Beloved']],
    ['a tag', 'club', ['Ulysses']],
    ['a title and an author together', 'jane emma', ['Emma']],
    ['a title and a word of its note', 'beloved gift', ['Beloved']],
    ['a character of an unspaced title', '森', ['ノルウェイの森']],
    ['a title before a note', 'emma', ['Emma', 'Beloved']],
  ])('finds a book by %s', (_, query, expectedIds) => {
    expect(searchList(query).flatMap(({ entry }) => entry?.id ?? [])).toEqual(
      expectedIds,
    );
  });

  it('keeps the pile index of a search result', () => {
    expect(searchList('森')[1]).toMatchObject({ pileIndex: 1 });
  });

  it('does not index a missing note as text', () => {
    expect(searchList('null')).toEqual([]);
  });
});
