import { buildCatalogueDatabase } from '@book-lovers/catalogue/build-database';
import type { CatalogueWork } from '@book-lovers/catalogue/catalogue-work';
import { openInMemoryDatabase } from '@book-lovers/catalogue/in-memory-database';
import { readStarterWorks } from '@book-lovers/catalogue/starter-catalogue';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { searchItems } from '@book-lovers/core/search/search-items';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { createWork } from '../../../../test/support/catalogue-fixtures';
import { createBundledCatalogue } from './bundled-catalogue';
import type { Catalogue } from './catalogue';

async function openDatabase(works: CatalogueWork[]) {
  return openInMemoryDatabase(await buildCatalogueDatabase(works));
}

function createCatalogue(works: CatalogueWork[]) {
  return createBundledCatalogue(() => openDatabase(works));
}

async function searchTitles(
  catalogue: Catalogue,
  query: string,
  pageCount = 1,
) {
  return (await catalogue.searchBooks(query, pageCount)).map(
    ({ book }) => book.title,
  );
}

describe('the starter catalogue', async () => {
  const works = await readStarterWorks();
  const database = await openDatabase(works);
  const catalogue = createBundledCatalogue(async () => database);

  test.each([
    ['p', 'Pride and Prejudice'],
    ['middlem', 'Middlemarch'],
    ['BRONTE wuth', 'Wuthering Heights'],
    ['stanislaw lem', 'Solaris'],
    ['handmaid’s', "The Handmaid's Tale"],
    ['cien anos', 'One Hundred Years of Solitude'],
    ['мастер и', 'The Master and Margarita'],
    ['三体', 'The Three-Body Problem'],
    ['1984', '1984'],
    ['jrr tolkien', 'The Hobbit'],
    ['dune by frank herbert', 'Dune'],
    ['daisy jones and the six', 'Daisy Jones & The Six'],
  ])('"%s" finds %s first', async (query, expectedTitle) => {
    expect((await searchTitles(catalogue, query))[0]).toBe(expectedTitle);
  });

  test.each(['', '  ', '%', '_', "';--", 'dlemarch', 'emma tolkien'])(
    '"%s" finds nothing',
    async (query) => {
      expect(await catalogue.searchBooks(query)).toEqual([]);
    },
  );

  test('a query of thousands of words finds nothing', async () => {
    const words = Array.from({ length: 5000 }, (_, index) => `word${index}`);

    expect(await catalogue.searchBooks(words.join(' '))).toEqual([]);
  });

  test('each keystroke finds the same books as a search of the list in memory', async () => {
    const documents = works.map((book) => ({
      book,
      tokens: listSearchTokens(book),
    }));
    const typedText = fc
      .tuple(
        fc.constantFrom(...works),
        fc.nat(30),
        fc.constantFrom('', 'e', ' '),
      )
      .map(([{ title, authors }, index, slip]) => {
        const text = `${title} ${authors[0]}`.slice(0, 24);
        return text.slice(0, index) + slip + text.slice(index + 1);
      });

    await fc.assert(
      fc.asyncProperty(typedText, async (text) => {
        for (let length = 2; length <= text.length; length += 1) {
          const query = text.slice(0, length);
          const allTitles = searchItems(
            documents,
            query,
            (document) => document,
          ).map(({ book }) => book.title);
          const titles = await searchTitles(catalogue, query);
          expect(titles).toHaveLength(Math.min(allTitles.length, 21));
          expect(titles.filter((title) => !allTitles.includes(title))).toEqual(
            [],
          );
        }
      }),
      { seed: 18, numRuns: 25 },
    );
  });

  test('an ISBN finds its work with the bundled cover', async () => {
    expect(await catalogue.findBookByIsbn('9780679783268')).toEqual({
      id: null,
      workKey: 'austen-pride-and-prejudice',
      isbn13: '9780679783268',
      title: 'Pride and Prejudice',
      authors: ['Jane Austen'],
      year: 1813,
      series: null,
      seriesNumber: null,
      pageCount: null,
      genre: 'classics',
      isIsbnVerified: true,
      coverUrl: 'bundled:austen-pride-and-prejudice.webp',
    });
  });

  test('an unknown ISBN finds nothing', async () => {
    expect(await catalogue.findBookByIsbn('9791000000015')).toBeNull();
  });

  test('lists the best-known works', async () => {
    expect(await catalogue.listPopularBooks(2)).toMatchObject([
      { title: 'Pride and Prejudice' },
      { title: 'Frankenstein' },
    ]);
  });
});

test('an exact title precedes better-known prefix matches', async () => {
  const catalogue = createCatalogue(
    ['Weir', 'Wells', 'We'].map((title) => createWork(title)),
  );

  expect(await searchTitles(catalogue, 'we')).toEqual(['We', 'Weir', 'Wells']);
});

test.each([30, 3000])(
  'a prefix of %i works returns the best-known page and one more',
  async (workCount) => {
    const titles = Array.from(
      { length: workCount },
      (_, index) => `Salt${workCount - index}`,
    );
    const catalogue = createCatalogue(
      ['Basalt', ...titles].map((title) => createWork(title)),
    );

    expect(await searchTitles(catalogue, 'sal')).toEqual(titles.slice(0, 21));
  },
);

test('a further page continues the list without reordering it', async () => {
  const titles = Array.from({ length: 30 }, (_, index) => `Old Salt ${index}`);
  const catalogue = createCatalogue(
    [...titles, 'Salt Road'].map((title) => createWork(title)),
  );

  expect(await searchTitles(catalogue, 'sal', 2)).toEqual([
    ...titles.slice(0, 20),
    'Salt Road',
    ...titles.slice(20),
  ]);
});

test('an ISBN that two works claim belongs only to the better-known one', async () => {
  const isbns = ['9791000000015'];
  const catalogue = createCatalogue([
    createWork('Ash', { isbns }),
    createWork('Elm', { isbns }),
  ]);

  expect(await catalogue.listPopularBooks(2)).toMatchObject([
    { isbn13: '9791000000015' },
    { isbn13: null },
  ]);
});

test('concurrent searches open the database once', async () => {
  const open = vi.fn(() => openDatabase([]));
  const catalogue = createBundledCatalogue(open);

  await Promise.all([catalogue.searchBooks('a'), catalogue.searchBooks('as')]);

  expect(open).toHaveBeenCalledOnce();
});

test('the next search retries a failed open', async () => {
  const open = vi
    .fn(() => openDatabase([createWork('Ash')]))
    .mockRejectedValueOnce(new Error('offline'));
  const catalogue = createBundledCatalogue(open);

  await expect(catalogue.searchBooks('ash')).rejects.toThrow('offline');
  expect(await searchTitles(catalogue, 'ash')).toEqual(['Ash']);
});
