import { TRPCError } from '@trpc/server';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../../platform/database/database';

// Both limits count stored rows under the sender's row lock, so they hold
// across concurrent requests and server processes.
const MAX_MESSAGES_PER_MINUTE = 30;
const MAX_STRANGERS_PER_DAY = 20;

export function selectRecentMessageCount(
  senderId: string,
  now: Date,
): RawBuilder<number> {
  return sql`(
    select count(*) from chat_message
    where author_id = ${senderId} and created_at > ${subMinutes(now, 1)}
  )`;
}

export function enforceMessageRateLimit(recentMessageCount: number): void {
  if (recentMessageCount >= MAX_MESSAGES_PER_MINUTE) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: "You're sending very quickly. Try again in a minute.",
    });
  }
}

/**
 * Throws if contacting `recipientIds` would pass the daily limit on strangers. A
 * first message and an invitation to a group both count, once for each member.
 */
export async function enforceStrangerLimit(
  transaction: DatabaseTransaction,
  senderId: string,
  { recipientIds, now }: { recipientIds: string[]; now: Date },
): Promise<void> {
  const dayStart = subHours(now, 24);
  const { rows } = await sql`
    select case started_by when member_a then member_b else member_a end
    from conversation
    where started_by = ${senderId} and created_at > ${dayStart}
    union (
      select member_id from group_member
      where invited_by = ${senderId} and invited_at > ${dayStart}
      union
      select unnest(${recipientIds}::uuid[])
      except
      select other_id from member_conversation where member_id = ${senderId}
    )
  `.execute(transaction);
  if (rows.length > MAX_STRANGERS_PER_DAY) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: `You can start ${MAX_STRANGERS_PER_DAY} new conversations a day. Try again tomorrow.`,
    });
  }
}
