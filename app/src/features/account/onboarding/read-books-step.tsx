import type { Book } from '@book-lovers/core/books/book';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBookKey } from '../../../data/catalogue/catalogue';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { useAndroidBack } from '../../../ui/overlays/use-android-back';
import { SPACING } from '../../../ui/theme';
import { BookGrid } from './book-grid';
import type { BookSelection } from './use-book-selection';

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
});

interface ReadBooksStepProps {
  title: string;
  message: string;
  books: Book[] | undefined;
  /** Shown while `books` is undefined. */
  fallback: ReactNode;
  footer: ReactNode;
  selection: BookSelection;
  onBack: () => void;
  onSkip: () => void;
}

export function ReadBooksStep({
  title,
  message,
  books,
  fallback,
  footer,
  selection: { isSaving, isSelected, toggleBook },
  onBack,
  onSkip,
}: ReadBooksStepProps): ReactNode {
  const findEntry = useFindEntry();
  useAndroidBack(onBack);
  const items = books
    ?.filter((book) => isSelected(book) || !findEntry(book))
    .map((book) => ({
      key: getBookKey(book),
      book,
      isSelected: isSelected(book),
      onPress: () => toggleBook(book),
    }));

  return (
    <Screen footer={footer}>
      <View style={styles.toolbar}>
        <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
        <Button
          label="Skip"
          variant="plain"
          isCompact
          isDisabled={isSaving}
          onPress={onSkip}
        />
      </View>
      {items ? (
        <BookGrid
          items={items}
          columnCount={3}
          header={
            <StepHeading align="center" title={title} message={message} />
          }
        />
      ) : (
        fallback
      )}
    </Screen>
  );
}
