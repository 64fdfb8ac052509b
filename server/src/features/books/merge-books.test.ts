import { describe, expect, test } from 'vitest';
import { resolveReference } from '../../../../test/support/books-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { createAdmin } from '../../../../test/support/people-helpers';

const authors = ['Ann Lee'];
const server = await startSharedServer();
const member = await createAdmin(server);

describe('after a merge', async () => {
  const source = { title: 'Der Quillhafen', authors, isbn13: '9780306406157' };
  const { bookId: sourceId } = await addBook(
    await server.createMember(),
    source,
  );
  const { bookId: targetId } = await addBook(member, 'The Harbour');
  await member.api.moderation.mergeBooks.mutate({
    sourceBookId: sourceId,
    targetBookId: targetId,
  });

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
