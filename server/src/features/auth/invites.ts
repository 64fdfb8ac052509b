import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@book-lovers/core/members/invite-code';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { RequestContext } from '../../platform/http/trpc';
import { generateRandomCode } from './random-code';
import { consumeRateLimit } from '../../platform/rate-limits';
import { INVITE_CHECKS_PER_IP } from './sign-in-limits';

/** A member who installed the app first can still add the invite this late. */
export const NEW_MEMBER_DAYS = 7;

/**
 * At 100,000 members, one code in 8 million collides. The unique index then
 * fails that request, and repeating the request draws a new code.
 */
export function generateInviteCode(): string {
  return generateRandomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

/** Returns null unless a named member who is not suspended has `inviteCode`. */
export async function findInviterId(
  { database }: ServerContext,
  inviteCode: string,
): Promise<string | null> {
  const inviter = await database
    .selectFrom('member')
    .select('id')
    .where('invite_code', '=', inviteCode)
    .where('display_name', 'is not', null)
    .where('suspended_at', 'is', null)
    // Blocks the inviter's deletion until the invitee's row refers to them.
    .forKeyShare()
    .executeTakeFirst();
  return inviter?.id ?? null;
}

/**
 * If a new member has an inviter, makes them follow that inviter and adds them
 * to the inviter's Activity. Has no effect the second time.
 */
export async function connectToInviter(
  { database, clock }: ServerContext,
  memberId: string,
): Promise<void> {
  const now = clock.now();
  await sql`
    with invitee as (
      update member set invited_at = ${now}
      where id = ${memberId}
        and invited_by is not null
        and invited_at is null
        and created_at > ${subDays(now, NEW_MEMBER_DAYS)}
      returning id, invited_by
    )
    insert into follow (follower_id, followed_id, created_at)
    select invitee.id, inviter.id, ${now}
    from invitee
    join member as inviter on inviter.id = invitee.invited_by
    where inviter.is_discoverable
    on conflict do nothing
  `.execute(database);
}

/** Serves signed-out visitors, so it reveals nothing about the inviter. */
export async function checkInvite(
  context: RequestContext,
  inviteCode: string,
): Promise<{ isValid: boolean }> {
  await consumeRateLimit(context, INVITE_CHECKS_PER_IP, context.clientIp);
  return { isValid: (await findInviterId(context, inviteCode)) !== null };
}

export async function resetInviteCode(
  { database }: ServerContext,
  memberId: string,
): Promise<void> {
  await database
    .updateTable('member')
    .set({ invite_code: generateInviteCode() })
    .where('id', '=', memberId)
    .execute();
}
