import type { StoredBook } from '@book-lovers/core/books/book';
import { formatNumber } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBookLookups } from '../state/catalogue/use-book-lookups';
import { Text } from '../ui/controls/text';
import { Touchable } from '../ui/controls/touchable';
import { Cover } from '../ui/cover/cover';
import { SCREEN_MARGIN, SPACING } from '../ui/theme';
import { useOpenBookPage } from './use-open-book-page';

export const STRIP_COVER_WIDTH = 68;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  remainder: { alignSelf: 'center', padding: SPACING.sm },
});

export function Remainder({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <Text variant="caption" color="textMuted" style={styles.remainder}>
        and {formatNumber(count)} more
      </Text>
    )
  );
}

/** A row that scrolls sideways through its parent's screen margins. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface CoverStripProps {
  books: StoredBook[];
  totalCount?: number;
}

/** Covers that open their books' pages. */
export function CoverStrip({
  books,
  totalCount = books.length,
}: CoverStripProps): ReactNode {
  const openBookPage = useOpenBookPage();
  useBookLookups(books);
  return (
    <Strip>
      {books.map((book) => (
        <Touchable
          key={book.id}
          role="link"
          aria-label={book.title}
          onPress={() => openBookPage(book)}
        >
          <Cover book={book} width={STRIP_COVER_WIDTH} />
        </Touchable>
      ))}
      <Remainder count={totalCount - books.length} />
    </Strip>
  );
}
