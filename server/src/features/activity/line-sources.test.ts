import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

async function listLineKinds({ api }) {
  const { items } = await api.activity.listActivity.query({});
  return items.map(({ kind }) => kind);
}

test('a finish that is corrected to long ago is no longer news', async () => {
  const reader = await server.createMember();
  const follower = await server.createMember();
  await follower.api.activity.followMember.mutate({ memberId: reader.id });
  const { entryId } = await addBook(reader, 'Moss Road', 'reading');
  await sendChanges(reader, [
    { type: 'markRead', entryId, finishedOn: toLocalDate(new Date()) },
  ]);
  expect(await listLineKinds(follower)).toEqual(['followedFinished']);

  await sendChanges(reader, [
    { type: 'setDates', entryId, startedOn: null, finishedOn: '2015-03' },
  ]);

  expect(await listLineKinds(follower)).toEqual([]);
});

test('a one-star book in the five is not called loved', async () => {
  const viewer = await server.createMember();
  await addBook(viewer, 'Salt Road', 'shelf', { rating: 5 });

  await addBook(await server.createMember(), 'Salt Road', 'shelf', {
    rating: 1,
    isInFive: true,
  });

  expect(await listLineKinds(viewer)).toEqual([]);
});
