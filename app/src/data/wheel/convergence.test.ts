import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { updateEntries } from '@book-lovers/core/wheel/change-result';
import { redirectChange } from '@book-lovers/core/wheel/redirect-change';
import fc from 'fast-check';
import PQueue from 'p-queue';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { pruneSyncRecords } from '../../../../server/src/features/wheel/prune-sync-records';
import { startSharedServer } from '../../../../test/support/test-server';
import { startDevice } from '../../../../test/support/wheel-device';
import { createAddInput } from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

const TITLES = 'Ash Birch Cedar Dock Elm Fern Gorse Holly Ivy Juniper'.split(
  ' ',
);
const STATES = ['pile', 'reading', 'shelf'];

function pickItem(items, seed) {
  return items[seed % items.length];
}

/** Returns what a member could do to `entry`, with arguments chosen by `seed`. */
function listEdits(entry, wheel, seed) {
  const edits = [
    { type: entry.state === 'shelf' ? 'readAgain' : 'startReading' },
    {
      type: 'markRead',
      finishedOn: pickItem([null, '2020-05', '2021-06-07'], seed),
    },
    { type: 'moveToPile' },
    {
      type: 'setNote',
      note: `Note ${seed}`,
      isNoteShared: seed % 2 === 0,
      expectedNote: entry.note,
    },
    {
      type: 'setDates',
      startedOn: pickItem([null, '2020-04', '2021-01-02'], seed),
    },
    { type: 'setPrivacy', isPrivate: seed % 3 === 0 },
    { type: 'setProgress', progress: seed % 5 },
    { type: 'reorderPile', direction: 'front' },
    { type: 'reorderPile', direction: 'earlier' },
    { type: 'reorderPile', direction: 'later' },
    { type: 'keepOnPile' },
    { type: 'addToFive', preferredSlot: 1 + (seed % 5) },
    {
      type: 'addToFive',
      replacedEntryId: pickItem(wheel.five.filter(Boolean), seed)?.id,
    },
    { type: 'removeFromFive' },
  ];
  return edits.map((edit) => ({ ...edit, entryId: entry.id }));
}

function createInput(device, { action, seeds }, removedEntries) {
  const wheel = device.getWheel();
  const entries = [...device.getState().entries.values()].sort(compareTitles);
  const entry = pickItem(entries, seeds[0]);
  if (action === 'undo' && removedEntries.length > 0) {
    const { id, book, ...fields } = removedEntries.pop();
    return { type: 'restoreEntry', entryId: id, book, fields };
  }
  if (action === 'add' || !entry) {
    return createAddInput(
      pickItem(TITLES, seeds[0]),
      pickItem(STATES, seeds[1]),
    );
  }
  if (action === 'remove') {
    removedEntries.push(entry);
    return { type: 'removeEntry', entryId: entry.id, expected: entry };
  }
  return pickItem(listEdits(entry, wheel, seeds[1]), seeds[2]);
}

function compareTitles(first, second) {
  return first.book.title.localeCompare(second.book.title);
}

/** The oracle: each change once, in order of arrival, applied to a whole wheel. */
function applyEachOnce(changes) {
  const entries = new Map();
  const replacements = new Map();
  const refusedChangeIds = [];
  for (const sentChange of changes) {
    const change = structuredClone(redirectChange(sentChange, replacements));
    if (change.book && !entries.has(change.entryId)) {
      change.book.id = change.book.title;
      const holder = [...entries.values()].find(
        ({ book }) => book.id === change.book.id,
      );
      replacements.set(change.entryId, holder?.id ?? change.entryId);
    }
    const result = applyChange(entries, change);
    updateEntries(entries, result);
    if (result.refusal) {
      refusedChangeIds.push(change.id);
    }
  }
  return { entries: [...entries.values()], refusedChangeIds };
}

function toComparable(entries) {
  return entries
    .toSorted(compareTitles)
    .map((entry) => ({ ...entry, book: entry.book.title }));
}

/** Runs `steps` on a phone and on two tabs of a laptop, then lets them all sync. */
async function runSteps(steps) {
  const member = await server.createMember();
  const arrivedChanges = new Map();
  const requestQueue = new PQueue({ concurrency: 1 });
  const sendRequest = (url, init) =>
    requestQueue.add(() => {
      for (const change of JSON.parse(init.body).changes) {
        arrivedChanges.set(change.id, arrivedChanges.get(change.id) ?? change);
      }
      return fetch(url, init);
    });
  const phone = await startDevice(server.url, member.token, { sendRequest });
  const laptop = await startDevice(server.url, member.token, { sendRequest });
  const devices = [
    phone,
    laptop,
    await startDevice(server.url, member.token, laptop),
  ];

  let submittedCount = 0;
  const removedEntries = devices.map(() => []);
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    device.network = step.network;
    if (step.action === 'restart') {
      await device.restartApp();
    } else if (step.action === 'prune') {
      await pruneSyncRecords(server.context.database, new Date('2999-01-01'));
    } else {
      const input = createInput(device, step, removedEntries[step.deviceIndex]);
      const refusal = await device.store.submitChange(input);
      submittedCount += refusal === null ? 1 : 0;
      await device.syncNow();
    }
  }

  for (const device of [...devices, ...devices]) {
    device.network = 'online';
    await device.restartApp();
  }
  return {
    member,
    devices,
    submittedCount,
    changes: [...arrivedChanges.values()],
  };
}

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 0, 1, 2),
  network: fc.constantFrom(
    'online',
    'losing-requests',
    'losing-requests',
    'losing-replies',
  ),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constant('edit') },
    { weight: 3, arbitrary: fc.constant('add') },
    {
      weight: 3,
      arbitrary: fc.constantFrom('remove', 'undo', 'restart', 'prune'),
    },
  ),
  seeds: fc.noBias(fc.tuple(fc.nat(9999), fc.nat(9999), fc.nat(9999))),
});

test(
  'despite lost requests, lost replies and restarts, devices converge on each change applied once',
  { timeout: 180_000 },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: 30,
      maxLength: 70,
      size: 'max',
    });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { member, devices, submittedCount, changes } =
        await runSteps(steps);
      const { entries } = await sendSyncRequest(member);
      const expected = applyEachOnce(changes);
      const [phone, laptop] = devices;
      const refusals = [...phone.getState().queue, ...laptop.getState().queue];

      expect(changes).toHaveLength(submittedCount);
      expect(toComparable(entries)).toEqual(toComparable(expected.entries));
      expect(refusals.map(({ change }) => change.id).sort()).toEqual(
        expected.refusedChangeIds.sort(),
      );
      for (const device of devices) {
        expect(device.getPendingCount()).toBe(0);
        expect(device.getWheel()).toEqual(arrangeOwnWheel(entries));
      }
    });

    await fc.assert(property, {
      seed: 20_270_108,
      numRuns: 20,
      endOnFailure: true,
    });
  },
);
