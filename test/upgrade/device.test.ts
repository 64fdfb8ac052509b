import { expect, test } from 'vitest';
import { startDevice } from '../support/wheel-device';
import { listTitles } from '../support/wheel-helpers';
import {
  openReleasedDevice,
  startUpgradedServer,
} from './support/first-release';

const EXPECTED_WHEEL = {
  pile: [
    { book: { title: 'Middlemarch' }, note: 'From the laptop.' },
    { book: { title: 'Kindred' }, note: 'From Kwame.' },
    { book: { title: 'Emma' }, reads: [{ endedOn: '2021-02-03' }] },
    { book: { title: 'Solaris' } },
  ],
  reading: [{ book: { title: 'Piranesi' }, progress: 75 }],
  shelf: [
    {
      book: { title: 'Stoner' },
      reads: [
        { startedOn: null, endedOn: '2019-05' },
        { startedOn: '2027-01-03', endedOn: '2027-01-08' },
      ],
    },
    { note: 'A different book each time.', isNoteShared: true, fiveSlot: 1 },
    { isPrivate: true },
    { book: { title: 'Low Water', series: 'Tides' } },
    { isPrivate: true },
  ],
};

async function startOfflineDevice() {
  const { token, storage } = await openReleasedDevice();
  const sendRequest = () => Promise.reject(new Error('Offline'));
  return startDevice('https://books.example', token, { storage, sendRequest });
}

test('the member is still signed in', async () => {
  const { member } = await openReleasedDevice();

  expect(member.displayName).toBe('Ada (demo)');
});

test('offline, the cached wheel opens with its queued changes', async () => {
  const device = await startOfflineDevice();

  expect(device.getWheel()).toMatchObject(EXPECTED_WHEEL);
  expect(device.getPendingCount()).toBe(6);
});

test('a refused note keeps its text and its reason', async () => {
  const device = await startOfflineDevice();

  expect(device.getState().queue[0]).toMatchObject({
    bookTitle: 'Middlemarch',
    change: { note: 'From the phone.' },
    refusal: 'noteChanged',
  });
});

test('a change made before the first sync joins the old queue', async () => {
  const device = await startOfflineDevice();
  const entryId = device.getWheel().reading[0].id;

  await device.store.submitChange({ type: 'stopReading', entryId });
  await device.restartApp();

  expect(listTitles(device.getWheel().stopped)).toEqual(['Piranesi']);
  expect(device.getWheel().stopped[0].progress).toBe(75);
});

test('online, the upgraded server accepts every queued change', async () => {
  const server = await startUpgradedServer();
  const { token, storage } = await openReleasedDevice();

  const device = await startDevice(server.url, token, { storage });
  await device.restartApp();

  expect(device.getWheel()).toMatchObject(EXPECTED_WHEEL);
  expect(device.getState().queue).toMatchObject([{ refusal: 'noteChanged' }]);
});
