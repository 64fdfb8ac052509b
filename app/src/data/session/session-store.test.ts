import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/fakes/memory-storage';
import { openSessionStore } from './session-store';

const ADA = {
  id: 'ada',
  email: 'ada@books.example',
  displayName: 'Ada',
  bio: '',
  inviteCode: 'ABCD2345',
  inviteLink: 'https://books.example/invite/ABCD2345',
  digest: { isEnabled: false, frequency: 'weekly' },
  allowsNewConversations: true,
  isAdmin: false,
};

function createDevices() {
  const keychain = createMemoryStorage();
  return {
    storage: createMemoryStorage(),
    clearCaches: vi.fn(),
    secrets: {
      getSecret: keychain.getItem,
      setSecret: (key, value) => keychain.writeItems([[key, value]]),
      deleteSecret: keychain.deleteItems,
    },
  };
}

/** Signs `member` in with the token "first", and stores one unsent change. */
async function openSignedInStore(member = ADA) {
  const devices = createDevices();
  const store = await openSessionStore(devices);
  await store.startSession({ token: 'first', member });
  const memberStorage = store.createMemberStorage(member.id);
  await memberStorage.writeItems([['change', 'unsent']]);
  return { devices, store, memberStorage };
}

async function restoreSession(devices) {
  return (await openSessionStore(devices)).state.getState().session;
}

test('the latest copy of the member survives a restart', async () => {
  const { devices, store } = await openSignedInStore();

  await store.updateMember({ ...ADA, bio: 'Maps and tea.' });

  expect((await restoreSession(devices)).member.bio).toBe('Maps and tea.');
});

test.each(['{', '{"token":"first"}'])(
  'the stored value %s means signed out',
  async (json) => {
    const devices = createDevices();
    await devices.secrets.setSecret('session', json);

    expect(await restoreSession(devices)).toBeNull();
  },
);

test.each([
  [null, true],
  ['Ada', false],
])(
  'replacing the name %j sets isNewMember to %s',
  async (displayName, expected) => {
    const { store } = await openSignedInStore({ ...ADA, displayName });

    await store.updateMember({ ...ADA, displayName: 'Ada King' });

    expect(store.state.getState().isNewMember).toBe(expected);
  },
);

test('an expired session keeps unsent changes', async () => {
  const { devices, store, memberStorage } = await openSignedInStore();

  await store.expireSession('first');

  expect(await restoreSession(devices)).toBeNull();
  expect(await memberStorage.getItem('change')).toBe('unsent');
});

test('a 401 for an old token keeps the session of another tab', async () => {
  const { devices, store } = await openSignedInStore();
  const otherTabStore = await openSessionStore(devices);
  await otherTabStore.startSession({ token: 'second', member: ADA });

  await store.expireSession('first');

  expect((await restoreSession(devices)).token).toBe('second');
});

test('a response that arrives after sign-out stores nothing', async () => {
  const { devices, store, memberStorage } = await openSignedInStore();
  await store.endSession('first', ADA.id, 'signedOut');

  await store.updateMember(ADA);
  await memberStorage.writeItems([['wheel', 'late']]);

  expect(await restoreSession(devices)).toBeNull();
  expect(await devices.storage.listItems('')).toEqual([]);
});

test('storage works again after the member signs back in', async () => {
  const { store, memberStorage } = await openSignedInStore();
  await store.endSession('first', ADA.id, 'signedOut');

  await store.startSession({ token: 'second', member: ADA });
  await memberStorage.writeItems([['wheel', 'new']]);

  expect(await memberStorage.listItems('')).toEqual([['wheel', 'new']]);
});

test('a member stored without the newer fields stays signed in', async () => {
  const devices = createDevices();
  await devices.secrets.setSecret(
    'session',
    JSON.stringify({ token: 'first', member: ADA }),
  );

  expect(await restoreSession(devices)).toMatchObject({
    token: 'first',
    member: { ...ADA, showsRatings: true },
  });
});

test("sign-out clears the device's caches", async () => {
  const { devices, store } = await openSignedInStore();

  await store.endSession('first', ADA.id, 'signedOut');

  expect(devices.clearCaches).toHaveBeenCalledOnce();
});
