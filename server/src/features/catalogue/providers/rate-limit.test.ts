import { expect, test } from 'vitest';
import { createOpenLibraryConfig } from '../../../../../test/support/stub-server';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import { createOpenLibrary } from './open-library';
import { reserveRequestSlot } from './rate-limit';

test('concurrent requests get spaced slots until the delay would be too long', async () => {
  const server = await startIsolatedServer();
  const now = new Date('2030-01-01T00:00:00Z');
  const context = { ...server.context, clock: { now: () => now } };
  const catalogue = createOpenLibrary(createOpenLibraryConfig(server.url));

  const delaysMs = await Promise.all(
    Array.from({ length: 6 }, () => reserveRequestSlot(context, catalogue)),
  );

  expect(new Set(delaysMs)).toEqual(new Set([0, 350, 700, 1050, 1400, null]));
});
