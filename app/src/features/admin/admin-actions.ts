import type { Report } from '@book-lovers/core/moderation/report';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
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

export function createHideTextAction({
  id,
  subject,
}: Report): ConfirmableAction {
  return {
    title: `Hide this ${subject}?`,
    message:
      subject === 'title'
        ? 'Members will see “Hidden title” instead. Those who have the book keep their own wording, and are told.'
        : "Its author keeps it and is told, but can't show the same text again.",
    confirmLabel: 'Hide',
    successMessage: `The ${subject} is hidden.`,
    sendRequest: (api) =>
      api.moderation.setReportedTextHidden.mutate({
        reportId: id,
        isHidden: true,
      }),
  };
}

export function createAllowTextAction({
  id,
  subject,
}: Report): ConfirmableAction {
  return {
    title: `Allow this ${subject}?`,
    message:
      subject === 'title'
        ? 'Members will see it again.'
        : 'Its author can choose to show it again.',
    confirmLabel: 'Allow',
    successMessage: `The ${subject} is allowed.`,
    sendRequest: (api) =>
      api.moderation.setReportedTextHidden.mutate({
        reportId: id,
        isHidden: false,
      }),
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
