import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import {
  createInvitee,
  fetchFollowedNames,
  followMember,
  searchNames,
} from '../../../../test/support/activity-helpers';
import { blockMember } from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
afterEach(() => server.context.database.deleteFrom('member').execute());

function createMembers(...names: string[]) {
  return Promise.all(names.map((name) => server.createMember(name)));
}

function setDiscoverable(member, isDiscoverable: boolean) {
  return member.api.members.updatePrivacy.mutate({ isDiscoverable });
}

describe('following', () => {
  test('a follow is one-way', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');

    await followMember(ada, ben);

    expect(await fetchFollowedNames(ada)).toEqual(['Ben']);
    expect(await fetchFollowedNames(ben)).toEqual([]);
  });

  test('following is idempotent', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');

    await Promise.all([followMember(ada, ben), followMember(ada, ben)]);

    expect(await fetchFollowedNames(ada)).toEqual(['Ben']);
  });

  test('a member cannot follow themselves', async () => {
    const [ada] = await createMembers('Ada');

    await expect(followMember(ada, ada)).rejects.toThrow(
      "You can't follow this member.",
    );
  });

  test('a block ends both follows, and unblocking restores neither', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');
    await followMember(ada, ben);
    await followMember(ben, ada);

    await blockMember(ada, ben);
    await ada.api.moderation.unblockMember.mutate({ memberId: ben.id });

    expect(await fetchFollowedNames(ada)).toEqual([]);
    expect(await fetchFollowedNames(ben)).toEqual([]);
  });

  test('an undiscoverable member cannot be followed', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');
    await setDiscoverable(ben, false);

    await expect(followMember(ada, ben)).rejects.toThrow(
      "You can't follow this member.",
    );
  });

  test('an existing follow has no effect while its member is undiscoverable', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');
    await followMember(ada, ben);

    await setDiscoverable(ben, false);

    expect(await fetchFollowedNames(ada)).toEqual([]);
  });

  test('the 501st follow is refused', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');
    await sql`
      with reader as (
        insert into member (email, display_name, invite_code, created_at)
        select index, index, index, now() from generate_series(1, 500) as index
        returning id
      )
      insert into follow select ${ada.id}, id, now() from reader
    `.execute(server.context.database);

    await expect(followMember(ada, ben)).rejects.toThrow(
      'You can follow up to 500 members.',
    );
  });
});

describe('name search', () => {
  test.each([
    ['zoe', 'Zoë Brontë'],
    ['BRONTË zo', 'Zoë Brontë'],
    ['春樹', '村上春樹'],
    ['0%', '100% Tea'],
  ])('%j finds only %j', async (query, expectedName) => {
    const [ada] = await createMembers(
      'Ada',
      'Zoë Brontë',
      '村上春樹',
      '100% Tea',
      'Room 101',
    );

    expect(await searchNames(ada, query)).toEqual([expectedName]);
  });

  test('an exact name is first, and a match inside a word is last', async () => {
    const [ada] = await createMembers('Ada', 'Joanna', 'Mary Anne', 'Ann');

    expect(await searchNames(ada, 'ann')).toEqual([
      'Ann',
      'Mary Anne',
      'Joanna',
    ]);
  });

  test('an undiscoverable member is not found', async () => {
    const [ada, ben] = await createMembers('Ada', 'Ben');
    await setDiscoverable(ben, false);

    expect(await searchNames(ada, 'Ben')).toEqual([]);
  });
});

describe('invites', () => {
  test('the invitee follows the inviter, who follows nobody', async () => {
    const [ada] = await createMembers('Ada');

    const ben = await createInvitee(server, 'Ben', ada);

    expect(await fetchFollowedNames(ben)).toEqual(['Ada']);
    expect(await fetchFollowedNames(ada)).toEqual([]);
  });

  test('a long-standing member who opens an invite has not joined by it', async () => {
    const [ada] = await createMembers('Ada');
    const { inviteCode } = await ada.api.members.getCurrentMember.query();
    server.clock.advanceTime(-8 * millisecondsInDay);
    const [ben] = await createMembers('Ben');
    server.clock.advanceTime(8 * millisecondsInDay);

    await ben.api.members.acceptInvite.mutate({ inviteCode });

    expect(await ada.api.activity.listInvitees.query()).toEqual([]);
  });

  test("the invitee gets the inviter's read books, best-rated first", async () => {
    const [ada] = await createMembers('Ada');
    await addBook(ada, 'Dune', 'shelf', { rating: 3 });
    await addBook(ada, 'Emma', 'shelf', { rating: 5 });
    await addBook(ada, 'Ulysses', 'pile');
    const ben = await createInvitee(server, 'Ben', ada);

    expect(await ben.api.activity.getInviter.query()).toMatchObject({
      member: { displayName: 'Ada' },
      books: [{ title: 'Emma' }, { title: 'Dune' }],
    });
  });
});
