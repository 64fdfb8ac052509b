import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerConfig } from '../../platform/config';
import type { ServerContext } from '../../platform/context';
import { buildPlainMail } from '../../platform/mail/layout';
import { isRecipientRefusal, type Mail } from '../../platform/mail/mailer';

const RETRY_INTERVAL_MINUTES = 30;
const RETRY_PERIOD_DAYS = 3;

function buildNoticeMail(config: ServerConfig, oldEmail: string): Mail {
  return buildPlainMail({
    to: oldEmail,
    subject: 'Your Book Lovers Social address has changed',
    text: `Your account now signs in with another e-mail address, and this one no longer opens it. If you didn't make this change, please write to ${config.contactEmail} at once.`,
  });
}

/** Call it in the transaction that changes the address. */
export async function queueEmailChangeNotice(
  { database, clock }: ServerContext,
  memberId: string,
  oldEmail: string,
): Promise<void> {
  await database
    .insertInto('email_change_notice')
    .values({
      member_id: memberId,
      old_email: oldEmail,
      next_attempt_at: clock.now(),
      expires_at: addDays(clock.now(), RETRY_PERIOD_DAYS),
    })
    .execute();
}

async function attemptDelivery(
  { config, logger, mailer }: ServerContext,
  oldEmail: string,
): Promise<{ shouldRetry: boolean }> {
  try {
    await mailer.sendMail(buildNoticeMail(config, oldEmail));
    return { shouldRetry: false };
  } catch (err) {
    logger.warn({ err }, 'Address change notice failed');
    return { shouldRetry: !isRecipientRefusal(err) };
  }
}

/** Sends the due notices of one member, or of all. Safe to run concurrently. */
export async function sendEmailChangeNotices(
  context: ServerContext,
  { memberId, signal }: { memberId?: string; signal?: AbortSignal } = {},
): Promise<void> {
  const { database, clock } = context;
  let claim = database
    .updateTable('email_change_notice')
    .set({ next_attempt_at: addMinutes(clock.now(), RETRY_INTERVAL_MINUTES) })
    .where('next_attempt_at', '<=', clock.now())
    .returning(['id', 'old_email']);
  if (memberId) {
    claim = claim.where('member_id', '=', memberId);
  }

  for (const notice of await claim.execute()) {
    if (signal?.aborted) {
      return;
    }
    const { shouldRetry } = await attemptDelivery(context, notice.old_email);
    if (!shouldRetry) {
      await database
        .deleteFrom('email_change_notice')
        .where('id', '=', notice.id)
        .execute();
    }
  }
}
