import PQueue from 'p-queue';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { isRecipientRefusal } from '../../platform/mail/mailer';
import { countUnreadDirectMessages } from '../chat/conversations/inbox';
import { buildDigestMail, type Digest } from './digest-mail';
import { collectHighlights } from './highlights';
import {
  claimRecipient,
  listDueRecipientIds,
  recordDelivery,
  recordPermanentRefusal,
  releaseRecipient,
  type DeliveryCursor,
  type Recipient,
} from './recipients';
import { collectShelfNews } from './shelf-news';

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

/** Returns null if the recipient has no news. */
async function collectDigest(
  database: Database,
  recipient: Recipient,
  now: Date,
): Promise<{ digest: Digest; nextCursor: DeliveryCursor } | null> {
  const { news, nextCursor } = await collectShelfNews(database, recipient, now);
  const highlights = await collectHighlights(database, recipient, news, now);
  const hasNews =
    news.readerCount > 0 ||
    highlights.length > 0 ||
    (await hasUnreportedMessages(database, recipient));
  if (!hasNews) {
    return null;
  }
  const unreadMessageCount = await countUnreadDirectMessages(
    database,
    recipient.memberId,
  );
  return { digest: { ...news, highlights, unreadMessageCount }, nextCursor };
}

/**
 * Returns whether a mail was sent. A crash between SMTP's acceptance and
 * `recordDelivery` repeats one mail when the lease has expired.
 */
async function deliverDigest(
  { database, clock, config, mailer }: ServerContext,
  memberId: string,
  ignoreSchedule: boolean,
): Promise<boolean> {
  const now = clock.now();
  const recipient = await claimRecipient(database, memberId, {
    now,
    ignoreSchedule,
  });
  if (!recipient) {
    return false;
  }
  const content = await collectDigest(database, recipient, now);
  if (!content) {
    await releaseRecipient(database, memberId);
    return false;
  }

  try {
    await mailer.sendMail(
      buildDigestMail(recipient, content.digest, config.publicUrl),
    );
  } catch (error) {
    if (isRecipientRefusal(error)) {
      await recordPermanentRefusal(database, recipient, now);
    } else {
      await releaseRecipient(database, memberId);
    }
    throw error;
  }
  await recordDelivery(database, memberId, content.nextCursor, now);
  return true;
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
