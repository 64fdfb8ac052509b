import type {
  BookSample,
  CommonBook,
} from '@book-lovers/core/discovery/common-books';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { CoverStrip, Remainder } from '../../../components/cover-strip';
import { QueryFallback } from '../../../components/query-fallback';
import { Stars } from '../../../components/stars';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import { useRefetchWhenSynced } from '../../../components/use-refetch-when-synced';
import { classifyApiError } from '../../../data/api/api-error';
import { useTRPC } from '../../../state/connection/trpc';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { formatSharedCount } from './match-labels';

const COLLAPSED_ROW_COUNT = 3;

const useStyles = createStylesHook((colors) => ({
  sections: { gap: SPACING.sm },
  section: { gap: SPACING.xs },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pileRow: { flexDirection: 'row' },
  pileBook: { flex: 1 },
  pileAction: {
    maxWidth: '40%',
    justifyContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

interface SectionProps {
  title: string;
  sample: BookSample;
}

function CoverSection({ title, sample }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    sample.totalCount > 0 && (
      <View role="group" aria-label={title} style={styles.section}>
        <SectionHeading title={title} />
        <CoverStrip
          books={sample.items.map(({ book }) => book)}
          totalCount={sample.totalCount}
        />
      </View>
    )
  );
}

function RowSection({
  title,
  sample: { items, totalCount },
  renderRow,
}: SectionProps & { renderRow: (item: CommonBook) => ReactNode }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    totalCount > 0 && (
      <View role="group" aria-label={title}>
        <SectionHeading title={title} />
        {shownItems.map(renderRow)}
        {shownItems.length < items.length ? (
          <Button
            label="Show more"
            accessibilityLabel={`Show more: ${title}`}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <Remainder count={totalCount - items.length} />
        )}
      </View>
    )
  );
}

function DisagreementRow({ item }: { item: CommonBook }): ReactNode {
  const styles = useStyles();
  const openBookPage = useOpenBookPage();
  const ratings = { You: item.viewerRating, They: item.memberRating };
  return (
    <BookRow book={item.book} onPress={() => openBookPage(item.book)}>
      <View style={styles.ratings}>
        {Object.entries(ratings).map(([label, rating]) => (
          <View key={label} style={styles.rating}>
            <Text variant="caption">{label}</Text>
            <Stars rating={rating ?? 0} size={12} />
          </View>
        ))}
      </View>
    </BookRow>
  );
}

interface CommonBooksProps {
  memberId: string;
  /** Only someone whom the member may message can be invited to a group. */
  canMessage: boolean;
}

function PileBookRow({
  item: { book },
  memberId,
  canMessage,
}: CommonBooksProps & { item: CommonBook }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openBookPage = useOpenBookPage();
  return (
    <View style={styles.pileRow}>
      <View style={styles.pileBook}>
        <BookRow book={book} onPress={() => openBookPage(book)} />
      </View>
      {canMessage && (
        <View style={styles.pileAction}>
          <Button
            label="Read together"
            accessibilityLabel={`Read together: ${book.title}`}
            variant="plain"
            isCompact
            onPress={() =>
              navigation.navigate('NewGroup', {
                bookId: book.id,
                inviteeIds: [memberId],
              })
            }
          />
        </View>
      )}
    </View>
  );
}

/** What the signed-in member and another have in common. */
export function CommonBooks(props: CommonBooksProps): ReactNode {
  const { memberId } = props;
  const styles = useStyles();
  const trpc = useTRPC();
  const query = useQuery(trpc.people.getCommonBooks.queryOptions({ memberId }));
  useRefetchWhenSynced(query.refetch);

  // The member is hidden or deleted, which the surrounding screen explains.
  if (query.error && classifyApiError(query.error) === 'rejected') {
    return null;
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const { sharedCount, otherShared, ...samples } = query.data;
  return (
    <View style={styles.sections}>
      <Text variant="heading">{formatSharedCount(sharedCount)}</Text>
      {sharedCount === 0 && (
        <Text color="textMuted">
          A book is shared once you have both read it or are reading it.
        </Text>
      )}
      <CoverSection title="You both loved" sample={samples.bothLoved} />
      <CoverSection title="You are both reading" sample={samples.bothReading} />
      <RowSection
        title="You disagree about"
        sample={samples.disagreements}
        renderRow={(item) => <DisagreementRow key={item.book.id} item={item} />}
      />
      <RowSection
        title="On both your piles"
        sample={samples.onBothPiles}
        renderRow={(item) => (
          <PileBookRow key={item.book.id} item={item} {...props} />
        )}
      />
      <CoverSection
        title={
          otherShared.totalCount < sharedCount
            ? 'You also share'
            : 'On both your wheels'
        }
        sample={otherShared}
      />
    </View>
  );
}
