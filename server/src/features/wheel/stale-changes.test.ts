import { randomUUID } from 'node:crypto';
import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { parseChange } from '@book-lovers/core/wheel/parse-change';
import { createUndoInput } from '@book-lovers/core/wheel/undo';
import { expect, test } from 'vitest';
import { sendChanges, sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createChange,
  fetchWheel,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

test.each([
  [{ type: 'setPrivacy', isPrivate: true }, { isPrivate: true }],
  [{ type: 'markRead', finishedOn: null }, { state: 'shelf' }],
])(
  'an offline Undo of %o does not revert the same change from another device',
  async (fields, expectedEntry) => {
    const member = await server.createMember();
    const { entryId } = await addBook(member, 'Moss Road', 'reading');
    const [before] = (await fetchWheel(member)).reading;
    const { change } = parseChange(createChange({ ...fields, entryId }));
    const [after] = applyChange(
      new Map([[entryId, before]]),
      change,
    ).savedEntries;
    const undo = createChange(createUndoInput(change, before, after));
    await sendChanges(member, [{ ...fields, entryId }]);

    const { entries, receipts } = await sendSyncRequest(member, {
      changes: [change, undo],
    });

    expect(entries).toMatchObject([expectedEntry]);
    expect(receipts.map(({ refusal }) => refusal)).toEqual([
      null,
      'entryChanged',
    ]);
  },
);

test("an edit of a read under another device's id adds no second read", async () => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Moss Road', 'shelf', {
    finishedOn: '2024-03-09',
  });
  const dates = { startedOn: '2024-03-01', endedOn: '2024-03-09' };

  await sendChanges(member, [
    {
      type: 'saveRead',
      entryId,
      read: { id: randomUUID(), outcome: 'finished', ...dates },
    },
  ]);

  expect((await fetchWheel(member)).shelf[0].reads).toMatchObject([dates]);
});
