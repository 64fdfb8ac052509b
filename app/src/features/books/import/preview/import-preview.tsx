import { listOmissions } from '@book-lovers/core/imports/import-notices';
import { listSheetColumns } from '@book-lovers/core/imports/sheet-columns';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../../../ui/controls/button';
import { MenuRow } from '../../../../ui/controls/list-row';
import { ConfirmSheet } from '../../../../ui/overlays/confirm-sheet';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { Text } from '../../../../ui/controls/text';
import type { ImportFile } from '../use-import-file';
import {
  getImportErrorMessage,
  type ImportAttempts,
} from '../use-import-mutations';
import { ImportProgress } from './import-progress';
import { PreviewList } from './preview-list';
import { useImportDraft } from './use-import-draft';

interface ImportPreviewProps {
  file: ImportFile;
  attempts: ImportAttempts;
  onEditColumns: () => void;
  onCancel: () => void;
}

/** Names the unused columns of a member's own sheet. Renders nothing for an export. */
function ColumnsRow({
  file,
  onEditColumns,
}: Pick<ImportPreviewProps, 'file' | 'onEditColumns'>): ReactNode {
  const columns = useMemo(() => listSheetColumns(file.table), [file]);
  const unusedNames = columns
    .filter(({ field }) => !field)
    .map(({ name }) => name);
  return (
    columns.length > 0 && (
      <MenuRow
        label="Columns"
        description={
          unusedNames.length > 0
            ? `Left out: ${unusedNames.join(', ')}`
            : 'We recognised them all.'
        }
        onPress={onEditColumns}
      />
    )
  );
}

export function ImportPreview({
  file,
  attempts,
  onEditColumns,
  onCancel,
}: ImportPreviewProps): ReactNode {
  const draft = useImportDraft(file);
  const { stage, error } = attempts;
  const [pendingExit, setPendingExit] = useState<{ leave: () => void } | null>(
    null,
  );
  const selectedCount = draft.choices.filter(
    (choice) => choice.isSelected,
  ).length;

  function confirmExit(leave: () => void): void {
    if (draft.isEdited) {
      setPendingExit({ leave });
    } else {
      leave();
    }
  }

  // Back returns to the first step instead of leaving the screen.
  usePreventRemove(stage === null, () => confirmExit(onCancel));

  function importSelected(): void {
    attempts.submit({
      request: draft.getRequest(),
      omissions: listOmissions(draft.contents),
    });
  }

  if (stage !== null) {
    return <ImportProgress stage={stage} bookCount={selectedCount} />;
  }
  return (
    <Screen
      title="Import"
      subtitle={`${file.table.header.format.displayName} · ${file.name}`}
      footer={
        <>
          {error && (
            <Notice tone="error" message={getImportErrorMessage(error)} />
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
      <PreviewList
        draft={draft}
        columnsRow={
          <ColumnsRow
            file={file}
            onEditColumns={() => confirmExit(onEditColumns)}
          />
        }
      />
      {pendingExit && (
        <ConfirmSheet
          title="Leave without importing?"
          message="The choices that you made for this file will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep choosing"
          onConfirm={pendingExit.leave}
          onClose={() => setPendingExit(null)}
        />
      )}
    </Screen>
  );
}
