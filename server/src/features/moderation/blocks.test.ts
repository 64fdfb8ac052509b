import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  blockMember,
  createReader,
  fetchMatchNames,
} from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';

async function createPair() {
  const server = await startIsolatedServer();
  return {
    ada: await createReader(server, 'Ada', ['Emma']),
    ben: await createReader(server, 'Ben', ['Emma']),
  };
}

test('a block is listed for the blocker only', async () => {
  const { ada, ben } = await createPair();

  await blockMember(ada, ben);

  expect(await ada.api.moderation.listBlockedMembers.query()).toEqual([
    { id: ben.id, displayName: 'Ben' },
  ]);
  expect(await ben.api.moderation.listBlockedMembers.query()).toEqual([]);
});

test('blocking is idempotent', async () => {
  const { ada, ben } = await createPair();

  await Promise.all([blockMember(ada, ben), blockMember(ada, ben)]);

  expect(await ada.api.moderation.listBlockedMembers.query()).toHaveLength(1);
});

test('unblocking makes the member visible again', async () => {
  const { ada, ben } = await createPair();
  await blockMember(ada, ben);

  await ada.api.moderation.unblockMember.mutate({ memberId: ben.id });

  expect(await fetchMatchNames(ada)).toEqual(['Ben']);
});

test("unblocking leaves the other member's block in place", async () => {
  const { ada, ben } = await createPair();
  await blockMember(ada, ben);
  await blockMember(ben, ada);

  await ben.api.moderation.unblockMember.mutate({ memberId: ada.id });

  expect(await fetchMatchNames(ben)).toEqual([]);
});

test('a member cannot block themselves', async () => {
  const { ada } = await createPair();

  await expect(blockMember(ada, ada)).rejects.toThrow(
    "You can't block yourself.",
  );
});

test('blocking an unknown id is refused', async () => {
  const { ada } = await createPair();

  await expect(blockMember(ada, { id: randomUUID() })).rejects.toThrow(
    "This member isn't available.",
  );
});
