import type { ReactNode } from 'react';
import { ConfirmSheet } from '../overlays/confirm-sheet';

interface DiscardTextSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardTextSheet(props: DiscardTextSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you typed here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      {...props}
    />
  );
}
