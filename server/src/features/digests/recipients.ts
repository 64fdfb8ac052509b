import type { DigestFrequency } from '@book-lovers/core/members/digest-preferences';
import { sql, type RawBuilder } from 'kysely';
import type {
  Database,
  DatabaseTransaction,
} from '../../platform/database/database';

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
}

interface DueCriteria {
  now: Date;
  ignoreSchedule: boolean;
}

function isDue({ now, ignoreSchedule }: DueCriteria): RawBuilder<boolean> {
  return sql<boolean>`(
    digest_enabled and suspended_at is null and (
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

/** Locks a recipient who is still due, unless another worker holds the lock. */
export function claimRecipient(
  transaction: DatabaseTransaction,
  memberId: string,
  criteria: DueCriteria,
): Promise<Recipient | undefined> {
  return transaction
    .selectFrom('digest_recipient')
    .innerJoin('member', 'member.id', 'member_id')
    .select([
      'member_id as memberId',
      'email',
      'digest_freq as frequency',
      'unsubscribe_token as unsubscribeToken',
      'last_sent_at as lastSentAt',
      'cursor_at as cursorAt',
      'delivered_event_ids as deliveredEventIds',
    ])
    .where('member_id', '=', memberId)
    .where(isDue(criteria))
    .forUpdate('digest_recipient')
    .skipLocked()
    .executeTakeFirst();
}

export async function recordDelivery(
  transaction: DatabaseTransaction,
  memberId: string,
  { cursorAt, deliveredEventIds }: DeliveryCursor,
  sentAt: Date,
): Promise<void> {
  await transaction
    .updateTable('digest_recipient')
    .set({
      cursor_at: cursorAt,
      delivered_event_ids: deliveredEventIds,
      last_sent_at: sentAt,
    })
    .where('member_id', '=', memberId)
    .execute();
}
