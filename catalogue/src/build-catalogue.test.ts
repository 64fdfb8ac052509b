import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';
import {
  createTemporaryDirectory,
  createWork,
} from '../../test/support/catalogue-fixtures';
import { buildCatalogue } from './build-catalogue';
import { buildCatalogueDatabase } from './build-database';
import { readCatalogueWorks } from './read-catalogue';

const FIRST_RELEASE_FILE = `
  CREATE TABLE work (
    popularity_rank INTEGER PRIMARY KEY, work_key TEXT, title TEXT,
    alternative_titles TEXT, authors TEXT, year INTEGER, isbn13 TEXT,
    cover_file TEXT, folded_title TEXT, search_text TEXT
  );
  CREATE TABLE edition (isbn13 INTEGER PRIMARY KEY, popularity_rank INTEGER);
  INSERT INTO work VALUES
    (1, 'austen-emma', 'Emma', '[]', '["Jane Austen"]', 1815, NULL, NULL, 'emma', ' emma'),
    (2, 'OL1W', 'Quillfort', '[]', '["Bo Ek"]', 1990, NULL, NULL, 'quillfort', ' quillfort');
  INSERT INTO edition VALUES (9791000000015, 1), (9780306406157, 2);
`;

test('a full catalogue of the first release is converted, with its works and ISBNs', async () => {
  const { Database } = await initSqlJs();
  const directory = await createTemporaryDirectory({
    'old.db': new Database().run(FIRST_RELEASE_FILE).export(),
  });

  await buildCatalogue(`${directory}/new.db`, `${directory}/old.db`);

  const works = await readCatalogueWorks(`${directory}/new.db`);
  expect(
    works.filter(({ workKey }) => ['austen-emma', 'OL1W'].includes(workKey)),
  ).toMatchObject([
    { genre: 'classics', isbns: expect.arrayContaining(['9791000000015']) },
    { title: 'Quillfort', isbns: ['9780306406157'], series: null },
  ]);
});

test('a build without a source keeps the installed full catalogue', async () => {
  const directory = await createTemporaryDirectory({
    'built.db': await buildCatalogueDatabase([
      createWork('Quillfort', { workKey: 'OL1W' }),
    ]),
  });

  await buildCatalogue(`${directory}/built.db`);

  expect(
    (await readCatalogueWorks(`${directory}/built.db`)).at(-1)?.title,
  ).toBe('Quillfort');
});

test('the error for a source that is not a catalogue names the file', async () => {
  const directory = await createTemporaryDirectory({
    'notes.txt': 'Not SQLite'.repeat(100),
  });

  await expect(
    buildCatalogue(`${directory}/new.db`, `${directory}/notes.txt`),
  ).rejects.toThrow('notes.txt is not a catalogue');
});
