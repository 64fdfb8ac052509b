import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import {
  ENTRY_STATES,
  type WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { isTRPCClientError } from '@trpc/client';
import fc from 'fast-check';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { createBaselineViews } from '../../../../bench/people/baseline-views';
import { listMatchesBySelfJoin } from '../../../../bench/people/self-join-baseline';
import type { MemberClient } from '../../../../dev/member-client';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { resolveReferences } from '../../../../test/support/books-helpers';
import {
  blockMember,
  createAdmin,
  fetchAllMatches,
} from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  createAddInput,
  toBookReference,
  tryChanges,
} from '../../../../test/support/wheel-helpers';

const INITIAL_MEMBER_COUNT = 5;
const TITLE_COUNT = 12;
const RATINGS = [5, null, 2, 4.5, 3.25];

// A write that races a merge or a deletion can fail, which the server logs.
const server = await startSharedServer({ logger: pino({ level: 'silent' }) });
const { database } = server.context;
const admin = await createAdmin(server);
await createBaselineViews(database, 'view');

interface Operands {
  members: MemberClient[];
  actor: MemberClient;
  other: MemberClient;
  titles: string[];
}

async function editEntries(
  { actor, titles }: Pick<Operands, 'actor' | 'titles'>,
  createChange: (entry: WheelEntry) => ChangeInput,
) {
  const { entries } = await sendSyncRequest(actor);
  const selectedEntries = entries.filter(({ book }) =>
    titles.includes(book.title),
  );
  await tryChanges(actor, selectedEntries.map(createChange));
}

function rateBooks(operands: Pick<Operands, 'actor' | 'titles'>) {
  return editEntries(operands, ({ id, book }) => ({
    type: 'setRating',
    entryId: id,
    rating: pickItem(RATINGS, operands.titles.indexOf(book.title)),
  }));
}

async function addMember({
  members,
  titles,
}: Pick<Operands, 'members' | 'titles'>) {
  const member = await server.createMember();
  members.push(member);
  await tryChanges(
    member,
    titles.map((title) => createAddInput(title, 'shelf')),
  );
  await rateBooks({ actor: member, titles });
}

const OPERATIONS = {
  addMember,
  addBooks: ({ actor, titles }) =>
    tryChanges(
      actor,
      titles.map((title, index) =>
        createAddInput(title, pickItem(ENTRY_STATES, index)),
      ),
    ),
  startReading: (operands) =>
    editEntries(operands, ({ id }) => ({ type: 'startReading', entryId: id })),
  moveToPile: (operands) =>
    editEntries(operands, ({ id }) => ({ type: 'moveToPile', entryId: id })),
  stopReading: (operands) =>
    editEntries(operands, ({ id }) => ({ type: 'stopReading', entryId: id })),
  rateBooks,
  addToFive: (operands) =>
    editEntries(operands, ({ id }) => ({ type: 'addToFive', entryId: id })),
  hideRatings: ({ actor }) =>
    actor.api.members.updatePrivacy.mutate({ showsRatings: false }),
  setSeries: ({ titles }) =>
    Promise.all(
      titles.map((title) =>
        database
          .updateTable('book')
          .set({ series: 'Almanacs' })
          .where('title', '=', title)
          .execute(),
      ),
    ),
  togglePrivacy: (operands) =>
    editEntries(operands, ({ id, isPrivate }) => ({
      type: 'setPrivacy',
      entryId: id,
      isPrivate: !isPrivate,
    })),
  removeBooks: (operands) =>
    editEntries(operands, (entry) => ({
      type: 'removeEntry',
      entryId: entry.id,
      expected: entry,
    })),
  blockMember: ({ actor, other }) => blockMember(actor, other),
  unblockMember: ({ actor, other }) =>
    actor.api.moderation.unblockMember.mutate({ memberId: other.id }),
  suspendMember: ({ actor }) =>
    admin.api.moderation.suspendMember.mutate({ memberId: actor.id }),
  deleteMember: ({ actor }) =>
    database.deleteFrom('member').where('id', '=', actor.id).execute(),
  async mergeBooks({ titles }) {
    const bookIds = await resolveReferences(
      server,
      titles.map(toBookReference),
    );
    await admin.api.moderation.mergeBooks.mutate({
      sourceBookId: pickItem(bookIds, 0),
      targetBookId: pickItem(bookIds, 1),
    });
  },
} satisfies Record<string, (operands: Operands) => Promise<unknown>>;

const titleIndexesArbitrary = fc.uniqueArray(fc.nat(TITLE_COUNT - 1), {
  minLength: 2,
  maxLength: 8,
});
const operationArbitrary = fc.record({
  name: fc.constantFrom(
    ...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[]),
  ),
  actorIndex: fc.nat(),
  otherIndex: fc.nat(),
  titleIndexes: titleIndexesArbitrary,
});
const scenarioArbitrary = fc.record({
  libraries: fc.array(titleIndexesArbitrary, {
    minLength: INITIAL_MEMBER_COUNT,
    maxLength: INITIAL_MEMBER_COUNT,
  }),
  /** The operations of one round run concurrently. */
  rounds: fc.array(
    fc.array(operationArbitrary, { minLength: 2, maxLength: 5 }),
    { minLength: 2, maxLength: 4 },
  ),
});

function pickItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length] as Item;
}

/** The API may refuse a random operation, such as one by a deleted member. */
function ignoreApiError(error: unknown) {
  if (!isTRPCClientError(error)) {
    throw error;
  }
}

/** Makes the index take its snapshots between the transactions of `writes`. */
async function refreshIndexDuring(writes: Promise<unknown>) {
  let isWriting = true;
  const finishedWrites = writes.finally(() => (isWriting = false));
  while (isWriting) {
    await fetchAllMatches(admin);
  }
  await finishedWrites;
}

async function listActiveMembers(members: MemberClient[]) {
  const sessions = await database
    .selectFrom('session')
    .select('member_id')
    .execute();
  return members.filter(({ id }) =>
    sessions.some((session) => session.member_id === id),
  );
}

/** Returns the number of matches compared. */
async function expectMatchesEqualSql(members: MemberClient[]) {
  let matchCount = 0;
  for (const viewer of await listActiveMembers(members)) {
    for (const order of ['mostShared', 'closestTaste'] as const) {
      const expectedMatches = await listMatchesBySelfJoin(
        database,
        viewer.id,
        order,
      );
      expect(await fetchAllMatches(viewer, order)).toEqual(expectedMatches);
      matchCount += expectedMatches.length;
    }
  }
  return matchCount;
}

test(
  'the index equals SQL in both orders after concurrent writes',
  { timeout: 180_000 },
  async () => {
    let runCount = 0;
    let comparedMatchCount = 0;
    const property = fc.asyncProperty(
      scenarioArbitrary,
      async ({ libraries, rounds }) => {
        // Each run has its own titles, so it shares no book with an earlier run.
        runCount += 1;
        const toTitle = (index: number) =>
          `Almanac ${runCount * TITLE_COUNT + index}`;
        const members: MemberClient[] = [];
        for (const titleIndexes of libraries) {
          await addMember({ members, titles: titleIndexes.map(toTitle) });
        }

        for (const operations of rounds) {
          const writes = operations.map(
            ({ name, actorIndex, otherIndex, titleIndexes }) =>
              OPERATIONS[name]({
                members,
                actor: pickItem(members, actorIndex),
                other: pickItem(members, otherIndex),
                titles: titleIndexes.map(toTitle),
              }).catch(ignoreApiError),
          );
          await refreshIndexDuring(Promise.all(writes));
          comparedMatchCount += await expectMatchesEqualSql(members);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });

    expect(comparedMatchCount).toBeGreaterThan(500);
  },
);
