import type { DigestFrequency } from '@book-lovers/core/members/digest-preferences';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { DigestTables } from '../../platform/database/tables/digests';

/** Longer than any SMTP timeout, and shorter than the interval between runs. */
const LEASE_MINUTES = 10;

/** The wait after each consecutive permanent refusal. The next one unsubscribes. */
const REFUSAL_BACKOFF_DAYS = [0, 1, 7, 14];

/** The shelf events that a recipient must not receive again. */
export interface DeliveryCursor {
  /** Every event up to this time. */
  cursorAt: Date;
  /** The delivered events after `cursorAt`. */
  deliveredEventIds: string[];
}

export interface Recipient extends DeliveryCursor {
  memberId: string;
  email: string;
  frequency: DigestFrequency;
  unsubscribeToken: string;
  lastSentAt: Date | null;
  failureCount: number;
}

interface DueCriteria {
  now: Date;
  ignoreSchedule: boolean;
}

function isDue({ now, ignoreSchedule }: DueCriteria): RawBuilder<boolean> {
  return sql<boolean>`(
    digest_enabled and suspended_at is null
    and (next_attempt_at is null or next_attempt_at <= ${now})
    and (
      ${ignoreSchedule} or last_sent_at is null
      or ${now} - last_sent_at >= case digest_freq
        when 'daily' then interval '1 day'
        when 'weekly' then interval '7 days'
      end
    )
  )`;
}

export async function listDueRecipientIds(
  database: Database,
  criteria: DueCriteria,
): Promise<string[]> {
  const rows = await database
    .selectFrom('digest_recipient')
    .innerJoin('member', 'member.id', 'member_id')
    .select('member_id')
    .where(isDue(criteria))
    .execute();
  return rows.map((row) => row.member_id);
}

/**
 * Leases a recipient who is still due. Unlike a row lock, a lease excludes
 * other workers without holding a connection while SMTP is slow.
 */
export function claimRecipient(
  database: Database,
  memberId: string,
  criteria: DueCriteria,
): Promise<Recipient | undefined> {
  return database
    .updateTable('digest_recipient')
    .from('member')
    .set({ next_attempt_at: addMinutes(criteria.now, LEASE_MINUTES) })
    .whereRef('member.id', '=', 'member_id')
    .where('member_id', '=', memberId)
    .where(isDue(criteria))
    .returning([
      'member_id as memberId',
      'email',
      'digest_freq as frequency',
      'unsubscribe_token as unsubscribeToken',
      'last_sent_at as lastSentAt',
      'cursor_at as cursorAt',
      'delivered_event_ids as deliveredEventIds',
      'failure_count as failureCount',
    ])
    .executeTakeFirst();
}

/** Ends the lease, and applies `changes` in the same statement. */
export async function releaseRecipient(
  database: Database,
  memberId: string,
  changes: Updateable<DigestTables['digest_recipient']> = {},
): Promise<void> {
  await database
    .updateTable('digest_recipient')
    .set({ next_attempt_at: null, ...changes })
    .where('member_id', '=', memberId)
    .execute();
}

export function recordDelivery(
  database: Database,
  memberId: string,
  { cursorAt, deliveredEventIds }: DeliveryCursor,
  sentAt: Date,
): Promise<void> {
  return releaseRecipient(database, memberId, {
    cursor_at: cursorAt,
    delivered_event_ids: deliveredEventIds,
    last_sent_at: sentAt,
    failure_count: 0,
  });
}

export async function recordPermanentRefusal(
  database: Database,
  { memberId, failureCount }: Recipient,
  now: Date,
): Promise<void> {
  const backoffDays = REFUSAL_BACKOFF_DAYS[failureCount];
  if (backoffDays !== undefined) {
    return releaseRecipient(database, memberId, {
      next_attempt_at: addDays(now, backoffDays),
      failure_count: failureCount + 1,
    });
  }
  await database
    .updateTable('member')
    .set({ digest_enabled: false })
    .where('id', '=', memberId)
    .execute();
  await releaseRecipient(database, memberId, { failure_count: 0 });
}
