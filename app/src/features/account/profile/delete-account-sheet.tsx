import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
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
  // The server refuses the only admin's first request, with a warning.
  const [wasWarned, setWasWarned] = useState(false);
  const deleteAccount = useMutation(
    useTRPC().members.deleteAccount.mutationOptions({
      trpc: LONG_RUNNING_CALL,
      onSuccess: useEndSession('deleted'),
      onError(error) {
        if (error.data?.code === 'CONFLICT') {
          setWasWarned(true);
        }
      },
    }),
  );
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This happens at once and can't be undone."
      confirmLabel={wasWarned ? 'Delete anyway' : 'Delete for good'}
      cancelLabel="Keep my account"
      isBusy={deleteAccount.isPending}
      error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
      onConfirm={() =>
        deleteAccount.mutate({
          shouldEraseRoomMessages,
          mayLeaveNoAdmin: wasWarned,
        })
      }
      onClose={onClose}
    />
  );
}
