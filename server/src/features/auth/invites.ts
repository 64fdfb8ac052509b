import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@book-lovers/core/members/invite-code';
import { normalizeIP } from '@fastify/rate-limit';
import type { ServerContext } from '../../platform/context';
import type { RequestContext } from '../../platform/http/trpc';
import { generateRandomCode } from './random-code';
import { consumeRateLimit } from '../../platform/rate-limits';
import { INVITE_CHECKS_PER_IP } from './sign-in-limits';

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

/** Serves signed-out visitors, so it reveals nothing about the inviter. */
export async function checkInvite(
  context: RequestContext,
  inviteCode: string,
): Promise<{ isValid: boolean }> {
  const network = normalizeIP(context.clientIp);
  await consumeRateLimit(context, INVITE_CHECKS_PER_IP, network);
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
