import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  createImportRequest,
  createNumberedTitles,
  importCsv,
} from '../../../../test/support/imports-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import {
  addBook,
  fetchWheel,
  listTitles,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const HEADER = 'Title,Author,Exclusive Shelf,Date Read,ISBN13,Privacy';

function sendImport(member, request) {
  return member.api.imports.importBooks.mutate(request);
}

async function importAsNewMember(rows) {
  const member = await server.createMember();
  const result = await importCsv(member, [HEADER, ...rows]);
  return { member, result, wheel: await fetchWheel(member) };
}

test('pile books follow the existing pile, in file order', async () => {
  const member = await server.createMember();
  await addBook(member, 'Owned', 'pile');

  await sendImport(member, createImportRequest(['Zebra', 'Apple', 'Mango']));

  const { pile } = await fetchWheel(member);
  expect(listTitles(pile)).toEqual(['Owned', 'Zebra', 'Apple', 'Mango']);
});

test('an entry keeps its dates at their precision, and its privacy', async () => {
  const member = await server.createMember();
  const fields = {
    state: 'shelf',
    startedOn: '2024-02-10',
    finishedOn: '2024-03',
    isPrivate: true,
  };

  await sendImport(member, createImportRequest(['Dated'], fields));

  expect((await fetchWheel(member)).shelf).toMatchObject([fields]);
});

test('a reread that is sent to the shelf loses its later start date', async () => {
  const member = await server.createMember();
  const fields = {
    state: 'shelf',
    startedOn: '2026-06-01',
    finishedOn: '2020-01-09',
  };

  await sendImport(member, createImportRequest(['Reread'], fields));

  expect((await fetchWheel(member)).shelf).toMatchObject([
    { startedOn: null, finishedOn: '2020-01-09' },
  ]);
});

describe('matching', () => {
  test('a row without an ISBN matches the catalogue by title and author', async () => {
    const { wheel } = await importAsNewMember([
      '"Dune (Dune, #1)",Frank  Herbert,read,,,public',
    ]);
    expect(wheel.shelf[0].book).toMatchObject({ title: 'Dune', year: 1965 });
  });

  test('a row that no catalogue knows becomes a manual book', async () => {
    const { wheel } = await importAsNewMember([
      'Tide Tables,Ann Other,read,,9791000000015,public',
    ]);
    expect(wheel.shelf[0].book).toMatchObject({
      title: 'Tide Tables',
      isbn13: '9791000000015',
      workKey: null,
    });
  });

  test("another member's vague record does not join three poets", async () => {
    await addBook(await server.createMember(), {
      title: 'Selected Poems',
      authors: ['Thomas'],
    });

    const { result } = await importAsNewMember(
      ['Dylan', 'Edward', 'R. S.'].map(
        (name) => `Selected Poems,${name} Thomas,read,,,public`,
      ),
    );

    expect(result.addedCount).toBe(3);
  });

  test("a row with only an ISBN takes the catalogue's title", async () => {
    const { wheel } = await importAsNewMember([',,read,,9780679783268,public']);

    expect(listTitles(wheel.shelf)).toEqual(['Pride and Prejudice']);
  });

  test('two volumes with one ISBN are two books', async () => {
    const { wheel } = await importAsNewMember([
      '"Sky Pirates, Vol. 1",Ann Other,to-read,,9791000000022,public',
      '"Sky Pirates, Vol. 2",Ann Other,to-read,,9791000000022,public',
    ]);
    expect(listTitles(wheel.pile)).toEqual([
      'Sky Pirates, Vol. 1',
      'Sky Pirates, Vol. 2',
    ]);
  });
});

describe('duplicates', () => {
  test('a book on the wheel is skipped and left unchanged', async () => {
    const member = await server.createMember();
    await addBook(member, 'Owned', 'shelf', { note: 'Mine' });

    const result = await sendImport(
      member,
      createImportRequest(['Owned', 'New']),
    );

    expect(result).toMatchObject({ addedCount: 1, skippedCount: 1 });
    expect((await fetchWheel(member)).shelf).toMatchObject([{ note: 'Mine' }]);
  });

  test('within a file, reading beats shelf and shelf beats pile', async () => {
    const { result, wheel } = await importAsNewMember([
      'Emma,Jane Austen,to-read,,,public',
      'Persuasion,Jane Austen,currently-reading,,,public',
      'Emma (Penguin Classics),Jane Austen,read,,,public',
      'PERSUASION,Jane Austen,read,,,public',
    ]);
    expect(result).toMatchObject({ addedCount: 2, skippedCount: 2 });
    expect(listTitles(wheel.shelf)).toEqual(['Emma']);
    expect(listTitles(wheel.reading)).toEqual(['Persuasion']);
  });

  test('a book that was read twice has both reads, and the later finish date', async () => {
    const { wheel } = await importAsNewMember([
      'Emma,Jane Austen,read,2020/01/09,,public',
      'Emma,Jane Austen,read,2024/03/02,,public',
    ]);
    expect(wheel.shelf).toMatchObject([
      {
        finishedOn: '2024-03-02',
        reads: [{ endedOn: '2020-01-09' }, { endedOn: '2024-03-02' }],
      },
    ]);
  });

  test('a dated and an undated row of one book are one read', async () => {
    const { wheel } = await importAsNewMember([
      'Emma,Jane Austen,read,,,public',
      'Emma,Jane Austen,read,2024/03/02,,public',
    ]);
    expect(wheel.shelf).toMatchObject([{ reads: [{ endedOn: '2024-03-02' }] }]);
  });

  test('a book is private if any of its rows is', async () => {
    const { wheel } = await importAsNewMember([
      'Emma,Jane Austen,read,,,public',
      'Emma,Jane Austen,to-read,,,private',
    ]);
    expect(wheel.shelf).toMatchObject([{ isPrivate: true }]);
  });

  test('a second import of a file skips every row', async () => {
    const rows = [
      'Emma,Jane Austen,read,,,public',
      'Secret Diary,Ann Other,read,,,private',
      'Anonymous Verses,,to-read,,,public',
      'Anonymous Letters,,to-read,,,private',
    ];
    const { member } = await importAsNewMember(rows);

    const result = await importCsv(member, [HEADER, ...rows]);

    expect(result).toMatchObject({ addedCount: 0, skippedCount: 4 });
  });
});

describe('retries and concurrency', () => {
  test('a request that is sent twice at once is applied once', async () => {
    const member = await server.createMember();
    const request = createImportRequest(createNumberedTitles('Retry', 200));

    const [first, second] = await Promise.all([
      sendImport(member, request),
      sendImport(member, request),
    ]);

    expect(first.addedCount).toBe(200);
    expect(second).toEqual(first);
    expect((await fetchWheel(member)).pile).toHaveLength(200);
  });

  test("another member's import id does not return their result", async () => {
    const request = createImportRequest(['Theirs']);
    await sendImport(await server.createMember(), request);
    const member = await server.createMember();

    await sendImport(member, {
      ...createImportRequest(['Mine']),
      importId: request.importId,
    });

    expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Mine']);
  });

  test('two overlapping imports by one member add each book once', async () => {
    const member = await server.createMember();
    const titles = createNumberedTitles('Overlap', 300);

    const results = await Promise.all([
      sendImport(member, createImportRequest(titles.slice(0, 200))),
      sendImport(member, createImportRequest(titles.slice(100))),
    ]);

    expect(results.map((result) => result.addedCount).sort()).toEqual([
      100, 200,
    ]);
    expect((await fetchWheel(member)).pile).toHaveLength(300);
  });

  test('two members who import new books at once, in opposite orders, get the same books', async () => {
    const [ada, ben] = await Promise.all([
      server.createMember(),
      server.createMember(),
    ]);
    const titles = createNumberedTitles('Race', 500);

    const [adaResult, benResult] = await Promise.all([
      sendImport(ada, createImportRequest(titles)),
      sendImport(ben, createImportRequest(titles.toReversed())),
    ]);

    expect(new Set(adaResult.bookIds).size).toBe(500);
    expect(benResult.bookIds.toReversed()).toEqual(adaResult.bookIds);
  });

  test('a failure in the last statement leaves no entry and no book', async () => {
    const isolatedServer = await startIsolatedServer();
    const { database, logger } = isolatedServer.context;
    logger.level = 'silent';
    await sql`alter table import_job add check (false)`.execute(database);
    const member = await isolatedServer.createMember();

    await expect(
      sendImport(member, createImportRequest(['Rolled Back'])),
    ).rejects.toThrow('Something went wrong');

    expect((await fetchWheel(member)).pile).toEqual([]);
    expect(
      await database
        .selectFrom('book')
        .select('id')
        .where('title', '=', 'Rolled Back')
        .execute(),
    ).toEqual([]);
  });
});

describe('limits', () => {
  test('5,000 new books are imported in one request', async () => {
    const request = createImportRequest(createNumberedTitles('Large', 5000));
    const result = await sendImport(await server.createMember(), request);
    expect(result.addedCount).toBe(5000);
  });

  test('the 201st import of a day is refused', async () => {
    const member = await server.createMember();
    await sql`
      insert into import_job (member_id, id, file_name, rows, imported, status, book_ids, created_at)
      select ${member.id}, gen_random_uuid(), '', 0, 0, 'done', '{}', ${server.clock.now()}
      from generate_series(1, 200)
    `.execute(server.context.database);

    await expect(
      sendImport(member, createImportRequest(['Emma'])),
    ).rejects.toThrow('You can import 200 times in a day.');
  });

  test.each([
    ['no entries', createImportRequest([]), 'Select at least one book.'],
    [
      '5,001 entries',
      createImportRequest(Array(5001).fill('Emma')),
      'at most 5,000 books',
    ],
    [
      'a future date',
      createImportRequest(['Emma'], { finishedOn: '2999-01' }),
      "can't be in the future",
    ],
    [
      'a future read',
      createImportRequest(['Emma'], {
        reads: [{ startedOn: null, endedOn: '2999-01', outcome: 'finished' }],
      }),
      "can't be in the future",
    ],
    ['an empty title', createImportRequest([' ']), "The title can't be empty."],
  ])('a request with %s is refused', async (_description, request, message) => {
    await expect(
      sendImport(await server.createMember(), request),
    ).rejects.toThrow(message);
  });
});
