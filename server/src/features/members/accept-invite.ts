import { TRPCError } from '@trpc/server';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { isVisibleTo } from '../access/visibility';
import { connectToInviter, NEW_MEMBER_DAYS } from '../auth/invites';

/**
 * Finds whose invite a member has scanned. Its owner becomes the inviter only of
 * a new member who has none, and who did not invite that owner.
 */
export async function acceptInvite(
  context: ServerContext,
  memberId: string,
  inviteCode: string,
): Promise<{ inviterId: string }> {
  const { clock, database } = context;
  const inviter = await database
    .selectFrom('member')
    .select(['id', 'invited_by'])
    .where('invite_code', '=', inviteCode)
    .where(isVisibleTo(memberId, sql.ref('member.id')))
    .executeTakeFirst();
  if (!inviter) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message:
        "That invite doesn't work. Check the code, or ask for a new one.",
    });
  }
  if (inviter.id === memberId) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "That's your own invite. Share it with a friend.",
    });
  }

  if (inviter.invited_by === memberId) {
    return { inviterId: inviter.id };
  }

  await database
    .updateTable('member')
    .set({ invited_by: inviter.id })
    .where('id', '=', memberId)
    .where('invited_by', 'is', null)
    .where('created_at', '>', subDays(clock.now(), NEW_MEMBER_DAYS))
    .execute();
  await connectToInviter(context, memberId);
  return { inviterId: inviter.id };
}
