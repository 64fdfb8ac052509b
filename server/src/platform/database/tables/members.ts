import type { DigestFrequency } from '@book-lovers/core/members/digest-preferences';
import type { Generated } from 'kysely';

interface MemberTable {
  id: Generated<string>;
  email: string;
  /** Null until the member has chosen a name; they are hidden until then. */
  display_name: string | null;
  /** `display_name` after NFKC and case folding. */
  name_key: string | null;
  bio: string | null;
  avatar_url: string | null;
  invite_code: string;
  invited_by: string | null;
  digest_enabled: Generated<boolean>;
  digest_freq: Generated<DigestFrequency>;
  allows_new_conversations: Generated<boolean>;
  /** False also keeps the ratings out of other members' lists and averages. */
  shows_ratings: Generated<boolean>;
  terms_accepted_at: Date | null;
  is_admin: Generated<boolean>;
  suspended_at: Date | null;
  created_at: Date;
}

interface SessionTable {
  id: Generated<string>;
  member_id: string;
  expires_at: Date;
}

/** The latest code that one network requested for an address. */
interface SignInCodeTable {
  email_hmac: string;
  network_hmac: string;
  code_hmac: string;
  /** Incorrect attempts only. */
  attempt_count: number;
  expires_at: Date;
}

/** A reusable sign-in code for a store's reviewer, who may delete the account. */
interface ReviewerCodeTable {
  email_hmac: string;
  code_hmac: string;
  expires_at: Date;
}

/** A mail to a member's previous address that has not been delivered yet. */
interface EmailChangeNoticeTable {
  id: Generated<number>;
  member_id: string;
  old_email: string;
  next_attempt_at: Date;
  expires_at: Date;
}

interface RateLimitCounterTable {
  /** The HMAC of the limit's name and its subject, such as an address. */
  key_hmac: string;
  hit_count: number;
  expires_at: Date;
}

interface FeedbackTable {
  id: Generated<number>;
  member_id: string;
  /** Chosen by the app, so that a retry is stored once. */
  client_id: Generated<string>;
  body: string;
  created_at: Date;
}

export interface MemberTables {
  member: MemberTable;
  session: SessionTable;
  deleted_account_session: Omit<SessionTable, 'member_id'>;
  sign_in_code: SignInCodeTable;
  reviewer_code: ReviewerCodeTable;
  email_change_notice: EmailChangeNoticeTable;
  rate_limit_counter: RateLimitCounterTable;
  feedback: FeedbackTable;
}
