import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../dev/wheel-client';
import { maintainSharedBooks } from '../../server/src/features/books/maintain-books';
import { startSharedServer } from '../support/test-server';
import { createAddInput, createChange } from '../support/wheel-helpers';

const WORKS = ['Quillhaven', 'Saltmarrow', 'Thornwick', 'Vellacott'];
const AUTHORS = ['Ann Lee', 'A. Lee', 'Lee', 'Bo Lee'];
const ISBNS = ['9780306406157', '9780804429573'];
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const START_MS = Date.now() - 3_600_000;

const servers = [await startSharedServer(), await startSharedServer()];

const bookArbitrary = fc.record({
  title: fc.constantFrom(
    ...WORKS.flatMap((work) => [
      work,
      work.toUpperCase(),
      `The ${work}`,
      `${work} (from my lawyer)`,
      `${work} (Tides, #2)`,
    ]),
  ),
  authors: fc.constantFrom(...AUTHORS).map((author) => [author]),
  isbn13: fc.constantFrom(null, ...ISBNS),
  year: fc.constantFrom(null, 1999, 2011),
  pageCount: fc.constantFrom(null, 120, 480),
});

/** The role `secret` is the owner's private entries, which only one of the two worlds has. */
const stepArbitrary = fc.record({
  role: fc.constantFrom('secret', 'secret', 'stranger', 'observer'),
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'rate', 'remove'),
  book: bookArbitrary,
  seed: fc.nat(99),
});

function listInputs({ role, action, book, seed }, entryIds) {
  const isPrivate = role === 'secret';
  const entryId = entryIds[seed % entryIds.length];
  if (action === 'add' || !entryId) {
    const input = createAddInput(book, 'shelf');
    const startedOn = toLocalDate(subDays(START_MS, 2 + seed));
    entryIds.push(input.entryId);
    return [
      { ...input, isPrivate, finishedOn: toLocalDate(subDays(START_MS, 1)) },
      { type: 'setDates', entryId: input.entryId, startedOn },
    ];
  }
  return {
    edit: [{ type: 'editBook', entryId, book }],
    rate: [
      { type: 'setRating', entryId, rating: 1 + (seed % 5) },
      {
        type: 'setReview',
        entryId,
        review: `By the ${role}`,
        isReviewShared: true,
        expectedReview: null,
      },
    ],
    remove: [
      {
        type: 'removeEntry',
        entryId,
        expected: { state: 'shelf', note: null, isPrivate },
      },
    ],
  }[action];
}

/** Ids are random, so they are blanked, and lists that they order are sorted. */
function toComparable(value) {
  if (Array.isArray(value)) {
    return value
      .map(toComparable)
      .sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, toComparable(field)]),
    );
  }
  return typeof value === 'string' ? value.replace(UUID, 'id') : value;
}

async function readEverything(observer, otherMembers) {
  const { catalogue, people } = observer.api;
  const wheel = await sendSyncRequest(observer);
  const bookIds = wheel.entries.map(({ book }) => book.id);
  return Promise.all([
    wheel.entries,
    people.listMatches
      .query({ order: 'mostShared' })
      .then(({ items }) =>
        items.map(({ member, sharedCount }) => ({ member, sharedCount })),
      ),
    ...WORKS.map((query) => catalogue.searchBooks.query({ query })),
    ...ISBNS.map((isbn13) => catalogue.findBookByIsbn.query({ isbn13 })),
    ...otherMembers.map(({ id }) =>
      people.getMemberWheel.query({ memberId: id }),
    ),
    ...bookIds.map((bookKey) => people.getBookPage.query({ bookKey })),
    ...bookIds.map((bookId) => people.listReaders.query({ bookId })),
    ...bookIds.map((bookId) => people.listOpinions.query({ bookId })),
  ]);
}

/** Returns all that the observer receives, and leaves the server as it was. */
async function observeWorld(server, steps) {
  const members = {
    secret: await server.createMember('Owner'),
    stranger: await server.createMember('Stranger'),
    observer: await server.createMember('Observer'),
  };
  const entryIds = { secret: [], stranger: [], observer: [] };
  const replies = [];
  for (const step of steps) {
    const createdAt = new Date(START_MS + step.index * 1000);
    const changes = listInputs(step, entryIds[step.role]).map((input) =>
      createChange(input, createdAt),
    );
    const { entries, receipts } = await sendSyncRequest(members[step.role], {
      changes,
    });
    if (step.role === 'observer') {
      replies.push({ entries, receipts });
    }
  }
  replies.push(
    await readEverything(members.observer, [members.secret, members.stranger]),
  );

  await server.context.database.deleteFrom('member').execute();
  await maintainSharedBooks(server.context.database);
  return replies.map(toComparable);
}

test(
  'no private entry changes anything that a second member receives',
  { timeout: 180_000 },
  async () => {
    const stepsArbitrary = fc
      .array(fc.noBias(stepArbitrary), { minLength: 15, maxLength: 25 })
      .map((steps) => steps.map((step, index) => ({ ...step, index })));
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const [withSecrets, withoutSecrets] = await Promise.all([
        observeWorld(servers[0], steps),
        observeWorld(
          servers[1],
          steps.filter(({ role }) => role !== 'secret'),
        ),
      ]);

      expect(withSecrets).toEqual(withoutSecrets);
    });

    await fc.assert(property, {
      seed: 20_270_109,
      numRuns: 15,
      endOnFailure: true,
    });
  },
);
