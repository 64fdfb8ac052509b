import type { Book } from '@book-lovers/core/books/book';
import type { RatingSummary } from '@book-lovers/core/discovery/book-page';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stars } from '../../../components/stars';
import { formatSeries } from '../../../components/wheel-labels';
import { Text } from '../../../ui/controls/text';
import { Cover } from '../../../ui/cover/cover';
import { SPACING } from '../../../ui/theme';
import { formatYear } from '../add-book/format-year';

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  cover: { alignSelf: 'center', marginBottom: SPACING.md },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});

interface BookHeadingProps {
  book: Book;
  rating?: RatingSummary | null;
}

/** Set like a title page. */
export function BookHeading({ book, rating }: BookHeadingProps): ReactNode {
  const facts = [
    formatSeries(book),
    book.year !== null && formatYear(book.year),
    book.pageCount !== null && formatCount(book.pageCount, 'page'),
  ].filter(Boolean);

  return (
    <View style={styles.heading}>
      <View style={styles.cover}>
        <Cover book={book} width={120} />
      </View>
      <Text role="heading" variant="heading" align="center" selectable>
        {book.title}
      </Text>
      {book.authors.length > 0 && (
        <Text variant="quote" align="center" selectable>
          {book.authors.join(', ')}
        </Text>
      )}
      {facts.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {facts.join(' · ')}
        </Text>
      )}
      {rating && (
        <View style={styles.rating}>
          <Stars rating={rating.average} size={16} />
          <Text variant="caption" color="textMuted">
            {rating.average.toFixed(1)} from{' '}
            {formatCount(rating.count, 'member')}
          </Text>
        </View>
      )}
    </View>
  );
}
