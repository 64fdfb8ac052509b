import { getRetentionStart } from '@book-lovers/core/activity/activity-line';
import type { ServerContext } from '../../platform/context';

export async function pruneActivityEvents({
  bulkDatabase,
  clock,
}: ServerContext): Promise<void> {
  await bulkDatabase
    .deleteFrom('activity_event')
    .where('created_at', '<=', getRetentionStart(clock.now()))
    .execute();
}
