import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stars } from '../../../components/stars';
import { Touchable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';

const COLUMN_COUNT = 5;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  book: { alignItems: 'center', gap: SPACING.sm },
});

export function FavoriteBooks({
  entries,
}: {
  entries: WheelEntry[];
}): ReactNode {
  const navigation = useNavigation();
  const rowWidth = useContentWidth() - 2 * SCREEN_MARGIN + SPACING.sm;
  const width = Math.floor(rowWidth / COLUMN_COUNT) - SPACING.sm;

  return (
    <View>
      <SectionHeading title="Favourites" />
      <View style={styles.row}>
        {entries.map(({ id, book, rating }) => (
          <Touchable
            key={id}
            aria-label={book.title}
            disabled={book.id === null}
            onPress={() =>
              book.id && navigation.navigate('BookPage', { bookKey: book.id })
            }
            style={styles.book}
          >
            <Cover book={book} width={width} />
            {rating !== null && <Stars rating={rating} size={width / 6} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
