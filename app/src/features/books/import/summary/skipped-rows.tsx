import type { BookReference } from '@book-lovers/core/books/book';
import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { ListRow } from '../../../../ui/controls/list-row';
import { Text } from '../../../../ui/controls/text';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { useShowToast } from '../../../../ui/overlays/toast';
import { LIST_WINDOW_SIZE, SCREEN_MARGIN, SPACING } from '../../../../ui/theme';
import {
  getImportErrorMessage,
  type CompletedImport,
  type ImportAttempts,
} from '../use-import-mutations';

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});

interface SkippedRow {
  entryIndex: number;
  book: BookReference;
  /** The wording of the wheel's book, if this device has it and it differs. */
  otherWording: string | null;
}

function describeBook(book: BookReference): string {
  return [joinTitle(book), book.authors.join(', ')]
    .filter(Boolean)
    .join(' by ');
}

/** Lists first the rows that were taken for another wording, as those may be wrong. */
function listSkippedRows(
  { request, result }: CompletedImport,
  booksById: ReadonlyMap<string | null, BookReference>,
): SkippedRow[] {
  const rows = result.skippedIndexes.flatMap((entryIndex) => {
    const book = request.entries[entryIndex]?.book;
    if (!book) {
      return [];
    }
    const wording = describeBook(
      booksById.get(result.bookIds[entryIndex] ?? '') ?? book,
    );
    return {
      entryIndex,
      book,
      otherWording: wording === describeBook(book) ? null : wording,
    };
  });
  return [
    ...rows.filter((row) => row.otherWording !== null),
    ...rows.filter((row) => row.otherWording === null),
  ];
}

interface SkippedRowsProps {
  completedImport: CompletedImport;
  booksById: ReadonlyMap<string | null, BookReference>;
  attempts: ImportAttempts;
  onClose: () => void;
}

export function SkippedRows({
  completedImport,
  booksById,
  attempts,
  onClose,
}: SkippedRowsProps): ReactNode {
  const showToast = useShowToast();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const rows = useMemo(
    () => listSkippedRows(completedImport, booksById),
    [completedImport, booksById],
  );
  const isPending = attempts.stage !== null;
  // Back returns to the summary instead of leaving the screen.
  usePreventRemove(true, onClose);

  /** Repeats the whole import, so that the other book loses what this row gave it. */
  function addSeparately({ entryIndex, book }: SkippedRow): void {
    const { request, omissions } = completedImport;
    const entries = request.entries.map((entry, index) =>
      index === entryIndex ? { ...entry, isSeparate: true } : entry,
    );
    setPressedIndex(entryIndex);
    attempts.submit({ request: { ...request, entries }, omissions }, () =>
      showToast({ message: `Added ${book.title} separately` }),
    );
  }

  function renderItem({ item }: { item: SkippedRow }): ReactElement {
    return (
      <ListRow>
        <Text variant="prose">{describeBook(item.book)}</Text>
        <Text variant="caption" color="textMuted">
          {item.otherWording === null
            ? 'On your wheel already'
            : `Taken for ${item.otherWording}`}
        </Text>
        <Button
          label="Add separately"
          accessibilityLabel={`Add separately: ${item.book.title}`}
          variant="secondary"
          isCompact
          isBusy={isPending && pressedIndex === item.entryIndex}
          isDisabled={isPending}
          onPress={() => addSeparately(item)}
          style={styles.action}
        />
      </ListRow>
    );
  }

  return (
    <Screen
      title={`${formatNumber(rows.length)} skipped`}
      footer={
        <>
          {attempts.error && (
            <Notice
              tone="error"
              message={getImportErrorMessage(attempts.error)}
            />
          )}
          <Button label="Done" isDisabled={isPending} onPress={onClose} />
        </>
      }
    >
      <FlatList
        data={rows}
        extraData={isPending}
        keyExtractor={(row) => String(row.entryIndex)}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.list}
        renderItem={renderItem}
        ListHeaderComponent={
          <Text color="textMuted">
            If one of these is really a different book, add it separately.
          </Text>
        }
      />
    </Screen>
  );
}
