import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function BookSummary({ book }: { book: Book }): ReactNode {
  return (
    <View style={styles.summary}>
      <Cover book={book} width={84} />
      <View style={styles.details}>
        <Text variant="name" numberOfLines={4}>
          {book.title}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {book.authors.join(', ')}
        </Text>
        {book.year !== null && (
          <Text variant="caption" color="textMuted">
            First published {formatYear(book.year)}
          </Text>
        )}
      </View>
    </View>
  );
}
