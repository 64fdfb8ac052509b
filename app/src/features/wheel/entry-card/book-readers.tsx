import { formatCount } from '@book-lovers/core/text/format-count';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { useTRPC } from '../../../state/connection/trpc';
import { Avatar } from '../../../ui/controls/avatar';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';

type Readers = ApiOutputs['people']['listReaders'];

const MAX_AVATAR_COUNT = 5;

const useStyles = createStylesHook((colors) => ({
  rule: {
    alignSelf: 'center',
    width: 48,
    height: 1,
    marginTop: SPACING.xs,
    backgroundColor: colors.outline,
  },
  readers: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: SPACING.xs,
    justifyContent: 'center',
  },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** `bookId` is null for a book that the server has not resolved yet. */
export function useBookReaders(
  bookId: string | null,
): UseQueryResult<Readers, unknown> {
  const trpc = useTRPC();
  return useQuery(
    trpc.people.listReaders.queryOptions(bookId ? { bookId } : skipToken),
  );
}

/** The first line counts the members whose avatars are shown. */
function describeReaders({ reading, shelf, pile }: Readers): string {
  const groups = [
    { ...reading, singular: 'is reading this', plural: 'are reading this' },
    { ...shelf, singular: 'has read it', plural: 'have read it' },
    { ...pile, singular: 'wants to read it', plural: 'want to read it' },
  ].filter(({ count }) => count > 0);
  const [first, ...others] = groups;
  if (!first) {
    return 'No other readers here yet.';
  }
  return [
    formatCount(
      first.count,
      `member ${first.singular}`,
      `members ${first.plural}`,
    ),
    others
      .map(({ count, singular, plural }) =>
        formatCount(count, singular, plural),
      )
      .join(' · '),
  ]
    .join('\n')
    .trim();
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
  const shownGroup =
    data &&
    [data.reading, data.shelf, data.pile].find(({ count }) => count > 0);

  function getSummary(): string {
    if (data) {
      return describeReaders(data);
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
    <>
      <View style={styles.rule} />
      <View style={styles.readers}>
        <View style={styles.avatars}>
          {shownGroup?.members.slice(0, MAX_AVATAR_COUNT).map((reader) => (
            <Touchable
              key={reader.id}
              aria-label={`Open ${reader.displayName}'s wheel`}
              onPress={() => openMemberWheel(reader.id)}
              style={styles.avatar}
            >
              <Avatar member={reader} size={36} />
            </Touchable>
          ))}
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {getSummary()}
        </Text>
      </View>
    </>
  );
}
