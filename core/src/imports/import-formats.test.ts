import { describe, expect, test } from 'vitest';
import { readCsv, readGoodreadsRow } from '../../../test/support/imports-csv';

const listTargets = ({ rows }) => rows.map((row) => row.target);

describe('Goodreads', () => {
  const FILE = [
    'Book Id,Title,Author,Additional Authors,ISBN,ISBN13,Original Publication Year,Date Read,Bookshelves with positions,Exclusive Shelf',
    '1,The Odyssey,Homer,Emily Wilson,"=""0393089053""","=""9780393089059""",-700,2024/03/02,,read',
    '2,Emma,Jane   Austen,,="",="",1815,,"poetry-to-read (#2), to-read (#133)",to-read',
    '3,Kindred,Octavia E. Butler,,,,,,,currently-reading',
  ];

  test('a row gives its book, target and finish date, without the translator', () => {
    const { formatId, rows } = readCsv(FILE);
    expect(formatId).toBe('goodreads');
    expect(rows[0]).toMatchObject({
      book: {
        title: 'The Odyssey',
        authors: ['Homer'],
        isbn13: '9780393089059',
        year: -700,
      },
      target: 'shelf',
      finishedOn: '2024-03-02',
      isPrivate: false,
    });
  });

  test('the three standard shelves map to the three targets', () => {
    expect(listTargets(readCsv(FILE))).toEqual(['shelf', 'pile', 'reading']);
  });

  test('repeated spaces in an author are collapsed', () => {
    expect(readCsv(FILE).rows[1].book.authors).toEqual(['Jane Austen']);
  });

  test('the position comes from the to-read shelf only', () => {
    expect(readCsv(FILE).rows[1].goodreadsPosition).toBe(133);
  });

  test.each(['wont-finish', 'to-read-non-fiction', 'constructor', ''])(
    'the status "%s" has no target, even with a finish date',
    (status) => {
      const row = readGoodreadsRow({
        'Exclusive Shelf': status,
        'Date Read': '2024/03/02',
      });
      expect(row).toMatchObject({ status, target: null });
    },
  );

  test.each(['READ', ' read ', 'read.', 'ｒｅａｄ'])(
    'the status "%s" means read',
    (status) => {
      expect(readGoodreadsRow({ 'Exclusive Shelf': status }).target).toBe(
        'shelf',
      );
    },
  );
});

describe('StoryGraph', () => {
  const { formatId, rows } = readCsv([
    'Title,Authors,ISBN/UID,Read Status,Last Date Read,Dates Read',
    'Good Omens,"Neil Gaiman, Terry Pratchett",B0BXTL5Y9C,read,2025/02/05,"2025/01/25-2025/02/05, 2020/01/01-2020/01/09"',
    'Emma,Jane Austen,9780141439587,currently-reading,2020/01/09,"2026/06/01-, 2020/01/01-2020/01/09"',
    'Ulysses,James Joyce,,paused,,',
  ]);

  test('all authors are read, and an ASIN is not an ISBN', () => {
    expect(formatId).toBe('storygraph');
    expect(rows[0].book).toMatchObject({
      authors: ['Neil Gaiman', 'Terry Pratchett'],
      isbn13: null,
    });
  });

  test('the dates are those of the newest read', () => {
    expect(rows[0]).toMatchObject({
      startedOn: '2025-01-25',
      finishedOn: '2025-02-05',
    });
  });

  test('a reread has the new start date and the old finish date', () => {
    expect(rows[1]).toMatchObject({
      target: 'reading',
      startedOn: '2026-06-01',
      finishedOn: '2020-01-09',
    });
  });

  test('a paused book has no target', () => {
    expect(rows[2].target).toBeNull();
  });
});

describe('LibraryThing', () => {
  const HEADER = 'Title\tPrimary Author\tDate Read\tCollections\tISBN';
  const FILE = [
    HEADER,
    '"Repent" and other stories\tEllison, Harlan\t[2007-11-01]\tYour library\t[0345453743]',
    'Emma\tAusten, Jane\t\tYour library\t[]',
    'Kindred\tButler, Octavia E.\t\tYour library, Currently reading\t[]',
    'Candide\tVoltaire\t\tWishlist\t[]',
  ];

  test('a cell that starts with a quotation mark is text', () => {
    const { formatId, rows } = readCsv(FILE);
    expect(formatId).toBe('librarything');
    expect(rows[0]).toMatchObject({
      book: {
        title: '"Repent" and other stories',
        authors: ['Harlan Ellison'],
        isbn13: '9780345453747',
      },
      finishedOn: '2007-11-01',
    });
  });

  test('"Your library" means read only with a finish date', () => {
    expect(listTargets(readCsv(FILE))).toEqual([
      'shelf',
      null,
      'reading',
      'pile',
    ]);
  });

  test('quotes that a spreadsheet added are removed', () => {
    const { rows } = readCsv([
      HEADER,
      '"Dr. No, Again"\t"Fleming, Ian"\t\t"Your library, To read"\t[]',
    ]);
    expect(rows[0]).toMatchObject({
      book: { title: 'Dr. No, Again', authors: ['Ian Fleming'] },
      target: 'pile',
    });
  });
});

describe('Hardcover', () => {
  const contents = readCsv([
    'Title,Author,Status,Privacy,ISBN 10,ISBN 13,Date Started,Date Finished',
    'Emma,"Ann Voice (Narrator), Jane Austen",Read,Public,0141439580,,2025-01-01,2025-01-23',
    'Kindred,Octavia E. Butler,Want to Read,Followers,,,,',
    'Candide,Voltaire,Currently Reading,Private,,,,',
  ]);

  test('a row gives its writer, ISBN and dates', () => {
    expect(contents.formatId).toBe('hardcover');
    expect(contents.rows[0]).toMatchObject({
      book: { authors: ['Jane Austen'], isbn13: '9780141439587' },
      startedOn: '2025-01-01',
      finishedOn: '2025-01-23',
    });
  });

  test('the three standard statuses map to the three targets', () => {
    expect(listTargets(contents)).toEqual(['shelf', 'pile', 'reading']);
  });

  test('any privacy other than public is private', () => {
    expect(contents.rows.map((row) => row.isPrivate)).toEqual([
      false,
      true,
      true,
    ]);
  });
});

test('a BookWyrm file gives books, targets and dates', () => {
  const contents = readCsv([
    'title,author_text,isbn_10,isbn_13,start_date,finish_date,shelf',
    'Emma,Jane Austen,,9780141439587,2025-03-12,2025-03-21,read',
    'Kindred,Octavia E. Butler,,,,,reading',
    'Ulysses,James Joyce,,,,,stopped-reading',
  ]);
  expect(contents).toMatchObject({
    formatId: 'bookwyrm',
    rows: [
      {
        book: { isbn13: '9780141439587' },
        target: 'shelf',
        startedOn: '2025-03-12',
        finishedOn: '2025-03-21',
      },
      { target: 'reading' },
      { target: 'stopped' },
    ],
  });
});

describe('Openreads', () => {
  const contents = readCsv([
    'title,author,status,deleted,isbn,readings',
    'Emma,"Austen, Jane",finished,false,,|2020-01-09T00:00:00.000|;2023-10-27T00:00:00.000|2023-11-28T00:00:00.000|',
    'Kindred,Octavia E. Butler,planned,true,,',
    'Candide,Voltaire,in_progress,false,,2026-06-01T00:00:00.000||',
  ]);

  test('the dates are those of the newest reading', () => {
    expect(contents.formatId).toBe('openreads');
    expect(contents.rows[0]).toMatchObject({
      startedOn: '2023-10-27',
      finishedOn: '2023-11-28',
    });
  });

  test('a deleted book is left out', () => {
    expect(contents.rows.map((row) => row.book.title)).toEqual([
      'Emma',
      'Candide',
    ]);
  });
});

describe('a plain sheet', () => {
  test('Title and Author suffice, and the member chooses the target', () => {
    expect(readCsv(['Title,Author', 'Emma,Jane Austen'])).toMatchObject({
      formatId: 'plain',
      rows: [
        { book: { title: 'Emma', authors: ['Jane Austen'] }, target: null },
      ],
    });
  });

  test('an author may be split into two columns', () => {
    const { rows } = readCsv([
      'Title,Last Name,First Name',
      'Emma,Austen,Jane',
    ]);
    expect(rows[0].book.authors).toEqual(['Jane Austen']);
  });

  test.each([
    ['Read?', 'Yes', 'shelf'],
    ['Read?', 'No', null],
    ['Finished', 'TRUE', 'shelf'],
    ['Finished', '0', null],
    ['Finished', '50%', null],
  ])('a "%s" cell of "%s" gives the target %s', (columnName, cell, target) => {
    const contents = readCsv([`Title,${columnName}`, `Emma,${cell}`]);
    expect(listTargets(contents)).toEqual([target]);
  });

  test('a "Private" column marks private books', () => {
    const { rows } = readCsv(['Title,Private', 'Emma,yes', 'Kindred,']);
    expect(rows.map((row) => row.isPrivate)).toEqual([true, false]);
  });

  test('a "Privacy" column does not make it a Hardcover export', () => {
    const file = ['Title,Author,Status,Privacy', 'Emma,Jane Austen,tbr,public'];
    expect(readCsv(file).formatId).toBe('plain');
  });

  test('a placeholder is an empty cell, except as a title', () => {
    const { rows } = readCsv(['Title,Author,Date Read', '?,N/A,-']);
    expect(rows[0]).toMatchObject({
      book: { title: '?', authors: [] },
      hasDroppedDate: false,
    });
  });

  test('a status or a finish date gives the target', () => {
    const contents = readCsv([
      'Book Title,Author(s),Status,Date Read',
      'Emma,Jane Austen,TBR,',
      'Kindred,Octavia E. Butler,,March 2024',
      'Ulysses,James Joyce,gave up,March 2024',
    ]);
    expect(listTargets(contents)).toEqual(['pile', 'shelf', null]);
  });
});
