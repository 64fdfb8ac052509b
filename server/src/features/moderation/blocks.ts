import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { TRPCError } from '@trpc/server';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/database';
import { getNamedMember } from '../access/visibility';

async function deleteFollowsBetween(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  await sql`
    delete from follow
    where (follower_id, followed_id)
      in ((${firstId}, ${secondId}), (${secondId}, ${firstId}))
  `.execute(database);
}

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
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('block')
      .values({ blocker: blockerId, blocked: blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteFollowsBetween(transaction, blockerId, blockedId);
  });
}

export async function unblockMember(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('block')
      .where('blocker', '=', blockerId)
      .where('blocked', '=', blockedId)
      .executeTakeFirstOrThrow();
    // A follow that was concurrent with the block must not take effect now.
    if (numDeletedRows > 0n) {
      await deleteFollowsBetween(transaction, blockerId, blockedId);
    }
  });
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
