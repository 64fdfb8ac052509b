import { beforeEach, expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { readBookRow } from '../../../../test/support/books-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createAddInput,
  toBookReference,
  tryChanges,
} from '../../../../test/support/wheel-helpers';
import { upsertIsbns } from './book-rows';
import { detachIsbn, findBookIdByIsbn } from './isbns';

const CATALOGUE_ISBN = '9780679783268';
const isbn13 = '9780306406157';

const server = await startSharedServer();
const { database } = server.context;

beforeEach(() => database.deleteFrom('wheel_entry').execute());

async function addScannedBook(title, options = {}) {
  const member = await server.createMember();
  const ids = await addBook(
    member,
    { ...toBookReference(title), isbn13 },
    'shelf',
    options,
  );
  return { member, ...ids };
}

async function findBookId(isbn = isbn13) {
  return (await findBookIdByIsbn(database, isbn))?.bookId;
}

function runDetachIsbn(isbn = isbn13) {
  return database
    .transaction()
    .execute((transaction) => detachIsbn(transaction, isbn));
}

test('two votes outweigh a later wrong one', async () => {
  const { bookId } = await addScannedBook('Right');
  await addScannedBook('Right');

  await addBook(await server.createMember(), {
    title: 'Wrong',
    authors: [],
    isbn13,
  });

  expect(await findBookId()).toBe(bookId);
});

test('correcting an entry moves its vote', async () => {
  const { member, entryId } = await addScannedBook('Wrong');

  await sendChanges(member, [
    {
      type: 'editBook',
      entryId,
      book: { title: 'Right', authors: [], isbn13 },
    },
  ]);

  expect((await readBookRow(server, await findBookId())).title).toBe('Right');
});

test("an entry's own vote does not hold it to the wrong author's book", async () => {
  await addBook(await server.createMember(), 'Home');
  const { member, entryId, bookId } = await addScannedBook('Home');

  await sendChanges(member, [
    {
      type: 'editBook',
      entryId,
      book: { title: 'Home', authors: ['Bo Park'], isbn13 },
    },
  ]);

  expect(await findBookId()).not.toBe(bookId);
});

test('"Not this book" withdraws the vote', async () => {
  const { member, entryId } = await addScannedBook('Wrong');

  await sendChanges(member, [
    { type: 'chooseBook', entryId, book: toBookReference('Right') },
  ]);

  expect(await findBookId()).toBeUndefined();
});

test('an add that is refused casts no vote', async () => {
  const member = await server.createMember();
  await addBook(member, 'Owned');

  await tryChanges(member, [
    createAddInput({ ...toBookReference('Owned'), isbn13 }),
  ]);

  expect(await findBookId()).toBeUndefined();
});

test('a private entry of a public book casts no vote', async () => {
  await addBook(await server.createMember(), 'Public');

  await addScannedBook('Public', { isPrivate: true });

  expect(await findBookId()).toBeUndefined();
});

test('a detached ISBN is not learned again', async () => {
  const { bookId } = await addScannedBook('Salt');
  expect(await runDetachIsbn()).toBe(true);

  await addScannedBook('Salt');

  expect(await findBookId()).toBeUndefined();
  expect(await readBookRow(server, bookId)).toMatchObject({ isbn13: null });
});

test('a detached ISBN can be learned for another book', async () => {
  await addScannedBook('Pepper');
  await runDetachIsbn();

  const { bookId } = await addScannedBook('Mustard');

  expect(await findBookId()).toBe(bookId);
});

test('a catalogue does not bring a detached ISBN back', async () => {
  const bookId = await findBookId(CATALOGUE_ISBN);
  await runDetachIsbn(CATALOGUE_ISBN);

  await database
    .transaction()
    .execute((transaction) =>
      upsertIsbns(transaction, [{ isbn13: CATALOGUE_ISBN, bookId }]),
    );

  expect(await findBookId(CATALOGUE_ISBN)).toBeUndefined();
});

test('an unknown ISBN cannot be detached', async () => {
  expect(await runDetachIsbn('9791090636071')).toBe(false);
});
