import { TRPCError } from '@trpc/server';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { DatabaseTransaction } from '../../../platform/database/database';

// Both limits count stored rows under the sender's row lock, so they hold
// across concurrent requests and server processes.
const MAX_MESSAGES_PER_MINUTE = 30;
const MAX_NEW_CONVERSATIONS_PER_DAY = 20;

export async function enforceMessageRateLimit(
  transaction: DatabaseTransaction,
  senderId: string,
  now: Date,
): Promise<void> {
  const { messageCount } = await transaction
    .selectFrom('chat_message')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .where('author_id', '=', senderId)
    .where('created_at', '>', subMinutes(now, 1))
    .executeTakeFirstOrThrow();
  if (messageCount >= MAX_MESSAGES_PER_MINUTE) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: "You're sending very quickly. Try again in a minute.",
    });
  }
}

export async function enforceNewConversationLimit(
  transaction: DatabaseTransaction,
  senderId: string,
  now: Date,
): Promise<void> {
  const { conversationCount } = await transaction
    .selectFrom('conversation')
    .select(({ fn }) => fn.countAll<number>().as('conversationCount'))
    .where('started_by', '=', senderId)
    .where('created_at', '>', subHours(now, 24))
    .executeTakeFirstOrThrow();
  if (conversationCount >= MAX_NEW_CONVERSATIONS_PER_DAY) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: `You can start ${MAX_NEW_CONVERSATIONS_PER_DAY} new conversations a day. Try again tomorrow.`,
    });
  }
}
