import { describe, expect, test } from 'vitest';
import {
  readBookRow,
  resolveReference,
} from '../../../../test/support/books-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { detachIsbn, mergeBookRows } from './merge-books';

const authors = ['Ann Lee'];
const server = await startSharedServer();
const member = await server.createMember();
const { database } = server.context;

describe('after a merge', async () => {
  const source = { title: 'Der Quillhafen', authors, isbn13: '9780306406157' };
  const sourceId = await resolveReference(server, source);
  const { bookId: targetId } = await addBook(member, 'The Harbour');
  await database
    .transaction()
    .execute((transaction) => mergeBookRows(transaction, sourceId, targetId));

  test("the source's title resolves to the target", async () => {
    expect(
      await resolveReference(server, { title: source.title, authors }),
    ).toBe(targetId);
  });

  test("the source's ISBN finds the target", async () => {
    const book = await member.api.catalogue.findBookByIsbn.query(source);

    expect(book?.id).toBe(targetId);
  });

  test("a search for the source's title finds only the target", async () => {
    const books = await member.api.catalogue.searchBooks.query({
      query: 'quillhaf',
    });

    expect(books.map((book) => book.id)).toEqual([targetId]);
  });
});

describe('detachIsbn', () => {
  function runDetachIsbn(isbn13: string) {
    return database
      .transaction()
      .execute((transaction) => detachIsbn(transaction, isbn13));
  }

  test('removes the ISBN from its book', async () => {
    const isbn13 = '9780804429573';
    const { bookId } = await addBook(member, {
      title: 'Salt',
      authors,
      isbn13,
    });

    expect(await runDetachIsbn(isbn13)).toBe(true);
    expect(
      await member.api.catalogue.findBookByIsbn.query({ isbn13 }),
    ).toBeNull();
    expect(await readBookRow(server, bookId)).toMatchObject({ isbn13: null });
  });

  test('returns false for an unknown ISBN', async () => {
    expect(await runDetachIsbn('9791090636071')).toBe(false);
  });
});
