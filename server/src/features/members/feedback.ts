import type { Feedback } from '@book-lovers/core/members/feedback';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../platform/context';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limits';

const FEEDBACK_PER_MEMBER: RateLimit = {
  name: 'feedback-per-member',
  maxHitCount: 20,
  windowMs: millisecondsInDay,
  message: "Thank you, that's plenty for one day. Please send more tomorrow.",
};

export async function saveFeedback(
  context: ServerContext,
  memberId: string,
  { id, body }: Feedback,
): Promise<void> {
  await consumeRateLimit(context, FEEDBACK_PER_MEMBER, memberId);
  await context.database
    .insertInto('feedback')
    .values({
      member_id: memberId,
      client_id: id,
      body,
      created_at: context.clock.now(),
    })
    .onConflict((conflict) =>
      conflict.columns(['member_id', 'client_id']).doUpdateSet({ body }),
    )
    .execute();
}
