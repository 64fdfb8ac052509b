import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { useUndoImport } from './use-import-mutations';

interface UndoImportSheetProps {
  importId: string;
  onUndone: () => void;
  onClose: () => void;
}

export function UndoImportSheet({
  importId,
  onUndone,
  onClose,
}: UndoImportSheetProps): ReactNode {
  const showToast = useShowToast();
  const { mutate, isPending, error } = useUndoImport(importId);

  function undoImport(): void {
    mutate(undefined, {
      onSuccess({ removedCount, keptCount }) {
        const removed = `Import undone. ${formatCount(removedCount, 'book')} removed.`;
        const kept = `We kept ${formatCount(keptCount, 'book')} that a later import also lists.`;
        onUndone();
        showToast({ message: keptCount > 0 ? `${removed} ${kept}` : removed });
      },
    });
  }

  return (
    <ConfirmSheet
      title="Undo this import?"
      message="The books that it added will come off your wheel, and so will the details that it filled in. Any that you have changed since, or that a later import also lists, will stay."
      confirmLabel="Remove the books"
      cancelLabel="Keep them"
      isBusy={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={undoImport}
      onClose={onClose}
    />
  );
}
