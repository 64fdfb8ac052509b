import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../dev/fakes/memory-storage';
import { startSharedServer } from '../../../../test/support/test-server';
import { createApiClient } from '../api/api-client';
import { createConnectivity } from '../api/connectivity';
import { recordEndedSession, revokeEndedSessions } from './ended-sessions';

const server = await startSharedServer();

async function signOutOffline() {
  const member = await server.createMember();
  const storage = createMemoryStorage();
  const offlineApi = createApiClient({
    serverUrl: server.url,
    token: null,
    connectivity: createConnectivity(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  });
  await recordEndedSession(storage, member.token);
  await Promise.allSettled([revokeEndedSessions(storage, offlineApi)]);
  return { member, storage };
}

test('an offline sign-out ends the session on the next connection', async () => {
  const { member, storage } = await signOutOffline();

  await revokeEndedSessions(storage, server.publicApi);

  await expect(member.api.members.getCurrentMember.query()).rejects.toThrow(
    'Please sign in.',
  );
  expect(await storage.listItems('')).toEqual([]);
});

test("until then the device holds only the session's id", async () => {
  const { member, storage } = await signOutOffline();

  const { id } = await server.context.database
    .selectFrom('session')
    .select('id')
    .where('member_id', '=', member.id)
    .executeTakeFirstOrThrow();
  expect(await storage.listItems('')).toEqual([[`ended-session/${id}`, id]]);
});
