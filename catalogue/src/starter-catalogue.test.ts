import { readdir, symlink } from 'node:fs/promises';
import { BookIndex } from '@book-lovers/core/books/book-index';
import { describe, expect, test } from 'vitest';
import { BUNDLED_COVERS } from '../../app/src/ui/cover/bundled-covers';
import { createTemporaryDirectory } from '../../test/support/catalogue-fixtures';
import { readStarterWorks } from './starter-catalogue';

async function createSourceDirectory(
  lists: Record<string, string>,
  authors = '',
) {
  const directory = await createTemporaryDirectory({ 'authors.txt': authors });
  await symlink(await createTemporaryDirectory(lists), `${directory}/works`);
  return directory;
}

test('a work gets its genre from the file name, and other names from authors.txt', async () => {
  const directory = await createSourceDirectory(
    { 'horror.txt': 'salt | 1 | 1900 | Salt | Bo Ek' },
    'Bo Ek | Бу Эк; Bo Eek',
  );

  expect(await readStarterWorks(directory)).toMatchObject([
    { genre: 'horror', alternativeAuthors: ['Бу Эк', 'Bo Eek'] },
  ]);
});

test('ranks works by tier and then by year, across files', async () => {
  const directory = await createSourceDirectory({
    'a.txt': 'obscure | 5 | 1800 | A | Bo Ek\nnew | 1 | 2020 | B | Bo Ek',
    'b.txt': 'old | 1 | 1900 | C | Bo Ek',
  });

  const works = await readStarterWorks(directory);

  expect(works.map((work) => work.workKey)).toEqual(['old', 'new', 'obscure']);
});

test('rejects a key that two files use', async () => {
  const directory = await createSourceDirectory({
    'a.txt': 'salt | 1 | 1900 | A | Bo Ek',
    'b.txt': 'salt | 1 | 1900 | B | Bo Ek',
  });

  await expect(readStarterWorks(directory)).rejects.toThrow(
    'b.txt: duplicate workKey "salt"',
  );
});

describe('the shipped lists', async () => {
  const works = await readStarterWorks();
  const isbns = works.flatMap((work) => work.isbns);
  const coverFiles = works.flatMap((work) => work.coverFile ?? []).toSorted();

  test.each([
    [2000, 'works', works],
    [300, 'ISBNs', isbns],
    [30, 'covers', coverFiles],
  ])('have at least %i %s', (minCount, _name, items) => {
    expect(items.length).toBeGreaterThanOrEqual(minCount);
  });

  test('give no ISBN to two works', () => {
    expect(
      isbns.filter((isbn, index) => isbns.indexOf(isbn) !== index),
    ).toEqual([]);
  });

  test('have no two works that match under any of their titles', () => {
    const index = new BookIndex<string>();
    const conflicts: string[] = [];
    for (const { workKey, authors, ...work } of works) {
      for (const title of [work.title, ...work.alternativeTitles]) {
        const matchedKey = index.find({ title, authors }) ?? workKey;
        if (matchedKey !== workKey) {
          conflicts.push(`${workKey} matches ${matchedKey}`);
        }
        index.add({ title, authors }, workKey);
      }
    }

    expect(conflicts).toEqual([]);
  });

  test('have a rendered cover for every illustration', async () => {
    const sources = await readdir(new URL('../covers', import.meta.url));

    expect(
      sources.map((name) => name.replace('.svg', '.webp')).toSorted(),
    ).toEqual(coverFiles);
  });

  test('name exactly the covers that the app bundles', () => {
    expect(Object.keys(BUNDLED_COVERS).toSorted()).toEqual(coverFiles);
  });
});
