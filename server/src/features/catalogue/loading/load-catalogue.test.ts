import { buildCatalogueDatabase } from '@book-lovers/catalogue/build-database';
import type { CatalogueWork } from '@book-lovers/catalogue/catalogue-work';
import { readCatalogueWorks } from '@book-lovers/catalogue/read-catalogue';
import { describe, expect, test } from 'vitest';
import {
  readBookRow,
  resolveReference,
  resolveReferences,
} from '../../../../../test/support/books-helpers';
import {
  createTemporaryDirectory,
  createWork,
} from '../../../../../test/support/catalogue-fixtures';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../../test/support/test-server';
import { addBook } from '../../../../../test/support/wheel-helpers';
import { loadCatalogue } from './load-catalogue';

const authors = ['Ann Lee'];
const server = await startSharedServer();
const { context } = server;

async function writeCatalogue(
  ...works: (Partial<CatalogueWork> & { title: string })[]
) {
  const directory = await createTemporaryDirectory({
    'catalogue.db': await buildCatalogueDatabase(
      works.map((work) =>
        createWork(work.title, { authors, year: 1990, ...work }),
      ),
    ),
  });
  return `${directory}/catalogue.db`;
}

function listBooksByTitle(title: string) {
  return context.database
    .selectFrom('book')
    .selectAll()
    .where('title', '=', title)
    .execute();
}

test('every starter work resolves by title and author to a book of its own', async () => {
  const works = await readCatalogueWorks();
  const references = works.map(({ title, authors }) => ({ title, authors }));

  const bookIds = await resolveReferences(server, references);

  expect(new Set(bookIds).size).toBe(works.length);
  expect(bookIds).toEqual(await resolveReferences(server, works));
});

test('concurrent loads store a work once', async () => {
  const filePath = await writeCatalogue({ title: 'Brine' });

  await Promise.all([1, 2, 3].map(() => loadCatalogue(context, filePath)));

  expect(await listBooksByTitle('Brine')).toHaveLength(1);
});

test('an unchanged catalogue is not loaded again', async () => {
  const filePath = await writeCatalogue({ title: 'Kelp' });
  await loadCatalogue(context, filePath);
  await context.database
    .deleteFrom('book')
    .where('title', '=', 'Kelp')
    .execute();

  await loadCatalogue(context, filePath);

  expect(await listBooksByTitle('Kelp')).toEqual([]);
});

test('a corrected title updates the book with that work key', async () => {
  await loadCatalogue(
    context,
    await writeCatalogue({ workKey: 'lee-foam', title: 'Faom' }),
  );
  const bookId = await resolveReference(server, { title: 'Faom', authors });

  await loadCatalogue(
    context,
    await writeCatalogue({ workKey: 'lee-foam', title: 'Foam' }),
  );

  expect(await readBookRow(server, bookId)).toMatchObject({ title: 'Foam' });
});

test.each([
  ['title', 'low water (Tides, #2)', { title: 'Low Water' }],
  [
    'alternative title',
    'Der Hafen',
    { title: 'The Harbour', alternativeTitles: ['Der Hafen'] },
  ],
])(
  'a new work adopts the member-made book with its %s',
  async (_, title, work) => {
    const { bookId } = await addBook(await server.createMember(), {
      title,
      authors,
    });

    await loadCatalogue(context, await writeCatalogue(work));

    expect(await readBookRow(server, bookId)).toMatchObject({
      title: work.title,
      year: 1990,
      source: 'bundled',
    });
  },
);

test('duplicate works become one book, described by the best-known', async () => {
  const filePath = await writeCatalogue(
    { workKey: 'first', title: 'Spindrift' },
    { workKey: 'second', title: 'SPINDRIFT' },
  );

  await loadCatalogue(context, filePath);

  const bookId = await resolveReference(server, {
    workKey: 'second',
    title: 'Any',
    authors,
  });
  expect(await readBookRow(server, bookId)).toMatchObject({
    title: 'Spindrift',
    work_key: 'first',
  });
});

test('works that only share an alternative title stay apart', async () => {
  const alternativeTitles = ['Short Stories'];
  await loadCatalogue(
    context,
    await writeCatalogue({ title: 'Pebbles', alternativeTitles }),
  );

  await loadCatalogue(
    context,
    await writeCatalogue({ title: 'Shells', alternativeTitles }),
  );

  expect(await listBooksByTitle('Pebbles')).toHaveLength(1);
});

test("a catalogue corrects a member's wrong ISBN", async () => {
  const isbn13 = '9780306406157';
  const member = await server.createMember();
  await addBook(member, { title: 'Wrong Book', authors, isbn13 });

  await loadCatalogue(
    context,
    await writeCatalogue({ title: 'Right Book', isbns: [isbn13] }),
  );

  const book = await member.api.catalogue.findBookByIsbn.query({ isbn13 });
  expect(book?.title).toBe('Right Book');
});

test("a work matches its title with its author's other name", async () => {
  await loadCatalogue(
    context,
    await writeCatalogue({
      title: 'Shingle',
      alternativeAuthors: ['李安', 'Энн Ли'],
    }),
  );

  const bookId = await resolveReference(server, {
    title: 'Shingle',
    authors: ['李安'],
  });

  expect((await readBookRow(server, bookId)).source).toBe('bundled');
});

test('a work matches its title after its series', async () => {
  await loadCatalogue(
    context,
    await writeCatalogue({
      title: 'Neap',
      series: 'Salt Moons',
      seriesNumber: 2,
    }),
  );

  const bookId = await resolveReference(server, {
    title: 'Salt Moons: Neap',
    authors,
  });

  expect((await readBookRow(server, bookId)).source).toBe('bundled');
});

describe('after a full catalogue, the starter list', () => {
  async function loadFullCatalogue() {
    const { context } = await startIsolatedServer();
    await loadCatalogue(
      context,
      await writeCatalogue({ workKey: 'OL1W', title: 'Dune Grass' }),
    );
    return context;
  }

  test('is refused with the command that restores it', async () => {
    await expect(loadCatalogue(await loadFullCatalogue())).rejects.toThrow(
      'CATALOGUE_FILE=',
    );
  });

  test('loads once the operator has cleared loaded_catalogue', async () => {
    const context = await loadFullCatalogue();
    await context.database.deleteFrom('loaded_catalogue').execute();

    await loadCatalogue(context, await writeCatalogue({ title: 'Marram' }));

    expect(
      await context.database
        .selectFrom('book')
        .select('title')
        .where('popularity_rank', 'is not', null)
        .execute(),
    ).toEqual([{ title: 'Marram' }]);
  });
});
