import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import type { PastImport } from '@book-lovers/core/imports/import-protocol';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { classifyApiError } from '../../../../data/api/api-error';
import { Button } from '../../../../ui/controls/button';
import { ListRow } from '../../../../ui/controls/list-row';
import { Notice } from '../../../../ui/layout/notice';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Text } from '../../../../ui/controls/text';
import { useTRPC } from '../../../../state/connection/trpc';
import { UndoImportSheet } from '../undo-import-sheet';

function describeImport({
  createdAt,
  addedCount,
  filledCount,
  removedCount,
}: PastImport): string {
  const date = formatPartialDate(toLocalDate(new Date(createdAt)));
  if (removedCount !== null) {
    return `${date} · Undone`;
  }
  const added = `${date} · ${formatCount(addedCount, 'book')}`;
  return filledCount > 0
    ? `${added}, ${formatNumber(filledCount)} filled in`
    : added;
}

/** Renders nothing for a member who has never imported. */
export function PastImports(): ReactNode {
  const query = useQuery(useTRPC().imports.listImports.queryOptions());
  const [undoImportId, setUndoImportId] = useState<string | null>(null);

  if (query.isLoadingError && classifyApiError(query.error) !== 'offline') {
    return (
      <Notice
        message="Your past imports didn't load."
        action={
          <Button
            label="Try again"
            variant="plain"
            isCompact
            onPress={() => void query.refetch()}
          />
        }
      />
    );
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <View>
      <SectionHeading title="Past imports" />
      {query.data.map((pastImport) => (
        <ListRow
          key={pastImport.importId}
          trailing={
            pastImport.removedCount === null && (
              <Button
                label="Undo"
                accessibilityLabel={`Undo this import: ${pastImport.fileName}`}
                variant="secondary"
                isCompact
                onPress={() => setUndoImportId(pastImport.importId)}
              />
            )
          }
        >
          <Text numberOfLines={1}>{pastImport.fileName}</Text>
          <Text variant="caption" color="textMuted">
            {describeImport(pastImport)}
          </Text>
        </ListRow>
      ))}
      {undoImportId !== null && (
        <UndoImportSheet
          importId={undoImportId}
          onUndone={() => setUndoImportId(null)}
          onClose={() => setUndoImportId(null)}
        />
      )}
    </View>
  );
}
