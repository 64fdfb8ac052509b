import { describe, expect, test } from 'vitest';
import {
  createDumpDirectory,
  formatRatings,
  formatRecord,
  type DumpContents,
} from '../../../test/support/catalogue-fixtures';
import { openDumps } from './dump-reader';
import { readDumpWorks } from './read-dump-works';

const ENGLISH = [{ key: '/languages/eng' }];

async function readWorks(contents: DumpContents, workCount = 10) {
  const readDump = await openDumps(
    await createDumpDirectory(contents),
    () => {},
  );
  return readDumpWorks(readDump, workCount);
}

async function readWorkKeys(contents: DumpContents, workCount: number) {
  return (await readWorks(contents, workCount)).map((work) => work.workKey);
}

/** Reads the default work, "Salt Road", with these editions. */
async function readWorkWithEditions(editions: object[]) {
  const [work] = await readWorks({
    editions: editions.map((fields, index) =>
      formatRecord(`/books/OL${index}M`, {
        ...fields,
        works: [{ key: '/works/OL1W' }],
      }),
    ),
  });
  return work;
}

function formatWorks(...ids: number[]) {
  return ids.map((id) =>
    formatRecord(`/works/OL${id}W`, { title: `Work ${id}` }),
  );
}

describe('selection', () => {
  test('keeps the works with the most ratings and reading-log rows', async () => {
    const contents = {
      works: formatWorks(1, 2, 3, 4, 5, 6),
      ratings: [
        ...formatRatings('OL1W', 3),
        ...formatRatings('OL3W', 2),
        ...formatRatings('OL6W', 2),
      ],
      'reading-log': formatRatings('OL6W', 2),
    };

    expect(await readWorkKeys(contents, 2)).toEqual(['OL6W', 'OL1W']);
  });

  test('credits ratings to the end of a redirect chain', async () => {
    const contents = {
      works: formatWorks(1, 2),
      ratings: [...formatRatings('OL1W', 1), ...formatRatings('OL7W', 2)],
      redirects: [
        formatRecord('/works/OL8W', { location: '/works/OL2W' }),
        formatRecord('/works/OL7W', { location: '/works/OL8W' }),
      ],
    };

    expect(await readWorkKeys(contents, 1)).toEqual(['OL2W']);
  });

  test('a redirect cycle does not use up a slot', async () => {
    const contents = {
      ratings: formatRatings('OL7W', 2),
      redirects: [
        formatRecord('/works/OL7W', { location: '/works/OL8W' }),
        formatRecord('/works/OL8W', { location: '/works/OL7W' }),
      ],
    };

    expect(await readWorkKeys(contents, 1)).toEqual(['OL1W']);
  });

  test('skips a work without a title', async () => {
    const works = [formatRecord('/works/OL1W', {}), ...formatWorks(2)];

    expect(await readWorkKeys({ works }, 1)).toEqual(['OL2W']);
  });
});

describe('authors', () => {
  const works = [
    formatRecord('/works/OL1W', {
      title: 'Salt Road',
      authors: [
        {},
        { author: { key: '/authors/OL1A' } },
        { author: { key: '/authors/OL2A' } },
      ],
    }),
  ];

  test('skips an entry without an author and an author without a name', async () => {
    const authors = [
      formatRecord('/authors/OL1A', {}),
      formatRecord('/authors/OL2A', { name: 'Bo Ek' }),
    ];

    expect(await readWorks({ works, authors })).toMatchObject([
      { authors: ['Bo Ek'] },
    ]);
  });

  test('follows the redirect of a merged author', async () => {
    const authors = [formatRecord('/authors/OL3A', { name: 'Vera Quill' })];
    const redirects = [
      formatRecord('/authors/OL1A', { location: '/authors/OL3A' }),
    ];

    expect(await readWorks({ works, authors, redirects })).toMatchObject([
      { authors: ['Vera Quill'] },
    ]);
  });
});

describe('editions', () => {
  test("the commonest English title replaces the work's title", async () => {
    const work = await readWorkWithEditions([
      { title: 'Brine', languages: ENGLISH },
      ...Array(2).fill({ title: 'The Salt Way', languages: ENGLISH }),
      ...Array(3).fill({ title: 'Saltvägen' }),
    ]);

    expect(work).toMatchObject({
      title: 'The Salt Way',
      alternativeTitles: ['Salt Road', 'Saltvägen'],
    });
  });

  test('normalizes ISBNs and drops those with a wrong check digit', async () => {
    const work = await readWorkWithEditions([
      {
        isbn_10: ['0-306-40615-2', 7],
        isbn_13: ['9780306406157', '9780306406158'],
      },
    ]);

    expect(work?.isbns).toEqual(['9780306406157']);
  });

  test('orders ISBNs by language and then by recency', async () => {
    const work = await readWorkWithEditions([
      { isbn_13: ['9791000000015'], publish_date: '2020' },
      { isbn_13: ['9791000000022'], publish_date: '1990', languages: ENGLISH },
      { isbn_13: ['9791000000039'], publish_date: '2001', languages: ENGLISH },
    ]);

    expect(work?.isbns).toEqual([
      '9791000000039',
      '9791000000022',
      '9791000000015',
    ]);
  });

  test('a link to another work in a note does not reassign the edition', async () => {
    const work = await readWorkWithEditions([
      { notes: 'See /works/OL5W', publish_date: '1990' },
    ]);

    expect(work?.year).toBe(1990);
  });

  test.each([
    [['August 6, 2001', 'c1985'], 1985],
    [['19uu', '9999', '0001'], null],
    [['1920', '1925', '1925', '1925'], 1925],
    [['1990', '1991', '1991', '1991'], 1990],
    [['1965', '2003', '2003', '2003'], 1965],
  ])('the dates %j give the first year %s', async (dates, expectedYear) => {
    const work = await readWorkWithEditions(
      dates.map((date) => ({ publish_date: date })),
    );

    expect(work?.year).toBe(expectedYear);
  });
});

describe('cover', () => {
  test("is the work's first one that is not deleted", async () => {
    const works = [
      formatRecord('/works/OL1W', { title: 'Salt', covers: [-1, 7, 8] }),
    ];

    expect(await readWorks({ works })).toMatchObject([{ coverId: 7 }]);
  });

  test("is an English edition's if the work has none", async () => {
    const work = await readWorkWithEditions([
      { covers: [5] },
      { covers: [6], languages: ENGLISH },
    ]);

    expect(work?.coverId).toBe(6);
  });
});
