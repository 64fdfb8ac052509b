import type { Generated } from 'kysely';

/** The delivery state of a member who has ever opted in to digests. */
interface DigestRecipientTable {
  member_id: string;
  unsubscribe_token: Generated<string>;
  /** Shelf events up to this time are delivered or precede the opt-in. */
  cursor_at: Date;
  /** The delivered shelf events that are later than `cursor_at`. */
  delivered_event_ids: Generated<string[]>;
  last_sent_at: Date | null;
  /** No worker claims the recipient before this time: a lease, or a backoff. */
  next_attempt_at: Date | null;
  /** Consecutive permanent SMTP refusals. */
  failure_count: Generated<number>;
}

export interface DigestTables {
  digest_recipient: DigestRecipientTable;
}
