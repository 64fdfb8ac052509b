import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTRPC } from '../state/connection/trpc';
import { Text } from '../ui/controls/text';
import { Touchable } from '../ui/controls/touchable';
import { MIN_TOUCH_SIZE } from '../ui/theme';

const styles = StyleSheet.create({
  hint: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  action: { fontWeight: '600' },
});

interface ReadTogetherHintProps {
  bookId: string | null;
  /** Runs before the screen changes, to close a card or a sheet. */
  onNavigate?: () => void;
}

/** Says that close readers also want a pile book, and offers to invite them. */
export function ReadTogetherHint({
  bookId,
  onNavigate,
}: ReadTogetherHintProps): ReactNode {
  const navigation = useNavigation();
  const { data: members = [] } = useQuery(
    useTRPC().people.listCloseWanters.queryOptions(
      bookId ? { bookId } : skipToken,
    ),
  );
  const [first, ...others] = members;
  if (!bookId || !first) {
    return null;
  }
  const subject =
    others.length === 0
      ? `${first.displayName} also wants`
      : `${first.displayName} and ${formatCount(others.length, 'other')} also want`;
  return (
    <Touchable
      onPress={() => {
        onNavigate?.();
        navigation.navigate('NewGroup', {
          bookId,
          inviteeIds: members.map(({ id }) => id),
        });
      }}
      style={styles.hint}
    >
      <Text variant="caption" color="textMuted" align="center">
        {subject} to read this.{' '}
        <Text variant="caption" color="pile" style={styles.action}>
          Read together
        </Text>
      </Text>
    </Touchable>
  );
}
