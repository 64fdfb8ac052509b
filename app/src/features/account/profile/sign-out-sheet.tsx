import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useUnsentMessageCount } from '../../../state/chat/use-unsent-message-count';
import { useSignOut } from '../../../state/session/use-sign-out';
import { usePendingChangeCount } from '../../../state/wheel/use-wheel';

function listLosses(changeCount: number, messageCount: number): string[] {
  const losses: string[] = [];
  if (changeCount > 0) {
    losses.push(`${formatCount(changeCount, 'unsent change')} to your wheel`);
  }
  if (messageCount > 0) {
    losses.push(
      `${formatCount(messageCount, 'message')} that you wrote but haven't sent`,
    );
  }
  return losses;
}

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSignOut();
  const changeCount = usePendingChangeCount();
  const { data: messageCount = 0, isPending } = useUnsentMessageCount();
  if (isPending) {
    return null;
  }

  const losses = listLosses(changeCount, messageCount);
  const content =
    losses.length > 0
      ? {
          message: `You'll lose ${losses.join(' and ')}. Stay signed in to keep everything.`,
          confirmLabel: 'Sign out anyway',
        }
      : {
          message:
            'Your wheel is safe in your account. This device forgets its copy.',
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmSheet
      title="Sign out?"
      cancelLabel="Stay signed in"
      {...content}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
