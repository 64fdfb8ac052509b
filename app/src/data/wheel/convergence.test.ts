import { randomUUID } from 'node:crypto';
import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import {
  refuseDuplicate,
  updateEntries,
} from '@book-lovers/core/wheel/change-result';
import { redirectChange } from '@book-lovers/core/wheel/redirect-change';
import { createUndoInput } from '@book-lovers/core/wheel/undo';
import fc from 'fast-check';
import PQueue from 'p-queue';
import { expect, test } from 'vitest';
import { sendSyncRequest } from '../../../../dev/wheel-client';
import { pruneSyncRecords } from '../../../../server/src/features/wheel/prune-sync-records';
import { startSharedServer } from '../../../../test/support/test-server';
import { startDevice } from '../../../../test/support/wheel-device';
import {
  createAddInput,
  toBookReference,
} from '../../../../test/support/wheel-helpers';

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
      wasShared: entry.isNoteShared,
    },
    {
      type: 'setReview',
      review: `Review ${seed}`,
      isReviewShared: seed % 2 === 0,
      isReviewSpoiler: seed % 3 === 0,
      expectedReview: entry.review,
      wasShared: entry.isReviewShared,
    },
    { type: 'stopReading' },
    { type: 'setRating', rating: pickItem([null, 0.25, 3.5, 5], seed) },
    {
      type: 'setTags',
      added: [`tag ${seed % 4}`],
      removed: [`tag ${seed % 3}`],
    },
    {
      type: 'setPage',
      page: seed % 300,
      pageCount: pickItem([null, 250], seed),
    },
    {
      type: 'saveRead',
      read: {
        id: pickItem([...entry.reads.map(({ id }) => id), randomUUID()], seed),
        startedOn: pickItem([null, '2018-02-03'], seed),
        endedOn: pickItem([null, '2018-03', '2022-01-05'], seed),
        outcome: seed % 5 === 0 ? 'stopped' : 'finished',
      },
    },
    {
      type: 'removeRead',
      readId: pickItem(entry.reads, seed)?.id ?? randomUUID(),
    },
    { type: 'editBook', book: toBookReference(pickItem(TITLES, seed)) },
    {
      type: 'combineEntries',
      otherEntryId: pickItem(wheel.shelf, seed)?.id ?? entry.id,
    },
    { type: 'moveInFive', slot: 1 + (seed % 5) },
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

function createInput(device, { action, seeds }, undoInputs) {
  const wheel = device.getWheel();
  const entries = [...device.getState().entries.values()].sort(compareTitles);
  const entry = pickItem(entries, seeds[0]);
  if (action === 'undo' && undoInputs.length > 0) {
    return undoInputs.pop();
  }
  if (action === 'add' || !entry) {
    return createAddInput(
      pickItem(TITLES, seeds[0]),
      pickItem(STATES, seeds[1]),
    );
  }
  if (action === 'remove') {
    return { type: 'removeEntry', entryId: entry.id, expected: entry };
  }
  return pickItem(listEdits(entry, wheel, seeds[1]), seeds[2]);
}

function compareTitles(first, second) {
  return first.book.title.localeCompare(second.book.title);
}

/**
 * The oracle: each change once, in order of arrival, applied to a whole wheel.
 * A title identifies a book. "Recently removed" is emptied before each
 * change in `pruneIndexes`.
 */
function applyEachOnce(changes, pruneIndexes) {
  const entries = new Map();
  const removedEntries = new Map();
  const replacements = new Map();
  const refusedChangeIds = [];
  const findHolder = (title) =>
    [...entries.values()].find(({ book }) => book.title === title);

  for (const [index, sentChange] of changes.entries()) {
    if (pruneIndexes.has(index)) {
      removedEntries.clear();
    }
    const change = structuredClone(redirectChange(sentChange, replacements));
    const { type, entryId } = change;
    const entry = entries.get(entryId);
    if (type === 'restoreEntry' && removedEntries.has(entryId)) {
      change.fields = removedEntries.get(entryId);
      change.book = change.fields.book;
    }
    const holder = change.book && findHolder(change.book.title);
    if ((type === 'addBook' || type === 'restoreEntry') && !entry) {
      change.book.id = holder?.book.id ?? randomUUID();
      replacements.set(entryId, holder?.id ?? entryId);
    }

    const isDuplicate = type === 'editBook' && holder && holder !== entry;
    const result = isDuplicate
      ? refuseDuplicate(holder.id)
      : applyChange(entries, change);
    updateEntries(entries, result);
    if (result.refusal) {
      refusedChangeIds.push(change.id);
    } else if (type === 'restoreEntry') {
      removedEntries.delete(entryId);
    } else if (type === 'removeEntry' && entry) {
      removedEntries.set(entryId, entry);
    } else if (type === 'combineEntries') {
      redirectAll(replacements, entryId, change.otherEntryId);
    }
  }
  return { entries: [...entries.values()], refusedChangeIds };
}

function redirectAll(replacements, entryId, replacementId) {
  replacements.set(entryId, entryId);
  for (const [id, targetId] of replacements) {
    if (targetId === entryId) {
      replacements.set(id, replacementId);
    }
  }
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
  const pruneIndexes = new Set();
  const undoInputs = devices.map(() => []);
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    device.network = step.network;
    if (step.action === 'restart') {
      await device.restartApp();
    } else if (step.action === 'prune') {
      await pruneSyncRecords(server.context.database, new Date('2999-01-01'));
      pruneIndexes.add(arrivedChanges.size);
    } else {
      const input = createInput(device, step, undoInputs[step.deviceIndex]);
      const getEntry = () => device.getState().entries.get(input.entryId);
      const entry = getEntry();
      const refusal = await device.store.submitChange(input);
      const undoInput = entry && createUndoInput(input, entry, getEntry());
      if (undoInput && refusal === null) {
        undoInputs[step.deviceIndex].push(undoInput);
      }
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
    pruneIndexes,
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
    { weight: 9, arbitrary: fc.constant('edit') },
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
      const { member, devices, submittedCount, pruneIndexes, changes } =
        await runSteps(steps);
      const { entries } = await sendSyncRequest(member);
      const expected = applyEachOnce(changes, pruneIndexes);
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
