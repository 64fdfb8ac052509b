import { readFileSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { openSessionStore } from '../../../app/src/data/session/session-store';
import { runMaintenanceQuery } from '../../../dev/database/maintenance-query';
import { createScratchDatabase } from '../../../dev/database/scratch-database';
import { createMemoryStorage } from '../../../dev/fakes/memory-storage';
import { startScratchServer } from '../../../dev/scratch-server';

// The first release's own code wrote these fixtures. Never edit or regenerate them.

const FIXTURE_SECRET = 'upgrade-fixture-'.repeat(4);

function readFixture(fileName: string) {
  return readFileSync(
    new URL(`../fixtures/${fileName}`, import.meta.url),
    'utf8',
  );
}

const deviceFixture = JSON.parse(readFixture('release-1-device.json'));

/** Starts today's server on the first release's database, on the day that it was saved. */
export async function startUpgradedServer(registerCleanup = onTestFinished) {
  const template = await createScratchDatabase();
  try {
    await runMaintenanceQuery(
      readFixture('release-1-database.sql'),
      template.url,
    );
    const server = await startScratchServer({
      templateName: template.name,
      config: { secret: FIXTURE_SECRET },
    });
    registerCleanup(() => server.close());
    server.clock.advanceTime(Date.parse(deviceFixture.savedAt) - Date.now());
    return server;
  } finally {
    await template.drop();
  }
}

/** Opens the storage of Ada's phone, as the first release left it while offline. */
export async function openReleasedDevice() {
  const storage = createMemoryStorage();
  await storage.writeItems(Object.entries(deviceFixture.items));
  const secrets = new Map<string, string>(
    Object.entries(deviceFixture.secrets),
  );
  const sessions = await openSessionStore({
    storage,
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
  });
  const { session } = sessions.state.getState();
  if (!session) {
    throw new Error("The first release's session was not restored");
  }
  return {
    ...session,
    storage: sessions.createMemberStorage(session.member.id),
  };
}
