import type { Book } from '@book-lovers/core/books/book';
import type { ImportResult } from '@book-lovers/core/imports/import-protocol';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWheel, type Wheel } from '../../../../state/wheel/use-wheel';
import { Button } from '../../../../ui/controls/button';
import { Text } from '../../../../ui/controls/text';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { SPACING } from '../../../../ui/theme';
import { useAnnouncement } from '../../../../ui/use-announcement';
import { UndoImportSheet } from '../undo-import-sheet';
import {
  getImportErrorMessage,
  type CompletedImport,
  type ImportAttempts,
} from '../use-import-mutations';
import { CoverFan } from './cover-fan';
import { SkippedRows } from './skipped-rows';

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});

interface ImportSummaryProps {
  completedImport: CompletedImport;
  attempts: ImportAttempts;
  onDone: () => void;
  onChooseFive: () => void;
  onUndone: () => void;
}

function indexBooks(
  { reading, shelf, pile, stopped }: Wheel,
  bookIds: string[],
): Map<string | null, Book> {
  const ids = new Set<string | null>(bookIds);
  return new Map(
    [...reading, ...shelf, ...pile, ...stopped]
      .filter(({ book }) => ids.has(book.id))
      .map(({ book }) => [book.id, book]),
  );
}

function canOfferFive({ five, shelf }: Wheel): boolean {
  return (
    five.includes(null) &&
    shelf.some(
      (entry) =>
        entry.rating !== null &&
        entry.fiveSlot === null &&
        canFillFiveSlot(entry),
    )
  );
}

/** Describes what the import did to books that were already on the wheel. */
function listUpdates({
  filledCount,
  madePrivateCount,
  leftFiveCount,
}: ImportResult): string[] {
  return [
    filledCount > 0 &&
      `We filled in what was missing on ${formatCount(filledCount, 'book')} that you already had.`,
    madePrivateCount > 0 &&
      `We made ${formatCount(madePrivateCount, 'book')} that you already had private.`,
    leftFiveCount > 0 &&
      `That took ${formatCount(leftFiveCount, 'book')} out of your five.`,
  ].filter((sentence) => sentence !== false);
}

export function ImportSummary({
  completedImport,
  attempts,
  onDone,
  onChooseFive,
  onUndone,
}: ImportSummaryProps): ReactNode {
  const { result, omissions } = completedImport;
  const { importId, addedCount, skippedCount, filledCount, bookIds } = result;
  const wheel = useWheel();
  const booksById = useMemo(() => indexBooks(wheel, bookIds), [wheel, bookIds]);
  const [openView, setOpenView] = useState<'undo' | 'skipped' | null>(null);
  const notices = [...listUpdates(result), ...omissions];
  const heading = `${formatCount(addedCount, 'book')} added`;
  useAnnouncement(heading);

  if (openView === 'skipped' && skippedCount > 0) {
    return (
      <SkippedRows
        completedImport={completedImport}
        booksById={booksById}
        attempts={attempts}
        onClose={() => setOpenView(null)}
      />
    );
  }
  return (
    <Screen
      title="Import"
      isScrollable
      footer={
        <>
          {attempts.error && (
            <Notice
              tone="error"
              message={getImportErrorMessage(attempts.error)}
            />
          )}
          {canOfferFive(wheel) && (
            <Button
              label="Choose my five"
              icon={Star}
              variant="secondary"
              onPress={onChooseFive}
            />
          )}
          <Button label="See my wheel" onPress={onDone} />
        </>
      }
    >
      <View style={styles.result}>
        <CoverFan books={[...booksById.values()]} />
        <Text role="heading" variant="title" align="center">
          {heading}
        </Text>
        <View>
          <Text variant="prose" align="center">
            {formatNumber(skippedCount)} skipped
          </Text>
          {skippedCount > 0 && (
            <>
              <Text variant="caption" color="textMuted" align="center">
                Already on your wheel, or twice in the file
              </Text>
              <Button
                label="See which"
                variant="plain"
                onPress={() => setOpenView('skipped')}
              />
            </>
          )}
        </View>
      </View>
      {notices.length > 0 && <Notice message={notices.join(' ')} />}
      {addedCount + filledCount > 0 && (
        <Button
          label="Undo this import"
          variant="plain"
          isDisabled={attempts.stage !== null}
          onPress={() => setOpenView('undo')}
        />
      )}
      {openView === 'undo' && (
        <UndoImportSheet
          importId={importId}
          onUndone={onUndone}
          onClose={() => setOpenView(null)}
        />
      )}
    </Screen>
  );
}
