import type {
  ReportReason,
  ReportSubject,
} from '@book-lovers/core/moderation/report';
import type { Generated } from 'kysely';

interface ReportTable {
  id: Generated<number>;
  /** Null once the account is deleted, like `reported_id`. */
  reporter_id: string | null;
  reported_id: string | null;
  subject: ReportSubject;
  /** Not a foreign key: the report outlives the message. */
  message_id: string | null;
  /** The reported member's entry, for a note or a review. */
  entry_id: string | null;
  /** The book of the room, entry or title. Not a foreign key either. */
  book_id: string | null;
  book_title: string | null;
  /** A copy of the text, or of the member's name and bio. */
  reported_text: string;
  reason: ReportReason;
  details: string;
  created_at: Date;
  resolved_at: Date | null;
}

/** A mail to an admin that SMTP has not accepted yet. */
interface ReportMailTable {
  report_id: number;
  admin_id: string;
  attempt_count: Generated<number>;
  next_attempt_at: Date;
}

/** A note or review that the member may not show. */
interface HiddenTextTable {
  member_id: string;
  text_hash: Buffer;
}

export interface ModerationTables {
  book: { is_title_hidden: Generated<boolean> };
  hidden_text: HiddenTextTable;
  report_mail: ReportMailTable;
  report: ReportTable;
}
