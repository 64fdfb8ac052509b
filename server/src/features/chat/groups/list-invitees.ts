import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { listMessageableMembers } from '../../access/conversation-access';

const MAX_CANDIDATES_PER_SOURCE = 60;

export interface Invitee extends MemberSummary {
  /** Where the book is on their wheel, as far as any member may see. */
  state: EntryState | null;
}

/**
 * Lists whom the viewer may invite among `memberIds`, the people they follow or
 * write to, and the book's readers. Those who want or are reading it come first.
 */
export async function listInvitees(
  database: Database,
  viewerId: string,
  { bookId, memberIds }: { bookId: string; memberIds: string[] },
): Promise<Invitee[]> {
  const limit = sql`limit ${MAX_CANDIDATES_PER_SOURCE}`;
  const { rows } = await sql<Omit<Invitee, 'displayName'>>`
    select candidate.id, state
    from (
      (select member_id as id, 1 as rank from followed_members(${viewerId}) ${limit})
      union all
      (select other_id, 2 from member_conversation where member_id = ${viewerId} ${limit})
      union all
      select id, 2 + rank from unnest(${memberIds}::uuid[]) with ordinality as given (id, rank)
      union all (
        select member_id, null from public_entry
        where book_id = ${bookId} and state in ('pile', 'reading')
        ${limit}
      )
    ) as candidate
    left join public_entry on member_id = candidate.id and book_id = ${bookId}
    group by candidate.id, state
    order by (state in ('pile', 'reading')) is not true, min(rank), candidate.id
  `.execute(database);
  const members = await listMessageableMembers(
    database,
    viewerId,
    rows.map(({ id }) => id),
  );
  const membersById = new Map(members.map((member) => [member.id, member]));
  return rows.flatMap(({ id, state }) => {
    const member = membersById.get(id);
    return member ? { ...member, state } : [];
  });
}
