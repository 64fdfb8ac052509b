import { expect, test } from 'vitest';
import {
  createTemporaryDirectory,
  createWork,
} from '../../test/support/catalogue-fixtures';
import { buildCatalogueDatabase } from './build-database';
import type { CatalogueWork } from './catalogue-work';
import { readCatalogueHash, readCatalogueWorks } from './read-catalogue';

async function buildFile(...works: CatalogueWork[]) {
  const directory = await createTemporaryDirectory({
    'catalogue.db': await buildCatalogueDatabase(works),
  });
  return `${directory}/catalogue.db`;
}

async function hashTitle(title: string) {
  return readCatalogueHash(await buildFile(createWork(title)));
}

test('reads back every field, with ranks in input order', async () => {
  const fullWork = createWork('Salt "Road"', {
    alternativeTitles: ['塩の道'],
    authors: ['Vera Quill', 'Bo Ek'],
    year: -40,
    isbns: ['9780306406157', '9791000000015'],
    coverFile: 'salt.webp',
  });
  const minimalWork = createWork('Ash', { authors: [] });

  expect(
    await readCatalogueWorks(await buildFile(fullWork, minimalWork)),
  ).toEqual([
    { ...fullWork, popularityRank: 1 },
    { ...minimalWork, popularityRank: 2 },
  ]);
});

test('two builds of the same works have the same hash', async () => {
  expect(await hashTitle('Ash')).toBe(await hashTitle('Ash'));
});

test('an edited work changes the hash', async () => {
  expect(await hashTitle('Ash')).not.toBe(await hashTitle('Elm'));
});
