import { expect, test } from 'vitest';
import {
  createAdmin,
  createReader,
  fetchMatchNames,
} from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';

async function createSuspendedMember() {
  const server = await startIsolatedServer();
  const admin = await createAdmin(server);
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await createReader(server, 'Ben', ['Emma']);
  await admin.api.moderation.suspendMember.mutate({ memberId: ben.id });
  return { admin, ada, ben };
}

test('a suspended member is listed for admins', async () => {
  const { admin, ben } = await createSuspendedMember();

  expect(await admin.api.moderation.listSuspendedMembers.query()).toEqual([
    { id: ben.id, displayName: 'Ben' },
  ]);
});

test('a restored member is visible again', async () => {
  const { admin, ada, ben } = await createSuspendedMember();

  await admin.api.moderation.restoreMember.mutate({ memberId: ben.id });

  expect(await fetchMatchNames(ada)).toEqual(['Ben']);
});

test('a session ended by a suspension stays invalid after a restore', async () => {
  const { admin, ben } = await createSuspendedMember();

  await admin.api.moderation.restoreMember.mutate({ memberId: ben.id });

  await expect(fetchMatchNames(ben)).rejects.toThrow('Please sign in.');
});

test('an admin cannot be suspended', async () => {
  const admin = await createAdmin(await startIsolatedServer());

  await expect(
    admin.api.moderation.suspendMember.mutate({ memberId: admin.id }),
  ).rejects.toThrow("An admin can't be suspended.");
});

test('a member who is not an admin cannot lift a suspension', async () => {
  const { ada, ben } = await createSuspendedMember();

  await expect(
    ada.api.moderation.restoreMember.mutate({ memberId: ben.id }),
  ).rejects.toThrow('Only admins can do that.');
});
