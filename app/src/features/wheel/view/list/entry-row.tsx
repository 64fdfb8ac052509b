import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../../../components/book-row';
import { Stars } from '../../../../components/stars';
import {
  formatProgress,
  STATE_COLORS,
} from '../../../../components/wheel-labels';
import { Icon } from '../../../../ui/controls/icon';
import { Text } from '../../../../ui/controls/text';
import { SPACING } from '../../../../ui/theme';
import { PendingBadge, SharedBadge } from '../entry-badges';
import { formatEntryLabel, formatEntryStatus } from '../entry-labels';
import {
  getEntryMarks,
  type DisplayedEntry,
  type WheelContents,
} from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  note: { fontSize: 14, lineHeight: 20 },
});

interface EntryRowProps {
  contents: WheelContents;
  entry: DisplayedEntry;
  pileIndex: number;
  onSelect: SelectEntry;
}

export const EntryRow = memo(function EntryRow({
  contents,
  entry,
  pileIndex,
  onSelect,
}: EntryRowProps): ReactNode {
  const { isInFive, isPending, isShared } = getEntryMarks(contents, entry);
  const progressText = entry.state === 'reading' ? formatProgress(entry) : null;
  return (
    <BookRow
      book={entry.book}
      aria-label={formatEntryLabel(contents, entry, pileIndex)}
      onPress={() => onSelect({ entryId: entry.id })}
      trailing={
        <View style={styles.marks}>
          {isPending && <PendingBadge fontSize={12} />}
          {entry.isPrivate && <Icon glyph={Lock} size={17} color="textMuted" />}
          {isInFive && <Icon glyph={Award} size={19} color="gold" />}
          {isShared && <SharedBadge size={22} />}
        </View>
      }
    >
      <View style={styles.status}>
        <Text variant="caption" color={STATE_COLORS[entry.state]}>
          {progressText ?? formatEntryStatus(contents, entry, pileIndex)}
        </Text>
        {entry.rating !== null && <Stars rating={entry.rating} size={12} />}
      </View>
      {entry.note ? (
        <Text
          variant="quote"
          color="textMuted"
          numberOfLines={2}
          style={styles.note}
        >
          {entry.note}
        </Text>
      ) : null}
    </BookRow>
  );
});
