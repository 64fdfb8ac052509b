import type { Book } from '@book-lovers/core/books/book';
import type { ImportResult } from '@book-lovers/core/imports/import-protocol';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useWheel } from '../../../state/wheel/use-wheel';
import { CoverFan } from './cover-fan';
import { UndoImportSheet } from './undo-import-sheet';

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});

export interface CompletedImport extends ImportResult {
  /** Sentences about what the reader left out of the file. */
  omissions: string[];
}

interface ImportSummaryProps {
  completedImport: CompletedImport;
  onDone: () => void;
  onUndone: () => void;
}

function useWheelBooks(bookIds: string[]): Book[] {
  const { reading, shelf, pile } = useWheel();
  return useMemo(() => {
    const ids = new Set<string | null>(bookIds);
    return [...reading, ...shelf, ...pile]
      .map((entry) => entry.book)
      .filter((book) => ids.has(book.id));
  }, [bookIds, reading, shelf, pile]);
}

export function ImportSummary({
  completedImport,
  onDone,
  onUndone,
}: ImportSummaryProps): ReactNode {
  const { importId, addedCount, skippedCount, bookIds, omissions } =
    completedImport;
  const books = useWheelBooks(bookIds);
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const heading = `${formatCount(addedCount, 'book')} added`;
  useAnnouncement(heading);

  return (
    <Screen
      title="Import"
      isScrollable
      footer={
        <>
          <Button label="See my wheel" onPress={onDone} />
          {addedCount > 0 && (
            <Button
              label="Undo this import"
              variant="plain"
              onPress={() => setIsUndoOpen(true)}
            />
          )}
        </>
      }
    >
      <View style={styles.result}>
        <CoverFan books={books} />
        <Text role="heading" variant="title" align="center">
          {heading}
        </Text>
        <View>
          <Text variant="prose" align="center">
            {formatNumber(skippedCount)} skipped
          </Text>
          {skippedCount > 0 && (
            <Text variant="caption" color="textMuted" align="center">
              Already on your wheel, or twice in the file
            </Text>
          )}
        </View>
      </View>
      {omissions.length > 0 && <Notice message={omissions.join(' ')} />}
      {isUndoOpen && (
        <UndoImportSheet
          importId={importId}
          onUndone={onUndone}
          onClose={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
