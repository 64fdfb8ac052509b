import type {
  PublicState,
  Reader,
} from '@book-lovers/core/discovery/book-page';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Remainder, Strip } from '../../../components/cover-strip';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SPACING } from '../../../ui/theme';

const GROUPS: { state: PublicState; title: string }[] = [
  { state: 'reading', title: 'Reading it now' },
  { state: 'shelf', title: 'Have read it' },
  { state: 'pile', title: 'Want to read it' },
];

const styles = StyleSheet.create({
  reader: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  name: { flexShrink: 1 },
});

function ReaderLink({ reader }: { reader: Reader }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Open ${reader.displayName}'s wheel`}
      onPress={() =>
        navigation.navigate('MemberWheel', { memberId: reader.id })
      }
      style={styles.reader}
    >
      <Avatar member={reader} size={36} />
      <View style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {reader.displayName}
        </Text>
        {reader.isFollowed && (
          <Text variant="caption" color="pile">
            Following
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Who else is reading the book, has read it or wants to. */
export function ReaderGroups({ bookId }: { bookId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useQuery(useTRPC().people.listReaders.queryOptions({ bookId }));
  useRefetchOnFocus(query.refetch);
  const readers = query.data;

  if (!readers) {
    return <QueryFallback query={query} />;
  }
  const groups = GROUPS.filter(({ state }) => readers[state].count > 0);
  if (groups.length === 0) {
    return (
      <View>
        <Text color="textMuted" align="center">
          No other readers here yet.
        </Text>
        <Button
          label="Invite a friend"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('InviteFriends')}
        />
      </View>
    );
  }
  return (
    <View>
      {groups.map(({ state, title }) => {
        const { count, members } = readers[state];
        return (
          <View key={state} role="group" aria-label={title}>
            <SectionHeading title={`${title} · ${formatNumber(count)}`} />
            <Strip>
              {members.map((reader) => (
                <ReaderLink key={reader.id} reader={reader} />
              ))}
              <Remainder count={count - members.length} />
            </Strip>
          </View>
        );
      })}
    </View>
  );
}
