import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSeries } from '../../../components/wheel-labels';
import { Touchable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { formatYear } from './format-year';

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  details: { flex: 1, gap: SPACING.xs },
});

interface BookSummaryProps {
  book: Book;
  /** Opens the book's page. */
  onPress?: () => void;
}

export function BookSummary({ book, onPress }: BookSummaryProps): ReactNode {
  const series = formatSeries(book);
  const content = (
    <>
      <Cover book={book} width={84} />
      <View style={styles.details}>
        <Text variant="name" numberOfLines={4}>
          {book.title}
        </Text>
        {series !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {series}
          </Text>
        )}
        <Text color="textMuted" numberOfLines={2}>
          {book.authors.join(', ')}
        </Text>
        {book.year !== null && (
          <Text variant="caption" color="textMuted">
            First published {formatYear(book.year)}
          </Text>
        )}
        {onPress && (
          <Text variant="label" color="pile">
            About this book
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={styles.summary}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.summary}>{content}</View>
  );
}
