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
  /** A copy of the message, or of the member's name and bio. */
  reported_text: string;
  reason: ReportReason;
  details: string;
  created_at: Date;
  resolved_at: Date | null;
}

export interface ModerationTables {
  report: ReportTable;
}
