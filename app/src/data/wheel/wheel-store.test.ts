import { describe, expect, test, vi } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { startDevice } from '../../../../test/support/wheel-device';
import {
  addBook,
  addBooks,
  createAddInput,
  fetchWheel,
  listTitles,
  removeEntry,
  toBookReference,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const { database } = server.context;

async function startWithPile(titles = []) {
  const member = await server.createMember();
  const books = await addBooks(member, titles, 'pile');
  const device = await startDevice(server.url, member.token);
  return { member, device, entryId: books[0]?.entryId };
}

function createNoteInput(entryId, note) {
  return {
    type: 'setNote',
    entryId,
    note,
    isNoteShared: false,
    expectedNote: null,
  };
}

describe('offline', () => {
  test('a restart shows the cached wheel with its pending changes', async () => {
    const { device } = await startWithPile(['Ash']);
    device.network = 'losing-requests';
    await device.store.submitChange(createAddInput('Fern'));

    await device.restartApp();

    expect(listTitles(device.getWheel().pile)).toEqual(['Ash', 'Fern']);
    expect(device.getPendingCount()).toBe(1);
  });

  test('a queue longer than one request is sent in order', async () => {
    const { member, device } = await startWithPile();
    const titles = Array.from({ length: 45 }, (_, index) => `Diary ${index}`);
    device.network = 'losing-requests';
    for (const title of titles) {
      await device.store.submitChange(createAddInput(title));
    }

    device.network = 'online';
    await device.restartApp();

    expect(listTitles((await fetchWheel(member)).pile)).toEqual(titles);
  });

  test('a queue of long reviews is sent in requests that the server accepts', async () => {
    const titles = Array.from({ length: 12 }, (_, index) => `Essay ${index}`);
    const { member, device } = await startWithPile(titles);
    const review = '😀'.repeat(20_000);
    device.network = 'losing-requests';
    for (const { id: entryId } of device.getWheel().pile) {
      await device.store.submitChange({
        type: 'setReview',
        entryId,
        review,
        isReviewShared: false,
        expectedReview: null,
      });
    }

    device.network = 'online';
    await device.restartApp();

    const { pile } = await fetchWheel(member);
    expect(pile.filter((entry) => entry.review === review)).toHaveLength(12);
  });

  test('correcting a title to that of another entry names that entry', async () => {
    const { device } = await startWithPile(['The Ash Tree', 'The Ahs Tree']);
    const [original, misspelt] = device.getWheel().pile;
    device.network = 'losing-requests';

    const refusal = await device.store.submitChange({
      type: 'editBook',
      entryId: misspelt.id,
      book: toBookReference('Ash Tree'),
    });

    expect(refusal).toMatchObject({
      code: 'duplicateBook',
      duplicateEntryId: original.id,
    });
  });

  test('a title that was corrected away can be added again', async () => {
    const { device } = await startWithPile();
    const { entryId, ...input } = createAddInput('Ash');
    device.network = 'losing-requests';
    await device.store.submitChange({ ...input, entryId });
    await device.store.submitChange(createAddInput('Moss'));
    await device.store.submitChange({
      type: 'editBook',
      entryId,
      book: toBookReference('Fern'),
    });

    expect(await device.store.submitChange(createAddInput('Ash'))).toBeNull();
  });

  test('another edition of a book on the wheel is refused at once', async () => {
    const { device } = await startWithPile(['The Ash Tree']);
    device.network = 'losing-requests';

    const refusal = await device.store.submitChange(
      createAddInput('Ash Tree (Paperback)'),
    );

    expect(refusal.code).toBe('alreadyOnWheel');
  });

  test('a note on a duplicate add reaches the existing entry', async () => {
    const { member, device } = await startWithPile();
    const duplicate = createAddInput('Ash');
    device.network = 'losing-requests';
    await device.store.submitChange(duplicate);
    await device.store.submitChange(
      createNoteInput(duplicate.entryId, 'From Mum'),
    );
    const { entryId } = await addBook(member, 'Ash', 'pile');

    device.network = 'online';
    await device.restartApp();

    expect(device.getWheel().pile).toMatchObject([
      { id: entryId, note: 'From Mum' },
    ]);
  });
});

describe('failures', () => {
  test.each([429, 503])(
    'a %i is retried without being asked',
    async (status) => {
      const { member, device } = await startWithPile();
      device.sendRequest = vi
        .fn(fetch)
        .mockResolvedValueOnce(new Response('', { status }));

      await device.store.submitChange(createAddInput('Ash'));

      await expect.poll(device.getPendingCount).toBe(0);
      expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Ash']);
    },
  );

  test('a 401 pauses the queue and keeps its changes', async () => {
    const { member, device } = await startWithPile();
    await database
      .deleteFrom('session')
      .where('member_id', '=', member.id)
      .execute();
    await device.syncNow();
    device.sendRequest = vi.fn(fetch);

    await device.store.submitChange(createAddInput('Ash'));
    await device.syncNow();

    expect(device.sendRequest).not.toHaveBeenCalled();
    expect(device.getPendingCount()).toBe(1);
  });

  test('a refused note keeps its text and reason across a restart', async () => {
    const { member, device, entryId } = await startWithPile(['Ash']);
    await removeEntry(member, entryId);
    await device.store.submitChange(createNoteInput(entryId, 'From Mum'));
    await device.syncNow();

    await device.restartApp();

    expect(device.getState().queue).toMatchObject([
      {
        bookTitle: 'Ash',
        change: { note: 'From Mum' },
        refusal: 'entryMissing',
      },
    ]);
  });

  test('a change that cannot be stored is refused and not shown', async () => {
    const { device } = await startWithPile();
    vi.spyOn(device.storage, 'writeItems').mockRejectedValue(new Error('Full'));

    const refusal = await device.store.submitChange(createAddInput('Ash'));

    expect(refusal.code).toBe('storageFailed');
    expect(device.getWheel().pile).toEqual([]);
  });

  test('a fault in a rule is not reported as full storage', async () => {
    const { device, entryId } = await startWithPile(['Ash']);
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    device.getState().entries.get(entryId).reads = null;

    const refusal = await device.store.submitChange({
      type: 'startReading',
      entryId,
    });

    expect(refusal.code).toBe('internalError');
  });

  test('a restored database replaces the cache, even at the same version', async () => {
    const { member, device } = await startWithPile(['Lost']);
    for (const table of ['wheel_entry', 'wheel_cursor']) {
      await database
        .deleteFrom(table)
        .where('member_id', '=', member.id)
        .execute();
    }
    await database
      .updateTable('member')
      .set({ wheel_version: 0 })
      .where('id', '=', member.id)
      .execute();
    await addBook(member, 'Added since', 'pile');

    await device.syncNow();
    await device.restartApp();

    expect(listTitles(device.getWheel().pile)).toEqual(['Added since']);
  });
});

describe('storage', () => {
  test('one synced change writes only itself, its entry and the checkpoint', async () => {
    const { device, entryId } = await startWithPile(['Ash', 'Fern', 'Moss']);
    const writeItems = vi.spyOn(device.storage, 'writeItems');

    await device.store.submitChange({ type: 'startReading', entryId });
    await device.syncNow();

    const keys = writeItems.mock.calls.flatMap(([items]) =>
      items.map(([key]) => key),
    );
    expect(new Set(keys).size).toBe(3);
  });

  test('another format version drops the cache but not the queue', async () => {
    const { device } = await startWithPile(['Ash']);
    device.network = 'losing-requests';
    await device.store.submitChange(createAddInput('Fern'));
    const items = await device.storage.listItems('wheel/');
    await device.storage.writeItems(
      items.map(([key, json]) => [
        key,
        json.replace('"formatVersion":2', '"formatVersion":0'),
      ]),
    );

    await device.restartApp();

    expect(listTitles(device.getWheel().pile)).toEqual(['Fern']);
  });

  test("two tabs keep each other's offline changes", async () => {
    const { member, device } = await startWithPile();
    const secondTab = await startDevice(server.url, member.token, device);
    device.network = secondTab.network = 'losing-requests';

    await device.store.submitChange(createAddInput('Ash'));
    await secondTab.store.submitChange(createAddInput('Fern'));
    await device.store.submitChange(createAddInput('Moss'));

    expect(listTitles(device.getWheel().pile)).toEqual(['Ash', 'Fern', 'Moss']);
  });
});
