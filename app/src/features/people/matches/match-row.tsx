import type { Match } from '@book-lovers/core/people/match';
import { formatReasonPrefix, formatSharedCount } from './match-labels';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonText } from '../../../components/reason-text';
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
});

export const MatchRow = memo(function MatchRow({
  match,
}: {
  match: Match;
}): ReactNode {
  const navigation = useNavigation();
  const { member, sharedCount, books, reason } = match;

  return (
    <ListRow
      accessibilityHint="Opens their wheel"
      trailing={<CoverStack books={books} />}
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
      {reason && (
        <ReasonText text={formatReasonPrefix(reason)} title={books[0]?.title} />
      )}
    </ListRow>
  );
});
