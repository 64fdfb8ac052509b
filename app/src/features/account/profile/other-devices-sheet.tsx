import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC } from '../../../state/connection/trpc';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useShowToast } from '../../../ui/overlays/toast';

export function OtherDevicesSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const endSessions = useMutation(
    useTRPC().auth.endOtherSessions.mutationOptions({
      onSuccess() {
        onClose();
        showToast({ message: 'Only this device is signed in now.' });
      },
    }),
  );
  return (
    <ConfirmSheet
      title="Sign out other devices?"
      message="You stay signed in here. Every other phone and browser will need a new code."
      confirmLabel="Sign them out"
      cancelLabel="Cancel"
      isBusy={endSessions.isPending}
      error={endSessions.error && getErrorMessage(endSessions.error)}
      onConfirm={() => endSessions.mutate()}
      onClose={onClose}
    />
  );
}
