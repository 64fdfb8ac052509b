import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { ReactNode } from 'react';
import { ConfirmActionSheet } from './confirm-action-sheet';

interface MemberSheetProps {
  member: MemberSummary;
  onClose: () => void;
}

export function BlockSheet({
  member,
  onClose,
  onBlocked,
}: MemberSheetProps & { onBlocked?: () => void }): ReactNode {
  return (
    <ConfirmActionSheet
      action={{
        title: `Block ${member.displayName}?`,
        message:
          "You won't see each other in People, on wheels or in rooms, and neither of you can message or follow the other. We won't tell them. You can undo this in Profile.",
        confirmLabel: 'Block',
        successMessage: `${member.displayName} is blocked.`,
        sendRequest: (api) =>
          api.moderation.blockMember.mutate({ memberId: member.id }),
      }}
      onSuccess={onBlocked}
      onClose={onClose}
    />
  );
}

export function UnblockSheet({ member, onClose }: MemberSheetProps): ReactNode {
  return (
    <ConfirmActionSheet
      action={{
        title: `Unblock ${member.displayName}?`,
        message:
          "They'll be able to see your wheel and your room messages again, and to message you if you share two books.",
        confirmLabel: 'Unblock',
        successMessage: `${member.displayName} is unblocked.`,
        sendRequest: (api) =>
          api.moderation.unblockMember.mutate({ memberId: member.id }),
      }}
      onClose={onClose}
    />
  );
}
