import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useSignOut } from '../session/use-sign-out';
import { usePendingChangeCount } from '../wheel-store/use-wheel';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSignOut();
  const pendingChangeCount = usePendingChangeCount();

  const content =
    pendingChangeCount > 0
      ? {
          message: `You'll lose ${formatCount(pendingChangeCount, 'unsent change')} to your wheel. To keep everything, stay signed in until you're back online.`,
          confirmLabel: 'Sign out anyway',
        }
      : {
          message:
            'Your wheel is safe in your account. This device forgets its copy, and any drafts or unsent messages.',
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
