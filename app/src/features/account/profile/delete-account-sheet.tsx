import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { getErrorMessage } from '../../../data/api/api-error';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useTRPC } from '../../../state/connection/trpc';
import { useEndSession } from '../../../state/session/use-end-session';

interface DeleteAccountSheetProps {
  shouldEraseRoomMessages: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({
  shouldEraseRoomMessages,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const deleteAccount = useMutation(
    useTRPC().members.deleteAccount.mutationOptions({
      trpc: LONG_RUNNING_CALL,
      onSuccess: useEndSession('deleted'),
    }),
  );
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This happens at once and can't be undone."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      isBusy={deleteAccount.isPending}
      error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
      onConfirm={() => deleteAccount.mutate({ shouldEraseRoomMessages })}
      onClose={onClose}
    />
  );
}
