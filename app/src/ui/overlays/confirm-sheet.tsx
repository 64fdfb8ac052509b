import type { ReactNode } from 'react';
import { Button } from '../controls/button';
import { Notice } from '../layout/notice';
import { Sheet } from './sheet';
import { Text } from '../controls/text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="danger"
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}
