import { listOmissions } from '@book-lovers/core/imports/import-notices';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../../../data/api/api-error';
import { Button } from '../../../../ui/controls/button';
import { ConfirmSheet } from '../../../../ui/overlays/confirm-sheet';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { Text } from '../../../../ui/controls/text';
import type { CompletedImport } from '../import-summary';
import { useImportBooks } from '../use-import-mutations';
import type { ImportFile } from '../use-pick-import-file';
import { ImportProgress } from './import-progress';
import { PreviewList } from './preview-list';
import { useImportDraft } from './use-import-draft';

interface ImportPreviewProps {
  file: ImportFile;
  onImported: (completedImport: CompletedImport) => void;
  onCancel: () => void;
}

export function ImportPreview({
  file,
  onImported,
  onCancel,
}: ImportPreviewProps): ReactNode {
  const draft = useImportDraft(file);
  const { mutation, stage } = useImportBooks();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const selectedCount = draft.choices.filter(
    (choice) => choice.isSelected,
  ).length;

  // Back returns to the first step instead of leaving the screen.
  usePreventRemove(!mutation.isPending, () =>
    draft.isEdited ? setIsDiscardOpen(true) : onCancel(),
  );

  function importSelected(): void {
    mutation.mutate(draft.buildRequest(), {
      onSuccess: (result) =>
        onImported({ ...result, omissions: listOmissions(draft.contents) }),
    });
  }

  if (mutation.isPending) {
    return <ImportProgress stage={stage} bookCount={selectedCount} />;
  }
  return (
    <Screen
      title="Import"
      subtitle={`${file.table.format.displayName} · ${file.name}`}
      footer={
        <>
          {mutation.error && (
            <Notice tone="error" message={getErrorMessage(mutation.error)} />
          )}
          <Text variant="caption" color="textMuted" align="center">
            {formatNumber(selectedCount)} of{' '}
            {formatCount(draft.choices.length, 'book')} selected
          </Text>
          <Button
            label="Import selected"
            isDisabled={selectedCount === 0}
            onPress={importSelected}
          />
        </>
      }
    >
      <PreviewList draft={draft} />
      {isDiscardOpen && (
        <ConfirmSheet
          title="Leave without importing?"
          message="The choices that you made for this file will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep choosing"
          onConfirm={onCancel}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </Screen>
  );
}
