import { describe, expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { createImportRequest } from '../../../../test/support/imports-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createAddInput,
  fetchWheel,
  listTitles,
  tryChanges,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

const BOOK = {
  title: 'Tides',
  authors: ['Test Author'],
  year: 1999,
  isbn13: '9791000000015',
};
const DETAILS = {
  book: BOOK,
  state: 'shelf',
  rating: 4,
  review: 'Theirs',
  isReviewShared: true,
  note: 'Theirs',
  tags: ['sea'],
  finishedOn: '2020-01-09',
};

function importBook(member, fields, options = { shouldFillIn: true }) {
  return member.api.imports.importBooks.mutate({
    ...createImportRequest(['Tides'], fields),
    ...options,
  });
}

async function createOwner(options) {
  const member = await server.createMember();
  return { member, ...(await addBook(member, 'Tides', 'shelf', options)) };
}

describe('a book that is already on the wheel', () => {
  test('gains what it lacks, keeps what it has, and counts as skipped', async () => {
    const { member } = await createOwner({ note: 'Mine', tags: ['owned'] });

    const result = await importBook(member, DETAILS);

    expect(result).toMatchObject({
      addedCount: 0,
      skippedCount: 1,
      skippedIndexes: [0],
      filledCount: 1,
    });
    expect((await fetchWheel(member)).shelf).toMatchObject([
      {
        rating: 4,
        review: 'Theirs',
        isReviewShared: false,
        note: 'Mine',
        tags: ['owned', 'sea'],
        reads: [{ endedOn: '2020-01-09' }],
      },
    ]);
  });

  test('gains a read that has another finish date', async () => {
    const { member } = await createOwner({ finishedOn: '2024-03' });

    await importBook(member, DETAILS);

    expect((await fetchWheel(member)).shelf[0].reads).toMatchObject([
      { endedOn: '2020-01-09' },
      { endedOn: '2024-03' },
    ]);
  });

  test('gains the year and the ISBN that it lacks', async () => {
    const { member } = await createOwner();

    await importBook(member, DETAILS);

    expect((await fetchWheel(member)).shelf).toMatchObject([{ book: BOOK }]);
  });

  test.each([
    ['2024-03-09', [null]],
    [null, [null]],
    ['2020-01-09', ['finished', null]],
  ])(
    'in reading since March 2024, with a row finished on %s, has the outcomes %j',
    async (finishedOn, expected) => {
      const member = await server.createMember();
      await addBook(member, 'Tides', 'reading', { startedOn: '2024-03-01' });

      await importBook(member, { state: 'shelf', finishedOn });

      const [{ reads }] = (await fetchWheel(member)).reading;
      expect(reads.map((read) => read.outcome)).toEqual(expected);
    },
  );

  test('is unchanged if the member declines', async () => {
    const { member } = await createOwner();
    const wheel = await fetchWheel(member);

    await importBook(member, DETAILS, { shouldFillIn: false });

    expect(await fetchWheel(member)).toEqual(wheel);
  });

  test('gains nothing from the same file again', async () => {
    const member = await server.createMember();
    await importBook(member, DETAILS);

    expect(await importBook(member, DETAILS)).toMatchObject({ filledCount: 0 });
  });

  test('becomes private with a private row, and the result says that it left the five', async () => {
    const { member } = await createOwner({ isInFive: true });

    const result = await importBook(
      member,
      { isPrivate: true },
      { shouldFillIn: false },
    );

    expect(result).toMatchObject({ madePrivateCount: 1, leftFiveCount: 1 });
    expect((await fetchWheel(member)).shelf).toMatchObject([
      { isPrivate: true, fiveSlot: null },
    ]);
  });

  test('stays private with a public row', async () => {
    const { member } = await createOwner({ isPrivate: true });

    await importBook(member, DETAILS);

    expect((await fetchWheel(member)).shelf).toMatchObject([
      { isPrivate: true },
    ]);
  });
});

test('an imported book does not take an occupied slot of the five', async () => {
  const member = await server.createMember();
  await addBook(member, 'Favourite', 'shelf', { isInFive: true });

  await importBook(member, { state: 'shelf', fiveSlot: 1 });

  expect(listTitles((await fetchWheel(member)).five)).toEqual([
    'Favourite',
    null,
    null,
    null,
    null,
  ]);
});

describe('undo', () => {
  test('takes back what was filled in', async () => {
    const { member } = await createOwner({ tags: ['owned'] });
    const wheel = await fetchWheel(member);
    const { importId } = await importBook(member, DETAILS);

    await member.api.imports.undoImport.mutate({ importId });

    expect(await fetchWheel(member)).toEqual(wheel);
  });

  test('of two imports of one file takes back what the first filled in', async () => {
    const { member } = await createOwner();
    const wheel = await fetchWheel(member);
    const results = [
      await importBook(member, DETAILS),
      await importBook(member, DETAILS),
    ];

    for (const { importId } of results) {
      await member.api.imports.undoImport.mutate({ importId });
    }

    expect(await fetchWheel(member)).toEqual(wheel);
  });

  test('keeps a filled-in rating that the member has changed', async () => {
    const { member, entryId } = await createOwner();
    const { importId } = await importBook(member, DETAILS);
    await sendChanges(member, [{ type: 'setRating', entryId, rating: 2 }]);

    await member.api.imports.undoImport.mutate({ importId });

    expect((await fetchWheel(member)).shelf).toMatchObject([
      { rating: 2, review: null },
    ]);
  });

  test('does not make a book public again', async () => {
    const { member } = await createOwner();
    const { importId } = await importBook(member, {
      ...DETAILS,
      isPrivate: true,
    });

    await member.api.imports.undoImport.mutate({ importId });

    expect((await fetchWheel(member)).shelf).toMatchObject([
      { isPrivate: true },
    ]);
  });
});

describe('an attempt that replaces another', () => {
  test('adds the books again as private, and is the only one listed', async () => {
    const member = await server.createMember();
    const { importId } = await importBook(member, {});

    const result = await importBook(
      member,
      { isPrivate: true },
      { replacedImportIds: [importId] },
    );

    expect(result.addedCount).toBe(1);
    expect((await fetchWheel(member)).pile).toMatchObject([
      { isPrivate: true },
    ]);
    expect(await member.api.imports.listImports.query()).toHaveLength(1);
  });

  test('can add a skipped row separately, with the details that it gave the other book', async () => {
    const { member } = await createOwner();
    const { importId } = await importBook(member, DETAILS);

    await importBook(
      member,
      { ...DETAILS, isSeparate: true },
      { replacedImportIds: [importId] },
    );

    expect((await fetchWheel(member)).shelf).toMatchObject([
      { rating: 4, isBookPinned: true },
      { rating: null, isBookPinned: false },
    ]);
  });
});

test('a private add that was still queued during an import makes the book private', async () => {
  const member = await server.createMember();
  await importBook(member, {});

  await tryChanges(member, [{ ...createAddInput('Tides'), isPrivate: true }]);

  expect((await fetchWheel(member)).pile).toMatchObject([{ isPrivate: true }]);
});
