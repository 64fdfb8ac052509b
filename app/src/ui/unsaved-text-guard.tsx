import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';

/** While `isActive`, asks before the member leaves the screen. */
export function UnsavedTextGuard({
  isActive,
}: {
  isActive: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you typed here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
