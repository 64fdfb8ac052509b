import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { TRPCError } from '@trpc/server';
import type { NotNull } from 'kysely';
import type { Database } from '../../platform/database/database';
import { getNamedMember } from '../access/visibility';

export async function blockMember(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "You can't block yourself.",
    });
  }
  await getNamedMember(database, blockedId);
  await database
    .insertInto('block')
    .values({ blocker: blockerId, blocked: blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockMember(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('block')
    .where('blocker', '=', blockerId)
    .where('blocked', '=', blockedId)
    .execute();
}

export function listBlockedMembers(
  database: Database,
  blockerId: string,
): Promise<MemberSummary[]> {
  return database
    .selectFrom('block')
    .innerJoin('member', 'member.id', 'block.blocked')
    .select(['member.id', 'member.display_name as displayName'])
    .where('blocker', '=', blockerId)
    .orderBy('member.name_key')
    .$narrowType<{ displayName: NotNull }>()
    .execute();
}
