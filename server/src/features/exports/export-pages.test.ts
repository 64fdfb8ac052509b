import { downloadMemberData } from '@book-lovers/core/exports/member-data';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();
const { database } = server.context;

/** Has three conversations of 600 messages, which fill four pages. */
async function createProlificMember() {
  const member = await server.createMember();
  for (let index = 0; index < 3; index += 1) {
    const other = await server.createMember();
    const [memberA, memberB] = [member.id, other.id].sort();
    await sql`
      with created as (
        insert into conversation
          (member_a, member_b, started_by, last_sequence, created_at)
        values (${memberA}, ${memberB}, ${member.id}, 600, now())
        returning id
      )
      insert into direct_message
        (id, conversation_id, sender_id, sequence, body, created_at)
      select gen_random_uuid(), id, ${member.id}, sequence, id || ' ' || sequence, now()
      from created, generate_series(1, 600) as sequence
    `.execute(database);
  }
  return member;
}

async function exportBodies({ api }, afterPage = async () => {}) {
  const json = await downloadMemberData(async (cursor) => {
    const page = await api.exports.getExportPage.query({ cursor });
    await afterPage();
    return page;
  }, new Date());
  return JSON.parse(json).directMessages.map(({ body }) => body);
}

test('each message of several long conversations is exported once', async () => {
  const bodies = await exportBodies(await createProlificMember());

  expect(bodies).toHaveLength(1800);
  expect(new Set(bodies).size).toBe(1800);
});

test('deleting an exported message during an export skips no other', async () => {
  const member = await createProlificMember();
  const expectedBodies = await exportBodies(member);

  const bodies = await exportBodies(member, async () => {
    await database
      .deleteFrom('direct_message')
      .where('body', '=', expectedBodies[0])
      .execute();
  });

  expect(bodies).toEqual(expectedBodies);
});

test.each([[['not an id']], [['too', 'long']], [[]]])(
  'the cursor key %j is refused',
  async (afterKey) => {
    const { api } = await server.createMember();

    await expect(
      api.exports.getExportPage.query({
        cursor: { sectionIndex: 0, afterKey },
      }),
    ).rejects.toThrow('Please start again.');
  },
);
