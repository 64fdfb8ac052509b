import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import { describe, expect, test } from 'vitest';
import {
  readBookRow,
  resolveReference,
  resolveReferences,
  shelveReferences,
} from '../../../../test/support/books-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { listCandidateTitles } from './load-candidates';

const CATALOGUE_ISBN = '9780679783268';
const authors = ['Ann Lee'];

const server = await startSharedServer();
const member = await server.createMember();

async function resolveTitle(reference: Parameters<typeof resolveReference>[1]) {
  const book = await readBookRow(
    server,
    await resolveReference(server, reference),
  );
  return book.title;
}

describe('a catalogue work', () => {
  test('is found by its ISBN, whatever the title', async () => {
    const reference = { title: 'P&P', authors: [], isbn13: CATALOGUE_ISBN };

    expect(await resolveTitle(reference)).toBe('Pride and Prejudice');
  });

  test('is found by an alternative title', async () => {
    const reference = {
      title: "Harry Potter and the Sorcerer's Stone (Harry Potter, #1)",
      authors: ['J.K. Rowling'],
    };

    expect(await resolveTitle(reference)).toBe(
      "Harry Potter and the Philosopher's Stone",
    );
  });

  test('in several volumes is found by its whole range', async () => {
    const reference = {
      title: 'The Lord of the Rings (Lord of the Rings #1-3)',
      authors: ['J.R.R. Tolkien'],
    };

    expect(await resolveTitle(reference)).toBe('The Lord of the Rings');
  });

  test('in several volumes is not found by its first volume', async () => {
    const reference = {
      title: 'The Lord of the Rings (Lord of the Rings #1)',
      authors: ['J.R.R. Tolkien'],
    };

    const bookId = await resolveReference(server, reference);

    expect(await readBookRow(server, bookId)).toMatchObject({
      source: 'manual',
      series_number: 1,
    });
  });
});

describe('a member-made book', () => {
  test('is created once for two spellings in one batch', async () => {
    const [firstId, otherId, repeatId] = await resolveReferences(server, [
      { title: 'Low Water (Tides, #2)', authors },
      { title: 'High Water', authors },
      { title: 'low water', authors: ['A. Lee'] },
    ]);

    expect(repeatId).toBe(firstId);
    expect(otherId).not.toBe(firstId);
  });

  test('is not overwritten by a later reference', async () => {
    const id = await resolveReference(server, { title: 'Salt', authors });

    await resolveReference(server, {
      id,
      title: 'SALT: A Novel',
      authors,
      year: 1999,
    });

    expect(await readBookRow(server, id)).toMatchObject({
      title: 'Salt',
      year: null,
    });
  });

  test('cannot claim a work key', async () => {
    await resolveReference(server, {
      workKey: 'OL1W',
      title: 'Claim',
      authors,
    });

    expect(
      await resolveTitle({ workKey: 'OL1W', title: 'Real', authors }),
    ).toBe('Real');
  });

  test('is not reachable by id while it is private', async () => {
    const { bookId } = await addBook(member, 'My Diary', 'shelf', {
      isPrivate: true,
    });

    expect(await resolveTitle({ id: bookId, title: 'Guess', authors })).toBe(
      'Guess',
    );
  });

  test('drops an ISBN with a wrong check digit', async () => {
    const id = await resolveReference(server, {
      title: 'Typo',
      authors,
      isbn13: '9780306406158',
    });

    expect(await readBookRow(server, id)).toMatchObject({ isbn13: null });
  });

  test('can have a title that expands under Unicode normalization', async () => {
    const title = '㍿'.repeat(500);

    expect(await resolveTitle({ title, authors })).toBe(title);
  });
});

describe('an ISBN learned from a member', async () => {
  const isbn13 = '9780306406157';
  const title = 'The Harbour, Vol. 1';
  await addBook(member, { title, authors, isbn13 });

  test('matches the same title under another name', async () => {
    const reference = { title: 'Harbour, Vol. 1', authors: ['李安'], isbn13 };

    expect(await resolveTitle(reference)).toBe(title);
  });

  test('does not override another title by the same author', async () => {
    expect(await resolveTitle({ title: 'Der Hafen', authors, isbn13 })).toBe(
      'Der Hafen',
    );
  });

  test('does not match another volume', async () => {
    const reference = { title: 'The Harbour, Vol. 2', authors, isbn13 };

    expect(await resolveTitle(reference)).toBe('The Harbour, Vol. 2');
  });

  test('does not match another title by another author', async () => {
    const reference = { title: 'Smoke', authors: ['Bo Park'], isbn13 };

    expect(await resolveTitle(reference)).toBe('Smoke');
  });
});

describe('large batches', () => {
  function createReferences(prefix: string, count: number) {
    return Array.from({ length: count }, (_, index) => ({
      title: `${prefix} ${index}`,
      authors,
    }));
  }

  test('5,000 references resolve to the same books a second time', async () => {
    const references = createReferences('Almanac', 5000);

    const bookIds = await shelveReferences(server, references);

    expect(new Set(bookIds).size).toBe(5000);
    expect(await shelveReferences(server, references)).toEqual(bookIds);
  });

  test('a title that 1,000 books share loads a bounded number of candidates', async () => {
    const references = Array.from({ length: 1000 }, (_, index) => ({
      title: 'Untitled',
      authors: [`Writer Number${index}`],
    }));
    const bookIds = await shelveReferences(server, references);
    const query = {
      ...references[999],
      signature: createWorkSignature(references[999]),
    };

    const candidates = await listCandidateTitles(server.context.database, [
      query,
    ]);

    expect(candidates).toHaveLength(101);
    expect(await resolveReference(server, references[999])).toBe(bookIds[999]);
  });

  test('concurrent batches in opposite orders create each book once', async () => {
    const references = createReferences('Gazette', 300);
    const batches = Array.from({ length: 8 }, (_, index) =>
      index % 2 === 0 ? references : references.toReversed(),
    );

    const results = await Promise.all(
      batches.map((batch) => shelveReferences(server, batch)),
    );

    expect(new Set(results.flat()).size).toBe(300);
  });
});
