import { randomUUID } from 'node:crypto';

export function createModerationExamples({
  memberId,
  bookId,
  messageId,
  isbn13,
  text,
}) {
  return {
    'moderation.createReport': {
      target: { kind: 'message', messageId },
      reason: 'spam',
      details: text,
    },
    'moderation.detachIsbn': { isbn13 },
    'moderation.listFeedback': { cursor: 1 },
    'moderation.listReportedMemberMessages': { reportId: 1 },
    'moderation.listReports': { isResolved: false, cursor: 1 },
    'moderation.listSuspendedMembers': {},
    'moderation.mergeBooks': {
      sourceBookId: bookId,
      targetBookId: randomUUID(),
    },
    'moderation.removeReportedMessage': { reportId: 1 },
    'moderation.restoreMember': { memberId },
    'moderation.setReportResolved': { reportId: 1, isResolved: true },
    'moderation.setReportedTextHidden': { reportId: 1, isHidden: true },
    'moderation.suspendMember': { memberId },
    'moderation.blockMember': { memberId },
    'moderation.listBlockedMembers': {},
    'moderation.unblockMember': { memberId },
  };
}
