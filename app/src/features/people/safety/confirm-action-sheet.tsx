import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ApiClient } from '../../../data/api/api-client';
import { getErrorMessage } from '../../../data/api/api-error';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { useTRPCClient } from '../../../state/connection/trpc';

/** An API call and the words that confirm it. */
export interface ConfirmableAction {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: (api: ApiClient) => Promise<unknown>;
}

interface ConfirmActionSheetProps {
  action: ConfirmableAction;
  onClose: () => void;
  onSuccess?: () => void;
}

/** Confirms and runs `action`, then invalidates every query: a block or a merge affects all screens. */
export function ConfirmActionSheet({
  action,
  onClose,
  onSuccess,
}: ConfirmActionSheetProps): ReactNode {
  const { sendRequest, successMessage, ...wording } = action;
  const api = useTRPCClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess() {
      onClose();
      onSuccess?.();
      showToast({ message: successMessage });
      void queryClient.invalidateQueries();
    },
  });

  return (
    <ConfirmSheet
      {...wording}
      isBusy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
