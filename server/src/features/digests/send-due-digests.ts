import PQueue from 'p-queue';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { countUnreadDirectMessages } from '../chat/conversations/inbox';
import { buildDigestMail } from './digest-mail';
import {
  claimRecipient,
  listDueRecipientIds,
  recordDelivery,
  type Recipient,
} from './recipients';
import { collectShelfNews } from './shelf-news';

/** Each delivery holds a pooled database connection until SMTP answers. */
const DELIVERY_CONCURRENCY = 4;

interface DigestRunOptions {
  /** Also sends to members whose day or week has not elapsed. */
  ignoreSchedule?: boolean;
  /** Ends the run after the deliveries in progress. */
  signal?: AbortSignal;
}

interface DigestRunResult {
  sentCount: number;
  failedCount: number;
}

/** An unread message is news once, not in every digest until it is read. */
async function hasUnreportedMessages(
  database: Database,
  { memberId, lastSentAt }: Recipient,
): Promise<boolean> {
  const sentAfter = lastSentAt ?? undefined;
  return (await countUnreadDirectMessages(database, memberId, sentAfter)) > 0;
}

/**
 * Returns whether a mail was sent. A refusal rolls the transaction back, so the
 * next run retries. A crash between acceptance and commit repeats one mail.
 */
function deliverDigest(
  { database, clock, config, mailer }: ServerContext,
  memberId: string,
  ignoreSchedule: boolean,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const criteria = { now, ignoreSchedule };
    const recipient = await claimRecipient(transaction, memberId, criteria);
    if (!recipient) {
      return false;
    }
    const { news, nextCursor } = await collectShelfNews(
      transaction,
      recipient,
      now,
    );
    const hasNews =
      news.readerCount > 0 ||
      (await hasUnreportedMessages(transaction, recipient));
    if (!hasNews) {
      return false;
    }

    const digest = {
      ...news,
      unreadMessageCount: await countUnreadDirectMessages(
        transaction,
        memberId,
      ),
    };
    await mailer.sendMail(buildDigestMail(recipient, digest, config.publicUrl));
    await recordDelivery(transaction, memberId, nextCursor, now);
    return true;
  });
}

/** Sends a digest to each due member who has news. Safe to run concurrently. */
export async function sendDueDigests(
  context: ServerContext,
  { ignoreSchedule = false, signal }: DigestRunOptions = {},
): Promise<DigestRunResult> {
  const result = { sentCount: 0, failedCount: 0 };

  async function processRecipient(memberId: string): Promise<void> {
    if (signal?.aborted) {
      return;
    }
    try {
      if (await deliverDigest(context, memberId, ignoreSchedule)) {
        result.sentCount += 1;
      }
    } catch (err) {
      result.failedCount += 1;
      context.logger.warn({ err }, 'Digest delivery failed');
    }
  }

  const memberIds = await listDueRecipientIds(context.database, {
    now: context.clock.now(),
    ignoreSchedule,
  });
  const queue = new PQueue({ concurrency: DELIVERY_CONCURRENCY });
  for (const memberId of memberIds) {
    await queue.onSizeLessThan(DELIVERY_CONCURRENCY);
    void queue.add(() => processRecipient(memberId));
  }
  await queue.onIdle();
  return result;
}
