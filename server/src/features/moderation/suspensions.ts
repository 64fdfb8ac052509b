import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { TRPCError } from '@trpc/server';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { getNamedMember } from '../access/visibility';
import { refreshMemberBooks } from '../books/shared-wording';

/** Hides the member and ends their sessions, which also closes their sockets. */
export function suspendMember(
  { database, clock }: ServerContext,
  memberId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await getNamedMember(transaction, memberId);
    await transaction
      .updateTable('member')
      .set({ suspended_at: clock.now() })
      .where('id', '=', memberId)
      .where('is_admin', '=', false)
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new TRPCError({
            code: 'FORBIDDEN',
            message: "An admin can't be suspended.",
          }),
      );
    await transaction
      .deleteFrom('session')
      .where('member_id', '=', memberId)
      .execute();
    await refreshMemberBooks(transaction, memberId);
  });
}

export async function restoreMember(
  database: Database,
  memberId: string,
): Promise<void> {
  await getNamedMember(database, memberId);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('member')
      .set({ suspended_at: null })
      .where('id', '=', memberId)
      .execute();
    await refreshMemberBooks(transaction, memberId);
  });
}

export function listSuspendedMembers(
  database: Database,
): Promise<MemberSummary[]> {
  return database
    .selectFrom('member')
    .select(['id', 'display_name as displayName'])
    .where('suspended_at', 'is not', null)
    .orderBy('suspended_at', 'desc')
    .$narrowType<{ displayName: NotNull }>()
    .execute();
}
