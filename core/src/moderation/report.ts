import { z } from 'zod';
import { idSchema } from '../id-schema';
import type { MemberSummary } from '../people/member-summary';
import { createTextSchema } from '../text/text-schema';

export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const REPORT_REASONS = [
  'harassment',
  'offensive',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or threats',
  offensive: 'Hateful or sexual content',
  spam: 'Spam or a scam',
  other: 'Something else',
};

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('member'), memberId: idSchema }),
  z.object({ kind: z.literal('message'), messageId: idSchema }),
  z.object({
    kind: z.enum(['note', 'review']),
    memberId: idSchema,
    bookId: idSchema,
  }),
  z.object({ kind: z.literal('title'), bookId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  details: createTextSchema({
    label: 'Your report',
    maxLength: MAX_REPORT_DETAILS_LENGTH,
  }),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export const reportInputSchema = reportFormSchema.extend({
  target: reportTargetSchema,
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export type ReportSubject =
  | 'member'
  | 'roomMessage'
  | 'groupMessage'
  | 'directMessage'
  | 'note'
  | 'review'
  | 'title';

/** A report as an admin sees it. A deleted member is null. */
export interface Report extends ReportForm {
  id: number;
  subject: ReportSubject;
  reportedText: string;
  /** The book of the room, group, note or review. */
  bookTitle: string | null;
  reporterName: string | null;
  reportedMember: (MemberSummary & { isSuspended: boolean }) | null;
  /** False once the message is deleted, and for any other subject. */
  canRemoveMessage: boolean;
  /** Null if the report has no note, review or title that can be hidden. */
  isTextHidden: boolean | null;
  isResolved: boolean;
  /** ISO timestamp. */
  createdAt: string;
}

export interface ReportedMemberMessage {
  id: string;
  bookTitle: string;
  body: string;
  /** ISO timestamp. */
  createdAt: string;
}
