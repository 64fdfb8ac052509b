import type { Database } from '../../../platform/database/database';
import { publishNotification } from '../../../platform/database/notifications';
import { getStreamKey, type Stream } from '../messages/stream';

/** The payload is the key of a stream whose counter has advanced. */
export const STREAM_CHANGED_CHANNEL = 'chat_stream';

/** The payload is the id of a member whose threads have changed. */
export const INBOX_CHANGED_CHANNEL = 'chat_inbox';

/** Triggers publish the id of a member who must reload every open channel. */
export const VISIBILITY_CHANGED_CHANNEL = 'chat_visibility';

export function publishInboxChange(
  database: Database,
  memberId: string,
): Promise<void> {
  return publishNotification(database, INBOX_CHANGED_CHANNEL, memberId);
}

export async function publishStreamChange(
  database: Database,
  stream: Stream,
): Promise<void> {
  await publishNotification(
    database,
    STREAM_CHANGED_CHANNEL,
    getStreamKey(stream),
  );
  if (stream.kind === 'thread') {
    await publishInboxChange(database, stream.memberA);
    await publishInboxChange(database, stream.memberB);
  }
}
