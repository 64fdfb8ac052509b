import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { LONG_RUNNING_CALL } from '../../data/api/api-client';
import type { ConfirmableAction } from '../people/safety/confirm-action-sheet';

export function createRemoveMessageAction(reportId: number): ConfirmableAction {
  return {
    title: 'Remove this message?',
    message:
      "It disappears for everyone and can't be put back. The report keeps its copy.",
    confirmLabel: 'Remove',
    successMessage: 'The message is removed.',
    sendRequest: (api) =>
      api.moderation.removeReportedMessage.mutate({ reportId }),
  };
}

export function createSuspendAction(member: MemberSummary): ConfirmableAction {
  return {
    title: `Suspend ${member.displayName}?`,
    message:
      'They are signed out and hidden from everyone until you restore them. Nothing of theirs is deleted.',
    confirmLabel: 'Suspend',
    successMessage: `${member.displayName} is suspended.`,
    sendRequest: (api) =>
      api.moderation.suspendMember.mutate({ memberId: member.id }),
  };
}

export function createRestoreAction(member: MemberSummary): ConfirmableAction {
  return {
    title: `Restore ${member.displayName}?`,
    message:
      'They can sign in again, and their wheel and room messages come back.',
    confirmLabel: 'Restore',
    successMessage: `${member.displayName} is restored.`,
    sendRequest: (api) =>
      api.moderation.restoreMember.mutate({ memberId: member.id }),
  };
}

export function createMergeAction(
  source: StoredBook,
  target: StoredBook,
): ConfirmableAction {
  return {
    title: 'Merge these books?',
    message: `Everyone who has “${source.title}” will have “${target.title}” instead, and the two rooms become one. This can't be undone.`,
    confirmLabel: 'Merge',
    successMessage: 'The books are merged.',
    sendRequest: (api) =>
      api.moderation.mergeBooks.mutate(
        { sourceBookId: source.id, targetBookId: target.id },
        LONG_RUNNING_CALL,
      ),
  };
}

export function createDetachIsbnAction(
  isbn13: string,
  book: StoredBook,
): ConfirmableAction {
  return {
    title: 'Detach this ISBN?',
    message: `${isbn13} will no longer find “${book.title}”. Nobody's wheel changes.`,
    confirmLabel: 'Detach',
    successMessage: 'The ISBN is detached.',
    sendRequest: (api) => api.moderation.detachIsbn.mutate({ isbn13 }),
  };
}
