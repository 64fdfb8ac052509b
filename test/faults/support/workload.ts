import { expect, vi } from 'vitest';
import { startChatDevice } from '../../support/chat-device';
import { fetchBodies, toRoomChannel } from '../../support/chat-helpers';
import {
  createImportRequest,
  createNumberedTitles,
} from '../../support/imports-helpers';
import { startDevice } from '../../support/wheel-device';
import {
  addBook,
  createAddInput,
  fetchWheel,
  listTitles,
} from '../../support/wheel-helpers';

const IMPORT_ROW_COUNT = 300;
const RETRY_OPTIONS = { timeout: 60_000, interval: 200 };

/** The queue retries by itself, so a round only submits changes. */
async function createWheelWriter(member) {
  const device = await startDevice(member.serverUrl, member.token);
  return {
    async runRound(round) {
      const addition = createAddInput(`Book ${round}`, 'shelf');
      await device.store.submitChange(addition);
      await device.store.submitChange({
        type: 'moveToPile',
        entryId: addition.entryId,
      });
      await expect.poll(device.getPendingCount, RETRY_OPTIONS).toBe(0);
    },
    async expectConsistentState() {
      const expectedTitles = ['Book 1', 'Book 2', 'Book 3'];
      expect(listTitles((await fetchWheel(member)).pile)).toEqual(
        expectedTitles,
      );
      expect(listTitles(device.getWheel().pile)).toEqual(expectedTitles);
      expect(device.getState().queue).toEqual([]);
    },
  };
}

function createImporter(member) {
  const observedCounts = [];
  const countBooks = async () => (await fetchWheel(member)).shelf.length;
  return {
    async runRound(round) {
      const titles = createNumberedTitles(
        `Import ${round} row`,
        IMPORT_ROW_COUNT,
      );
      const request = createImportRequest(titles, { state: 'shelf' });
      await vi.waitFor(async () => {
        observedCounts.push(await countBooks());
        await member.api.imports.importBooks.mutate(request);
      }, RETRY_OPTIONS);
    },
    async expectConsistentState() {
      expect(
        observedCounts.filter((count) => count % IMPORT_ROW_COUNT !== 0),
      ).toEqual([]);
      expect(await countBooks()).toBe(900);
    },
  };
}

async function createRoomParticipant(member) {
  const room = toRoomChannel((await addBook(member, 'Room Book')).bookId);
  const channel = await startChatDevice(member.serverUrl, member).openChannel(
    room,
  );
  const formatBody = (round) => `${member.id} ${round}`;
  return {
    async runRound(round) {
      await channel.sendText(formatBody(round));
      await expect.poll(channel.listUnsent, RETRY_OPTIONS).toEqual([]);
    },
    async expectConsistentState() {
      const storedBodies = await fetchBodies(member, room);
      expect(storedBodies.filter((body) => body.startsWith(member.id))).toEqual(
        [1, 2, 3].map(formatBody),
      );
      await expect
        .poll(channel.listBodies, RETRY_OPTIONS)
        .toEqual(storedBodies);
    },
  };
}

/**
 * Runs three rounds of wheel changes, imports and messages on both servers,
 * and calls `injectFault` while every write of the second round is uncommitted.
 */
export async function runWorkload(cluster, injectFault) {
  const clients = [];
  for (const createClient of [
    createWheelWriter,
    createImporter,
    createRoomParticipant,
  ]) {
    clients.push(await createClient(await cluster.createMember(0)));
    clients.push(await createClient(await cluster.createMember(1)));
  }
  const runRound = (round) =>
    Promise.all(clients.map((client) => client.runRound(round)));

  await runRound(1);
  const resumeWrites = await cluster.database.stallWrites();
  const stalledRound = runRound(2);
  await expect
    .poll(cluster.database.countStalledWrites)
    .toBeGreaterThanOrEqual(clients.length);
  await injectFault();
  await resumeWrites();
  await stalledRound;
  await runRound(3);

  return {
    expectEveryWriteOnceInOrder: () =>
      Promise.all(clients.map((client) => client.expectConsistentState())),
  };
}
