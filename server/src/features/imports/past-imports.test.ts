import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { createImportRequest } from '../../../../test/support/imports-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  fetchWheel,
  listTitles,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

async function importTitles(member, titles, fields) {
  const request = createImportRequest(titles, fields);
  await member.api.imports.importBooks.mutate(request);
  return { importId: request.importId };
}

test('undo removes only the entries of its own import', async () => {
  const member = await server.createMember();
  await addBook(member, 'Owned', 'pile');
  const firstImport = await importTitles(member, ['Owned', 'First']);
  await importTitles(member, ['Second']);

  const result = await member.api.imports.undoImport.mutate(firstImport);

  expect(result).toEqual({ removedCount: 1, keptCount: 0 });
  expect(listTitles((await fetchWheel(member)).pile)).toEqual([
    'Owned',
    'Second',
  ]);
});

test.each([
  [
    'a note',
    {
      type: 'setNote',
      note: 'Loved it',
      isNoteShared: false,
      expectedNote: null,
    },
  ],
  ['a slot in the five', { type: 'addToFive' }],
  ['a new privacy', { type: 'setPrivacy', isPrivate: true }],
])(
  'undo keeps an entry that has been given %s',
  async (_description, change) => {
    const member = await server.createMember();
    const pastImport = await importTitles(member, ['Changed', 'Untouched'], {
      state: 'shelf',
    });
    const { shelf } = await fetchWheel(member);
    const entryId = shelf.find((entry) => entry.book.title === 'Changed').id;
    await sendChanges(member, [{ ...change, entryId }]);

    await member.api.imports.undoImport.mutate(pastImport);

    expect(listTitles((await fetchWheel(member)).shelf)).toEqual(['Changed']);
  },
);

test('undo removes a book that another book was only moved past', async () => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Owned', 'pile');
  const pastImport = await importTitles(member, ['Passed']);
  await sendChanges(member, [
    { type: 'reorderPile', entryId, direction: 'later' },
  ]);

  await member.api.imports.undoImport.mutate(pastImport);

  expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Owned']);
});

test('undo keeps, and counts, a book that a later import also lists', async () => {
  const member = await server.createMember();
  const firstImport = await importTitles(member, ['First', 'Both']);
  await importTitles(member, ['Both']);

  const result = await member.api.imports.undoImport.mutate(firstImport);

  expect(result).toEqual({ removedCount: 1, keptCount: 1 });
  expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Both']);
});

test('undoing the later import as well removes the book that both list', async () => {
  const member = await server.createMember();
  const firstImport = await importTitles(member, ['Both']);
  const secondImport = await importTitles(member, ['Both']);

  await member.api.imports.undoImport.mutate(firstImport);
  await member.api.imports.undoImport.mutate(secondImport);

  expect((await fetchWheel(member)).pile).toEqual([]);
});

test('a repeated undo returns the first result', async () => {
  const member = await server.createMember();
  const pastImport = await importTitles(member, ['First', 'Second']);
  await member.api.imports.undoImport.mutate(pastImport);

  expect(await member.api.imports.undoImport.mutate(pastImport)).toEqual({
    removedCount: 2,
    keptCount: 0,
  });
});

test("a member cannot undo another member's import", async () => {
  const pastImport = await importTitles(await server.createMember(), [
    'Theirs',
  ]);
  const stranger = await server.createMember();

  await expect(
    stranger.api.imports.undoImport.mutate(pastImport),
  ).rejects.toThrow("We couldn't find that import.");
});

test('the list has the imports that added books, newest first', async () => {
  const member = await server.createMember();
  await importTitles(member, ['First', 'Second']);
  await importTitles(member, ['First']);
  await member.api.imports.undoImport.mutate(
    await importTitles(member, ['Third']),
  );

  expect(await member.api.imports.listImports.query()).toMatchObject([
    { fileName: 'library.csv', addedCount: 1, removedCount: 1 },
    { fileName: 'library.csv', addedCount: 2, removedCount: null },
  ]);
});
