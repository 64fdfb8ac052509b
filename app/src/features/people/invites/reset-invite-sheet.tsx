import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useTRPC } from '../../../state/connection/trpc';
import { useSetCurrentMember } from '../../../state/session/use-current-member';

export function ResetInviteSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const resetCode = useMutation(
    useTRPC().members.resetInviteCode.mutationOptions({
      onSuccess: useSetCurrentMember(),
    }),
  );
  return (
    <ConfirmSheet
      title="Reset your invite?"
      message="You'll get a new link and QR code. The old ones stop working, also on cards you've shared."
      confirmLabel="Reset"
      isBusy={resetCode.isPending}
      error={resetCode.error && getErrorMessage(resetCode.error)}
      onConfirm={() => resetCode.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
