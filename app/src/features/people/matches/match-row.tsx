import type { Match } from '@book-lovers/core/people/match';
import { formatReasonPrefix, formatSharedCount } from './match-labels';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { CoverStack } from './cover-stack';

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  names: { flex: 1 },
  reason: { fontSize: 14, lineHeight: 20 },
});

export const MatchRow = memo(function MatchRow({
  match,
}: {
  match: Match;
}): ReactNode {
  const navigation = useNavigation();
  const { member, sharedCount, rarestBooks } = match;
  const [rarest] = rarestBooks;

  return (
    <ListRow
      accessibilityHint="Opens their wheel"
      trailing={<CoverStack books={rarestBooks.map(({ book }) => book)} />}
      onPress={() =>
        navigation.navigate('MemberWheel', { memberId: member.id })
      }
    >
      <View style={styles.identity}>
        <Avatar member={member} />
        <View style={styles.names}>
          <Text variant="name" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="caption" color="pile">
            {formatSharedCount(sharedCount)}
          </Text>
        </View>
      </View>
      {rarest && (
        <Text
          variant="prose"
          color="textMuted"
          numberOfLines={3}
          style={styles.reason}
        >
          {formatReasonPrefix(rarest.readerCount)}{' '}
          <Text variant="quote" style={styles.reason}>
            {rarest.book.title}
          </Text>
        </Text>
      )}
    </ListRow>
  );
});
