import { ENTRY_POLICY } from '@book-lovers/core/wheel/entry-policy';
import { ENTRY_STATES } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sendMessage, toRoomChannel } from '../support/chat-helpers';
import { startSharedServer } from '../support/test-server';
import { addBook, tryChanges } from '../support/wheel-helpers';

const server = await startSharedServer();

describe.each(ENTRY_STATES)('the policy for %s', async (state) => {
  const policy = ENTRY_POLICY[state];
  const member = await server.createMember();
  const { entryId, bookId } = await addBook(member, `Policy ${state}`, state);

  test.each([
    ['shareable_entry', 'isShared'],
    ['public_entry', 'isVisibleToOthers'],
    ['visible_entry', 'isVisibleToOthers'],
  ])('agrees with the view %s on %s', async (viewName, permission) => {
    const { rows } = await sql`
      select from ${sql.table(viewName)} where member_id = ${member.id}
    `.execute(server.context.database);

    expect(rows.length === 1).toBe(policy[permission]);
  });

  test('agrees with the room on posting', async () => {
    const [result] = await Promise.allSettled([
      sendMessage(member, toRoomChannel(bookId), 'Hello'),
    ]);

    expect(result.status === 'fulfilled').toBe(policy.canPostInRoom);
  });

  test('agrees with the five', async () => {
    const [refusal] = await tryChanges(member, [
      { type: 'addToFive', entryId },
    ]);

    expect(refusal === null).toBe(policy.canFillFive);
  });
});
