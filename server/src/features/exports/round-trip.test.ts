import { randomUUID } from 'node:crypto';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  exportBooks,
  importCsv,
} from '../../../../test/support/imports-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import { fetchWheel } from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

const FRAGMENTS = [
  'Tide',
  '채식 📚',
  ',',
  ';',
  '"',
  "'",
  '=1',
  '-',
  'n/a',
  '?',
  '1984',
  '|',
  '<b>',
  '&amp;',
  'read',
  '(#2)',
];

function createTextArbitrary(separator) {
  return fc
    .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 3 })
    .map((fragments) => fragments.join(separator));
}

const line = createTextArbitrary(' ');
const paragraphs = createTextArbitrary('\n\n');
const date = fc.constantFrom(
  null,
  '2019-05',
  '2020-01-02',
  '2020-01-09',
  '2024-03',
);
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const entryArbitrary = fc.record({
  book: fc.record({
    title: line,
    authors: fc.array(line, { maxLength: 3 }),
    isbn13: fc.constantFrom(null, null, '9791000000015'),
    year: fc.constantFrom(null, -700, 1815),
    series: optional(line),
    seriesNumber: fc.constantFrom(null, 0, 2.5),
    pageCount: fc.constantFrom(null, 310, 1200),
  }),
  isSeparate: fc.constantFrom(false, false, false, true),
  state: fc.constantFrom('pile', 'reading', 'shelf', 'stopped'),
  isPrivate: fc.boolean(),
  reads: fc.array(
    fc.oneof(
      fc.record({
        startedOn: date,
        endedOn: date,
        outcome: fc.constantFrom('finished', 'stopped'),
      }),
      fc.record({
        startedOn: date,
        endedOn: fc.constant(null),
        outcome: fc.constant(null),
      }),
    ),
    { maxLength: 3 },
  ),
  rating: fc.constantFrom(null, 0.25, 4.5, 5),
  review: optional(paragraphs),
  isReviewShared: fc.boolean(),
  isReviewSpoiler: fc.boolean(),
  note: optional(paragraphs),
  isNoteShared: fc.boolean(),
  tags: fc.uniqueArray(line, { maxLength: 3 }),
  fiveSlot: optional(fc.integer({ min: 1, max: 5 })),
  progress: fc.integer({ min: 0, max: 100 }),
  progressPage: fc.constantFrom(null, 0, 120),
  addedAt: fc.constantFrom(undefined, '2023-07-04T12:00:00.000Z'),
});

/** Everything but ids and times of day, in the wheel's order. */
async function describeWheel(member) {
  const { pile, reading, shelf, stopped } = await fetchWheel(member);
  return [...pile, ...reading, ...shelf, ...stopped].map((entry) => ({
    ...entry,
    id: null,
    book: { ...entry.book, id: null },
    reads: entry.reads.map((read) => ({ ...read, id: null })),
    pilePosition: null,
    addedAt: toLocalDate(new Date(entry.addedAt)),
    movedAt: null,
    lastPromptedAt: null,
  }));
}

async function createOwner(ownServer, entries) {
  const member = await ownServer.createMember();
  await member.api.imports.importBooks.mutate({
    importId: randomUUID(),
    fileName: 'seed.csv',
    entries,
  });
  return member;
}

async function restoreWheel(ownServer, files) {
  const member = await ownServer.createMember();
  for (const file of files) {
    await importCsv(member, [file], toLocalDate(ownServer.clock.now()));
  }
  return member;
}

test('exporting a wheel and importing it restores the wheel', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
      async (entries) => {
        const owner = await createOwner(server, entries);

        const member = await restoreWheel(server, await exportBooks(owner));

        expect(await describeWheel(member)).toEqual(await describeWheel(owner));
      },
    ),
    { seed: 13, numRuns: 12 },
  );
});

test('a wheel over 5 MB is exported as several files, which restore it in order', async () => {
  const isolatedServer = await startIsolatedServer();
  const entries = Array.from({ length: 100 }, (_, index) => ({
    book: { title: `Story ${index + 1}`, authors: ['Ann Other'] },
    state: 'shelf',
    isPrivate: false,
    review: '책'.repeat(20_000),
  }));
  const owner = await createOwner(isolatedServer, entries);

  const files = await exportBooks(owner);
  const member = await restoreWheel(isolatedServer, files);

  expect(files).toHaveLength(2);
  expect(await describeWheel(member)).toEqual(await describeWheel(owner));
});
