import type { StoredBook } from '@book-lovers/core/books/book';
import type { BookSample } from '@book-lovers/core/people/book-sample';
import { formatSharedCount } from './match-labels';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { classifyApiError } from '../../../data/api/api-error';
import { BookRow } from '../../../components/book-row';
import { Cover } from '../../../ui/cover/cover';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Icon } from '../../../ui/controls/icon';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';

const COVER_WIDTH = 72;

const styles = StyleSheet.create({
  covers: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  remainder: { padding: SPACING.sm },
});

interface CommonBooksProps {
  memberId: string;
  /** Receives a message draft. Omit it when the two cannot message each other. */
  onSuggest?: (draft: string) => void;
}

function Remainder({ totalCount, books }: BookSample): ReactNode {
  const remainingCount = totalCount - books.length;
  if (remainingCount === 0) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      style={styles.remainder}
    >
      and {formatNumber(remainingCount)} more
    </Text>
  );
}

function SharedCovers(sample: BookSample): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.covers}
    >
      {sample.books.map((book) => (
        <View key={book.id} accessible role="img" aria-label={book.title}>
          <Cover book={book} width={COVER_WIDTH} />
        </View>
      ))}
      <Remainder {...sample} />
    </ScrollView>
  );
}

function PileBookRow({
  book,
  onSuggest,
}: { book: StoredBook } & Pick<CommonBooksProps, 'onSuggest'>): ReactNode {
  if (!onSuggest) {
    return <BookRow book={book} />;
  }
  return (
    <BookRow
      book={book}
      aria-label={`Suggest reading ${book.title} together`}
      trailing={<Icon glyph={MessageCircle} color="pile" />}
      onPress={() =>
        onSuggest(`Shall we read ${shortenTitle(book.title)} together?`)
      }
    >
      <Text variant="caption" color="pile">
        Suggest reading it together
      </Text>
    </BookRow>
  );
}

/** The books that the signed-in member shares with another, and those on both piles. */
export function CommonBooks({
  memberId,
  onSuggest,
}: CommonBooksProps): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(trpc.people.getCommonBooks.queryOptions({ memberId }));
  useRefetchOnFocus(query.refetch);

  // The member is hidden or deleted, which the surrounding screen explains.
  if (query.error && classifyApiError(query.error) === 'rejected') {
    return null;
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const { shared, onBothPiles } = query.data;
  return (
    <View>
      <SectionHeading
        title={formatSharedCount(shared.totalCount)}
        color="pile"
      />
      {shared.totalCount > 0 ? (
        <SharedCovers {...shared} />
      ) : (
        <Text color="textMuted">
          A book is shared once you have both read it or are reading it.
        </Text>
      )}
      {onBothPiles.totalCount > 0 && (
        <SectionHeading title="On both your piles" color="pile" />
      )}
      {onBothPiles.books.map((book) => (
        <PileBookRow key={book.id} book={book} onSuggest={onSuggest} />
      ))}
      <Remainder {...onBothPiles} />
    </View>
  );
}
