import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { isVisibleTo } from '../access/visibility';
import { connectToInviter } from '../auth/invites';

/** Finds whose invite a member has scanned. A member's first inviter is kept. */
export async function acceptInvite(
  context: ServerContext,
  memberId: string,
  inviteCode: string,
): Promise<{ inviterId: string }> {
  const { database } = context;
  const inviter = await database
    .selectFrom('member')
    .select('id')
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

  await database
    .updateTable('member')
    .set({ invited_by: inviter.id })
    .where('id', '=', memberId)
    .where('invited_by', 'is', null)
    .execute();
  await connectToInviter(context, memberId);
  return { inviterId: inviter.id };
}
