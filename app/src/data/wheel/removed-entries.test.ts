import { createRestoreInput } from '@book-lovers/core/wheel/undo';
import { describe, expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { startDevice } from '../../../../test/support/wheel-device';
import {
  addBook,
  listTitles,
  removeEntry,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

async function startWithBook(title) {
  const member = await server.createMember();
  const { entryId } = await addBook(member, title, 'pile');
  return {
    member,
    entryId,
    device: await startDevice(server.url, member.token),
  };
}

describe('"Recently removed"', () => {
  function listRemovedTitles(device) {
    return listTitles(
      [...device.getState().removedEntries.values()].map(({ entry }) => entry),
    );
  }

  test('has an entry that was removed offline, also after a restart', async () => {
    const { device, entryId } = await startWithBook('Ash');
    device.network = 'losing-requests';
    await device.store.submitChange({
      type: 'removeEntry',
      entryId,
      expected: device.getWheel().pile[0],
    });

    await device.restartApp();

    expect(listRemovedTitles(device)).toEqual(['Ash']);
  });

  test("keeps another device's removal for use offline", async () => {
    const { member, device, entryId } = await startWithBook('Ash');
    await removeEntry(member, entryId);
    await device.syncNow();

    device.network = 'losing-requests';
    await device.restartApp();

    expect(listRemovedTitles(device)).toEqual(['Ash']);
  });

  test('loses an entry once it is restored', async () => {
    const { member, device, entryId } = await startWithBook('Ash');
    await removeEntry(member, entryId);
    await device.syncNow();

    await device.store.submitChange(
      createRestoreInput(device.getState().removedEntries.get(entryId).entry),
    );
    await device.syncNow();
    await device.restartApp();

    expect(listRemovedTitles(device)).toEqual([]);
    expect(listTitles(device.getWheel().pile)).toEqual(['Ash']);
  });
});
