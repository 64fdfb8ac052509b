import { expect, test } from 'vitest';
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
