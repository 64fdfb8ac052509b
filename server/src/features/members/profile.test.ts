import { expect, test } from 'vitest';
import { createHttpClient } from '../../../../dev/member-client';
import { signInByEmail } from '../../../../test/support/sign-in-helpers';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

function updateProfile(member, displayName, bio = '') {
  return member.api.members.updateProfile.mutate({ displayName, bio });
}

test('a name and a bio are trimmed and saved', async () => {
  const member = await server.createMember();

  expect(await updateProfile(member, ' Ada ', ' Maps and tea. ')).toMatchObject(
    {
      displayName: 'Ada',
      bio: 'Maps and tea.',
    },
  );
});

test('a name that differs only in case or width is taken', async () => {
  await server.createMember('Bea');
  const member = await server.createMember();

  await expect(updateProfile(member, 'ＢＥＡ')).rejects.toThrow(
    'That name is taken. Please choose another.',
  );
});

test('a member can change the case of their own name', async () => {
  const member = await server.createMember('cy');

  expect((await updateProfile(member, 'Cy')).displayName).toBe('Cy');
});

test('a name chosen by two members concurrently goes to one', async () => {
  const members = [await server.createMember(), await server.createMember()];

  const results = await Promise.allSettled(
    members.map((member) => updateProfile(member, 'Dee')),
  );

  const outcomes = results.map(
    ({ value, reason }) => value?.displayName ?? reason.message,
  );
  expect(outcomes.sort()).toEqual([
    'Dee',
    'That name is taken. Please choose another.',
  ]);
});

test("a bio's length is counted in code points", async () => {
  const member = await server.createMember();
  await updateProfile(member, 'Eve', '📚'.repeat(200));

  await expect(updateProfile(member, 'Eve', '📚'.repeat(201))).rejects.toThrow(
    'Your bio can have at most 200 characters.',
  );
});

test('saving only a bio keeps the name', async () => {
  const { api } = await server.createMember('Fay');

  expect(
    await api.members.updateProfile.mutate({ bio: 'Maps.' }),
  ).toMatchObject({ displayName: 'Fay', bio: 'Maps.' });
});

test('saving only a name keeps the bio', async () => {
  const member = await server.createMember();
  await updateProfile(member, 'Gus', 'Maps.');

  expect(
    await member.api.members.updateProfile.mutate({ displayName: 'Gustav' }),
  ).toMatchObject({ displayName: 'Gustav', bio: 'Maps.' });
});

test.each([
  ['Tr4nny', '', 'Your name has a word'],
  ['Hal', 'No faggots', 'Your bio has a word'],
])('the name %j with the bio %j is refused', async (name, bio, expected) => {
  await expect(
    updateProfile(await server.createMember(), name, bio),
  ).rejects.toThrow(expected);
});

test('authors and titles are allowed in a name and a bio', async () => {
  expect(
    await updateProfile(
      await server.createMember(),
      'Philip K. Dick',
      'Moby-Dick forever',
    ),
  ).toMatchObject({ displayName: 'Philip K. Dick' });
});

test('joining needs agreement to the terms', async () => {
  const { token } = await signInByEmail(server, 'ivy@books.example');
  const member = { api: createHttpClient(server.url, token) };
  await expect(updateProfile(member, 'Ivy')).rejects.toThrow(
    'Please agree to the terms first.',
  );

  await member.api.members.acceptTerms.mutate();

  expect((await updateProfile(member, 'Ivy')).displayName).toBe('Ivy');
});

test('one privacy switch leaves the others as they are', async () => {
  const { updatePrivacy } = (await server.createMember()).api.members;
  await updatePrivacy.mutate({ showsRatings: false });

  expect(await updatePrivacy.mutate({ isDiscoverable: false })).toMatchObject({
    showsRatings: false,
    isDiscoverable: false,
    allowsNewConversations: true,
  });
});
