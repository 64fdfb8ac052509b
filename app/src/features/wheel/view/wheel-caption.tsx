import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { formatRimRank } from './entry-labels';
import { countEntries, getFocusedEntry } from './wheel-contents';
import type { RimState } from './wheel-types';

/** One line each, so that turning the wheel never changes the layout. */
const LINE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const;

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: SPACING.md,
  },
  details: { paddingBottom: SPACING.sm },
});

interface WheelCaptionProps {
  rim: RimState;
  emptyMessage: string;
  /** Shows the title alone. */
  isCompact: boolean;
}

/** Names the book at the top of the wheel or, at Now, the current read. */
export function WheelCaption({
  rim,
  emptyMessage,
  isCompact,
}: WheelCaptionProps): ReactNode {
  const { contents, focusIndex } = rim;
  const book = getFocusedEntry(contents, focusIndex)?.book;
  if (countEntries(contents) === 0) {
    return (
      <View style={styles.caption}>
        <Text variant="name" align="center">
          {emptyMessage}
        </Text>
      </View>
    );
  }
  const details = [
    book?.authors[0],
    formatRimRank(contents, focusIndex),
  ].filter(Boolean);
  return (
    <View role="group" aria-label="Top book" style={styles.caption}>
      <Text variant={isCompact ? 'name' : 'heading'} {...LINE_PROPS}>
        {book ? shortenTitle(book.title) : 'Loading…'}
      </Text>
      {!isCompact && (
        <Text
          variant="caption"
          color="textMuted"
          {...LINE_PROPS}
          style={styles.details}
        >
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}
