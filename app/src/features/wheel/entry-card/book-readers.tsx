import { formatCount } from '@book-lovers/core/text/format-count';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { useBookReaders } from './use-book-readers';

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  summary: { flexGrow: 1, flexBasis: 120 },
}));

function describeReaders(readingCount: number): string {
  return readingCount === 0
    ? 'No one else is reading this right now.'
    : `${formatCount(readingCount, 'member is', 'members are')} reading this`;
}

interface BookReadersProps {
  bookId: string | null;
  /** Called before a reader's wheel opens, to close the card over it. */
  onNavigate: () => void;
}

export function BookReaders({
  bookId,
  onNavigate,
}: BookReadersProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data, isError } = useBookReaders(bookId);

  function getSummary(): string {
    if (data) {
      return describeReaders(data.readingCount);
    }
    if (!isOnline) {
      return "You'll see who else is reading this when you're back online.";
    }
    return isError
      ? "We couldn't check who else is reading this."
      : 'Looking for other readers…';
  }

  function openMemberWheel(memberId: string): void {
    onNavigate();
    navigation.dispatch(StackActions.push('MemberWheel', { memberId }));
  }

  return (
    <View style={styles.row}>
      {data?.readers.map((reader) => (
        <Touchable
          key={reader.id}
          aria-label={`Open ${reader.displayName}'s wheel`}
          onPress={() => openMemberWheel(reader.id)}
          style={styles.avatar}
        >
          <Avatar member={reader} size={38} />
        </Touchable>
      ))}
      <Text variant="caption" color="textMuted" style={styles.summary}>
        {getSummary()}
      </Text>
    </View>
  );
}
